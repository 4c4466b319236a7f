import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import type { Group } from '../../domain/records/schemas';
import { getFullGroupName } from '../../domain/records/selectors';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/rows/Row';
import type { RowPosition } from '../../ui/rows/RowGroup';
import type { ScreenChromeProps } from '../../ui/screen/ScreenFrame';
import { createSection, SectionListScreen, type ListItem } from '../../ui/screen/SectionListScreen';
import { getLightSupport } from '../common/lightSupport';
import { useZoneSession } from '../common/storeHooks';
import { SceneEntryTile } from './SceneEntryTile';
import type { SceneEntriesDraft } from './useSceneEntries';

interface SceneGroupListProps extends ScreenChromeProps {
  draft: SceneEntriesDraft;
  onOpenEntry: (groupId: string) => void;
  header?: ReactNode;
  footer?: ReactNode;
}

/** A screen that lists a scene's entries, then the rows and groups that can still be added. */
export const SceneGroupList = observer(function SceneGroupList({
  draft,
  onOpenEntry,
  ...screen
}: SceneGroupListProps): ReactElement {
  const session = useZoneSession();
  const { groups, data } = session;
  const includedIds = new Set(draft.entries.map(({ groupId }) => groupId));
  const rooms = groups.list.filter(({ id }) => draft.roomId === undefined || id === draft.roomId);
  const otherGroups = rooms.filter(({ id }) => !includedIds.has(id));
  const followingRows = [...data.groups.values()].filter(
    ({ id, roomId }) => roomId !== undefined && includedIds.has(roomId) && !includedIds.has(id),
  );
  const getName = (groupId: string): string => {
    const group = data.groups.get(groupId);
    if (!group) return '';
    return draft.roomId === undefined ? getFullGroupName(data, group) : group.name;
  };
  const renderAddRow = ({ id }: Group, position: RowPosition): ReactElement => (
    <Row
      leading={<IconTile icon={Plus} />}
      title={getName(id)}
      accessibilityLabel={`Add ${getName(id)}`}
      position={position}
      hasChevron={false}
      onPress={() => draft.addGroups([id])}
    />
  );

  const entryItems = draft.entries.map((entry): ListItem => ({
    key: entry.groupId,
    type: 'entry',
    render: () => (
      <SceneEntryTile
        key={entry.groupId}
        groupName={getName(entry.groupId)}
        entry={entry}
        levels={draft.listLevels(entry)}
        canDim={getLightSupport(session, { type: 'group', id: entry.groupId }).canDim}
        onChange={draft.changeEntry}
        onPress={() => onOpenEntry(entry.groupId)}
      />
    ),
  }));
  const otherGroupSection = createSection({
    title: draft.entries.length > 0 ? 'Not in this scene' : 'Choose the groups',
    action: { label: 'Add all', onPress: () => draft.addGroups(otherGroups.map(({ id }) => id)) },
    items: otherGroups,
    getKey: (group) => group.id,
    renderRow: renderAddRow,
  });
  const rowSection = createSection({
    title: 'Give a row its own level',
    items: followingRows,
    getKey: (row) => row.id,
    renderRow: renderAddRow,
  });

  return <SectionListScreen {...screen} sections={[entryItems, rowSection, otherGroupSection]} />;
});
