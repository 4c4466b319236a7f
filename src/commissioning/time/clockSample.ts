import { findTimeAddress, getTimeAddress } from '../../domain/devices/timeServer';
import { findNextOffsetChange } from '../../domain/programs/localTime';
import type { TimeZone } from '../../domain/programs/timeZone';
import type { Device } from '../../domain/records/schemas';
import { getLastKnownSettings } from '../../domain/settings/settingState';
import { ignoreTimeout } from '../../mesh/errors';
import type { ParamsOf } from '../../mesh/messages';
import { ModelId } from '../../mesh/models';
import type { MeshTime } from '../../mesh/tables/sceneAndTime';
import type { ZoneContext } from '../zoneContext';

const SAMPLE_SIZE = 4;
const SAMPLE_OPTIONS = { timeoutMs: 4000 };
const MINUTE_MS = 60_000;

type Context = Pick<ZoneContext, 'document' | 'statuses' | 'transport' | 'clock'>;

/** A few lights that keep time, spread over the zone so that one power cut rarely hits them all. */
export function chooseSampleLights(context: Context): Device[] {
  const devices = [...context.document.data.devices.values()].filter(
    (device) => findTimeAddress(device) !== undefined,
  );
  const sliceLength = Math.ceil(devices.length / SAMPLE_SIZE);
  return Array.from({ length: SAMPLE_SIZE }, (_, index) => index * sliceLength).flatMap(
    (start) =>
      devices
        .slice(start, start + sliceLength)
        .find((device) => isTimeServerBound(context, device)) ?? [],
  );
}

/** Unlike `isScheduled`, also true while a light's only entry is being replaced. */
function isTimeServerBound({ statuses }: Context, light: Device): boolean {
  const bindings = getLastKnownSettings(statuses.get(light.id).settings).list('binding');
  return bindings.some(({ modelId }) => modelId === ModelId.timeServer);
}

/** Null for a light that has no time, and undefined for one that does not reply. */
export async function readTime(
  { transport }: Context,
  light: Device,
): Promise<MeshTime | null | undefined> {
  const dst = getTimeAddress(light);
  const reply = await ignoreTimeout(
    transport.request({ dst, opcode: 'TIME_GET', params: {} }, SAMPLE_OPTIONS),
  );
  return reply?.params.time;
}

/** Whether some of `lights` reply, and all of those were last set in `timeZone`. */
export async function confirmTimeZone(
  { transport, clock }: Context,
  lights: Device[],
  timeZone: TimeZone,
): Promise<boolean> {
  const replies = await Promise.all(
    lights.map((light) => {
      const dst = getTimeAddress(light);
      return ignoreTimeout(
        transport.request({ dst, opcode: 'TIME_ZONE_GET', params: {} }, SAMPLE_OPTIONS),
      );
    }),
  );
  const statuses = replies.flatMap((reply) => reply?.params ?? []);
  return (
    statuses.length > 0 &&
    statuses.every((status) => matchesTimeZone(status, timeZone, clock.getTimeMs()))
  );
}

/** The scheduled change decides: time zones share offsets, and Telink's offset may be the future one. */
function matchesTimeZone(
  { utcOffsetMinutes, newUtcOffsetMinutes, changeTimeMs }: ParamsOf<'TIME_ZONE_STATUS'>,
  timeZone: TimeZone,
  nowMs: number,
): boolean {
  if (changeTimeMs === null) {
    const hasChange = findNextOffsetChange(timeZone, nowMs) !== null;
    return !hasChange && utcOffsetMinutes === timeZone.getUtcOffsetMinutes(nowMs);
  }
  const change = findNextOffsetChange(timeZone, changeTimeMs - MINUTE_MS);
  return change?.timeMs === changeTimeMs && change.utcOffsetMinutes === newUtcOffsetMinutes;
}
