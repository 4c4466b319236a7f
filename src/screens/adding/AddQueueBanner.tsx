import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatCount, joinDetails } from '../../domain/labels';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/rows/Row';
import { TONE_ICONS } from '../../ui/status/Banner';
import { ProgressRing } from '../../ui/status/ProgressRing';
import { useZoneSession } from '../common/storeHooks';
import { useOpenScreen } from '../common/useZonePath';

/** The way back to a queue that goes on, or has failed, while another screen shows. */
export const AddQueueBanner = observer(function AddQueueBanner(): ReactElement | null {
  const { active, failed, remaining, needsCode } = useZoneSession().addQueue.counts;
  const openScreen = useOpenScreen();
  const openQueue = (): void => openScreen('adding');
  if (remaining + needsCode > 0) {
    const totalCount = active + failed + remaining + needsCode;
    return (
      <Row
        position="only"
        title="Adding devices"
        subtitle={joinDetails(
          `${active} of ${totalCount} done`,
          failed > 0 && `${failed} failed`,
          needsCode > 0 && `${needsCode} waiting for you`,
        )}
        subtitleTone={failed > 0 ? 'danger' : 'neutral'}
        leading={<ProgressRing label="Progress" size={40} progress={active / totalCount} />}
        onPress={openQueue}
      />
    );
  }
  if (failed === 0) return null;
  return (
    <Row
      position="only"
      title={`${formatCount(failed, 'device')} not added`}
      subtitle="See why, and try again"
      leading={<IconTile icon={TONE_ICONS.danger} tone="danger" />}
      onPress={openQueue}
    />
  );
});
