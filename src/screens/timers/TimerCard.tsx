import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
import { useOpenScreen } from '../common/useZonePath';
import { describeLimitations } from '../programs/describeLimitations';
import { LimitationLines } from '../programs/LimitationsBanner';
import {
  describeNextRun,
  describeTimerAction,
  describeWeekdays,
  TIMER_FEATURES,
} from './describeTimer';
import { TimeReadout } from './TimeReadout';
import { WeekdayMarks } from './Weekdays';

/** Nothing for a disabled timer that every light has dropped. */
export const TimerSavedStatus = observer(function TimerSavedStatus({
  timer,
}: {
  timer: Timer;
}): ReactElement | null {
  const { timers } = useZoneSession();
  const counts = timers.getSavedCounts(timer);
  if (!timer.enabled && counts.saved === counts.total) return null;
  return <SavedStatus counts={counts} />;
});

interface TimerCardProps {
  timer: Timer;
  onEnabledChange: (enabled: boolean) => void;
}

export const TimerCard = observer(function TimerCard({
  timer,
  onEnabledChange,
}: TimerCardProps): ReactElement {
  const { timers, scenes } = useZoneSession();
  const openScreen = useOpenScreen();
  const time = useClockTimeFormat().formatValue(parseTimeOfDay(timer.time));
  const nextRun = describeNextRun(timers.getNextRunMs(timer), useNowMs(), timers.timeZone);
  const targetName = timers.getTargetName(timer);
  const action = describeTimerAction(timer, targetName, scenes.defaultSceneId);
  const limitations = timer.enabled
    ? describeLimitations(timers.getLimitations(timer), TIMER_FEATURES[timer.action])
    : [];

  return (
    <Card style={styles.card}>
      <Touchable
        role="button"
        label={[time, action, describeWeekdays(timer.weekdays), nextRun].join(', ')}
        onPress={() => openScreen('timers', timer.id)}
      >
        <TimeReadout time={timer.time} variant="readout" isEnabled={timer.enabled} />
        <Text color={targetName === undefined ? 'danger' : 'textPrimary'} style={styles.action}>
          {action}
        </Text>
        <Text variant="secondary">{nextRun}</Text>
        <HStack style={styles.weekdays}>
          <WeekdayMarks weekdays={timer.weekdays} />
        </HStack>
      </Touchable>
      <View style={styles.toggle}>
        <Toggle label={`${action} at ${time}`} value={timer.enabled} onChange={onEnabledChange} />
      </View>
      <TimerSavedStatus timer={timer} />
      <LimitationLines sentences={limitations} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  action: { marginTop: spacing.xs },
  weekdays: { marginTop: spacing.md },
  toggle: { position: 'absolute', top: spacing.md, right: spacing.lg },
});
