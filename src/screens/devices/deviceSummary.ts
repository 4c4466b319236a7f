import { isLight, isSwitch, listButtons } from '../../domain/devices/capabilities';
import { getLightCapabilities } from '../../domain/devices/lightCapabilities';
import { DEVICE_TYPE_LABELS, formatCount, joinDetails } from '../../domain/labels';
import type { Device } from '../../domain/records/schemas';
import type { ZoneSession } from '../../stores/ZoneSession';
import type { Tone } from '../../ui/theme/tokens';
import { formatLux } from '../../ui/values/formatValues';
import { formatLight, formatRelativeTime } from '../common/formatting';
import { describeFinding } from '../findings/findingTexts';

export function describeOccupancy(isOccupied: boolean): string {
  return isOccupied ? 'Occupied' : 'Vacant';
}

function describeActivity({ live, devices }: ZoneSession, device: Device): string {
  const state = live.getDevice(device.id);
  if (isLight(device)) return formatLight(state, getLightCapabilities(device).canDim);
  if (device.switchMode) return 'Acts as a switch';
  const details = joinDetails(
    isSwitch(device) &&
      formatCount(listButtons(device).length, device.kinetic ? 'rocker' : 'button'),
    state.isOccupied !== null && describeOccupancy(state.isOccupied),
    state.lux !== null && formatLux(state.lux),
    devices.getStatus(device.id).bridgeInfo?.ip,
  );
  return details || DEVICE_TYPE_LABELS[device.type];
}

/** The line under a device's name: its first problem, else what it is doing. */
export function summarizeDevice(
  session: ZoneSession,
  device: Device,
  nowMs: number,
): { text: string; tone: Tone } {
  const removalState = session.removal.getState(device.id);
  if (removalState === 'resetting') return { text: 'Removing…', tone: 'neutral' };
  if (removalState === 'unconfirmed') return { text: 'Removal not confirmed', tone: 'danger' };
  if (removalState === 'notConnected') return { text: 'Not removed yet', tone: 'warning' };
  if (device.node.state !== 'active' && device.node.state !== 'failed') {
    return { text: 'Being added…', tone: 'neutral' };
  }

  for (const finding of session.diagnostics.listFindings(device.id)) {
    const { title, tone } = describeFinding(finding, device);
    if (tone === 'neutral') continue;
    const { lastSeen } = session.devices.getStatus(device.id);
    const showsLastSeen = finding.kind === 'noResponse' && lastSeen !== null;
    const text = joinDetails(title, showsLastSeen && `seen ${formatRelativeTime(lastSeen, nowMs)}`);
    return { text, tone };
  }

  const text = joinDetails(
    device.node.isManaged ? describeActivity(session, device) : 'Set up by another app',
    session.sync.getProgress(device.id).status === 'waiting' && 'Changes waiting',
    session.sync.getProgress(device.id).status === 'outdated' && 'Update available',
  );
  return { text, tone: 'neutral' };
}
