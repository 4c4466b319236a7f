import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatCount } from '../../domain/labels';
import { Card } from '../../ui/rows/Card';
import { HStack, VStack } from '../../ui/Stack';
import { Banner } from '../../ui/status/Banner';
import { ProgressRing } from '../../ui/status/ProgressRing';
import { Text } from '../../ui/Text';
import { describeDuration } from '../common/formatting';
import { useZoneSession } from '../common/storeHooks';

/** The progress of storing scenes, timers and curves in the lights of a group, or of the zone. */
export const StoringNotice = observer(function StoringNotice({
  groupId,
  fallback = null,
}: {
  groupId?: string;
  /** Shown while no light has a scene to store. */
  fallback?: ReactElement | null;
}): ReactElement | null {
  const { storing, connectionState } = useZoneSession();
  const progress = storing.getProgress(groupId);
  if (!progress) return fallback;
  const { lightCount, totalCount, durationS, canContinue } = progress;
  if (connectionState !== 'connected' || !canContinue) {
    return (
      <Banner
        tone="warning"
        title={`Saving isn’t finished in ${formatCount(lightCount, 'light')}`}
        message="Until this phone reaches them, a scene, a timer or a button can bring their old settings back."
      />
    );
  }
  const savedCount = totalCount - lightCount;
  return (
    <Card>
      <HStack>
        <ProgressRing
          label="Lights saved"
          size={60}
          progress={savedCount / totalCount}
          text={`${savedCount}/${totalCount}`}
        />
        <VStack gap="none" fill>
          <Text variant="row">Saving in the lights</Text>
          <Text variant="secondary">
            {`This takes ${describeDuration(durationS)}. Keep the app open. Each light changes, then goes back.`}
          </Text>
        </VStack>
      </HStack>
    </Card>
  );
});
