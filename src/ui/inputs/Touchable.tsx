import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'role' | 'disabled'> {
  role: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab';
  /** The accessible name. */
  label: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a name, and pressed and disabled states. */
export function Touchable({
  label,
  isDisabled = false,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, isDisabled && { opacity: 0.42 }]}
      {...pressableProps}
    />
  );
}
