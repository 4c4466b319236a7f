import { isBatteryPowered } from '../../domain/devices/capabilities';
import { canSwitchOn } from '../../domain/edits/turnOnMode';
import { followsGroupSensors } from '../../domain/planning/lightInputs';
import { isLinkSensor } from '../../domain/planning/roomLinks';
import { findSensorControl } from '../../domain/planning/sensorControl';
import type { ZoneIndex } from '../../domain/planning/zoneIndex';
import type { Device } from '../../domain/records/schemas';
import type { IncomingMessage } from '../../mesh/messages';
import type { Unsubscribe } from '../../runtime/Emitter';
import { createDeviceLink, type PlannedLink } from '../clients/deviceLink';
import { listCommandAddresses } from '../lights/CommandWatch';
import { extractReadings } from '../live/liveReadings';
import { isLightCommand } from '../live/overheardCommands';
import type { ZoneContext } from '../zoneContext';
import type { LightObservation } from './LightCycle';
import { LightMonitor } from './LightMonitor';
import { LinkMonitor } from './LinkMonitor';
import { pollUntilAborted } from './pollUntilAborted';
import { SensorMonitor } from './SensorMonitor';

interface WalkTestEvents {
  /** Called for each report of motion, and of its end. */
  onMotion(deviceId: string, isDetecting: boolean): void;
  onLight(deviceId: string, observation: LightObservation): void;
  /** Only the link sensor `sensorId` can have kept the light on. */
  onLinkHold(sensorId: string, lightId: string): void;
  /** A recall has given the light its real timeout back. */
  onRecall(light: Device): void;
}

/** Up to this many sensors and their lights can all be read while one motion lasts. */
const MAX_POLLED_SENSOR_COUNT = 20;

/** Watches a room's sensors, lights and buttons until `signal` aborts. */
export class WalkTestMonitor {
  /** Both by device ID. */
  private readonly sensors = new Map<string, SensorMonitor>();
  private readonly lights = new Map<string, LightMonitor>();
  private readonly links = new LinkMonitor();
  private readonly subscriptions: Unsubscribe[];
  private isPolling = false;

  constructor(
    private readonly context: ZoneContext,
    private readonly index: ZoneIndex,
    private readonly signal: AbortSignal,
    private readonly events: WalkTestEvents,
  ) {
    this.subscriptions = [
      context.transport.onMessage((message) => this.handleMessage(message)),
      context.operations.sentCommands.subscribe(({ deviceIds }) => {
        for (const id of deviceIds) this.lights.get(id)?.recordCommand('other');
      }),
    ];
    signal.addEventListener('abort', () => {
      for (const unsubscribe of this.subscriptions) unsubscribe();
    });
  }

  addSensor(link: PlannedLink): void {
    const { id } = link.device;
    const sensor = new SensorMonitor(link, (isDetecting) => {
      if (isDetecting) this.links.recordMotion(id, this.context.clock.getMonotonicTimeMs());
      this.events.onMotion(id, isDetecting);
    });
    this.sensors.set(id, sensor);
    const sensorAddress = findSensorControl(this.index, link.device)?.group.sensorAddress;
    const isShared = (address: number): boolean =>
      isLinkSensor(this.index, link.device) || (sensorAddress ?? address) === address;
    this.keepListening(sensor.reportAddresses.filter(isShared));
  }

  /** Call it when the light has the short timeout. A light that is known keeps what was seen of it. */
  addLight(link: PlannedLink, isLit: boolean): void {
    const { id } = link.device;
    if (this.lights.has(id) || this.signal.aborted) return;
    const light = new LightMonitor(link, isLit, () => this.handleObservation(light));
    this.lights.set(id, light);
    this.keepListening(listCommandAddresses(link));
    this.handleObservation(light);
    if (this.isPolling) this.pollLight(light);
  }

  /** Polls would slow the preparation of the lights, so they start after it. */
  startPolling(): void {
    this.isPolling = true;
    for (const light of this.lights.values()) this.pollLight(light);
    for (const sensor of this.sensors.values()) {
      if (isBatteryPowered(sensor.link.device)) continue;
      this.poll(sensor, () => this.needsReading(sensor));
    }
  }

  private pollLight(light: LightMonitor): void {
    this.poll(light, () => light.needsReading || this.findUnconfirmedLink(light) !== undefined);
  }

  /** The ID of a linked room's sensor that the next reading of the light can confirm. */
  private findUnconfirmedLink({ link, holdingSensorIds }: LightMonitor): string | undefined {
    const sensorId = this.links.findSoleSensorId(this.context.clock.getMonotonicTimeMs());
    if (sensorId === undefined || holdingSensorIds.has(sensorId)) return undefined;
    const linkedRoomIds = findSensorControl(this.index, link.device)?.group.linkedRoomIds ?? [];
    const isLinked = linkedRoomIds.some((id) => this.index.linkSensors.get(id)?.id === sensorId);
    return isLinked ? sensorId : undefined;
  }

  private poll(monitor: LightMonitor | SensorMonitor, isUrgent: () => boolean): void {
    void pollUntilAborted(this.context, {
      signal: this.signal,
      deviceCount: this.lights.size + this.sensors.size,
      isUrgent,
      poll: () => monitor.read(),
    });
  }

  private keepListening(addresses: number[]): void {
    this.subscriptions.push(this.context.transport.keepListening(addresses));
  }

  /**
   * A sensor reports motion for a few seconds, too short for a round of reads in a large room. Its light
   * stays on for the timeout, so a light that follows only its own sensor is read in its place. Not in a
   * small room with a button, whose command the phone may miss.
   */
  private isShownByLight(sensor: Device): boolean {
    const control = findSensorControl(this.index, sensor);
    return (
      this.lights.get(sensor.id)?.isManualOn === false &&
      !followsGroupSensors(this.index, sensor) &&
      control?.sourceAddresses.length === 0 &&
      control.linkedAddresses.length === 0 &&
      (this.sensors.size > MAX_POLLED_SENSOR_COUNT || !canSwitchOn(this.index, control.group.id))
    );
  }

  private needsReading({ hasDetected, link: { device } }: SensorMonitor): boolean {
    const isLightDown = this.lights.get(device.id)?.observation.isLit === false;
    return !hasDetected && !(isLightDown && this.isShownByLight(device));
  }

  private handleObservation(light: LightMonitor): void {
    if (this.signal.aborted) return;
    const {
      link: { device },
      observation,
    } = light;
    const linkSensorId = this.findUnconfirmedLink(light);
    if (linkSensorId !== undefined && light.isHeldByMotion) {
      light.holdingSensorIds.add(linkSensorId);
      this.events.onLinkHold(linkSensorId, device.id);
    }
    const sensor = this.sensors.get(device.id);
    if (sensor?.hasDetected === false && observation.didComeOn && this.isShownByLight(device))
      sensor.recordMotion(true);
    this.events.onLight(device.id, observation);
  }

  private handleMessage(message: IncomingMessage): void {
    if (isLightCommand(message)) return this.handleCommand(message);
    const { isOccupied } = extractReadings(message);
    if (typeof isOccupied !== 'boolean') return;
    const sensor = this.sensors.get(
      this.context.document.findDeviceByAddress(message.src)?.id ?? '',
    );
    if (!sensor?.reportAddresses.includes(message.dst)) return;
    sensor.recordMotion(isOccupied);
    if (!isOccupied) return;
    for (const light of this.lights.values()) {
      if (light.recordMotionReport(message.dst)) this.readIfBrieflyLit(light);
    }
  }

  private handleCommand(message: IncomingMessage): void {
    for (const light of this.lights.values()) {
      const isRecalled = light.recordMessage(message) && message.opcode === 'SCENE_RECALL';
      if (isRecalled) this.events.onRecall(light.link.device);
    }
  }

  /** A light with `holdLevels` may be on only while its sensor reports motion, so its read goes first. */
  private readIfBrieflyLit(light: LightMonitor): void {
    const { device, plan } = light.link;
    if (!plan.holdLevels || light.isComplete || light.observation.isLit !== false) return;
    const link = createDeviceLink(this.context, device, { signal: this.signal, priority: 'live' });
    // `pollUntilAborted` reads the light again, and logs an error that persists.
    light.read({ ...link, plan }).catch(() => undefined);
  }
}
