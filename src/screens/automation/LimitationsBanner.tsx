import type { ReactElement } from 'react';
import type { LightLimitations } from '../../domain/automation/lightAbilities';
import { TONE_ICONS } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { StatusLine } from '../../ui/StatusLine';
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
  if (sentences.length === 0) return null;
  return (
    <Card aria-live="polite">
      {sentences.map((text) => (
        <StatusLine key={text} icon={TONE_ICONS.warning} tone="warning" text={text} />
      ))}
    </Card>
  );
}
