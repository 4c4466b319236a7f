import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Star from 'lucide-react-native/icons/star';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Scene } from '../../domain/records/schemas';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/inputs/IconButton';
import { Touchable } from '../../ui/inputs/Touchable';
import { useToast } from '../../ui/overlays/overlayContext';
import { HStack, VStack } from '../../ui/Stack';
import { StatusLine } from '../../ui/status/StatusLine';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { MIN_TARGET_SIZE, radius, spacing } from '../../ui/theme/tokens';
import { ComparingStatus } from '../common/SavedStatus';
import { useZoneSession } from '../common/storeHooks';
import { useOpenScreen } from '../common/useZonePath';
import { MESH_ERROR_MESSAGES } from '../errors/errorMessages';
import { describeSceneEntries } from './describeScene';
import { SceneArtwork } from './SceneArtwork';
import { useSceneRecall } from './useSceneRecall';

const ARTWORK_HEIGHT = 124;

/** A short form of `SavedStatus`, which the scene's editor shows in full. */
const SceneSavedLine = observer(function SceneSavedLine({
  scene,
}: {
  scene: Scene;
}): ReactElement | null {
  const { scenes } = useZoneSession();
  const { total, saved, waiting, failed, outdated, comparing } = scenes.getSavedCounts(scene);
  if (total === 0) return null;
  if (failed > 0) return <StatusLine tone="danger" text={`${failed} failed`} />;
  if (saved === total) return <StatusLine icon={CircleCheck} tone="neutral" text="Saved" />;
  if (saved + comparing === total) return <ComparingStatus />;
  const text = waiting > 0 ? `${waiting} waiting` : `${outdated} to update`;
  return <StatusLine icon={RefreshCw} tone="warning" text={text} />;
});

/** Recalls the scene when pressed. */
export const SceneTile = observer(function SceneTile({ scene }: { scene: Scene }): ReactElement {
  const { colors } = useTheme();
  const session = useZoneSession();
  const openScreen = useOpenScreen();
  const showToast = useToast();
  const { recallScene, isRunning } = useSceneRecall();
  const isDefault = scene.id === session.scenes.defaultSceneId;
  const details = describeSceneEntries(session.data, scene.entries);
  const openEditor = (): void => openScreen('scenes', scene.id);

  const handlePress = (): void => {
    if (scene.entries.length === 0) return openEditor();
    if (session.connectionState !== 'connected') {
      return showToast({ message: MESH_ERROR_MESSAGES.disconnected, tone: 'warning' });
    }
    recallScene(scene);
  };

  return (
    <View style={[styles.tile, { backgroundColor: colors.surface }]}>
      <Touchable
        role="button"
        label={`Recall ${scene.name}${isDefault ? ', the default scene' : ''}, ${details}`}
        aria-busy={isRunning}
        onPress={isRunning ? undefined : handlePress}
        style={styles.recallTarget}
      >
        <View>
          <SceneArtwork lights={scene.entries} height={ARTWORK_HEIGHT} />
          {isDefault && (
            <HStack gap="xs" style={[styles.badge, { backgroundColor: colors.surface }]}>
              <Icon source={Star} size={14} />
              <Text variant="caption" maxScale={1.5}>
                Default
              </Text>
            </HStack>
          )}
        </View>
        <VStack gap="none" style={styles.texts}>
          <Text variant="cardTitle">{scene.name}</Text>
          <Text variant="secondary">{details}</Text>
        </VStack>
      </Touchable>
      <HStack gap="none" style={styles.footer}>
        <View style={styles.status}>
          {isRunning ? (
            <ActivityIndicator color={colors.textSecondary} style={styles.spinner} />
          ) : (
            <SceneSavedLine scene={scene} />
          )}
        </View>
        <IconButton
          icon={Pencil}
          label={`Edit ${scene.name}`}
          variant="muted"
          onPress={openEditor}
        />
      </HStack>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: radius.tile, overflow: 'hidden' },
  recallTarget: { flexGrow: 1 },
  badge: {
    position: 'absolute',
    left: spacing.md,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  texts: { paddingHorizontal: 14, paddingTop: spacing.md },
  footer: { minHeight: MIN_TARGET_SIZE, paddingLeft: 14 },
  status: { flex: 1 },
  spinner: { alignSelf: 'flex-start' },
});
