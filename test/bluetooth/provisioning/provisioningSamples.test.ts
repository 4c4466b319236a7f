import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { deriveKeyPair } from '../../../src/bluetooth/crypto/p256';
import { decodeNetworkFlags } from '../../../src/bluetooth/network/beacon';
import { ProvisioningLink } from '../../../src/bluetooth/provisioning/ProvisioningLink';
import {
  decodeCapabilities,
  decodeProvisioningPdu,
  encodeProvisioningData,
} from '../../../src/bluetooth/provisioning/provisioningPdu';
import { ProvisioningSecrets } from '../../../src/bluetooth/provisioning/ProvisioningSecrets';
import { runProvisioning } from '../../../src/bluetooth/provisioning/runProvisioning';
import { ProxyMessageType } from '../../../src/bluetooth/proxy/proxyPdu';
import { VirtualClock } from '../../fakes/VirtualClock';
import { recorded } from '../fixtures/recordedBytes';
import samples from '../fixtures/specificationSamples.json';

function getNetworkData({ netKey, netKeyIndex, flags, ivIndex }) {
  return { netKey: hexToBytes(netKey), netKeyIndex, ivIndex, ...decodeNetworkFlags(flags) };
}

describe.each(samples.provisioning)('key derivation with $algorithm', (sample) => {
  const secrets = new ProvisioningSecrets(
    sample.algorithm.includes('HMAC') ? 'hmac' : 'cmac',
    hexToBytes(sample.ecdhSecret),
    {
      invite: hexToBytes(sample.inviteValue),
      capabilities: hexToBytes(sample.capabilitiesValue),
      start: hexToBytes(sample.startValue),
      provisionerPublicKey: hexToBytes(sample.provisionerPublicKey),
      devicePublicKey: hexToBytes(sample.devicePublicKey),
    },
    hexToBytes(sample.authValue),
  );
  const randoms = [sample.provisionerRandom, sample.deviceRandom].map(hexToBytes);

  test('computes the published confirmations', () => {
    expect(randoms.map((random) => bytesToHex(secrets.computeConfirmation(random)))).toEqual([
      sample.provisionerConfirmation,
      sample.deviceConfirmation,
    ]);
  });

  test('derives the published device key', () => {
    expect(bytesToHex(secrets.deriveSessionKeys(...randoms).deviceKey)).toBe(sample.deviceKey);
  });

  test('encrypts to the published Provisioning Data', () => {
    const { sessionKey, ccmParameters } = secrets.deriveSessionKeys(...randoms);
    const data = encodeProvisioningData({
      ...getNetworkData(sample),
      address: sample.unicastAddress,
    });

    expect(bytesToHex(sessionKey.encryptCcm(data, ccmParameters))).toBe(
      sample.encryptedProvisioningData + sample.provisioningDataMic,
    );
  });
});

describe.each(samples.provisioning)('the exchange published for $algorithm', (sample) => {
  // The HMAC sample uses a static value, and the CMAC sample no authentication.
  const authentication = sample.algorithm.includes('HMAC')
    ? { method: { kind: 'static' }, getCode: async () => sample.authValue }
    : undefined;

  /** Plays the device's published PDUs, except those that `replacements` has by name. */
  function replayDevicePdus(replacements = {}) {
    const script = [...sample.pdus];
    const sentPdus = [];
    let notify;
    const bearer = {
      isOpen: () => true,
      onClose: () => () => undefined,
      setMessageListener: (listener) => (notify = listener),
      send: ({ data }) => {
        sentPdus.push(bytesToHex(data));
        script.shift();
        if (script[0].direction === 'tx') return;
        const { name, provisioningPdu } = script.shift();
        notify({
          type: ProxyMessageType.provisioning,
          data: hexToBytes(replacements[name] ?? provisioningPdu),
        });
      },
    };
    const provision = async () => {
      const link = new ProvisioningLink(bearer, new VirtualClock());
      const invite = hexToBytes(sample.inviteValue);
      const capabilities = await link.exchangePdus('invite', invite, 'capabilities');
      return runProvisioning(
        { link, invite, capabilities },
        deriveKeyPair(hexToBytes(sample.provisionerPrivateKey)),
        { getBytes: () => hexToBytes(sample.provisionerRandom) },
        {
          authentication,
          allocateAddress: () => sample.unicastAddress,
          saveNode: () => undefined,
          getNetworkData: () => getNetworkData(sample),
        },
      );
    };
    return { sentPdus, result: provision() };
  }

  test("sends the provisioner's published PDUs", async () => {
    const { sentPdus, result } = replayDevicePdus();

    await result;

    const expected = sample.pdus.filter(({ direction }) => direction === 'tx');
    expect(sentPdus).toEqual(expected.map(({ provisioningPdu }) => provisioningPdu));
  });

  test('returns the published device key', async () => {
    expect(bytesToHex((await replayDevicePdus().result).deviceKey)).toBe(sample.deviceKey);
  });

  test('rejects a device that reflects the confirmation and the random value', async () => {
    const { result } = replayDevicePdus({
      confirmation: `05${sample.provisionerConfirmation}`,
      random: `06${sample.provisionerRandom}`,
    });

    await expect(result).rejects.toMatchObject({ code: 'authenticationFailed' });
  });

  test('names the error code of Provisioning Failed', async () => {
    await expect(replayDevicePdus({ random: '0907' }).result).rejects.toThrow('errorCode=7');
  });
});

test('decodes Capabilities recorded from firmware', () => {
  const { parameters } = decodeProvisioningPdu(hexToBytes(recorded.capabilitiesPdu));

  expect(decodeCapabilities(parameters)).toEqual({
    elementCount: 3,
    algorithms: ['cmac', 'hmac'],
    isOobRequired: false,
    oobMethods: [],
  });
});
