import type { ReactElement } from 'react';
import type { LightLimitations } from '../../domain/devices/lightCapabilities';
import { Icon } from '../../ui/Icon';
import { Card } from '../../ui/rows/Card';
import { HStack } from '../../ui/Stack';
import { TONE_ICONS } from '../../ui/status/Banner';
import { Text } from '../../ui/Text';
import { describeLimitations, type ProgramFeature } from './describeLimitations';

/** The sentences of `describeLimitations`, for use inside a `Card`. */
export function LimitationLines({ sentences }: { sentences: string[] }): ReactElement[] {
  return sentences.map((sentence) => (
    <HStack key={sentence} gap="sm" align="flex-start">
      <Icon source={TONE_ICONS.warning} size={18} color="warning" />
      <Text variant="secondary" color="textPrimary" style={{ flex: 1 }}>
        {sentence}
      </Text>
    </HStack>
  ));
}

interface LimitationsBannerProps {
  limitations: LightLimitations;
  feature: ProgramFeature;
}

export function LimitationsBanner({
  limitations,
  feature,
}: LimitationsBannerProps): ReactElement | null {
  const sentences = describeLimitations(limitations, feature);
  if (sentences.length === 0) return null;
  return (
    <Card aria-live="polite">
      <LimitationLines sentences={sentences} />
    </Card>
  );
}
