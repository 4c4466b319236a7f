import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SyncCounts } from '../../commissioning/sync/syncProgress';
import { joinDetails } from '../../domain/labels';
import type { TimerSchedule } from '../../domain/programs/timerTimes';
import type { Timer } from '../../domain/records/schemas';
import { describeTimerTime } from '../../domain/timerLabels';
import { Toggle } from '../../ui/inputs/Toggle';
import { Touchable } from '../../ui/inputs/Touchable';
import { HStack, VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { MIN_TARGET_SIZE, spacing } from '../../ui/theme/tokens';
import { useClockTimeFormat } from '../common/formatting';
import { SavedStatus } from '../common/SavedStatus';
import { describeDays } from './describeTimer';
import { ScheduleIcon, type ScheduleKind } from './ScheduleIcon';
import { useNextRunText } from './useNextRunText';

const ICON_SIZE = 36;
const MIN_WIDTH_FOR_ICON = 360;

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

export type Schedule = TimerSchedule & Pick<Timer, 'enabled'>;

interface ScheduleCardProps {
  schedule: Schedule;
  kind: ScheduleKind;
  action: string;
  isTargetRemoved?: boolean;
  onPress: () => void;
  /** Without it, the card has no switch. */
  onEnabledChange?: (enabled: boolean) => void;
  children: ReactNode;
}

/** An item of the Timers tab: a user's timer, or a recall that the app schedules. */
export const ScheduleCard = observer(function ScheduleCard(props: ScheduleCardProps): ReactElement {
  const { schedule, kind, action, isTargetRemoved, onPress, onEnabledChange, children } = props;
  const { isLargeText } = useTheme();
  const hasIcon = useWindowDimensions().width >= MIN_WIDTH_FOR_ICON && !isLargeText;
  const time = describeTimerTime(schedule, useClockTimeFormat().formatValue);
  const nextRun = useNextRunText(schedule);
  const days = describeDays(schedule);
  const color = schedule.enabled ? 'textPrimary' : 'textSecondary';
  return (
    <VStack gap="xs" style={styles.card}>
      <HStack gap="sm">
        <Touchable
          role="button"
          label={[time, action, days, nextRun].join(', ')}
          onPress={onPress}
          style={styles.target}
        >
          {hasIcon && <ScheduleIcon kind={kind} size={ICON_SIZE} isEnabled={schedule.enabled} />}
          <View style={styles.texts}>
            <Text color={color}>
              <Text variant="row" color={color}>
                {time}
              </Text>
              {' · '}
              <Text color={isTargetRemoved ? 'danger' : color}>{action}</Text>
            </Text>
            <Text variant="secondary">{joinDetails(days, nextRun)}</Text>
          </View>
        </Touchable>
        {onEnabledChange && (
          <Toggle
            label={`${action} at ${time}`}
            value={schedule.enabled}
            onChange={onEnabledChange}
          />
        )}
      </HStack>
      <VStack gap="xs" style={hasIcon && styles.details}>
        {children}
      </VStack>
    </VStack>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  target: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1 },
  details: { paddingLeft: ICON_SIZE + spacing.md },
});
