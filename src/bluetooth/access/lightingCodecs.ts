import type { ParamsOf } from '../../mesh/messages';
import {
  type CTL_MESSAGES,
  type LC_MESSAGES,
  LC_PROPERTY_IDS,
  type LcProperty,
  type LIGHTNESS_MESSAGES,
} from '../../mesh/tables/lighting';
import {
  type Codecs,
  createStateLayout,
  emptyLayout,
  enabledLayout,
  joinLayouts,
  type Layout,
  statusCodeLayout,
} from './codec';
import { type FieldReader, findNameByCode, MalformedAccessPduError } from './FieldReader';
import { assertInRange, type FieldWriter } from './FieldWriter';
import { onOffLayout, onOffStatusLayout } from './genericCodecs';
import { readLevel, readTransitionTime, writeLevel, writeTransitionTime } from './units';

const MIN_CCT_K = 800;
const MAX_CCT_K = 20_000;
const DELTA_UV_BIT_COUNT = 16;

function writeCct(writer: FieldWriter, cctK: number): void {
  assertInRange('cctK', cctK, MIN_CCT_K, MAX_CCT_K);
  writer.writeUint('cctK', 16, Math.round(cctK));
}

function writeCctWithDeltaUv(writer: FieldWriter, cctK: number): void {
  writeCct(writer, cctK);
  writer.writeZeros(DELTA_UV_BIT_COUNT);
}

function readCct(reader: FieldReader): number {
  return reader.readInRange('cctK', 16, MIN_CCT_K, MAX_CCT_K);
}

function readCctWithDeltaUv(reader: FieldReader): number {
  const cctK = readCct(reader);
  reader.skipBits(DELTA_UV_BIT_COUNT);
  return cctK;
}

const levelLayout: Layout<{ level: number }> = {
  write: (writer, { level }) => writeLevel(writer, level),
  read: (reader) => ({ level: readLevel(reader) }),
};

const temperatureLayout: Layout<{ cctK: number }> = {
  write: (writer, { cctK }) => writeCctWithDeltaUv(writer, cctK),
  read: (reader) => ({ cctK: readCctWithDeltaUv(reader) }),
};

const rangeLayout: Layout<ParamsOf<'LIGHT_LIGHTNESS_RANGE_SET'>> = {
  write: (writer, { minLightness, maxLightness }) => {
    assertInRange('minLightness', minLightness, 1, maxLightness);
    writer.writeUint('minLightness', 16, minLightness);
    writer.writeUint('maxLightness', 16, maxLightness);
  },
  read: (reader) => {
    const minLightness = reader.readUint(16);
    const maxLightness = reader.readUint(16);
    if (minLightness > maxLightness) {
      const message = `Range minimum ${minLightness} is above maximum ${maxLightness}`;
      throw new MalformedAccessPduError(message);
    }
    return { minLightness, maxLightness };
  },
};

function readLcProperty(reader: FieldReader): LcProperty | undefined {
  return findNameByCode(LC_PROPERTY_IDS, reader.readUint(16));
}

/** A regulator coefficient is an IEEE 754 32-bit float. */
function writeCoefficient(writer: FieldWriter, property: LcProperty, value: number): void {
  const view = new DataView(new ArrayBuffer(4));
  view.setFloat32(0, value);
  writer.writeUint(property, 32, view.getUint32(0));
}

function readCoefficient(reader: FieldReader): number {
  const view = new DataView(new ArrayBuffer(4));
  view.setUint32(0, reader.readUint(32));
  return view.getFloat32(0);
}

const lcPropertyLayout: Layout<ParamsOf<'LIGHT_LC_PROPERTY_SET'>> = {
  write: (writer, { property, value }) => {
    writer.writeUint('propertyId', 16, LC_PROPERTY_IDS[property]);
    if (property.endsWith('Level')) writeLevel(writer, value);
    else if (property.endsWith('Lux')) writer.writeUint(property, 24, Math.round(value * 100));
    else if (property.endsWith('Ms')) writer.writeUint(property, 24, Math.round(value));
    else writeCoefficient(writer, property, value);
  },
  read: (reader) => {
    const property = readLcProperty(reader);
    if (property === undefined) return null;
    if (property.endsWith('Level')) return { property, value: readLevel(reader) };
    if (property.endsWith('Lux')) return { property, value: reader.readUint(24) / 100 };
    if (property.endsWith('Ms')) return { property, value: reader.readUint(24) };
    return { property, value: readCoefficient(reader) };
  },
};

/** Mesh Model 1.1, section 6.3. */
export const lightingCodecs: Codecs<
  keyof typeof LIGHTNESS_MESSAGES | keyof typeof CTL_MESSAGES | keyof typeof LC_MESSAGES
> = {
  LIGHT_LIGHTNESS_GET: { code: 0x824b, ...emptyLayout },
  LIGHT_LIGHTNESS_SET: { code: 0x824c, unacknowledgedCode: 0x824d, ...levelLayout },
  LIGHT_LIGHTNESS_STATUS: {
    code: 0x824e,
    ...createStateLayout('level', 'targetLevel', writeLevel, readLevel),
  },
  LIGHT_LIGHTNESS_RANGE_GET: { code: 0x8257, ...emptyLayout },
  LIGHT_LIGHTNESS_RANGE_SET: { code: 0x825b, unacknowledgedCode: 0x825c, ...rangeLayout },
  LIGHT_LIGHTNESS_RANGE_STATUS: { code: 0x8258, ...joinLayouts(statusCodeLayout, rangeLayout) },
  LIGHT_CTL_GET: { code: 0x825d, ...emptyLayout },
  LIGHT_CTL_SET: {
    code: 0x825e,
    unacknowledgedCode: 0x825f,
    ...joinLayouts(levelLayout, temperatureLayout),
  },
  LIGHT_CTL_STATUS: {
    code: 0x8260,
    write: (writer, { level, cctK, targetLevel, targetCctK, remainingMs = null }) => {
      writeLevel(writer, level);
      writeCct(writer, cctK);
      if (targetLevel === undefined && targetCctK === undefined) return;
      writeLevel(writer, targetLevel ?? level);
      writeCct(writer, targetCctK ?? cctK);
      writeTransitionTime(writer, remainingMs);
    },
    read: (reader) => ({
      level: readLevel(reader),
      cctK: readCct(reader),
      ...(reader.remainingByteCount > 0 && {
        targetLevel: readLevel(reader),
        targetCctK: readCct(reader),
        remainingMs: readTransitionTime(reader),
      }),
    }),
  },
  LIGHT_CTL_TEMPERATURE_SET: { code: 0x8264, unacknowledgedCode: 0x8265, ...temperatureLayout },
  LIGHT_CTL_TEMPERATURE_STATUS: {
    code: 0x8266,
    ...createStateLayout('cctK', 'targetCctK', writeCctWithDeltaUv, readCctWithDeltaUv),
  },
  LIGHT_LC_MODE_GET: { code: 0x8291, ...emptyLayout },
  LIGHT_LC_MODE_SET: { code: 0x8292, unacknowledgedCode: 0x8293, ...enabledLayout },
  LIGHT_LC_MODE_STATUS: { code: 0x8294, ...enabledLayout },
  LIGHT_LC_OCCUPANCY_MODE_GET: { code: 0x8295, ...emptyLayout },
  LIGHT_LC_OCCUPANCY_MODE_SET: { code: 0x8296, unacknowledgedCode: 0x8297, ...enabledLayout },
  LIGHT_LC_OCCUPANCY_MODE_STATUS: { code: 0x8298, ...enabledLayout },
  LIGHT_LC_ON_OFF_GET: { code: 0x8299, ...emptyLayout },
  LIGHT_LC_ON_OFF_SET: { code: 0x829a, unacknowledgedCode: 0x829b, ...onOffLayout },
  LIGHT_LC_ON_OFF_STATUS: { code: 0x829c, ...onOffStatusLayout },
  LIGHT_LC_PROPERTY_GET: {
    code: 0x829d,
    write: (writer, { property }) => writer.writeUint('propertyId', 16, LC_PROPERTY_IDS[property]),
    read: (reader) => {
      const property = readLcProperty(reader);
      return property === undefined ? null : { property };
    },
  },
  LIGHT_LC_PROPERTY_SET: { code: 0x62, unacknowledgedCode: 0x63, ...lcPropertyLayout },
  LIGHT_LC_PROPERTY_STATUS: { code: 0x64, ...lcPropertyLayout },
};
