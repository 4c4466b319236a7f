import type { ReactElement } from 'react';
import { formatCount, joinDetails } from '../../domain/labels';
import {
  type CellProblem,
  MAX_LISTED_ROOM_COUNT,
  MAX_ROOM_LIST_BYTES,
  RoomListError,
  type RoomListProblem,
} from '../../files/roomList/RoomListError';
import { Row } from '../../ui/rows/Row';
import { createSection, SectionListScreen } from '../../ui/screen/SectionListScreen';
import { SummaryCard, ToneBadge } from '../../ui/status/SummaryCard';
import { getErrorMessage } from '../errors/errorMessages';
import { FileButtons } from './FileButtons';

const MAX_SHOWN_VALUE_LENGTH = 60;

const PROBLEM_MESSAGES: Record<RoomListProblem['code'], string> = {
  tooLarge: `A room list can have up to ${MAX_ROOM_LIST_BYTES / 1024} KB. Save only the sheet with the rooms, as CSV.`,
  tooManyRooms: `A room list can have up to ${MAX_LISTED_ROOM_COUNT} rooms. Split it by floor.`,
  notUtf8: 'In the spreadsheet, choose Save As and then “CSV UTF-8”, and try that file.',
  noHeader: 'No column is headed “Room” or “Name”. The sample file shows the headings.',
  noRooms: 'It has headings, but no rooms under them.',
  readFailed: 'The phone couldn’t open it. Save it to the phone first, and try again.',
  badCells: 'Correct these in the spreadsheet, and choose the file again.',
};

function describeCell({ lineNumber, heading, value }: CellProblem): string {
  const shownValue =
    value.length > MAX_SHOWN_VALUE_LENGTH ? `${value.slice(0, MAX_SHOWN_VALUE_LENGTH)}…` : value;
  return `${joinDetails(`Line ${lineNumber}`, heading)}: ${value === '' ? 'empty' : `“${shownValue}”`}`;
}

export function RoomListFailureScreen({
  fileName,
  error,
}: {
  fileName: string;
  error: unknown;
}): ReactElement {
  const problem = error instanceof RoomListError ? error.problem : undefined;
  const cells = problem?.code === 'badCells' ? problem.cells : [];
  const section = createSection({
    title: formatCount(cells.length, 'thing to correct', 'things to correct'),
    items: cells,
    renderRow: (cell, position) => (
      <Row title={describeCell(cell)} subtitle={cell.fix} position={position} />
    ),
  });
  return (
    <SectionListScreen
      title="Room list"
      subtitle={fileName}
      header={
        <SummaryCard
          figure={<ToneBadge tone="danger" />}
          title="Nothing was imported"
          message={problem ? PROBLEM_MESSAGES[problem.code] : getErrorMessage(error)}
        />
      }
      sections={[section]}
      bottomActions={<FileButtons label="Choose another file" />}
    />
  );
}
