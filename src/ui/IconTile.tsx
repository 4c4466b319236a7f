import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { getLightGradient, isLit, type LightAppearance } from './theme/lightColor';
import { useTheme } from './theme/ThemeProvider';
import type { Tone } from './theme/tokens';

interface IconTileProps {
  /** An icon, or a short text such as a button number. */
  icon: IconSource | string;
  /** Tints the tile while lit. `null` is a light whose state is unknown, drawn as an outline. */
  light?: LightAppearance | null;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  light,
  tone = 'neutral',
  size = 40,
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const isUnknown = light === null;
  const toneColor = tone === 'neutral' ? 'textPrimary' : tone;
  const unlitColor = light === undefined ? toneColor : 'textSecondary';
  const color = isLit(light) ? 'onLight' : unlitColor;
  const fill = isLit(light) ? getLightGradient(light)[0] : colors.surfaceRaised;
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3 },
        isUnknown ? [styles.unknown, { borderColor: colors.outline }] : { backgroundColor: fill },
      ]}
    >
      {typeof icon === 'string' ? (
        <Text variant="row" color={color} maxScale={1.3}>
          {icon}
        </Text>
      ) : (
        <Icon source={icon} size={size * 0.52} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Android stores a removed borderWidth as NaN, which breaks the rounded background.
  tile: { alignItems: 'center', justifyContent: 'center', borderWidth: 0 },
  unknown: { borderWidth: 1, borderStyle: 'dashed' },
});
