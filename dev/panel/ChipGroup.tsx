import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { VStack } from '../../src/ui/Stack';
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
      <View style={styles.chips}>{children}</View>
    </VStack>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
