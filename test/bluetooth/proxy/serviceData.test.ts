import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { deriveNetworkKeys } from '../../../src/bluetooth/crypto/keys';
import {
  decodeProvisioningServiceData,
  identifyProxy,
} from '../../../src/bluetooth/proxy/serviceData';
import { encodeNetworkId, encodeNodeIdentity } from '../../fakes/ble/nodePdus';
import { recorded } from '../fixtures/recordedBytes';
import samples from '../fixtures/specificationSamples.json';

const [networkIdSample, nodeIdentitySample] = samples.proxyService;
const keys = deriveNetworkKeys(hexToBytes(networkIdSample.netKey));
const listNodeAddresses = () => [1, recorded.nodeIdentityAddress, nodeIdentitySample.nodeAddress];

describe('unprovisioned device', () => {
  test('reads the UUID of the published advertisement', () => {
    const { serviceData, deviceUuid } = samples.provisioningService;

    expect(decodeProvisioningServiceData(hexToBytes(serviceData))).toBe(deviceUuid);
  });

  test('reads the UUID of an advertisement that ends in a URI hash', () => {
    const { serviceData, deviceUuid } = samples.provisioningService;

    expect(decodeProvisioningServiceData(hexToBytes(`${serviceData}d97478b3`))).toBe(deviceUuid);
  });

  test('reads the UUID of a recorded advertisement', () => {
    const uuid = decodeProvisioningServiceData(hexToBytes(recorded.provisioningServiceData));

    expect(uuid).toBe('00000000000040008000020000000001');
  });
});

describe('proxy', () => {
  test('encodes the published Network ID', () => {
    expect(bytesToHex(encodeNetworkId(keys))).toBe(networkIdSample.serviceData);
  });

  test('encodes the published Node Identity', () => {
    const { nodeAddress, random, serviceData } = nodeIdentitySample;

    expect(bytesToHex(encodeNodeIdentity(keys, nodeAddress, hexToBytes(random)))).toBe(serviceData);
  });

  test.each([
    ...samples.proxyService,
    { name: 'recorded Network ID', serviceData: recorded.networkIdServiceData },
    {
      name: 'recorded Node Identity',
      serviceData: recorded.nodeIdentityServiceData,
      nodeAddress: recorded.nodeIdentityAddress,
    },
  ])('recognises the $name', ({ serviceData, nodeAddress = null }) => {
    expect(identifyProxy(keys, hexToBytes(serviceData), listNodeAddresses)).toEqual({
      address: nodeAddress,
    });
  });

  test.each(samples.proxyService)('ignores the $name of another network', ({ serviceData }) => {
    const otherKeys = deriveNetworkKeys(new Uint8Array(16));

    expect(identifyProxy(otherKeys, hexToBytes(serviceData), listNodeAddresses)).toBeNull();
  });
});
