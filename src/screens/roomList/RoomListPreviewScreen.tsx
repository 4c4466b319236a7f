import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { formatCount, formatList } from '../../domain/labels';
import type { Group } from '../../domain/records/schemas';
import { getRecord } from '../../domain/records/selectors';
import { listSettingDifferences } from '../../domain/roomList/listDifferences';
import type { RoomListPreview } from '../../stores/RoomListStore';
import { ButtonRow } from '../../ui/inputs/Button';
import { CountRow } from '../../ui/rows/CountRow';
import { Row } from '../../ui/rows/Row';
import { navigateBack } from '../../ui/screen/ScreenFrame';
import {
  createSection,
  type ListSection,
  SectionListScreen,
} from '../../ui/screen/SectionListScreen';
import { Banner } from '../../ui/status/Banner';
import { SummaryCard, ToneBadge } from '../../ui/status/SummaryCard';
import { useClockTimeFormat } from '../common/formatting';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { getRoomIcon } from '../groups/roomTypes';
import type { Wording } from '../importFile/describeValues';
import { UpdateWarning } from '../update/UpdateNotices';
import { describeDifference, describeNewRoom, listRoomChanges } from './describeRoomList';

const MAX_NAMED_ITEM_COUNT = 8;

interface RoomItem {
  room: Group;
  text: string;
}

function createRoomSection(title: string, items: RoomItem[]): ListSection {
  return createSection({
    title,
    items,
    getKey: ({ room }) => room.id,
    renderRow: ({ room, text }, position) => (
      <Row icon={getRoomIcon(room)} title={room.name} subtitle={text} position={position} />
    ),
  });
}

export function RoomListPreviewScreen({
  fileName,
  preview,
}: {
  fileName: string;
  preview: RoomListPreview;
}): ReactElement {
  const { roomList } = useZoneSession();
  const { runAction } = useAction();
  const { before, after, roomIds, unusedHeadings, skippedNames } = preview;
  const wording: Wording = {
    getName: ({ id }) => after.profiles.get(id)?.name ?? '',
    formatTime: useClockTimeFormat().formatValue,
  };
  const rooms = roomIds.map((id) => getRecord(after, 'groups', id));
  const listItems = (listTexts: (room: Group, previous?: Group) => string[]): RoomItem[] =>
    rooms
      .map((room) => ({ room, text: listTexts(room, before.groups.get(room.id)).join('\n') }))
      .filter(({ text }) => text !== '');
  const added = listItems((room, previous) => (previous ? [] : [describeNewRoom(after, room)]));
  const changed = listItems((room, previous) =>
    previous ? listRoomChanges(previous, room, wording) : [],
  );
  const kept = listItems((room) => listSettingDifferences(after, room).map(describeDifference));

  const importList = async (): Promise<void> => {
    const successMessage = `Imported ${formatCount(rooms.length, 'room')}.`;
    if (await runAction(() => roomList.apply(), { successMessage })) navigateBack();
  };

  return (
    <SectionListScreen
      title="Room list"
      subtitle={fileName}
      header={
        <>
          <SummaryCard
            figure={<ToneBadge icon={FileSpreadsheet} tone="neutral" />}
            title={`${formatCount(rooms.length, 'room')} in the list`}
            message="Rooms match by name. Only what is listed below changes."
          >
            <CountRow
              counts={[
                { label: 'new', count: added.length, tone: 'success' },
                { label: 'changed', count: changed.length, tone: 'warning' },
                { label: 'the same', count: rooms.length - added.length - changed.length },
              ]}
            />
          </SummaryCard>
          {unusedHeadings.length > 0 && (
            <Banner
              tone="warning"
              title={`${formatCount(unusedHeadings.length, 'column isn’t', 'columns aren’t')} used`}
              message={`${formatList(unusedHeadings, MAX_NAMED_ITEM_COUNT)}. The sample file shows the headings that the app reads.`}
            />
          )}
          {skippedNames.length > 0 && (
            <Banner
              tone="warning"
              title={`${formatCount(skippedNames.length, 'line isn’t', 'lines aren’t')} used`}
              message={`${formatList(skippedNames, MAX_NAMED_ITEM_COUNT)}. A room needs a type or a value beside its name.`}
            />
          )}
          <UpdateWarning groupIds={changed.map(({ room }) => room.id)} action="Importing" />
        </>
      }
      sections={[
        createRoomSection('Changed', changed),
        createRoomSection('Differs from the list, and stays so', kept),
        createRoomSection('New', added),
      ]}
      bottomActions={
        <ButtonRow
          buttons={[
            { label: 'Cancel', variant: 'secondary', onPress: () => roomList.dismiss() },
            { label: 'Import', onPress: () => void importList() },
          ]}
        />
      }
    />
  );
}
