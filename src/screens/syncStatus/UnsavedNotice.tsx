import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/rows/Row';
import { TONE_ICONS } from '../../ui/status/Banner';
import { useZoneSession } from '../common/storeHooks';
import { useLastingCondition } from '../common/useLastingCondition';
import { useOpenScreen } from '../common/useZonePath';
import { describeTuning } from './describeSync';
import { useUnsavedText } from './useUnsavedText';

const TuningNotice = observer(function TuningNotice(): ReactElement | null {
  const openScreen = useOpenScreen();
  const { stage } = useZoneSession().tuner;
  if (!useLastingCondition(stage !== null)) return null;
  const { icon, title, hint } = describeTuning(stage);
  return (
    <Row
      position="only"
      leading={<IconTile icon={icon} />}
      title={title}
      subtitle={hint}
      onPress={() => openScreen('sync')}
    />
  );
});

/** Leads a tab to the devices with unsaved changes. `AddQueueBanner` tells of those in the queue. */
export const UnsavedNotice = observer(function UnsavedNotice(): ReactElement {
  const { sync, addQueue } = useZoneSession();
  const openScreen = useOpenScreen();
  const { remaining, needsCode, failed: addFailedCount } = addQueue.counts;
  const waiting = sync.counts.waiting - remaining - needsCode;
  const failed = sync.counts.failed - addFailedCount;
  const title = useUnsavedText({ waiting, failed });
  if (title === '') return <TuningNotice />;
  return (
    <Row
      position="only"
      leading={
        failed > 0 ? (
          <IconTile icon={TONE_ICONS.danger} tone="danger" />
        ) : (
          <IconTile icon={RefreshCw} tone="warning" />
        )
      }
      title={title}
      subtitle={
        failed > 0 ? 'See why, and what to do' : 'What you changed or deleted still runs as before'
      }
      onPress={() => openScreen('sync')}
    />
  );
});
