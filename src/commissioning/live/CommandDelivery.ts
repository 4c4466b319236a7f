import { Mutex } from 'async-mutex';

import { hasModel, isLight } from '../../domain/devices/capabilities';
import type { Device } from '../../domain/records/schemas';
import { MeshError } from '../../mesh/errors';
import { ModelId } from '../../mesh/models';
import { waitFor } from '../../runtime/clock';
import { forEachConcurrently } from '../../runtime/concurrency';
import { createDeviceLink } from '../clients/deviceLink';
import { lcClient } from '../clients/lcClient';
import { lightClient } from '../clients/lightClient';
import type { ZoneContext } from '../zoneContext';
import {
  findOverridingController,
  isCommandApplied,
  type Light,
  type LightCommand,
  listGroupMessages,
  listLightMessages,
  SLIDER_TRANSITION_MS,
} from './lightCommands';
import type { LiveState } from './LiveState';
import { canPoll, CONCURRENT_READ_LIMIT, type StateReader } from './StateReader';
import {
  findControllerAddress,
  findUnmanagedRestartLevels,
  hasUnreachableController,
} from './unmanagedLights';

/** The specification's limit of 10 sends a second. */
const SEND_INTERVAL_MS = 100;
/** A higher number is sent first. */
const SEND_PRIORITIES = { command: 1, repair: 0 };
/** Long enough for a fade to end, and for a drag that only paused to continue. */
export const SETTLING_TIME_MS = 400;

/** Bounds the delay that a light without power adds to a slider's first command. */
const MODE_READ_TIMEOUT_MS = 3000;

export interface LightTarget {
  type: 'group' | 'device';
  id: string;
}

function isPreview(command: LightCommand): boolean {
  return command.type === 'level' && command.isPreview === true;
}

/** Sends light commands within the rate limit, and confirms them light by light. */
export class CommandDelivery {
  /** Locked for `SEND_INTERVAL_MS` from each send. */
  private readonly sendSlot = new Mutex();
  /** The lights that `readUnknownModes` has tried, so that one that fails delays only one command. */
  private readonly modeReadDeviceIds = new Set<string>();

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
    if (getCommand()?.type === 'level') await this.readUnknownModes(target);
    await this.waitForSlot('command');
    const command = getCommand();
    if (command === undefined) return;

    const index = this.live.getIndex();
    const devices = this.listCommandLights(target, command);
    const lights = devices.map((device) => this.getLight(device));
    const canAddressGroup =
      target.type === 'group' && !devices.some((device) => this.needsUnicast(device, command));
    const group = canAddressGroup ? index.data.groups.get(target.id) : undefined;
    const messages = group
      ? listGroupMessages(index, group, lights, command)
      : lights.flatMap((light) => listLightMessages(index, light, command));
    for (const [messageIndex, message] of messages.entries()) {
      if (messageIndex > 0) await this.waitForSlot('command');
      await this.context.transport.send(message, { priority: 'live' });
    }
    const deviceIds = devices.map(({ id }) => id);
    if (!isPreview(command)) this.context.operations.sentCommands.emit({ deviceIds, command });
  }

  /**
   * Reads each light, and repeats the command, acknowledged, to those that missed it. Offline lights
   * are read only if there is no other. `onApplied` runs for each light that reports the result.
   */
  async confirmCommand(
    target: LightTarget,
    command: LightCommand,
    signal: AbortSignal,
    onApplied: () => void,
  ): Promise<void> {
    const lights = this.listCommandLights(target, command).filter(canPoll);
    const onlineLights = lights.filter((light) => this.canRead(light));
    const devices = onlineLights.length > 0 ? onlineLights : lights;
    await forEachConcurrently(devices, CONCURRENT_READ_LIMIT, async (device) => {
      if (await this.confirmLight(device, command, signal)) onApplied();
    });
  }

  private listCommandLights(target: LightTarget, command: LightCommand): Device[] {
    return this.listLights(target).filter(
      (device) => command.type !== 'automatic' || this.live.isSensorControlled(device),
    );
  }

  /** Whether the group's messages could leave the light's controller stopped, with no sign of it. */
  private needsUnicast(device: Device, command: LightCommand): boolean {
    if (device.node.isManaged) return false;
    return (
      (command.type === 'automatic' && findUnmanagedRestartLevels(device) !== undefined) ||
      hasUnreachableController(device, this.context.statuses.get(device.id))
    );
  }

  /** After a command has ended LC Mode, nothing shows that an unmanaged light had it on. */
  private async readUnknownModes(target: LightTarget): Promise<void> {
    const devices = this.listLights(target).filter(
      (device) =>
        !device.node.isManaged &&
        !this.modeReadDeviceIds.has(device.id) &&
        this.canRead(device) &&
        this.live.getDevice(device.id).isAutomatic === null &&
        findControllerAddress(this.live.getIndex(), this.live.getReachableDevice(device)),
    );
    if (devices.length === 0) return;
    const reads = forEachConcurrently(devices, CONCURRENT_READ_LIMIT, async (device) => {
      this.modeReadDeviceIds.add(device.id);
      await this.reader.readDevice(device, {});
    });
    await Promise.race([reads, waitFor(this.context.clock, MODE_READ_TIMEOUT_MS)]);
  }

  private canRead(device: Device): boolean {
    return canPoll(device) && this.live.getDevice(device.id).isOnline !== false;
  }

  /** Resolves to whether the light has reported the command's result. */
  private async confirmLight(
    device: Device,
    command: LightCommand,
    signal: AbortSignal,
  ): Promise<boolean> {
    // The operation that has changed the light applies the command when it restores it.
    if (this.context.statuses.get(device.id).pendingRestore && !isPreview(command)) return false;
    const readLight = async (): Promise<boolean> =>
      !signal.aborted && (await this.reader.readDevice(device, { signal }));
    const isApplied = (): boolean =>
      isCommandApplied(this.live.getIndex(), this.getLight(device), command);
    if (!(await readLight())) return false;
    if (isApplied()) return true;

    if (!(await this.repeatCommand(this.getLight(device), command, signal))) return false;
    await waitFor(this.context.clock, SETTLING_TIME_MS);
    return (await readLight()) && isApplied();
  }

  /** Resolves to whether the light answered. */
  private async repeatCommand(
    light: Light,
    command: LightCommand,
    signal: AbortSignal,
  ): Promise<boolean> {
    const link = createDeviceLink(this.context, light.device, { signal });
    try {
      if (command.type === 'level' && hasModel(light.device, ModelId.lightnessServer)) {
        await this.waitForSlot('repair');
        if (findOverridingController(this.live.getIndex(), light))
          await lcClient.setMode(link, false);
        await lightClient.setOutput(link, command, SLIDER_TRANSITION_MS);
        return true;
      }
      for (const message of listLightMessages(this.live.getIndex(), light, command)) {
        await this.waitForSlot('repair');
        await link.request(message);
      }
      return true;
    } catch (error) {
      if (error instanceof MeshError) return false;
      throw error;
    }
  }

  private async waitForSlot(priority: keyof typeof SEND_PRIORITIES): Promise<void> {
    const release = await this.sendSlot.acquire(SEND_PRIORITIES[priority]);
    this.context.clock.startTimer(SEND_INTERVAL_MS, release);
  }

  private getLight(device: Device): Light {
    return { device: this.live.getReachableDevice(device), state: this.live.getDevice(device.id) };
  }
}
