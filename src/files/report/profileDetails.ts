import { compareRoom, findRoomProfile } from '../../domain/profiles/describeRoom';
import { capitalize, getPartLabel, summarizePart } from '../../domain/profiles/partTexts';
import type { Group } from '../../domain/records/schemas';
import { html, type Html } from './html';
import { formatTime, renderName } from './parts';
import type { ReportInput } from './reportInput';

/** The room's profile, and a line for each part in which the room differs from it. */
export function renderProfile(input: ReportInput, room: Group): Html | null {
  const profile = findRoomProfile(input.data, room);
  if (!profile) return null;
  const { actual, expected, differences } = compareRoom(input.data, room.id, profile);
  const formatPointTime = (time: string): string => formatTime(input, time);
  const lines = differences.map((key) => {
    const label = capitalize(getPartLabel(key, expected, actual));
    const own = summarizePart(key, actual, expected, formatPointTime);
    return html`<div>
      ${`${label}: ${own} (profile: ${summarizePart(key, expected, actual, formatPointTime)})`}
    </div>`;
  });
  return html`${renderName(profile.name)}${lines.length > 0 ? ', except:' : ', with no differences'}${lines}`;
}
