import type { ParamsOf } from '../../mesh/messages';
import type {
  BATTERY_MESSAGES,
  HEALTH_MESSAGES,
  LEVEL_MESSAGES,
  ON_OFF_MESSAGES,
  OnPowerUp,
  POWER_ON_OFF_MESSAGES,
} from '../../mesh/tables/generic';
import { LIGHTNESS_PER_LEVEL } from '../../mesh/tables/lighting';
import {
  type Codecs,
  createListLayout,
  createStateLayout,
  createUintLayout,
  emptyLayout,
  joinLayouts,
  type Layout,
} from './codec';
import { type FieldReader, MalformedAccessPduError } from './FieldReader';
import type { FieldWriter } from './FieldWriter';
import { convertLevelToLightness, convertLightnessToLevel } from './units';

/** Generic Level is Light Lightness Actual minus this offset (Mesh Model 1.1, section 6.1.2.2.2). */
const GENERIC_LEVEL_OFFSET = 0x8000;
const UNKNOWN_BATTERY_LEVEL = 0xff;
const UNKNOWN_BATTERY_TIME = 0xffffff;
const UNKNOWN_BATTERY_FLAGS = 0xff;
const BatteryIndicator = { low: 1, good: 2 } as const;
const ON_POWER_UP_CODES: Record<OnPowerUp, number> = { off: 0, on: 1, restore: 2 };

export const onOffLayout: Layout<{ isOn: boolean }> = {
  write: (writer, { isOn }) => writer.writeFlag(8, isOn),
  read: (reader) => ({ isOn: reader.readBoolean('isOn') }),
};

const onPowerUpLayout: Layout<{ onPowerUp: OnPowerUp }> = {
  write: (writer, { onPowerUp }) => writer.writeUint('onPowerUp', 8, ON_POWER_UP_CODES[onPowerUp]),
  read: (reader) => ({ onPowerUp: reader.readEnum('onPowerUp', 8, ON_POWER_UP_CODES) }),
};

export const onOffStatusLayout = createStateLayout(
  'isOn',
  'targetIsOn',
  (writer, isOn: boolean) => writer.writeFlag(8, isOn),
  (reader) => reader.readBoolean('isOn'),
);

const healthFaultsLayout = joinLayouts(
  createUintLayout('testId', 8),
  createUintLayout('companyId', 16),
  createListLayout('faults', 8),
);

function createDeltaLayout(bitCount: number): Layout<{ deltaLevel: number }> {
  return {
    write: (writer, { deltaLevel }) =>
      writer.writeInt('deltaLevel', bitCount, Math.trunc(deltaLevel * LIGHTNESS_PER_LEVEL)),
    read: (reader) => ({
      deltaLevel: Math.round((reader.readInt(bitCount) / LIGHTNESS_PER_LEVEL) * 100) / 100,
    }),
  };
}

function writeGenericLevel(writer: FieldWriter, level: number): void {
  writer.writeInt('level', 16, convertLevelToLightness(level) - GENERIC_LEVEL_OFFSET);
}

function readGenericLevel(reader: FieldReader): number {
  return Math.round(convertLightnessToLevel(reader.readInt(16) + GENERIC_LEVEL_OFFSET));
}

/** Mesh Model 1.1, section 3.1.6. */
const batteryStatusLayout: Layout<ParamsOf<'BATTERY_STATUS'>> = {
  write: (writer, { batteryPct, isLow }) => {
    writer.writeUint('batteryPct', 8, batteryPct ?? UNKNOWN_BATTERY_LEVEL);
    writer.writeUint('timeToDischarge', 24, UNKNOWN_BATTERY_TIME);
    writer.writeUint('timeToCharge', 24, UNKNOWN_BATTERY_TIME);
    if (batteryPct === null && !isLow) {
      writer.writeUint('flags', 8, UNKNOWN_BATTERY_FLAGS);
      return;
    }
    writer.writeUint('presence', 2, 0b01); // Present and removable.
    writer.writeUint('indicator', 2, isLow ? BatteryIndicator.low : BatteryIndicator.good);
    writer.writeUint('charging', 2, 0b00); // Not chargeable.
    writer.writeUint('serviceability', 2, 0b11); // Unknown.
  },
  read: (reader) => {
    const level = reader.readUint(8);
    if (level > 100 && level !== UNKNOWN_BATTERY_LEVEL) {
      throw new MalformedAccessPduError(`batteryPct must be 0..100 or 255, got ${level}`);
    }
    reader.skipBits(24 + 24 + 2); // Time to discharge, time to charge, presence.
    const indicator = reader.readUint(2);
    reader.skipBits(4); // Charging, serviceability.
    return {
      batteryPct: level === UNKNOWN_BATTERY_LEVEL ? null : level,
      isLow: indicator <= BatteryIndicator.low,
    };
  },
};

/** Health (Mesh Protocol 1.1, section 4.3.3) and generic (Mesh Model 1.1, section 3.2) messages. */
export const genericCodecs: Codecs<
  | keyof typeof HEALTH_MESSAGES
  | keyof typeof ON_OFF_MESSAGES
  | keyof typeof POWER_ON_OFF_MESSAGES
  | keyof typeof LEVEL_MESSAGES
  | keyof typeof BATTERY_MESSAGES
> = {
  HEALTH_ATTENTION_SET: {
    code: 0x8005,
    unacknowledgedCode: 0x8006,
    ...createUintLayout('durationS', 8),
  },
  HEALTH_ATTENTION_STATUS: { code: 0x8007, ...createUintLayout('durationS', 8) },
  HEALTH_FAULT_GET: { code: 0x8031, ...createUintLayout('companyId', 16) },
  HEALTH_FAULT_CLEAR: { code: 0x802f, ...createUintLayout('companyId', 16) },
  HEALTH_FAULT_STATUS: { code: 0x05, ...healthFaultsLayout },
  HEALTH_CURRENT_STATUS: { code: 0x04, ...healthFaultsLayout },
  ON_OFF_GET: { code: 0x8201, ...emptyLayout },
  ON_OFF_SET: { code: 0x8202, unacknowledgedCode: 0x8203, ...onOffLayout },
  ON_OFF_STATUS: { code: 0x8204, ...onOffStatusLayout },
  ON_POWER_UP_GET: { code: 0x8211, ...emptyLayout },
  ON_POWER_UP_SET: { code: 0x8213, unacknowledgedCode: 0x8214, ...onPowerUpLayout },
  ON_POWER_UP_STATUS: { code: 0x8212, ...onPowerUpLayout },
  LEVEL_DELTA_SET: { code: 0x8209, unacknowledgedCode: 0x820a, ...createDeltaLayout(32) },
  LEVEL_MOVE_SET: { code: 0x820b, unacknowledgedCode: 0x820c, ...createDeltaLayout(16) },
  LEVEL_STATUS: {
    code: 0x8208,
    ...createStateLayout('level', 'targetLevel', writeGenericLevel, readGenericLevel),
  },
  BATTERY_GET: { code: 0x8223, ...emptyLayout },
  BATTERY_STATUS: { code: 0x8224, ...batteryStatusLayout },
};
