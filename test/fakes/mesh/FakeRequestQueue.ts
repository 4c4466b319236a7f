import { hasMeshErrorCode, MeshError } from '../../../src/mesh/errors';
import type { AccessRequest, IncomingMessage } from '../../../src/mesh/messages';
import { isReplyTo, LateReplyFilter } from '../../../src/mesh/replyMatching';
import {
  DEFAULT_REQUEST_TIMEOUT_MS,
  type MessagePriority,
  type RequestOptions,
} from '../../../src/mesh/transport';
import type { Clock } from '../../../src/runtime/clock';

const RETRANSMISSION_INTERVAL_MS = 1000;
const PRIORITY_RANKS: Record<MessagePriority, number> = { live: 0, normal: 1, background: 2 };

interface PendingRequest {
  message: AccessRequest;
  rank: number;
  isStarted: boolean;
  start(): void;
  resolve(reply: IncomingMessage): void;
  reject(error: unknown): void;
}

/** Keeps one request in flight per node, and retransmits it until its status or its timeout. */
export class FakeRequestQueue {
  /** Keyed by the node's primary address. The first request of a list is the one in flight. */
  private readonly queues = new Map<number, PendingRequest[]>();
  private readonly lateReplies: LateReplyFilter;

  constructor(private readonly clock: Clock) {
    this.lateReplies = new LateReplyFilter(clock);
  }

  enqueue(
    nodeAddress: number,
    message: AccessRequest,
    { priority = 'normal', timeoutMs = DEFAULT_REQUEST_TIMEOUT_MS, signal }: RequestOptions,
    transmit: () => void,
  ): Promise<IncomingMessage> {
    return new Promise((resolve, reject) => {
      const description = `${message.opcode} to dst=${message.dst}`;
      let cancelRetransmission: (() => void) | undefined;
      let cancelTimeout: (() => void) | undefined;
      let transmissionCount = 0;

      const finish = (): void => {
        cancelRetransmission?.();
        cancelTimeout?.();
        signal?.removeEventListener('abort', cancel);
        this.remove(nodeAddress, request);
      };
      const cancel = (): void => {
        request.reject(new MeshError('cancelled', `${description} was cancelled`));
      };
      const transmitRepeatedly = (): void => {
        cancelRetransmission = this.clock.startTimer(
          RETRANSMISSION_INTERVAL_MS,
          transmitRepeatedly,
        );
        transmissionCount++;
        try {
          transmit();
        } catch (error) {
          request.reject(error);
        }
      };
      const request: PendingRequest = {
        message,
        rank: PRIORITY_RANKS[priority],
        isStarted: false,
        start: () => {
          request.isStarted = true;
          cancelTimeout = this.clock.startTimer(timeoutMs, () => {
            const text = `No status for ${description} within timeoutMs=${timeoutMs}`;
            request.reject(new MeshError('timeout', text));
          });
          transmitRepeatedly();
        },
        resolve: (reply) => {
          this.lateReplies.clearNode(nodeAddress);
          this.lateReplies.recordEnd(nodeAddress, message, transmissionCount - 1);
          finish();
          resolve(reply);
        },
        reject: (error) => {
          if (!hasMeshErrorCode(error, 'timeout'))
            this.lateReplies.recordEnd(nodeAddress, message, transmissionCount);
          finish();
          reject(error);
        },
      };

      if (signal?.aborted) return cancel();
      signal?.addEventListener('abort', cancel);
      this.insert(nodeAddress, request);
    });
  }

  resolveMatchingRequest(nodeAddress: number, message: IncomingMessage): void {
    if (this.lateReplies.takeLateReply(nodeAddress, message)) return;
    const request = this.queues.get(nodeAddress)?.[0];
    if (request && isReplyTo(request.message, message)) request.resolve(message);
  }

  rejectAll(error: MeshError): void {
    const requests = [...this.queues.values()].flat();
    this.queues.clear();
    for (const request of requests) request.reject(error);
  }

  private insert(nodeAddress: number, request: PendingRequest): void {
    const queue = this.queues.get(nodeAddress) ?? [];
    this.queues.set(nodeAddress, queue);
    const index = queue.findIndex((each) => !each.isStarted && each.rank > request.rank);
    queue.splice(index < 0 ? queue.length : index, 0, request);
    if (queue.length === 1) request.start();
  }

  private remove(nodeAddress: number, request: PendingRequest): void {
    const queue = this.queues.get(nodeAddress)?.filter((each) => each !== request) ?? [];
    const [next] = queue;
    if (next === undefined) this.queues.delete(nodeAddress);
    else this.queues.set(nodeAddress, queue);
    if (next && !next.isStarted) next.start();
  }
}
