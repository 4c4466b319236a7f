import { observable, runInAction } from 'mobx';

import { AddQueue } from '../commissioning/adding/AddQueue';
import { ButtonListener } from '../commissioning/buttons/ButtonListener';
import { DeviceCheck } from '../commissioning/health/DeviceCheck';
import { WakeProbes } from '../commissioning/health/WakeProbes';
import { watchEvidence } from '../commissioning/health/watchEvidence';
import { LightOperations } from '../commissioning/lights/LightOperations';
import { LightReservations } from '../commissioning/lights/LightReservations';
import { RoomMatcher } from '../commissioning/lights/RoomMatcher';
import { LightControl } from '../commissioning/live/LightControl';
import { LiveState } from '../commissioning/live/LiveState';
import { StatePoller } from '../commissioning/live/StatePoller';
import { StateReader } from '../commissioning/live/StateReader';
import { BatchRemoval } from '../commissioning/maintenance/BatchRemoval';
import { BatteryMonitor } from '../commissioning/maintenance/BatteryMonitor';
import { DeviceRemoval } from '../commissioning/maintenance/DeviceRemoval';
import { Diagnostics } from '../commissioning/health/Diagnostics';
import { identifyNode } from '../commissioning/maintenance/identifyNode';
import { LightObserver } from '../commissioning/maintenance/LightObserver';
import { NetworkTuner } from '../commissioning/network/NetworkTuner';
import { ReplayLists } from '../commissioning/replay/ReplayLists';
import { invalidateScenesOnCctChange } from '../commissioning/scenes/invalidateScenesOnCctChange';
import { StoringSlots } from '../commissioning/scenes/StoringSlots';
import { SyncEngine } from '../commissioning/sync/SyncEngine';
import { ZoneClock } from '../commissioning/time/ZoneClock';
import type { ConfirmedWrite, ZoneContext } from '../commissioning/zoneContext';
import { getRecord } from '../domain/records/selectors';
import type { ZoneData } from '../domain/records/zoneData';
import type { ConnectionState } from '../mesh/transport';
import { Emitter, type Unsubscribe } from '../runtime/Emitter';
import type { Services } from '../services';
import { createMeshNetwork } from '../storage/meshNetwork';
import { StoredFindings } from '../storage/StoredFindings';
import type { ZoneDocument } from '../storage/ZoneDocument';
import { CalibrationStore } from './CalibrationStore';
import { CircadianStore } from './CircadianStore';
import { ComplianceStore } from './ComplianceStore';
import { DeviceStore } from './DeviceStore';
import { DiscoveryStore } from './DiscoveryStore';
import { GroupStore } from './GroupStore';
import { KineticSwitchStore } from './KineticSwitchStore';
import { LinkStore } from './LinkStore';
import { NetworkStore } from './NetworkStore';
import { RowStore } from './RowStore';
import { ProfileStore } from './ProfileStore';
import { RoomListStore } from './RoomListStore';
import { OutdoorStore } from './OutdoorStore';
import { SceneLevelStore } from './SceneLevelStore';
import { SceneStore } from './SceneStore';
import { SetupGuideStore } from './SetupGuideStore';
import { StoringStore } from './StoringStore';
import { SwitchStore } from './SwitchStore';
import { TakeOverStore } from './TakeOverStore';
import { TimerStore } from './TimerStore';
import { WalkTestStore } from './WalkTestStore';
import { WorkingHoursStore } from './WorkingHoursStore';
import { trackUnsavedChanges, updateZoneOverview } from './zoneOverview';
import { ZoneUpdateStore } from './ZoneUpdateStore';

/** The open zone: its mesh connection, and the engines and stores that work on it. */
export class ZoneSession {
  readonly zoneId: string;
  readonly context: ZoneContext;
  readonly live: LiveState;
  readonly poller: StatePoller;
  readonly lights: LightControl;
  readonly groups: GroupStore;
  readonly links: LinkStore;
  readonly roomList: RoomListStore;
  readonly profiles: ProfileStore;
  readonly sync: SyncEngine;
  readonly addQueue: AddQueue;
  readonly removal: DeviceRemoval;
  readonly batchRemoval: BatchRemoval;
  readonly replayLists: ReplayLists;
  readonly diagnostics: Diagnostics;
  readonly deviceCheck: DeviceCheck;
  readonly tuner: NetworkTuner;
  readonly network: NetworkStore;
  readonly discovery: DiscoveryStore;
  readonly devices: DeviceStore;
  readonly switches: SwitchStore;
  readonly kineticSwitches: KineticSwitchStore;
  readonly setupGuide: SetupGuideStore;
  readonly takeOver: TakeOverStore;
  readonly scenes: SceneStore;
  readonly sceneLevels: SceneLevelStore;
  readonly timers: TimerStore;
  readonly outdoor: OutdoorStore;
  readonly workingHours: WorkingHoursStore;
  readonly circadian: CircadianStore;
  readonly rows: RowStore;
  readonly calibration: CalibrationStore;
  readonly walkTest: WalkTestStore;
  readonly compliance: ComplianceStore;
  readonly storing: StoringStore;
  readonly update: ZoneUpdateStore;

  private readonly connection = observable.box<ConnectionState>('disconnected');
  private readonly cleanups: Unsubscribe[] = [];

  constructor(services: Services, document: ZoneDocument) {
    const { transport, clock, random, log: logger } = services;
    const { statuses } = document;
    const findings = new StoredFindings(document.local, clock, logger);
    const operations = new LightOperations(clock);
    const storingSlots = new StoringSlots(operations);
    const zoneClock = this.registerDisposable(
      new ZoneClock({ document, statuses, findings, transport, clock, logger }, services.system),
    );
    const context = {
      document,
      statuses,
      findings,
      transport,
      clock,
      random,
      logger,
      operations,
      storingSlots,
      zoneClock,
      wakeProbes: this.registerDisposable(new WakeProbes({ transport, clock, logger })),
      confirmedWrites: new Emitter<ConfirmedWrite>(),
    };
    this.zoneId = document.data.zone.id;
    this.context = context;
    this.cleanups.push(
      transport.onConnectionState((state) => runInAction(() => this.connection.set(state))),
    );

    this.live = this.registerDisposable(new LiveState(context));
    this.cleanups.push(watchEvidence(context, this.live));
    const reader = new StateReader(context, this.live);
    const isAdding = (): boolean => this.addQueue.isRunning;
    const isProxyBusy = (): boolean =>
      isAdding() || this.deviceCheck.isChecking || this.network.isChecking;
    this.poller = this.registerDisposable(new StatePoller(context, this.live, reader, isProxyBusy));
    this.lights = this.registerDisposable(new LightControl(context, this.live, reader));

    this.sync = this.registerDisposable(new SyncEngine(context));
    this.addQueue = this.registerDisposable(new AddQueue(context, this.sync));
    this.cleanups.push(trackUnsavedChanges(context, this.sync));
    this.groups = new GroupStore(context, this.live, this.lights, this.sync);
    this.rows = new RowStore(context);
    this.links = new LinkStore(document, this.live);
    this.profiles = new ProfileStore(context);
    this.roomList = new RoomListStore(services, document);
    this.removal = this.registerDisposable(new DeviceRemoval(context));
    this.batchRemoval = this.registerDisposable(new BatchRemoval(context, this.removal));
    this.registerDisposable(new BatteryMonitor(context));
    this.registerDisposable(new LightObserver(context, this.sync, this.live, isAdding));
    this.replayLists = this.registerDisposable(
      new ReplayLists(context, this.sync, this.live, this.addQueue),
    );
    this.diagnostics = new Diagnostics(context, this.sync, this.replayLists);
    this.deviceCheck = this.registerDisposable(
      new DeviceCheck(context, { sync: this.sync, live: this.live, reader }),
    );
    const isTuningSuspended = (): boolean =>
      isProxyBusy() ||
      this.batchRemoval.isRunning ||
      this.replayLists.progress !== null ||
      operations.isAnyActive ||
      this.poller.isRefreshing;
    this.tuner = this.registerDisposable(
      new NetworkTuner(context, { sync: this.sync, isAdding, isSuspended: isTuningSuspended }),
    );
    this.network = this.registerDisposable(new NetworkStore(context, this.tuner));
    this.discovery = this.registerDisposable(
      new DiscoveryStore(context, this.addQueue, this.live, this.removal),
    );
    this.devices = new DeviceStore(context, this.diagnostics);
    const buttonListener = this.registerDisposable(new ButtonListener(context, this.sync));
    this.switches = new SwitchStore(context, this.sync, buttonListener);
    this.kineticSwitches = new KineticSwitchStore(context, this.live);
    this.takeOver = this.registerDisposable(new TakeOverStore(context, this.sync));

    const { sync, live, lights, poller } = this;
    const reservations = new LightReservations(context, sync, live, lights);
    const engines = { sync, live, lights, poller, reservations };
    const roomMatcher = this.registerDisposable(new RoomMatcher(context, engines, isAdding));
    this.cleanups.push(invalidateScenesOnCctChange(context, engines));
    this.scenes = new SceneStore(context, engines);
    this.sceneLevels = new SceneLevelStore(engines);
    this.timers = this.registerDisposable(
      new TimerStore(context, engines, () => this.deviceCheck.isChecking),
    );
    this.outdoor = new OutdoorStore(engines, roomMatcher);
    this.workingHours = new WorkingHoursStore(context.document, engines);
    this.circadian = this.registerDisposable(new CircadianStore(context, engines));
    this.calibration = this.registerDisposable(new CalibrationStore(context, engines));
    this.walkTest = this.registerDisposable(new WalkTestStore(context, engines));
    this.setupGuide = new SetupGuideStore(context, this);
    this.storing = new StoringStore(context, engines);
    this.update = new ZoneUpdateStore(context, engines);
    this.compliance = new ComplianceStore(
      context,
      {
        ...engines,
        groups: this.groups,
        sceneLevels: this.sceneLevels,
        diagnostics: this.diagnostics,
        deviceCheck: this.deviceCheck,
        network: this.network,
        walkTest: this.walkTest,
        isConnected: () => this.connectionState === 'connected',
      },
      services,
    );

    transport.open(createMeshNetwork(document, random));
  }

  get data(): ZoneData {
    return this.context.document.data;
  }

  get connectionState(): ConnectionState {
    return this.connection.get();
  }

  /** Makes the device blink. Rejects with a `MeshError` when it does not answer. */
  async identifyDevice(deviceId: string): Promise<void> {
    await identifyNode(this.context, getRecord(this.data, 'devices', deviceId).node);
  }

  /** Stores what the Zone list shows. */
  saveOverview(): void {
    const groupLights = this.groups.list.map(({ id }) => {
      const { level, cctK } = this.lights.getLight({ type: 'group', id });
      return level === null ? null : { level, cctK };
    });
    const overview = {
      groupLights,
      attentionCount: this.devices.attentionDeviceIds.length,
      manualGroupIds: this.groups.manualGroups.map(({ id }) => id),
    };
    updateZoneOverview(this.context.document.local, overview, this.context.logger);
  }

  dispose(): void {
    this.saveOverview();
    for (const cleanup of this.cleanups.splice(0).reverse()) cleanup();
    this.context.transport.close();
    runInAction(() => this.connection.set('disconnected'));
  }

  private registerDisposable<Part extends { dispose(): void }>(part: Part): Part {
    this.cleanups.push(() => part.dispose());
    return part;
  }
}
