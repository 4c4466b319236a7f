import { bytesToHex } from '@noble/hashes/utils.js';

import type { MeshNetwork } from '../../mesh/transport';
import type { Unsubscribe } from '../../runtime/Emitter';
import type { Advertisement } from '../BleCentral';
import type { NetworkKeys } from '../crypto/keys';
import type { DropLog } from '../DropLog';
import type { Scanner } from '../gatt/Scanner';
import { identifyProxy } from './serviceData';

const MAX_CACHE_SIZE = 1_000;

export interface ProxyAdvertisement {
  peripheralId: string;
  /** Null when only the network is known. */
  address: number | null;
  rssi: number;
}

/** Recognises the advertisements of one network's proxies. */
export class ProxyFinder {
  /** Checking a Node Identity costs one AES block for each node, and a node repeats it ten times a second. */
  private readonly identities = new Map<string, { address: number | null } | null>();
  private readonly addressesByPeripheral = new Map<string, number>();

  constructor(
    private readonly scanner: Scanner,
    private readonly network: MeshNetwork,
    private readonly keys: NetworkKeys,
    private readonly dropLog: DropLog,
  ) {}

  /** Lets a node that this phone provisioned be recognised after its Node Identity has expired. */
  setPeripheralAddress(peripheralId: string, address: number): void {
    this.addressesByPeripheral.set(peripheralId, address);
  }

  /** A node without the Proxy feature also accepts a connection for 60 s after provisioning. */
  canBeProxy({ address }: { address: number | null }): boolean {
    return address === null || this.network.canBeProxy(address);
  }

  subscribe(listener: (proxy: ProxyAdvertisement) => void): Unsubscribe {
    return this.scanner.subscribe((advertisement) => {
      const identity = this.identify(advertisement);
      if (identity === null) return;
      const { peripheralId, rssi } = advertisement;
      const address = identity.address ?? this.addressesByPeripheral.get(peripheralId) ?? null;
      listener({ peripheralId, address, rssi });
    });
  }

  /** Returns null unless the advertisement is that of a proxy of this network. */
  identify({ service, serviceData }: Advertisement): { address: number | null } | null {
    if (service !== 'proxy') return null;
    const cacheKey = bytesToHex(serviceData);
    const cached = this.identities.get(cacheKey);
    if (cached !== undefined) return cached;
    const identity = this.dropLog.tryDecode('advertising', () =>
      identifyProxy(this.keys, serviceData, () => this.network.listNodeAddresses()),
    );
    if (this.identities.size >= MAX_CACHE_SIZE) this.identities.clear();
    this.identities.set(cacheKey, identity);
    return identity;
  }
}
