import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import type { Group } from '../../domain/records/schemas';
import { playFailureHaptic, playSuccessHaptic } from '../../ui/haptics';
import type { ConfirmationOptions } from '../../ui/overlays/overlayContext';
import { useZoneSession } from '../common/storeHooks';
import { useKeepScreenAwake } from '../common/useKeepScreenAwake';
import { useLeaveConfirmation } from '../common/useLeaveConfirmation';
import { GroupRoute } from '../groups/GroupRoute';
import { CalibratedView } from './CalibratedView';
import { FinishedView, MeasuringView } from './CalibrationRunView';
import { StartView } from './StartView';

const STOP_CONFIRMATION: ConfirmationOptions = {
  title: 'Stop calibrating?',
  message: 'The lights go back to how they were.',
  confirmLabel: 'Stop',
  cancelLabel: 'Keep measuring',
  isDestructive: true,
};

const DISCARD_RESULT_CONFIRMATION: ConfirmationOptions = {
  title: 'Discard the result?',
  message: 'The lights won’t use it until you accept it.',
  confirmLabel: 'Discard',
  cancelLabel: 'Stay',
  isDestructive: true,
};

const GroupCalibration = observer(function GroupCalibration({
  group,
}: {
  group: Group;
}): ReactElement {
  const { calibration } = useZoneSession();
  const [sensorId, setSensorId] = useState<string | null>(null);
  const [isPreparingAgain, setIsPreparingAgain] = useState(false);
  const run = calibration.run?.groupId === group.id ? calibration.run : null;
  const status = run?.status;
  const isRunning = status === 'measuring' || status === 'restoring';

  useKeepScreenAwake(isRunning);
  useEffect(() => () => void calibration.cancel(), [calibration]);
  useEffect(() => {
    if (status === 'finished') playSuccessHaptic();
    if (status === 'failed') playFailureHaptic();
  }, [status]);
  useLeaveConfirmation(
    isRunning || status === 'finished',
    isRunning ? STOP_CONFIRMATION : DISCARD_RESULT_CONFIRMATION,
  );

  const startCalibration = (): void => {
    setIsPreparingAgain(false);
    void calibration.start(group.id, sensorId ?? undefined);
  };
  const keepCalibration = (): void => {
    setIsPreparingAgain(false);
    void calibration.cancel();
  };

  if (run?.status === 'finished') return <FinishedView group={group} run={run} />;
  if (run && run.status !== 'failed') return <MeasuringView group={group} run={run} />;
  if (group.calibration && !run && !isPreparingAgain) {
    return (
      <CalibratedView
        group={group}
        result={group.calibration}
        onCalibrateAgain={() => setIsPreparingAgain(true)}
      />
    );
  }
  return (
    <StartView
      group={group}
      failedRun={run}
      sensorId={sensorId}
      onSensorChange={setSensorId}
      onStart={startCalibration}
      onCancel={group.calibration ? keepCalibration : undefined}
    />
  );
});

export function CalibrationScreen(): ReactElement {
  return <GroupRoute content={GroupCalibration} />;
}
