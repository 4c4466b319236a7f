import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../domain/labels';
import type { Group } from '../../domain/records/schemas';
import { splitIntoChunks } from '../../runtime/splitIntoChunks';
import { SearchField } from '../../ui/inputs/SearchField';
import type { ScreenChromeProps } from '../../ui/screen/ScreenFrame';
import { type ListSection, SectionListScreen } from '../../ui/screen/SectionListScreen';
import { useColumnCount } from '../../ui/screen/tileGrid';
import { HStack } from '../../ui/Stack';
import { EmptyState } from '../../ui/status/EmptyState';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';
import { useZoneSession } from '../common/storeHooks';
import { CompactGroupTile } from './CompactGroupTile';
import { listRoomSections, type RoomSection, searchRoomSections } from './roomSections';
import { ROOM_TYPE_STYLES } from './roomTypes';

const MIN_TILE_WIDTH = { shortNames: 180, longNames: 320 };
const MAX_COLUMN_COUNT = 5;
/** A name that does not fit on two lines of a narrow tile, or that has a word longer than a line. */
const LONG_NAME = /.{19}|\S{11}/u;

interface RoomsProps {
  rooms: Group[];
}

/** "Classrooms", and "4 of 6 on" once their lights have reported. */
const RoomSectionHeader = observer(function RoomSectionHeader({
  section: { roomType, rooms },
}: {
  section: RoomSection;
}): ReactElement {
  const { live } = useZoneSession();
  // Computed, so that a change of level that leaves the text the same renders nothing.
  const countText = useMemo(
    () =>
      computed(() => {
        const levels = rooms.map(({ id }) => live.getGroup(id).level);
        if (levels.every((level) => level === null)) return '';
        return `${levels.filter(Boolean).length} of ${rooms.length} on`;
      }),
    [live, rooms],
  ).get();
  return (
    <HStack justify="space-between" wrap gap="xs" style={styles.sectionHeader}>
      <Text variant="label" color="textSecondary" role="heading">
        {ROOM_TYPE_STYLES[roomType].sectionTitle}
      </Text>
      <Text variant="secondary" isTabular>
        {countText}
      </Text>
    </HStack>
  );
});

function TileRow({ rooms, columnCount }: RoomsProps & { columnCount: number }): ReactElement {
  const columns = Array.from({ length: columnCount }, (_, index) => rooms[index]);
  return (
    <View style={styles.tileRow}>
      {columns.map((room, index) => (
        <View key={index} style={styles.cell}>
          {room && <CompactGroupTile key={room.id} group={room} />}
        </View>
      ))}
    </View>
  );
}

interface RoomGridProps extends ScreenChromeProps, RoomsProps {
  /** Below the search field. A search hides it, so that the matches stay above the keyboard. */
  header: ReactNode;
}

/** The Groups tab of a zone with many rooms: a search, and compact tiles by room type. */
export function RoomGrid({ rooms, header, ...chrome }: RoomGridProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  // The field shows a keystroke before the matching tiles are mounted.
  const deferredSearchText = useDeferredValue(searchText);
  const narrowColumnCount = useColumnCount(MIN_TILE_WIDTH.shortNames, MAX_COLUMN_COUNT);
  const wideColumnCount = useColumnCount(MIN_TILE_WIDTH.longNames, MAX_COLUMN_COUNT);
  const sections = useMemo(() => listRoomSections(rooms), [rooms]);

  const createListSection = (section: RoomSection): ListSection => {
    const hasLongName = section.rooms.some(({ name }) => LONG_NAME.test(name));
    const columnCount = hasLongName ? wideColumnCount : narrowColumnCount;
    const tileRows = splitIntoChunks(section.rooms, columnCount).map((rowRooms, index) => ({
      key: `${section.roomType}/${index}`,
      type: 'tiles',
      render: () => <TileRow rooms={rowRooms} columnCount={columnCount} />,
    }));
    const renderHeader = (): ReactElement => <RoomSectionHeader section={section} />;
    return sections.length > 1
      ? [{ key: section.roomType, type: 'header', render: renderHeader }, ...tileRows]
      : tileRows;
  };

  return (
    <SectionListScreen
      {...chrome}
      width="wide"
      header={
        <>
          <SearchField
            label={`Search ${formatCount(rooms.length, 'group')}`}
            value={searchText}
            onChangeText={setSearchText}
          />
          {deferredSearchText === '' && header}
        </>
      }
      sections={searchRoomSections(sections, deferredSearchText).map(createListSection)}
      empty={
        <EmptyState
          drawing="groups"
          title="No group matches"
          message="Try part of its name, or a room type."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: {
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  tileRow: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.sm },
  cell: { flex: 1 },
});
