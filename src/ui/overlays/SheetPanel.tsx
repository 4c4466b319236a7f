import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from '../inputs/IconButton';
import { HStack, VStack } from '../Stack';
import { Text } from '../Text';
import { useTheme } from '../theme/ThemeProvider';
import { FLOATING_SHADOW, radius, spacing } from '../theme/tokens';
import { SHEET_EXIT_MS } from './useSheetExit';

const ENTRY_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
const EXIT_TIMING = { duration: SHEET_EXIT_MS, easing: Easing.in(Easing.quad) };
const ENTRY_DISTANCE = 160;
const DISMISS_DISTANCE = 90;
const CORNER_RADIUS = 28;

interface SheetPanelProps {
  title: string;
  subtitle?: string;
  hasCloseButton?: boolean;
  /** Takes all the height, for a virtualised list. */
  isFullHeight?: boolean;
  isExiting: boolean;
  onRequestClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** The scrim, panel and header of a sheet: at the bottom of a phone, centred on a tablet. */
export function SheetPanel({
  title,
  subtitle,
  hasCloseButton = true,
  isFullHeight,
  isExiting,
  onRequestClose,
  footer,
  children,
}: SheetPanelProps): ReactElement {
  const { colors, isTablet } = useTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const entryProgress = useSharedValue(0);
  const dragY = useSharedValue(0);

  useEffect(() => {
    entryProgress.set(isExiting ? withTiming(0, EXIT_TIMING) : withTiming(1, ENTRY_TIMING));
  }, [entryProgress, isExiting]);

  const headerDrag = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => dragY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      const isDismissed = translationY > DISMISS_DISTANCE;
      if (isDismissed) scheduleOnRN(onRequestClose);
      // A sheet with unsaved edits stays open, so even a dismissed panel moves back.
      dragY.set(withDelay(isDismissed ? SHEET_EXIT_MS : 0, withTiming(0)));
    });
  const scrimStyle = useAnimatedStyle(() => ({ opacity: entryProgress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, 2 * entryProgress.get()),
    transform: [{ translateY: (1 - entryProgress.get()) * ENTRY_DISTANCE + dragY.get() }],
  }));
  const bottomInset = isKeyboardVisible || isTablet ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Animated.View style={[styles.scrim, { backgroundColor: colors.scrim }, scrimStyle]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onRequestClose} style={styles.fill} />
      </Animated.View>
      <View
        style={[
          styles.placement,
          { paddingTop: insets.top + spacing.md },
          isTablet && styles.tabletPlacement,
        ]}
      >
        <Animated.View
          onAccessibilityEscape={onRequestClose}
          style={[
            styles.panel,
            isTablet && styles.tabletPanel,
            isFullHeight && styles.fill,
            isExiting && styles.exitingPanel,
            {
              backgroundColor: colors.background,
              paddingBottom: Math.max(bottomInset, spacing.lg),
            },
            panelStyle,
          ]}
        >
          <GestureDetector gesture={headerDrag}>
            <View collapsable={false} style={styles.header}>
              <View style={[styles.grabber, { backgroundColor: colors.outline }]} />
              <HStack gap="sm" style={styles.titleLine}>
                <VStack gap="none" fill>
                  <Text variant="heading" role="heading">
                    {title}
                  </Text>
                  {subtitle !== undefined && <Text variant="secondary">{subtitle}</Text>}
                </VStack>
                {hasCloseButton && <IconButton icon={X} label="Close" onPress={onRequestClose} />}
              </HStack>
            </View>
          </GestureDetector>
          {children}
          {footer ? (
            <VStack gap="sm" style={styles.footer}>
              {footer}
            </VStack>
          ) : null}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { position: 'absolute', inset: 0 },
  placement: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  tabletPlacement: { justifyContent: 'center', paddingBottom: spacing.xxl },
  panel: {
    width: '100%',
    flexShrink: 1,
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopRightRadius: CORNER_RADIUS,
    boxShadow: FLOATING_SHADOW,
  },
  exitingPanel: { pointerEvents: 'none' },
  tabletPanel: { maxWidth: 520, maxHeight: 860, borderRadius: CORNER_RADIUS },
  header: { paddingLeft: 20, paddingRight: 14, paddingBottom: spacing.md },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radius.pill,
    opacity: 0.5,
  },
  titleLine: { minHeight: 40 },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
