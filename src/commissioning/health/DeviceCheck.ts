import { observable, runInAction } from 'mobx';
import { z } from 'zod';

import { type Device, timestampSchema } from '../../domain/records/schemas';
import { getRecord } from '../../domain/records/selectors';
import { forEachConcurrently } from '../../runtime/concurrency';
import type { Unsubscribe } from '../../runtime/Emitter';
import type { ZoneContext } from '../zoneContext';
import { type CheckEngines, type CheckResult, DeviceChecker } from './DeviceChecker';

const LAST_CHECK_KEY = 'lastCheck';
/** Enough to saturate the proxy while some devices wait for their timeouts. */
const CONCURRENT_COUNTS: Record<CheckStage, number> = { contact: 48, quick: 16, full: 12 };

const depthSchema = z.enum(['quick', 'full']);
const zoneCheckSchema = z.object({ depth: depthSchema, finishedAt: timestampSchema });

/** `quick` reads a sample of each device's settings, and all of them where the sample differs. */
export type CheckDepth = z.infer<typeof depthSchema>;
export type ZoneCheck = z.infer<typeof zoneCheckSchema>;
export type CheckStage = 'contact' | CheckDepth;

export interface CheckProgress {
  /** `interrupted`: the connection was lost. The findings so far stay. */
  status: 'idle' | 'running' | 'finished' | 'stopped' | 'interrupted';
  depth: CheckDepth;
  stage: CheckStage;
  /** Like `totalCount`, of `stage`. */
  checkedCount: number;
  totalCount: number;
  /** The devices that have had the full check. */
  fullCheckCount: number;
}

/** "Check devices": runs one check at a time. `Diagnostics` lists what it finds. No check rejects. */
export class DeviceCheck {
  private readonly progressBox = observable.box<CheckProgress>(
    {
      status: 'idle',
      depth: 'quick',
      stage: 'contact',
      checkedCount: 0,
      totalCount: 0,
      fullCheckCount: 0,
    },
    { deep: false },
  );
  private readonly sessionController = new AbortController();
  private checkController: AbortController | undefined;

  constructor(
    private readonly context: ZoneContext,
    private readonly engines: CheckEngines,
  ) {}

  get progress(): CheckProgress {
    return this.progressBox.get();
  }

  get isChecking(): boolean {
    return this.progress.status === 'running';
  }

  /** The last check of the whole zone that finished on this phone. */
  get lastZoneCheck(): ZoneCheck | null {
    return this.context.document.local.get(LAST_CHECK_KEY, zoneCheckSchema) ?? null;
  }

  async checkZone(depth: CheckDepth = 'quick'): Promise<void> {
    const { document, clock, logger } = this.context;
    if (!(await this.runCheck([...document.data.devices.keys()], depth))) return;
    try {
      document.local.set(LAST_CHECK_KEY, { depth, finishedAt: clock.getTimeMs() });
    } catch (error) {
      logger.warn('lastCheck was not stored', { error: String(error) });
    }
  }

  /** The full check, also of the other devices of their nodes. */
  async checkDevices(deviceIds: readonly string[]): Promise<void> {
    await this.runCheck(deviceIds, 'full');
  }

  /** For a battery device that the user says is awake, so that a timeout does not mean sleep. */
  async checkWokenDevice(deviceId: string): Promise<void> {
    const { document, findings } = this.context;
    const { nodeId } = getRecord(document.data, 'devices', deviceId);
    if (!(await this.runCheck([deviceId], 'full'))) return;
    const cause = findings.get(nodeId).noResponse?.cause;
    if (cause === 'asleep' || cause === 'longSilent')
      findings.record(nodeId, 'noResponse', { cause: 'notResponding' });
  }

  /** The full check of a battery device that has just woken. It runs beside any other, without progress. */
  async checkInBackground(device: Device): Promise<void> {
    const checker = new DeviceChecker(this.context, this.engines, this.sessionController.signal);
    try {
      const result = await checker.contactNode(device);
      if (result !== 'noResponse' && device.node.isManaged) await checker.runFullCheck(device);
    } catch (error) {
      this.context.logger.info('Background check was interrupted', { error: String(error) });
    }
  }

  stop(): void {
    this.checkController?.abort();
    if (this.isChecking) this.updateProgress({ status: 'stopped' });
  }

  dispose(): void {
    this.stop();
    this.sessionController.abort();
  }

  /** Resolves to whether the check finished. */
  private async runCheck(deviceIds: readonly string[], depth: CheckDepth): Promise<boolean> {
    const { document, logger } = this.context;
    this.checkController?.abort();
    const controller = new AbortController();
    this.checkController = controller;
    const { signal } = controller;
    const nodeIds = new Set(deviceIds.map((id) => document.data.devices.get(id)?.nodeId));
    // A kinetic switch cannot be asked, and the check of its node covers its settings.
    const devices = [...document.data.devices.values()].filter(
      ({ node, kinetic }) => node.state === 'active' && nodeIds.has(node.id) && !kinetic,
    );
    this.updateProgress({ status: 'running', depth, fullCheckCount: 0 });
    try {
      await this.runStages(devices, depth, signal);
      if (!signal.aborted) this.updateProgress({ status: 'finished' });
    } catch (error) {
      if (signal.aborted) return false;
      controller.abort();
      logger.warn('Device check was interrupted', { error: String(error) });
      this.updateProgress({ status: 'interrupted' });
    }
    return !signal.aborted;
  }

  /** Contacts every node first, so that the urgent findings appear early. */
  private async runStages(
    devices: Device[],
    depth: CheckDepth,
    signal: AbortSignal,
  ): Promise<void> {
    const checker = new DeviceChecker(this.context, this.engines, signal);
    const nodeResults = new Map<string, CheckResult>();
    const unprovisionedUuids = new Set<string>();
    const stopScan = this.collectUnprovisioned(unprovisionedUuids);
    const primaryDevices = devices.filter(({ id, nodeId }) => id === nodeId);
    await this.runStage('contact', primaryDevices, signal, async (device) => {
      const result = await checker.contactNode(device);
      nodeResults.set(device.nodeId, result);
      if (result === 'noResponse' && unprovisionedUuids.has(device.node.macOrUuid))
        this.context.findings.record(device.nodeId, 'noResponse', { cause: 'wasReset' });
    }).finally(stopScan);

    const listDevices = (result: CheckResult): Device[] =>
      devices.filter(({ node }) => node.isManaged && nodeResults.get(node.id) === result);
    const respondingDevices = [...listDevices('suspect'), ...listDevices('passed')];
    await this.runStage(depth, respondingDevices, signal, async (device) => {
      const canPass = depth === 'quick' && nodeResults.get(device.nodeId) === 'passed';
      if (canPass && (await checker.runQuickCheck(device)) !== 'suspect') return;
      await checker.runFullCheck(device);
      if (!signal.aborted)
        this.updateProgress({ fullCheckCount: this.progress.fullCheckCount + 1 });
    });
  }

  private collectUnprovisioned(uuids: Set<string>): Unsubscribe {
    return this.context.transport.startScan((result) => {
      if (result.kind === 'unprovisioned') uuids.add(result.uuid);
    });
  }

  private async runStage(
    stage: CheckStage,
    devices: Device[],
    signal: AbortSignal,
    checkDevice: (device: Device) => Promise<void>,
  ): Promise<void> {
    if (signal.aborted) return;
    this.updateProgress({ stage, checkedCount: 0, totalCount: devices.length });
    await forEachConcurrently(devices, CONCURRENT_COUNTS[stage], async (device) => {
      if (signal.aborted) return;
      if (this.context.document.data.devices.has(device.id)) await checkDevice(device);
      if (!signal.aborted) this.updateProgress({ checkedCount: this.progress.checkedCount + 1 });
    });
  }

  private updateProgress(fields: Partial<CheckProgress>): void {
    runInAction(() => this.progressBox.set({ ...this.progress, ...fields }));
  }
}
