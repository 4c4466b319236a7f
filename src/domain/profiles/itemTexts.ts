// A description's rows, scenes and keypads in the installer's words, for the screens and the report.
import { BUTTON_ACTION_LABELS, joinDetails } from '../labels';
import type {
  DescribedRow,
  DescribedScene,
  KeypadLayout,
  RoomDescription,
} from '../records/schemas';

type Items = Pick<RoomDescription, 'rows' | 'scenes'>;

function findItemName({ rows, scenes }: Items, itemId: string | undefined): string | undefined {
  return [...rows, ...scenes].find(({ id }) => id === itemId)?.name;
}

/** Empty for a row without settings. */
export function summarizeRow({ isDaylightZone, luxTarget }: DescribedRow): string {
  return joinDetails(
    isDaylightZone && 'Near windows',
    luxTarget !== undefined && `${luxTarget} lux`,
  );
}

/** For example "28% at 3000 K, Teaching wall 3%". A row's colour is named where it is not the room's. */
export function summarizeScene({ entries }: DescribedScene, items: Items): string {
  const roomCctK = entries.find(({ rowId }) => rowId === undefined)?.cctK;
  const texts = entries.map(({ rowId, level, cctK }) => {
    const colour = rowId === undefined || cctK !== roomCctK ? ` at ${cctK} K` : '';
    const light = level === 0 ? 'off' : `${level}%${colour}`;
    return rowId === undefined ? light : `${findItemName(items, rowId)} ${light}`;
  });
  return texts.join(', ');
}

export function getLayoutName({ buttonCount }: KeypadLayout): string {
  return `${buttonCount}-button keypad`;
}

/** For example "1 Turn on, 2 Turn off Teaching wall, 3 Recall Film". */
export function summarizeLayout({ buttons }: KeypadLayout, items: Items): string {
  const texts = buttons.map(({ button, action, itemId }) =>
    [button, BUTTON_ACTION_LABELS[action], findItemName(items, itemId)].filter(Boolean).join(' '),
  );
  return texts.join(', ');
}
