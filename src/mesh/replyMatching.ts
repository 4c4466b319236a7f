import type { Clock } from '../runtime/clock';
import { getDefinition, type IncomingMessage, type ReplyTo, type RequestMessage } from './messages';

/**
 * Tells whether `message` answers `request`, so that a late or duplicate status for another model,
 * address, property or index leaves the request pending. A refusal is an answer too.
 */
export function isReplyTo<Request extends RequestMessage>(
  request: Request,
  message: IncomingMessage,
): message is IncomingMessage & ReplyTo<Request> {
  const { status, matchingFields = [], isMatchingStatus } = getDefinition(request.opcode);
  if (message.src !== request.dst || message.opcode !== status) return false;
  const params: Record<string, unknown> = { ...request.params };
  const statusParams: Record<string, unknown> = { ...message.params };
  if (isMatchingStatus) return isMatchingStatus(params, statusParams);
  return matchingFields.every((name) => params[name] === statusParams[name]);
}

/** How long after the end of a request a reply to one of its transmissions is still expected. */
const LATE_REPLY_WINDOW_MS = 2000;

interface EndedRequest {
  request: RequestMessage;
  unansweredCount: number;
  endedAtMs: number;
}

/**
 * A node answers every transmission of a request, and a status does not say which request it answers.
 * So the replies that an ended request may still get are counted off first. If they were lost, a later
 * request with the same status loses its reply instead, and is retransmitted.
 */
export class LateReplyFilter {
  /** By the node's primary address, oldest first. */
  private readonly endedRequests = new Map<number, EndedRequest[]>();

  constructor(private readonly clock: Clock) {}

  /** Not for a request that timed out: its replies are lost, not late. */
  recordEnd(nodeAddress: number, request: RequestMessage, unansweredCount: number): void {
    if (unansweredCount <= 0) return;
    const ended = { request, unansweredCount, endedAtMs: this.clock.getMonotonicTimeMs() };
    this.endedRequests.set(nodeAddress, [...this.listExpecting(nodeAddress), ended]);
  }

  /** Returns true, and counts `message` off, if it may answer a request that has ended. */
  takeLateReply(nodeAddress: number, message: IncomingMessage): boolean {
    const ended = this.listExpecting(nodeAddress).find(({ request }) =>
      isReplyTo(request, message),
    );
    if (ended) ended.unansweredCount--;
    return ended !== undefined;
  }

  /** A node answers in order, so the reply to a later request follows all late ones. */
  clearNode(nodeAddress: number): void {
    this.endedRequests.delete(nodeAddress);
  }

  private listExpecting(nodeAddress: number): EndedRequest[] {
    const timeMs = this.clock.getMonotonicTimeMs();
    return (this.endedRequests.get(nodeAddress) ?? []).filter(
      ({ unansweredCount, endedAtMs }) =>
        unansweredCount > 0 && Math.abs(timeMs - endedAtMs) < LATE_REPLY_WINDOW_MS,
    );
  }
}
