import { formatList, formatShortList } from '../../domain/labels';
import type { Group } from '../../domain/records/schemas';

export function formatGroupNames(groups: Group[]): string {
  return formatList(groups.map(({ name }) => name));
}

export function summarizeGroupNames(groups: Group[]): string {
  return formatShortList(groups.map(({ name }) => name));
}

export const STANDBY_RECALL_EFFECT =
  'Anyone who is in loses the light until a sensor sees them, or in a manual-on room until they press On.';

export function describeLitReturn(groups: Group[]): string {
  return `Sudden darkness is a hazard in ${formatGroupNames(groups)}, so the lights there come on until they time out.`;
}

export function describeOmittedReturn(groups: Group[]): string {
  return `It doesn’t fit in the lights of ${formatGroupNames(groups)}. Delete a scene or timer there.`;
}
