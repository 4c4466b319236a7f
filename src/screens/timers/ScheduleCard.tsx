import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SyncCounts } from '../../commissioning/sync/syncProgress';
import { parseTimeOfDay } from '../../domain/programs/localTime';
import type { Timer } from '../../domain/records/schemas';
import { Toggle } from '../../ui/inputs/Toggle';
import { Touchable } from '../../ui/inputs/Touchable';
import { Card } from '../../ui/rows/Card';
import { HStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';
import { useClockTimeFormat } from '../common/formatting';
import { SavedStatus } from '../common/SavedStatus';
import { useZoneSession } from '../common/storeHooks';
import { useNowMs } from '../common/useNowMs';
import { describeNextRun, describeWeekdays } from './describeTimer';
import { TimeReadout } from './TimeReadout';
import { WeekdayMarks } from './Weekdays';

/** Nothing for a disabled schedule that every light has dropped. */
export function ScheduleSavedStatus({
  isEnabled,
  counts,
}: {
  isEnabled: boolean;
  counts: SyncCounts;
}): ReactElement | null {
  const isSettled = counts.saved + counts.comparing === counts.total;
  return !isEnabled && isSettled ? null : <SavedStatus counts={counts} />;
}

interface ScheduleCardProps {
  schedule: Pick<Timer, 'time' | 'weekdays' | 'enabled'>;
  action: string;
  isTargetRemoved?: boolean;
  onPress: () => void;
  onEnabledChange: (enabled: boolean) => void;
  children: ReactNode;
}

/** A card of the Timers tab: a user's timer, or a recall that the app schedules. */
export const ScheduleCard = observer(function ScheduleCard(props: ScheduleCardProps): ReactElement {
  const { schedule, action, isTargetRemoved, onPress, onEnabledChange, children } = props;
  const { timers } = useZoneSession();
  const time = useClockTimeFormat().formatValue(parseTimeOfDay(schedule.time));
  const nextRun = describeNextRun(timers.getNextRunMs(schedule), useNowMs(), timers.timeZone);
  return (
    <Card style={styles.card}>
      <Touchable
        role="button"
        label={[time, action, describeWeekdays(schedule.weekdays), nextRun].join(', ')}
        onPress={onPress}
      >
        <TimeReadout time={schedule.time} variant="readout" isEnabled={schedule.enabled} />
        <Text color={isTargetRemoved ? 'danger' : 'textPrimary'} style={styles.action}>
          {action}
        </Text>
        <Text variant="secondary">{nextRun}</Text>
        <HStack style={styles.weekdays}>
          <WeekdayMarks weekdays={schedule.weekdays} />
        </HStack>
      </Touchable>
      <View style={styles.toggle}>
        <Toggle
          label={`${action} at ${time}`}
          value={schedule.enabled}
          onChange={onEnabledChange}
        />
      </View>
      {children}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  action: { marginTop: spacing.xs },
  weekdays: { marginTop: spacing.md },
  toggle: { position: 'absolute', top: spacing.md, right: spacing.lg },
});
