import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconSource } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Button, type ButtonProps } from '../../ui/inputs/Button';
import { Card } from '../../ui/rows/Card';
import { HStack, VStack } from '../../ui/Stack';
import { TONE_ICONS } from '../../ui/status/Banner';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { spacing, type Tone } from '../../ui/theme/tokens';

interface NoticeCardProps {
  title: string;
  message: string;
  tone: Tone;
  icon?: IconSource;
  caption?: string;
  details?: string[];
  actions?: ButtonProps[];
}

/** A problem of one device, with a button for each way to resolve it. */
export function NoticeCard({
  title,
  message,
  tone,
  icon = TONE_ICONS[tone],
  caption,
  details = [],
  actions = [],
}: NoticeCardProps): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <Card aria-live="polite">
      <HStack align="flex-start">
        {!isLargeText && <IconTile icon={icon} tone={tone} />}
        <VStack gap="none" fill>
          <Text variant="row" color={tone === 'neutral' ? 'textPrimary' : tone}>
            {title}
          </Text>
          <Text variant="secondary">{message}</Text>
          {caption !== undefined && (
            <Text variant="caption" color="textSecondary" style={styles.caption}>
              {caption}
            </Text>
          )}
        </VStack>
      </HStack>
      {details.map((detail) => (
        <Text key={detail} variant="label">
          {detail}
        </Text>
      ))}
      {actions.length > 0 && (
        <HStack gap="sm" wrap>
          {actions.map((action) => (
            <Button
              key={action.label}
              variant="secondary"
              size="small"
              style={styles.action}
              {...action}
            />
          ))}
        </HStack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: spacing.xs },
  action: { flexGrow: 1, flexShrink: 1 },
});
