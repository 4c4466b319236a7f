import { useState, type ReactElement } from 'react';
import { getProgrammableLayoutId, isProgrammableLayout } from '../../domain/profiles/describeRoom';
import { describeButton } from '../../domain/profiles/partTexts';
import {
  type KeypadLayout,
  MAX_BUTTON_COUNT,
  type RoomDescription,
} from '../../domain/records/schemas';
import { IconTile } from '../../ui/IconTile';
import { PickerRow } from '../../ui/rows/PickerRow';
import { Row } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { Footnote } from '../../ui/rows/SectionHeader';
import { type ItemEditorProps, ItemSheet } from './ItemSheet';

type Button = KeypadLayout['buttons'][number];
type ButtonChoice = Pick<Button, 'action' | 'itemId'>;

const DEFAULT_BUTTON_COUNT = 4;
const NO_CHOICE_INDEX = -1;
const SWITCH_ACTIONS = ['on', 'off', 'toggle'] as const;

function listButtonNumbers(buttonCount: number): number[] {
  return Array.from({ length: buttonCount }, (_, index) => index + 1);
}

/** Dimming stops a room's timeout, so it is set on a real keypad, whose screen warns of that. */
function listChoices({ rows, scenes }: RoomDescription): ButtonChoice[] {
  return [
    ...SWITCH_ACTIONS.map((action) => ({ action })),
    ...scenes.map(({ id }) => ({ action: 'recall', itemId: id }) as const),
    ...rows.flatMap(({ id }) => SWITCH_ACTIONS.map((action) => ({ action, itemId: id }))),
  ];
}

export function LayoutSheet(props: ItemEditorProps): ReactElement {
  const { profile, itemId } = props;
  const [layout] = useState(profile.keypads.find(({ id }) => id === itemId));
  const [buttonCount, setButtonCount] = useState(layout?.buttonCount ?? DEFAULT_BUTTON_COUNT);
  const [allButtons, setAllButtons] = useState(layout?.buttons ?? []);
  const buttons = allButtons.filter(({ button }) => button <= buttonCount);
  const isEditable = !layout || isProgrammableLayout(layout);
  const choices = listChoices(profile);
  const [otherLayouts] = useState(profile.keypads);
  const id = layout?.id ?? getProgrammableLayoutId(otherLayouts, buttonCount);

  const setButton = (button: number, choice: ButtonChoice | undefined): void => {
    const others = allButtons.filter((each) => each.button !== button);
    setAllButtons(
      [...others, ...(choice ? [{ button, ...choice }] : [])].sort(
        (first, second) => first.button - second.button,
      ),
    );
  };
  const renderButton = (number: number): ReactElement => {
    const bound = buttons.filter(({ button }) => button === number);
    const title = bound.map((each) => describeButton(each, profile)).join(', ') || 'Not assigned';
    const row = {
      title,
      leading: <IconTile icon={String(number)} />,
      accessibilityLabel: `Button ${number}, ${title}`,
    };
    if (!isEditable) return <Row key={number} {...row} />;
    const picker = {
      title: `Button ${number}`,
      options: [
        ...choices.map((choice, index) => ({
          value: index,
          label: describeButton(choice, profile),
        })),
        { value: NO_CHOICE_INDEX, label: 'Not assigned' },
      ],
      selectedValue: choices.findIndex(
        (each) => each.action === bound[0]?.action && each.itemId === bound[0].itemId,
      ),
      onSelect: (index: number) => setButton(number, choices[index]),
    };
    return <PickerRow key={number} {...row} picker={picker} />;
  };

  return (
    <ItemSheet
      {...props}
      list="keypads"
      fields={{ id, buttonCount, buttons }}
      canSave={isEditable && buttons.length > 0}
    >
      {!layout && (
        <PickerRow
          position="only"
          title="Buttons"
          value={String(buttonCount)}
          picker={{
            title: 'Buttons',
            options: listButtonNumbers(MAX_BUTTON_COUNT).map((value) => ({
              value,
              label: String(value),
            })),
            selectedValue: buttonCount,
            onSelect: setButtonCount,
          }}
        />
      )}
      <RowGroup>{listButtonNumbers(buttonCount).map(renderButton)}</RowGroup>
      <Footnote>
        {isEditable
          ? 'For programmable keypads with this many buttons. Set up any other kind in one room, and choose “Use in all rooms” there.'
          : 'This keypad decides what its buttons send. Change it in one room, and choose “Use in all rooms” there.'}
      </Footnote>
    </ItemSheet>
  );
}
