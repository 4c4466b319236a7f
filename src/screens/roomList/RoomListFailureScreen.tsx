import type { ReactElement } from 'react';
import { formatCount, formatList, joinDetails } from '../../domain/labels';
import {
  type CellProblem,
  MAX_LISTED_ROOM_COUNT,
  MAX_ROOM_LIST_BYTES,
  RoomListError,
  type RoomListProblem,
} from '../../files/roomList/RoomListError';
import { groupBy } from '../../runtime/groupBy';
import { Row } from '../../ui/rows/Row';
import { createSection, SectionListScreen } from '../../ui/screen/SectionListScreen';
import { SummaryCard, ToneBadge } from '../../ui/status/SummaryCard';
import { getErrorMessage } from '../errors/errorMessages';
import { FileButtons } from './FileButtons';

const MAX_SHOWN_VALUE_LENGTH = 60;

const PROBLEM_MESSAGES: Record<RoomListProblem['code'], string> = {
  tooLarge: `A room list can have up to ${MAX_ROOM_LIST_BYTES / 1024} KB. Save only the sheet with the rooms, as CSV.`,
  tooManyRooms: `A room list can have up to ${MAX_LISTED_ROOM_COUNT} rooms. Split it by floor.`,
  notUtf8:
    'It isn’t UTF-8 text: a workbook, and Excel’s plain “CSV” and “Unicode Text”, are saved another way. In the spreadsheet, choose Save As and then “CSV UTF-8”.',
  noHeader: 'No column is headed “Room” or “Name”. The sample file shows the headings.',
  noRooms: 'It has headings, but no rooms under them.',
  readFailed: 'The phone couldn’t open it. Save it to the phone first, and try again.',
  badCells: 'Correct these in the spreadsheet, and choose the file again.',
};

interface Correction {
  title: string;
  fix: string;
}

function describeCells({ heading, value }: CellProblem, lineNumbers: number[]): string {
  const linesText = `${lineNumbers.length > 1 ? 'Lines' : 'Line'} ${formatList(lineNumbers.map(String))}`;
  const shownValue =
    value.length > MAX_SHOWN_VALUE_LENGTH ? `${value.slice(0, MAX_SHOWN_VALUE_LENGTH)}…` : value;
  return `${joinDetails(linesText, heading)}: ${value === '' ? 'empty' : `“${shownValue}”`}`;
}

/** One for each bad value of a column, however many lines repeat it. */
function listCorrections(cells: CellProblem[]): Correction[] {
  const groups = groupBy(cells, ({ heading, value, fix }) => JSON.stringify([heading, value, fix]));
  return [...groups.values()].flatMap((sameCells) => {
    const [first] = sameCells;
    const lineNumbers = sameCells.map(({ lineNumber }) => lineNumber);
    return first ? { title: describeCells(first, lineNumbers), fix: first.fix } : [];
  });
}

export function RoomListFailureScreen({
  fileName,
  error,
}: {
  fileName: string;
  error: unknown;
}): ReactElement {
  const problem = error instanceof RoomListError ? error.problem : undefined;
  const corrections = listCorrections(problem?.code === 'badCells' ? problem.cells : []);
  const section = createSection({
    title: formatCount(corrections.length, 'thing to correct', 'things to correct'),
    items: corrections,
    renderRow: ({ title, fix }, position) => (
      <Row title={title} subtitle={fix} position={position} />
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
