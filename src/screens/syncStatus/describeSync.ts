import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { formatCount } from '../../domain/labels';
import type { Device } from '../../domain/records/schemas';
import type { ZoneData } from '../../domain/records/zoneData';
import type { ZoneSession } from '../../stores/ZoneSession';
import type { IconSource } from '../../ui/Icon';
import type { Tone } from '../../ui/theme/tokens';
import { formatRelativeTime } from '../common/formatting';

interface SyncSummary {
  icon?: IconSource;
  tone: Tone;
  title: string;
  message: string;
}

export const COMPARING_TEXT = {
  title: 'Going through the devices…',
  message: 'Comparing this zone with what each one last confirmed.',
};

const COMPARING_SUMMARY: SyncSummary = { ...COMPARING_TEXT, icon: RefreshCw, tone: 'neutral' };

export const TUNING_SUMMARY: Required<SyncSummary> & { hint: string } = {
  icon: Waypoints,
  tone: 'neutral',
  title: 'Tuning the network',
  hint: 'Keep this zone open until it’s done',
  message:
    'The app is choosing which devices pass messages on. Keep this zone open, and stay in range.',
};

/** Whether tuning is in progress, and explains the devices that are waiting, if there are any. */
export function isAwaitingTuning({ sync, tuner }: ZoneSession): boolean {
  const { waiting, failed } = sync.counts;
  return failed === 0 && (waiting === 0 || tuner.stage === 'saving') && tuner.isUnfinished;
}

/** Above zero for a moment after a zone opens, while `sync.counts` covers only part of it. */
export function countUncomparedDevices({ sync, data }: ZoneSession): number {
  return Math.max(0, data.devices.size - sync.progress.comparedCount);
}

/** How far the devices have confirmed the zone's settings. Being offline is no error. */
export function describeSync(session: ZoneSession): SyncSummary {
  if (countUncomparedDevices(session) > 0) return COMPARING_SUMMARY;
  if (isAwaitingTuning(session)) return TUNING_SUMMARY;
  const { sync, data, connectionState } = session;
  const { total, waiting, failed, outdated, comparing } = sync.counts;
  const unmanagedCount = listUnmanagedDevices(data).length;
  if (failed > 0) {
    return {
      tone: 'danger',
      title: `${formatCount(failed, 'device')} not saved`,
      message: 'Your changes are kept on this phone until the devices confirm them.',
    };
  }
  if (waiting > 0) {
    return {
      icon: RefreshCw,
      tone: 'warning',
      title: `${formatCount(waiting, 'device')} waiting`,
      message:
        connectionState === 'connected'
          ? 'Changes are sent while this zone is open and the devices are in range.'
          : 'Your changes are kept on this phone, and sent when it next connects.',
    };
  }
  if (comparing > 0) return COMPARING_SUMMARY;
  if (outdated > 0) {
    return {
      icon: CircleArrowUp,
      tone: 'warning',
      title: `${formatCount(outdated, 'device')} to update`,
      message: 'They work as an earlier version of the app set them up.',
    };
  }
  if (unmanagedCount > 0) {
    return {
      icon: CircleDashed,
      tone: 'warning',
      title: `${formatCount(unmanagedCount, 'device')} to take over`,
      message: 'Sensor settings, scenes and timers from this zone don’t apply there yet.',
    };
  }
  if (total === 0) {
    const message = 'Settings are saved in the devices once you add some.';
    return { icon: CircleDashed, tone: 'neutral', title: 'Nothing to sync yet', message };
  }
  return {
    tone: 'success',
    title: 'Everything is saved',
    message: `${formatCount(total, 'device')} confirmed every setting. The lights run without this phone.`,
  };
}

export function describeLastSync(lastSyncedAt: number | null, nowMs: number): string {
  if (lastSyncedAt === null) return 'Not synced yet';
  return `Last synced ${formatRelativeTime(lastSyncedAt, nowMs)}`;
}

/** Devices to which a merge found that another phone gave an address in use. */
export function listConflictingDevices(data: ZoneData): Device[] {
  return [...data.devices.values()].filter((device) => device.node.hasAddressConflict);
}

/** Devices from another app's database that the user has not taken over. */
export function listUnmanagedDevices(data: ZoneData): Device[] {
  return [...data.devices.values()].filter(
    (device) => !device.node.isManaged && !device.node.hasAddressConflict,
  );
}
