import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Moon from 'lucide-react-native/icons/moon';
import { observer } from 'mobx-react-lite';
import { useRef, useState, type ReactElement } from 'react';
import { isValidReturnTime } from '../../domain/programs/workingHours';
import { FieldError } from '../../ui/inputs/TextField';
import { Sheet, type SheetHandle } from '../../ui/overlays/Sheet';
import { RowGroup } from '../../ui/rows/RowGroup';
import { Banner } from '../../ui/status/Banner';
import { useClockTimeFormat } from '../common/formatting';
import { useZoneSession } from '../common/storeHooks';
import { useProgramEdit } from '../programs/useProgramEdit';
import { TimeStepper } from '../timers/TimeStepper';
import { UpdateWarning } from '../update/UpdateNotices';
import { describeLitReturn, formatGroupNames, STANDBY_RECALL_EFFECT } from './describeReturn';
import { describeWorkingHours } from './describeWorkingHours';

export const NightlyReturnSheet = observer(function NightlyReturnSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { workingHours } = useZoneSession();
  const { hours, nightlyReturn, returnGroups } = workingHours;
  const { formatValue } = useClockTimeFormat();
  const sheetRef = useRef<SheetHandle>(null);
  const { runEdit, capacitySheet } = useProgramEdit();
  const [time, setTime] = useState(nightlyReturn.time);

  const hasEdits = time !== nightlyReturn.time;
  const isValid = isValidReturnTime(hours, time);
  const saveTime = (): void => {
    if (runEdit(() => workingHours.moveReturn(time))) sheetRef.current?.close();
  };
  return (
    <Sheet
      ref={sheetRef}
      title="Nightly return"
      subtitle="Ends what a scene or a dim button has left, so that each room starts the day at its own level."
      onClose={onClose}
      hasUnsavedEdits={hasEdits}
      primaryAction={{ label: 'Save', isDisabled: !hasEdits || !isValid, onPress: saveTime }}
    >
      <RowGroup>
        <TimeStepper label="Time" time={time} onChange={setTime} />
      </RowGroup>
      {!isValid && (
        <FieldError
          message={`Choose a time outside working hours (${describeWorkingHours(hours, formatValue)}).`}
        />
      )}
      {returnGroups.standby.length > 0 && (
        <Banner
          icon={Moon}
          message={`It doesn’t light ${formatGroupNames(returnGroups.standby)}. ${STANDBY_RECALL_EFFECT}`}
        />
      )}
      {returnGroups.lit.length > 0 && (
        <Banner icon={Lightbulb} message={describeLitReturn(returnGroups.lit)} />
      )}
      <UpdateWarning hasLink={false} />
      {capacitySheet}
    </Sheet>
  );
});
