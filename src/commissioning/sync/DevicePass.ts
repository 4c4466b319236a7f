import { compareStructural } from 'mobx';

import {
  getSettingKey,
  type Setting,
  type SettingKind,
  type SettingSubject,
} from '../../domain/settings/setting';
import {
  applyReadBack,
  isChangedSinceExport,
  markConfirmed,
  markUndone,
  markUnknown,
  type SettingState,
  type SettingStates,
} from '../../domain/settings/settingState';
import type { StoredStatus } from '../../domain/settings/storedStatus';
import { hasMeshErrorCode, MeshError } from '../../mesh/errors';
import type { DeviceLink, PlannedLink } from '../clients/deviceLink';
import { applyLightRestore } from '../lights/lightRestore';
import { createPingRequest } from '../live/stateRequests';
import type { FlashChecks } from './FlashChecks';
import { CONFIGURATION_HANDLERS } from './handlers/configurationHandlers';
import { getHandler } from './handlers/getHandler';
import { type BatchWriter, dependsOnProperties, needsBinding } from './handlers/settingHandler';
import type { SyncStep } from './syncSteps';
import { verifySetting } from './verifySetting';

const PROBE_TIMEOUT_MS = 5000;

export interface PassHost {
  flashChecks: FlashChecks;
  /** The steps that may run now, for the present plan. Empty when the pass must end. */
  listSteps(): SyncStep[];
  createLink(): PlannedLink;
  /** Whether another phone has probably sent what is pending. */
  expectsOtherWrites(): boolean;
  /** True for a setting of an element that has passed to another device of the node, which plans it. */
  isPlannedInNode(subject: SettingSubject): boolean;
  onProgress(): void;
}

/** Runs one device's steps in order. The plan may change between any two of them. */
export class DevicePass {
  private readonly refusedSteps: Pick<SyncStep, 'key' | 'phase'>[] = [];
  private firstRefusal: unknown;
  /** The step to which a refusal belongs. A batch moves it from one of its steps to the next. */
  private activeKey = '';

  constructor(private readonly host: PassHost) {}

  /** Rejects when the device stops answering, or, after all other steps, when it refused one. */
  async run(): Promise<void> {
    for (let [step] = this.listOpenSteps(); step; [step] = this.listOpenSteps()) {
      await this.tryStep(step);
      this.host.onProgress();
    }
    if (this.refusedSteps.length > 0) throw this.firstRefusal;
  }

  private listOpenSteps(): SyncStep[] {
    const hasRefusedProperty = this.refusedSteps.some(({ phase }) => phase === 'property');
    return this.host
      .listSteps()
      .filter(
        (step) =>
          !this.refusedSteps.some(({ key }) => key === step.key) &&
          !(hasRefusedProperty && dependsOnProperties(step.phase)) &&
          !this.recallsRefusedScene(step),
      );
  }

  /** The light may hold other content under that number, so its scheduler entry is not armed. */
  private recallsRefusedScene({ operation, setting }: SyncStep): boolean {
    if (operation !== 'write' || setting.kind !== 'schedule') return false;
    const sceneKey = getSettingKey({ kind: 'scene', sceneNumber: setting.sceneNumber });
    return this.refusedSteps.some(({ key }) => key === sceneKey);
  }

  private async tryStep(step: SyncStep): Promise<void> {
    const link = this.host.createLink();
    this.activeKey = step.key;
    try {
      if (step.operation === 'restore') await applyLightRestore(link, step.restore);
      else if (step.operation === 'undo') await this.undo(link, step.setting);
      else if (step.operation === 'verify') await verifySetting(link, step.setting);
      else await this.write(link, step.setting);
    } catch (error) {
      const isIgnored = hasMeshErrorCode(error, 'timeout') && needsBinding(step.phase);
      if (!isIgnored && !hasMeshErrorCode(error, 'refused')) throw error;
      if (step.phase === 'key') throw error;
      const refusal = isIgnored ? await this.diagnoseTimeout(link, step) : error;
      this.firstRefusal ??= refusal;
      this.refusedSteps.push({ key: this.activeKey, phase: step.phase });
    }
  }

  /**
   * Rejects when the whole device times out. If only the model does, the device may have lost its
   * configuration in a power cut, so that is checked once in this pass.
   */
  private async diagnoseTimeout(link: PlannedLink, step: SyncStep): Promise<MeshError> {
    await link.request(createPingRequest(link.device), { timeoutMs: PROBE_TIMEOUT_MS });
    if (this.refusedSteps.length === 0) {
      const planned = [...link.plan.settings.values()];
      const configuration = planned.filter((setting) => !needsBinding(getHandler(setting).phase));
      updateStates(link, (states) => markUnknown(states, configuration, { mustRead: true }));
      if (step.operation === 'undo' || step.operation === 'restore')
        await writeUnplannedBindings(link);
    }
    return new MeshError('refused', `Device answers, but ignores step ${step.key}`);
  }

  private async undo(link: PlannedLink, subject: SettingSubject): Promise<void> {
    if (this.host.isPlannedInNode(subject))
      return updateStates(link, (states) => markUndone(states, subject));
    const handler = getHandler(subject);
    const affected = handler.listAffectedByUndo?.(link, subject) ?? [];
    updateStates(link, (states) => markUnknown(states, [subject, ...affected]));
    await handler.undo?.(link, subject);
    const fields = this.host.flashChecks.recordWrite(link.device, subject, false);
    updateStates(link, (states) => markUndone(states, subject), fields);
  }

  private async write(link: PlannedLink, setting: Setting): Promise<void> {
    const handler = getHandler(setting);
    if ('writeBatch' in handler) return this.writeBatch(link, handler, setting.kind);
    if (await this.resolveByReading(link, setting)) return;
    this.markStarted(link, setting);
    await handler.write(link, setting);
    this.markWritten(link, setting);
  }

  private async writeBatch(
    link: PlannedLink,
    writer: BatchWriter<SettingKind>,
    kind: SettingKind,
  ): Promise<void> {
    const listPending = (): Setting[] =>
      this.listOpenSteps().flatMap((step) =>
        step.operation === 'write' && step.setting.kind === kind ? step.setting : [],
      );
    const settings: Setting[] = [];
    for (const setting of listPending()) {
      if (!(await this.resolveByReading(link, setting))) settings.push(setting);
    }
    if (settings.length === 0) return;
    await writer.writeBatch(link, {
      settings,
      // Under a new plan, scenes must capture properties that are not written yet.
      canContinue: () =>
        listPending().length > 0 &&
        compareStructural(this.host.createLink().plan.settings, link.plan.settings),
      markStarted: (setting) => this.markStarted(link, setting),
      markConfirmed: (setting) => this.markWritten(link, setting),
    });
  }

  /** Returns true if a read shows that `setting` needs no write, or that the user must choose. */
  private async resolveByReading(link: PlannedLink, setting: Setting): Promise<boolean> {
    const state = link.context.statuses.get(link.device.id).settings.get(getSettingKey(setting));
    if (!this.shouldReadFirst(state, setting)) return false;
    const deviceValue = await getHandler(setting).read(link, setting);
    if (compareStructural(deviceValue, setting.value)) {
      updateStates(link, (states) => markConfirmed(states, setting));
      return true;
    }
    if (link.plan.isVolatile(setting) || !isChangedSinceExport(state, setting, deviceValue)) {
      return false;
    }
    updateStates(link, (states) => applyReadBack(states, setting, deviceValue));
    return true;
  }

  private markStarted(link: PlannedLink, setting: Setting): void {
    this.activeKey = getSettingKey(setting);
    updateStates(link, (states) => markUnknown(states, [setting]));
  }

  private markWritten(link: PlannedLink, setting: Setting): void {
    const fields = this.host.flashChecks.recordWrite(link.device, setting, setting.value);
    updateStates(link, (states) => markConfirmed(states, setting), fields);
    link.context.confirmedWrites.emit({ device: link.device, setting });
    this.host.onProgress();
  }

  private shouldReadFirst(state: SettingState | undefined, setting: Setting): boolean {
    if (!dependsOnProperties(getHandler(setting).phase)) {
      const mustRead = state?.state === 'merged' || (state?.state === 'unknown' && state.mustRead);
      return mustRead || this.host.expectsOtherWrites();
    }
    // A read cannot show what a scene holds, so it counts only if the other phone alone stored it.
    return (
      state?.state === 'merged' &&
      state.ownValue === undefined &&
      compareStructural(state.setting.value, setting.value)
    );
  }
}

function updateStates(
  { context, device }: DeviceLink,
  transition: (states: SettingStates) => SettingStates,
  fields?: Partial<StoredStatus>,
): void {
  context.statuses.updateSettings(device.id, transition, fields);
}

/** An `undo` may need a `binding` that is no longer planned, and so has no step. */
async function writeUnplannedBindings(link: PlannedLink): Promise<void> {
  for (const { setting } of link.context.statuses.get(link.device.id).settings.values()) {
    if (setting.kind !== 'binding' || link.plan.has(setting)) continue;
    try {
      await CONFIGURATION_HANDLERS.binding.write(link, { ...setting, value: true });
    } catch (error) {
      // `appKey` is lost too. This pass writes it, so the next pass can bind.
      if (!hasMeshErrorCode(error, 'refused')) throw error;
    }
  }
}
