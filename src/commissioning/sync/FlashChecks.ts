import { isBatteryPowered } from '../../domain/capabilities';
import { hasMeshErrorCode } from '../../mesh/errors';
import type { CancelTimer } from '../../runtime/clock';
import { forEachConcurrently } from '../../runtime/concurrency';
import type { ZoneContext } from '../zoneContext';
import { needsBinding } from './KindRegistry';
import type { DeviceLink, Setting, SettingKind } from './settingKind';

/** Zephyr writes its configuration to flash 2 s after it has confirmed it. */
const CHECK_DELAY_MS = 2200;
/** A device cannot lose power and start again between two writes that are closer than this. */
const MIN_RESTART_TIME_MS = 1500;
const CONCURRENT_CHECK_COUNT = 4;

interface ConfigurationWrite {
  link: DeviceLink;
  kind: SettingKind;
  setting: Setting;
  timeMs: number;
}

/**
 * Finds confirmed configuration that a power cut took before it reached the flash memory. A cut takes
 * the latest writes, so only the last write before each pause is read again. The reads wait until no
 * device is being configured, so they do not slow that down.
 */
export class FlashChecks {
  /** By device ID. */
  private readonly writes = new Map<string, ConfigurationWrite[]>();
  private cancelTimer: CancelTimer | null = null;
  private isDisposed = false;

  /** `onCheckFailed` receives the keys of all the writes of a device that failed its check. */
  constructor(
    private readonly context: ZoneContext,
    private readonly onCheckFailed: (deviceId: string, keys: string[]) => void,
  ) {}

  noteWrite(link: DeviceLink, kind: SettingKind, setting: Setting): void {
    if (needsBinding(kind) || isBatteryPowered(link.device)) return;
    const timeMs = this.context.clock.getTimeMs();
    this.scheduleCheck(link.device.id, [{ link, kind, setting, timeMs }]);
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
      if (await this.holdsWrites(deviceId, writes)) return;
    } catch (error) {
      if (!hasMeshErrorCode(error, 'timeout', 'refused')) {
        this.scheduleCheck(deviceId, writes);
        return;
      }
    }
    if (this.isDisposed || !this.isInZone(deviceId)) return;
    const keys = writes.map(({ setting }) => setting.key);
    this.onCheckFailed(deviceId, keys);
  }

  private async holdsWrites(deviceId: string, writes: ConfigurationWrite[]): Promise<boolean> {
    for (const [index, { link, kind, setting, timeMs }] of writes.entries()) {
      const pauseMs = (writes[index + 1]?.timeMs ?? Infinity) - timeMs;
      if (pauseMs < MIN_RESTART_TIME_MS || !this.isInZone(deviceId)) continue;
      const request: DeviceLink['request'] = (message) =>
        link.request(message, { priority: 'background' });
      if ((await kind.read({ ...link, request }, setting)) !== setting.value) return false;
    }
    return true;
  }

  private isInZone(deviceId: string): boolean {
    const device = this.context.document.data.devices.get(deviceId);
    return device !== undefined && device.node.state !== 'removing';
  }
}
