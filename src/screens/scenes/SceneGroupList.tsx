import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import type { SceneEntry } from '../../domain/edits/sceneEdits';
import type { Group } from '../../domain/records/schemas';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/rows/Row';
import { getRowPosition, type RowPosition } from '../../ui/rows/RowGroup';
import { ListScreen } from '../../ui/screen/ListScreen';
import type { ScreenChromeProps } from '../../ui/screen/ScreenFrame';
import { SectionHeader } from '../../ui/rows/SectionHeader';
import { useZoneSession } from '../common/storeHooks';
import { SceneEntryTile } from './SceneEntryTile';
import type { SceneEntriesDraft } from './useSceneEntries';

type ListItem = { key: string } & (
  | { type: 'entry'; entry: SceneEntry }
  | { type: 'otherGroupsHeader'; groupIds: string[] }
  | { type: 'otherGroup'; group: Group; position: RowPosition }
);

function listItems(entries: SceneEntry[], groups: Group[]): ListItem[] {
  const includedIds = new Set(entries.map(({ groupId }) => groupId));
  const others = groups.filter(({ id }) => !includedIds.has(id));
  const items = entries.map((entry): ListItem => ({ type: 'entry', key: entry.groupId, entry }));
  if (others.length === 0) return items;
  return [
    ...items,
    { type: 'otherGroupsHeader', key: 'header', groupIds: others.map(({ id }) => id) },
    ...others.map((group, index): ListItem => {
      const position = getRowPosition(index, others.length);
      return { type: 'otherGroup', key: `other-${group.id}`, group, position };
    }),
  ];
}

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
  const { groups, data } = useZoneSession();

  const renderItem = ({ item }: { item: ListItem }): ReactElement => {
    switch (item.type) {
      case 'entry':
        return (
          <SceneEntryTile
            key={item.key}
            groupName={data.groups.get(item.entry.groupId)?.name ?? ''}
            entry={item.entry}
            onChange={draft.changeEntry}
            onPress={() => onOpenEntry(item.entry.groupId)}
          />
        );
      case 'otherGroupsHeader':
        return (
          <SectionHeader
            isListItem
            title={draft.entries.length > 0 ? 'Not in this scene' : 'Choose the groups'}
            action={{ label: 'Add all', onPress: () => draft.addGroups(item.groupIds) }}
          />
        );
      case 'otherGroup':
        return (
          <Row
            leading={<IconTile icon={Plus} />}
            title={item.group.name}
            accessibilityLabel={`Add ${item.group.name}`}
            position={item.position}
            hasChevron={false}
            onPress={() => draft.addGroups([item.group.id])}
          />
        );
    }
  };

  return (
    <ListScreen
      {...screen}
      list={{
        data: listItems(draft.entries, groups.list),
        keyExtractor: (item) => item.key,
        getItemType: (item) => item.type,
        renderItem,
      }}
    />
  );
});
