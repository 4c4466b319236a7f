import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Row } from '../../ui/rows/Row';
import { ProgressRing } from '../../ui/status/ProgressRing';
import { useZoneSession } from '../common/storeHooks';
import { useOpenScreen } from '../common/useZonePath';

/** The way back to a queue that goes on while another screen shows. */
export const AddQueueBanner = observer(function AddQueueBanner(): ReactElement | null {
  const { total, remaining } = useZoneSession().addQueue.counts;
  const openScreen = useOpenScreen();
  if (remaining === 0) return null;
  const finishedCount = total - remaining;
  return (
    <Row
      position="only"
      title="Adding devices"
      subtitle={`${finishedCount} of ${total} done`}
      leading={<ProgressRing label="Progress" size={40} progress={finishedCount / total} />}
      onPress={() => openScreen('adding')}
    />
  );
});
