import { when } from 'mobx';
import type { LightTarget } from '../../commissioning/live/CommandDelivery';
import { formatCount, formatList } from '../../domain/labels';
import type { ZoneSession } from '../../stores/ZoneSession';
import { useConfirmation, useToast } from '../../ui/overlays/overlayContext';
import { useLeaveGuard } from '../../ui/screen/useLeaveGuard';
import { useZoneSession } from '../common/storeHooks';

const RETURN_TO_AUTO_TIMEOUT_MS = 15_000;

type LeaveZone = (session: ZoneSession, leave: () => void) => Promise<void>;

function listManualTargets({ groups }: ZoneSession): (LightTarget & { name: string })[] {
  return [
    ...groups.manualGroups.map(({ id, name }) => ({ type: 'group' as const, id, name })),
    ...groups.ungroupedManualLights.map(({ id, name }) => ({ type: 'device' as const, id, name })),
  ];
}

/** What the lights have reported, whatever command is in progress. */
function isAutomatic({ live }: ZoneSession, { type, id }: LightTarget): boolean {
  return type === 'group'
    ? live.getGroup(id).control === 'automatic'
    : live.getDevice(id).isAutomatic === true;
}

function describeManualTargets(targets: (LightTarget & { name: string })[]): {
  title: string;
  message: string;
} {
  const names = formatList(targets.map(({ name }) => name));
  const hasOnlyGroups = targets.every(({ type }) => type === 'group');
  return {
    title: hasOnlyGroups
      ? `${formatCount(targets.length, 'group is', 'groups are')} still in Manual`
      : 'Some lights are still in Manual',
    message: hasOnlyGroups
      ? `The sensors won’t switch the lights in ${names}, so they can stay on in an empty room.`
      : `The sensors won’t switch ${names}, so a light can stay on in an empty room.`,
  };
}

/** Returns a function that calls `leave`, after asking if `session` has lights in Manual. */
export function useLeaveZone(): LeaveZone {
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  /** Leaving closes the connection, so this waits until the lights have reported Auto. */
  const returnToAuto: LeaveZone = async (session, leave) => {
    const targets = listManualTargets(session);
    showToast({ message: 'Putting the lights back in Auto…' });
    for (const target of targets) session.lights.returnToAuto(target);
    try {
      await when(() => targets.every((target) => isAutomatic(session, target)), {
        timeout: RETURN_TO_AUTO_TIMEOUT_MS,
      });
      showToast({ message: 'The lights are back in Auto.', tone: 'success' });
      leave();
    } catch {
      showToast({
        message: 'Some lights are still in Manual. Move closer and try again.',
        tone: 'danger',
      });
    }
  };

  return async (session, leave) => {
    const targets = listManualTargets(session);
    if (targets.length === 0) return leave();
    const shared = { ...describeManualTargets(targets), cancelLabel: 'Stay here' };
    if (session.connectionState !== 'connected') {
      if (await requestConfirmation({ ...shared, confirmLabel: 'Leave in Manual' })) leave();
      return;
    }
    const isConfirmed = await requestConfirmation({
      ...shared,
      confirmLabel: 'Back to Auto and leave',
      alternative: { label: 'Leave in Manual', onPress: leave },
    });
    if (isConfirmed) await returnToAuto(session, leave);
  };
}

/** Asks before the user leaves a zone whose sensors no longer switch some lights. */
export function useManualGroupsGuard(): void {
  const session = useZoneSession();
  const leaveZone = useLeaveZone();
  useLeaveGuard(listManualTargets(session).length > 0, (leave) => void leaveZone(session, leave));
}
