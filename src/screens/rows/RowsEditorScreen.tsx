import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { formatCount, joinDetails } from '../../domain/labels';
import { listOwnLights } from '../../domain/planning/lightProfiles';
import type { Device, Group } from '../../domain/records/schemas';
import { findRow } from '../../domain/records/selectors';
import { playSelectionHaptic } from '../../ui/haptics';
import { Button } from '../../ui/inputs/Button';
import { Row } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { Footnote, SectionHeader } from '../../ui/rows/SectionHeader';
import { ListScreen } from '../../ui/screen/ListScreen';
import { EmptyState } from '../../ui/status/EmptyState';
import { sortByName } from '../common/sortByName';
import { useZoneSession } from '../common/storeHooks';
import { useLeaveConfirmation } from '../common/useLeaveConfirmation';
import { useOpenScreen } from '../common/useZonePath';
import { DeviceIconTile } from '../devices/DeviceIconTile';
import { GroupRoute } from '../groups/GroupRoute';
import { useProgramEdit } from '../programs/useProgramEdit';
import { UpdateWarning } from '../update/UpdateNotices';
import { AddRowChips } from './AddRowChips';
import { RowChoiceCard } from './RowChoiceCard';
import { RowGlyph } from './RowGlyph';

const RowsEditor = observer(function RowsEditor({ group: room }: { group: Group }): ReactElement {
  const session = useZoneSession();
  const { data } = session;
  const openScreen = useOpenScreen();
  const { runEdit, capacitySheet } = useProgramEdit();
  /** The user's answers, by light ID. They are stored together, since storing scenes also flashes lights. */
  const [answers, setAnswers] = useState<ReadonlyMap<string, string | null>>(new Map());
  const [tappedLightId, setTappedLightId] = useState<string | null>(null);
  const rows = session.rows.list(room.id);
  const lights = sortByName(listOwnLights(session.live.getIndex(), room.id));

  const findDraftRow = (light: Device): Group | undefined =>
    answers.has(light.id)
      ? rows.find(({ id }) => id === answers.get(light.id))
      : findRow(data, light);
  const changedLights = lights.filter((light) => findDraftRow(light) !== findRow(data, light));
  const leaveScreen = useLeaveConfirmation(changedLights.length > 0);
  const nextLight = lights.find((light) => !findDraftRow(light) && !answers.has(light.id));
  const currentLight =
    rows.length > 0 ? (lights.find(({ id }) => id === tappedLightId) ?? nextLight) : undefined;

  const chooseRow = (light: Device, rowId: string | null): void => {
    playSelectionHaptic();
    setAnswers(new Map([...answers, [light.id, rowId]]));
    setTappedLightId(null);
  };
  const saveRows = (): void => {
    const rowIdsByLight = new Map(
      changedLights.map((light) => [light.id, findDraftRow(light)?.id ?? null]),
    );
    if (runEdit(() => session.rows.assign(rowIdsByLight))) leaveScreen();
  };

  const placedCount = lights.filter(findDraftRow).length;
  const hasLightList = rows.length > 0 && lights.length > 0;
  const header = (
    <>
      <UpdateWarning groupIds={[room.id]} />
      {rows.length > 0 && (
        <RowGroup>
          {rows.map((row) => (
            <Row
              key={row.id}
              leading={<RowGlyph row={row} />}
              title={row.name}
              value={formatCount(
                lights.filter((light) => findDraftRow(light) === row).length,
                'light',
              )}
              onPress={() => openScreen('groups', row.id)}
            />
          ))}
        </RowGroup>
      )}
      <AddRowChips room={room} />
      {hasLightList && <SectionHeader title="Tap a light to flash it" />}
    </>
  );
  return (
    <ListScreen
      title="Rows"
      subtitle={joinDetails(
        room.name,
        hasLightList && `${placedCount} of ${formatCount(lights.length, 'light')} in a row`,
      )}
      header={header}
      items={rows.length > 0 ? lights : []}
      getKey={(light) => light.id}
      renderItem={(light, position) => (
        <Row
          title={light.name}
          value={findDraftRow(light)?.name ?? 'No row'}
          leading={<DeviceIconTile device={light} />}
          position={position}
          isHighlighted={light === currentLight}
          hasChevron={false}
          onPress={() => setTappedLightId(light.id)}
        />
      )}
      empty={
        rows.length === 0 ? (
          <EmptyState
            drawing="groups"
            title="Add rows from the window inwards"
            message="Rows share the room’s motion sensors and timeouts. Each can have its own daylight control, button and level in a scene."
          />
        ) : (
          <Footnote>Once the room has lights, put them into their rows here.</Footnote>
        )
      }
      footer={capacitySheet}
      bottomActions={
        rows.length > 0 && (
          <>
            {currentLight && (
              <RowChoiceCard
                light={currentLight}
                rows={rows}
                onChoose={(rowId) => chooseRow(currentLight, rowId)}
              />
            )}
            <Button
              label={changedLights.length > 0 ? 'Save' : 'Done'}
              variant={currentLight ? 'secondary' : 'primary'}
              onPress={saveRows}
            />
          </>
        )
      }
    />
  );
});

export function RowsEditorScreen(): ReactElement {
  return <GroupRoute content={RowsEditor} />;
}
