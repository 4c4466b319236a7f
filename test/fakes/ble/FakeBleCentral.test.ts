import { hexToBytes } from '@noble/hashes/utils.js';

import { decodeAccessPdu, encodeAccessPdu } from '../../../src/bluetooth/access/accessPdu';
import type { Advertisement, MeshService } from '../../../src/bluetooth/BleCentral';
import { createDeviceKey, deriveNetworkKeys } from '../../../src/bluetooth/crypto/keys';
import {
  decodeNetworkPdu,
  encodeNetworkPdu,
  type NetworkPdu,
} from '../../../src/bluetooth/network/networkPdu';
import { ProxyMessageType } from '../../../src/bluetooth/proxy/proxyPdu';
import {
  decodeLowerTransportPdu,
  encodeAccessMessage,
} from '../../../src/bluetooth/transport/lowerTransport';
import {
  decryptAccessPdu,
  encryptAccessPdu,
} from '../../../src/bluetooth/transport/upperTransport';
import type { AccessMessage } from '../../../src/mesh/messages';
import type { SimulatedNode } from '../mesh/SimulatedNode';
import { APP_KEY, CLIENT_ADDRESS, DEVICE_KEY, NET_KEY, TestBench } from '../mesh/testBench';
import { FakeBleCentral, type PhonePlatform } from './FakeBleCentral';

const networkKeys = deriveNetworkKeys(hexToBytes(NET_KEY));
const deviceKey = createDeviceKey(hexToBytes(DEVICE_KEY));
const TTL_GET: AccessMessage = { opcode: 'CONFIG_DEFAULT_TTL_GET', params: {} };
const APP_KEY_ADD: AccessMessage = {
  opcode: 'CONFIG_APP_KEY_ADD',
  params: { netKeyIndex: 0, appKeyIndex: 0, appKey: APP_KEY },
};

/** A phone that writes raw PDUs, so that it can break the rules that the app's stack keeps. */
function createSite(platform: PhonePlatform = 'ios') {
  const bench = new TestBench();
  const { clock } = bench;
  const central = new FakeBleCentral(bench.mesh, { platform });
  const proxyNode = bench.provisionNode('fixture');
  const receivedPdus: NetworkPdu[] = [];

  function connect(
    node: SimulatedNode,
    { service = 'proxy' as MeshService, shouldRefreshGatt = false } = {},
  ) {
    const onNotification = (value: Uint8Array) => {
      if (value[0] === ProxyMessageType.network)
        receivedPdus.push(decodeNetworkPdu(networkKeys, 0, value.subarray(1)));
    };
    const options = {
      service,
      shouldRefreshGatt,
      timeoutMs: 3000,
      onNotification,
      onDisconnect: () => undefined,
    };
    return clock.resolvePromise(central.connect(`peripheral-${node.uuid}`, options));
  }

  async function writeAll(values: Uint8Array[]) {
    const connection = await connect(proxyNode);
    await clock.resolvePromise(Promise.all(values.map((value) => connection.write(value))));
    await clock.advanceTime(4000);
  }

  async function scanFor(durationMs: number) {
    const advertisements: Advertisement[] = [];
    const stopScan = central.startScan({
      onAdvertisement: (each) => advertisements.push(each),
      onError: () => undefined,
    });
    await clock.advanceTime(durationMs);
    stopScan();
    return advertisements;
  }

  return { bench, clock, central, proxyNode, receivedPdus, connect, writeAll, scanFor };
}

/** Returns one GATT value for each segment. */
function encodeValues(
  message: AccessMessage,
  {
    dst,
    seq,
    src = CLIENT_ADDRESS,
    ttl = 5,
  }: Pick<NetworkPdu, 'dst' | 'seq'> & Partial<NetworkPdu>,
) {
  const upperPdu = encryptAccessPdu(
    deviceKey,
    { ivIndex: 0, seq, src, dst },
    encodeAccessPdu(message),
  );
  return encodeAccessMessage(upperPdu, { aid: null, seq }).map((transportPdu, index) => {
    const pdu = { ivIndex: 0, isControl: false, ttl, seq: seq + index, src, dst, transportPdu };
    return Uint8Array.of(ProxyMessageType.network, ...encodeNetworkPdu(networkKeys, pdu));
  });
}

/** The opcode of each unsegmented message, and the kind of each other PDU. */
function describePdus(pdus: NetworkPdu[]) {
  return pdus.map((pdu) => {
    const content = decodeLowerTransportPdu(pdu.transportPdu, pdu.isControl);
    if (content.kind !== 'unsegmented') return content.kind;
    return decodeAccessPdu(decryptAccessPdu(deviceKey, pdu, content.upperPdu)).opcode;
  });
}

describe('advertising', () => {
  it('repeats Node Identity every 100 ms', async () => {
    const advertisements = await createSite().scanFor(1000);

    expect(advertisements.map(({ serviceData }) => serviceData[0])).toEqual(Array(10).fill(1));
  });

  it('changes to Network ID, once a second, 60 s after provisioning', async () => {
    const { clock, scanFor } = createSite();
    await clock.advanceTime(60_000);

    const advertisements = await scanFor(3000);

    expect(advertisements.map(({ serviceData }) => serviceData[0])).toEqual([0, 0, 0]);
  });

  it('changes to Network ID at once when Node Identity is made to expire', async () => {
    const { central, proxyNode, scanFor } = createSite();
    central.radio.getNodeRadio(proxyNode).isIdentityExpired = true;

    const advertisements = await scanFor(1000);

    expect(advertisements.map(({ serviceData }) => serviceData[0])).toEqual([0]);
  });

  it('stops while the node is connected', async () => {
    const { connect, proxyNode, scanFor } = createSite();
    await connect(proxyNode);

    expect(await scanFor(2000)).toEqual([]);
  });

  it('refuses the sixth scan start within 30 s on Android', async () => {
    const { central, scanFor } = createSite('android');

    for (let count = 0; count < 6; count++) await scanFor(1000);

    expect(central.refusedScanCount).toBe(1);
  });
});

describe('connecting', () => {
  it.each([
    ['ios', 1000],
    ['android', 2000],
  ] as const)('takes, with a GATT refresh on %s, %d ms', async (platform, expectedMs) => {
    const { clock, connect, proxyNode } = createSite(platform);
    const startMs = clock.getTimeMs();

    await connect(proxyNode, { shouldRefreshGatt: true });

    expect(clock.getTimeMs() - startMs).toBe(expectedMs);
  });

  it('fails for a node that has a connection', async () => {
    const { connect, proxyNode } = createSite();
    await connect(proxyNode);

    await expect(connect(proxyNode)).rejects.toMatchObject({ code: 'connectionFailed' });
  });

  it('fails for a fourth connection', async () => {
    const { bench, connect, proxyNode } = createSite();
    for (let count = 0; count < 3; count++) await connect(bench.provisionNode('fixture'));

    await expect(connect(proxyNode)).rejects.toMatchObject({ code: 'connectionFailed' });
  });

  it('serves the old GATT table on Android after a reset', async () => {
    const { clock, connect, proxyNode } = createSite('android');
    await connect(proxyNode);
    proxyNode.factoryReset();
    await clock.advanceTime(1000);

    await expect(connect(proxyNode, { service: 'provisioning' })).rejects.toMatchObject({
      code: 'serviceNotFound',
    });
  });
});

describe('the mesh', () => {
  it('drops a message whose sequence number is not above the last', async () => {
    const { proxyNode, receivedPdus, writeAll } = createSite();

    await writeAll(
      [7, 7, 6].flatMap((seq) => encodeValues(TTL_GET, { dst: proxyNode.address, seq })),
    );

    expect(describePdus(receivedPdus)).toEqual(['CONFIG_DEFAULT_TTL_STATUS']);
  });

  it('notes two different messages under one sequence number', async () => {
    const { central, writeAll } = createSite();

    await writeAll([1, 2].flatMap((dst) => encodeValues(TTL_GET, { dst, seq: 7 })));

    expect(central.radio.log.reusedSequences).toEqual([
      { ivIndex: 0, src: CLIENT_ADDRESS, seq: 7 },
    ]);
  });

  it('answers 10 to 13 messages of a burst of 20, as Zephyr does', async () => {
    const { proxyNode, receivedPdus, writeAll } = createSite();

    await writeAll(
      Array.from({ length: 20 }, (_, seq) =>
        encodeValues(TTL_GET, { dst: proxyNode.address, seq }),
      ).flat(),
    );

    expect([10, 11, 12, 13]).toContain(receivedPdus.length);
  });

  it.each([
    [3, 0],
    [4, 1],
  ])('with TTL %d, gets %d replies from a node 3 hops away', async (ttl, expectedCount) => {
    const { bench, receivedPdus, writeAll } = createSite();
    const { address } = bench.provisionNode('fixture', { hopCount: 3 });

    await writeAll(encodeValues(TTL_GET, { dst: address, seq: 0, ttl }));

    expect(receivedPdus).toHaveLength(expectedCount);
  });

  it('repeats a status that is set to be duplicated', async () => {
    const { central, proxyNode, receivedPdus, writeAll } = createSite();
    central.radio.duplicateStatuses('CONFIG_DEFAULT_TTL_STATUS', 500);

    await writeAll(encodeValues(TTL_GET, { dst: proxyNode.address, seq: 0 }));

    expect(describePdus(receivedPdus)).toEqual(Array(2).fill('CONFIG_DEFAULT_TTL_STATUS'));
  });

  it('refuses a message of more than 3 segments with an empty acknowledgment', async () => {
    const { proxyNode, receivedPdus, writeAll } = createSite();
    const longMessage: AccessMessage = { opcode: 'UNKNOWN', params: { pdu: '00'.repeat(40) } };

    await writeAll(encodeValues(longMessage, { dst: proxyNode.address, seq: 0 }).slice(0, 1));

    expect(
      receivedPdus.map(({ transportPdu }) => decodeLowerTransportPdu(transportPdu, true)),
    ).toMatchObject([{ ackedSegments: 0 }]);
  });

  it('acknowledges a segmented request before its reply', async () => {
    const { proxyNode, receivedPdus, writeAll } = createSite();

    await writeAll(encodeValues(APP_KEY_ADD, { dst: proxyNode.address, seq: 0 }));

    expect(describePdus(receivedPdus)).toEqual(['acknowledgment', 'CONFIG_APP_KEY_STATUS']);
  });

  it('ignores a segmented request while one from another source is incomplete', async () => {
    const { proxyNode, writeAll } = createSite();
    const dst = proxyNode.address;
    const incompleteValues = encodeValues(APP_KEY_ADD, {
      dst,
      seq: 0,
      src: CLIENT_ADDRESS + 1,
    }).slice(0, 1);

    await writeAll([...incompleteValues, ...encodeValues(APP_KEY_ADD, { dst, seq: 0 })]);

    expect(proxyNode.listAppKeys()).toEqual([]);
  });

  it('sends the 7 segments of an unacknowledged reply three times', async () => {
    const { proxyNode, receivedPdus, writeAll } = createSite();

    await writeAll(
      encodeValues(
        { opcode: 'CONFIG_COMPOSITION_GET', params: { page: 0 } },
        { dst: proxyNode.address, seq: 0 },
      ),
    );

    expect(describePdus(receivedPdus)).toEqual(Array(21).fill('segment'));
  });

  it('forwards no reply to a source that the full proxy filter lacks', async () => {
    const { central, proxyNode, receivedPdus, writeAll } = createSite();
    central.radio.getNodeRadio(proxyNode).filterCapacity = 1;

    await writeAll(
      [0x7000, 0x7001].flatMap((src) =>
        encodeValues(TTL_GET, { dst: proxyNode.address, seq: 0, src }),
      ),
    );

    expect(receivedPdus.map(({ dst }) => dst)).toEqual([0x7000]);
  });
});
