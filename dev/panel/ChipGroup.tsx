import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HStack, VStack } from '../../src/ui/Stack';
import { Text } from '../../src/ui/Text';
import { spacing } from '../../src/ui/theme/tokens';

/** Chips that wrap, under a caption. */
export function ChipGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <VStack gap="none">
      {title && (
        <Text variant="caption" color="textSecondary">
          {title}
        </Text>
      )}
      <HStack gap="none" wrap style={styles.chips}>
        {children}
      </HStack>
    </VStack>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: spacing.sm } });
