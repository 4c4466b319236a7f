import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { listTimerGroupIds, type TimerDraft } from '../../domain/edits/timerEdits';
import { getMonths, limitToMonths } from '../../domain/programs/months';
import type { Timer } from '../../domain/records/schemas';
import { listChangedFields } from '../../domain/records/stamps';
import { describeTimerTime } from '../../domain/timerLabels';
import type { ZoneSession } from '../../stores/ZoneSession';
import { playSuccessHaptic } from '../../ui/haptics';
import { Button } from '../../ui/inputs/Button';
import { IconButton } from '../../ui/inputs/IconButton';
import { Toggle } from '../../ui/inputs/Toggle';
import { useConfirmation } from '../../ui/overlays/overlayContext';
import { Footnote, SectionHeader } from '../../ui/rows/SectionHeader';
import { Screen } from '../../ui/screen/Screen';
import { TwoColumns } from '../../ui/screen/TwoColumns';
import { InvalidFieldCountContext, useFieldValidity } from '../../ui/values/fieldValidity';
import { DeletedScreen } from '../common/DeletedScreen';
import { useClockTimeFormat } from '../common/formatting';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useLeaveConfirmation } from '../common/useLeaveConfirmation';
import { LimitationsBanner } from '../programs/LimitationsBanner';
import { NEW_RECORD_ID } from '../programs/newRecordId';
import { SaveEstimate } from '../programs/SaveEstimate';
import { useProgramEdit } from '../programs/useProgramEdit';
import { OtherTimeZoneRow } from '../timeZone/TimeZoneRow';
import { UpdateWarning } from '../update/UpdateNotices';
import { describeSensorEffect, MONDAY_TO_FRIDAY, TIMER_FEATURES } from './describeTimer';
import { MonthsRow } from './MonthsRow';
import { SunTimesCard } from './SunTimesCard';
import { TimerSavedStatus } from './TimerCard';
import { suggestTarget, TimerTargetFields } from './TimerTargetFields';
import { TimerTimeFields } from './TimerTimeFields';
import { TimerWarnings } from './TimerWarnings';
import { WeekdayPicker } from './Weekdays';

function suggestTimer(session: ZoneSession): TimerDraft {
  const target = suggestTarget(session, session.scenes.list.length > 0 ? 'recall' : 'on');
  return { time: '07:00', weekdays: MONDAY_TO_FRIDAY, enabled: true, ...target };
}

/** Creates a timer when `timer` is undefined. */
const TimerEditor = observer(function TimerEditor({ timer }: { timer?: Timer }): ReactElement {
  const session = useZoneSession();
  const { timers, groups, data } = session;
  const timeFormat = useClockTimeFormat();
  const requestConfirmation = useConfirmation();
  const { runAction } = useAction();
  const { runEdit, capacitySheet } = useProgramEdit();
  const [areFieldsValid, changeInvalidFieldCount] = useFieldValidity();
  const [edits, setEdits] = useState<Partial<TimerDraft>>({});

  const original = timer ?? suggestTimer(session);
  const draft = { ...original, ...edits };
  const updateDraft = (fields: Partial<TimerDraft>): void => setEdits({ ...edits, ...fields });
  const hasEdits = listChangedFields(original, draft).length > 0;
  const lacksLocation = draft.sun !== undefined && data.zone.location === undefined;
  const isComplete = draft.weekdays !== 0 && timers.hasTarget(draft) && !lacksLocation;
  const sensorEffect = describeSensorEffect(data, draft, (id) => groups.hasMotionSources(id));
  const leaveScreen = useLeaveConfirmation(hasEdits || !areFieldsValid);

  const saveTimer = (): void => {
    if (!runEdit(() => (timer ? timers.edit(timer.id, edits) : timers.create(draft)))) return;
    playSuccessHaptic();
    leaveScreen();
  };
  const confirmDeletion = async ({ id, time, sun }: Timer): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: `Delete the ${describeTimerTime({ time, sun }, timeFormat.formatValue).toLowerCase()} timer?`,
      message: 'Each light stops running it as soon as the app reaches that light.',
      confirmLabel: 'Delete timer',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const successMessage = 'Deleted the timer.';
    if (await runAction(() => timers.delete(id), { successMessage })) leaveScreen();
  };

  return (
    <InvalidFieldCountContext value={changeInvalidFieldCount}>
      <Screen
        title={timer ? 'Edit timer' : 'New timer'}
        width="wide"
        titleAccessory={
          <Toggle
            label="Timer enabled"
            value={draft.enabled}
            onChange={(enabled) => updateDraft({ enabled })}
          />
        }
        headerActions={
          timer && (
            <IconButton
              icon={Trash}
              label="Delete timer"
              onPress={() => void confirmDeletion(timer)}
            />
          )
        }
        bottomActions={
          <>
            {isComplete && (hasEdits || !timer) && (
              <SaveEstimate draft={{ type: 'timer', id: timer?.id, timer: draft }} />
            )}
            <Button
              label="Save"
              isDisabled={!isComplete || !areFieldsValid || (timer !== undefined && !hasEdits)}
              onPress={saveTimer}
            />
          </>
        }
      >
        <TwoColumns
          first={
            <>
              <SectionHeader title="When" />
              <TimerTimeFields timer={draft} onChange={updateDraft} />
              <WeekdayPicker
                weekdays={draft.weekdays}
                onChange={(weekdays) => updateDraft({ weekdays })}
              />
              <OtherTimeZoneRow />
            </>
          }
          second={
            <>
              <SectionHeader title="What happens" />
              <TimerTargetFields target={draft} onChange={updateDraft} />
              <UpdateWarning groupIds={listTimerGroupIds(data, draft)} />
              <LimitationsBanner
                limitations={timers.getLimitations(draft)}
                feature={TIMER_FEATURES[draft.action]}
              />
              <TimerWarnings timer={draft} />
              {sensorEffect !== null && <Footnote>{sensorEffect}</Footnote>}
              <SectionHeader title="Through the year" />
              <MonthsRow
                months={getMonths(draft)}
                onChange={(months) => updateDraft({ months: limitToMonths(months).months })}
              />
              {draft.sun && <SunTimesCard rule={{ ...draft.sun, months: draft.months }} />}
              {timer && !hasEdits && <TimerSavedStatus timer={timer} />}
            </>
          }
        />
      </Screen>
      {capacitySheet}
    </InvalidFieldCountContext>
  );
});

export const TimerEditorScreen = observer(function TimerEditorScreen(): ReactElement {
  const { timerId } = useLocalSearchParams<{ timerId: string }>();
  const timer = useZoneSession().data.timers.get(timerId);
  if (!timer && timerId !== NEW_RECORD_ID) return <DeletedScreen itemName="timer" />;
  return <TimerEditor timer={timer} />;
});
