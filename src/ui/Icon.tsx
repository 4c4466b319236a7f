import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme/ThemeProvider';
import type { ColorName } from './theme/tokens';

export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

/** Decorative: the text or control beside it carries the accessible name. */
export const Icon = memo(function Icon({
  source: Source,
  size = 22,
  color = 'textPrimary',
  strokeWidth = 2,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Source size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
});
