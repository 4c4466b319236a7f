import type { DuskToDawn, EnergyCode, RoomType, SensorSettings } from '../records/schemas';
import { DEFAULT_SENSOR_SETTINGS } from '../sensorBehaviour';

/** Output is the square of the level: 70 gives 49%, under the 50% limit of IECC and ASHRAE. */
const HALF_OUTPUT_LEVEL = 70;
/** 64% output. */
export const TITLE_24_PARTIAL_ON_LEVEL = 80;

export const DEFAULT_DUSK_TO_DAWN: DuskToDawn = {
  method: 'sun',
  nightLevel: HALF_OUTPUT_LEVEL,
  hasMotionBoost: true,
};

const DIMS_BEFORE_OFF = { dimmedLevel: 40, dimmedDurationS: 2 * 60 };

/** The mode and the trim depend on the room's luminaires, and not on its use. */
type RoomPreset = Omit<SensorSettings, 'mode' | 'highEndTrim'>;

/** The sensor settings that `roomType` gives a group. They pass `code`. */
export function getRoomPreset(roomType: RoomType, code: EnergyCode): RoomPreset {
  const { mode, highEndTrim, ...defaults } = DEFAULT_SENSOR_SETTINGS;
  return { ...defaults, duskToDawn: undefined, ...getRoomSettings(roomType, code) };
}

function getRoomSettings(roomType: RoomType, code: EnergyCode): Partial<RoomPreset> {
  const partialOnLevel = code === 'title24' ? TITLE_24_PARTIAL_ON_LEVEL : HALF_OUTPUT_LEVEL;
  switch (roomType) {
    case 'privateOffice':
    case 'conferenceRoom':
    case 'classroom':
    case 'other':
      return { ...DIMS_BEFORE_OFF, turnOnLevel: partialOnLevel };
    case 'openOffice':
      return { ...DIMS_BEFORE_OFF, turnOnLevel: code === 'ashrae901' ? HALF_OUTPUT_LEVEL : 100 };
    case 'storage':
      return { occupancyTimeoutS: 5 * 60, turnOnLevel: partialOnLevel };
    case 'outdoor':
      return { occupancyTimeoutS: 5 * 60, duskToDawn: DEFAULT_DUSK_TO_DAWN };
    case 'restroom':
      return DIMS_BEFORE_OFF;
    case 'corridor':
    case 'stairwell':
      return { dimmedLevel: 50, dimmedDurationS: 3 * 60 };
    case 'warehouseAisle':
      return {
        ...DIMS_BEFORE_OFF,
        occupancyTimeoutS: 5 * 60,
        turnOnLevel: code === 'ashrae901' ? HALF_OUTPUT_LEVEL : 100,
      };
  }
}
