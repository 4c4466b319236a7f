import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Wrench from 'lucide-react-native/icons/wrench';
import { compareStructural, computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import type { CheckProgress } from '../../commissioning/maintenance/Diagnostics';
import { formatCount, joinDetails } from '../../domain/labels';
import type { ZoneSession } from '../../stores/ZoneSession';
import { Button } from '../../ui/inputs/Button';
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
import { createProblemSection } from './DeviceProblems';

const TITLE = 'Check devices';

interface CheckState {
  isZoneSaved: boolean;
  problemIds: string[];
  repairableIds: string[];
  asleepIds: string[];
}

function readCheckState({ devices, diagnostics, sync }: ZoneSession): CheckState {
  const problemIds = devices.listDeviceIds('needsAttention');
  return {
    isZoneSaved: sync.counts.saved === sync.counts.total,
    problemIds,
    repairableIds: problemIds.filter((id) => diagnostics.canRepair(id)),
    asleepIds: [...devices.listDeviceIds('sensors'), ...devices.listDeviceIds('switches')].filter(
      (id) => !devices.needsAttention(id) && diagnostics.listFindings(id).length > 0,
    ),
  };
}

export const CheckDevicesScreen = observer(function CheckDevicesScreen(): ReactElement {
  const session = useZoneSession();
  const { diagnostics, data, setupGuide } = session;
  const openScreen = useOpenScreen();
  const { runAction } = useAction();
  // Not the progress's own status, which a check of a single device also sets.
  const [outcome, setOutcome] = useState<CheckProgress['status']>('idle');
  // Compared by value, so that a device's answer renders the progress ring and not the list.
  const state = useMemo(
    () => computed(() => readCheckState(session), { equals: compareStructural }),
    [session],
  );
  const isChecking = useMemo(() => computed(() => diagnostics.isChecking), [diagnostics]).get();
  const { isZoneSaved, problemIds, repairableIds, asleepIds } = state.get();

  useKeepScreenAwake(isChecking);
  useEffect(() => () => diagnostics.stop(), [diagnostics]);

  if (data.devices.size === 0) {
    return (
      <NoDevicesScreen
        screenTitle={TITLE}
        title="No devices to check"
        message="Once the zone has devices, this finds the ones that need attention."
      />
    );
  }

  const checkZone = async (): Promise<void> => {
    setOutcome('stopped');
    await diagnostics.checkDevices();
    if (!diagnostics.isChecking) setOutcome(diagnostics.progress.status);
    if (diagnostics.progress.status === 'finished') setupGuide.markStepDone('check');
  };
  const canRepair = repairableIds.length > 0;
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
      <Button
        label={outcome === 'idle' ? 'Check all devices' : 'Check all again'}
        icon={Stethoscope}
        variant={canRepair || outcome === 'finished' ? 'secondary' : 'primary'}
        isDisabled={session.connectionState !== 'connected'}
        onPress={() => void runAction(checkZone)}
      />
    </>
  );
  const hasNoFindings =
    outcome === 'finished' && isZoneSaved && problemIds.length + asleepIds.length === 0;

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
            problemCount={problemIds.length}
            asleepCount={asleepIds.length}
          />
          <UpdateWarning
            groupIds={repairableIds.flatMap((id) => data.devices.get(id)?.groupIds[0] ?? [])}
            action="A repair"
          />
        </>
      }
      sections={[
        createProblemSection(outcome === 'idle' ? 'Already known' : 'Needs attention', problemIds),
        createProblemSection('Asleep', asleepIds),
      ]}
      footer={
        hasNoFindings &&
        !isChecking && (
          <EmptyState
            drawing="allGood"
            title="Ready for the next step"
            message="See whether the settings meet your energy code."
            action={{
              label: 'Energy code check',
              onPress: () => openScreen('energy-code'),
            }}
          />
        )
      }
      bottomActions={
        isChecking ? (
          <Button label="Stop" variant="secondary" onPress={() => diagnostics.stop()} />
        ) : (
          idleButtons
        )
      }
    />
  );
});
