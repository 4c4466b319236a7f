import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { compareStructural } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SceneEntry } from '../../domain/automation/sceneEdits';
import { createUniqueName, findNameProblem, NameError } from '../../domain/names';
import type { Group, Scene } from '../../domain/schemas';
import { Button } from '../../ui/Button';
import { playSuccessHaptic } from '../../ui/haptics';
import { Row } from '../../ui/Row';
import { getRowPosition, type RowPosition } from '../../ui/RowGroup';
import { ListScreen } from '../../ui/screen/ListScreen';
import { Footnote, SectionHeader } from '../../ui/SectionHeader';
import { TextField } from '../../ui/TextField';
import { radius } from '../../ui/theme/tokens';
import { NEW_RECORD_ID } from '../automation/newRecordId';
import { STORING_WARNING } from '../automation/StoringNotice';
import { useAutomationEdit } from '../automation/useAutomationEdit';
import { DeletedScreen } from '../common/DeletedScreen';
import { getErrorMessage } from '../common/errorMessages';
import { useZoneSession } from '../common/storeHooks';
import { useUnsavedEditsGuard } from '../common/useUnsavedEditsGuard';
import { CurrentLightButton } from './CurrentLightButton';
import { DeleteSceneButton } from './DeleteSceneButton';
import { describeSceneEntries } from './describeScene';
import { SceneArtwork } from './SceneArtwork';
import { SceneEntrySheet } from './SceneEntrySheet';
import { SceneEntryTile } from './SceneEntryTile';
import { SceneNotices } from './SceneNotices';
import { SceneOptions } from './SceneOptions';
import { SceneSavedStatus } from './SceneSavedStatus';
import { useSceneEntries } from './useSceneEntries';

const ARTWORK_HEIGHT = 88;

type EditorItem = { key: string } & (
  | { type: 'entry'; entry: SceneEntry }
  | { type: 'otherGroupsHeader'; groupIds: string[] }
  | { type: 'otherGroup'; group: Group; position: RowPosition }
);

/** The scene's entries, then the groups that can still be added. */
function listEditorItems(entries: SceneEntry[], groups: Group[]): EditorItem[] {
  const includedIds = new Set(entries.map(({ groupId }) => groupId));
  const others = groups.filter(({ id }) => !includedIds.has(id));
  const items = entries.map((entry): EditorItem => ({ type: 'entry', key: entry.groupId, entry }));
  if (others.length === 0) return items;
  return [
    ...items,
    { type: 'otherGroupsHeader', key: 'header', groupIds: others.map(({ id }) => id) },
    ...others.map((group, index): EditorItem => {
      const position = getRowPosition(index, others.length);
      return { type: 'otherGroup', key: `other-${group.id}`, group, position };
    }),
  ];
}

/** Creates a scene when `scene` is undefined. */
const SceneEditor = observer(function SceneEditor({ scene }: { scene?: Scene }): ReactElement {
  const { scenes, groups, data } = useZoneSession();
  const { runEdit, capacitySheet } = useAutomationEdit();
  const [suggestedName] = useState(() =>
    createUniqueName(
      'New scene',
      scenes.list.map(({ name }) => name),
    ),
  );
  const [editedName, setEditedName] = useState<string | null>(null);
  const [shouldBecomeDefault, setShouldBecomeDefault] = useState(false);
  const [openGroupId, setOpenGroupId] = useState<string | null>(null);
  const savedEntries = scene?.entries ?? [];
  const draft = useSceneEntries(savedEntries);

  const { entries } = draft;
  const groupIds = entries.map(({ groupId }) => groupId);
  const openEntry = entries.find(({ groupId }) => groupId === openGroupId);
  const savedName = scene?.name ?? suggestedName;
  const name = editedName ?? savedName;
  const nameProblem = findNameProblem(name);
  const hasEntryEdits = !compareStructural(entries, savedEntries);
  const hasEdits = hasEntryEdits || name !== savedName || shouldBecomeDefault;
  const leaveScreen = useUnsavedEditsGuard(hasEdits);

  const storeScene = (): void => {
    const sceneId = scene?.id ?? scenes.create({ name, entries });
    if (scene) scenes.edit(sceneId, { name, entries });
    if (shouldBecomeDefault) scenes.setDefault(sceneId);
  };
  const saveScene = (): void => {
    if (!runEdit(storeScene)) return;
    playSuccessHaptic();
    leaveScreen();
  };

  const renderItem = ({ item }: { item: EditorItem }): ReactElement => {
    switch (item.type) {
      case 'entry':
        return (
          <SceneEntryTile
            key={item.key}
            groupName={data.groups.get(item.entry.groupId)?.name ?? ''}
            entry={item.entry}
            onChange={draft.changeEntry}
            onPress={() => setOpenGroupId(item.entry.groupId)}
          />
        );
      case 'otherGroupsHeader':
        return (
          <SectionHeader
            isListItem
            title={entries.length > 0 ? 'Not in this scene' : 'Choose the groups'}
            action={{ label: 'Add all', onPress: () => draft.addGroups(item.groupIds) }}
          />
        );
      case 'otherGroup':
        return (
          <Row
            icon={Plus}
            title={item.group.name}
            accessibilityLabel={`Add ${item.group.name}`}
            position={item.position}
            hasChevron={false}
            onPress={() => draft.addGroups([item.group.id])}
          />
        );
    }
  };

  return (
    <>
      <ListScreen
        title={scene ? 'Edit scene' : 'New scene'}
        subtitle={entries.length > 0 ? describeSceneEntries(data, entries) : undefined}
        headerActions={scene && <DeleteSceneButton scene={scene} onDeleted={leaveScreen} />}
        header={
          <>
            {entries.length > 0 && (
              <View style={styles.artwork}>
                <SceneArtwork lights={entries} height={ARTWORK_HEIGHT} />
              </View>
            )}
            {scene && <SceneSavedStatus scene={scene} hasEdits={hasEdits} />}
            <TextField
              label="Scene name"
              value={name}
              error={nameProblem && getErrorMessage(new NameError(nameProblem))}
              autoCapitalize="words"
              selectTextOnFocus={!scene}
              onChangeText={setEditedName}
            />
            <SceneOptions
              draft={draft}
              isCurrentDefault={scenes.defaultSceneId === (scene?.id ?? null)}
              shouldBecomeDefault={shouldBecomeDefault}
              onDefaultChange={setShouldBecomeDefault}
            />
            {entries.length > 0 && <CurrentLightButton draft={draft} groupIds={groupIds} />}
          </>
        }
        list={{
          data: listEditorItems(entries, groups.list),
          keyExtractor: (item) => item.key,
          getItemType: (item) => item.type,
          renderItem,
        }}
        footer={<SceneNotices groupIds={groupIds} />}
        bottomActions={
          <>
            {hasEntryEdits && entries.length > 0 && <Footnote>{STORING_WARNING}</Footnote>}
            <Button
              label="Save"
              isDisabled={!hasEdits || entries.length === 0}
              onPress={saveScene}
            />
          </>
        }
      />
      {openEntry && (
        <SceneEntrySheet entry={openEntry} draft={draft} onClose={() => setOpenGroupId(null)} />
      )}
      {capacitySheet}
    </>
  );
});

export const SceneEditorScreen = observer(function SceneEditorScreen(): ReactElement {
  const { sceneId } = useLocalSearchParams<{ sceneId: string }>();
  const scene = useZoneSession().data.scenes.get(sceneId);
  if (!scene && sceneId !== NEW_RECORD_ID) return <DeletedScreen itemName="scene" />;
  return <SceneEditor scene={scene} />;
});

const styles = StyleSheet.create({
  artwork: { borderRadius: radius.tile, overflow: 'hidden' },
});
