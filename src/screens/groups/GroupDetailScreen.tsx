import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useMemo, type ReactElement } from 'react';
import { isLight } from '../../domain/devices/capabilities';
import type { Group } from '../../domain/records/schemas';
import { isRow } from '../../domain/records/selectors';
import { describeRoomDevices } from '../../domain/roomList/listDifferences';
import { Button } from '../../ui/inputs/Button';
import { SectionHeader } from '../../ui/rows/SectionHeader';
import { ListScreen } from '../../ui/screen/ListScreen';
import { Screen } from '../../ui/screen/Screen';
import { SplitPanes } from '../../ui/screen/SplitPanes';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { sortByName } from '../common/sortByName';
import { useZoneSession } from '../common/storeHooks';
import { useOpenScreen } from '../common/useZonePath';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { ConnectionChip } from '../connection/ConnectionChip';
import { useOpenDiscover } from '../devices/useDeviceNavigation';
import { ReplayListNotice } from '../findings/ReplayListNotice';
import { TakeOverNotice } from '../findings/TakeOverNotice';
import { LinkedRoomsSection } from '../links/LinkedRoomsSection';
import { DuskToDawnSummary } from '../outdoor/DuskToDawnSummary';
import { RoomProfileSection } from '../profiles/RoomProfileSection';
import { StoringNotice } from '../programs/StoringNotice';
import { RowDetail } from '../rows/RowDetail';
import { RowsSection } from '../rows/RowsSection';
import { RoomScenes } from '../scenes/RoomScenes';
import { listUnmanagedDevices } from '../syncStatus/describeSync';
import { UpdateCard } from '../update/UpdateNotices';
import { EmptyGroupNotice } from './EmptyGroupNotice';
import { GroupMenu } from './GroupMenu';
import { GroupRoute } from './GroupRoute';
import { GroupTools } from './GroupTools';
import { LightControls } from './LightControls';
import { LightGlow } from './LightGlow';
import { LightToggle } from './LightToggle';
import { MemberRow } from './MemberRow';
import { OfflineLightsRow } from './OfflineLightsRow';
import { SceneLevelBanner } from './SceneLevelBanner';
import { SensorSummary } from './SensorSummary';

const GroupDetail = observer(function GroupDetail({ group }: { group: Group }): ReactElement {
  const { groups, data } = useZoneSession();
  const openDiscover = useOpenDiscover(group.id);
  const openScreen = useOpenScreen();
  const { isTablet } = useTheme();
  const unsortedMembers = groups.getMembers(group.id);
  const members = useMemo(() => sortByName(unsortedMembers), [unsortedMembers]);
  const target = { type: 'group', id: group.id } as const;
  const hasMembers = members.length > 0;
  const hasLights = members.some(isLight);
  // The group's sensor settings are defaults until its devices' own have been read.
  const isUnmanaged =
    hasMembers && members.every(({ node }) => !node.isManaged && !node.hasAddressConflict);
  const openMembers = (): void => openScreen('groups', group.id, 'members');
  const heading = {
    title: group.name,
    subtitle: describeRoomDevices(group, members),
    backdrop: <LightGlow target={target} />,
    titleAccessory: hasLights && <LightToggle target={target} label={`${group.name} lights`} />,
  };
  const headerActions = (
    <>
      <ConnectionChip />
      <GroupMenu group={group} />
    </>
  );

  const controls = (
    <>
      {hasMembers ? <ConnectionBanner /> : <EmptyGroupNotice />}
      {hasLights && <LightControls target={target} />}
      <ReplayListNotice devices={members} />
      <OfflineLightsRow groupId={group.id} />
      <StoringNotice groupId={group.id} />
      <UpdateCard groupId={group.id} />
    </>
  );
  const { duskToDawn } = group;
  const summary = duskToDawn ? (
    <DuskToDawnSummary room={group} duskToDawn={duskToDawn} />
  ) : (
    <SensorSummary group={group} />
  );
  // These can be planned before the room has a device.
  const setup = (
    <>
      <RoomScenes roomId={group.id} />
      <RowsSection room={group} />
      <RoomProfileSection room={group} />
      <SceneLevelBanner group={group} />
      <SectionHeader title={duskToDawn ? 'From dusk to dawn' : 'When someone walks in'} />
      {isUnmanaged ? (
        <TakeOverNotice deviceIds={listUnmanagedDevices(data).map(({ id }) => id)} />
      ) : (
        summary
      )}
      <LinkedRoomsSection group={group} />
    </>
  );

  if (!hasMembers) {
    const buttons = (
      <>
        <Button label="Add new devices" icon={Plus} onPress={openDiscover} />
        {data.devices.size > 0 && (
          <Button
            label="Choose from this zone"
            variant="plain"
            size="small"
            onPress={openMembers}
          />
        )}
      </>
    );
    return (
      <Screen {...heading} headerActions={headerActions} bottomActions={buttons}>
        {controls}
        {setup}
        <GroupTools group={group} />
      </Screen>
    );
  }

  const memberList = (
    <ListScreen
      {...(isTablet ? { onBack: null } : heading)}
      headerActions={headerActions}
      header={
        <>
          {!isTablet && controls}
          {!isTablet && setup}
          <GroupTools group={group} />
          <SectionHeader title="Members" action={{ label: 'Edit members', onPress: openMembers }} />
        </>
      }
      items={members}
      getKey={(device) => device.id}
      renderItem={(device, position) => (
        <MemberRow device={device} groupId={group.id} position={position} />
      )}
    />
  );
  if (!isTablet) return memberList;
  return (
    <SplitPanes
      first={
        <Screen {...heading}>
          {controls}
          {setup}
        </Screen>
      }
      second={memberList}
      firstWidth="55%"
    />
  );
});

function RoomOrRow({ group }: { group: Group }): ReactElement {
  return isRow(group) ? <RowDetail row={group} /> : <GroupDetail group={group} />;
}

export function GroupDetailScreen(): ReactElement {
  return <GroupRoute content={RoomOrRow} />;
}
