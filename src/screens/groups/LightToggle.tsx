import Power from 'lucide-react-native/icons/power';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { LightTarget } from '../../commissioning/live/CommandDelivery';
import { playSelectionHaptic } from '../../ui/haptics';
import { Icon } from '../../ui/Icon';
import { ToggleMark } from '../../ui/inputs/Toggle';
import { Touchable } from '../../ui/inputs/Touchable';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { MIN_TARGET_SIZE, radius, spacing } from '../../ui/theme/tokens';
import { useZoneSession } from '../common/storeHooks';

/** On a narrower screen, the icon would make a short title wrap. */
const MIN_WINDOW_WIDTH_FOR_ICON = 360;

interface LightToggleProps {
  target: LightTarget;
  label: string;
}

/** The power switch of a group or one fixture. */
export const LightToggle = observer(function LightToggle({
  target,
  label,
}: LightToggleProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const { lights, connectionState } = useZoneSession();
  const { level } = lights.getLight(target);
  const isOn = Boolean(level);
  const hasText = level !== null && !isLargeText;
  const hasIcon = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_ICON || !hasText;
  const togglePower = (): void => {
    playSelectionHaptic();
    lights.setOn(target, !isOn);
  };
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      isDisabled={connectionState !== 'connected'}
      onPress={togglePower}
      style={[styles.pill, { backgroundColor: colors.surface }]}
    >
      {hasIcon && <Icon source={Power} size={16} />}
      {hasText && (
        <Text variant="label" style={styles.state}>
          {isOn ? 'On' : 'Off'}
        </Text>
      )}
      <ToggleMark value={isOn} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  pill: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radius.pill,
  },
  // As wide as the longer word, so that switching does not move the title.
  state: { minWidth: spacing.xl },
});
