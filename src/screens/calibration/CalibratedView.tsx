import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { joinDetails } from '../../domain/labels';
import type { Calibration, Group } from '../../domain/records/schemas';
import { Button } from '../../ui/inputs/Button';
import { IconButton } from '../../ui/inputs/IconButton';
import { useConfirmation } from '../../ui/overlays/overlayContext';
import { Screen } from '../../ui/screen/Screen';
import { Banner } from '../../ui/status/Banner';
import { formatRelativeTime } from '../common/formatting';
import { SavedStatus } from '../common/SavedStatus';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useNowMs } from '../common/useNowMs';
import { describeEstimate } from '../programs/SaveEstimate';
import { StoringNotice } from '../programs/StoringNotice';
import { FAILURE_MESSAGES } from './calibrationMessages';
import { CalibrationResult } from './CalibrationResult';
import { SavedLuxTargetRow } from './SavedLuxTargetRow';

interface CalibratedViewProps {
  group: Group;
  result: Calibration;
  onCalibrateAgain: () => void;
}

/** The calibration that a group has. It needs no connection. */
export const CalibratedView = observer(function CalibratedView({
  group,
  result,
  onCalibrateAgain,
}: CalibratedViewProps): ReactElement {
  const { calibration, storing } = useZoneSession();
  const requestConfirmation = useConfirmation();
  const { runAction } = useAction();
  const measuredAt = formatRelativeTime(result.measuredAt, useNowMs());
  const preconditionFailure = calibration.getPreconditionFailure(group.id);

  const confirmClearing = async (): Promise<void> => {
    const estimate = storing.estimateEdit({
      type: 'group',
      id: group.id,
      fields: { calibration: null },
    });
    const effect = `The lights in “${group.name}” will stop dimming with daylight.`;
    const isConfirmed = await requestConfirmation({
      title: 'Clear the calibration?',
      message: estimate ? `${effect} ${describeEstimate(estimate)}` : effect,
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) await runAction(() => calibration.clear(group.id));
  };

  return (
    <Screen
      title="Calibration"
      subtitle={joinDetails(group.name, `calibrated ${measuredAt}`)}
      headerActions={
        <IconButton icon={Trash} label="Clear calibration" onPress={() => void confirmClearing()} />
      }
      bottomActions={
        <Button label="Calibrate again" variant="secondary" onPress={onCalibrateAgain} />
      }
    >
      {preconditionFailure === 'noLightSensor' && (
        <Banner tone="warning" {...FAILURE_MESSAGES[preconditionFailure]} />
      )}
      {calibration.hasLapsed(group.id) && (
        <Banner
          tone="warning"
          title="Out of date"
          message="The lights or the sensor have changed since this was measured. The room still dims to the old target, so calibrate again."
        />
      )}
      <CalibrationResult
        groupId={group.id}
        result={result}
        status={
          <>
            <SavedStatus counts={calibration.getSavedCounts(group.id)} />
            <StoringNotice groupId={group.id} />
          </>
        }
      />
      <SavedLuxTargetRow group={group} />
    </Screen>
  );
});
