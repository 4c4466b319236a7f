import { compareShallow } from 'mobx';

import { hasMeshErrorCode, MeshError } from '../../mesh/errors';
import { createPingRequest } from '../live/stateRequests';
import { parseSettingKey } from '../../domain/settingKeys';
import type { FlashChecks } from './FlashChecks';
import type { DevicePlan } from '../../domain/planning/DevicePlan';
import { dependsOnProperties, type KindRegistry, needsBinding } from './KindRegistry';
import { canConfirmByReading, isChangedSinceExport } from './mergedSettings';
import { readDifference } from './readBack';
import type { DeviceLink, SettingKind } from './settingKind';
import type { SettingDifference } from './syncState';
import { recordDispute, recordSettings, type SyncStep } from './syncSteps';

const PROBE_TIMEOUT_MS = 5000;

/** The state of a device that lasts between passes, in memory only. */
export interface DeviceSyncCache {
  /** Settings that may already be right, and are read before they are written. */
  readFirstKeys: Set<string>;
  differences: SettingDifference[];
}

export interface PassHost {
  kinds: KindRegistry;
  flashChecks: FlashChecks;
  cache: DeviceSyncCache;
  /** The steps that may run now, for the present plan. Empty when the pass must end. */
  listSteps(): SyncStep[];
  createLink(): DeviceLink;
  onProgress(): void;
}

/** Runs one device's steps in order. The plan may change between any two of them. */
export class DevicePass {
  private readonly refusedSteps: SyncStep[] = [];
  private firstRefusal: unknown;
  private batch: { kind: SettingKind; plan: DevicePlan; finish: () => Promise<void> } | undefined;

  constructor(private readonly host: PassHost) {}

  /** Rejects when the device stops answering, or, after all other steps, when it refused one. */
  async run(): Promise<void> {
    try {
      for (let step = await this.takeStep(); step; step = await this.takeStep()) {
        await this.tryStep(step);
        this.host.onProgress();
      }
    } catch (error) {
      // The first error names the cause; a device that stopped answering fails here again.
      await Promise.allSettled([this.finishBatch()]);
      throw error;
    }
    if (this.refusedSteps.length > 0) throw this.firstRefusal;
  }

  private findStep(isCandidate: (step: SyncStep) => boolean): SyncStep | undefined {
    const hasRefusedProperty = this.refusedSteps.some(({ kind }) => kind.phase === 'property');
    return this.host
      .listSteps()
      .find(
        (step) =>
          isCandidate(step) &&
          !this.refusedSteps.some(({ key }) => key === step.key) &&
          !(hasRefusedProperty && dependsOnProperties(step.kind)),
      );
  }

  /**
   * The writes of a prepared kind stay together, although they mark earlier settings unknown. A new
   * plan ends the batch, since its scenes must capture properties that have not been written yet.
   */
  private async takeStep(): Promise<SyncStep | undefined> {
    if (this.batch) {
      const { kind, plan } = this.batch;
      const step = this.findStep((each) => each.operation === 'write' && each.kind === kind);
      if (step && compareShallow(this.host.createLink().plan.settings, plan.settings)) return step;
      await this.finishBatch();
    }
    return this.findStep(() => true);
  }

  private async finishBatch(): Promise<void> {
    const { batch } = this;
    this.batch = undefined;
    await batch?.finish();
  }

  private async tryStep(step: SyncStep): Promise<void> {
    const link = this.host.createLink();
    try {
      if (step.operation === 'undo') await this.undo(link, step);
      else if (step.operation === 'verify') await this.verify(link, step);
      else await this.write(link, step);
    } catch (error) {
      const isIgnored = hasMeshErrorCode(error, 'timeout') && needsBinding(step.kind);
      if (!isIgnored && !hasMeshErrorCode(error, 'refused')) throw error;
      if (step.kind.phase === 'key') throw error;
      const refusal = isIgnored ? await this.diagnoseTimeout(link, step) : error;
      this.firstRefusal ??= refusal;
      this.refusedSteps.push(step);
    }
  }

  /**
   * Rejects when the whole device times out. If only the model does, the device may have lost its
   * configuration in a power cut, so that is checked once in this pass.
   */
  private async diagnoseTimeout(link: DeviceLink, step: SyncStep): Promise<MeshError> {
    await link.request(createPingRequest(link.device), { timeoutMs: PROBE_TIMEOUT_MS });
    if (this.refusedSteps.length === 0) {
      const { kinds, cache } = this.host;
      const keys = [...link.plan.settings.keys()].filter((key) => {
        const kind = kinds.find(key);
        return kind && !needsBinding(kind);
      });
      for (const key of keys) cache.readFirstKeys.add(key);
      recordSettings(link.context.statuses, link.device.id, keys, null);
      if (step.operation === 'undo') await this.restoreUnplannedBindings(link);
    }
    return new MeshError('refused', `Device answers, but ignores setting ${step.key}`);
  }

  /** An undo may need a binding that has left the plan, and that no step would write again. */
  private async restoreUnplannedBindings(link: DeviceLink): Promise<void> {
    for (const key of Object.keys(link.context.statuses.get(link.device.id).confirmed)) {
      const kind = this.host.kinds.find(key);
      if (kind?.phase !== 'binding' || link.plan.settings.has(key)) continue;
      try {
        await kind.write(link, { key, args: parseSettingKey(key).args, value: true });
      } catch (error) {
        // The application key is lost too. This pass writes it, so the next one can bind.
        if (!hasMeshErrorCode(error, 'refused')) throw error;
      }
    }
  }

  private markUnknown(
    link: DeviceLink,
    { key, kind }: SyncStep,
    operation: 'write' | 'undo',
  ): void {
    const affectedKeys = (kind.listAffectedKeys?.(link, key, operation) ?? []).filter((each) =>
      link.plan.settings.has(each),
    );
    recordSettings(link.context.statuses, link.device.id, [key, ...affectedKeys], null);
  }

  private async undo(link: DeviceLink, step: SyncStep): Promise<void> {
    const { key, kind } = step;
    this.markUnknown(link, step, 'undo');
    const { args } = parseSettingKey(key);
    await kind.undo?.(link, { key, args });
    if (kind.undoneValue !== undefined) {
      this.host.flashChecks.noteWrite(link, kind, { key, args, value: kind.undoneValue });
    }
    recordSettings(link.context.statuses, link.device.id, [key], undefined);
  }

  private async write(
    link: DeviceLink,
    step: Exclude<SyncStep, { operation: 'undo' }>,
  ): Promise<void> {
    const { key, kind, value } = step;
    const setting = { key, args: parseSettingKey(key).args, value };
    const { statuses } = link.context;
    const { readFirstKeys } = this.host.cache;
    const merged = statuses.get(link.device.id).mergedValues?.[key];
    const mustRead = readFirstKeys.has(key) || (merged && canConfirmByReading(kind, value, merged));
    const deviceValue = mustRead ? await kind.read(link, setting) : undefined;
    readFirstKeys.delete(key);

    const canDispute = merged && deviceValue !== undefined && !link.plan.volatileKeys.has(key);
    if (canDispute && isChangedSinceExport(deviceValue, value, merged)) {
      recordDispute(statuses, link.device.id, key, value);
      return;
    }
    if (deviceValue !== value) {
      if (kind.prepareWrites && !this.batch) {
        this.batch = { kind, plan: link.plan, finish: await kind.prepareWrites(link) };
      }
      this.markUnknown(link, step, 'write');
      await kind.write(link, setting);
      this.host.flashChecks.noteWrite(link, kind, setting);
    }
    recordSettings(statuses, link.device.id, [key], value);
  }

  private async verify(
    link: DeviceLink,
    step: Exclude<SyncStep, { operation: 'undo' }>,
  ): Promise<void> {
    const { kinds, cache } = this.host;
    const difference = await readDifference(link, kinds, step, cache.differences);
    if (difference) cache.differences = [...cache.differences, difference];
    else recordSettings(link.context.statuses, link.device.id, [step.key], step.value);
  }
}
