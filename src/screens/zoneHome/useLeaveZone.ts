import { router } from 'expo-router';
import { computed, when } from 'mobx';
import { useMemo } from 'react';
import type { LightTarget } from '../../commissioning/live/CommandDelivery';
import { formatCount, formatList } from '../../domain/labels';
import type { ZoneSession } from '../../stores/ZoneSession';
import { useConfirmation, useToast } from '../../ui/overlays/overlayContext';
import { useLeaveGuard } from '../../ui/screen/useLeaveGuard';
import { useZoneSession } from '../common/storeHooks';
import { isAwaitingTuning } from '../syncStatus/describeSync';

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

function hasUnfinishedWork({ sync, tuner }: ZoneSession): boolean {
  const { waiting, failed, comparing } = sync.counts;
  return waiting + failed + comparing > 0 || tuner.isUnfinished;
}

function describeUnfinishedWork(
  session: ZoneSession,
): Record<'title' | 'message' | 'confirmLabel', string> {
  if (isAwaitingTuning(session)) {
    return {
      title: 'Network tuning isn’t finished',
      message:
        'It only goes on while this zone is open. Until it’s done, some lights may miss their sensors and switches.',
      confirmLabel: 'Show the status',
    };
  }
  const { waiting, failed } = session.sync.counts;
  const tuningText = session.tuner.isUnfinished ? ' Network tuning isn’t finished either.' : '';
  return {
    title: `${formatCount(waiting + failed, 'device')} not saved yet`,
    message: `Your changes are kept on this phone, but are only sent while this zone is open. Until then, what you changed or deleted still runs as before.${tuningText}`,
    confirmLabel: 'Show the devices',
  };
}

/** Returns a function that calls `leave`, after asking about unfinished work and lights in Manual. */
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

  const leaveManualLights: LeaveZone = async (session, leave) => {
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

  return async (session, leave) => {
    await when(() => session.sync.counts.comparing === 0);
    if (!hasUnfinishedWork(session)) return leaveManualLights(session, leave);
    const isShowingStatus = await requestConfirmation({
      ...describeUnfinishedWork(session),
      alternative: { label: 'Leave anyway', onPress: () => void leaveManualLights(session, leave) },
      cancelLabel: 'Stay here',
    });
    const params = { zoneId: session.zoneId };
    if (isShowingStatus) router.navigate({ pathname: '/zones/[zoneId]/sync', params });
  };
}

/** Asks before the user leaves a zone with unfinished work, or whose sensors no longer switch some lights. */
export function useLeaveZoneGuard(): void {
  const session = useZoneSession();
  const leaveZone = useLeaveZone();
  // Computed, so that the zone's stack does not render for each device that is saved.
  const mustAsk = useMemo(
    () => computed(() => hasUnfinishedWork(session) || listManualTargets(session).length > 0),
    [session],
  );
  useLeaveGuard(mustAsk.get(), (leave) => void leaveZone(session, leave));
}
