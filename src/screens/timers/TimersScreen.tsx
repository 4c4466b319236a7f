import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { Fragment, type ReactElement } from 'react';
import { Button } from '../../ui/inputs/Button';
import { IconButton } from '../../ui/inputs/IconButton';
import { ListScreen } from '../../ui/screen/ListScreen';
import { Screen } from '../../ui/screen/Screen';
import { useColumnCount } from '../../ui/screen/tileGrid';
import { EmptyState } from '../../ui/status/EmptyState';
import { useZoneSession } from '../common/storeHooks';
import { useOpenScreen } from '../common/useZonePath';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { NEW_RECORD_ID } from '../programs/newRecordId';
import { NoGroupsScreen } from '../programs/NoGroupsScreen';
import { StoringNotice } from '../programs/StoringNotice';
import { useProgramEdit } from '../programs/useProgramEdit';
import { UnsavedNotice } from '../syncStatus/UnsavedNotice';
import { ClockQuestion } from '../timeZone/ClockQuestion';
import { OtherTimeZoneRow } from '../timeZone/TimeZoneRow';
import { UpdateCard } from '../update/UpdateNotices';
import { NightlyReturnCard } from '../workingHours/NightlyReturnCard';
import { WorkingHoursRow } from '../workingHours/WorkingHoursRow';
import { useZoneTabChrome } from '../zoneHome/useZoneTabChrome';
import { CurveRecallCard } from './CurveRecallCard';
import { TimerCard } from './TimerCard';
import { LostClockNotice, ManualClockChangeNotice, PowerCutNotice } from './TimerNotices';

const MIN_CARD_WIDTH = 350;
const MAX_COLUMN_COUNT = 3;
const EXPLANATION =
  'A timer switches a group or recalls a scene. It runs in the lights, without this phone.';

interface TimedCard {
  key: string;
  time: string;
  content: ReactElement;
}

export const TimersScreen = observer(function TimersScreen(): ReactElement {
  const { timers, circadian, workingHours, data } = useZoneSession();
  const openScreen = useOpenScreen();
  const columnCount = useColumnCount(MIN_CARD_WIDTH, MAX_COLUMN_COUNT);
  const { runEdit, capacitySheet } = useProgramEdit();
  const hasGroups = data.groups.size > 0;
  const openNewTimer = (): void => openScreen('timers', NEW_RECORD_ID);
  const chrome = useZoneTabChrome(
    hasGroups && <IconButton icon={Plus} label="Add timer" onPress={openNewTimer} />,
  );

  const cards: TimedCard[] = [
    ...timers.list.map((timer) => ({
      key: timer.id,
      time: timer.time,
      content: (
        <TimerCard
          timer={timer}
          onEnabledChange={(enabled) => runEdit(() => timers.edit(timer.id, { enabled }))}
        />
      ),
    })),
    ...circadian.listStandbyRecalls().map((recalls) => ({
      key: recalls.group.id,
      time: recalls.time,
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
    const { time } = workingHours.nightlyReturn;
    cards.push({ key: 'nightlyReturn', time, content: <NightlyReturnCard /> });
  }
  cards.sort((first, second) => first.time.localeCompare(second.time));
  const newTimerButton = <Button label="New timer" icon={Plus} onPress={openNewTimer} />;

  if (cards.length === 0) {
    if (!hasGroups) return <NoGroupsScreen {...chrome} drawing="timers" message={EXPLANATION} />;
    return (
      <Screen {...chrome} bottomActions={newTimerButton}>
        <ClockQuestion />
        <LostClockNotice />
        <UnsavedNotice />
        <EmptyState drawing="timers" title="No timers yet" message={EXPLANATION} />
        <WorkingHoursRow position="only" />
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
            <WorkingHoursRow position="only" />
            <OtherTimeZoneRow />
            <StoringNotice fallback={<UnsavedNotice />} />
            <UpdateCard />
          </>
        }
        items={cards}
        columnCount={columnCount}
        getKey={({ key }) => key}
        renderItem={({ key, content }) => <Fragment key={key}>{content}</Fragment>}
        bottomActions={timers.list.length === 0 ? newTimerButton : undefined}
        footer={
          <>
            <ManualClockChangeNotice />
            <PowerCutNotice />
          </>
        }
      />
      {capacitySheet}
    </>
  );
});
