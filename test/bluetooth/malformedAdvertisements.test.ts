import { hexToBytes } from '@noble/hashes/utils.js';

import { deriveNetworkKeys } from '../../src/bluetooth/crypto/keys';
import { ProxyFinder } from '../../src/bluetooth/proxy/ProxyFinder';
import { encodeNodeIdentity } from '../fakes/ble/nodePdus';
import { SeededRandom } from '../fakes/SeededRandom';
import { BleBench } from './BleBench';

const RANDOM_INPUT_COUNT = 3000;

function createRandomAdvertisements() {
  const random = new SeededRandom(5);
  return Array.from({ length: RANDOM_INPUT_COUNT }, (_, index) => ({
    peripheralId: `other-${index}`,
    service: index % 2 === 0 ? 'proxy' : 'provisioning',
    serviceData: random.getBytes(random.getInteger(0, 31)),
    name: null,
    rssi: -60,
  }));
}

test('a transport finds its proxy among random advertisements', async () => {
  const bench = new BleBench();
  const node = bench.addFixture();
  const startScan = jest.spyOn(bench.central, 'startScan');
  bench.transport.startScan(() => undefined);
  bench.transport.open(bench.network);
  await bench.clock.waitUntil(() => bench.central.isScanning);
  const [listener] = startScan.mock.calls[0];

  for (const advertisement of createRandomAdvertisements()) listener.onAdvertisement(advertisement);
  await bench.waitForConnection();

  expect(bench.central.connectedNodes).toEqual([node]);
});

test('the cache of identified advertisements is emptied before it grows without bound', () => {
  const { network, services } = new BleBench();
  const keys = deriveNetworkKeys(network.netKey);
  const finder = new ProxyFinder(null, network, keys, services.dropLog);
  const serviceData = encodeNodeIdentity(keys, 1, hexToBytes('0011223344556677'));
  const first = { ...createRandomAdvertisements()[0], serviceData };
  finder.identify(first);
  for (const advertisement of createRandomAdvertisements()) finder.identify(advertisement);
  const listNodeAddresses = jest.spyOn(network, 'listNodeAddresses');

  finder.identify(first);

  expect(listNodeAddresses).toHaveBeenCalledTimes(1);
});
