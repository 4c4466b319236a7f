import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { formatCount, joinDetails, ROOM_TYPE_LABELS } from '../../domain/labels';
import { formatDuration } from '../../domain/sensorBehaviour';
import type { Template, TemplateGroup } from '../../domain/templates/template';
import type { Count } from '../../ui/rows/CountRow';
import { Row } from '../../ui/rows/Row';
import { createSection, type ListSection } from '../../ui/screen/SectionListScreen';

export function listTemplateCounts({ profiles = [], groups, scenes, timers }: Template): Count[] {
  const lists = { group: groups, scene: scenes, timer: timers };
  return Object.entries(profiles.length > 0 ? { ...lists, profile: profiles } : lists).map(
    ([noun, { length }]) => ({ label: length === 1 ? noun : `${noun}s`, count: length }),
  );
}

export function createTemplateGroupSection(
  title: string,
  groups: readonly TemplateGroup[],
): ListSection {
  return createSection({
    title,
    items: groups,
    renderRow: ({ name, roomType, settings, circadian, items, profileName }, position) => (
      <Row
        icon={LayoutGrid}
        title={name}
        subtitle={joinDetails(
          profileName ? `Profile: ${profileName}` : roomType && ROOM_TYPE_LABELS[roomType],
          `${formatDuration(settings.occupancyTimeoutS)} timeout`,
          items?.rows.length ? formatCount(items.rows.length, 'row') : null,
          items?.scenes.length ? formatCount(items.scenes.length, 'scene') : null,
          circadian?.enabled && 'circadian',
        )}
        position={position}
      />
    ),
  });
}
