import type { Device } from '../../domain/records/schemas';
import type { ZoneContext } from '../zoneContext';

/**
 * Tells from the hop counts of replies which rooms may be larger than when they were measured, as after
 * adding on a bench. It watches the rooms that had TTLs at the last `reset`, until each is verified.
 */
export class HopMonitor {
  /** The fewest hops of a reply, by the node's primary address. */
  private readonly hopCounts = new Map<number, number>();
  private unverifiedGroupIds = new Set<string>();
  private areAllSuspect = false;

  constructor(private readonly context: ZoneContext) {
    this.reset();
  }

  get hasSuspectGroup(): boolean {
    return [...this.unverifiedGroupIds].some((groupId) => this.isSuspect(groupId));
  }

  reset(): void {
    this.hopCounts.clear();
    this.areAllSuspect = false;
    this.unverifiedGroupIds = new Set(this.context.document.data.groupTtls.keys());
  }

  /** Returns true if `hopCount` is the node's lowest so far, and one of its rooms is suspect. */
  recordReply({ node, groupIds }: Device, hopCount: number): boolean {
    if (hopCount >= (this.hopCounts.get(node.unicastAddress) ?? Infinity)) return false;
    this.hopCounts.set(node.unicastAddress, hopCount);
    return groupIds.some((groupId) => this.isSuspect(groupId));
  }

  /** Hop counts can miss a moved room while the proxy is outside it. */
  suspectAllGroups(): void {
    this.reset();
    this.areAllSuspect = true;
  }

  markVerified(groups: { id: string }[]): void {
    for (const { id } of groups) this.unverifiedGroupIds.delete(id);
  }

  /** Two nodes are at least as many hops apart as their hop counts differ, so that difference must be below the TTL. */
  isSuspect(groupId: string): boolean {
    if (!this.unverifiedGroupIds.has(groupId)) return false;
    if (this.areAllSuspect) return true;
    const ttls = this.context.document.data.groupTtls.get(groupId)?.ttls ?? {};
    const hopCounts = Object.keys(ttls).flatMap((key) => this.hopCounts.get(Number(key)) ?? []);
    return Math.max(...hopCounts) - Math.min(...hopCounts) >= Math.min(...Object.values(ttls));
  }
}
