import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { getRoomPreset } from '../../domain/energy/presets';
import { formatCount, joinDetails } from '../../domain/labels';
import { listDifferingParts } from '../../domain/profiles/parts';
import type { RoomDescription, RoomType, SensorSettings } from '../../domain/records/schemas';
import { Button } from '../../ui/inputs/Button';
import { Footnote } from '../../ui/rows/SectionHeader';
import { Screen } from '../../ui/screen/Screen';
import { InvalidFieldCountContext, useFieldValidity } from '../../ui/values/fieldValidity';
import { useZoneSession } from '../common/storeHooks';
import { useLeaveConfirmation } from '../common/useLeaveConfirmation';
import { SensorSettingsForm } from '../groups/SensorSettingsForm';
import { getProfileBehaviour } from './describeProfile';
import { type ProfileProps, ProfileRoute } from './ProfileRoute';
import { useProfileEdit } from './useProfileEdit';

const ProfileSettingsEditor = observer(function ProfileSettingsEditor({
  profile,
}: ProfileProps): ReactElement {
  const { profiles, data } = useZoneSession();
  const [areFieldsValid, changeInvalidFieldCount] = useFieldValidity();
  // Only edited fields are kept and saved, so a co-worker's change to another field survives.
  const [edits, setEdits] = useState<Partial<RoomDescription>>({});
  const draft = { ...profile, ...edits };
  const hasEdits = listDifferingParts(profile, draft).length > 0;
  const leaveScreen = useLeaveConfirmation(hasEdits || !areFieldsValid);
  const { saveProfile, previewSheet } = useProfileEdit(leaveScreen);
  const behaviour = getProfileBehaviour(draft);

  const editFields = (fields: Partial<SensorSettings>): void =>
    setEdits({ ...edits, ...fields, ...(fields.turnOnMode && { turnOnRule: undefined }) });
  const applyPreset = (roomType: RoomType): void =>
    setEdits({
      ...edits,
      ...getRoomPreset(roomType, data.zone.energyCode),
      roomType,
      turnOnRule: 'byRoomType',
    });

  return (
    <>
      <InvalidFieldCountContext value={changeInvalidFieldCount}>
        <Screen
          title="Sensor settings"
          subtitle={joinDetails(
            `Profile: ${profile.name}`,
            formatCount(profiles.listRooms(profile.id).length, 'room'),
          )}
          bottomActions={
            <Button
              label="Save"
              isDisabled={!hasEdits || !areFieldsValid}
              onPress={() => saveProfile(profile, edits)}
            />
          }
        >
          <SensorSettingsForm
            settings={behaviour}
            roomType={draft.roomType}
            canSwitchOn
            onChange={editFields}
            onRoomTypeChange={applyPreset}
          />
          {behaviour.turnOnMode === 'manual' && (
            <Footnote>Motion turns on the lights of a room that has no switch yet.</Footnote>
          )}
        </Screen>
      </InvalidFieldCountContext>
      {previewSheet}
    </>
  );
});

export function ProfileSettingsScreen(): ReactElement {
  return <ProfileRoute content={ProfileSettingsEditor} />;
}
