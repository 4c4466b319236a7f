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

interface SceneEntryTileProps {
  groupName: string;
  entry: SceneEntry;
  onChange: (entry: SceneEntry) => void;
  onPress: () => void;
}

/** One group of a scene, in the level and colour temperature that the scene gives it. */
export function SceneEntryTile({
  groupName,
  entry,
  onChange,
  onPress,
}: SceneEntryTileProps): ReactElement {
  const { colors } = useTheme();
  const isOn = entry.level > 0;
  const textColor = isOn ? 'onLight' : 'textPrimary';
  return (
    <View style={[styles.tile, { backgroundColor: colors.surface }]}>
      {isOn && <GradientFill colors={getLightGradient(entry)} />}
      <Touchable
        role="button"
        label={`Adjust ${groupName}, ${formatLight(entry)}`}
        onPress={onPress}
        style={styles.summary}
      >
        <VStack gap="none" fill>
          <Text variant="cardTitle" color={textColor}>
            {groupName}
          </Text>
          <Text variant="secondary" color={isOn ? 'onLightSecondary' : 'textSecondary'} isTabular>
            {formatLight(entry)}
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
  slider: { paddingHorizontal: spacing.lg },
});
