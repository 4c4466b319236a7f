import { useLocalSearchParams } from 'expo-router';
import { compareStructural } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isSceneNameTaken, listScenes } from '../../domain/edits/sceneEdits';
import { createUniqueName, findNameProblem, NameError } from '../../domain/names';
import type { Group, Scene } from '../../domain/records/schemas';
import { playSuccessHaptic } from '../../ui/haptics';
import { Button } from '../../ui/inputs/Button';
import { TextField } from '../../ui/inputs/TextField';
import { SectionHeader } from '../../ui/rows/SectionHeader';
import { Screen } from '../../ui/screen/Screen';
import { SplitPanes } from '../../ui/screen/SplitPanes';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { radius } from '../../ui/theme/tokens';
import { DeletedScreen } from '../common/DeletedScreen';
import { useZoneSession } from '../common/storeHooks';
import { useLeaveConfirmation } from '../common/useLeaveConfirmation';
import { describeViolation, getErrorMessage } from '../errors/errorMessages';
import { NEW_RECORD_ID } from '../programs/newRecordId';
import { SaveEstimate } from '../programs/SaveEstimate';
import { useProgramEdit } from '../programs/useProgramEdit';
import { UpdateWarning } from '../update/UpdateNotices';
import { CurrentLightButton } from './CurrentLightButton';
import { DeleteSceneButton } from './DeleteSceneButton';
import { describeSceneEntries, withReachedLevel } from './describeScene';
import { SceneArtwork } from './SceneArtwork';
import { SceneEntrySheet } from './SceneEntrySheet';
import { SceneGroupList } from './SceneGroupList';
import { SceneNotices } from './SceneNotices';
import { DefaultSceneRow, SceneOptions } from './SceneOptions';
import { SceneSavedStatus } from './SceneSavedStatus';
import { useSceneEntries } from './useSceneEntries';

const ARTWORK_HEIGHT = { phone: 88, tablet: 200 };

interface SceneEditorProps {
  /** Undefined for a new scene. */
  scene?: Scene;
  /** Set for a room's own scene. */
  room?: Group;
}

const SceneEditor = observer(function SceneEditor({ scene, room }: SceneEditorProps): ReactElement {
  const { scenes, data } = useZoneSession();
  const { isTablet } = useTheme();
  const { runEdit, capacitySheet } = useProgramEdit();
  const roomId = room?.id;
  const [suggestedName] = useState(() =>
    createUniqueName(
      'New scene',
      listScenes(data, roomId).map(({ name }) => name),
    ),
  );
  const [editedName, setEditedName] = useState<string | null>(null);
  const [shouldBecomeDefault, setShouldBecomeDefault] = useState(false);
  const [openGroupId, setOpenGroupId] = useState<string | null>(null);
  const savedEntries = scene?.entries ?? [];
  const draft = useSceneEntries(savedEntries, roomId);

  const { entries } = draft;
  const groupIds = entries.map(({ groupId }) => groupId);
  const openEntry = entries.find(({ groupId }) => groupId === openGroupId);
  const savedName = scene?.name ?? suggestedName;
  const name = editedName ?? savedName;
  const nameProblem = findNameProblem(name);
  const duplicateNameError = isSceneNameTaken(data, { id: scene?.id, roomId }, name)
    ? describeViolation({ code: 'duplicateSceneName', name: name.trim() })
    : null;
  const hasEntryEdits = !compareStructural(entries, savedEntries);
  const hasEdits = hasEntryEdits || name !== savedName || shouldBecomeDefault;
  // A room's new scene starts with an entry, which can be saved as it is or left without a question.
  const leaveScreen = useLeaveConfirmation(
    hasEdits && (draft.isEdited || editedName !== null || shouldBecomeDefault),
  );

  const storeScene = (): void => {
    const sceneId = scene?.id ?? scenes.create({ name, entries, ...(room && { roomId }) });
    if (scene) scenes.edit(sceneId, { name, entries });
    if (shouldBecomeDefault) scenes.setDefault(sceneId);
  };
  const saveScene = (): void => {
    if (!runEdit(storeScene)) return;
    playSuccessHaptic();
    leaveScreen();
  };

  const reachedEntries = entries.map((entry) => withReachedLevel(entry, draft.listLevels(entry)));
  const heading = {
    title: scene ? 'Edit scene' : 'New scene',
    subtitle:
      room?.name ?? (entries.length > 0 ? describeSceneEntries(data, reachedEntries) : undefined),
  };
  const summary = (
    <>
      {entries.length > 0 && (
        <View style={styles.artwork}>
          <SceneArtwork
            lights={reachedEntries}
            height={isTablet ? ARTWORK_HEIGHT.tablet : ARTWORK_HEIGHT.phone}
          />
        </View>
      )}
      {scene && <SceneSavedStatus scene={scene} hasEdits={hasEdits} />}
      <UpdateWarning groupIds={groupIds} />
      <TextField
        label="Scene name"
        value={name}
        error={nameProblem ? getErrorMessage(new NameError(nameProblem)) : duplicateNameError}
        autoCapitalize="words"
        selectTextOnFocus={!scene}
        onChangeText={setEditedName}
      />
      {entries.length > 0 && <CurrentLightButton draft={draft} groupIds={groupIds} />}
    </>
  );
  const options = (
    <>
      <SectionHeader title="Options" />
      <SceneOptions draft={draft}>
        {!room && (
          <DefaultSceneRow
            isCurrentDefault={scenes.defaultSceneId === (scene?.id ?? null)}
            shouldBecomeDefault={shouldBecomeDefault}
            onChange={setShouldBecomeDefault}
          />
        )}
      </SceneOptions>
      <SceneNotices groupIds={groupIds} />
    </>
  );
  const groupList = (
    <SceneGroupList
      {...(isTablet ? { onBack: null } : { ...heading, header: summary, footer: options })}
      draft={draft}
      onOpenEntry={setOpenGroupId}
      headerActions={scene && <DeleteSceneButton scene={scene} onDeleted={leaveScreen} />}
      bottomActions={
        <>
          {hasEntryEdits && entries.length > 0 && (
            <SaveEstimate draft={{ type: 'scene', id: scene?.id, entries }} />
          )}
          <Button label="Save" isDisabled={!hasEdits || entries.length === 0} onPress={saveScene} />
        </>
      }
    />
  );

  return (
    <>
      {isTablet ? (
        <SplitPanes
          firstWidth="45%"
          first={
            <Screen {...heading}>
              {summary}
              {options}
            </Screen>
          }
          second={groupList}
        />
      ) : (
        groupList
      )}
      {openEntry && (
        <SceneEntrySheet entry={openEntry} draft={draft} onClose={() => setOpenGroupId(null)} />
      )}
      {capacitySheet}
    </>
  );
});

export const SceneEditorScreen = observer(function SceneEditorScreen(): ReactElement {
  const params = useLocalSearchParams<{ sceneId: string; roomId?: string }>();
  const { data } = useZoneSession();
  const scene = data.scenes.get(params.sceneId);
  if (!scene && params.sceneId !== NEW_RECORD_ID) return <DeletedScreen itemName="scene" />;
  const roomId = scene ? scene.roomId : params.roomId;
  const room = roomId === undefined ? undefined : data.groups.get(roomId);
  if (!room && roomId !== undefined) return <DeletedScreen itemName="group" />;
  return <SceneEditor scene={scene} room={room} />;
});

const styles = StyleSheet.create({
  artwork: { borderRadius: radius.tile, overflow: 'hidden' },
});
