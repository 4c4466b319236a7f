import { FlashList } from '@shopify/flash-list';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { observer } from 'mobx-react-lite';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { describeDevices, formatCount, formatList } from '../../domain/labels';
import { normalizeNameForMatch } from '../../domain/names';
import type { Group } from '../../domain/records/schemas';
import { SearchField } from '../../ui/inputs/SearchField';
import { Sheet, type SheetHandle } from '../../ui/overlays/Sheet';
import { CheckboxRow, Row } from '../../ui/rows/Row';
import { getRowPosition } from '../../ui/rows/RowGroup';
import { Footnote } from '../../ui/rows/SectionHeader';
import { useZoneSession } from '../common/storeHooks';

const MAX_GROUPS_WITHOUT_SEARCH = 12;

interface GroupsProps {
  groupIds: string[];
  onChange: (groupIds: string[]) => void;
}

/** The groups that a timer switches. */
export const TimerGroupsRow = observer(function TimerGroupsRow({
  groupIds,
  onChange,
}: GroupsProps): ReactElement {
  const { groups, data } = useZoneSession();
  const [isOpen, setIsOpen] = useState(false);
  const selected = groupIds.flatMap((id) => data.groups.get(id) ?? []);
  const members = new Set(selected.flatMap(({ id }) => groups.getMembers(id)));
  return (
    <>
      <Row
        position="only"
        icon={LayoutGrid}
        title={formatList(selected.map(({ name }) => name)) || 'Choose groups'}
        subtitle={selected.length > 0 ? describeDevices([...members]) : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <GroupsSheet
          groupIds={selected.map(({ id }) => id)}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
});

const GroupsSheet = observer(function GroupsSheet({
  groupIds,
  onChange,
  onClose,
}: GroupsProps & { onClose: () => void }): ReactElement {
  const { groups } = useZoneSession();
  const sheetRef = useRef<SheetHandle>(null);
  const [draft, setDraft] = useState(groupIds);
  const [query, setQuery] = useState('');
  const isLong = groups.list.length > MAX_GROUPS_WITHOUT_SEARCH;
  const matches = groups.list.filter(({ name }) =>
    normalizeNameForMatch(name).includes(normalizeNameForMatch(query)),
  );
  const areAllChecked = matches.every(({ id }) => draft.includes(id));

  const checkGroups = (changed: Group[], isChecked: boolean): void => {
    const ids = changed.map(({ id }) => id);
    setDraft(
      isChecked ? [...new Set([...draft, ...ids])] : draft.filter((id) => !ids.includes(id)),
    );
  };
  const renderGroup = (group: Group, index: number): ReactElement => (
    <CheckboxRow
      key={isLong ? undefined : group.id}
      title={group.name}
      subtitle={describeDevices(groups.getMembers(group.id))}
      position={getRowPosition(index, matches.length)}
      isChecked={draft.includes(group.id)}
      onChange={(isChecked) => checkGroups([group], isChecked)}
    />
  );
  return (
    <Sheet
      ref={sheetRef}
      title="Groups"
      subtitle={
        draft.length === 0 ? 'Choose at least one.' : `${formatCount(draft.length, 'group')} chosen`
      }
      onClose={onClose}
      hasList={isLong}
      hasUnsavedEdits={draft.join() !== groupIds.join()}
      primaryAction={{
        label: 'Done',
        isDisabled: draft.length === 0,
        onPress: () => sheetRef.current?.close(() => onChange(draft)),
      }}
      secondaryAction={
        matches.length > 2
          ? {
              label: `${areAllChecked ? 'Clear' : 'Select'} all ${matches.length}`,
              onPress: () => checkGroups(matches, !areAllChecked),
            }
          : undefined
      }
    >
      {isLong ? (
        <>
          <SearchField label="Search" value={query} onChangeText={setQuery} />
          <FlashList
            data={matches}
            extraData={draft}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => renderGroup(item, index)}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            ListEmptyComponent={<Footnote>Nothing matches your search.</Footnote>}
          />
        </>
      ) : (
        <View>{matches.map(renderGroup)}</View>
      )}
    </Sheet>
  );
});
