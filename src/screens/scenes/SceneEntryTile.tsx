import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SceneEntry } from '../../domain/edits/sceneEdits';
import { GradientFill } from '../../ui/GradientFill';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/inputs/Touchable';
import { LevelSlider } from '../../ui/sliders/LevelSlider';
import { VStack } from '../../ui/Stack';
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
  onChange: (entry: SceneEntry) => void;
  onPress: () => void;
}

/** One group of a scene, in the level and colour temperature that the scene gives it. */
export function SceneEntryTile({
  groupName,
  entry,
  levels,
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
      <Touchable
        role="button"
        label={[`Adjust ${groupName}`, formatLight(light), limitText].filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.summary}
      >
        <VStack gap="none" fill>
          <Text variant="cardTitle" color={textColor}>
            {groupName}
          </Text>
          <Text variant="secondary" color={detailColor} isTabular>
            {formatLight(light)}
          </Text>
        </VStack>
        <Icon source={SlidersHorizontal} color={textColor} />
      </Touchable>
      <View style={styles.slider}>
        <LevelSlider
          label={`${groupName} level`}
          value={entry.level}
          isOnLight={isOn}
          onChange={(level) => onChange({ ...entry, level })}
        />
      </View>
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
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  limit: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  slider: { paddingHorizontal: spacing.lg },
});
