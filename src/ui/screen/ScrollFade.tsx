import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';

/** Equal to a screen's bottom padding, so that content scrolled to its end is not faded. */
const HEIGHT = spacing.lg;

/** Fades out the content that scrolls under the top edge of its parent. */
export const ScrollFade = memo(function ScrollFade(): ReactElement {
  const gradientId = useId();
  const { background } = useTheme().colors;
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={background} stopOpacity={0} />
            <Stop offset="1" stopColor={background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    top: -HEIGHT,
    left: 0,
    right: 0,
    height: HEIGHT,
    pointerEvents: 'none',
  },
});
