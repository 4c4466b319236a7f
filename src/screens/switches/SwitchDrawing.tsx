import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasSensor } from '../../domain/devices/capabilities';
import type { Device } from '../../domain/records/schemas';
import type { SwitchButton } from '../../stores/SwitchStore';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/inputs/Touchable';
import { HStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { getLightGradient } from '../../ui/theme/lightColor';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { FLOATING_SHADOW, radius, spacing } from '../../ui/theme/tokens';
import { ACTION_ICONS } from './buttonTexts';

const MAX_BUTTONS_IN_ONE_COLUMN = 4;
export const SELECTED_BUTTON_LIGHT = { level: 100, cctK: 3000 };
const [SELECTED_FILL] = getLightGradient(SELECTED_BUTTON_LIGHT);

interface SwitchDrawingProps {
  device: Device;
  buttons: SwitchButton[];
  selectedNumber: number;
  onSelect: (buttonNumber: number) => void;
}

/** The wall plate, with a key for each button and the lens of a PIR switch. */
export function SwitchDrawing({
  device,
  buttons,
  selectedNumber,
  onSelect,
}: SwitchDrawingProps): ReactElement {
  const { colors } = useTheme();
  const hasTwoColumns = buttons.length > MAX_BUTTONS_IN_ONE_COLUMN;
  const rowCount = hasTwoColumns ? Math.ceil(buttons.length / 2) : buttons.length;
  const keySize = { width: hasTwoColumns ? 100 : 132, height: rowCount > 2 ? 56 : 80 };
  const keysWidth = hasTwoColumns ? 2 * keySize.width + spacing.xs : keySize.width;
  return (
    <View
      style={[styles.plate, { backgroundColor: colors.surface, borderColor: colors.separator }]}
    >
      {hasSensor(device, 'motion') && (
        <View style={[styles.lens, { backgroundColor: colors.surfaceRaised }]}>
          <View style={[styles.lensCentre, { borderColor: colors.outline }]} />
        </View>
      )}
      <HStack gap="xs" wrap style={{ width: keysWidth }}>
        {buttons.map(({ number, binding, recalls }) => {
          const action = (binding ?? recalls[0]?.binding)?.action;
          const isSelected = number === selectedNumber;
          const restingColor = action ? 'textPrimary' : 'textSecondary';
          const color = isSelected ? 'onLight' : restingColor;
          const backgroundColor = isSelected ? SELECTED_FILL : colors.surfaceRaised;
          return (
            <Touchable
              key={number}
              role="button"
              label={`Button ${number}`}
              aria-selected={isSelected}
              onPress={() => onSelect(number)}
              style={[styles.key, keySize, { backgroundColor }]}
            >
              <Text variant="button" color={color} maxScale={1.3}>
                {number}
              </Text>
              <Icon source={action ? ACTION_ICONS[action] : Plus} color={color} />
            </Touchable>
          );
        })}
      </HStack>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: spacing.sm,
    padding: 20,
    borderWidth: 1,
    borderRadius: radius.tile,
    boxShadow: FLOATING_SHADOW,
  },
  lens: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  lensCentre: { width: 20, height: 20, borderWidth: 2, borderRadius: radius.pill },
  key: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 14,
    borderRadius: radius.icon,
  },
});
