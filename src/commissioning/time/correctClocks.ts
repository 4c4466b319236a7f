import type { Device } from '../../domain/records/schemas';
import type { ZoneData } from '../../domain/records/zoneData';
import type { MeshTime } from '../../mesh/tables/sceneAndTime';
import type { ZoneContext } from '../zoneContext';
import { setTime } from './setClocks';
import { createTimeGet, createUnicastRequester, getReplyTime } from './timeRequests';
import type { TimeReference } from './ZoneClock';

/** A smaller error is drift, which waits for the `refresh` round. */
const MAX_DRIFT_MS = 60_000;
const SAMPLE_SIZE = 2;
/** Up to this many devices, a read and a write of every clock take under half a minute. */
const MAX_FULLY_READ_DEVICE_COUNT = 200;

export function canReadEveryClock({ devices }: ZoneData): boolean {
  return devices.size <= MAX_FULLY_READ_DEVICE_COUNT;
}

/**
 * Sets the lost and wrong clocks of one group's `lights`, and returns the lights that did not answer.
 * In a large zone, if a sample is all wrong, as after a power cut, the others are set without a read.
 */
export async function correctClocks(
  context: ZoneContext,
  lights: Device[],
  signal: AbortSignal,
): Promise<Device[]> {
  const { document, findings, zoneClock } = context;
  const request = createUnicastRequester(context, signal);
  const silentLights: Device[] = [];
  const listWrongLights = async (lightsToRead: Device[]): Promise<Device[]> => {
    const replies = await request(lightsToRead, createTimeGet);
    silentLights.push(...lightsToRead.filter((light) => !replies.has(light)));
    for (const [light, reply] of replies) zoneClock.recordTime(light, getReplyTime(reply) ?? null);
    const reference = await zoneClock.getReference();
    return [...replies].flatMap(([light, reply]) =>
      reference && needsCorrection(getReplyTime(reply) ?? null, reference) ? light : [],
    );
  };

  const sample = canReadEveryClock(document.data) ? lights : lights.slice(0, SAMPLE_SIZE);
  const others = lights.slice(sample.length);
  const wrongLights = await listWrongLights(sample);
  if (wrongLights.length === sample.length && (await zoneClock.getReference())?.isPhoneTime) {
    wrongLights.push(...others);
    if (others.length > 0) zoneClock.recordUnreadClocks();
  } else {
    wrongLights.push(...(await listWrongLights(others)));
  }

  const reference = await zoneClock.getReference();
  if (!reference || wrongLights.length === 0) return silentLights;
  // Before the clocks are set, so that a crash does not lose which they were.
  for (const { nodeId } of wrongLights) findings.record(nodeId, 'timersPending', {});
  const confirmedLights = await setTime(context, reference, wrongLights, request);
  return [...silentLights, ...wrongLights.filter((light) => !confirmedLights.includes(light))];
}

/** While the phone's time is in doubt, only a lost clock is set. */
function needsCorrection(time: MeshTime | null, reference: TimeReference): boolean {
  if (time === null) return true;
  const nowMs = reference.getTimeMs();
  const isWrong =
    Math.abs(time.timeMs - nowMs) > MAX_DRIFT_MS ||
    time.utcOffsetMinutes !== reference.timeZone.getUtcOffsetMinutes(nowMs);
  return isWrong && reference.isPhoneTime;
}
