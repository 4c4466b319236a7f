import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useTheme } from './theme/ThemeProvider';
import { typography, type ColorName, type TextVariant } from './theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for the `secondary` variant, and `textPrimary` otherwise. */
  color?: ColorName;
  align?: 'center' | 'right';
  /** Equal-width digits, for a number that changes. */
  isTabular?: boolean;
  /** Lowers the variant's limit on the font scale, for text inside a shape of fixed size. */
  maxScale?: number;
}

/**
 * The font at the system's font scale, for use with `allowFontScaling={false}`. Native scaling is
 * off because Android applies `maxFontSizeMultiplier` to `fontSize` but not to `lineHeight`.
 */
export function useFontStyle(
  variant: TextVariant,
  maxScale = typography[variant].maxScale,
): TextStyle {
  const scale = Math.min(useTheme().textScale, maxScale);
  const { fontFamily, fontSize, lineHeight, letterSpacing } = typography[variant];
  return { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale, letterSpacing };
}

export function Text({
  variant = 'body',
  color = variant === 'secondary' ? 'textSecondary' : 'textPrimary',
  align,
  isTabular = variant === 'readout' || variant === 'display',
  maxScale,
  style,
  ...nativeProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const fontStyle = useFontStyle(variant, maxScale);
  return (
    <NativeText
      allowFontScaling={false}
      style={[
        fontStyle,
        // A name in a right-to-left script must not reorder the English text around it.
        { color: colors[color], textAlign: align, writingDirection: 'ltr' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...nativeProps}
    />
  );
}
