import { getFirmwareProfile } from '../../domain/devices/firmwareProfile';
import { getTimeAddress } from '../../domain/devices/timeServer';
import { findNextOffsetChange } from '../../domain/programs/localTime';
import type { Device } from '../../domain/records/schemas';
import type { Message } from '../../mesh/messages';
import { TAI_UTC_DELTA_S } from '../../mesh/tables/sceneAndTime';
import { MeshError } from '../../mesh/errors';
import { createDeviceLink, type DeviceLink } from '../clients/deviceLink';
import { recordObservation } from '../clients/observedProfile';
import type { ZoneContext } from '../zoneContext';
import { isScheduled } from './scheduledLights';
import {
  createLinkRequester,
  createTimeGet,
  getReplyTime,
  type TimeRequester,
} from './timeRequests';
import type { TimeReference } from './ZoneClock';

const PHONE_TIME_UNCERTAINTY_MS = 1000;

/**
 * Sets the time and schedules the next daylight saving change. Telink firmware applies that change
 * at once, so Time Set comes last. Returns the lights that confirmed the present offset.
 */
export async function setClocks(
  context: ZoneContext,
  reference: TimeReference,
  lights: Device[],
  request: TimeRequester,
): Promise<Device[]> {
  const candidates = lights.filter(({ node }) => !getFirmwareProfile(node).appliesZoneChangeAtOnce);
  const earlyLights = await scheduleOffsetChange(reference, candidates, request);
  const confirmedLights = await setTime(context, reference, lights, request);
  for (const light of earlyLights) {
    recordObservation(createDeviceLink(context, light), { appliesZoneChangeAtOnce: true });
  }
  return confirmedLights;
}

/** Sets the time and the present offset alone. Returns the lights that confirmed that offset. */
export async function setTime(
  context: ZoneContext,
  reference: TimeReference,
  lights: Device[],
  request: TimeRequester,
): Promise<Device[]> {
  const replies = await request(lights, () => createTimeSet(reference));
  const confirmedLights = lights.filter((light) => {
    const time = getReplyTime(replies.get(light));
    return time && time.utcOffsetMinutes === reference.timeZone.getUtcOffsetMinutes(time.timeMs);
  });
  for (const { nodeId } of confirmedLights) context.zoneClock.recordSet(nodeId);
  return confirmedLights;
}

/** In a zone that waits for its time zone, only notes whether the light has a time. */
export async function setLightClock(link: DeviceLink): Promise<void> {
  const { context, device } = link;
  const reference = await context.zoneClock.getReference();
  if (!reference) return checkLightClock(link);
  // Time Set would hide a lost clock, after which the light's other entries must be written again.
  if (isScheduled(context, device)) await checkLightClock(link);
  const confirmedLights = await setClocks(context, reference, [device], createLinkRequester(link));
  if (confirmedLights.length === 0) {
    throw new MeshError('refused', 'Device holds another utcOffsetMinutes after TIME_SET');
  }
}

export async function checkLightClock({ context, device, request }: DeviceLink): Promise<void> {
  const reply = await request({ dst: getTimeAddress(device), opcode: 'TIME_GET', params: {} });
  context.zoneClock.recordTime(device, reply.params.time);
}

/** Returns the lights that applied the change at once. A time zone without a change cancels any. */
async function scheduleOffsetChange(
  reference: TimeReference,
  lights: Device[],
  request: TimeRequester,
): Promise<Device[]> {
  const { timeZone } = reference;
  const timeMs = reference.getTimeMs();
  const change = findNextOffsetChange(timeZone, timeMs);
  const params = {
    newUtcOffsetMinutes: change?.utcOffsetMinutes ?? timeZone.getUtcOffsetMinutes(timeMs),
    changeTimeMs: change?.timeMs ?? null,
  };
  // The read-back shows an early change only in a light that had the present offset.
  if (change) await request(lights, () => createTimeSet(reference));
  await request(lights, () => ({ opcode: 'TIME_ZONE_SET', params }));
  if (!change) return [];
  const replies = await request(lights, createTimeGet);
  return lights.filter((light) => {
    const time = getReplyTime(replies.get(light));
    return time?.utcOffsetMinutes === change.utcOffsetMinutes && time.timeMs < change.timeMs;
  });
}

/** A light without a time accepts one from a neighbour only if it has the authority flag. */
function createTimeSet(reference: TimeReference): Message<'TIME_SET'> {
  const timeMs = reference.getTimeMs();
  return {
    opcode: 'TIME_SET',
    params: {
      timeMs,
      uncertaintyMs: PHONE_TIME_UNCERTAINTY_MS,
      isAuthority: true,
      taiUtcDeltaS: TAI_UTC_DELTA_S,
      utcOffsetMinutes: reference.timeZone.getUtcOffsetMinutes(timeMs),
    },
  };
}
