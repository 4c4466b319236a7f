import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GradientFill } from '../../ui/GradientFill';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/inputs/Touchable';
import { Text } from '../../ui/Text';
import { CCT_COLOR_STOPS, getCctColor } from '../../ui/theme/lightColor';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { radius, spacing } from '../../ui/theme/tokens';
import { formatKelvin } from '../../ui/values/formatValues';

const RING_COLORS = CCT_COLOR_STOPS.map(({ color }) => color);

interface SideButtonProps {
  isDisabled: boolean;
  onPress: () => void;
}

interface CctButtonProps extends SideButtonProps {
  /** Null until a light has reported it. */
  cctK: number | null;
  isExpanded: boolean;
}

/** Shows the colour temperature beside the brightness slider, and unfolds its slider. */
export function CctButton({ cctK, isExpanded, ...touchable }: CctButtonProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isExpanded ? colors.surfaceRaised : colors.surface;
  const swatchColor = cctK === null ? backgroundColor : getCctColor(cctK);
  return (
    <Touchable
      {...touchable}
      role="button"
      label={`Colour, ${cctK === null ? 'unknown' : formatKelvin(cctK)}`}
      aria-expanded={isExpanded}
      style={[styles.button, { backgroundColor }]}
    >
      <View style={styles.ring}>
        <GradientFill colors={RING_COLORS} />
        <View
          style={[styles.swatch, { backgroundColor: swatchColor, borderColor: backgroundColor }]}
        />
      </View>
      <Text variant="label" maxScale={1.3} isTabular>
        {cctK === null ? 'Colour' : formatKelvin(cctK)}
      </Text>
    </Touchable>
  );
}

/** Takes the place of `CctButton` for lights whose colour temperature is fixed. */
export function ExactLevelButton(touchable: SideButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      {...touchable}
      role="button"
      label="Exact level"
      style={[styles.button, { backgroundColor: colors.surface }]}
    >
      <Icon source={SlidersHorizontal} size={26} />
      <Text variant="label" maxScale={1.3}>
        Exact
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: 28,
  },
  ring: { width: 44, height: 44, padding: 3, borderRadius: radius.pill, overflow: 'hidden' },
  swatch: { flex: 1, borderWidth: 3, borderRadius: radius.pill },
});
