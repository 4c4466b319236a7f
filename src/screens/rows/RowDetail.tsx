import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatCount, joinDetails } from '../../domain/labels';
import type { Group } from '../../domain/records/schemas';
import { getRoom } from '../../domain/records/selectors';
import { Footnote, SectionHeader } from '../../ui/rows/SectionHeader';
import { ListScreen } from '../../ui/screen/ListScreen';
import { sortByName } from '../common/sortByName';
import { useZoneSession } from '../common/storeHooks';
import { useOpenScreen } from '../common/useZonePath';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { ConnectionChip } from '../connection/ConnectionChip';
import { GroupSavedStatus } from '../groups/GroupSavedStatus';
import { LightControls } from '../groups/LightControls';
import { LightGlow } from '../groups/LightGlow';
import { LightToggle } from '../groups/LightToggle';
import { MemberRow } from '../groups/MemberRow';
import { RowMenu } from './RowMenu';
import { RowSettings } from './RowSettings';

/** The screen of a group that is a row. */
export const RowDetail = observer(function RowDetail({ row }: { row: Group }): ReactElement {
  const { groups, data } = useZoneSession();
  const openScreen = useOpenScreen();
  const room = getRoom(data, row);
  const lights = sortByName(groups.getMembers(row.id));
  const hasLights = lights.length > 0;
  const target = { type: 'group', id: row.id } as const;
  const editAction = {
    label: 'Choose lights',
    onPress: (): void => openScreen('groups', room.id, 'rows'),
  };
  return (
    <ListScreen
      title={row.name}
      subtitle={joinDetails(room.name, formatCount(lights.length, 'light'))}
      backdrop={<LightGlow target={target} />}
      titleAccessory={hasLights && <LightToggle target={target} label={`${row.name} lights`} />}
      headerActions={
        <>
          <ConnectionChip />
          <RowMenu row={row} />
        </>
      }
      header={
        <>
          {hasLights && <ConnectionBanner />}
          {hasLights && <LightControls target={target} />}
          <RowSettings room={room} row={row} />
          {hasLights && <GroupSavedStatus groupId={row.id} />}
          <SectionHeader title="Lights" action={editAction} />
        </>
      }
      items={lights}
      getKey={(light) => light.id}
      renderItem={(light, position) => (
        <MemberRow device={light} groupId={row.id} position={position} />
      )}
      empty={<Footnote>No light is in this row yet.</Footnote>}
    />
  );
});
