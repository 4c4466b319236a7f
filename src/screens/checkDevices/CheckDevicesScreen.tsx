import ListChecks from 'lucide-react-native/icons/list-checks';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Wrench from 'lucide-react-native/icons/wrench';
import { compareStructural, computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import type { CheckDepth } from '../../commissioning/health/DeviceCheck';
import { isInProgress } from '../../commissioning/health/finding';
import { formatCount, joinDetails } from '../../domain/labels';
import { getRecord } from '../../domain/records/selectors';
import type { ZoneSession } from '../../stores/ZoneSession';
import { Button } from '../../ui/inputs/Button';
import { Row } from '../../ui/rows/Row';
import { SectionListScreen } from '../../ui/screen/SectionListScreen';
import { EmptyState } from '../../ui/status/EmptyState';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useKeepScreenAwake } from '../common/useKeepScreenAwake';
import { useOpenScreen } from '../common/useZonePath';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { ConnectionChip } from '../connection/ConnectionChip';
import { NoDevicesScreen } from '../deviceList/NoDevicesScreen';
import { LostClockNotice } from '../timers/TimerNotices';
import { ClockQuestion } from '../timeZone/ClockQuestion';
import { UpdateWarning } from '../update/UpdateNotices';
import { CheckSummary } from './CheckSummary';
import type { CheckOutcome } from './checkTexts';
import { createProblemSection } from './DeviceProblems';
import { FullCheckSheet } from './FullCheckSheet';

const TITLE = 'Check devices';

interface CheckState {
  isZoneSaved: boolean;
  problemIds: string[];
  repairableIds: string[];
  repairingIds: string[];
  asleepIds: string[];
}

function readCheckState({ devices, diagnostics, sync }: ZoneSession): CheckState {
  const attentionIds = devices.listDeviceIds('needsAttention');
  const isRepairing = (id: string): boolean => diagnostics.listFindings(id).every(isInProgress);
  const problemIds = attentionIds.filter((id) => !isRepairing(id));
  return {
    isZoneSaved: sync.counts.saved === sync.counts.total,
    problemIds,
    repairableIds: problemIds.filter((id) => diagnostics.canRepair(id)),
    repairingIds: attentionIds.filter(isRepairing),
    asleepIds: [...devices.listDeviceIds('sensors'), ...devices.listDeviceIds('switches')].filter(
      (id) => !devices.needsAttention(id) && diagnostics.listFindings(id).length > 0,
    ),
  };
}

export const CheckDevicesScreen = observer(function CheckDevicesScreen(): ReactElement {
  const session = useZoneSession();
  const { diagnostics, deviceCheck, data, groups } = session;
  const openScreen = useOpenScreen();
  const { runAction } = useAction();
  // Not the progress's own status, which a check of a single device also sets.
  const [outcome, setOutcome] = useState<CheckOutcome | null>(null);
  const [isChoosingScope, setIsChoosingScope] = useState(false);
  // Compared by value, so that a device's answer renders the progress ring and not the list.
  const state = useMemo(
    () => computed(() => readCheckState(session), { equals: compareStructural }),
    [session],
  );
  const isChecking = useMemo(() => computed(() => deviceCheck.isChecking), [deviceCheck]).get();
  const { isZoneSaved, problemIds, repairableIds, repairingIds, asleepIds } = state.get();

  useKeepScreenAwake(isChecking);
  useEffect(() => () => deviceCheck.stop(), [deviceCheck]);

  if (data.devices.size === 0) {
    return (
      <NoDevicesScreen
        screenTitle={TITLE}
        title="No devices to check"
        message="Once the zone has devices, this finds the ones that need attention."
      />
    );
  }

  const listMemberIds = (groupId: string): string[] =>
    groups.getMembers(groupId).map(({ id }) => id);
  const runCheck = async (depth: CheckDepth, groupId: string | null): Promise<void> => {
    const group = groupId === null ? null : getRecord(data, 'groups', groupId);
    await (group
      ? deviceCheck.checkDevices(listMemberIds(group.id))
      : deviceCheck.checkZone(depth));
    const { progress } = deviceCheck;
    // Another check may have replaced this one.
    setOutcome({
      ...progress,
      status: deviceCheck.isChecking ? 'stopped' : progress.status,
      group,
    });
  };
  const coveredIds = outcome?.group && listMemberIds(outcome.group.id);
  const countCovered = (ids: string[]): number =>
    ids.filter((id) => coveredIds?.includes(id) ?? true).length;
  const isZoneChecked = outcome?.status === 'finished' && outcome.group === null;
  const isConnected = session.connectionState === 'connected';
  const canRepair = repairableIds.length > 0;
  const listedCount = problemIds.length + repairingIds.length + asleepIds.length;
  const hasNoFindings = isZoneChecked && isZoneSaved && listedCount === 0;
  const idleButtons = (
    <>
      {canRepair && (
        <Button
          label={`Repair ${formatCount(repairableIds.length, 'device')}`}
          icon={Wrench}
          onPress={() =>
            void runAction(() => diagnostics.repair(repairableIds), {
              successMessage: 'Sending this zone’s values…',
            })
          }
        />
      )}
      {hasNoFindings && (
        <Button label="Energy code check" onPress={() => openScreen('energy-code')} />
      )}
      <Button
        label={outcome?.group === null ? 'Check all again' : 'Check all devices'}
        icon={Stethoscope}
        variant={canRepair || isZoneChecked ? 'secondary' : 'primary'}
        isDisabled={!isConnected}
        onPress={() => void runAction(() => runCheck('quick', null))}
      />
    </>
  );

  return (
    <SectionListScreen
      title={TITLE}
      subtitle={joinDetails(data.zone.name, formatCount(data.devices.size, 'device'))}
      headerActions={<ConnectionChip />}
      header={
        <>
          <ConnectionBanner />
          <ClockQuestion />
          <LostClockNotice />
          <CheckSummary
            outcome={outcome}
            problemCount={countCovered(problemIds)}
            repairingCount={countCovered(repairingIds)}
            asleepCount={countCovered(asleepIds)}
          />
          {!isChecking && (
            <Row
              position="only"
              icon={ListChecks}
              title="Full check"
              subtitle="Every setting, of one group or all"
              isDisabled={!isConnected}
              onPress={() => setIsChoosingScope(true)}
            />
          )}
          {isChoosingScope && (
            <FullCheckSheet
              onSelect={(groupId) => void runAction(() => runCheck('full', groupId))}
              onClose={() => setIsChoosingScope(false)}
            />
          )}
          <UpdateWarning
            groupIds={repairableIds.flatMap((id) => data.devices.get(id)?.groupIds[0] ?? [])}
            action="A repair"
          />
        </>
      }
      sections={[
        createProblemSection(outcome === null ? 'Already known' : 'Needs attention', problemIds),
        createProblemSection('Being repaired', repairingIds),
        createProblemSection('Asleep', asleepIds),
      ]}
      footer={
        hasNoFindings &&
        !isChecking && (
          <EmptyState
            drawing="allGood"
            title="Ready for the next step"
            message="See whether it meets your energy code."
          />
        )
      }
      bottomActions={
        isChecking ? (
          <Button label="Stop" variant="secondary" onPress={() => deviceCheck.stop()} />
        ) : (
          idleButtons
        )
      }
    />
  );
});
