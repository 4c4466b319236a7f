import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { isLight } from '../../domain/devices/capabilities';
import type { Scene } from '../../domain/records/schemas';
import { Chip } from '../../ui/inputs/Chip';
import { ActionSheet } from '../../ui/overlays/ActionSheet';
import { SectionHeader } from '../../ui/rows/SectionHeader';
import { HStack } from '../../ui/Stack';
import { getSwatchColor } from '../../ui/theme/lightColor';
import { spacing } from '../../ui/theme/tokens';
import { useZoneSession } from '../common/storeHooks';
import { useOpenScreen } from '../common/useZonePath';
import { describeRoomScene } from './describeScene';
import { useOpenNewScene } from './useOpenNewScene';
import { useSceneRecall } from './useSceneRecall';

/** A chip recalls its scene. In a room without lights, it opens the editor instead. */
const RoomSceneChip = observer(function RoomSceneChip({
  scene,
  roomId,
}: {
  scene: Scene;
  roomId: string;
}): ReactElement {
  const { scenes, groups, connectionState } = useZoneSession();
  const openScreen = useOpenScreen();
  const { recallScene } = useSceneRecall();
  const entry = scene.entries.find(({ groupId }) => groupId === roomId) ?? scene.entries[0];
  const chip = { label: scene.name, swatchColor: entry && getSwatchColor(entry) };
  if (!groups.getMembers(roomId).some(isLight)) {
    const openEditor = (): void => openScreen('scenes', scene.id);
    return <Chip {...chip} accessibilityLabel={`Edit ${scene.name}`} onPress={openEditor} />;
  }
  const isConnected = connectionState === 'connected';
  const isShown = isConnected && scenes.listShownScenes(roomId).includes(scene);
  return (
    <Chip
      {...chip}
      accessibilityLabel={`Recall ${scene.name}`}
      icon={isShown ? Check : undefined}
      isSelected={isShown}
      isDisabled={!isConnected}
      onPress={() => recallScene(scene)}
    />
  );
});

/** The room's own scenes. Left out until it has one, which `GroupTools` offers to make. */
export const RoomScenes = observer(function RoomScenes({
  roomId,
}: {
  roomId: string;
}): ReactElement | null {
  const { scenes, data } = useZoneSession();
  const openScreen = useOpenScreen();
  const openNewScene = useOpenNewScene(roomId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const roomScenes = scenes.listRoomScenes(roomId);
  if (roomScenes.length === 0) return null;
  return (
    <>
      <SectionHeader
        title="Scenes in this room"
        action={{ label: 'Edit scenes', onPress: () => setIsSheetOpen(true) }}
      />
      <HStack wrap gap="none" style={{ columnGap: spacing.sm, marginVertical: -spacing.xs }}>
        {roomScenes.map((scene) => (
          <RoomSceneChip key={scene.id} scene={scene} roomId={roomId} />
        ))}
      </HStack>
      {isSheetOpen && (
        <ActionSheet
          title="Scenes in this room"
          onClose={() => setIsSheetOpen(false)}
          actions={[
            ...roomScenes.map((scene) => ({
              label: scene.name,
              description: describeRoomScene(data, scene),
              icon: Sparkles,
              onPress: () => openScreen('scenes', scene.id),
            })),
            { label: 'Add a scene', icon: Plus, onPress: openNewScene },
          ]}
        />
      )}
    </>
  );
});
