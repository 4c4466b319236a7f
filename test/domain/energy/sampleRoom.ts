import { checkZone } from '../../../src/domain/energy/checkZone';
import type { DeviceFacts, GroupCheck } from '../../../src/domain/energy/findings';
import { getRoomPreset } from '../../../src/domain/energy/presets';
import { type CollectionName, mapCollections } from '../../../src/domain/records/collections';
import type {
  DeviceRecord,
  EnergyCode,
  Group,
  NodeRecord,
  RoomType,
  Scene,
  SwitchBinding,
  Timer,
} from '../../../src/domain/records/schemas';
import { createZone } from '../../../src/domain/records/stampedZone';
import type { ZoneData } from '../../../src/domain/records/zoneData';
import { DEFAULT_SENSOR_SETTINGS } from '../../../src/domain/sensorBehaviour';
import { ModelId } from '../../../src/mesh/models';
import { SeededRandom } from '../../fakes/SeededRandom';

export const ROOM_ID = 'room';

/** On one element, these make a light with Telink's controller. */
export const TELINK_MODEL_IDS = Object.values(ModelId);
const STANDARD_MODEL_IDS = TELINK_MODEL_IDS.filter((modelId) => modelId !== ModelId.sensorClient);

const CONFIRMED_FACTS: DeviceFacts = {
  isConfirmed: () => true,
  countUnaddedDevices: () => 0,
  isOutdated: () => false,
  isOutOfOrder: () => false,
  hasMotionControl: () => true,
  getControlMode: () => 'automatic',
  findSceneLevel: () => null,
};

/** A zone with one group on its preset, which holds one light with a motion sensor. */
export class SampleRoom {
  readonly data: ZoneData;

  constructor(code: EnergyCode, roomType: RoomType, fields: Partial<Group> = {}) {
    const zone = { ...createZone('Office', new SeededRandom(1), 0), energyCode: code };
    this.data = { ...mapCollections(() => new Map()), zone, removedDevices: new Map() };
    this.put('groups', {
      ...DEFAULT_SENSOR_SETTINGS,
      ...getRoomPreset(roomType, code),
      id: ROOM_ID,
      name: 'Room',
      groupAddress: 0xc000,
      controlAddress: 0xc001,
      sensorAddress: 0xc002,
      roomType,
      calibration: null,
      createdAt: 0,
      ...fields,
    });
    this.putDevice();
  }

  put(collection: CollectionName, record: { id: string } & Record<string, unknown>) {
    (this.data[collection] as Map<string, unknown>).set(record.id, record);
    return this;
  }

  /** Each of `fields` goes to both the device and its node. */
  putDevice(
    fields: Partial<DeviceRecord & NodeRecord> = {},
    sigModelIds: number[] = STANDARD_MODEL_IDS,
  ) {
    return this.put('devices', {
      id: 'light',
      name: 'Light',
      type: 'fixture',
      elementIndexes: [0],
      sensors: [{ elementIndex: 0, kind: 'motion' }],
      groupIds: [ROOM_ID],
      switchMode: false,
      disableMotion: false,
      ...fields,
      node: {
        state: 'active',
        isManaged: true,
        unicastAddress: 1,
        deviceKey: 'd0'.repeat(16),
        firmware: '1.2',
        composition: { features: {}, elements: [{ sigModelIds, vendorModelIds: [] }] },
        ...fields,
      },
    });
  }

  putButton(fields: Partial<SwitchBinding>) {
    this.putDevice({ id: 'switch', type: 'wallSwitch', sensors: [], groupIds: [] }, [
      ModelId.onOffClient,
    ]);
    const target = { targetType: 'group', targetId: ROOM_ID };
    return this.put('bindings', {
      id: 'switch:1',
      switchDeviceId: 'switch',
      button: 1,
      ...target,
      ...fields,
    });
  }

  putTimer(fields: Partial<Timer>) {
    const target = { groupIds: [ROOM_ID] };
    return this.put('timers', {
      id: 'timer',
      time: '07:00',
      weekdays: 0x7f,
      enabled: true,
      ...target,
      ...fields,
    });
  }

  putTimedScene(level: number, fields: Partial<Scene> = {}) {
    const entries = [{ groupId: ROOM_ID, level, cctK: 4000 }];
    this.put('scenes', { id: 'scene', name: 'Workday', createdAt: 0, entries, ...fields });
    return this.putTimer({ action: 'recall', sceneId: 'scene', groupIds: [] });
  }

  putCircadian(level: number, times = ['07:00', '19:00']) {
    const points = times.map((time) => ({ time, level, cctK: 4000 }));
    return this.put('circadian', { id: ROOM_ID, enabled: true, points });
  }

  checkGroup(facts: Partial<DeviceFacts> = {}) {
    return checkZone(this.data, { ...CONFIRMED_FACTS, ...facts })[0] as GroupCheck;
  }

  applyFirstFix() {
    const fix = this.checkGroup().findings[0]?.fix;
    if (fix?.type !== 'changes') throw new Error(`expected a fix with changes, got ${fix?.type}`);
    for (const change of fix.changes) {
      if (change.type !== 'update' && change.type !== 'delete')
        throw new Error(`unexpected ${change.type}`);
      const records = this.data[change.collection] as Map<string, object>;
      if (change.type === 'delete') records.delete(change.id);
      else records.set(change.id, { ...records.get(change.id), ...change.fields });
    }
    return this;
  }
}
