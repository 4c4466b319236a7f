import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../inputs/IconButton';
import { HStack, VStack } from '../Stack';
import { Text } from '../Text';
import { useTheme } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';
import { ScrollFade } from './ScrollFade';

const MAX_CONTENT_WIDTH = { readable: 680, wide: 1120 };
const TITLE_SCROLLED_OUT_Y = 36;
/** A longer title is set smaller, so that a long word is not broken across lines. */
const MAX_LARGE_TITLE_LENGTH = 22;

export interface ScreenChromeProps {
  /** The large title. Leave it out where an `EmptyState` is the whole screen. */
  title?: string;
  subtitle?: string;
  /** Beside the large title, such as a `Toggle`. */
  titleAccessory?: ReactNode;
  /** Defaults to `navigateBack`. `null` hides the back button. */
  onBack?: (() => void) | null;
  headerActions?: ReactNode;
  /** Buttons that stay at the bottom, above the keyboard. */
  bottomActions?: ReactNode;
  /** Behind everything else, such as a `ScreenGlow`. */
  backdrop?: ReactNode;
  /** The tab bar then covers the bottom safe area. */
  hasTabBar?: boolean;
  /** How much of a tablet the content takes. */
  width?: keyof typeof MAX_CONTENT_WIDTH;
}

interface ScreenBodyProps {
  heading: ReactElement;
  scrollProps: Pick<
    ScrollViewProps,
    'onScroll' | 'scrollEventThrottle' | 'keyboardShouldPersistTaps' | 'keyboardDismissMode'
  >;
  contentPadding: ViewStyle;
}

/** Goes to the previous screen, or to the Zone list when a link opened this one directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The safe areas, top bar, title and bottom actions that `Screen` and `ListScreen` share. */
export function ScreenFrame({
  chrome,
  renderBody,
}: {
  chrome: ScreenChromeProps;
  renderBody: (body: ScreenBodyProps) => ReactElement;
}): ReactElement {
  const { title, subtitle, onBack = navigateBack, bottomActions, hasTabBar } = chrome;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [frameWidth, setFrameWidth] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);

  const centeringMargin = (frameWidth - MAX_CONTENT_WIDTH[chrome.width ?? 'readable']) / 2;
  const margin = Math.max(centeringMargin, spacing.lg + Math.max(insets.left, insets.right));
  const bottomInset = hasTabBar || isKeyboardVisible ? 0 : insets.bottom;

  const heading = (
    <HStack style={title !== undefined && styles.heading}>
      <VStack gap="xs" fill>
        {title !== undefined && (
          <Text
            variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
            role="heading"
          >
            {title}
          </Text>
        )}
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </VStack>
      {chrome.titleAccessory}
    </HStack>
  );

  return (
    <View
      onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {chrome.backdrop}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <HStack
          gap="xs"
          style={[
            styles.topBar,
            {
              marginTop: insets.top,
              paddingHorizontal: margin - spacing.xs,
              borderBottomColor: isScrolled ? colors.separator : 'transparent',
            },
          ]}
        >
          {onBack && (
            <View style={styles.back}>
              <IconButton icon={ChevronLeft} label="Back" variant="plain" onPress={onBack} />
            </View>
          )}
          <View aria-hidden style={[styles.fill, !onBack && styles.compactTitle]}>
            {isScrolled && (
              <Text variant="button" numberOfLines={1} maxScale={1.3}>
                {title}
              </Text>
            )}
          </View>
          {chrome.headerActions}
        </HStack>
        {renderBody({
          heading,
          contentPadding: {
            paddingHorizontal: margin,
            paddingBottom: spacing.lg + (bottomActions ? 0 : bottomInset),
          },
          scrollProps: {
            onScroll: ({ nativeEvent }) =>
              setIsScrolled(nativeEvent.contentOffset.y > TITLE_SCROLLED_OUT_Y),
            scrollEventThrottle: 32,
            keyboardShouldPersistTaps: 'handled',
            keyboardDismissMode: 'interactive',
          },
        })}
        {bottomActions ? (
          <View
            style={{ paddingHorizontal: margin, paddingBottom: Math.max(bottomInset, spacing.lg) }}
          >
            <ScrollFade />
            <VStack gap="sm" style={styles.bottomActions}>
              {bottomActions}
            </VStack>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  topBar: { height: 57, borderBottomWidth: 1 },
  back: { marginLeft: -spacing.sm },
  compactTitle: { paddingLeft: spacing.sm },
  heading: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  bottomActions: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH.readable,
    alignSelf: 'center',
    paddingTop: spacing.sm,
  },
});
