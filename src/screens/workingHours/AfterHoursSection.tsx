import Moon from 'lucide-react-native/icons/moon';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { CLOSING_NOTE, createAfterHours } from '../../domain/afterHours';
import { describeAfterHoursProblem } from '../../domain/planning/afterHoursRooms';
import { type AfterHours, type SensorSettings } from '../../domain/records/schemas';
import { ToggleRow } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { Footnote } from '../../ui/rows/SectionHeader';
import { Banner } from '../../ui/status/Banner';
import { PercentStepper } from '../../ui/values/Stepper';
import { DurationStepper } from '../groups/DurationStepper';
import { useDraftRoom } from '../groups/useDraftRoom';
import { WorkingHoursRow } from './WorkingHoursRow';

const OPENING_NOTE =
  'At opening they go off until the next motion or press, except where darkness is a hazard. A scene brings the working timeout back until the nightly return.';

interface AfterHoursSectionProps {
  /** Absent for settings that belong to no one room. */
  groupId?: string;
  settings: SensorSettings;
  onChange: (fields: Partial<SensorSettings>) => void;
}

const AfterHoursNotes = observer(function AfterHoursNotes({
  groupId,
  afterHours,
}: {
  groupId?: string;
  afterHours: AfterHours;
}): ReactElement {
  const draft = useDraftRoom(groupId, { afterHours, duskToDawn: undefined });
  const problem = draft && describeAfterHoursProblem(draft.index, draft.room);
  return (
    <>
      {problem && <Banner tone="warning" message={problem} />}
      <Footnote>{`${CLOSING_NOTE} ${OPENING_NOTE}`}</Footnote>
    </>
  );
});

/** The level and the timeout outside the zone's working hours. One row until it is switched on. */
export function AfterHoursSection({
  groupId,
  settings,
  onChange,
}: AfterHoursSectionProps): ReactElement {
  const { afterHours } = settings;
  return (
    <>
      <RowGroup>
        <ToggleRow
          icon={Moon}
          title="After hours"
          subtitle="Another level and timeout while the building is closed"
          isChecked={afterHours !== undefined}
          onChange={(isChecked) =>
            onChange({ afterHours: isChecked ? createAfterHours(settings) : undefined })
          }
        />
        {afterHours && (
          <>
            <PercentStepper
              label="After-hours level"
              value={afterHours.turnOnLevel}
              min={1}
              onChange={(turnOnLevel) => onChange({ afterHours: { ...afterHours, turnOnLevel } })}
            />
            <DurationStepper
              label="After-hours timeout"
              value={afterHours.occupancyTimeoutS}
              onChange={(occupancyTimeoutS) =>
                onChange({ afterHours: { ...afterHours, occupancyTimeoutS } })
              }
            />
            <WorkingHoursRow />
          </>
        )}
      </RowGroup>
      {afterHours && <AfterHoursNotes groupId={groupId} afterHours={afterHours} />}
    </>
  );
}
