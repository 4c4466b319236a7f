import type { ReactElement } from 'react';
import type { LightLimitations } from '../../domain/automation/lightAbilities';
import { Banner } from '../../ui/Banner';
import { describeLimitations, type AutomationFeature } from './describeLimitations';

interface LimitationsBannerProps {
  limitations: LightLimitations;
  feature: AutomationFeature;
}

export function LimitationsBanner({
  limitations,
  feature,
}: LimitationsBannerProps): ReactElement | null {
  const sentences = describeLimitations(limitations, feature);
  return sentences.length > 0 ? <Banner tone="warning" message={sentences.join('\n')} /> : null;
}
