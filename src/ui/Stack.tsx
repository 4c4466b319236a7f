import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from './theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  fill?: boolean;
}

export function VStack({
  gap = 'md',
  align,
  justify,
  fill,
  style,
  ...viewProps
}: StackProps): ReactElement {
  const layout = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, fill && { flex: 1 }, style]} {...viewProps} />;
}

export function HStack({
  align = 'center',
  wrap,
  style,
  ...stackProps
}: StackProps & { wrap?: boolean }): ReactElement {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <VStack align={align} style={[layout, style]} {...stackProps} />;
}
