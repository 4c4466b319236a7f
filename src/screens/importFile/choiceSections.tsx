import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, formatList, joinDetails } from '../../domain/labels';
import type { RestorableItem } from '../../domain/merge/deletionQuestions';
import type {
  MergeChoices,
  MergeOption,
  MergeQuestion,
  Source,
} from '../../domain/merge/mergeChoices';
import { CheckboxRow, RadioRow, Row } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { createSection, type ListSection } from '../../ui/screen/SectionListScreen';
import { spacing } from '../../ui/theme/tokens';
import { formatRelativeTime } from '../common/formatting';
import {
  describeContent,
  describePart,
  describeRecordTitle,
  describeValue,
  identifyRecord,
  type Wording,
} from './describeValues';
import { describeRecordKind } from './importSections';

const MAX_CLOCK_SKEW_MS = 5 * 60_000;

const SOURCE_LABELS: Record<Source, string> = {
  local: 'This phone',
  file: 'The file',
  both: 'Both changes',
};

export interface ChoiceContext {
  choices: MergeChoices;
  onChoose: (choices: MergeChoices) => void;
  isDisabled: boolean;
  wording: Wording;
  nowMs: number;
}

function describeOption(
  { field, itemId }: MergeQuestion,
  { record }: MergeOption,
  wording: Wording,
): string {
  if (record === null) return 'Delete it';
  if (field === 'isDeleted') return 'Keep it, with its changes';
  return describeValue({ field, itemId }, record, wording) ?? '';
}

/** A time in the future comes from a wrong clock, and is left out. */
function describeOrigin({ source, timeMs }: MergeOption, nowMs: number): string {
  const isTimeKnown = timeMs !== null && timeMs <= nowMs + MAX_CLOCK_SKEW_MS;
  return joinDetails(SOURCE_LABELS[source], isTimeKnown && formatRelativeTime(timeMs, nowMs));
}

interface ConflictCardProps extends ChoiceContext {
  question: MergeQuestion;
}

function ConflictCard({
  question,
  choices,
  onChoose,
  isDisabled,
  wording,
  nowMs,
}: ConflictCardProps): ReactElement {
  const { key, kind, field, itemId, options, defaultSource } = question;
  const { icon, label } = describeRecordKind(kind);
  const title = describeRecordTitle(question, wording);
  const topic =
    field === 'isDeleted' ? 'Deleted on one phone' : describePart({ field, itemId }, wording);
  const selectedSource = choices.get(key) ?? defaultSource;
  return (
    <RowGroup>
      <Row
        icon={icon}
        title={title}
        subtitle={joinDetails(label, identifyRecord(question, wording), topic)}
      />
      <View role="radiogroup" aria-label={`${title}, ${topic}`}>
        {options.map((option) => (
          <RadioRow
            key={option.source}
            title={describeOption(question, option, wording)}
            subtitle={describeOrigin(option, nowMs)}
            isChecked={option.source === selectedSource}
            isHighlighted={option.source === selectedSource}
            isDisabled={isDisabled}
            onPress={() => onChoose(new Map([[key, option.source]]))}
          />
        ))}
      </View>
    </RowGroup>
  );
}

export function createEditConflictSection(
  questions: readonly MergeQuestion[],
  context: ChoiceContext,
): ListSection {
  return createSection({
    title: 'Changed on both phones',
    items: questions,
    getKey: ({ key }) => key,
    renderRow: (question, position) => (
      <View style={(position === 'first' || position === 'middle') && styles.cardGap}>
        <ConflictCard question={question} {...context} />
      </View>
    ),
  });
}

/** "With 2 timers and 1 switch button". Empty for an item that is restored alone. */
function describeRelated({ relatedKinds }: RestorableItem): string {
  const counts = [...new Set(relatedKinds)].map((kind) => {
    const count = relatedKinds.filter((each) => each === kind).length;
    return formatCount(count, describeRecordKind(kind).label.toLowerCase());
  });
  return counts.length > 0 ? `With ${formatList(counts, counts.length)}` : '';
}

export function createRestoreSection(
  items: readonly RestorableItem[],
  { choices, onChoose, isDisabled, wording }: ChoiceContext,
): ListSection {
  const isRestored = ({ key }: RestorableItem): boolean => choices.get(key) === 'file';
  const setRestored = (changedItems: readonly RestorableItem[], isChecked: boolean): void =>
    onChoose(new Map(changedItems.map(({ key }) => [key, isChecked ? 'file' : 'local'])));
  const areAllRestored = items.every(isRestored);
  const toggleAll = {
    label: areAllRestored ? 'Select none' : 'Select all',
    onPress: () => setRestored(items, !areAllRestored),
  };
  return createSection({
    title: 'Restore deleted items',
    action: items.length > 1 ? toggleAll : undefined,
    items,
    getKey: ({ key }) => key,
    renderRow: (item, position) => {
      const details = joinDetails(
        describeRecordKind(item.kind).label,
        describeContent(item, wording),
      );
      return (
        <CheckboxRow
          title={describeRecordTitle(item, wording)}
          subtitle={[details, describeRelated(item)].filter(Boolean).join('\n')}
          isChecked={isRestored(item)}
          isDisabled={isDisabled}
          onChange={(isChecked) => setRestored([item], isChecked)}
          position={position}
        />
      );
    },
  });
}

const styles = StyleSheet.create({
  cardGap: { marginBottom: spacing.md },
});
