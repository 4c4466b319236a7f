import { hexToBytes } from '@noble/hashes/utils.js';

import type {
  MeshNetwork,
  MeshNode,
  NetworkCounters,
  ProvisioningCallbacks,
  SourceClaim,
} from '../../src/mesh/transport';
import { APP_KEY, NET_KEY } from '../fakes/mesh/testBench';

/** One phone's view of a network, without a zone. Phones that share `nodes` share their devices. */
export class MemoryMeshNetwork implements MeshNetwork, ProvisioningCallbacks {
  readonly netKey = hexToBytes(NET_KEY);
  readonly netKeyIndex = 0;
  readonly appKey = hexToBytes(APP_KEY);
  readonly appKeyIndex = 0;
  readonly nonProxyAddresses = new Set<number>();
  private counters: NetworkCounters = {
    ivIndex: 0,
    isIvUpdateActive: false,
    ivChangedAt: null,
    sequenceLimit: 0,
  };

  constructor(
    private sourceAddress: number,
    readonly nodes: MeshNode[] = [],
  ) {}

  findNode(elementAddress: number): MeshNode | undefined {
    return this.nodes.find(
      ({ address, elementCount }) =>
        elementAddress >= address && elementAddress < address + elementCount,
    );
  }

  canBeProxy(address: number): boolean {
    return !this.nonProxyAddresses.has(address);
  }

  listNodeAddresses(): number[] {
    return this.nodes.map(({ address }) => address).reverse();
  }

  listSourceClaims(): SourceClaim[] {
    return [];
  }

  finishSourceCheck(): void {
    throw new Error('MemoryMeshNetwork has no source claim to check');
  }

  getDefaultTtl(): number {
    return 12;
  }

  getSourceAddress(): number {
    return this.sourceAddress;
  }

  replaceSourceAddress(): number {
    this.counters = { ...this.counters, sequenceLimit: 0 };
    return --this.sourceAddress;
  }

  getCounters(): NetworkCounters {
    return this.counters;
  }

  saveCounters(counters: NetworkCounters): void {
    this.counters = counters;
  }

  allocateAddress(): number {
    const lastNode = this.nodes.at(-1);
    return lastNode ? lastNode.address + lastNode.elementCount : 1;
  }

  saveNode(node: MeshNode): void {
    this.nodes.push(node);
  }
}
