import { useEffect, useState } from 'react';
import type { ProfileEdit, ProfilePreview } from '../../domain/profiles/previewProfileEdit';
import { runSteps, runWhile, type Steps } from '../../runtime/steps';
import type { StoringEstimate } from '../../stores/StoringStore';
import type { ZoneSession } from '../../stores/ZoneSession';
import { useZoneSession } from '../common/storeHooks';

interface PreviewResult {
  preview?: ProfilePreview;
  estimate?: StoringEstimate | null;
  error?: unknown;
}

function* previewEdit({ profiles, storing }: ZoneSession, edit: ProfileEdit): Steps<PreviewResult> {
  const preview = yield* profiles.preview(edit);
  const roomIds = preview.rooms.map(({ roomId }) => roomId);
  return { preview, estimate: yield* storing.estimateGroups(preview.data, roomIds) };
}

/** Empty until the preview is ready. A new `edit` object starts it again. */
export function useProfilePreview(edit: ProfileEdit): PreviewResult {
  const session = useZoneSession();
  const [latest, setLatest] = useState<{ edit: ProfileEdit; result: PreviewResult }>();
  useEffect(() => {
    let isCurrent = true;
    const steps = runWhile(previewEdit(session, edit), () => isCurrent);
    runSteps(session.context.clock, steps).then(
      (result) => result && setLatest({ edit, result }),
      (error: unknown) => setLatest({ edit, result: { error } }),
    );
    return () => {
      isCurrent = false;
    };
  }, [session, edit]);
  return latest?.edit === edit ? latest.result : {};
}
