import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useMemo, type ReactElement } from 'react';
import { isLight } from '../../domain/capabilities';
import { describeDevices } from '../../domain/labels';
import type { Group } from '../../domain/schemas';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { getRowPosition } from '../../ui/RowGroup';
import { ListScreen } from '../../ui/screen/ListScreen';
import { Screen } from '../../ui/screen/Screen';
import { ScreenGlow } from '../../ui/screen/ScreenGlow';
import { SectionHeader } from '../../ui/SectionHeader';
import { VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { isLit } from '../../ui/theme/lightColor';
import { spacing } from '../../ui/theme/tokens';
import { Toggle } from '../../ui/Toggle';
import { ConnectionBanner } from '../common/ConnectionBanner';
import { ConnectionChip } from '../common/ConnectionChip';
import { toLightAppearance } from '../common/lightAppearance';
import { sortByName } from '../common/sortByName';
import { useZoneSession } from '../common/storeHooks';
import { useZonePath } from '../common/useZonePath';
import { GroupMenu } from './GroupMenu';
import { GroupRoute } from './GroupRoute';
import { GroupTools } from './GroupTools';
import { LightControls } from './LightControls';
import { MemberRow } from './MemberRow';
import { SensorSummary } from './SensorSummary';

const CONTROL_LABELS = { automatic: 'Auto', manual: 'Manual' };

// The parts that follow the live light are observers of their own, so a drag renders only them.
const GroupGlow = observer(function GroupGlow({
  groupId,
}: {
  groupId: string;
}): ReactElement | null {
  const light = toLightAppearance(useZoneSession().lights.getLight({ type: 'group', id: groupId }));
  return isLit(light) ? <ScreenGlow light={light} /> : null;
});

const GroupToggle = observer(function GroupToggle({ group }: { group: Group }): ReactElement {
  const { groups, lights, connectionState } = useZoneSession();
  const target = { type: 'group', id: group.id } as const;
  const { level } = lights.getLight(target);
  const control = groups.getControlMode(group.id);
  return (
    <VStack gap="none" align="center">
      <Toggle
        label={`${group.name} lights`}
        value={Boolean(level)}
        isDisabled={connectionState !== 'connected'}
        onChange={(isOn) => lights.setOn(target, isOn)}
      />
      <Text
        variant="caption"
        color={control === 'manual' ? 'warning' : 'textSecondary'}
        maxScale={1.3}
        style={{ marginTop: -spacing.xs }}
      >
        {control && CONTROL_LABELS[control]}
      </Text>
    </VStack>
  );
});

const GroupDetail = observer(function GroupDetail({ group }: { group: Group }): ReactElement {
  const { groups, data } = useZoneSession();
  const getPath = useZonePath();
  const unsortedMembers = groups.getMembers(group.id);
  const members = useMemo(() => sortByName(unsortedMembers), [unsortedMembers]);
  const hasLights = members.some(isLight);
  const openMembers = (): void => router.push(getPath('groups', group.id, 'members'));
  const chrome = {
    title: group.name,
    subtitle: describeDevices(members),
    headerActions: (
      <>
        <ConnectionChip />
        <GroupMenu group={group} />
      </>
    ),
  };

  if (members.length === 0) {
    const openDiscover = (): void =>
      router.push({ pathname: getPath('discover'), params: { groupId: group.id } });
    const buttons = (
      <>
        <Button label="Add new devices" icon={Plus} onPress={openDiscover} />
        {data.devices.size > 0 && (
          <Button label="Choose from this zone" variant="secondary" onPress={openMembers} />
        )}
      </>
    );
    return (
      <Screen {...chrome} bottomActions={buttons}>
        <EmptyState
          drawing="groups"
          title="This group is empty"
          message="Add the room’s lights, with the sensors and switches that should control them."
        />
      </Screen>
    );
  }

  return (
    <ListScreen
      {...chrome}
      backdrop={<GroupGlow groupId={group.id} />}
      titleAccessory={hasLights && <GroupToggle group={group} />}
      header={
        <>
          <ConnectionBanner />
          {hasLights && <LightControls target={{ type: 'group', id: group.id }} />}
          <SectionHeader title="When someone walks in" />
          <SensorSummary group={group} />
          <GroupTools group={group} />
          <SectionHeader title="Members" action={{ label: 'Edit members', onPress: openMembers }} />
        </>
      }
      list={{
        data: members,
        keyExtractor: (device) => device.id,
        renderItem: ({ item, index }) => (
          <MemberRow device={item} position={getRowPosition(index, members.length)} />
        ),
      }}
    />
  );
});

export function GroupDetailScreen(): ReactElement {
  return <GroupRoute content={GroupDetail} />;
}
