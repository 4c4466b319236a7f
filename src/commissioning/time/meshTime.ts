import { findNextOffsetChange } from '../../domain/programs/localTime';
import type { Message } from '../../mesh/messages';
import { TAI_UTC_DELTA_S } from '../../mesh/tables/sceneAndTime';
import type { Clock } from '../../runtime/clock';

const PHONE_TIME_UNCERTAINTY_MS = 1000;

/** A light without a time accepts one from a neighbour only if it has the authority flag. */
export function createTimeSet(clock: Clock): Message<'TIME_SET'> {
  const timeMs = clock.getTimeMs();
  return {
    opcode: 'TIME_SET',
    params: {
      timeMs,
      uncertaintyMs: PHONE_TIME_UNCERTAINTY_MS,
      isAuthority: true,
      taiUtcDeltaS: TAI_UTC_DELTA_S,
      utcOffsetMinutes: clock.getUtcOffsetMinutes(timeMs),
    },
  };
}

/** Schedules the next daylight saving change, or cancels one where the time zone has none. */
export function createTimeZoneSet(clock: Clock): Message<'TIME_ZONE_SET'> {
  const timeMs = clock.getTimeMs();
  const change = findNextOffsetChange(clock, timeMs);
  return {
    opcode: 'TIME_ZONE_SET',
    params: {
      newUtcOffsetMinutes: change?.utcOffsetMinutes ?? clock.getUtcOffsetMinutes(timeMs),
      changeTimeMs: change?.timeMs ?? null,
    },
  };
}
