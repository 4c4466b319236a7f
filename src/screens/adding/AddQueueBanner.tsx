import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { joinDetails } from '../../domain/labels';
import { Row } from '../../ui/rows/Row';
import { ProgressRing } from '../../ui/status/ProgressRing';
import { useZoneSession } from '../common/storeHooks';
import { useOpenScreen } from '../common/useZonePath';

/** The way back to a queue that goes on while another screen shows. */
export const AddQueueBanner = observer(function AddQueueBanner(): ReactElement | null {
  const { total, remaining, needsCode } = useZoneSession().addQueue.counts;
  const openScreen = useOpenScreen();
  if (remaining + needsCode === 0) return null;
  const finishedCount = total - remaining - needsCode;
  return (
    <Row
      position="only"
      title="Adding devices"
      subtitle={joinDetails(
        `${finishedCount} of ${total} done`,
        needsCode > 0 && `${needsCode} waiting for you`,
      )}
      leading={<ProgressRing label="Progress" size={40} progress={finishedCount / total} />}
      onPress={() => openScreen('adding')}
    />
  );
});
