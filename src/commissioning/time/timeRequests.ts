import { getTimeAddress } from '../../domain/devices/timeServer';
import type { Device } from '../../domain/records/schemas';
import { ignoreTimeout } from '../../mesh/errors';
import { type IncomingMessage, type Message, STATUS_OPCODES } from '../../mesh/messages';
import type { MeshTime } from '../../mesh/tables/sceneAndTime';
import { forEachConcurrently } from '../../runtime/concurrency';
import type { DeviceLink } from '../clients/deviceLink';
import type { ZoneContext } from '../zoneContext';

/** Replies to a group request come within 500 ms, plus the hops. */
const GROUP_REPLY_WINDOW_MS = 1000;
/** One request each. A retransmitted Time Set sets the clock late, so the first ones are short. */
const UNICAST_TIMEOUTS_MS = [1000, 1000, 1000, 1000, 2000];
const CONCURRENT_REQUEST_LIMIT = 4;

type TimeMessage = Message<'TIME_GET' | 'TIME_SET' | 'TIME_ZONE_SET'>;
type Replies = Map<Device, IncomingMessage>;

/** Sends a message to the Time Server of each light. `createMessage` gives each send the present time. */
export type TimeRequester = (
  lights: Device[],
  createMessage: () => TimeMessage,
) => Promise<Replies>;

export const createTimeGet = (): TimeMessage => ({ opcode: 'TIME_GET', params: {} });

/** Null for a light that has no time, and undefined for one that did not reply. */
export function getReplyTime(reply: IncomingMessage | undefined): MeshTime | null | undefined {
  return reply?.opcode === 'TIME_STATUS' ? reply.params.time : undefined;
}

/** Rejects when a light does not reply. */
export function createLinkRequester({ request }: DeviceLink): TimeRequester {
  return async (lights, createMessage) => {
    const replies: Replies = new Map();
    for (const light of lights) {
      replies.set(light, await request({ ...createMessage(), dst: getTimeAddress(light) }));
    }
    return replies;
  };
}

/** Omits the lights that time out. */
export function createUnicastRequester(
  { transport }: ZoneContext,
  signal: AbortSignal,
): TimeRequester {
  return async (lights, createMessage) => {
    const replies: Replies = new Map();
    await forEachConcurrently(lights, CONCURRENT_REQUEST_LIMIT, async (light) => {
      for (const timeoutMs of UNICAST_TIMEOUTS_MS) {
        const request = { ...createMessage(), dst: getTimeAddress(light) };
        const reply = await ignoreTimeout(transport.request(request, { timeoutMs, signal }));
        if (!reply) continue;
        replies.set(light, reply);
        return;
      }
    });
    return replies;
  };
}

/**
 * Sends a message for all `members` to `groupAddress`, then asks each light whose reply is missing.
 * Omits the lights that time out.
 */
export function createGroupRequester(
  context: ZoneContext,
  { groupAddress, members }: { groupAddress: number; members: Device[] },
  signal: AbortSignal,
): TimeRequester {
  const { transport, clock } = context;
  const requestFromEach = createUnicastRequester(context, signal);
  const requestFromGroup = async (message: TimeMessage): Promise<Replies> => {
    const replies: Replies = new Map();
    let finish = (): void => undefined;
    const finished = new Promise<void>((resolve) => (finish = resolve));
    const unsubscribe = transport.onMessage((reply) => {
      if (reply.opcode !== STATUS_OPCODES[message.opcode]) return;
      for (const light of members)
        if (getTimeAddress(light) === reply.src) replies.set(light, reply);
      if (replies.size === members.length) finish();
    });
    try {
      await transport.send({ ...message, dst: groupAddress });
      const cancelTimer = clock.startTimer(GROUP_REPLY_WINDOW_MS, finish);
      await finished;
      cancelTimer();
    } finally {
      unsubscribe();
    }
    return replies;
  };

  return async (lights, createMessage) => {
    const isWholeGroup = lights.length === members.length && !signal.aborted;
    const replies: Replies = isWholeGroup ? await requestFromGroup(createMessage()) : new Map();
    const missingLights = lights.filter((light) => !replies.has(light));
    return new Map([...replies, ...(await requestFromEach(missingLights, createMessage))]);
  };
}
