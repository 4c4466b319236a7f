import Briefcase from 'lucide-react-native/icons/briefcase-business';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import type { Group } from '../../domain/records/schemas';
import { summarizeAfterHours } from '../../domain/sensorBehaviour';
import { StatusLine } from '../../ui/status/StatusLine';
import type { Period } from './usePeriod';

/** Names the settings that hold now, and sums up the others. */
export function PeriodLine({ room, period }: { room: Group; period: Period }): ReactElement {
  const text =
    period === 'working'
      ? `Working hours now · later ${summarizeAfterHours(room.afterHours ?? room)}`
      : `After hours now · later ${summarizeAfterHours(room)}`;
  return <StatusLine icon={period === 'working' ? Briefcase : Moon} tone="neutral" text={text} />;
}
