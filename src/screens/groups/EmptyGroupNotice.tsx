import type { ReactElement } from 'react';
import { Drawing } from '../../ui/drawings/Drawing';
import { Card } from '../../ui/rows/Card';
import { HStack, VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeProvider';

export function EmptyGroupNotice(): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <Card>
      <HStack>
        {!isLargeText && <Drawing name="groups" width={96} />}
        <VStack gap="xs" fill>
          <Text variant="row">This group is empty</Text>
          <Text variant="secondary">
            You can set it up now. Its devices take the settings as you add them.
          </Text>
        </VStack>
      </HStack>
    </Card>
  );
}
