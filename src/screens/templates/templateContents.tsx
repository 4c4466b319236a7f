import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { joinDetails, ROOM_TYPE_LABELS } from '../../domain/labels';
import { formatDuration } from '../../domain/sensorBehaviour';
import type { Template, TemplateGroup } from '../../domain/templates/template';
import type { Count } from '../../ui/rows/CountRow';
import { Row } from '../../ui/rows/Row';
import { createSection, type ListSection } from '../../ui/screen/SectionListScreen';

export function listTemplateCounts({ groups, scenes, timers }: Template): Count[] {
  return Object.entries({ group: groups, scene: scenes, timer: timers }).map(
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
    renderRow: ({ name, roomType, settings, circadian }, position) => (
      <Row
        icon={LayoutGrid}
        title={name}
        subtitle={joinDetails(
          roomType && ROOM_TYPE_LABELS[roomType],
          `${formatDuration(settings.occupancyTimeoutS)} timeout`,
          circadian?.enabled && 'circadian',
        )}
        position={position}
      />
    ),
  });
}
