// Format 1 holds a setting as a key and a value whose parts are told apart by position, such as
// `"scene:1": "on/40/0/3000/1,300000,100,0,0,0,1"`.
import { type JsonObject, toList, toObject } from './json';

const TIME_SERVER_MODEL_ID = 0x1200;
const COEFFICIENTS = ['regulatorKiu', 'regulatorKid', 'regulatorKpu', 'regulatorKpd'];
const RUN = ['runTimeMs', 'runLevel', 'runLux', 'prolongTimeMs'];
const ALL_STAGES = [...RUN, 'prolongLevel', 'prolongLux', 'standbyLevel'];
const FADES = ['fadeProlongMs', 'fadeStandbyAutoMs'];
/** The properties that a scene lists between LC Mode and Occupancy Mode. Each list has its own length. */
const CAPTURED_PROPERTY_LISTS = [
  [...RUN, 'standbyLevel'],
  ALL_STAGES,
  [...ALL_STAGES, ...FADES],
  [...COEFFICIENTS, ...ALL_STAGES, 'standbyLux'],
  [...COEFFICIENTS, ...ALL_STAGES, 'standbyLux', ...FADES],
];

/** Returns undefined for a key that is no setting in format 2. */
function convertKey(key: string, device: JsonObject): JsonObject | undefined {
  const [kind, ...args] = key.split(':');
  const [first, second, third, fourth, fifth] = args.map(Number);
  switch (kind) {
    case 'lightRestore':
    case 'sceneNumbers':
    case 'capturedCct':
      return undefined;
    case 'feature':
      return { kind, feature: args[0] };
    case 'binding':
    case 'publication':
      return { kind, elementAddress: first, modelId: second };
    case 'subscription':
      return { kind, elementAddress: first, modelId: second, address: third };
    case 'timePublication': {
      const elementIndex = toList(toObject(device.composition).elements).findIndex(
        ({ sigModelIds }) =>
          Array.isArray(sigModelIds) && sigModelIds.includes(TIME_SERVER_MODEL_ID),
      );
      if (elementIndex < 0) return undefined;
      const elementAddress = Number(device.unicastAddress) + elementIndex;
      return { kind: 'publication', elementAddress, modelId: TIME_SERVER_MODEL_ID };
    }
    case 'lcProperty':
      return { kind, property: args[0] };
    case 'buttonAction':
      return { kind, button: first };
    case 'scene':
      return { kind, sceneNumber: first };
    case 'schedule':
      return {
        kind,
        secondOfDay: first,
        weekdays: second,
        action: args[2],
        sceneNumber: fourth,
        fadeS: fifth,
      };
    default:
      return { kind };
  }
}

/** Returns null for a value that is unknown. */
function convertValue(key: string, value: unknown): unknown {
  if (value === null || value === undefined) return null;
  if (key === 'timePublication') return { address: value, periodS: 600, ttl: 0 };
  if (typeof value !== 'string') return value;
  const parts = value.split('/');
  const [first, second, third, fourth] = parts.map(Number);
  if (key.startsWith('publication:')) return { address: first, periodS: second, ttl: 0xff };
  if (key.startsWith('buttonAction:')) return { action: parts[0], sceneNumber: second };
  if (!key.startsWith('scene:')) return value;

  const [lcMode, ...numbers] = parts[4]?.split(',').map(Number) ?? [];
  const names = CAPTURED_PROPERTY_LISTS.find(({ length }) => length === numbers.length - 1);
  if (lcMode === undefined || (lcMode === 1 && !names)) return null;
  const controller = names && {
    isOccupancyModeOn: numbers.at(-1) === 1,
    properties: Object.fromEntries(names.map((name, index) => [name, numbers[index]])),
  };
  return {
    mode: parts[0],
    level: second,
    lux: third,
    cctK: fourth || null,
    controller: controller ?? null,
  };
}

function convertState(key: string, subject: JsonObject, status: JsonObject): JsonObject {
  const confirmed = toObject(status.confirmed);
  const merged = toObject(toObject(status.mergedValues)[key]);
  const candidates = {
    confirmed: confirmed[key],
    merged: merged.fileValue,
    disputed: key in confirmed ? null : toObject(status.disputed)[key],
  };
  for (const [state, oldValue] of Object.entries(candidates)) {
    const value = convertValue(key, oldValue);
    if (value === null) continue;
    const ownValue = (state === 'merged' ? convertValue(key, merged.ownValue) : null) ?? undefined;
    return { state, setting: { ...subject, value }, ownValue };
  }
  return { state: 'unknown', setting: subject };
}

function convertRestoreKey(key: string): JsonObject {
  const [savedAt, isAutomatic, isOn, level, cctK] = key.split(':').slice(1).map(Number);
  const state = { isAutomatic: isAutomatic === 1, isOn: isOn === 1, level, cctK: cctK || null };
  return { savedAt, state: level === undefined ? null : state };
}

/** `device` is the format 1 record that the status belongs to. */
export function convertStatus(
  status: JsonObject,
  device: JsonObject,
): JsonObject & { settings: JsonObject[] } {
  const confirmed = toObject(status.confirmed);
  const keys = Object.keys({
    ...confirmed,
    ...toObject(status.disputed),
    ...toObject(status.mergedValues),
  });
  const restoreKey = keys.find((key) => key.startsWith('lightRestore:'));
  return {
    lastSeen: status.lastSeen,
    batteryPct: status.batteryPct,
    bridgeInfo: status.bridgeInfo,
    settings: keys.flatMap((key): JsonObject[] => {
      const subject = convertKey(key, device);
      return subject ? [convertState(key, subject, status)] : [];
    }),
    foreignSettings: Object.entries(toObject(status.foreignSettings)).map(([key, value]) => ({
      ...convertKey(key, device),
      value: convertValue(key, value),
    })),
    capturedCctK: confirmed.capturedCct ?? undefined,
    pendingRestore: restoreKey && convertRestoreKey(restoreKey),
  };
}
