// A description's parts in the installer's words, for the screens and the report.
import { BUTTON_ACTION_LABELS, joinDetails } from '../labels';
import type {
  DescribedRow,
  DescribedScene,
  KeypadLayout,
  RoomDescription,
} from '../records/schemas';
import { describeLuxTarget, SETTING_LABELS, SETTING_TEXTS } from '../settingTexts';
import { isSettingKey, parseItemKey, type PartKey } from './parts';

export const PLAIN_ROW_TEXT = 'Plain row';

type Items = Pick<RoomDescription, 'rows' | 'scenes'>;

function findItemName({ rows, scenes }: Items, itemId: string | undefined): string | undefined {
  return [...rows, ...scenes].find(({ id }) => id === itemId)?.name;
}

/** Empty for a row without settings. */
export function summarizeRow({ isDaylightZone, luxTarget }: DescribedRow): string {
  return joinDetails(isDaylightZone && 'Near windows', luxTarget && describeLuxTarget(luxTarget));
}

/** For example "28% at 3000 K, Teaching wall 3%". A row's colour is named where it is not the room's. */
export function summarizeScene({ entries }: DescribedScene, items: Items): string {
  const roomCctK = entries.find(({ rowId }) => rowId === undefined)?.cctK;
  const texts = entries.map(({ rowId, level, cctK }) => {
    const colour = rowId === undefined || cctK !== roomCctK ? ` at ${cctK}\u00a0K` : '';
    const light = level === 0 ? 'off' : `${level}%${colour}`;
    return rowId === undefined ? light : `${findItemName(items, rowId)} ${light}`;
  });
  return texts.join(', ');
}

export function getLayoutName({ buttonCount }: KeypadLayout): string {
  return `${buttonCount}-button keypad`;
}

/** For example "Turn on", "Turn off Teaching wall" or "Recall Film". */
export function describeButton(
  { action, itemId }: Pick<KeypadLayout['buttons'][number], 'action' | 'itemId'>,
  items: Items,
): string {
  return [BUTTON_ACTION_LABELS[action], findItemName(items, itemId)].filter(Boolean).join(' ');
}

export function summarizeLayout({ buttons }: KeypadLayout, items: Items): string {
  return buttons.map((each) => `${each.button}:\u00a0${describeButton(each, items)}`).join(', ');
}

/** For use within a sentence: "timeout", or "scene “Film”". An item is named as the first of `holders` has it. */
export function getPartLabel(key: PartKey, ...holders: RoomDescription[]): string {
  if (isSettingKey(key)) return SETTING_LABELS[key];
  const item = parseItemKey(key);
  if (!item) return 'circadian rhythm';
  const layout = holders.flatMap(({ keypads }) => keypads).find(({ id }) => id === item.id);
  if (layout) return getLayoutName(layout);
  const name = holders.map((holder) => findItemName(holder, item.id)).find(Boolean);
  return `${item.list === 'rows' ? 'row' : 'scene'} “${name}”`;
}

/** The value of the part. A row or scene whose name is not that in `other` starts with its own. */
export function summarizePart(
  key: PartKey,
  description: RoomDescription,
  other: RoomDescription,
  formatTime: (time: string) => string,
): string {
  if (key === 'turnOnMode' && description.turnOnRule) return 'By room type';
  if (isSettingKey(key)) return SETTING_TEXTS[key](description);
  const item = parseItemKey(key);
  if (!item) {
    const points = description.curve?.map(
      ({ time, level, cctK }) => `${level}% and ${cctK}\u00a0K at ${formatTime(time)}`,
    );
    return points?.join(', ') ?? 'Off';
  }
  const isItem = ({ id }: { id: string }): boolean => id === item.id;
  if (item.list === 'keypads') {
    const layout = description.keypads.find(isItem);
    return layout ? summarizeLayout(layout, description) : 'Standard buttons';
  }
  const row = description.rows.find(isItem);
  const scene = description.scenes.find(isItem);
  const name = (row ?? scene)?.name;
  if (name === undefined) return 'None';
  const isRenamed = name !== (findItemName(other, item.id) ?? name);
  const summary = scene ? summarizeScene(scene, description) : row && summarizeRow(row);
  return joinDetails(isRenamed && `“${name}”`, summary) || PLAIN_ROW_TEXT;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
