import type { ReactElement } from 'react';
import { CALIBRATION_LEVELS } from '../../commissioning/calibration/measureGroup';
import { formatCount, joinDetails } from '../../domain/labels';
import type { Group } from '../../domain/records/schemas';
import { type CalibrationRun, indexResults } from '../../stores/CalibrationStore';
import { playSuccessHaptic } from '../../ui/haptics';
import { Button, ButtonRow } from '../../ui/inputs/Button';
import { Card } from '../../ui/rows/Card';
import { Footnote } from '../../ui/rows/SectionHeader';
import { Screen } from '../../ui/screen/Screen';
import { Banner } from '../../ui/status/Banner';
import { ProgressRing } from '../../ui/status/ProgressRing';
import { SummaryCard } from '../../ui/status/SummaryCard';
import { formatPercent } from '../../ui/values/formatValues';
import { useZoneSession } from '../common/storeHooks';
import { SaveEstimate } from '../programs/SaveEstimate';
import { useProgramEdit } from '../programs/useProgramEdit';
import { CalibrationResult } from './CalibrationResult';
import { ReadingsChart } from './ReadingsChart';
import { RowOutcomes } from './RowOutcomes';

type RunWithStatus<Status> = Extract<CalibrationRun, { status: Status }>;

function describeStep(run: RunWithStatus<'measuring' | 'restoring'>): string {
  if (run.status === 'restoring') return 'Putting the lights back';
  if (run.isCheckingRegulators) return 'Checking that the lights respond';
  if (run.rowName !== undefined) return `Measuring “${run.rowName}” alone`;
  const level = CALIBRATION_LEVELS[run.readings.length];
  if (level === undefined) return 'Checking the daylight again';
  return level === 0 ? 'Measuring the daylight' : `Measuring at ${formatPercent(level)}`;
}

interface MeasuringViewProps {
  group: Group;
  run: RunWithStatus<'measuring' | 'restoring'>;
}

export function MeasuringView({ group, run }: MeasuringViewProps): ReactElement {
  const { calibration } = useZoneSession();

  const progress = run.status === 'measuring' ? run.progress : 1;
  return (
    <Screen
      title="Calibration"
      subtitle={joinDetails(group.name, 'measuring')}
      bottomActions={
        <Button label="Cancel" variant="secondary" onPress={() => void calibration.cancel()} />
      }
    >
      <SummaryCard
        figure={
          <ProgressRing
            label="Calibration"
            progress={progress}
            text={`${run.readings.length}/${CALIBRATION_LEVELS.length}`}
          />
        }
        title={describeStep(run)}
        message="Stand clear of the sensor. The screen stays on."
      />
      <Card>
        <ReadingsChart readings={run.readings} />
      </Card>
      <Footnote>Afterwards the lights go back to how they were.</Footnote>
    </Screen>
  );
}

interface FinishedViewProps {
  group: Group;
  run: RunWithStatus<'finished' | 'finishedRows'>;
}

export function FinishedView({ group, run }: FinishedViewProps): ReactElement {
  const { calibration } = useZoneSession();
  const { runEdit, capacitySheet } = useProgramEdit();
  const acceptResult = (): void => {
    if (runEdit(() => calibration.accept())) playSuccessHaptic();
  };
  return (
    <Screen
      title="Calibration"
      subtitle={joinDetails(group.name, 'finished')}
      bottomActions={
        <>
          <Footnote>When you accept, the lights dim, then settle within a minute.</Footnote>
          <SaveEstimate draft={{ type: 'calibration', id: group.id, results: indexResults(run) }} />
          <ButtonRow
            buttons={[
              { label: 'Cancel', variant: 'secondary', onPress: () => void calibration.cancel() },
              { label: 'Accept', onPress: acceptResult },
            ]}
          />
        </>
      }
    >
      {run.unreachableLightCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(run.unreachableLightCount, 'light')} didn’t answer`}
          message="The target may be off. Check the power, then calibrate again."
        />
      )}
      {run.status === 'finished' ? (
        <CalibrationResult groupId={group.id} result={run.result} />
      ) : (
        <RowOutcomes roomId={group.id} outcomes={run.rows} />
      )}
      {capacitySheet}
    </Screen>
  );
}
