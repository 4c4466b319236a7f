import { compareShallow } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useRef, useState, type ReactElement } from 'react';
import { EVERY_DAY } from '../../domain/programs/localTime';
import { DEFAULT_WORKING_HOURS, isAlwaysOpen } from '../../domain/programs/workingHours';
import { Sheet, type SheetHandle } from '../../ui/overlays/Sheet';
import { ToggleRow } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { Footnote } from '../../ui/rows/SectionHeader';
import { Banner } from '../../ui/status/Banner';
import { useZoneSession } from '../common/storeHooks';
import { SaveEstimate } from '../programs/SaveEstimate';
import { useProgramEdit } from '../programs/useProgramEdit';
import { TimeStepper } from '../timers/TimeStepper';
import { WeekdayPicker } from '../timers/Weekdays';
import { UpdateWarning } from '../update/UpdateNotices';

export const WorkingHoursSheet = observer(function WorkingHoursSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { workingHours } = useZoneSession();
  const saved = workingHours.hours;
  const sheetRef = useRef<SheetHandle>(null);
  const { runEdit, capacitySheet } = useProgramEdit();
  const [isOpenAlways, setIsOpenAlways] = useState(isAlwaysOpen(saved));
  const [shift, setShift] = useState(isAlwaysOpen(saved) ? DEFAULT_WORKING_HOURS : saved);

  const draft = isOpenAlways
    ? { weekdays: EVERY_DAY, start: saved.start, end: saved.start }
    : shift;
  const hasEdits = !compareShallow(draft, saved);
  const saveHours = (): void => {
    if (runEdit(() => workingHours.setHours(draft))) sheetRef.current?.close();
  };
  return (
    <Sheet
      ref={sheetRef}
      title="Working hours"
      subtitle="Rooms with motion sensors reset themselves outside these hours, when nobody is in."
      onClose={onClose}
      hasUnsavedEdits={hasEdits}
      primaryAction={{
        label: 'Save',
        isDisabled: !hasEdits || draft.weekdays === 0,
        onPress: saveHours,
      }}
    >
      <RowGroup>
        <ToggleRow title="Always open" isChecked={isOpenAlways} onChange={setIsOpenAlways} />
        {!isOpenAlways && (
          <TimeStepper
            label="Opens"
            time={shift.start}
            onChange={(start) => setShift({ ...shift, start })}
          />
        )}
        {!isOpenAlways && (
          <TimeStepper
            label="Closes"
            description={shift.end <= shift.start ? 'On the next day' : undefined}
            time={shift.end}
            onChange={(end) => setShift({ ...shift, end })}
          />
        )}
      </RowGroup>
      {!isOpenAlways && (
        <WeekdayPicker
          weekdays={shift.weekdays}
          onChange={(weekdays) => setShift({ ...shift, weekdays })}
        />
      )}
      {isAlwaysOpen(draft) ? (
        <Banner
          tone="warning"
          message="There is then no nightly return, so a scene’s level or a dim button’s stays until someone changes it. Every circadian point lights an empty room."
        />
      ) : (
        <Footnote>A circadian point within these hours lights an empty room.</Footnote>
      )}
      {hasEdits && <SaveEstimate draft={{ type: 'workingHours', hours: draft }} />}
      <UpdateWarning hasLink={false} />
      {capacitySheet}
    </Sheet>
  );
});
