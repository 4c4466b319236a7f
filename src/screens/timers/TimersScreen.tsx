import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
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
import { ClockQuestion } from '../timeZone/ClockQuestion';
import { OtherTimeZoneRow } from '../timeZone/TimeZoneRow';
import { UpdateCard } from '../update/UpdateNotices';
import { useZoneTabChrome } from '../zoneHome/useZoneTabChrome';
import { TimerCard } from './TimerCard';
import { LostClockNotice, ManualClockChangeNotice, NightlyReturnNotice } from './TimerNotices';

const MIN_CARD_WIDTH = 350;
const MAX_COLUMN_COUNT = 3;
const EXPLANATION =
  'A timer switches a group or recalls a scene. It runs in the lights, without this phone.';

export const TimersScreen = observer(function TimersScreen(): ReactElement {
  const { timers, data } = useZoneSession();
  const openScreen = useOpenScreen();
  const columnCount = useColumnCount(MIN_CARD_WIDTH, MAX_COLUMN_COUNT);
  const { runEdit, capacitySheet } = useProgramEdit();
  const hasGroups = data.groups.size > 0;
  const openNewTimer = (): void => openScreen('timers', NEW_RECORD_ID);
  const chrome = useZoneTabChrome(
    hasGroups && <IconButton icon={Plus} label="Add timer" onPress={openNewTimer} />,
  );

  if (timers.list.length === 0) {
    if (!hasGroups) return <NoGroupsScreen {...chrome} drawing="timers" message={EXPLANATION} />;
    return (
      <Screen
        {...chrome}
        bottomActions={<Button label="New timer" icon={Plus} onPress={openNewTimer} />}
      >
        <ClockQuestion />
        <LostClockNotice />
        <EmptyState drawing="timers" title="No timers yet" message={EXPLANATION} />
        <ManualClockChangeNotice />
        <NightlyReturnNotice />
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
            <StoringNotice />
            <UpdateCard />
          </>
        }
        items={timers.list}
        columnCount={columnCount}
        getKey={(timer) => timer.id}
        renderItem={(timer) => (
          <TimerCard
            key={timer.id}
            timer={timer}
            onEnabledChange={(enabled) => runEdit(() => timers.edit(timer.id, { enabled }))}
          />
        )}
        footer={
          <>
            <ManualClockChangeNotice />
            <NightlyReturnNotice />
          </>
        }
      />
      {capacitySheet}
    </>
  );
});
