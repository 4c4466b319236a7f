import type { MeshNetwork } from '../../mesh/transport';
import { type AccessKey, createApplicationKey, createDeviceKey } from '../crypto/keys';

/** The upper transport keys of one network. */
export class AccessKeys {
  readonly applicationKey: AccessKey;

  constructor(private readonly network: MeshNetwork) {
    this.applicationKey = createApplicationKey(network.appKey);
  }

  findDeviceKey(elementAddress: number): AccessKey | undefined {
    const node = this.network.findNode(elementAddress);
    return node && createDeviceKey(node.deviceKey);
  }
}
