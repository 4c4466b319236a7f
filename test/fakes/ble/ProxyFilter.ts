import type {
  FilterType,
  ProxyConfiguration,
} from '../../../src/bluetooth/proxy/proxyConfiguration';
import { ALL_NODES_ADDRESS } from '../mesh/packets';

/** The filter of one proxy connection (Mesh Protocol 1.1, section 6.4). It starts as an empty accept list. */
export class ProxyFilter {
  private filterType: FilterType = 'accept';
  private readonly addresses = new Set<number>();

  constructor(private readonly capacity: number) {}

  accepts(dst: number): boolean {
    if (this.filterType === 'reject') return !this.addresses.has(dst);
    return dst === ALL_NODES_ADDRESS || this.addresses.has(dst);
  }

  /** A proxy lets through the replies to each source address that its client sends from. */
  admitSource(src: number): void {
    if (this.filterType === 'accept') this.addAddress(src);
    else this.addresses.delete(src);
  }

  /** Applies a proxy configuration message, and returns the Filter Status. */
  configure(message: ProxyConfiguration): ProxyConfiguration {
    if (message.kind === 'setFilterType') {
      this.filterType = message.filterType;
      this.addresses.clear();
    } else if (message.kind === 'addAddresses') {
      for (const address of message.addresses) this.addAddress(address);
    } else if (message.kind === 'removeAddresses') {
      for (const address of message.addresses) this.addresses.delete(address);
    }
    return { kind: 'filterStatus', filterType: this.filterType, listSize: this.addresses.size };
  }

  /** An address beyond the capacity is dropped without an error. */
  private addAddress(address: number): void {
    if (address !== 0 && this.addresses.size < this.capacity) this.addresses.add(address);
  }
}
