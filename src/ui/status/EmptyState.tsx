import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Drawing, type DrawingName } from '../drawings/Drawing';
import { Button, type ButtonProps } from '../inputs/Button';
import { VStack } from '../Stack';
import { Text } from '../Text';
import { useTheme } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';

const SHORT_WINDOW_HEIGHT = 680;

interface EmptyStateProps {
  drawing: DrawingName;
  title: string;
  message: string;
  /** Only for an action that is not already in the screen's `bottomActions`. */
  action?: ButtonProps;
}

export function EmptyState({ drawing, title, message, action }: EmptyStateProps): ReactElement {
  const { isLargeText } = useTheme();
  const isShortOfSpace = useWindowDimensions().height < SHORT_WINDOW_HEIGHT || isLargeText;
  return (
    <VStack gap="xl" align="center" justify="center" style={styles.container}>
      <Drawing name={drawing} width={isShortOfSpace ? 160 : 240} />
      <VStack gap="sm" style={styles.texts}>
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </VStack>
      {action && <Button variant="secondary" size="small" {...action} />}
    </VStack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.xl },
  texts: { width: '100%', maxWidth: 360 },
});
