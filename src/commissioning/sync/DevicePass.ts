import { compareStructural } from 'mobx';

import type { DevicePlan } from '../../domain/planning/DevicePlan';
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
import { hasMeshErrorCode, MeshError } from '../../mesh/errors';
import type { DeviceLink, PlannedLink } from '../clients/deviceLink';
import { applyLightRestore } from '../lights/lightRestore';
import { createPingRequest } from '../live/stateRequests';
import type { FlashChecks } from './FlashChecks';
import { CONFIGURATION_HANDLERS } from './handlers/configurationHandlers';
import { getHandler } from './handlers/getHandler';
import {
  dependsOnProperties,
  needsBinding,
  type SettingBatch,
  type SettingWriter,
} from './handlers/settingHandler';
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
  private readonly refusedSteps: SyncStep[] = [];
  private firstRefusal: unknown;
  private batch: (SettingBatch<SettingKind> & { kind: SettingKind; plan: DevicePlan }) | undefined;

  constructor(private readonly host: PassHost) {}

  /** Rejects when the device stops answering, or, after all other steps, when it refused one. */
  async run(): Promise<void> {
    try {
      for (let step = await this.takeStep(); step; step = await this.takeStep()) {
        await this.tryStep(step);
        this.host.onProgress();
      }
    } catch (error) {
      // `error` is the cause. After a timeout, `finishBatch` times out too.
      await Promise.allSettled([this.finishBatch()]);
      throw error;
    }
    if (this.refusedSteps.length > 0) throw this.firstRefusal;
  }

  private findStep(isCandidate: (step: SyncStep) => boolean): SyncStep | undefined {
    const hasRefusedProperty = this.refusedSteps.some(({ phase }) => phase === 'property');
    return this.host
      .listSteps()
      .find(
        (step) =>
          isCandidate(step) &&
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

  /** Prefers the writes of the open `batch` to steps of earlier phases. */
  private async takeStep(): Promise<SyncStep | undefined> {
    const kind = this.batch?.kind;
    const step =
      kind && this.findStep((each) => each.operation === 'write' && each.setting.kind === kind);
    if (step && this.isBatchCurrent()) return step;
    await this.finishBatch();
    return this.findStep(() => true);
  }

  /** A new plan ends a batch, since its scenes must capture properties that are not written yet. */
  private isBatchCurrent(): boolean {
    return compareStructural(this.host.createLink().plan.settings, this.batch?.plan.settings);
  }

  private async finishBatch(): Promise<void> {
    const { batch } = this;
    this.batch = undefined;
    await batch?.finish?.();
  }

  private async tryStep(step: SyncStep): Promise<void> {
    const link = this.host.createLink();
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
      this.refusedSteps.push(step);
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
    if (!this.host.isPlannedInNode(subject)) {
      const handler = getHandler(subject);
      const affected = handler.listAffectedByUndo?.(link, subject) ?? [];
      updateStates(link, (states) => markUnknown(states, [subject, ...affected]));
      await handler.undo?.(link, subject);
      this.host.flashChecks.recordWrite(link, subject, false);
    }
    updateStates(link, (states) => markUndone(states, subject));
  }

  private async write(link: PlannedLink, setting: Setting): Promise<void> {
    const state = link.context.statuses.get(link.device.id).settings.get(getSettingKey(setting));
    if (this.shouldReadFirst(state, setting)) {
      const deviceValue = await getHandler(setting).read(link, setting);
      if (compareStructural(deviceValue, setting.value)) {
        return updateStates(link, (states) => markConfirmed(states, setting));
      }
      if (!link.plan.isVolatile(setting) && isChangedSinceExport(state, setting, deviceValue)) {
        return updateStates(link, (states) => applyReadBack(states, setting, deviceValue));
      }
    }
    const writer = await this.openWriter(link, setting);
    if (writer === null) return;
    updateStates(link, (states) => markUnknown(states, [setting]));
    await writer.write(link, setting);
    this.host.flashChecks.recordWrite(link, setting, setting.value);
    updateStates(link, (states) => markConfirmed(states, setting));
    link.context.confirmedWrites.emit({ device: link.device, setting });
  }

  /** Resolves to null if the plan changed while a batch was starting, so that `setting` is outdated. */
  private async openWriter(
    link: PlannedLink,
    setting: Setting,
  ): Promise<SettingWriter<SettingKind> | null> {
    const handler = getHandler(setting);
    if (!('startBatch' in handler)) return handler;
    this.batch ??= { ...(await handler.startBatch(link)), kind: setting.kind, plan: link.plan };
    return this.isBatchCurrent() ? this.batch : null;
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
): void {
  context.statuses.updateSettings(device.id, transition);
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
