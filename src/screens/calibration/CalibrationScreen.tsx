import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import type { Group } from '../../domain/records/schemas';
import { getRoom } from '../../domain/records/selectors';
import { playFailureHaptic, playSuccessHaptic } from '../../ui/haptics';
import type { ConfirmationOptions } from '../../ui/overlays/overlayContext';
import { useZoneSession } from '../common/storeHooks';
import { useKeepScreenAwake } from '../common/useKeepScreenAwake';
import { useLeaveConfirmation } from '../common/useLeaveConfirmation';
import { GroupRoute } from '../groups/GroupRoute';
import { CalibratedRowsView } from './CalibratedRowsView';
import { CalibratedView } from './CalibratedView';
import { FinishedView, MeasuringView } from './CalibrationRunView';
import { getDefaultScope, type Scope } from './CalibrationScope';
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
  const session = useZoneSession();
  const { calibration } = session;
  // A run covers the whole room, also when it is started from one of its rows.
  const room = getRoom(session.data, group);
  const [chosenScope, setChosenScope] = useState<Scope | null>(null);
  const scope = chosenScope ?? getDefaultScope(session, group);
  const [isPreparingAgain, setIsPreparingAgain] = useState(false);
  const run = calibration.run?.groupId === room.id ? calibration.run : null;
  const status = run?.status;
  const isRunning = status === 'measuring' || status === 'restoring';
  const isFinished = status === 'finished' || status === 'finishedRows';

  useKeepScreenAwake(isRunning);
  useEffect(() => () => void calibration.cancel(), [calibration]);
  useEffect(() => {
    if (isFinished) playSuccessHaptic();
    if (status === 'failed') playFailureHaptic();
  }, [isFinished, status]);
  useLeaveConfirmation(
    isRunning || isFinished,
    isRunning ? STOP_CONFIRMATION : DISCARD_RESULT_CONFIRMATION,
  );

  const startCalibration = (): void => {
    setIsPreparingAgain(false);
    if (scope.type === 'rows') void calibration.startRows(room.id, scope.rowIds);
    else void calibration.start(room.id, scope.sensorId ?? undefined);
  };
  const keepCalibration = (): void => {
    setIsPreparingAgain(false);
    void calibration.cancel();
  };

  if (run?.status === 'finished' || run?.status === 'finishedRows')
    return <FinishedView group={room} run={run} />;
  if (run && run.status !== 'failed') return <MeasuringView group={room} run={run} />;
  const isCalibrated = room.calibration !== null || calibration.listCalibrated(group.id).length > 0;
  if (isCalibrated && !run && !isPreparingAgain) {
    const onCalibrateAgain = (): void => setIsPreparingAgain(true);
    const shown = group.calibration ? group : room;
    return shown.calibration ? (
      <CalibratedView
        group={shown}
        result={shown.calibration}
        onCalibrateAgain={onCalibrateAgain}
      />
    ) : (
      <CalibratedRowsView room={room} onCalibrateAgain={onCalibrateAgain} />
    );
  }
  return (
    <StartView
      group={room}
      failedRun={run}
      scope={scope}
      onScopeChange={setChosenScope}
      onStart={startCalibration}
      onCancel={isCalibrated ? keepCalibration : undefined}
    />
  );
});

export function CalibrationScreen(): ReactElement {
  return <GroupRoute content={GroupCalibration} />;
}
