import { useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ComponentType, ReactElement } from 'react';
import type { Group } from '../../domain/records/schemas';
import { DeletedScreen } from '../common/DeletedScreen';
import { useZoneSession } from '../common/storeHooks';

/** Renders `content` with the group that the route names, or says that the group was deleted. */
export const GroupRoute = observer(function GroupRoute({
  content: Content,
}: {
  content: ComponentType<{ group: Group }>;
}): ReactElement {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const group = useZoneSession().data.groups.get(groupId);
  return group ? <Content group={group} /> : <DeletedScreen itemName="group" />;
});
