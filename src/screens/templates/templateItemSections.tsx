import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { joinDetails } from '../../domain/labels';
import { describeTimerTime } from '../../domain/timerLabels';
import type { TemplateSummary } from '../../domain/templates/applyTemplate';
import type { SkipReason, TemplateItem } from '../../domain/templates/TemplatePlanner';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/rows/Row';
import { createSection, type ListSection } from '../../ui/screen/SectionListScreen';
import { TONE_ICONS } from '../../ui/status/Banner';
import { Text } from '../../ui/Text';
import type { ValueFormat } from '../../ui/values/valueFormats';
import { describeViolation } from '../errors/errorMessages';
import { describeRecordKind } from '../importFile/importSections';
import { describeDays } from '../timers/describeTimer';

const ITEM_KINDS = {
  group: { ...describeRecordKind('groups'), label: 'Group settings' },
  profile: describeRecordKind('profiles'),
  profileRoom: { ...describeRecordKind('profiles'), label: 'Changes of its profile' },
  roomItems: { ...describeRecordKind('groups'), label: 'Rows, scenes and keypads' },
  links: { ...describeRecordKind('groups'), label: 'Linked rooms' },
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
    case 'linkedRoomsNotFound':
      return 'This zone has none of the rooms that it links to.';
    case 'sceneNotFound':
      return 'Its scene isn’t in this zone.';
    case 'noSceneNumber':
      return 'This zone has no room for more scenes.';
    case 'refused':
      return describeViolation(reason.violation);
  }
}

function describeItem(item: TemplateItem, timeFormat: ValueFormat): string {
  return joinDetails(
    ITEM_KINDS[item.kind].label,
    item.kind === 'timer' && describeTimerTime(item, timeFormat.formatValue),
    item.kind === 'timer' && describeDays(item),
  );
}

export function createSkippedItemSection(
  skipped: TemplateSummary['skipped'],
  timeFormat: ValueFormat,
): ListSection {
  return createSection({
    title: 'Skipped',
    items: skipped,
    renderRow: (item, position) => (
      <Row
        icon={ITEM_KINDS[item.kind].icon}
        title={item.name}
        subtitle={describeItem(item, timeFormat)}
        accessibilityLabel={`${item.name}, ${describeItem(item, timeFormat)}, ${describeSkipReason(item.reason)}`}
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
}

export function createAppliedItemSection(
  applied: TemplateSummary['applied'],
  timeFormat: ValueFormat,
): ListSection {
  return createSection({
    title: 'Applied',
    items: applied,
    renderRow: (item, position) => (
      <Row
        icon={ITEM_KINDS[item.kind].icon}
        title={item.name}
        subtitle={joinDetails(describeItem(item, timeFormat), !item.hasChanged && 'already set')}
        trailing={<Icon source={TONE_ICONS.success} color="success" />}
        position={position}
      />
    ),
  });
}
