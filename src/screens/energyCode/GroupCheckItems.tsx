import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Finding, Fix, GroupCheck } from '../../domain/energy/findings';
import { ROOM_TYPE_LABELS } from '../../domain/labels';
import type { Group } from '../../domain/records/schemas';
import { Icon } from '../../ui/Icon';
import { Button } from '../../ui/inputs/Button';
import { Touchable } from '../../ui/inputs/Touchable';
import { Card } from '../../ui/rows/Card';
import { Row } from '../../ui/rows/Row';
import type { RowPosition } from '../../ui/rows/RowGroup';
import { HStack, VStack } from '../../ui/Stack';
import { TONE_ICONS } from '../../ui/status/Banner';
import { Text } from '../../ui/Text';
import { MIN_TARGET_SIZE, spacing } from '../../ui/theme/tokens';

interface GroupCheckProps {
  check: GroupCheck;
  position: RowPosition;
  onOpen: (group: Group) => void;
  onFix: (group: Group, fix: Fix) => void;
}

function describeRoomType({ roomType }: Group): string {
  return roomType === null ? 'No room type' : ROOM_TYPE_LABELS[roomType];
}

function FindingItem({
  finding: { status, reason, section, fix },
  group,
  onFix,
}: Pick<GroupCheckProps, 'onFix'> & { finding: Finding; group: Group }): ReactElement {
  const isNote = status === 'passing';
  return (
    <VStack gap="sm">
      <Text variant="secondary">
        {isNote && <Text variant="label">Note: </Text>}
        {reason}
        {section !== null && ` Section\u00a0${section}.`}
      </Text>
      {fix && !isNote && (
        <Button
          label={fix.label}
          accessibilityLabel={`${fix.label}, ${group.name}`}
          variant="secondary"
          size="small"
          onPress={() => onFix(group, fix)}
        />
      )}
    </VStack>
  );
}

/** A group that is to be fixed or could not be checked, with each reason and its fix. */
export function GroupCheckCard({ check, position, onOpen, onFix }: GroupCheckProps): ReactElement {
  const { group, status, findings } = check;
  const isToFix = status === 'toFix';
  const isFirst = position === 'first' || position === 'only';
  return (
    <Card style={[styles.card, !isFirst && styles.laterCard]}>
      <Touchable
        role="button"
        label={`${group.name}, ${describeRoomType(group)}, ${isToFix ? 'to fix' : 'not checked'}`}
        onPress={() => onOpen(group)}
        style={styles.heading}
      >
        <Icon
          source={isToFix ? TONE_ICONS.danger : CircleDashed}
          color={isToFix ? 'danger' : 'textSecondary'}
        />
        <HStack fill wrap gap="none" justify="space-between">
          <Text variant="row" style={styles.name}>
            {group.name}
          </Text>
          <Text variant="secondary">{describeRoomType(group)}</Text>
        </HStack>
        <Icon source={ChevronRight} size={18} color="textSecondary" />
      </Touchable>
      <VStack gap="lg">
        {findings.map((finding, index) => (
          <FindingItem key={index} finding={finding} group={group} onFix={onFix} />
        ))}
      </VStack>
    </Card>
  );
}

export function PassingGroupRow({ check, position, onOpen }: GroupCheckProps): ReactElement {
  const { group, findings } = check;
  const notes = findings.map(({ reason }) => reason).join(' ');
  return (
    <Row
      title={group.name}
      subtitle={describeRoomType(group)}
      accessibilityLabel={`${group.name}, ${describeRoomType(group)}, passing. ${notes}`}
      footer={
        notes && (
          <Text variant="secondary">
            <Text variant="label">Note: </Text>
            {notes}
          </Text>
        )
      }
      trailing={<Icon source={TONE_ICONS.success} color="success" />}
      hasChevron={false}
      position={position}
      onPress={() => onOpen(group)}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  laterCard: { marginTop: spacing.md },
  heading: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  name: { flexShrink: 1, paddingRight: spacing.sm },
});
