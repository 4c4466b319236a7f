import { compareStructural } from 'mobx';

import { isBatteryPowered } from '../../domain/devices/capabilities';
import type { SettingSubject, SettingValue } from '../../domain/settings/setting';
import { hasMeshErrorCode } from '../../mesh/errors';
import type { CancelTimer } from '../../runtime/clock';
import { forEachConcurrently } from '../../runtime/concurrency';
import type { DeviceLink, PlannedLink } from '../clients/deviceLink';
import type { ZoneContext } from '../zoneContext';
import { getHandler } from './handlers/getHandler';
import { needsBinding } from './handlers/settingHandler';

/** Zephyr writes its configuration to flash 2 s after it has confirmed it. */
const CHECK_DELAY_MS = 2200;
/** Minimum interval between two writes in which a node can restart. */
const MIN_RESTART_TIME_MS = 1500;
const CONCURRENT_CHECK_COUNT = 4;

interface ConfigurationWrite {
  link: PlannedLink;
  subject: SettingSubject;
  value: SettingValue;
  timeMs: number;
}

/**
 * Reads the last Config write back after `CHECK_DELAY_MS`, to detect writes that were not persisted.
 * A power cut loses the latest writes, so that covers each run of writes without a pause. The reads
 * wait until no device is being configured, so they do not slow that down.
 */
export class FlashChecks {
  /** By device ID. */
  private readonly writes = new Map<string, ConfigurationWrite[]>();
  private cancelTimer: CancelTimer | null = null;
  private isDisposed = false;

  /** `onCheckFailed` receives the subjects of all the writes of a device that failed its check. */
  constructor(
    private readonly context: ZoneContext,
    private readonly onCheckFailed: (deviceId: string, subjects: SettingSubject[]) => void,
  ) {}

  recordWrite(link: PlannedLink, subject: SettingSubject, value: SettingValue): void {
    if (needsBinding(getHandler(subject).phase) || isBatteryPowered(link.device)) return;
    const timeMs = this.context.clock.getMonotonicTimeMs();
    this.scheduleCheck(link.device.id, [{ link, subject, value, timeMs }]);
  }

  dispose(): void {
    this.isDisposed = true;
    this.cancelTimer?.();
  }

  private scheduleCheck(deviceId: string, writes: ConfigurationWrite[]): void {
    const { clock, logger } = this.context;
    if (this.isDisposed) return;
    this.writes.set(deviceId, [...(this.writes.get(deviceId) ?? []), ...writes]);
    this.cancelTimer?.();
    this.cancelTimer = clock.startTimer(CHECK_DELAY_MS, () => {
      this.cancelTimer = null;
      forEachConcurrently([...this.writes.keys()], CONCURRENT_CHECK_COUNT, (id) =>
        this.checkDevice(id),
      ).catch((error: unknown) => logger.warn('Flash check failed', { error: String(error) }));
    });
  }

  /** Does nothing once a later write has scheduled the next check. */
  private async checkDevice(deviceId: string): Promise<void> {
    if (this.cancelTimer !== null || this.isDisposed) return;
    const writes = (this.writes.get(deviceId) ?? []).sort((a, b) => a.timeMs - b.timeMs);
    this.writes.delete(deviceId);
    try {
      if (await this.verifyWritesPersisted(deviceId, writes)) return;
    } catch (error) {
      if (!hasMeshErrorCode(error, 'timeout', 'refused')) {
        this.scheduleCheck(deviceId, writes);
        return;
      }
    }
    if (this.isDisposed || !this.isInZone(deviceId)) return;
    this.onCheckFailed(
      deviceId,
      writes.map(({ subject }) => subject),
    );
  }

  private async verifyWritesPersisted(
    deviceId: string,
    writes: ConfigurationWrite[],
  ): Promise<boolean> {
    for (const [index, { link, subject, value, timeMs }] of writes.entries()) {
      const pauseMs = (writes[index + 1]?.timeMs ?? Infinity) - timeMs;
      if (pauseMs < MIN_RESTART_TIME_MS || !this.isInZone(deviceId)) continue;
      const request: DeviceLink['request'] = (message) =>
        link.request(message, { priority: 'background' });
      const deviceValue = await getHandler(subject).read({ ...link, request }, subject);
      if (!compareStructural(deviceValue, value)) return false;
    }
    return true;
  }

  private isInZone(deviceId: string): boolean {
    const device = this.context.document.data.devices.get(deviceId);
    return device !== undefined && device.node.state !== 'removing';
  }
}
