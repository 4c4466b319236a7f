import type { SENSOR_MESSAGES, SensorProperty, SensorStatus } from '../../mesh/tables/sensor';
import { type Codecs, emptyLayout } from './codec';
import { type FieldReader, findNameByCode, MalformedAccessPduError } from './FieldReader';
import type { FieldWriter } from './FieldWriter';

/** Bluetooth Assigned Numbers, section 3.9 (device properties). */
const PROPERTY_IDS: Record<SensorProperty, number> = {
  motionPct: 0x42,
  peopleCount: 0x4c,
  isPresenceDetected: 0x4d,
  lux: 0x4e,
  timeSinceMotionS: 0x68,
};

/** The raw value is the reading times `scale`; all bits set means unknown. */
const VALUE_FORMATS: Record<SensorProperty, { byteCount: number; scale: number }> = {
  motionPct: { byteCount: 1, scale: 2 },
  peopleCount: { byteCount: 2, scale: 1 },
  isPresenceDetected: { byteCount: 1, scale: 1 },
  lux: { byteCount: 3, scale: 100 },
  timeSinceMotionS: { byteCount: 2, scale: 1 },
};

/** Telink firmware pads values to four bytes. */
const MAX_VALUE_BYTE_COUNT = 4;
const EMPTY_VALUE_LENGTH_FIELD = 0x7f;
/** Tolerances, sampling function, measurement period and update interval; 0 is unspecified. */
const DESCRIPTOR_DETAIL_BIT_COUNT = 48;

/** Marshalled sensor data (Mesh Model 1.1, section 4.2.14). Only format B can have no value. */
function writeReading(
  writer: FieldWriter,
  property: SensorProperty,
  value: number | boolean | null,
  isFormatB: boolean,
): void {
  const { byteCount, scale } = VALUE_FORMATS[property];
  if (isFormatB || value === null) {
    writer.writeUint('format', 1, 1);
    writer.writeUint('length', 7, value === null ? EMPTY_VALUE_LENGTH_FIELD : byteCount - 1);
    writer.writeUint('propertyId', 16, PROPERTY_IDS[property]);
  } else {
    writer.writeUint('format', 1, 0);
    writer.writeUint('length', 4, byteCount - 1);
    writer.writeUint('propertyId', 11, PROPERTY_IDS[property]);
  }
  if (value !== null) writer.writeUint(property, byteCount * 8, Math.round(Number(value) * scale));
}

function readHeader(
  reader: FieldReader,
  isFormatB: boolean,
): { byteCount: number; propertyId: number } {
  if (!isFormatB) return { byteCount: reader.readUint(4) + 1, propertyId: reader.readUint(11) };
  const lengthField = reader.readUint(7);
  const byteCount = lengthField === EMPTY_VALUE_LENGTH_FIELD ? 0 : lengthField + 1;
  return { byteCount, propertyId: reader.readUint(16) };
}

function readValue(
  reader: FieldReader,
  property: SensorProperty,
  byteCount: number,
): number | null {
  if (byteCount === 0) return null;
  const format = VALUE_FORMATS[property];
  if (byteCount < format.byteCount || byteCount > MAX_VALUE_BYTE_COUNT) {
    throw new MalformedAccessPduError(
      `${property} must have ${format.byteCount} bytes, got ${byteCount}`,
    );
  }
  const rawValue = reader.readUint(byteCount * 8);
  return rawValue >= 2 ** (format.byteCount * 8) - 1 ? null : rawValue / format.scale;
}

function readReadings(reader: FieldReader): SensorStatus {
  const readings: SensorStatus = {};
  while (reader.remainingByteCount > 0) {
    const isFormatB = reader.readUint(1) === 1;
    const { byteCount, propertyId } = readHeader(reader, isFormatB);
    const property = findNameByCode(PROPERTY_IDS, propertyId);
    if (property === undefined) {
      reader.skipBits(byteCount * 8);
      continue;
    }
    const value = readValue(reader, property, byteCount);
    if (property === 'isPresenceDetected') readings[property] = value === null ? null : value > 0;
    else readings[property] = value;
    if (isFormatB && property === 'motionPct' && value !== null) readings.isMotionInFormatB = true;
  }
  return readings;
}

function readDescribedProperties(reader: FieldReader): SensorProperty[] {
  // A property ID alone says that the sensor lacks that property.
  if (reader.remainingByteCount === 2) {
    reader.skipBits(16);
    return [];
  }
  const propertyIds = reader.readRemaining(() => {
    const propertyId = reader.readUint(16);
    reader.skipBits(DESCRIPTOR_DETAIL_BIT_COUNT);
    return propertyId;
  });
  return propertyIds.flatMap((propertyId) => findNameByCode(PROPERTY_IDS, propertyId) ?? []);
}

/** Mesh Model 1.1, section 4.2. */
export const sensorCodecs: Codecs<keyof typeof SENSOR_MESSAGES> = {
  SENSOR_DESCRIPTOR_GET: { code: 0x8230, ...emptyLayout },
  SENSOR_DESCRIPTOR_STATUS: {
    code: 0x51,
    write: (writer, { properties }) => {
      for (const property of properties) {
        writer.writeUint('propertyId', 16, PROPERTY_IDS[property]);
        writer.writeZeros(DESCRIPTOR_DETAIL_BIT_COUNT);
      }
    },
    read: (reader) => ({ properties: readDescribedProperties(reader) }),
  },
  SENSOR_GET: {
    code: 0x8231,
    write: (writer, { property }) => {
      if (property !== undefined) writer.writeUint('propertyId', 16, PROPERTY_IDS[property]);
    },
    read: (reader) => {
      if (reader.remainingByteCount === 0) return {};
      const property = findNameByCode(PROPERTY_IDS, reader.readUint(16));
      return property === undefined ? null : { property };
    },
  },
  SENSOR_STATUS: {
    code: 0x52,
    write: (writer, readings) => {
      for (const property of Object.keys(PROPERTY_IDS) as SensorProperty[]) {
        const value = readings[property];
        const isFormatB = property === 'motionPct' && readings.isMotionInFormatB === true;
        if (value !== undefined) writeReading(writer, property, value, isFormatB);
      }
    },
    read: readReadings,
  },
};
