import { isBatteryPowered } from '../../domain/devices/capabilities';
import type { Device } from '../../domain/records/schemas';
import { listNodeDevices } from '../../domain/records/selectors';
import { hasLostBinding } from '../../domain/settings/settingState';
import { hasMeshErrorCode, ignoreTimeout } from '../../mesh/errors';
import { createDeviceLink, type DeviceLink } from '../clients/deviceLink';
import type { LiveState } from '../live/LiveState';
import type { StateReader } from '../live/StateReader';
import { createPingRequest } from '../live/stateRequests';
import { readDetails, readFaults } from '../maintenance/deviceReads';
import type { SyncEngine } from '../sync/SyncEngine';
import { isScheduled } from '../time/scheduledLights';
import { checkLightClock } from '../time/setClocks';
import type { ZoneContext } from '../zoneContext';
import { recordNoResponse } from './noResponse';
import { hasLostScheduleEntry, isClockInQuickCheck, isInQuickCheck } from './quickCheck';

/** Together as many transmissions as one request, so that dead devices do not delay the others. */
const FIRST_READ_TIMEOUT_MS = 3000;
const PING_TIMEOUT_MS = 7000;

export interface CheckEngines {
  sync: SyncEngine;
  live: LiveState;
  reader: StateReader;
}

/** `suspect`: the device answers, but not as expected, so it needs the full check. */
export type CheckResult = 'passed' | 'suspect' | 'noResponse';

/** The reads of one check on each device. It stores what it finds, and rejects on all but a timeout. */
export class DeviceChecker {
  constructor(
    private readonly context: ZoneContext,
    private readonly engines: CheckEngines,
    private readonly signal: AbortSignal,
  ) {}

  /** Reads the faults of a primary device's node, which also shows whether the node answers. */
  async contactNode(device: Device): Promise<CheckResult> {
    const firstLink = this.createLink(device, FIRST_READ_TIMEOUT_MS);
    if (await ignoreTimeout(readFaults(firstLink))) return 'passed';
    if (!(await this.pingNode(device))) return 'noResponse';
    const faultCodes = await ignoreTimeout(readFaults(this.createLink(device)));
    return faultCodes === undefined ? 'suspect' : 'passed';
  }

  async runQuickCheck(device: Device): Promise<CheckResult> {
    const { sync } = this.engines;
    const { findings, zoneClock } = this.context;
    const { ignoresCommands, checkIncomplete } = findings.get(device.id);
    if (ignoresCommands || checkIncomplete) return 'suspect';
    try {
      const differences = await sync.readBack(device.id, this.signal, (setting, plan) =>
        isInQuickCheck(setting, device, plan),
      );
      const link = this.createLink(device);
      if (differences.length > 0 || (await hasLostScheduleEntry(link))) return 'suspect';
      const plan = sync.getPlan(device.id);
      await readDetails(link);
      if (isClockInQuickCheck(this.context, plan) || zoneClock.hasLostClock(device))
        await this.readClock(link);
      // `LiveState` tells from the replies whether the light is stuck on.
      if (plan?.holdLevels && !(await this.readState(device))) return 'suspect';
      return 'passed';
    } catch (error) {
      if (!hasMeshErrorCode(error, 'timeout')) throw error;
      return (await this.pingNode(device)) ? 'suspect' : 'noResponse';
    }
  }

  async runFullCheck(device: Device): Promise<void> {
    const { findings } = this.context;
    const differences = await ignoreTimeout(this.engines.sync.readBack(device.id, this.signal));
    if (differences) {
      findings.clear(device.id, 'checkIncomplete');
      // The other reads would only time out.
      if (hasLostBinding(differences)) return;
    } else {
      if (!(await this.pingNode(device))) return;
      findings.record(device.id, 'checkIncomplete', {});
    }
    if (!isBatteryPowered(device)) await this.readState(device);
    const link = this.createLink(device);
    await ignoreTimeout(readDetails(link));
    await ignoreTimeout(this.readClock(link));
  }

  private createLink(device: Device, timeoutMs?: number): DeviceLink {
    return createDeviceLink(this.context, device, { signal: this.signal, timeoutMs });
  }

  private readState(device: Device): Promise<boolean> {
    return this.engines.reader.readDevice(device, { signal: this.signal });
  }

  private async readClock(link: DeviceLink): Promise<void> {
    if (isScheduled(this.context, link.device)) await checkLightClock(link);
  }

  private async pingNode(device: Device): Promise<boolean> {
    const { live } = this.engines;
    const link = this.createLink(device, PING_TIMEOUT_MS);
    if (await ignoreTimeout(link.request(createPingRequest(device)))) return true;
    recordNoResponse(this.context, live.getIndex(), device);
    for (const { id } of listNodeDevices(this.context.document.data, device.nodeId))
      live.markUnreachable(id);
    return false;
  }
}
