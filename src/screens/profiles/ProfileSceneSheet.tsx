import { Fragment, useState, type ReactElement } from 'react';
import { sortEntries } from '../../domain/profiles/describeRoom';
import type { DescribedScene } from '../../domain/records/schemas';
import { ToggleRow } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { PercentStepper } from '../../ui/values/Stepper';
import { LightSteppers } from '../programs/LightValueFields';
import { type ItemEditorProps, ItemSheet } from './ItemSheet';

type Entry = DescribedScene['entries'][number];

const NEW_ENTRY: Entry = { level: 70, cctK: 4000 };

export function ProfileSceneSheet(props: ItemEditorProps): ReactElement {
  const { rows, scenes } = props.profile;
  const [entries, setEntries] = useState(
    scenes.find(({ id }) => id === props.itemId)?.entries ?? [NEW_ENTRY],
  );
  const roomEntry = entries.find(({ rowId }) => rowId === undefined);
  const listOtherEntries = (rowId: string | undefined): Entry[] =>
    entries.filter((each) => each.rowId !== rowId);
  const setEntry = (entry: Entry): void =>
    setEntries(sortEntries([...listOtherEntries(entry.rowId), entry]));
  // A row that has the room's colour keeps having it.
  const editRoomEntry = (previous: Entry, next: Entry): void =>
    setEntries(
      entries.map((each) => {
        if (each === previous) return next;
        return each.cctK === previous.cctK ? { ...each, cctK: next.cctK } : each;
      }),
    );

  return (
    <ItemSheet {...props} list="scenes" fields={{ entries }} canSave={entries.length > 0}>
      {roomEntry && (
        <LightSteppers
          value={roomEntry}
          hasCct
          onChange={(fields) => editRoomEntry(roomEntry, { ...roomEntry, ...fields })}
        />
      )}
      {rows.length > 0 && (
        <RowGroup>
          {rows.map(({ id: rowId, name }) => {
            const entry = entries.find((each) => each.rowId === rowId);
            const inheritedText = roomEntry ? 'As the room' : 'Not in this scene';
            return (
              <Fragment key={rowId}>
                <ToggleRow
                  title={name}
                  subtitle={entry ? 'Its own level' : inheritedText}
                  isChecked={entry !== undefined}
                  onChange={(isChecked) =>
                    isChecked
                      ? setEntry({ ...(roomEntry ?? NEW_ENTRY), rowId })
                      : setEntries(listOtherEntries(rowId))
                  }
                />
                {entry && (
                  <PercentStepper
                    label={`${name} level`}
                    value={entry.level}
                    min={0}
                    onChange={(level) => setEntry({ ...entry, level })}
                  />
                )}
              </Fragment>
            );
          })}
        </RowGroup>
      )}
    </ItemSheet>
  );
}
