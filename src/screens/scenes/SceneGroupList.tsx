import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/rows/Row';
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

/** A screen that lists a scene's entries, then the groups that can still be added. */
export const SceneGroupList = observer(function SceneGroupList({
  draft,
  onOpenEntry,
  ...screen
}: SceneGroupListProps): ReactElement {
  const session = useZoneSession();
  const { groups, data } = session;
  const includedIds = new Set(draft.entries.map(({ groupId }) => groupId));
  const otherGroups = groups.list.filter(({ id }) => !includedIds.has(id));

  const entryItems = draft.entries.map((entry): ListItem => ({
    key: entry.groupId,
    type: 'entry',
    render: () => (
      <SceneEntryTile
        key={entry.groupId}
        groupName={data.groups.get(entry.groupId)?.name ?? ''}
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
    renderRow: ({ id, name }, position) => (
      <Row
        leading={<IconTile icon={Plus} />}
        title={name}
        accessibilityLabel={`Add ${name}`}
        position={position}
        hasChevron={false}
        onPress={() => draft.addGroups([id])}
      />
    ),
  });

  return <SectionListScreen {...screen} sections={[entryItems, otherGroupSection]} />;
});
