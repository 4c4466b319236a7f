import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { isLight } from '../../domain/devices/capabilities';
import { SavedStatus } from '../common/SavedStatus';
import { useZoneSession } from '../common/storeHooks';

export const GroupSavedStatus = observer(function GroupSavedStatus({
  groupId,
}: {
  groupId: string;
}): ReactElement {
  const { groups } = useZoneSession();
  const counts = groups.getSavedCounts(groupId);
  const members = groups.getMembers(groupId);
  const hasOnlyLights = members.length === counts.total && members.every(isLight);
  return <SavedStatus counts={counts} noun={hasOnlyLights ? 'light' : 'device'} />;
});
