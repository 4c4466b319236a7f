import type { ReactElement } from 'react';
import type { LightLimitations } from '../../domain/devices/lightCapabilities';
import { Card } from '../../ui/rows/Card';
import { describeLimitations, type ProgramFeature } from './describeLimitations';
import { LimitationLines } from './LimitationLines';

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
