import { hexToBytes } from '@noble/hashes/utils.js';

import { PduError } from '../../src/bluetooth/bytes';
import { createApplicationKey, deriveNetworkKeys } from '../../src/bluetooth/crypto/keys';
import { decodeBeacon } from '../../src/bluetooth/network/beacon';
import { decodeNetworkPdu, encodeNetworkPdu } from '../../src/bluetooth/network/networkPdu';
import {
  decodeCapabilities,
  decodeProvisioningPdu,
} from '../../src/bluetooth/provisioning/provisioningPdu';
import { decodeProxyConfiguration } from '../../src/bluetooth/proxy/proxyConfiguration';
import { ProxyReassembler } from '../../src/bluetooth/proxy/proxyPdu';
import {
  decodeProvisioningServiceData,
  identifyProxy,
} from '../../src/bluetooth/proxy/serviceData';
import {
  decodeLowerTransportPdu,
  encodeAccessMessage,
} from '../../src/bluetooth/transport/lowerTransport';
import { decryptAccessPdu, encryptAccessPdu } from '../../src/bluetooth/transport/upperTransport';
import { SeededRandom } from '../fakes/SeededRandom';
import { BleBench, PHONE_ADDRESS } from './BleBench';
import samples from './fixtures/specificationSamples.json';

const RANDOM_INPUT_COUNT = 2000;
const keys = deriveNetworkKeys(hexToBytes(samples.keyDerivations.netKey));
const appKey = createApplicationKey(hexToBytes(samples.keyDerivations.appKey));
const samplePdus = samples.messages.flatMap(({ networkPdus }) => networkPdus);
const lowerPdus = samplePdus.map((pdu) => pdu.lowerTransportPdu);
const reassembler = new ProxyReassembler();

/** Every prefix of each valid input, valid inputs with one octet changed, and random bytes. */
function createInputs(validInputs) {
  const random = new SeededRandom(7);
  const valid = validInputs.map(hexToBytes);
  const truncated = valid.flatMap((bytes) =>
    Array.from(bytes, (_, length) => bytes.slice(0, length)),
  );
  const generated = Array.from({ length: RANDOM_INPUT_COUNT }, (_, index) => {
    if (index % 2 === 0) return random.getBytes(random.getInteger(0, 70));
    const bytes = valid[random.getInteger(0, valid.length - 1)].slice();
    bytes[random.getInteger(0, bytes.length - 1)] = random.getInteger(0, 255);
    return bytes;
  });
  return [...truncated, ...generated];
}

test.each([
  [
    'provisioning service data',
    decodeProvisioningServiceData,
    [samples.provisioningService.serviceData],
  ],
  [
    'proxy service data',
    (bytes) => identifyProxy(keys, bytes, () => [1]),
    samples.proxyService.map((each) => each.serviceData),
  ],
  ['proxy PDU', (bytes) => reassembler.addPdu(bytes), samples.proxySar.proxyPdus],
  ['proxy configuration', decodeProxyConfiguration, ['017000c001', '03010000', '0001']],
  [
    'provisioning PDU',
    decodeProvisioningPdu,
    samples.provisioning[1].pdus.map((pdu) => pdu.provisioningPdu),
  ],
  ['capabilities', decodeCapabilities, [samples.provisioning[0].capabilitiesValue]],
  [
    'beacon',
    (bytes) => decodeBeacon(keys, bytes),
    [...samples.secureNetworkBeacons, ...samples.privateBeacons].map((each) => each.beacon),
  ],
  [
    'network PDU',
    (bytes) => decodeNetworkPdu(keys, samples.messages[0].ivIndex, bytes),
    samplePdus.map((pdu) => pdu.networkPdu),
  ],
  ['lower transport access', (bytes) => decodeLowerTransportPdu(bytes, false), lowerPdus],
  ['lower transport control', (bytes) => decodeLowerTransportPdu(bytes, true), lowerPdus],
  [
    'upper transport',
    (bytes) => decryptAccessPdu(appKey, { ivIndex: 0, seq: 0, src: 1, dst: 2 }, bytes),
    lowerPdus,
  ],
])(
  'the %s decoder throws only PduError on random and truncated input',
  (_name, decode, validInputs) => {
    const errorTypes = new Set();

    for (const bytes of createInputs(validInputs)) {
      try {
        decode(bytes);
      } catch (error) {
        errorTypes.add(error.constructor);
      }
    }

    expect([...errorTypes]).toEqual([PduError]);
  },
);

describe('a connected transport', () => {
  async function connectWithInjection() {
    const bench = new BleBench();
    const node = bench.addFixture();
    const connect = jest.spyOn(bench.central, 'connect');
    await bench.connect();
    const { onNotification } = connect.mock.calls[0][1];
    const notifyPdu = (pdu) => {
      const header = { ivIndex: 0, isControl: false, ttl: 5, src: 0x100, dst: 0xc000 };
      onNotification(Uint8Array.of(0, ...encodeNetworkPdu(keys, { ...header, ...pdu })));
    };
    const notifyAccessPdu = (seq, accessPdu, header = { src: 0x100, dst: 0xc000 }) => {
      const upperPdu = encryptAccessPdu(appKey, { ivIndex: 0, seq, ...header }, accessPdu);
      notifyPdu({
        seq,
        ...header,
        transportPdu: encodeAccessMessage(upperPdu, { aid: appKey.aid, seq })[0],
      });
    };
    return { bench, node, onNotification, notifyPdu, notifyAccessPdu };
  }

  test('still answers requests after random input at every layer', async () => {
    const { bench, node, onNotification, notifyPdu, notifyAccessPdu } =
      await connectWithInjection();
    const random = new SeededRandom(3);
    const createBytes = (maxLength) => random.getBytes(random.getInteger(1, maxLength));

    for (let seq = 0; seq < 3 * RANDOM_INPUT_COUNT; seq += 3) {
      onNotification(createBytes(30));
      notifyPdu({ seq, transportPdu: createBytes(16) });
      notifyPdu({ seq: seq + 1, isControl: true, transportPdu: createBytes(12) });
      notifyAccessPdu(seq + 2, createBytes(11));
    }

    expect((await bench.resolvePromise(bench.requestTtl(node))).src).toBe(node.address);
  });

  test('logs at most ten drops a minute', async () => {
    const { bench, onNotification } = await connectWithInjection();

    for (let count = 0; count < 100; count++) onNotification(Uint8Array.of(0, 1, 2));

    const entries = bench.services.logEntries.filter(
      ({ message }) => message === 'Dropped radio input',
    );
    expect(entries).toHaveLength(10);
  });

  test.each([
    ['a Heartbeat', { isControl: true, transportPdu: hexToBytes('0a050003') }],
    ['a Friend Request', { isControl: true, transportPdu: hexToBytes('034b50057e400000010000') }],
    ['a message under another application key', { transportPdu: hexToBytes('4100000000000000') }],
    [
      'a message to a virtual address',
      { dst: 0xb529, transportPdu: Uint8Array.of(0x40 | appKey.aid, ...new Uint8Array(7)) },
    ],
  ])('ignores %s without a log entry', async (_name, pdu) => {
    const { bench, notifyPdu } = await connectWithInjection();
    bench.services.logEntries.length = 0;

    notifyPdu({ seq: 1, ...pdu });

    expect([...bench.messages, ...bench.services.logEntries]).toEqual([]);
  });

  test('reports a replayed message once', async () => {
    const { bench, notifyAccessPdu } = await connectWithInjection();
    const onOffStatus = hexToBytes('820401');

    for (const seq of [5, 5, 4]) notifyAccessPdu(seq, onOffStatus);

    expect(bench.messages).toHaveLength(1);
  });

  test('drops a configuration status that is encrypted with the application key', async () => {
    const { bench, node, notifyAccessPdu } = await connectWithInjection();
    const nodeResetStatus = hexToBytes('804a');

    notifyAccessPdu(1000, nodeResetStatus, { src: node.address, dst: PHONE_ADDRESS });

    expect(bench.messages).toEqual([]);
  });
});
