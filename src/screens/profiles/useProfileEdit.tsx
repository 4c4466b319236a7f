import { useState, type ReactElement } from 'react';
import type { ProfileEdit } from '../../domain/profiles/previewProfileEdit';
import type { RoomDescription, RoomProfile } from '../../domain/records/schemas';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { type PendingEdit, ProfilePreviewSheet } from './ProfilePreviewSheet';

interface ProfileEditor {
  /** Opens the preview. An edit that concerns no room is stored at once. */
  requestEdit: (edit: ProfileEdit) => void;
  saveProfile: (profile: RoomProfile, fields: Partial<RoomDescription>) => void;
  /** Within a sheet, render it among that sheet's children. */
  previewSheet: ReactElement | null;
}

export function useProfileEdit(onSaved: () => void = () => undefined): ProfileEditor {
  const { profiles, storing } = useZoneSession();
  const { runAction } = useAction();
  const [pending, setPending] = useState<PendingEdit | null>(null);

  const requestEdit = (edit: ProfileEdit): void =>
    void runAction(() => {
      const preview = profiles.preview(edit);
      if (preview.rooms.length + preview.refusals.length > 0) {
        const estimate = storing.estimateEdit({ type: 'changes', changes: preview.changes });
        return setPending({ edit, preview, estimate });
      }
      profiles.commit(edit, preview);
      onSaved();
    });
  return {
    requestEdit,
    saveProfile: (profile, fields) =>
      requestEdit({ type: 'edit', profileId: profile.id, draft: { ...profile, ...fields } }),
    previewSheet: pending && (
      <ProfilePreviewSheet {...pending} onSaved={onSaved} onClose={() => setPending(null)} />
    ),
  };
}
