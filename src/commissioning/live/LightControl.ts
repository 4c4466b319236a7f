import { compareShallow, type IObservableValue, observable, runInAction } from 'mobx';

import { isLight } from '../../domain/devices/capabilities';
import { findPrimaryGroup, listRooms } from '../../domain/records/selectors';
import { getStageLevels } from '../../domain/sensorBehaviour';
import type { IncomingMessage } from '../../mesh/messages';
import { type CancelTimer, waitFor } from '../../runtime/clock';
import { Emitter, type Unsubscribe } from '../../runtime/Emitter';
import type { ZoneContext } from '../zoneContext';
import { CommandDelivery, type LightTarget, SETTLING_TIME_MS } from './CommandDelivery';
import type { LightCommand } from './lightCommands';
import type { GroupState } from './lightSummary';
import type { LiveState } from './LiveState';
import { isLightCommand, listAddressedGroups } from './overheardCommands';
import type { StateReader } from './StateReader';

/** Allows a read, a repeated command and another read at a round trip of about 1 s. */
const ANSWER_TIMEOUT_MS = 3000;

export type DisplayedLight = Pick<GroupState, 'level' | 'cctK' | 'control'>;

interface TargetedCommand {
  target: LightTarget;
  command: LightCommand;
}

interface ActiveCommand extends TargetedCommand {
  /** What the controls show until the lights have confirmed the command. */
  expected: DisplayedLight;
  /** `applied` once any light has reported the result; `expired` while none has after the timeout. */
  state: IObservableValue<'pending' | 'applied' | 'expired'>;
  abortController: AbortController;
}

/**
 * Sliders and switches. A command is sent at once or not at all: it is never stored or queued for a
 * later connection. The newest command for a light supersedes the earlier ones.
 */
export class LightControl {
  /** By target ID. */
  private readonly activeCommands = observable.map<string, ActiveCommand>({}, { deep: false });
  private readonly sendingTargetIds = new Set<string>();
  private readonly lastOnLevels = new Map<string, number>();
  private readonly confirmations = new Emitter<TargetedCommand>();
  private readonly unansweredTargets = new Emitter<LightTarget[]>();
  private readonly delivery: CommandDelivery;
  private readonly subscriptions: Unsubscribe[];
  private cancelAnswerTimeout: CancelTimer | null = null;

  constructor(
    private readonly context: ZoneContext,
    private readonly live: LiveState,
    reader: StateReader,
  ) {
    this.delivery = new CommandDelivery(context, live, reader);
    this.subscriptions = [
      context.transport.onMessage((message) => this.handleMessage(message)),
      context.transport.onConnectionState(() => this.cancelAllCommands()),
    ];
  }

  /** The command in progress unless it has expired, else what the lights reported. */
  getLight(target: LightTarget): DisplayedLight {
    const active = this.activeCommands.get(target.id);
    if (active !== undefined && active.state.get() !== 'expired') return active.expected;
    const { level, cctK, control } =
      target.type === 'group'
        ? this.live.getGroup(target.id)
        : this.live.summarizeDevices(this.delivery.listLights(target));
    return { level, cctK, control };
  }

  setLevel(target: LightTarget, level: number): void {
    const previous = this.activeCommands.get(target.id)?.command;
    const cctK = previous?.type === 'level' ? previous.cctK : null;
    this.startLevelCommand(target, level, cctK);
  }

  /** Lights that are off come on, since a colour temperature cannot be judged in the dark. */
  setCct(target: LightTarget, cctK: number): void {
    this.startLevelCommand(target, this.getLight(target).level || this.getOnLevel(target), cctK);
  }

  /** Unlike a command, it does not outlast the operation that has reserved the lights. */
  showPreview(target: LightTarget, level: number, cctK: number): void {
    const command: LightCommand = { type: 'level', level, cctK, isPreview: true };
    this.startCommand(target, command, this.getExpectedLight(target, level, cctK));
  }

  setOn(target: LightTarget, isOn: boolean): void {
    const light = this.getLight(target);
    const level = isOn ? this.getOnLevel(target) : 0;
    this.startCommand(target, { type: 'onOff', isOn }, { ...light, level });
  }

  returnToAuto(target: LightTarget): void {
    const light = this.getLight(target);
    const command: LightCommand = { type: 'automatic', isOn: light.level !== 0 };
    const level = command.isOn ? this.getTurnOnLevel(target) : 0;
    this.startCommand(target, command, { ...light, level, control: 'automatic' });
  }

  /** Ends automatic control, and leaves each light at the level that it has reported. */
  switchToManual(target: LightTarget): void {
    const reports = this.delivery.listLights(target).flatMap(({ id }) => {
      const { level } = this.live.getDevice(id);
      return level === null ? [] : { id, level };
    });
    const [first] = reports;
    if (first && reports.every(({ level }) => level === first.level)) {
      this.setLevel(target, first.level);
    } else {
      for (const { id, level } of reports) this.setLevel({ type: 'device', id }, level);
    }
  }

  turnAllOff(): void {
    const { data } = this.context.document;
    const targets: LightTarget[] = listRooms(data).map(({ id }) => ({ type: 'group', id }));
    for (const device of data.devices.values()) {
      const isUngroupedLight = isLight(device) && findPrimaryGroup(data, device) === undefined;
      if (isUngroupedLight) targets.push({ type: 'device', id: device.id });
    }
    for (const target of targets) this.setOn(target, false);
  }

  /** Stops sending and confirming to these devices, so that a later change to them is not undone. */
  cancelCommands(deviceIds: string[]): void {
    const { devices } = this.context.document.data;
    for (const deviceId of deviceIds) {
      this.cancelCommand(deviceId);
      for (const groupId of devices.get(deviceId)?.groupIds ?? []) this.cancelCommand(groupId);
    }
  }

  /** Reports each command whose confirmation ran to its end. */
  onCommandConfirmed(listener: (event: TargetedCommand) => void): Unsubscribe {
    return this.confirmations.subscribe(listener);
  }

  /** Reports the targets of which no light has confirmed a command or a preview in time. */
  onUnanswered(listener: (targets: LightTarget[]) => void): Unsubscribe {
    return this.unansweredTargets.subscribe(listener);
  }

  reportUnanswered(targets: LightTarget[]): void {
    if (targets.length > 0) this.unansweredTargets.emit(targets);
  }

  dispose(): void {
    this.cancelAnswerTimeout?.();
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.cancelAllCommands();
  }

  private startLevelCommand(target: LightTarget, level: number, cctK: number | null): void {
    const expected = this.getExpectedLight(target, level, cctK);
    this.startCommand(target, { type: 'level', level, cctK }, expected);
  }

  private getExpectedLight(
    target: LightTarget,
    level: number,
    cctK: number | null,
  ): DisplayedLight {
    const light = this.getLight(target);
    return {
      level,
      cctK: cctK ?? light.cctK,
      control: light.control === null ? null : 'manual',
    };
  }

  private startCommand(target: LightTarget, command: LightCommand, expected: DisplayedLight): void {
    if (this.context.transport.getConnectionState() !== 'connected') return;
    const { level } = this.getLight(target);
    if (level) this.lastOnLevels.set(target.id, level);

    runInAction(() => {
      if (!this.activeCommands.has(target.id)) this.cancelConflictingCommands(target, command);
      this.activeCommands.get(target.id)?.abortController.abort();
      const abortController = new AbortController();
      const state: ActiveCommand['state'] = observable.box('pending');
      this.activeCommands.set(target.id, { target, command, expected, state, abortController });
    });
    if (!this.sendingTargetIds.has(target.id)) void this.deliverCommand(target);
  }

  /** Equal commands for overlapping targets, as from `turnAllOff`, do not conflict. */
  private cancelConflictingCommands(target: LightTarget, command: LightCommand): void {
    for (const device of this.delivery.listLights(target)) {
      for (const targetId of [device.id, ...device.groupIds]) {
        const other = this.activeCommands.get(targetId)?.command;
        if (other !== undefined && !compareShallow(other, command)) this.cancelCommand(targetId);
      }
    }
  }

  private async deliverCommand(target: LightTarget): Promise<void> {
    let active = this.activeCommands.get(target.id);
    try {
      active = await this.sendUntilCurrent(target);
      if (active !== undefined) await this.confirmCommand(active);
    } catch (error) {
      this.context.logger.warn('Light command failed', { error: String(error) });
      active = this.activeCommands.get(target.id);
    }
    if (active !== undefined && this.activeCommands.get(target.id) === active) {
      this.live.updateSummaries();
      this.cancelCommand(target.id);
    }
  }

  /** Sends the target's command, again for as long as a newer one arrives meanwhile. */
  private async sendUntilCurrent(target: LightTarget): Promise<ActiveCommand | undefined> {
    let sent: ActiveCommand | undefined;
    const takeCommand = (): LightCommand | undefined => {
      sent = this.activeCommands.get(target.id);
      return sent?.command;
    };
    this.sendingTargetIds.add(target.id);
    try {
      do await this.delivery.sendCommand(target, takeCommand);
      while (sent !== this.activeCommands.get(target.id));
      return sent;
    } finally {
      this.sendingTargetIds.delete(target.id);
    }
  }

  private async confirmCommand(active: ActiveCommand): Promise<void> {
    const { target, command } = active;
    const { signal } = active.abortController;
    this.restartAnswerTimeout();
    await waitFor(this.context.clock, SETTLING_TIME_MS);
    if (signal.aborted) return;
    // Repeating a level to the whole group is cheaper than repairing each light that missed it.
    if (target.type === 'group' && command.type === 'level') {
      await this.delivery.sendCommand(target, () => (signal.aborted ? undefined : command));
    }
    await this.delivery.confirmCommand(target, command, signal, () => {
      runInAction(() => active.state.set('applied'));
      this.restartAnswerTimeout();
    });
    if (!signal.aborted) this.confirmations.emit({ target, command });
  }

  /** All commands share the timeout, because the reads of one wait behind those of the others. */
  private restartAnswerTimeout(): void {
    this.cancelAnswerTimeout?.();
    this.cancelAnswerTimeout = this.context.clock.startTimer(ANSWER_TIMEOUT_MS, () =>
      this.expireCommands(),
    );
  }

  /** Their confirmation goes on, so the controls still follow a light that answers later. */
  private expireCommands(): void {
    const commands = [...this.activeCommands.values()].filter(
      ({ target, state }) => state.get() === 'pending' && !this.sendingTargetIds.has(target.id),
    );
    runInAction(() => {
      for (const { state } of commands) state.set('expired');
    });
    this.reportUnanswered(commands.map(({ target }) => target));
  }

  /** A wall switch or another phone takes precedence over a confirmation in progress. */
  private handleMessage(message: IncomingMessage): void {
    if (this.activeCommands.size === 0 || !isLightCommand(message)) return;
    const { document } = this.context;
    const members = listAddressedGroups(document.data, message.dst).flatMap((group) =>
      this.live.getMembers(group.id),
    );
    const device = document.findDeviceByAddress(message.dst);
    this.cancelCommands((device ? [device] : members).map(({ id }) => id));
  }

  private cancelCommand(targetId: string): void {
    this.activeCommands.get(targetId)?.abortController.abort();
    runInAction(() => this.activeCommands.delete(targetId));
  }

  private cancelAllCommands(): void {
    for (const targetId of [...this.activeCommands.keys()]) this.cancelCommand(targetId);
  }

  private getOnLevel(target: LightTarget): number {
    if (this.getLight(target).control === 'automatic') return this.getTurnOnLevel(target);
    return this.lastOnLevels.get(target.id) ?? 100;
  }

  private getTurnOnLevel(target: LightTarget): number {
    const [device] = this.delivery.listLights(target);
    const group = device && findPrimaryGroup(this.context.document.data, device);
    return group === undefined ? 100 : getStageLevels(group).occupied;
  }
}
