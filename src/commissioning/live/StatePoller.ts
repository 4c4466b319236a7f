import { isLight } from '../../domain/devices/capabilities';
import type { Device } from '../../domain/records/schemas';
import { listNodeDevices } from '../../domain/records/selectors';
import type { IncomingMessage } from '../../mesh/messages';
import type { CancelTimer } from '../../runtime/clock';
import { forEachConcurrently } from '../../runtime/concurrency';
import type { Unsubscribe } from '../../runtime/Emitter';
import type { ZoneContext } from '../zoneContext';
import { type LiveReadings, extractReadings } from './liveReadings';
import type { LiveState } from './LiveState';
import { isLightCommand, listAddressedGroups } from './overheardCommands';
import { canPoll, CONCURRENT_READ_LIMIT, type StateReader } from './StateReader';

const TICK_INTERVAL_MS = 500;
const ROUTINE_SAMPLE_INTERVAL_MS = 2000;
const WATCH_INTERVAL_MS = 3000;
/** Smaller changes come from the daylight regulator. */
const SIGNIFICANT_LEVEL_CHANGE = 4;
const SIGNIFICANT_CCT_CHANGE_K = 100;

/**
 * Keeps `LiveState` current without flooding the mesh. Lights publish no status, so the poller reads
 * every device once per connection, and afterwards one sample at a time: first of what an overheard
 * message may have changed, else in rotation. A sample that has changed makes it read the group.
 */
export class StatePoller {
  private readonly staleGroupIds = new Set<string>();
  private readonly staleDeviceIds = new Set<string>();
  private readonly refreshingGroupIds = new Set<string>();
  private readonly motionSampledGroupIds = new Set<string>();
  private readonly sampleIndexes = new Map<string, number>();
  private readonly subscriptions: Unsubscribe[];
  private cancelTick: CancelTimer | null = null;
  private isRefreshingZone = false;
  private nextRoutineSampleAtMs = 0;
  private routineSampleCount = 0;

  constructor(
    private readonly context: ZoneContext,
    private readonly live: LiveState,
    private readonly reader: StateReader,
    /** Sampling waits while this returns true, which leaves the proxy to other work. */
    private readonly isSuspended: () => boolean,
  ) {
    this.subscriptions = [
      context.transport.onConnectionState(() => this.handleConnectionState()),
      context.transport.onMessage((message) => this.handleMessage(message)),
      context.document.onChange(({ changed }) => {
        const nodes = changed.filter(({ collection }) => collection === 'nodes');
        const devices = nodes.flatMap(({ id }) => listNodeDevices(context.document.data, id));
        for (const { id } of devices) if (live.getDevice(id).level === null) this.sampleDevice(id);
      }),
    ];
  }

  /** True during the read of every device that follows a connection. */
  get isRefreshing(): boolean {
    return this.isRefreshingZone;
  }

  /** Resolves when each device has answered or timed out, or the connection has ended. */
  async refreshDevices(deviceIds: Iterable<string>): Promise<void> {
    await forEachConcurrently(deviceIds, CONCURRENT_READ_LIMIT, async (deviceId) => {
      const device = this.context.document.data.devices.get(deviceId);
      if (device === undefined || !canPoll(device) || !this.isPolling()) return;
      this.staleDeviceIds.delete(deviceId);
      await this.reader.pollDevice(device);
    });
  }

  /** Reads every device, starting with one light of each group so that all tiles fill first. */
  async refreshZone(): Promise<void> {
    const { groups, devices } = this.context.document.data;
    const sampleIds = [...groups.keys()].flatMap(
      (groupId) => this.takeNextSample(groupId)?.id ?? [],
    );
    this.isRefreshingZone = true;
    await this.refreshDevices(new Set([...sampleIds, ...devices.keys()]));
    this.isRefreshingZone = false;
  }

  /** Schedules a read of a group whose lights may have changed. */
  sampleGroup(groupId: string): void {
    this.staleGroupIds.add(groupId);
  }

  sampleDevice(deviceId: string): void {
    const device = this.context.document.data.devices.get(deviceId);
    if (device !== undefined && canPoll(device)) this.staleDeviceIds.add(deviceId);
  }

  /** Reads the device, sensors included, every few seconds until the result is called. */
  watchDevice(deviceId: string): Unsubscribe {
    let isWatching = true;
    let cancelTimer: CancelTimer | null = null;
    const readAndRepeat = async (): Promise<void> => {
      const device = this.context.document.data.devices.get(deviceId);
      if (device !== undefined && canPoll(device) && this.isPolling()) {
        const didAnswer = await this.reader.readDevice(device, {});
        if (didAnswer && isLight(device)) await this.reader.readSensors(device, {});
      }
      if (!isWatching) return;
      cancelTimer = this.context.clock.startTimer(WATCH_INTERVAL_MS, () => void readAndRepeat());
    };
    void readAndRepeat();
    return () => {
      isWatching = false;
      cancelTimer?.();
    };
  }

  dispose(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.stopTicking();
  }

  private isPolling(): boolean {
    return this.cancelTick !== null;
  }

  private handleConnectionState(): void {
    this.stopTicking();
    if (this.context.transport.getConnectionState() !== 'connected') return;
    this.scheduleTick();
    void this.refreshZone();
  }

  private handleMessage(message: IncomingMessage): void {
    const { document } = this.context;
    if (isLightCommand(message)) {
      for (const group of listAddressedGroups(document.data, message.dst))
        this.sampleGroup(group.id);
      const target = document.findDeviceByAddress(message.dst);
      if (target !== undefined) this.sampleDevice(target.id);
    } else if (message.opcode === 'SENSOR_STATUS' && extractReadings(message).isOccupied) {
      const groupId = document.findDeviceByAddress(message.src)?.groupIds[0];
      if (groupId !== undefined) this.handleMotion(groupId);
    }
  }

  /** Motion repeats while a room is occupied, so a group is sampled once per routine rotation. */
  private handleMotion(groupId: string): void {
    if (this.motionSampledGroupIds.has(groupId)) return;
    this.motionSampledGroupIds.add(groupId);
    this.sampleGroup(groupId);
  }

  private scheduleTick(): void {
    this.cancelTick = this.context.clock.startTimer(TICK_INTERVAL_MS, () => {
      this.scheduleTick();
      if (!this.isSuspended()) this.readNextSample();
    });
  }

  private stopTicking(): void {
    this.cancelTick?.();
    this.cancelTick = null;
  }

  private readNextSample(): void {
    const groupId = [...this.staleGroupIds].find((id) => !this.refreshingGroupIds.has(id));
    const [deviceId] = this.staleDeviceIds;
    if (groupId !== undefined) {
      this.staleGroupIds.delete(groupId);
      void this.refreshGroupIfChanged(groupId);
    } else if (deviceId !== undefined) {
      this.staleDeviceIds.delete(deviceId);
      void this.refreshDevices([deviceId]);
    } else if (this.isRoutineSampleDue()) {
      this.readRoutineSample();
    }
  }

  /** Storing scenes needs all that the proxy can forward, and would make each sample a change. */
  private isRoutineSampleDue(): boolean {
    const { clock, storingSlots } = this.context;
    const isProxyBusy = this.isRefreshingZone || storingSlots.lightCount > 0;
    return !isProxyBusy && clock.getMonotonicTimeMs() >= this.nextRoutineSampleAtMs;
  }

  /** Alternates between the groups and all devices, so that each is reached in a large zone too. */
  private readRoutineSample(): void {
    const { document, clock } = this.context;
    this.nextRoutineSampleAtMs = clock.getMonotonicTimeMs() + ROUTINE_SAMPLE_INTERVAL_MS;
    this.routineSampleCount += 1;
    const rotationIndex = Math.floor(this.routineSampleCount / 2);
    const isGroupTurn = this.routineSampleCount % 2 === 0;
    const ids = [...(isGroupTurn ? document.data.groups : document.data.devices).keys()];
    const id = ids[rotationIndex % ids.length];
    if (id === undefined) return;
    if (isGroupTurn) {
      this.motionSampledGroupIds.delete(id);
      void this.refreshGroupIfChanged(id);
    } else {
      void this.refreshDevices([id]);
    }
  }

  private async refreshGroupIfChanged(groupId: string): Promise<void> {
    const sample = this.takeNextSample(groupId);
    if (sample === undefined || this.refreshingGroupIds.has(groupId)) return;
    this.refreshingGroupIds.add(groupId);
    const previous = this.live.getDevice(sample.id);
    await this.reader.pollDevice(sample);
    if (hasChanged(previous, this.live.getDevice(sample.id))) {
      const otherLights = this.listReachableLights(groupId).filter(({ id }) => id !== sample.id);
      // Postponing the rotation bounds the traffic of a group whose lights change all the time.
      this.nextRoutineSampleAtMs += otherLights.length * TICK_INTERVAL_MS;
      await this.refreshDevices(otherLights.map(({ id }) => id));
      // The lights may still be fading.
      this.sampleGroup(groupId);
    }
    this.refreshingGroupIds.delete(groupId);
  }

  /** A different light each time, since the lights of an independent group change singly. */
  private takeNextSample(groupId: string): Device | undefined {
    const lights = this.listReachableLights(groupId);
    const sampleIndex = this.sampleIndexes.get(groupId) ?? 0;
    this.sampleIndexes.set(groupId, sampleIndex + 1);
    return lights[sampleIndex % lights.length];
  }

  private listReachableLights(groupId: string): Device[] {
    return this.live
      .getMembers(groupId)
      .filter((device) => isLight(device) && canPoll(device))
      .filter((device) => this.live.getDevice(device.id).isOnline !== false);
  }
}

/** A first report is no change. */
function hasChanged(previous: LiveReadings, next: LiveReadings): boolean {
  if (previous.level === null || next.level === null) return false;
  return (
    Math.abs(next.level - previous.level) >= SIGNIFICANT_LEVEL_CHANGE ||
    (next.level === 0) !== (previous.level === 0) ||
    Math.abs((next.cctK ?? 0) - (previous.cctK ?? 0)) >= SIGNIFICANT_CCT_CHANGE_K ||
    next.isAutomatic !== previous.isAutomatic ||
    (previous.turnOnLevel !== null && next.turnOnLevel !== previous.turnOnLevel)
  );
}
