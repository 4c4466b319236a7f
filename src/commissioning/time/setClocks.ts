import { getFirmwareProfile } from '../../domain/devices/firmwareProfile';
import { updateNode } from '../../domain/edits/nodeEdits';
import { findNextOffsetChange } from '../../domain/programs/localTime';
import type { Device } from '../../domain/records/schemas';
import type { Message } from '../../mesh/messages';
import { TAI_UTC_DELTA_S } from '../../mesh/tables/sceneAndTime';
import type { Clock } from '../../runtime/clock';
import { assertValue, type DeviceLink } from '../clients/deviceLink';
import type { ZoneContext } from '../zoneContext';
import {
  createLinkRequester,
  createTimeGet,
  getReplyTime,
  type TimeRequester,
} from './timeRequests';

const PHONE_TIME_UNCERTAINTY_MS = 1000;

/**
 * Sets the time and schedules the next daylight saving change. Telink firmware applies that change
 * at once, so Time Set comes last. Returns the lights that confirmed the present offset.
 */
export async function setClocks(
  context: ZoneContext,
  lights: Device[],
  request: TimeRequester,
): Promise<Device[]> {
  const { clock } = context;
  const candidates = lights.filter(({ node }) => !getFirmwareProfile(node).appliesZoneChangeAtOnce);
  const earlyLights = await scheduleOffsetChange(clock, candidates, request);
  const replies = await request(lights, () => createTimeSet(clock));
  recordEarlyLights(context, earlyLights);
  const utcOffsetMinutes = clock.getUtcOffsetMinutes(clock.getTimeMs());
  return lights.filter(
    (light) => getReplyTime(replies.get(light))?.utcOffsetMinutes === utcOffsetMinutes,
  );
}

export async function setLightClock(link: DeviceLink): Promise<void> {
  const confirmedLights = await setClocks(link.context, [link.device], createLinkRequester(link));
  assertValue('count of set clocks', 1, confirmedLights.length);
}

/** Returns the lights that applied the change at once. A time zone without a change cancels any. */
async function scheduleOffsetChange(
  clock: Clock,
  lights: Device[],
  request: TimeRequester,
): Promise<Device[]> {
  const timeMs = clock.getTimeMs();
  const change = findNextOffsetChange(clock, timeMs);
  const params = {
    newUtcOffsetMinutes: change?.utcOffsetMinutes ?? clock.getUtcOffsetMinutes(timeMs),
    changeTimeMs: change?.timeMs ?? null,
  };
  // The read-back shows an early change only in a light that had the present offset.
  if (change) await request(lights, () => createTimeSet(clock));
  await request(lights, () => ({ opcode: 'TIME_ZONE_SET', params }));
  if (!change) return [];
  const replies = await request(lights, createTimeGet);
  return lights.filter((light) => {
    const time = getReplyTime(replies.get(light));
    return time?.utcOffsetMinutes === change.utcOffsetMinutes && time.timeMs < change.timeMs;
  });
}

function recordEarlyLights({ document }: ZoneContext, lights: Device[]): void {
  const nodes = lights.flatMap(({ nodeId }) => document.data.devices.get(nodeId)?.node ?? []);
  document.commit(
    nodes.map(({ id, observedProfile }) =>
      updateNode(id, { observedProfile: { ...observedProfile, appliesZoneChangeAtOnce: true } }),
    ),
  );
}

/** A light without a time accepts one from a neighbour only if it has the authority flag. */
function createTimeSet(clock: Clock): Message<'TIME_SET'> {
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
