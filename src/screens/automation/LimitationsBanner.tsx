import type { ReactElement } from 'react';
import type { LightLimitations } from '../../domain/automation/lightAbilities';
import { Card } from '../../ui/Card';
import { describeLimitations, type AutomationFeature } from './describeLimitations';
import { LimitationLines } from './LimitationLines';

interface LimitationsBannerProps {
  limitations: LightLimitations;
  feature: AutomationFeature;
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
