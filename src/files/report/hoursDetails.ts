// The report's parts for after-hours settings and for rooms that run from dusk to dawn.
import { CLOSING_NOTE, describeAfterHours } from '../../domain/afterHours';
import {
  describeAfterHoursProblem,
  followsAfterHours,
} from '../../domain/planning/afterHoursRooms';
import { getSensorBehaviour } from '../../domain/planning/groupBehaviour';
import {
  assessOutdoorRoom,
  describeDuskToDawn,
  describeMethodLimits,
} from '../../domain/planning/outdoorRooms';
import type { ZoneIndex } from '../../domain/planning/zoneIndex';
import type { DuskToDawn, Group } from '../../domain/records/schemas';
import { html, type Html } from './html';

function renderLines(lines: (string | false | null | undefined)[]): Html[] | null {
  const texts = lines.filter(Boolean);
  return texts.length === 0 ? null : texts.map((text) => html`<div>${text}</div>`);
}

export function renderAfterHours(index: ZoneIndex, group: Group): Html[] | null {
  const isFollowed = followsAfterHours(index, group);
  return renderLines([
    isFollowed && describeAfterHours(getSensorBehaviour(index, group)),
    isFollowed && CLOSING_NOTE,
    describeAfterHoursProblem(index, group),
  ]);
}

export function describeOutdoorBehaviour(
  index: ZoneIndex,
  group: Group,
  duskToDawn: DuskToDawn,
): string {
  const { isRunning, hasBoost } = assessOutdoorRoom(index, group, duskToDawn);
  return isRunning
    ? describeDuskToDawn(group, duskToDawn, hasBoost)
    : 'These lights don’t run from dusk to dawn.';
}

export function renderDuskToDawn(index: ZoneIndex, group: Group): Html[] | null {
  if (!group.duskToDawn) return null;
  const { failure, limitations, uncheckedNote, isRunning } = assessOutdoorRoom(
    index,
    group,
    group.duskToDawn,
  );
  const photocell = index.data.devices.get(index.sensorsByGroup.get(group.id)?.photocellId ?? '');
  return renderLines([
    failure,
    ...limitations,
    uncheckedNote,
    photocell && `Light sensor: ${photocell.name}`,
    isRunning && describeMethodLimits(index.data.zone, group.duskToDawn.method),
  ]);
}
