import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { ZoneSession } from '../../stores/ZoneSession';
import { IconTile } from '../../ui/IconTile';
import { Chip } from '../../ui/inputs/Chip';
import { Row } from '../../ui/rows/Row';
import { TONE_ICONS } from '../../ui/status/Banner';
import { useZoneSession } from '../common/storeHooks';
import { useLastingCondition } from '../common/useLastingCondition';
import { useOpenScreen } from '../common/useZonePath';
import { TUNING_SUMMARY } from './describeSync';
import { useUnsavedText } from './useUnsavedText';

export const TuningNotice = observer(function TuningNotice(): ReactElement | null {
  const openScreen = useOpenScreen();
  const { stage } = useZoneSession().tuner;
  if (!useLastingCondition(stage !== null)) return null;
  const { icon, title, hint } = TUNING_SUMMARY;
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

/** Leaves out the devices in the add queue, of which `AddQueueBanner` tells. */
function countUnsavedDevices({ sync, addQueue }: ZoneSession): { waiting: number; failed: number } {
  const { remaining, needsCode, failed } = addQueue.counts;
  return {
    waiting: sync.counts.waiting - remaining - needsCode,
    failed: sync.counts.failed - failed,
  };
}

/** `UnsavedNotice` for a row of chips. */
export const UnsavedChip = observer(function UnsavedChip(): ReactElement | null {
  const openScreen = useOpenScreen();
  const { waiting, failed } = countUnsavedDevices(useZoneSession());
  const text = useUnsavedText({ waiting, failed });
  if (text === '') return null;
  const appearance =
    failed > 0
      ? ({ label: `${failed} not saved`, icon: TONE_ICONS.danger, tone: 'danger' } as const)
      : ({ label: `${waiting} waiting`, icon: RefreshCw, tone: 'warning' } as const);
  return <Chip {...appearance} accessibilityLabel={text} onPress={() => openScreen('sync')} />;
});

/** Leads a tab to the devices with unsaved changes. */
export const UnsavedNotice = observer(function UnsavedNotice(): ReactElement {
  const openScreen = useOpenScreen();
  const { waiting, failed } = countUnsavedDevices(useZoneSession());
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
