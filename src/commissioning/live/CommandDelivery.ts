import { Mutex } from 'async-mutex';

import { isLight } from '../../domain/devices/capabilities';
import { findSensorControl } from '../../domain/planning/zoneIndex';
import type { Device } from '../../domain/records/schemas';
import type { RequestOptions } from '../../mesh/transport';
import { waitFor } from '../../runtime/clock';
import { forEachConcurrently } from '../../runtime/concurrency';
import type { ZoneContext } from '../zoneContext';
import {
  isCommandApplied,
  type Light,
  type LightCommand,
  listGroupMessages,
  listLightMessages,
} from './lightCommands';
import type { LiveState } from './LiveState';
import { canPoll, CONCURRENT_READ_LIMIT, type StateReader } from './StateReader';

/** The specification's limit of 10 sends a second. */
const SEND_INTERVAL_MS = 100;
/** A higher number is sent first. */
const SEND_PRIORITIES = { command: 1, repair: 0 };
/** Long enough for a fade to end, and for a drag that only paused to continue. */
export const SETTLING_TIME_MS = 400;

export interface LightTarget {
  type: 'group' | 'device';
  id: string;
}

/** Sends light commands within the rate limit, and confirms them light by light. */
export class CommandDelivery {
  /** Locked for `SEND_INTERVAL_MS` from each send. */
  private readonly sendSlot = new Mutex();

  constructor(
    private readonly context: ZoneContext,
    private readonly live: LiveState,
    private readonly reader: StateReader,
  ) {}

  listLights(target: LightTarget): Device[] {
    if (target.type === 'group') return this.live.getMembers(target.id).filter(isLight);
    const device = this.context.document.data.devices.get(target.id);
    return device !== undefined && isLight(device) ? [device] : [];
  }

  /** Waits for a slot, then sends what `getCommand` returns, so that the newest value goes out. */
  async sendCommand(
    target: LightTarget,
    getCommand: () => LightCommand | undefined,
  ): Promise<void> {
    await this.waitForSlot('command');
    const command = getCommand();
    if (command === undefined) return;

    const index = this.live.getIndex();
    const lights = this.listLights(target).map((device) => this.getLight(device));
    const group = target.type === 'group' ? index.data.groups.get(target.id) : undefined;
    const messages = group
      ? listGroupMessages(index, group, lights, command)
      : lights.flatMap((light) => listLightMessages(index, light, command));
    for (const [messageIndex, message] of messages.entries()) {
      if (messageIndex > 0) await this.waitForSlot('command');
      await this.context.transport.send(message, { priority: 'live' });
    }
  }

  /** Reads each light, and repeats the command, acknowledged, to those that missed it. */
  async confirmCommand(
    target: LightTarget,
    command: LightCommand,
    signal: AbortSignal,
  ): Promise<void> {
    const index = this.live.getIndex();
    const devices = this.listLights(target)
      .filter((device) => canPoll(device) && this.live.getDevice(device.id).isOnline !== false)
      .filter((device) => command.type !== 'automatic' || findSensorControl(index, device));
    await forEachConcurrently(devices, CONCURRENT_READ_LIMIT, (device) =>
      this.confirmLight(device, command, signal),
    );
  }

  private async confirmLight(
    device: Device,
    command: LightCommand,
    signal: AbortSignal,
  ): Promise<void> {
    const options: RequestOptions = { signal };
    if (signal.aborted || !(await this.reader.readDevice(device, options))) return;
    const light = this.getLight(device);
    if (isCommandApplied(light, command)) return;

    for (const message of listLightMessages(this.live.getIndex(), light, command)) {
      await this.waitForSlot('repair');
      if (signal.aborted || !(await this.reader.sendRequests(device, [message], options))) return;
    }
    await waitFor(this.context.clock, SETTLING_TIME_MS);
    if (!signal.aborted) await this.reader.readDevice(device, options);
  }

  private async waitForSlot(priority: keyof typeof SEND_PRIORITIES): Promise<void> {
    const release = await this.sendSlot.acquire(SEND_PRIORITIES[priority]);
    this.context.clock.startTimer(SEND_INTERVAL_MS, release);
  }

  private getLight(device: Device): Light {
    return { device, state: this.live.getDevice(device.id) };
  }
}
