import { observable, runInAction } from 'mobx';

import { AddQueue } from '../commissioning/adding/AddQueue';
import { AutomationExtension } from '../commissioning/automation/AutomationExtension';
import { followManualCct } from '../commissioning/automation/followManualCct';
import { LightReservations } from '../commissioning/automation/LightReservations';
import type { StoringSlots } from '../commissioning/automation/StoringSlots';
import { LightControl } from '../commissioning/live/LightControl';
import { LiveState } from '../commissioning/live/LiveState';
import { StatePoller } from '../commissioning/live/StatePoller';
import { StateReader } from '../commissioning/live/StateReader';
import { BatteryMonitor } from '../commissioning/maintenance/BatteryMonitor';
import { DeviceRemoval } from '../commissioning/maintenance/DeviceRemoval';
import { Diagnostics } from '../commissioning/maintenance/Diagnostics';
import { SyncEngine } from '../commissioning/sync/SyncEngine';
import type { ZoneContext } from '../commissioning/zoneContext';
import { getRecord } from '../domain/selectors';
import type { ZoneData } from '../domain/zoneData';
import type { ConnectionState } from '../mesh/transport';
import { waitFor } from '../runtime/clock';
import type { Unsubscribe } from '../runtime/Emitter';
import type { Services } from '../services';
import { createMeshNetwork } from '../storage/meshNetwork';
import type { ZoneDocument } from '../storage/ZoneDocument';
import { ComplianceStore } from './ComplianceStore';
import { CalibrationStore } from './CalibrationStore';
import { CircadianStore } from './CircadianStore';
import { DeviceStore } from './DeviceStore';
import { DiscoveryStore, IDENTIFY_DURATION_S } from './DiscoveryStore';
import { GroupStore } from './GroupStore';
import { SceneStore } from './SceneStore';
import { SetupGuideStore } from './SetupGuideStore';
import { SwitchStore } from './SwitchStore';
import { TimerStore } from './TimerStore';
import { WalkTestStore } from './WalkTestStore';
import { writeZoneOverview } from './zoneOverview';

/** iOS suspends an app about 5 s after it has left the foreground. */
const RESTORE_TIMEOUT_MS = 4000;

/** The open zone: its mesh connection, and the engines and stores that work on it. */
export class ZoneSession {
  readonly zoneId: string;
  readonly context: ZoneContext;
  readonly live: LiveState;
  readonly poller: StatePoller;
  readonly lights: LightControl;
  readonly groups: GroupStore;
  readonly sync: SyncEngine;
  readonly addQueue: AddQueue;
  readonly removal: DeviceRemoval;
  readonly diagnostics: Diagnostics;
  readonly discovery: DiscoveryStore;
  readonly devices: DeviceStore;
  readonly switches: SwitchStore;
  readonly setupGuide: SetupGuideStore;
  readonly scenes: SceneStore;
  readonly timers: TimerStore;
  readonly circadian: CircadianStore;
  readonly calibration: CalibrationStore;
  readonly walkTest: WalkTestStore;
  readonly compliance: ComplianceStore;

  private readonly reservations: LightReservations;
  private readonly storingSlots: StoringSlots;
  private readonly connection = observable.box<ConnectionState>('disconnected');
  private readonly cleanups: Unsubscribe[] = [];

  constructor(services: Services, document: ZoneDocument) {
    const { transport, clock, random, log: logger } = services;
    const context = { document, statuses: document.statuses, transport, clock, random, logger };
    this.zoneId = document.data.zone.id;
    this.context = context;
    this.cleanups.push(
      transport.onConnectionState((state) => runInAction(() => this.connection.set(state))),
    );

    this.live = this.registerDisposable(new LiveState(context));
    const reader = new StateReader(context, this.live);
    const isAdding = (): boolean => this.addQueue.isRunning;
    this.poller = this.registerDisposable(new StatePoller(context, this.live, reader, isAdding));
    this.lights = this.registerDisposable(new LightControl(context, this.live, reader));
    this.groups = new GroupStore(context, this.live, this.lights);

    const automation = new AutomationExtension();
    this.storingSlots = automation.slots;
    this.sync = this.registerDisposable(new SyncEngine(context, [automation]));
    this.addQueue = this.registerDisposable(new AddQueue(context, this.sync));
    this.removal = this.registerDisposable(new DeviceRemoval(context));
    this.registerDisposable(new BatteryMonitor(context));
    this.diagnostics = this.registerDisposable(new Diagnostics(context, this.sync, this.live));
    this.discovery = this.registerDisposable(
      new DiscoveryStore(context, this.addQueue, this.live, this.removal),
    );
    this.devices = new DeviceStore(context, this.diagnostics);
    this.switches = new SwitchStore(context);
    this.setupGuide = new SetupGuideStore(context);

    const { sync, live, lights, poller } = this;
    this.reservations = new LightReservations(context, sync, live, lights);
    const engines = { sync, live, lights, poller, reservations: this.reservations };
    this.cleanups.push(followManualCct(context, engines));
    this.scenes = new SceneStore(context, engines, this.storingSlots);
    this.timers = this.registerDisposable(new TimerStore(context, engines));
    this.circadian = this.registerDisposable(new CircadianStore(context, engines));
    this.calibration = this.registerDisposable(new CalibrationStore(context, engines));
    this.walkTest = this.registerDisposable(new WalkTestStore(context, engines));
    this.compliance = new ComplianceStore(
      context,
      { ...engines, groups: this.groups, diagnostics: this.diagnostics },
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
    const dst = getRecord(this.data, 'devices', deviceId).node.unicastAddress;
    await this.context.transport.request(
      { dst, opcode: 'HEALTH_ATTENTION_SET', params: { durationS: IDENTIFY_DURATION_S } },
      { priority: 'live' },
    );
  }

  /**
   * Ends whatever drives lights, and calls `disconnect` once they have been restored, or after
   * `RESTORE_TIMEOUT_MS`. Calls it synchronously when no light is being driven.
   */
  async restoreLightsBefore(disconnect: () => void): Promise<void> {
    if (!this.isDrivingLights) return disconnect();
    const resumeStoring = this.storingSlots.suspend();
    const restorations = Promise.allSettled([
      this.scenes.endPreview(),
      this.circadian.stopPreview(),
      this.calibration.interrupt(),
      this.walkTest.interrupt(),
      this.storingSlots.waitUntilIdle(),
    ]);
    await Promise.race([restorations, waitFor(this.context.clock, RESTORE_TIMEOUT_MS)]);
    disconnect();
    resumeStoring();
  }

  /** Stores what the Zone list shows. A failed write only leaves the previous overview in place. */
  saveOverview(): void {
    const groupLights = this.groups.list.map(({ id }) => {
      const { level, cctK } = this.lights.getLight({ type: 'group', id });
      return level === null ? null : { level, cctK };
    });
    try {
      writeZoneOverview(this.context.document.local, {
        groupLights,
        attentionCount: this.devices.attentionDeviceIds.length,
        manualGroupIds: this.groups.manualGroups.map(({ id }) => id),
      });
    } catch (error) {
      this.context.logger.warn('Storing the zone overview failed', { error: String(error) });
    }
  }

  dispose(): void {
    this.saveOverview();
    for (const cleanup of this.cleanups.splice(0).reverse()) cleanup();
    this.context.transport.close();
    runInAction(() => this.connection.set('disconnected'));
  }

  /** Whether a preview, calibration, walk test or Scene Store has lights that must be restored. */
  private get isDrivingLights(): boolean {
    return (
      this.reservations.hasReservations ||
      this.walkTest.hasChangedLights ||
      this.storingSlots.lightCount > 0
    );
  }

  private registerDisposable<Part extends { dispose(): void }>(part: Part): Part {
    this.cleanups.push(() => part.dispose());
    return part;
  }
}
