import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Timer from 'lucide-react-native/icons/timer';
import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactElement } from 'react';
import type { SyncCounts } from '../../commissioning/sync/syncProgress';
import { formatCount, formatList, joinDetails } from '../../domain/labels';
import type { UpdateOffer } from '../../stores/ZoneUpdateStore';
import { Button } from '../../ui/inputs/Button';
import { Row } from '../../ui/rows/Row';
import { navigateBack } from '../../ui/screen/ScreenFrame';
import { createSection, SectionListScreen } from '../../ui/screen/SectionListScreen';
import { EmptyState } from '../../ui/status/EmptyState';
import { StatusLine } from '../../ui/status/StatusLine';
import { ProgressCard, SummaryCard, ToneBadge } from '../../ui/status/SummaryCard';
import { Text } from '../../ui/Text';
import { describeDuration } from '../common/formatting';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useKeepScreenAwake } from '../common/useKeepScreenAwake';
import { useOpenScreen } from '../common/useZonePath';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { ConnectionChip } from '../connection/ConnectionChip';
import { ComparisonGate } from '../syncStatus/ComparisonGate';
import { EFFECT_TEXTS } from './updateTexts';

const TITLE = 'Update';
const MAX_ROOM_NAME_COUNT = 8;

function OfferCard({ offer }: { offer: UpdateOffer }): ReactElement {
  return (
    <SummaryCard
      figure={<ToneBadge icon={CircleArrowUp} tone="neutral" />}
      title={`${formatCount(offer.deviceIds.length, 'device')} to update`}
      message="Your settings, scenes, timers and buttons are kept."
    >
      <StatusLine icon={Timer} tone="neutral" text={`Takes ${describeDuration(offer.durationS)}`} />
      {offer.changesLights && (
        <StatusLine icon={Lightbulb} tone="warning" text="The lights change for a while" />
      )}
    </SummaryCard>
  );
}

function UpdateProgress({ counts }: { counts: SyncCounts }): ReactElement {
  const { total, saved, waiting } = counts;
  if (saved === total) {
    return (
      <SummaryCard
        figure={<ToneBadge tone="success" />}
        title={`${formatCount(total, 'device')} updated`}
        message="If other phones have this zone, export it to them so that they don’t update it again."
      />
    );
  }
  const ring = { label: 'Devices updated', count: saved, total };
  if (waiting + counts.outdated + counts.comparing === 0) {
    return (
      <ProgressCard
        {...ring}
        color="warning"
        title={`${formatCount(total - saved, 'device')} not updated yet`}
        message="The app keeps trying while it’s connected. Sync status says what is wrong."
      />
    );
  }
  return (
    <ProgressCard
      {...ring}
      title="Updating…"
      message="Stay in range. If you leave, it continues when the app next connects."
    />
  );
}

const Update = observer(function Update(): ReactElement {
  const { update, sync, data, connectionState } = useZoneSession();
  const { runAction } = useAction();
  const openScreen = useOpenScreen();
  const [startedOffer, setStartedOffer] = useState<UpdateOffer | null>(null);
  const presentOffer = useMemo(() => computed(() => update.createOffer()), [update]);
  const offer = startedOffer ?? presentOffer.get();
  const counts = startedOffer && sync.countDevices(startedOffer.deviceIds);
  const isRunning = counts !== null && counts.waiting + counts.outdated + counts.comparing > 0;
  const isUpToDate = offer.deviceIds.length === 0;
  useKeepScreenAwake(isRunning);

  const startUpdate = (): void => {
    update.start();
    setStartedOffer(offer);
  };
  const renderButton = (): ReactElement => {
    if (counts === null && !isUpToDate) {
      return (
        <Button
          label={`Update ${formatCount(offer.deviceIds.length, 'device')}`}
          isDisabled={connectionState !== 'connected'}
          onPress={() => void runAction(startUpdate)}
        />
      );
    }
    if (counts !== null && counts.saved < counts.total) {
      const variant = isRunning ? 'secondary' : 'primary';
      return <Button label="Sync status" variant={variant} onPress={() => openScreen('sync')} />;
    }
    return <Button label="Done" onPress={navigateBack} />;
  };
  const effectSection = createSection({
    title: 'What changes',
    items: offer.effects,
    getKey: ({ effect }) => effect,
    renderRow: ({ effect, deviceCount, roomNames }, position) => {
      const texts = EFFECT_TEXTS[effect];
      const scope = joinDetails(
        formatList(roomNames, MAX_ROOM_NAME_COUNT),
        formatCount(deviceCount, 'device'),
      );
      return (
        <Row
          {...texts}
          accessibilityLabel={`${texts.title}. ${texts.subtitle} ${scope}`}
          footer={<Text variant="label">{scope}</Text>}
          position={position}
        />
      );
    },
  });

  return (
    <SectionListScreen
      title={TITLE}
      subtitle={data.zone.name}
      headerActions={<ConnectionChip />}
      header={
        !isUpToDate && (
          <>
            {counts ? <UpdateProgress counts={counts} /> : <OfferCard offer={offer} />}
            <ConnectionBanner />
          </>
        )
      }
      sections={[effectSection]}
      footer={
        isUpToDate && (
          <EmptyState
            drawing="allGood"
            title="No update to start"
            message={
              sync.counts.saved < sync.counts.total
                ? 'Sync status shows what is still being sent.'
                : 'Every device is up to date.'
            }
          />
        )
      }
      bottomActions={renderButton()}
    />
  );
});

export function UpdateScreen(): ReactElement {
  return (
    <ComparisonGate title={TITLE}>
      <Update />
    </ComparisonGate>
  );
}
