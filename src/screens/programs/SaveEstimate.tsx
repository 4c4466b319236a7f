import { compareStructural } from 'mobx';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { formatCount } from '../../domain/labels';
import type { EditDraft, StoringEstimate } from '../../stores/StoringStore';
import { Footnote } from '../../ui/rows/SectionHeader';
import { describeDuration } from '../common/formatting';
import { useZoneSession } from '../common/storeHooks';

export function describeEstimate({ lightCount, durationS }: StoringEstimate): string {
  return `Saving takes ${describeDuration(durationS)}, and ${formatCount(lightCount, 'light')} will change meanwhile.`;
}

/** Goes above a Save button. Says what saving `draft` does to the lights, if it stores scenes. */
export function SaveEstimate({ draft }: { draft: EditDraft }): ReactElement | null {
  const { storing } = useZoneSession();
  // Only a changed draft is planned again. It is deferred, so that a drag stays smooth.
  const [latestDraft, setLatestDraft] = useState(draft);
  if (!compareStructural(latestDraft, draft)) setLatestDraft(draft);
  const deferredDraft = useDeferredValue(latestDraft);
  const estimate = useMemo(() => storing.estimateEdit(deferredDraft), [storing, deferredDraft]);
  return estimate && <Footnote>{describeEstimate(estimate)}</Footnote>;
}
