import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EVERY_DAY } from '../../domain/programs/localTime';
import { runsInMonth } from '../../domain/programs/months';
import { listTimerTimes } from '../../domain/programs/timerTimes';
import { toLocalTime } from '../../domain/programs/timeZone';
import type { Zone } from '../../domain/records/schemas';
import { Button } from '../../ui/inputs/Button';
import { IconButton } from '../../ui/inputs/IconButton';
import { Card } from '../../ui/rows/Card';
import { RowGroup, RowSurface } from '../../ui/rows/RowGroup';
import { ListScreen } from '../../ui/screen/ListScreen';
import { Screen } from '../../ui/screen/Screen';
import { useColumnCount } from '../../ui/screen/tileGrid';
import { EmptyState } from '../../ui/status/EmptyState';
import { useZoneSession } from '../common/storeHooks';
import { useOpenScreen } from '../common/useZonePath';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { LocationRow } from '../location/LocationRow';
import { OUTDOOR_CARDS, OutdoorChangeCard } from '../outdoor/OutdoorChangeCard';
import { NEW_RECORD_ID } from '../programs/newRecordId';
import { NoGroupsScreen } from '../programs/NoGroupsScreen';
import { StoringNotice } from '../programs/StoringNotice';
import { useProgramEdit } from '../programs/useProgramEdit';
import { UnsavedNotice } from '../syncStatus/UnsavedNotice';
import { ClockQuestion } from '../timeZone/ClockQuestion';
import { OtherTimeZoneRow } from '../timeZone/TimeZoneRow';
import { UpdateCard } from '../update/UpdateNotices';
import { getHoursSchedule, HoursChangeCard } from '../workingHours/HoursChangeCard';
import { NightlyReturnCard } from '../workingHours/NightlyReturnCard';
import { WorkingHoursRow } from '../workingHours/WorkingHoursRow';
import { useZoneTabChrome } from '../zoneHome/useZoneTabChrome';
import { CurveRecallCard } from './CurveRecallCard';
import type { Schedule } from './ScheduleCard';
import type { ScheduleKind } from './ScheduleIcon';
import { DayTimeline } from './timeline/DayTimeline';
import { TimerCard } from './TimerCard';
import { LostClockNotice, ManualClockChangeNotice, PowerCutNotice } from './TimerNotices';

const MIN_CARD_WIDTH = 350;
const MAX_COLUMN_COUNT = 3;
const HOURS_CHANGES = ['opening', 'closing'] as const;
const EXPLANATION =
  'A timer switches groups or recalls a scene. It runs in the lights, without this phone.';

interface TimedCard {
  key: string;
  schedule: Schedule;
  kind: ScheduleKind;
  content: ReactElement;
}

/** The time of day in the month, or else in the first month that has one. */
function getSortMinute(zone: Zone, schedule: Schedule, monthIndex: number): number {
  const times = listTimerTimes(zone, schedule);
  return (times.find((time) => runsInMonth(time, monthIndex)) ?? times[0])?.minuteOfDay ?? 0;
}

export const TimersScreen = observer(function TimersScreen(): ReactElement {
  const { timers, circadian, workingHours, outdoor, data, context } = useZoneSession();
  const openScreen = useOpenScreen();
  const columnCount = useColumnCount(MIN_CARD_WIDTH, MAX_COLUMN_COUNT);
  const { runEdit, capacitySheet } = useProgramEdit();
  const monthIndex = toLocalTime(timers.timeZone, context.clock.getTimeMs()).month();
  const hasGroups = data.groups.size > 0;
  const openNewTimer = (): void => openScreen('timers', NEW_RECORD_ID);
  const chrome = useZoneTabChrome(
    hasGroups && <IconButton icon={Plus} label="Add timer" onPress={openNewTimer} />,
  );

  const cards: TimedCard[] = [
    ...timers.list.map((timer) => ({
      key: timer.id,
      schedule: timer,
      kind: timer.action,
      content: (
        <TimerCard
          timer={timer}
          onEnabledChange={(enabled) => runEdit(() => timers.edit(timer.id, { enabled }))}
        />
      ),
    })),
    ...circadian.listStandbyRecalls().map((recalls) => ({
      key: recalls.group.id,
      schedule: { time: recalls.time, weekdays: EVERY_DAY, enabled: recalls.enabled },
      kind: 'curve' as const,
      content: (
        <CurveRecallCard
          recalls={recalls}
          onEnabledChange={(enabled) =>
            runEdit(() => circadian.setEnabled(recalls.group.id, enabled))
          }
        />
      ),
    })),
  ];
  if (workingHours.hasReturnGroups) {
    const schedule = workingHours.nightlyReturn;
    cards.push({
      key: 'nightlyReturn',
      schedule,
      kind: 'nightlyReturn',
      content: <NightlyReturnCard />,
    });
  }
  for (const change of workingHours.afterHoursRooms.length > 0 ? HOURS_CHANGES : []) {
    const schedule = getHoursSchedule(workingHours.hours, change);
    cards.push({
      key: change,
      schedule,
      kind: change,
      content: <HoursChangeCard change={change} />,
    });
  }
  for (const card of OUTDOOR_CARDS.filter(({ method }) => outdoor.listRooms(method).length > 0)) {
    cards.push({ ...card, content: <OutdoorChangeCard card={card} /> });
  }
  const minutes = new Map(
    cards.map(({ key, schedule }) => [key, getSortMinute(data.zone, schedule, monthIndex)]),
  );
  cards.sort((first, second) => (minutes.get(first.key) ?? 0) - (minutes.get(second.key) ?? 0));
  const zoneRows = (
    <RowGroup>
      <WorkingHoursRow />
      {data.zone.location && <LocationRow />}
    </RowGroup>
  );
  const newTimerButton = <Button label="New timer" icon={Plus} onPress={openNewTimer} />;

  if (cards.length === 0) {
    if (!hasGroups) return <NoGroupsScreen {...chrome} drawing="timers" message={EXPLANATION} />;
    return (
      <Screen {...chrome} bottomActions={newTimerButton}>
        <ClockQuestion />
        <LostClockNotice />
        <UnsavedNotice />
        {data.zone.location && <DayTimeline items={cards} />}
        <EmptyState drawing="timers" title="No timers yet" message={EXPLANATION} />
        {zoneRows}
        <ManualClockChangeNotice />
        <PowerCutNotice />
      </Screen>
    );
  }
  return (
    <>
      <ListScreen
        {...chrome}
        subtitle="Timers run in the lights, without this phone."
        width={columnCount > 1 ? 'wide' : 'readable'}
        header={
          <>
            <ConnectionBanner />
            <ClockQuestion />
            <LostClockNotice />
            <OtherTimeZoneRow />
            <StoringNotice fallback={<UnsavedNotice />} />
            <UpdateCard />
            <DayTimeline items={cards} />
          </>
        }
        items={cards}
        columnCount={columnCount > 1 ? columnCount : undefined}
        getKey={({ key }) => key}
        renderItem={({ key, content }, position) =>
          columnCount > 1 ? (
            <Card key={key} style={styles.tile}>
              {content}
            </Card>
          ) : (
            <RowSurface key={key} position={position}>
              {content}
            </RowSurface>
          )
        }
        bottomActions={timers.list.length === 0 ? newTimerButton : undefined}
        footer={
          <>
            {zoneRows}
            <ManualClockChangeNotice />
            <PowerCutNotice />
          </>
        }
      />
      {capacitySheet}
    </>
  );
});

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: 0 },
});
