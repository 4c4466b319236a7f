import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { describeCheckLimits } from '../../domain/energy/codes';
import type { CheckStatus, Fix } from '../../domain/energy/findings';
import { joinDetails } from '../../domain/labels';
import type { Group } from '../../domain/records/schemas';
import { Button } from '../../ui/inputs/Button';
import { IconButton } from '../../ui/inputs/IconButton';
import { OptionSheet } from '../../ui/overlays/OptionSheet';
import { useToast } from '../../ui/overlays/overlayContext';
import { Footnote } from '../../ui/rows/SectionHeader';
import { Screen } from '../../ui/screen/Screen';
import {
  createSection,
  SectionListScreen,
  type ListSection,
} from '../../ui/screen/SectionListScreen';
import { EmptyState } from '../../ui/status/EmptyState';
import { formatRelativeTime } from '../common/formatting';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useNowMs } from '../common/useNowMs';
import { useZonePath } from '../common/useZonePath';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { MESH_ERROR_MESSAGES } from '../errors/errorMessages';
import { ROOM_TYPE_OPTIONS } from '../groups/SensorSettingsForm';
import { ComparisonGate } from '../syncStatus/ComparisonGate';
import { CodeSummaryCard } from './CodeSummaryCard';
import { GroupCheckCard, PassingGroupRow } from './GroupCheckItems';

const TITLE = 'Energy code check';

const CodeCheck = observer(function CodeCheck(): ReactElement {
  const session = useZoneSession();
  const { compliance, groups, sync } = session;
  const getPath = useZonePath();
  const nowMs = useNowMs();
  const showToast = useToast();
  const { runAction } = useAction();
  const [roomTypeGroup, setRoomTypeGroup] = useState<Group | null>(null);

  if (compliance.checks.length === 0) {
    const button = <Button label="Go to Groups" onPress={() => router.dismissTo(getPath())} />;
    return (
      <Screen title={TITLE} bottomActions={button}>
        <EmptyState
          drawing="groups"
          title="No groups to check"
          message="Create a group for each room, and this checks its settings against your energy code."
        />
      </Screen>
    );
  }

  const applyFix = (group: Group, fix: Fix): void => {
    if (fix.type === 'navigate') {
      if (fix.screen === 'roomType') setRoomTypeGroup(group);
      else if (fix.screen === 'update') router.push(getPath('update'));
      else if (fix.screen === 'adding') router.push(getPath('adding'));
      else if (fix.screen === 'checkDevices') router.push(getPath('check-devices'));
      else if (fix.screen === 'walkTest') router.push(getPath('groups', group.id, 'walk-test'));
      else router.push(getPath('groups', group.id, fix.screen));
      return;
    }
    if (fix.type !== 'changes' && session.connectionState !== 'connected') {
      showToast({ message: MESH_ERROR_MESSAGES.disconnected, tone: 'warning' });
      return;
    }
    const successMessage =
      fix.type === 'changes'
        ? `Changed “${group.name}”. It counts once the lights confirm.`
        : `Sending to “${group.name}”…`;
    void runAction(() => compliance.applyFix(group.id, fix), { successMessage });
  };
  const openGroup = (group: Group): void => router.push(getPath('groups', group.id));

  const createCheckSection = (title: string, status: CheckStatus): ListSection => {
    const Item = status === 'passing' ? PassingGroupRow : GroupCheckCard;
    return createSection({
      title,
      items: compliance.checks.filter((check) => check.status === status),
      getKey: (check) => check.group.id,
      renderRow: (check, position) => (
        <Item check={check} position={position} onOpen={openGroup} onFix={applyFix} />
      ),
    });
  };

  return (
    <>
      <SectionListScreen
        title={TITLE}
        subtitle={joinDetails(
          session.data.zone.name,
          sync.lastSyncedAt !== null && `synced ${formatRelativeTime(sync.lastSyncedAt, nowMs)}`,
        )}
        headerActions={
          <IconButton
            icon={Share}
            label="Handover report"
            onPress={() => router.navigate(getPath('report'))}
          />
        }
        header={
          <>
            <CodeSummaryCard />
            <ConnectionBanner />
          </>
        }
        sections={[
          createCheckSection('To fix', 'toFix'),
          createCheckSection('Not checked', 'notChecked'),
          createCheckSection('Passing', 'passing'),
        ]}
        footer={<Footnote>{describeCheckLimits(compliance.code)}</Footnote>}
      />
      {roomTypeGroup && (
        <OptionSheet
          title="Room type"
          subtitle={`What kind of room is “${roomTypeGroup.name}”? Its settings stay as they are.`}
          options={ROOM_TYPE_OPTIONS}
          onSelect={(roomType) =>
            void runAction(() => groups.saveSensorForm(roomTypeGroup.id, { roomType }))
          }
          onClose={() => setRoomTypeGroup(null)}
        />
      )}
    </>
  );
});

export function EnergyCodeScreen(): ReactElement {
  return (
    <ComparisonGate title={TITLE}>
      <CodeCheck />
    </ComparisonGate>
  );
}
