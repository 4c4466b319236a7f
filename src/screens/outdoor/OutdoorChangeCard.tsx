import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { EVERY_DAY } from '../../domain/programs/localTime';
import { PHOTOCELL_RETURN_TIME } from '../../domain/programs/outdoorProgram';
import { Text } from '../../ui/Text';
import { SavedStatus } from '../common/SavedStatus';
import { useZoneSession } from '../common/storeHooks';
import { useOpenScreen } from '../common/useZonePath';
import { type Schedule, ScheduleCard } from '../timers/ScheduleCard';
import { summarizeGroupNames } from '../workingHours/describeReturn';

const NOON: Schedule = { time: PHOTOCELL_RETURN_TIME, weekdays: EVERY_DAY, enabled: true };

/** `noon` is the recall that returns the rooms with a light sensor to it. */
export const OUTDOOR_CARDS = [
  {
    key: 'dusk',
    method: 'sun',
    kind: 'dusk',
    schedule: { ...NOON, sun: { event: 'sunset', offsetMinutes: 0 } },
    action: 'on',
  },
  {
    key: 'dawn',
    method: 'sun',
    kind: 'dawn',
    schedule: { ...NOON, sun: { event: 'sunrise', offsetMinutes: 0 } },
    action: 'off',
  },
  {
    key: 'noon',
    method: 'lightSensor',
    kind: 'nightlyReturn',
    schedule: NOON,
    action: 'back to the light sensor',
  },
] as const;

export const OutdoorChangeCard = observer(function OutdoorChangeCard({
  card,
}: {
  card: (typeof OUTDOOR_CARDS)[number];
}): ReactElement {
  const { outdoor } = useZoneSession();
  const openScreen = useOpenScreen();
  const { key: change, method, kind, schedule, action } = card;
  const rooms = outdoor.listRooms(method);
  return (
    <ScheduleCard
      schedule={schedule}
      kind={kind}
      action={`${summarizeGroupNames(rooms)} ${action}`}
      onPress={() => rooms[0] && openScreen('groups', rooms[0].id, 'sensors')}
    >
      <SavedStatus counts={outdoor.getSavedCounts(rooms, change === 'noon' ? undefined : change)} />
      {change === 'noon' && <Text variant="secondary">Ends an off timer or a manual change.</Text>}
    </ScheduleCard>
  );
});
