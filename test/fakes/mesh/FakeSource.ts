import type { MeshNetwork } from '../../../src/mesh/transport';
import type { MeshPacket } from './packets';
import { isReplay } from './replayList';
import type { SimulatedNode } from './SimulatedNode';

const SEQUENCE_BLOCK_SIZE = 1024;
const SEQUENCE_COUNT = 2 ** 24;

/** A fake phone's counters. It reserves sequence numbers, since the nodes check for replays. */
export class FakeSource {
  private network: MeshNetwork | null = null;
  private nextSequence = 0;
  private sequenceLimit = 0;

  constructor(private nextTid: number) {}

  takeTid(): number {
    return this.nextTid++ % 256;
  }

  /** Takes the first claim that `proxy` would answer, as the stack's `SourceCheck` does. */
  claimAddress(network: MeshNetwork, proxy: SimulatedNode): void {
    const claims = network.listSourceClaims();
    const { ivIndex } = network.getCounters();
    if (claims.length === 0) return;
    network.finishSourceCheck(
      claims.find(({ address, sequence }) => !isReplay(proxy, address, ivIndex, sequence)),
    );
  }

  takeHeader(network: MeshNetwork): Pick<MeshPacket, 'src' | 'ivIndex' | 'sequence'> {
    const isBlockValid =
      network === this.network &&
      network.getCounters().sequenceLimit === this.sequenceLimit &&
      this.nextSequence < this.sequenceLimit;
    if (!isBlockValid) this.reserveBlock(network);
    const { ivIndex } = network.getCounters();
    return { src: network.getSourceAddress(), ivIndex, sequence: this.nextSequence++ };
  }

  private reserveBlock(network: MeshNetwork): void {
    if (network.getCounters().sequenceLimit + SEQUENCE_BLOCK_SIZE > SEQUENCE_COUNT) {
      network.replaceSourceAddress();
    }
    const counters = network.getCounters();
    const sequenceLimit = counters.sequenceLimit + SEQUENCE_BLOCK_SIZE;
    network.saveCounters({ ...counters, sequenceLimit });
    this.network = network;
    this.nextSequence = counters.sequenceLimit;
    this.sequenceLimit = sequenceLimit;
  }
}
