import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TimerDraft } from '../../domain/edits/timerEdits';
import { MAX_SUN_OFFSET_MINUTES } from '../../domain/records/schemas';
import { describeTimerTime, SUN_EVENT_LABELS } from '../../domain/timerLabels';
import { SegmentedControl } from '../../ui/inputs/SegmentedControl';
import { RowGroup, RowSurface } from '../../ui/rows/RowGroup';
import { VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';
import { Stepper } from '../../ui/values/Stepper';
import { OFFSET_FORMAT } from '../../ui/values/valueFormats';
import { useClockTimeFormat } from '../common/formatting';
import { useZoneSession } from '../common/storeHooks';
import { LocationRow } from '../location/LocationRow';
import { TimeReadout } from './TimeReadout';
import { TimeStepper } from './TimeStepper';
import { useNextRunText } from './useNextRunText';

const TRIGGER_OPTIONS = [
  { value: 'time', label: 'Set time' },
  { value: 'sunrise', label: SUN_EVENT_LABELS.sunrise },
  { value: 'sunset', label: SUN_EVENT_LABELS.sunset },
] as const;

interface TimerTimeFieldsProps {
  timer: TimerDraft;
  onChange: (fields: Partial<TimerDraft>) => void;
}

/** A time of day, or a sun event with its offset. */
export const TimerTimeFields = observer(function TimerTimeFields({
  timer,
  onChange,
}: TimerTimeFieldsProps): ReactElement {
  const { location } = useZoneSession().data.zone;
  const { formatValue } = useClockTimeFormat();
  const nextRun = useNextRunText(timer);
  const { time, sun, weekdays, enabled } = timer;
  const missingText =
    (weekdays === 0 && 'No day chosen') || (sun && !location && 'No location yet');
  return (
    <>
      <SegmentedControl
        label="Runs at"
        options={TRIGGER_OPTIONS}
        value={sun?.event ?? 'time'}
        onChange={(event) =>
          onChange({
            sun: event === 'time' ? undefined : { event, offsetMinutes: sun?.offsetMinutes ?? 0 },
          })
        }
      />
      <RowGroup>
        <RowSurface>
          <VStack gap="none" align="center" style={styles.summary}>
            {sun ? (
              <Text
                variant={sun.offsetMinutes === 0 ? 'readout' : 'heading'}
                color={enabled ? 'textPrimary' : 'textSecondary'}
                align="center"
                style={styles.sunReadout}
              >
                {describeTimerTime(timer, formatValue)}
              </Text>
            ) : (
              <TimeReadout time={time} isEnabled={enabled} />
            )}
            <Text variant="secondary" align="center">
              {missingText || nextRun}
            </Text>
          </VStack>
        </RowSurface>
        {sun ? (
          <>
            <Stepper
              label="Offset"
              description="Minus is earlier"
              value={sun.offsetMinutes}
              min={-MAX_SUN_OFFSET_MINUTES}
              max={MAX_SUN_OFFSET_MINUTES}
              format={OFFSET_FORMAT}
              onChange={(offsetMinutes) => onChange({ sun: { ...sun, offsetMinutes } })}
            />
            <LocationRow isRequired />
          </>
        ) : (
          <TimeStepper
            label="Time"
            time={time}
            onChange={(nextTime) => onChange({ time: nextTime })}
          />
        )}
      </RowGroup>
    </>
  );
});

const styles = StyleSheet.create({
  summary: { padding: spacing.lg },
  // One height for both sizes, so that the stepper does not move under the finger.
  sunReadout: { minHeight: 40 },
});
