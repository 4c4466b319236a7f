import { when } from 'mobx';
import { formatCount, formatList } from '../../domain/labels';
import type { ZoneSession } from '../../stores/ZoneSession';
import { useConfirmation, useToast } from '../../ui/overlays/overlayContext';
import { useLeaveGuard } from '../../ui/screen/useLeaveGuard';
import { useZoneSession } from '../common/storeHooks';

const RETURN_TO_AUTO_TIMEOUT_MS = 15_000;

type LeaveZone = (session: ZoneSession, leave: () => void) => Promise<void>;

/** Returns a function that calls `leave`, after asking if `session` has groups in Manual. */
export function useLeaveZone(): LeaveZone {
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  /** Leaving closes the connection, so this waits until the lights have reported Auto. */
  const returnToAuto: LeaveZone = async (session, leave) => {
    const groups = session.groups.manualGroups;
    showToast({ message: 'Putting the lights back in Auto…' });
    for (const { id } of groups) session.lights.returnToAuto({ type: 'group', id });
    try {
      await when(
        () => groups.every(({ id }) => session.live.getGroup(id).control === 'automatic'),
        {
          timeout: RETURN_TO_AUTO_TIMEOUT_MS,
        },
      );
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
    const groups = session.groups.manualGroups;
    if (groups.length === 0) return leave();
    const title = `${formatCount(groups.length, 'group is', 'groups are')} still in Manual`;
    const message = `The sensors won’t switch the lights in ${formatList(groups.map(({ name }) => name))}, so they can stay on in an empty room.`;
    const shared = { title, message, cancelLabel: 'Stay here' };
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
  useLeaveGuard(session.groups.manualGroups.length > 0, (leave) => void leaveZone(session, leave));
}
