import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SceneEntry } from '../../domain/edits/sceneEdits';
import { GradientFill } from '../../ui/GradientFill';
import { Icon } from '../../ui/Icon';
import { Toggle } from '../../ui/inputs/Toggle';
import { Touchable } from '../../ui/inputs/Touchable';
import { LevelSlider } from '../../ui/sliders/LevelSlider';
import { HStack, VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { getLightGradient } from '../../ui/theme/lightColor';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { radius, spacing } from '../../ui/theme/tokens';
import { formatLight } from '../common/formatting';
import { describeLevelLimit, withReachedLevel } from './describeScene';

interface SceneEntryTileProps {
  groupName: string;
  entry: SceneEntry;
  /** The levels that the group's lights reach. */
  levels: number[];
  canDim: boolean;
  onChange: (entry: SceneEntry) => void;
  onPress: () => void;
}

/** One group of a scene, in the level and colour temperature that the scene gives it. */
export function SceneEntryTile({
  groupName,
  entry,
  levels,
  canDim,
  onChange,
  onPress,
}: SceneEntryTileProps): ReactElement {
  const { colors } = useTheme();
  const light = withReachedLevel(entry, levels);
  const limitText = describeLevelLimit(entry, levels);
  const isOn = light.level > 0;
  const detailColor = isOn ? 'onLightSecondary' : 'textSecondary';
  const textColor = isOn ? 'onLight' : 'textPrimary';
  return (
    <View style={[styles.tile, { backgroundColor: colors.surface }]}>
      {isOn && <GradientFill colors={getLightGradient(light)} />}
      <HStack gap="none" style={styles.header}>
        <Touchable
          role="button"
          label={[`Adjust ${groupName}`, formatLight(light, canDim), limitText]
            .filter(Boolean)
            .join(', ')}
          onPress={onPress}
          style={[styles.summary, !canDim && styles.summaryWithoutSlider]}
        >
          <VStack gap="none" fill>
            <Text variant="cardTitle" color={textColor}>
              {groupName}
            </Text>
            <Text variant="secondary" color={detailColor} isTabular>
              {formatLight(light, canDim)}
            </Text>
          </VStack>
          {canDim && <Icon source={SlidersHorizontal} color={textColor} />}
        </Touchable>
        {!canDim && (
          <Toggle
            label={`${groupName} on`}
            value={isOn}
            isOnLight
            onChange={(value) => onChange({ ...entry, level: value ? 100 : 0 })}
          />
        )}
      </HStack>
      {canDim && (
        <View style={styles.slider}>
          <LevelSlider
            label={`${groupName} level`}
            value={entry.level}
            isOnLight={isOn}
            onChange={(level) => onChange({ ...entry, level })}
          />
        </View>
      )}
      {limitText !== null && (
        <Text variant="secondary" color={detailColor} style={styles.limit}>
          {limitText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { marginBottom: spacing.sm, borderRadius: radius.tile, overflow: 'hidden' },
  header: { paddingRight: spacing.lg },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingTop: spacing.md,
  },
  summaryWithoutSlider: { paddingBottom: spacing.md },
  limit: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  slider: { paddingHorizontal: spacing.lg },
});
