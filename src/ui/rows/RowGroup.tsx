import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';

/** Where a row stands in its card. Only rows of a virtualised list need it. */
export type RowPosition = 'first' | 'middle' | 'last' | 'only';

const SEPARATOR_HEIGHT = 1;

export function getRowPosition(index: number, rowCount: number): RowPosition {
  if (rowCount === 1) return 'only';
  if (index === 0) return 'first';
  return index === rowCount - 1 ? 'last' : 'middle';
}

/** A card of rows. Every row draws a separator above itself, and the card clips the first one. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.group}>
      <View style={styles.groupContent}>{children}</View>
    </View>
  );
}

interface RowSurfaceProps {
  position?: RowPosition;
  isHighlighted?: boolean;
  children: ReactNode;
}

/** The background, corners and separator of a row. */
export function RowSurface({
  position = 'middle',
  isHighlighted,
  children,
}: RowSurfaceProps): ReactElement {
  const { colors } = useTheme();
  const isFirst = position === 'first' || position === 'only';
  const isLast = position === 'last' || position === 'only';
  return (
    <View
      style={[
        { backgroundColor: isHighlighted ? colors.surfaceRaised : colors.surface },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <View style={[styles.separator, { backgroundColor: colors.separator }]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: radius.card, overflow: 'hidden' },
  groupContent: { marginTop: -SEPARATOR_HEIGHT },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  separator: { height: SEPARATOR_HEIGHT, marginHorizontal: spacing.lg },
});
