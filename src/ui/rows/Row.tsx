import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { playSelectionHaptic } from '../haptics';
import { Icon, type IconSource } from '../Icon';
import { IconTile } from '../IconTile';
import { Checkbox } from '../inputs/Checkbox';
import { ToggleMark } from '../inputs/Toggle';
import { Touchable } from '../inputs/Touchable';
import { Text } from '../Text';
import { useTheme } from '../theme/ThemeProvider';
import { getToneColorName, spacing, type Tone } from '../theme/tokens';
import { RowSurface, type RowPosition } from './RowGroup';

interface BaseRowProps {
  title: string;
  subtitle?: string;
  subtitleTone?: Tone;
  value?: string;
  valueTone?: Tone;
  /** Short for a neutral `IconTile` as `leading`. */
  icon?: IconSource;
  leading?: ReactNode;
  /** Display only: it is part of the row's own touch target. */
  trailing?: ReactNode;
  /** Under the subtitle, such as a `StepBar`. */
  footer?: ReactNode;
  /** A control of its own at the end of the row, outside the row's touch target. */
  action?: ReactNode;
  position?: RowPosition;
  isHighlighted?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Defaults to the title, subtitle and value. */
  accessibilityLabel?: string;
}

interface RowControl {
  role: 'button' | 'checkbox' | 'radio' | 'switch';
  onPress: () => void;
  isChecked?: boolean;
  before?: ReactNode;
  after?: ReactNode;
}

function BaseRow({ control, ...row }: BaseRowProps & { control?: RowControl }): ReactElement {
  const { isLargeText } = useTheme();
  const { title, subtitle, value, action, isDestructive } = row;
  const label = row.accessibilityLabel ?? [title, subtitle, value].filter(Boolean).join(', ');
  const valueText = value !== undefined && (
    <Text
      color={getToneColorName(row.valueTone ?? 'neutral')}
      align={isLargeText ? undefined : 'right'}
      style={!isLargeText && styles.value}
    >
      {value}
    </Text>
  );
  const content = (
    <>
      {control?.before}
      {row.leading}
      {row.icon && !isLargeText && (
        <IconTile icon={row.icon} tone={isDestructive ? 'danger' : 'neutral'} />
      )}
      <View style={styles.texts}>
        <Text variant="row" color={isDestructive ? 'danger' : 'textPrimary'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color={getToneColorName(row.subtitleTone ?? 'neutral')}>
            {subtitle}
          </Text>
        )}
        {isLargeText && valueText}
        {row.footer ? <View style={styles.footer}>{row.footer}</View> : null}
      </View>
      {!isLargeText && valueText}
      {row.trailing}
      {control?.after}
    </>
  );
  const contentStyle = [styles.content, action ? styles.contentBeforeAction : null];
  return (
    <RowSurface position={row.position} isHighlighted={row.isHighlighted}>
      <View style={styles.line}>
        {control ? (
          <Touchable
            role={control.role}
            label={label}
            aria-checked={control.isChecked}
            isDisabled={row.isDisabled}
            onPress={() => control.onPress()}
            style={contentStyle}
          >
            {content}
          </Touchable>
        ) : (
          <View accessible aria-label={label} style={contentStyle}>
            {content}
          </View>
        )}
        {action ? <View style={styles.action}>{action}</View> : null}
      </View>
    </RowSurface>
  );
}

export interface RowProps extends BaseRowProps {
  onPress?: () => void;
  /** Turn it off for a row that runs an action and opens nothing. */
  hasChevron?: boolean;
}

export function Row({ onPress, hasChevron = true, ...row }: RowProps): ReactElement {
  const after = hasChevron && <Icon source={ChevronRight} size={18} color="textSecondary" />;
  return <BaseRow {...row} control={onPress && { role: 'button', onPress, after }} />;
}

interface CheckedRowProps extends BaseRowProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function ToggleRow({ isChecked, onChange, ...row }: CheckedRowProps): ReactElement {
  const onPress = (): void => {
    playSelectionHaptic();
    onChange(!isChecked);
  };
  const after = <ToggleMark value={isChecked} />;
  return <BaseRow {...row} control={{ role: 'switch', isChecked, onPress, after }} />;
}

export function CheckboxRow({ isChecked, onChange, ...row }: CheckedRowProps): ReactElement {
  const onPress = (): void => onChange(!isChecked);
  const before = <Checkbox isChecked={isChecked} />;
  return <BaseRow {...row} control={{ role: 'checkbox', isChecked, onPress, before }} />;
}

interface RadioRowProps extends BaseRowProps {
  isChecked: boolean;
  onPress: () => void;
}

export function RadioRow({ isChecked, onPress, ...row }: RadioRowProps): ReactElement {
  const after = isChecked && <Icon source={Check} color="accent" strokeWidth={2.5} />;
  return <BaseRow {...row} control={{ role: 'radio', isChecked, onPress, after }} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  contentBeforeAction: { paddingRight: spacing.sm },
  texts: { flex: 1 },
  value: { maxWidth: '55%' },
  footer: { marginTop: 6 },
  action: { paddingRight: spacing.md, paddingVertical: spacing.xs },
});
