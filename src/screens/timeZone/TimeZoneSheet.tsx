import Smartphone from 'lucide-react-native/icons/smartphone';
import { observer } from 'mobx-react-lite';
import { useMemo, type ReactElement } from 'react';
import { getCurrentTimeZoneId } from '../../domain/programs/timeZone';
import { OptionSheet, type SheetOption } from '../../ui/overlays/OptionSheet';
import { useToast } from '../../ui/overlays/overlayContext';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { getTimeZoneName } from './describeTimeZone';
import TIME_ZONE_DESCRIPTIONS from './timeZones.json';

const DESCRIPTIONS = new Map(
  Object.entries(TIME_ZONE_DESCRIPTIONS).map(([id, text]) => [getCurrentTimeZoneId(id), text]),
);

function createOption(id: string): SheetOption<string> {
  const description = DESCRIPTIONS.get(id);
  return {
    value: id,
    label: getTimeZoneName(id),
    description,
    keywords: `${id} ${description ?? ''}`,
  };
}

/** The zone's and the phone's time zones, and then all others by city. */
function listOptions(
  selectedId: string | undefined,
  phoneId: string | undefined,
): SheetOption<string>[] {
  const firstIds = [...new Set([selectedId, phoneId])].filter((id) => id !== undefined);
  const others = [...DESCRIPTIONS.keys()].filter((id) => !firstIds.includes(id)).map(createOption);
  return [
    ...firstIds
      .map(createOption)
      .map((option) =>
        option.value === phoneId
          ? { ...option, icon: Smartphone, description: 'This phone’s time zone' }
          : option,
      ),
    ...others.sort((first, second) => (first.label < second.label ? -1 : 1)),
  ];
}

export const TimeZoneSheet = observer(function TimeZoneSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const session = useZoneSession();
  const { hasTimeZone, timeZone, phoneTimeZone } = session.timers;
  const { runAction } = useAction();
  const showToast = useToast();
  const selectedId = hasTimeZone ? getCurrentTimeZoneId(timeZone.id) : undefined;
  const phoneId = phoneTimeZone ? getCurrentTimeZoneId(phoneTimeZone.id) : undefined;
  const options = useMemo(() => listOptions(selectedId, phoneId), [selectedId, phoneId]);

  const selectTimeZone = (id: string): void => {
    if (id === selectedId) return;
    if (!session.timers.setTimeZone(id)) {
      const message =
        'This phone doesn’t know that time zone. Choose a nearby city with the same time.';
      return showToast({ tone: 'danger', message });
    }
    const isConnected = session.connectionState === 'connected';
    showToast({
      message: isConnected
        ? 'Setting the lights’ clocks…'
        : 'The lights get the new time when the app connects.',
    });
  };
  return (
    <OptionSheet
      title="Time zone"
      subtitle="The lights’ country or nearest city"
      options={options}
      selectedValue={selectedId}
      onSelect={(id) => void runAction(() => selectTimeZone(id))}
      onClose={onClose}
    />
  );
});
