import { createCancelledError, hasMeshErrorCode, type MeshError } from '../../mesh/errors';
import {
  type AccessRequest,
  getDefinition,
  type IncomingMessage,
  type Opcode,
} from '../../mesh/messages';
import { isReplyTo, LateReplyFilter } from '../../mesh/replyMatching';
import { DEFAULT_REQUEST_TIMEOUT_MS, type RequestOptions } from '../../mesh/transport';
import type { OutgoingAccessMessage } from '../transport/OutgoingAccessMessage';
import { PendingRequest, type RequestContext } from './PendingRequest';

const PRIORITY_RANKS = { live: 0, normal: 1, background: 2 } as const;

/**
 * Keeps one request in flight for each node, because a relay can reorder two and the node then
 * drops the earlier one as a replay. Requests to different nodes run at once.
 */
export class RequestScheduler {
  /** The first request of a node is the active one; the rest wait in order of priority. */
  private readonly requestsByNode = new Map<number, PendingRequest[]>();
  private readonly unresponsiveNodes = new Set<number>();
  /** The number of PDUs of the latest reply to each request. */
  private readonly replyPduCounts = new Map<Opcode, number>();
  private readonly lateReplies: LateReplyFilter;

  constructor(private readonly context: RequestContext) {
    this.lateReplies = new LateReplyFilter(context.clock);
  }

  addRequest(
    request: AccessRequest,
    message: OutgoingAccessMessage,
    nodeAddress: number,
    { priority = 'normal', timeoutMs = DEFAULT_REQUEST_TIMEOUT_MS, signal }: RequestOptions,
  ): Promise<IncomingMessage> {
    if (signal?.aborted) return Promise.reject(createCancelledError());
    const { opcode } = request;
    const replyPduCount =
      this.replyPduCounts.get(opcode) ?? getDefinition(opcode).replyPduCount ?? 1;
    return new Promise((resolve, reject) => {
      const cancel = (): void => pending.fields.reject(createCancelledError());
      const finish = (): void => {
        signal?.removeEventListener('abort', cancel);
        this.removeRequest(pending);
      };
      const pending = new PendingRequest(
        {
          request,
          message,
          nodeAddress,
          priority,
          timeoutMs,
          replyPduCount,
          resolve: (reply) => {
            this.lateReplies.recordEnd(nodeAddress, request, pending.unansweredCount);
            finish();
            resolve(reply);
          },
          reject: (error) => {
            if (hasMeshErrorCode(error, 'timeout')) this.unresponsiveNodes.add(nodeAddress);
            else this.lateReplies.recordEnd(nodeAddress, request, pending.unansweredCount);
            finish();
            reject(error);
          },
        },
        this.context,
      );
      signal?.addEventListener('abort', cancel);
      this.insertRequest(pending);
    });
  }

  hasRequests(): boolean {
    return this.requestsByNode.size > 0;
  }

  /** The request that has been sent to the node and awaits its reply. */
  findRequestInFlight(nodeAddress: number): PendingRequest | undefined {
    const active = this.requestsByNode.get(nodeAddress)?.[0];
    return active?.hasStarted() ? active : undefined;
  }

  /** Handles a `message` whose `dst` is the phone. */
  handleMessage(nodeAddress: number, message: IncomingMessage, pduCount: number): void {
    this.unresponsiveNodes.delete(nodeAddress);
    if (this.lateReplies.takeLateReply(nodeAddress, message)) return;
    const pending = this.findRequestInFlight(nodeAddress);
    if (pending === undefined || !isReplyTo(pending.fields.request, message)) return;
    this.lateReplies.clearNode(nodeAddress);
    this.replyPduCounts.set(pending.fields.request.opcode, pduCount);
    pending.handleReply(message, pduCount);
  }

  rejectAll(error: MeshError): void {
    const requests = [...this.requestsByNode.values()].flat();
    this.requestsByNode.clear();
    for (const pending of requests) pending.fields.reject(error);
  }

  private insertRequest(pending: PendingRequest): void {
    const { nodeAddress, priority } = pending.fields;
    const requests = this.requestsByNode.get(nodeAddress) ?? [];
    this.requestsByNode.set(nodeAddress, requests);
    const lowerPriorityIndex = requests.findIndex(
      (other) =>
        !other.hasStarted() && PRIORITY_RANKS[other.fields.priority] > PRIORITY_RANKS[priority],
    );
    if (lowerPriorityIndex === 0) requests[0]?.stop();
    requests.splice(lowerPriorityIndex < 0 ? requests.length : lowerPriorityIndex, 0, pending);
    if (requests[0] === pending) pending.enqueue(this.unresponsiveNodes.has(nodeAddress));
  }

  private removeRequest(pending: PendingRequest): void {
    pending.stop();
    const { nodeAddress } = pending.fields;
    const requests = this.requestsByNode.get(nodeAddress) ?? [];
    const index = requests.indexOf(pending);
    if (index < 0) return;
    requests.splice(index, 1);
    const [next] = requests;
    if (next === undefined) this.requestsByNode.delete(nodeAddress);
    else if (index === 0) next.enqueue(this.unresponsiveNodes.has(nodeAddress));
  }
}
