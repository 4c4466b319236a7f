import { listScenes } from '../../domain/edits/sceneEdits';
import type { Group } from '../../domain/records/schemas';
import { html, type Html } from './html';
import { renderLightChip } from './parts';
import type { ReportInput } from './reportInput';

/** A line for each of the room's own scenes: its level, then those of its rows. Null without one. */
export function renderRoomScenes({ data }: ReportInput, room: Group): Html[] | null {
  const lines = listScenes(data, room.id).map(({ name, entries }) => {
    const chips = entries.flatMap((entry) => {
      const group = data.groups.get(entry.groupId);
      return group
        ? renderLightChip(group.id === room.id ? name : `${name} · ${group.name}`, entry)
        : [];
    });
    return html`<div>${chips}</div>`;
  });
  return lines.length > 0 ? lines : null;
}
