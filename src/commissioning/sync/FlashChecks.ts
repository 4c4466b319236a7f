import { compareStructural } from 'mobx';

import { isBatteryPowered } from '../../domain/devices/capabilities';
import type { DevicePlan } from '../../domain/planning/DevicePlan';
import type { Device } from '../../domain/records/schemas';
import type { SettingSubject, SettingValue } from '../../domain/settings/setting';
import type { StoredStatus, UncheckedWrite } from '../../domain/settings/storedStatus';
import { hasMeshErrorCode } from '../../mesh/errors';
import type { CancelTimer } from '../../runtime/clock';
import { forEachConcurrently } from '../../runtime/concurrency';
import { createDeviceLink } from '../clients/deviceLink';
import type { ZoneContext } from '../zoneContext';
import { getHandler } from './handlers/getHandler';
import { needsBinding } from './handlers/settingHandler';

/** Zephyr writes its configuration to flash 2 s after it has confirmed it. */
const CHECK_DELAY_MS = 2200;
/** Minimum interval between two writes in which a node can restart. */
const MIN_RESTART_TIME_MS = 1500;
const CONCURRENT_CHECK_COUNT = 4;

interface FlashCheckHost {
  getPlan(device: Device): DevicePlan;
  /** Receives the subjects of all the writes of a device that failed its check. */
  onCheckFailed(deviceId: string, subjects: SettingSubject[]): void;
}

/**
 * Reads the last Config write back after `CHECK_DELAY_MS`, to detect writes that were not persisted.
 * A power cut loses the latest writes, so that covers each run of writes without a pause. The reads
 * wait until no device is being configured, so they do not slow that down. The writes are in the
 * device's `uncheckedWrites`, so a check that the app's end prevents runs when the zone is next open.
 */
export class FlashChecks {
  private readonly dueDeviceIds = new Set<string>();
  private readonly abortController = new AbortController();
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly context: ZoneContext,
    private readonly host: FlashCheckHost,
  ) {}

  /** Schedules the check, and returns the fields that the caller must store with the confirmation. */
  recordWrite(device: Device, subject: SettingSubject, value: SettingValue): Partial<StoredStatus> {
    if (needsBinding(getHandler(subject).phase)) return {};
    this.scheduleCheck(device.id);
    const write = { subject, value, timeMs: this.context.clock.getTimeMs() };
    return { uncheckedWrites: [...this.listWrites(device.id), write] };
  }

  /** Schedules the check of the writes that an earlier session left, if there are any. */
  resumeCheck(deviceId: string): void {
    if (this.listWrites(deviceId).length > 0) this.scheduleCheck(deviceId);
  }

  dispose(): void {
    this.abortController.abort();
    this.cancelTimer?.();
  }

  private listWrites(deviceId: string): UncheckedWrite[] {
    return this.context.statuses.get(deviceId).uncheckedWrites ?? [];
  }

  private scheduleCheck(deviceId: string): void {
    if (this.abortController.signal.aborted) return;
    this.dueDeviceIds.add(deviceId);
    this.cancelTimer?.();
    this.cancelTimer = this.context.clock.startTimer(CHECK_DELAY_MS, () => {
      this.cancelTimer = null;
      // Without a connection or with a full disk, the check is repeated.
      void forEachConcurrently([...this.dueDeviceIds], CONCURRENT_CHECK_COUNT, (id) =>
        this.checkDevice(id).catch(() => this.scheduleCheck(id)),
      );
    });
  }

  /** Does nothing once a later write has scheduled the next check. */
  private async checkDevice(deviceId: string): Promise<void> {
    if (this.cancelTimer !== null || !this.dueDeviceIds.delete(deviceId)) return;
    const writes = this.listWrites(deviceId);
    const isPersisted = await this.verifyWritesPersisted(deviceId, writes).catch(
      (error: unknown) => {
        if (hasMeshErrorCode(error, 'timeout')) return null;
        if (hasMeshErrorCode(error, 'refused')) return false;
        throw error;
      },
    );
    const device = this.findDevice(deviceId);
    // A battery device that has gone to sleep keeps its `uncheckedWrites` for the next check.
    if (!device || (isPersisted === null && isBatteryPowered(device))) return;
    const subjects = writes.map(({ subject }) => subject);
    if (!isPersisted) this.host.onCheckFailed(deviceId, subjects);
    const uncheckedWrites = this.listWrites(deviceId).filter((write) => !writes.includes(write));
    this.context.statuses.update(deviceId, { uncheckedWrites });
  }

  private async verifyWritesPersisted(
    deviceId: string,
    writes: UncheckedWrite[],
  ): Promise<boolean> {
    const options = { priority: 'background', signal: this.abortController.signal } as const;
    for (const [index, { subject, value, timeMs }] of writes.entries()) {
      const pauseMs = (writes[index + 1]?.timeMs ?? Infinity) - timeMs;
      const device = this.findDevice(deviceId);
      if (pauseMs < MIN_RESTART_TIME_MS || !device) continue;
      const link = createDeviceLink(this.context, device, options);
      const plan = this.host.getPlan(device);
      const deviceValue = await getHandler(subject).read({ ...link, plan }, subject);
      if (!compareStructural(deviceValue, value)) return false;
    }
    return true;
  }

  /** Undefined once the device is being removed, or the zone has been closed. */
  private findDevice(deviceId: string): Device | undefined {
    const device = this.context.document.data.devices.get(deviceId);
    const isGone = this.abortController.signal.aborted || device?.node.state === 'removing';
    return isGone ? undefined : device;
  }
}
