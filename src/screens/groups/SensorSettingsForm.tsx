import type { ReactElement } from 'react';
import { ROOM_TYPE_LABELS } from '../../domain/labels';
import {
  MIN_TRIM,
  roomTypeSchema,
  type RoomType,
  type SensorSettings,
} from '../../domain/records/schemas';
import {
  DEFAULT_DIMMED_DURATION_S,
  MIN_TRIM_SPAN,
  type SensorBehaviour,
} from '../../domain/sensorBehaviour';
import { Card } from '../../ui/rows/Card';
import { PickerRow } from '../../ui/rows/PickerRow';
import { ToggleRow } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { SectionHeader } from '../../ui/rows/SectionHeader';
import { VStack } from '../../ui/Stack';
import { PercentStepper } from '../../ui/values/Stepper';
import { DurationStepper } from './DurationStepper';
import { DuskToDawnFields } from '../outdoor/DuskToDawnFields';
import { DuskToDawnRow } from '../outdoor/DuskToDawnRow';
import { AfterHoursSection } from '../workingHours/AfterHoursSection';
import { MoreSensorSettings } from './MoreSensorSettings';
import { SensorDiagram } from './SensorDiagram';
import { SensorModeControl } from './SensorModeControl';

export const ROOM_TYPE_OPTIONS = roomTypeSchema.options.map((value) => ({
  value,
  label: ROOM_TYPE_LABELS[value],
}));

interface SensorSettingsFormProps {
  /** The room whose lights decide which settings are offered. */
  groupId?: string;
  settings: SensorBehaviour;
  roomType: RoomType | null;
  /** Whether a button can switch the lights on, without which they cannot become manual-on. */
  canSwitchOn: boolean;
  onChange: (fields: Partial<SensorSettings>) => void;
  onRoomTypeChange: (roomType: RoomType) => void;
}

function describeTurnOnMode(isAutomaticOn: boolean, canSwitchOn: boolean): string {
  if (!isAutomaticOn) return 'Manual-on: only a switch turns them on, and Off stays off';
  return canSwitchOn
    ? 'Motion turns the lights on, also after Off'
    : 'Manual-on needs a switch with an On button';
}

export function SensorSettingsForm({
  groupId,
  settings,
  roomType,
  canSwitchOn,
  onChange,
  onRoomTypeChange,
}: SensorSettingsFormProps): ReactElement {
  const hasDimmedStage = settings.dimmedDurationS > 0;
  const isAutomaticOn = settings.turnOnMode === 'automatic';
  const { duskToDawn } = settings;
  const sectionProps = { groupId, settings, onChange };
  const roomTypeRows = (
    <RowGroup>
      <PickerRow
        title="Room type"
        value={roomType === null ? 'Not set' : ROOM_TYPE_LABELS[roomType]}
        picker={{
          title: 'Room type',
          subtitle: 'Fills in settings for the zone’s energy code.',
          options: ROOM_TYPE_OPTIONS,
          selectedValue: roomType ?? undefined,
          onSelect: onRoomTypeChange,
        }}
      />
      {(roomType === 'outdoor' || duskToDawn) && (
        <DuskToDawnRow settings={settings} onChange={onChange} />
      )}
    </RowGroup>
  );
  const trimRow = (
    <PercentStepper
      label="High-end trim"
      description="Never brighter"
      value={settings.highEndTrim}
      min={Math.max(MIN_TRIM, (settings.lowEndTrim ?? 1) + MIN_TRIM_SPAN)}
      onChange={(highEndTrim) => onChange({ highEndTrim })}
    />
  );
  if (duskToDawn) {
    return (
      <VStack>
        <DuskToDawnFields
          {...sectionProps}
          duskToDawn={duskToDawn}
          roomTypeRows={roomTypeRows}
          trimRow={trimRow}
        />
        <MoreSensorSettings {...sectionProps} />
      </VStack>
    );
  }
  return (
    <VStack>
      <Card>
        <SensorDiagram settings={settings} />
      </Card>
      {roomTypeRows}

      <SectionHeader title="When the room empties" />
      <RowGroup>
        <DurationStepper
          label="Timeout"
          description="After the last motion"
          value={settings.occupancyTimeoutS}
          onChange={(occupancyTimeoutS) => onChange({ occupancyTimeoutS })}
        />
        <ToggleRow
          title="Dim first"
          subtitle={
            settings.fadesOut
              ? `With ${settings.afterHours ? 'after hours' : 'scenes'}, the warning is a slow fade`
              : 'A warning for anyone sitting still'
          }
          isChecked={hasDimmedStage}
          onChange={(isChecked) =>
            onChange({ dimmedDurationS: isChecked ? DEFAULT_DIMMED_DURATION_S : 0 })
          }
        />
        {hasDimmedStage && (
          <>
            {!settings.fadesOut && (
              <PercentStepper
                label="Dimmed level"
                value={settings.dimmedLevel}
                min={0}
                onChange={(dimmedLevel) => onChange({ dimmedLevel })}
              />
            )}
            <DurationStepper
              label={settings.fadesOut ? 'Fades for' : 'Dimmed for'}
              value={settings.dimmedDurationS}
              onChange={(dimmedDurationS) => onChange({ dimmedDurationS })}
            />
          </>
        )}
        <PercentStepper
          label="Vacancy level"
          description="0% is off"
          value={settings.vacancyLevel}
          min={0}
          onChange={(vacancyLevel) => onChange({ vacancyLevel })}
        />
      </RowGroup>

      <SectionHeader title="When someone walks in" />
      <Card>
        <SensorModeControl mode={settings.mode} onChange={(mode) => onChange({ mode })} />
      </Card>
      <RowGroup>
        <ToggleRow
          title="Turn on automatically"
          subtitle={describeTurnOnMode(isAutomaticOn, canSwitchOn)}
          isDisabled={isAutomaticOn && !canSwitchOn}
          isChecked={isAutomaticOn}
          onChange={(isChecked) => onChange({ turnOnMode: isChecked ? 'automatic' : 'manual' })}
        />
        <PercentStepper
          label="Turn-on level"
          value={settings.turnOnLevel}
          min={1}
          onChange={(turnOnLevel) => onChange({ turnOnLevel })}
        />
        {trimRow}
      </RowGroup>
      <AfterHoursSection {...sectionProps} />
      <MoreSensorSettings {...sectionProps} />
    </VStack>
  );
}
