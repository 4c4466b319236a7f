import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../ui/theme/ThemeProvider';

/** A native stack whose screens draw their own headers. */
export function ScreenStack(): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
        // From iOS 26 the back swipe starts anywhere by default, which would take slider drags.
        fullScreenGestureEnabled: false,
        contentStyle: { backgroundColor: colors.background },
      }}
    />
  );
}
