import Briefcase from 'lucide-react-native/icons/briefcase-business';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Moon from 'lucide-react-native/icons/moon';
import Palette from 'lucide-react-native/icons/palette';
import Power from 'lucide-react-native/icons/power';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { getCctColor } from '../../ui/theme/lightColor';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { radius } from '../../ui/theme/tokens';

const KINDS = {
  recall: { icon: Sparkles, tone: 'lit' },
  on: { icon: Lightbulb, tone: 'lit' },
  off: { icon: Power, tone: 'plain' },
  dusk: { icon: Sunset, tone: 'lit' },
  dawn: { icon: Sunrise, tone: 'plain' },
  opening: { icon: Briefcase, tone: 'lit' },
  closing: { icon: Moon, tone: 'night' },
  curve: { icon: Palette, tone: 'plain' },
  nightlyReturn: { icon: RotateCcw, tone: 'night' },
} satisfies Record<string, { icon: IconSource; tone: 'lit' | 'plain' | 'night' }>;

/** What a card of the Timers tab does. */
export type ScheduleKind = keyof typeof KINDS;

interface ScheduleIconProps {
  kind: ScheduleKind;
  size: number;
  isEnabled?: boolean;
  /** Of the timers that one marker stands for. More than one shows as a number. */
  count?: number;
}

/** The same on a card and on its marker in the timeline. */
export function ScheduleIcon({
  kind,
  size,
  isEnabled = true,
  count = 1,
}: ScheduleIconProps): ReactElement {
  const { colors } = useTheme();
  const { icon, tone } = KINDS[kind];
  const tones = {
    lit: { backgroundColor: getCctColor(3000), color: 'onLight' },
    plain: {
      backgroundColor: colors.surfaceRaised,
      color: isEnabled ? 'textPrimary' : 'textSecondary',
    },
    night: { backgroundColor: colors.night, color: 'onNight' },
  } as const;
  const { backgroundColor, color } = tones[isEnabled && count === 1 ? tone : 'plain'];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {count > 1 ? (
        <Text variant="caption" color={color} maxScale={1}>
          {count}
        </Text>
      ) : (
        <Icon source={icon} size={size * 0.54} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
