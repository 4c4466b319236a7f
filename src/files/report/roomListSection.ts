import { formatCount } from '../../domain/labels';
import { compareWithRoomList } from '../../domain/roomList/listDifferences';
import { html, type Html } from './html';
import { formatNames, renderName, renderSection, renderTable } from './parts';
import type { ReportInput } from './reportInput';

/** Null for a zone with neither a room list nor an expected light count. */
export function renderRoomListDifferences({ data }: ReportInput): Html | null {
  const { plannedRoomCount, differingRooms, unlistedRooms } = compareWithRoomList(data);
  if (plannedRoomCount === 0) return null;
  const matchCount = plannedRoomCount - differingRooms.length;
  const rows = differingRooms.flatMap(({ room, differences }) =>
    differences.map(({ label, listed, actual }) => [
      renderName(room.name),
      label,
      renderName(listed),
      renderName(actual),
    ]),
  );
  return renderSection(
    'Compared with the room list',
    html`<p>${matchCount} of ${formatCount(plannedRoomCount, 'room')} as planned.</p>
      ${rows.length > 0 && renderTable({ Room: 28, Item: 20, Planned: 26, Installed: 26 }, rows)}
      ${unlistedRooms.length > 0 && html`<p>Not on the list: ${formatNames(unlistedRooms)}.</p>`}`,
  );
}
