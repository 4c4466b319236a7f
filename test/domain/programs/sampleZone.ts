import { ALL_CAPABILITIES } from '../../../src/domain/devices/lightCapabilities';
import { EVERY_DAY } from '../../../src/domain/programs/localTime';
import { mapCollections } from '../../../src/domain/records/collections';

function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

/** The part of a zone that the program rules read. It has the groups "office" and "hall". */
export function createZoneData({
  scenes = [],
  timers = [],
  bindings = [],
  circadian = [],
  defaultSceneId = null,
} = {}) {
  return {
    ...mapCollections(() => new Map()),
    zone: { defaultSceneId },
    groups: indexById([{ id: 'office' }, { id: 'hall' }]),
    scenes: indexById(scenes),
    timers: indexById(timers),
    bindings: indexById(bindings),
    circadian: indexById(circadian),
  };
}

export function createSampleScene(sceneNumber, fields = {}) {
  return {
    id: `scene${sceneNumber}`,
    sceneNumber,
    name: `Scene ${sceneNumber}`,
    entries: [{ groupId: 'office', level: 40, cctK: 3000 }],
    createdAt: sceneNumber,
    ...fields,
  };
}

export function createSampleTimer(time, fields = {}) {
  return {
    id: time,
    time,
    weekdays: EVERY_DAY,
    groupIds: ['office'],
    action: 'on',
    enabled: true,
    ...fields,
  };
}

export function createSampleLight(fields = {}) {
  return {
    ...ALL_CAPABILITIES,
    groupIds: ['office'],
    isAutomatic: true,
    hasMotionInput: fields.isAutomatic ?? true,
    hasDimButton: false,
    isCalibrated: false,
    needsLitReturn: false,
    hasLostTimeout: false,
    workingHours: null,
    duskToDawn: null,
    ...fields,
  };
}
