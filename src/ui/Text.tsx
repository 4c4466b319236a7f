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

/** Font props for a native `Text` or `TextInput`. */
export function useFontProps(
  variant: TextVariant,
  maxScale = typography[variant].maxScale,
): { style: TextStyle; maxFontSizeMultiplier: number } {
  const scale = Math.min(useTheme().extraTextScale, maxScale);
  const { fontFamily, fontSize, lineHeight, letterSpacing } = typography[variant];
  return {
    style: {
      fontFamily,
      fontSize: fontSize * scale,
      lineHeight: lineHeight * scale,
      letterSpacing,
    },
    maxFontSizeMultiplier: Math.max(1, maxScale / scale),
  };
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
  const font = useFontProps(variant, maxScale);
  return (
    <NativeText
      maxFontSizeMultiplier={font.maxFontSizeMultiplier}
      style={[
        font.style,
        { color: colors[color], textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...nativeProps}
    />
  );
}
