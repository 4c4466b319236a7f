import { useState, type ReactElement } from 'react';
import { listEditedRoomIds, type ProfileEdit } from '../../domain/profiles/previewProfileEdit';
import type { RoomDescription, RoomProfile } from '../../domain/records/schemas';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { ProfilePreviewSheet } from './ProfilePreviewSheet';

interface ProfileEditor {
  /** Opens the preview. An edit that concerns no room is stored at once. */
  requestEdit: (edit: ProfileEdit) => void;
  saveProfile: (profile: RoomProfile, fields: Partial<RoomDescription>) => void;
  /** Within a sheet, render it among that sheet's children. */
  previewSheet: ReactElement | null;
}

export function useProfileEdit(onSaved: () => void = () => undefined): ProfileEditor {
  const { profiles, data } = useZoneSession();
  const { runAction } = useAction();
  const [pending, setPending] = useState<ProfileEdit | null>(null);

  const requestEdit = (edit: ProfileEdit): void => {
    if (listEditedRoomIds(data, edit).length > 0) return setPending(edit);
    void runAction(() => {
      profiles.commit(edit);
      onSaved();
    });
  };
  return {
    requestEdit,
    saveProfile: (profile, fields) =>
      requestEdit({ type: 'edit', profileId: profile.id, draft: { ...profile, ...fields } }),
    previewSheet: pending && (
      <ProfilePreviewSheet edit={pending} onSaved={onSaved} onClose={() => setPending(null)} />
    ),
  };
}
