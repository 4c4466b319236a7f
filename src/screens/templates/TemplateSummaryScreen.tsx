import { router } from 'expo-router';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatCount, joinDetails } from '../../domain/labels';
import { parseTimeOfDay } from '../../domain/programs/localTime';
import type {
  SkipReason,
  TemplateItem,
  TemplateSummary,
} from '../../domain/templates/applyTemplate';
import { Icon } from '../../ui/Icon';
import { Button } from '../../ui/inputs/Button';
import { Row } from '../../ui/rows/Row';
import { createSection, SectionListScreen } from '../../ui/screen/SectionListScreen';
import { TONE_ICONS } from '../../ui/status/Banner';
import { SummaryCard, ToneBadge } from '../../ui/status/SummaryCard';
import { Text } from '../../ui/Text';
import { useClockTimeFormat } from '../common/formatting';
import { SavedStatus } from '../common/SavedStatus';
import { useZoneSession } from '../common/storeHooks';
import { useZonePath } from '../common/useZonePath';
import { describeViolation } from '../errors/errorMessages';
import { describeRecordKind } from '../importFile/importSections';
import { describeWeekdays } from '../timers/describeTimer';

const ITEM_KINDS = {
  group: { ...describeRecordKind('groups'), label: 'Group settings' },
  circadian: describeRecordKind('circadian'),
  scene: describeRecordKind('scenes'),
  timer: describeRecordKind('timers'),
};

function describeSkipReason(reason: SkipReason): string {
  switch (reason.code) {
    case 'groupNotFound':
      return 'This zone has no group of that name.';
    case 'sceneGroupsNotFound':
      return 'This zone has none of the scene’s groups.';
    case 'sceneNotFound':
      return 'Its scene isn’t in this zone.';
    case 'noSceneNumber':
      return 'This zone has no room for more scenes.';
    case 'refused':
      return describeViolation(reason.violation);
  }
}

const SavedInDevices = observer(function SavedInDevices(): ReactElement {
  const { sync } = useZoneSession();
  return <SavedStatus counts={sync.counts} noun="device" />;
});

interface TemplateSummaryScreenProps {
  subtitle: string;
  summary: TemplateSummary;
  isApplying: boolean;
  onCreateGroups: (names: string[]) => void;
}

/** What a template applied, and what it skipped and why. */
export function TemplateSummaryScreen({
  subtitle,
  summary: { applied, skipped },
  isApplying,
  onCreateGroups,
}: TemplateSummaryScreenProps): ReactElement {
  const getPath = useZonePath();
  const timeFormat = useClockTimeFormat();
  const tone = skipped.length === 0 ? 'success' : 'warning';
  const missingGroupNames = skipped
    .filter(({ kind, reason }) => kind === 'group' && reason.code === 'groupNotFound')
    .map(({ name }) => name);
  const hasChanges = applied.some(({ hasChanged }) => hasChanged);

  const describeItem = (item: TemplateItem): string =>
    joinDetails(
      ITEM_KINDS[item.kind].label,
      item.kind === 'timer' && timeFormat.formatValue(parseTimeOfDay(item.time)),
      item.kind === 'timer' && describeWeekdays(item.weekdays),
    );
  const skippedSection = createSection({
    title: 'Skipped',
    items: skipped,
    renderRow: (item, position) => (
      <Row
        icon={ITEM_KINDS[item.kind].icon}
        title={item.name}
        subtitle={describeItem(item)}
        accessibilityLabel={`${item.name}, ${describeItem(item)}, ${describeSkipReason(item.reason)}`}
        footer={
          <Text variant="secondary" color="warning">
            {describeSkipReason(item.reason)}
          </Text>
        }
        trailing={<Icon source={CircleMinus} color="warning" />}
        position={position}
      />
    ),
  });
  const appliedSection = createSection({
    title: 'Applied',
    items: applied,
    renderRow: (item, position) => (
      <Row
        icon={ITEM_KINDS[item.kind].icon}
        title={item.name}
        subtitle={joinDetails(describeItem(item), !item.hasChanged && 'already set')}
        trailing={<Icon source={TONE_ICONS.success} color="success" />}
        position={position}
      />
    ),
  });

  return (
    <SectionListScreen
      title="Template applied"
      subtitle={subtitle}
      header={
        <SummaryCard
          figure={<ToneBadge tone={tone} />}
          title={joinDetails(`${applied.length}\u00a0applied`, `${skipped.length}\u00a0skipped`)}
          message={
            hasChanges
              ? 'The lights get the changes while this zone is open.'
              : 'Nothing in the zone changed.'
          }
        >
          {hasChanges && <SavedInDevices />}
        </SummaryCard>
      }
      sections={[skippedSection, appliedSection]}
      bottomActions={
        <>
          {missingGroupNames.length > 0 && (
            <Button
              label={`Create ${formatCount(missingGroupNames.length, 'missing group')}`}
              variant="secondary"
              isBusy={isApplying}
              onPress={() => onCreateGroups(missingGroupNames)}
            />
          )}
          <Button label="Show zone" onPress={() => router.dismissTo(getPath())} />
        </>
      }
    />
  );
}
