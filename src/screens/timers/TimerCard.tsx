import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { Timer } from '../../domain/records/schemas';
import { StatusLine } from '../../ui/status/StatusLine';
import { useZoneSession } from '../common/storeHooks';
import { useOpenScreen } from '../common/useZonePath';
import { describeLimitations } from '../programs/describeLimitations';
import { LimitationLines } from '../programs/LimitationsBanner';
import { describeTimerAction, TIMER_FEATURES } from './describeTimer';
import { ScheduleCard, ScheduleSavedStatus } from './ScheduleCard';

export const TimerSavedStatus = observer(function TimerSavedStatus({
  timer,
}: {
  timer: Timer;
}): ReactElement {
  const { timers } = useZoneSession();
  const group = timers.findConflictGroup(timer);
  if (group) {
    return <StatusLine tone="danger" text={`Conflicts with another timer in ${group.name}`} />;
  }
  return <ScheduleSavedStatus isEnabled={timer.enabled} counts={timers.getSavedCounts(timer)} />;
});

interface TimerCardProps {
  timer: Timer;
  onEnabledChange: (enabled: boolean) => void;
}

export const TimerCard = observer(function TimerCard({
  timer,
  onEnabledChange,
}: TimerCardProps): ReactElement {
  const { timers, data } = useZoneSession();
  const openScreen = useOpenScreen();
  const limitations = timer.enabled
    ? describeLimitations(timers.getLimitations(timer), TIMER_FEATURES[timer.action])
    : [];

  return (
    <ScheduleCard
      schedule={timer}
      kind={timer.action}
      action={describeTimerAction(data, timer)}
      isTargetRemoved={!timers.hasTarget(timer)}
      onPress={() => openScreen('timers', timer.id)}
      onEnabledChange={onEnabledChange}
    >
      <TimerSavedStatus timer={timer} />
      <LimitationLines sentences={limitations} />
    </ScheduleCard>
  );
});
