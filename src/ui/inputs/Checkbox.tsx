import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { useTheme } from '../theme/ThemeProvider';
import { radius } from '../theme/tokens';

/** The drawing of a checkbox. The row around it is the control. */
export function Checkbox({ isChecked }: { isChecked: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.circle,
        isChecked
          ? { backgroundColor: colors.accent, borderColor: colors.accent }
          : { borderColor: colors.outline },
      ]}
    >
      {isChecked && <Icon source={Check} size={16} color="onAccent" strokeWidth={3} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
