import { bytesToHex } from '@noble/hashes/utils.js';

import {
  allocateGroupAddresses,
  allocateSceneNumber,
  allocateUnicastAddress,
} from '../../src/domain/addresses/allocation';
import { createGroup } from '../../src/domain/edits/groupEdits';
import { createPrimaryDevice } from '../../src/domain/edits/nodeEdits';
import { createScene } from '../../src/domain/edits/sceneEdits';
import { createTimer } from '../../src/domain/edits/timerEdits';
import type { MergeChoices } from '../../src/domain/merge/mergeChoices';
import { createUniqueName } from '../../src/domain/names';
import { deleteRecord } from '../../src/domain/records/references';
import type {
  Device,
  DeviceRecord,
  Group,
  NodeRecord,
  Scene,
  Timer,
} from '../../src/domain/records/schemas';
import { getRecord } from '../../src/domain/records/selectors';
import type { ZoneFileContent } from '../../src/domain/records/stampedZone';
import type { ZoneChange, ZoneData } from '../../src/domain/records/zoneData';
import type { Setting } from '../../src/domain/settings/setting';
import { markConfirmed, type SettingState } from '../../src/domain/settings/settingState';
import { parseImportFile } from '../../src/files/parseImportFile';
import { encodeZoneFile } from '../../src/files/zoneFile';
import { type PlannedImport, planZoneImport, type ZonePreview } from '../../src/files/zoneImport';
import { ModelId } from '../../src/mesh/models';
import type { Logger } from '../../src/runtime/logger';
import { createUuid } from '../../src/runtime/random';
import { runStepsSync } from '../../src/runtime/steps';
import type { ZoneDocument } from '../../src/storage/ZoneDocument';
import { ZoneRepository } from '../../src/storage/ZoneRepository';
import { MemoryKeyValueStore } from '../fakes/MemoryKeyValueStore';
import { SeededRandom } from '../fakes/SeededRandom';
import { VirtualClock } from '../fakes/VirtualClock';

const nullLogger: Logger = { info: () => undefined, warn: () => undefined, error: () => undefined };

const COMPOSITION = {
  companyId: 0x0059,
  productId: 1,
  versionId: 1,
  replayListSize: 255,
  features: { relay: true, proxy: true, friend: false, lowPower: false },
  elements: [
    {
      sigModelIds: [
        ModelId.configurationServer,
        ModelId.onOffServer,
        ModelId.lightnessServer,
        ModelId.sceneServer,
      ],
      vendorModelIds: [0x0059_0001],
    },
  ],
};

/** A phone's storage and files with one zone, and no radio. */
export class DataPhone {
  readonly clock = new VirtualClock();
  readonly random: SeededRandom;
  readonly repository: ZoneRepository;

  constructor(
    private readonly seed = 1,
    readonly keyValueStore = new MemoryKeyValueStore(),
    private readonly installationMarker = `marker-${seed}`,
  ) {
    this.random = new SeededRandom(seed);
    const { clock, random } = this;
    this.repository = new ZoneRepository({
      keyValueStore,
      installationMarker,
      clock,
      random,
      log: nullLogger,
    });
  }

  static createWithZone(seed = 1): DataPhone {
    const phone = new DataPhone(seed);
    phone.repository.createZone('Office');
    return phone;
  }

  get document(): ZoneDocument {
    return this.repository.openZone(this.repository.listZones()[0]?.id ?? 'absent');
  }

  get data(): ZoneData {
    return this.document.data;
  }

  /** The next run of the app, on a copy of the storage. Another marker makes it a restored backup. */
  restart(installationMarker = this.installationMarker): DataPhone {
    return new DataPhone(this.seed + 1000, this.keyValueStore.createSnapshot(), installationMarker);
  }

  /** Another phone that has imported this phone's zone. */
  createPeer(seed: number): DataPhone {
    const peer = new DataPhone(seed);
    peer.importZone(this.exportZone());
    return peer;
  }

  /** Stops the clock at `timeMs`, which may be in the past. */
  setTime(timeMs: number): void {
    this.clock.getTimeMs = () => timeMs;
  }

  commit(...changes: ZoneChange[]): void {
    this.document.commit(changes);
  }

  /** Each of `fields` goes to the record that has it: the device or its node. */
  addDevice(fields: Partial<DeviceRecord & NodeRecord> = {}): Device {
    const { elementCount = 1 } = fields;
    const { address, changes } = allocateUnicastAddress(
      this.data,
      this.document.installationId,
      elementCount,
      this.random,
    );
    const node: NodeRecord = {
      id: createUuid(this.random),
      macOrUuid: bytesToHex(this.random.getBytes(16)),
      unicastAddress: address,
      elementCount,
      deviceKey: bytesToHex(this.random.getBytes(16)),
      composition: COMPOSITION,
      firmware: '1.0',
      state: 'active',
      isManaged: true,
      ...fields,
    };
    const createdAt = this.clock.getTimeMs();
    const device = createPrimaryDevice(node, {
      type: 'fixture',
      name: 'Light',
      groupIds: [],
      createdAt,
    });
    this.commit(
      ...changes,
      { type: 'put', collection: 'nodes', record: node },
      { type: 'put', collection: 'devices', record: { ...device, ...fields } },
    );
    return getRecord(this.data, 'devices', node.id);
  }

  addGroup(name: string, fields: Partial<Group> = {}): Group {
    const { addresses, changes } = allocateGroupAddresses(
      this.data,
      this.document.installationId,
      this.random,
    );
    const id = createUuid(this.random);
    const group = { id, name, roomType: null, createdAt: this.clock.getTimeMs(), ...addresses };
    this.commit(...changes, ...createGroup(this.data, { ...group, ...fields }));
    return getRecord(this.data, 'groups', id);
  }

  /** Numbers `baseName` if another scene has it. */
  addScene(baseName: string, groups: Group[], fields: Partial<Scene> = {}): Scene {
    const { sceneNumber, changes } = allocateSceneNumber(
      this.data,
      this.document.installationId,
      this.random,
    );
    const id = createUuid(this.random);
    const name = createUniqueName(
      baseName,
      [...this.data.scenes.values()].map((scene) => scene.name),
    );
    const entries = groups.map((group) => ({ groupId: group.id, level: 40, cctK: 3000 }));
    const scene = { id, name, sceneNumber, entries, createdAt: this.clock.getTimeMs(), ...fields };
    this.commit(...changes, ...createScene(this.data, scene));
    return getRecord(this.data, 'scenes', id);
  }

  addTimer(target: Group | Scene): Timer {
    const id = createUuid(this.random);
    const draft: Pick<Timer, 'time' | 'action' | 'sceneId' | 'groupIds'> =
      'sceneNumber' in target
        ? { time: '18:00', action: 'recall', sceneId: target.id, groupIds: [] }
        : { time: '19:00', action: 'off', groupIds: [target.id] };
    this.commit(...createTimer(this.data, id, { weekdays: 0x1f, enabled: true, ...draft }));
    return getRecord(this.data, 'timers', id);
  }

  confirmSettings(deviceId: string, settings: Setting[]): void {
    this.document.statuses.updateSettings(deviceId, (states) =>
      settings.reduce(markConfirmed, states),
    );
  }

  listSettingStates(deviceId: string): SettingState[] {
    return [...this.document.statuses.get(deviceId).settings.values()];
  }

  createFileContent(): ZoneFileContent {
    const { statuses, ...content } = this.document.createFileContent();
    const deviceIds = [...this.data.devices.keys()];
    return { ...content, statuses: new Map(deviceIds.map((id) => [id, statuses.get(id)])) };
  }

  exportZone(): Uint8Array {
    return runStepsSync(encodeZoneFile(this.createFileContent()));
  }

  /** Returns the preview. */
  importZone(bytes: Uint8Array, choices?: MergeChoices): ZonePreview {
    const { preview, commit } = this.planImport(bytes, choices);
    commit();
    return preview;
  }

  planImport(bytes: Uint8Array, choices?: MergeChoices): PlannedImport {
    const file = runStepsSync(parseImportFile(bytes));
    if (file.kind !== 'zone') throw new Error(`Expected a zone file, got kind=${file.kind}`);
    return runStepsSync(planZoneImport(file.content, this.repository, this, choices));
  }
}

/** A zone with a record in every collection, a tombstone and a device status. */
export function createPopulatedPhone(): DataPhone {
  const phone = DataPhone.createWithZone();
  const office = phone.addGroup('Open office');
  const corridor = phone.addGroup('Café 廊下');
  const light = phone.addDevice({ name: 'Desk light', groupIds: [office.id] });
  const wallSwitch = phone.addDevice({ name: 'Door switch', type: 'wallSwitch', elementCount: 2 });
  const removed = phone.addDevice({ name: 'Old light' });
  phone.addTimer(phone.addScene('Evening', [office, corridor]));
  phone.addTimer(office);
  const points = [
    { time: '07:00', level: 60, cctK: 3000 },
    { time: '12:00', level: 100, cctK: 5000 },
  ];
  const binding = {
    switchDeviceId: wallSwitch.id,
    button: 1,
    targetType: 'group',
    targetId: office.id,
    action: 'toggle',
  } as const;
  const walkTest = {
    id: office.id,
    finishedAt: phone.clock.getTimeMs(),
    sensors: [{ deviceId: light.id, detectionCount: 2 }],
    didLightsTimeOut: true,
  };
  phone.commit(
    ...deleteRecord(phone.data, 'nodes', removed.id),
    { type: 'update', collection: 'groups', id: office.id, fields: { occupancyTimeoutS: 600 } },
    { type: 'put', collection: 'circadian', record: { id: corridor.id, enabled: true, points } },
    { type: 'put', collection: 'bindings', record: { id: `${wallSwitch.id}:1`, ...binding } },
    { type: 'put', collection: 'walkTests', record: walkTest },
  );
  const model = { elementAddress: 1, modelId: ModelId.onOffServer };
  const scene = { mode: 'on', level: 40, lux: 0, cctK: 3000, controller: null } as const;
  phone.confirmSettings(light.id, [
    { kind: 'appKey', value: true },
    { kind: 'defaultTtl', value: 12 },
    { kind: 'binding', ...model, value: true },
    { kind: 'subscription', ...model, address: office.groupAddress, value: true },
    { kind: 'scene', sceneNumber: 1, value: scene },
  ]);
  return phone;
}
