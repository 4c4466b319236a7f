import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../inputs/Touchable';
import { Text } from '../Text';
import { MIN_TARGET_SIZE, spacing } from '../theme/tokens';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
  /** For a `ListScreen` item, which has no gap around it. */
  isListItem?: boolean;
}

export function SectionHeader({ title, action, isListItem }: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, isListItem ? styles.listItem : styles.stackItem]}>
      <Text variant="label" color="textSecondary" role="heading" style={styles.title}>
        {title}
      </Text>
      {action && (
        <Touchable
          role="button"
          label={action.label}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <Text variant="label">{action.label}</Text>
        </Touchable>
      )}
    </View>
  );
}

/** A sentence of explanation under a card. */
export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <Text variant="secondary" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  listItem: { marginTop: spacing.xs },
  stackItem: { marginTop: -spacing.xs, marginBottom: -spacing.md },
  title: { flex: 1, paddingVertical: spacing.sm },
  action: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingLeft: spacing.lg },
  footnote: { paddingHorizontal: spacing.xs },
});
