import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { Group } from '../../domain/records/schemas';
import { Button } from '../../ui/inputs/Button';
import { Footnote } from '../../ui/rows/SectionHeader';
import { Screen } from '../../ui/screen/Screen';
import { SavedStatus } from '../common/SavedStatus';
import { useZoneSession } from '../common/storeHooks';
import { StoringNotice } from '../programs/StoringNotice';
import { RowCalibrations } from './RowOutcomes';

/** A room that is calibrated row by row. It needs no connection. */
export const CalibratedRowsView = observer(function CalibratedRowsView({
  room,
  onCalibrateAgain,
}: {
  room: Group;
  onCalibrateAgain: () => void;
}): ReactElement {
  const { calibration } = useZoneSession();
  return (
    <Screen
      title="Calibration"
      subtitle={room.name}
      bottomActions={
        <Button label="Calibrate again" variant="secondary" onPress={onCalibrateAgain} />
      }
    >
      <RowCalibrations roomId={room.id} />
      <SavedStatus counts={calibration.getSavedCounts(room.id)} />
      <StoringNotice groupId={room.id} />
      <Footnote>
        Each calibrated row dims as daylight rises at its own sensor. Open a row to see its
        readings, or to clear it.
      </Footnote>
    </Screen>
  );
});
