import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconSource } from '../Icon';
import { Touchable } from '../inputs/Touchable';
import { Text } from '../Text';
import { useTheme } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';

export interface Tab {
  name: string;
  label: string;
  icon: IconSource;
}

interface TabBarProps {
  tabs: readonly Tab[];
  selectedName: string | undefined;
  onSelect: (name: string) => void;
}

export function TabBar({ tabs, selectedName, onSelect }: TabBarProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.background,
          borderTopColor: colors.separator,
          paddingBottom: Math.max(insets.bottom, spacing.xs),
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ name, label, icon }) => {
          const isSelected = name === selectedName;
          const color = isSelected ? 'textPrimary' : 'textSecondary';
          return (
            <Touchable
              key={name}
              role="tab"
              label={label}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => onSelect(name)}
              style={styles.tab}
            >
              <Icon source={icon} size={24} color={color} strokeWidth={isSelected ? 2.4 : 1.8} />
              <Text variant="caption" color={color} maxScale={1.2} numberOfLines={1}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  tabs: { width: '100%', maxWidth: 640, flexDirection: 'row' },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
