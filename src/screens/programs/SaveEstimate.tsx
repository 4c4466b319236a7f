import { useDeferredValue, useMemo, type ReactElement } from 'react';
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
  // As text, so that only a changed draft is planned again. Deferred, so that a drag stays smooth.
  const draftJson = useDeferredValue(JSON.stringify(draft));
  const estimate = useMemo(
    () => storing.estimateEdit(JSON.parse(draftJson) as EditDraft),
    [storing, draftJson],
  );
  return estimate && <Footnote>{describeEstimate(estimate)}</Footnote>;
}
