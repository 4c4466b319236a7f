import {
  INPUT_ACTIONS,
  type OobAuthentication,
  OUTPUT_ACTIONS,
} from '../../src/mesh/authentication';
import type { SimulatedNode } from '../fakes/mesh/SimulatedNode';
import type { OobSpecification } from '../fakes/mesh/SimulatedOob';
import {
  BLINK_OOB,
  PUSH_OOB,
  STATIC_CODE,
  STATIC_OOB,
  WRONG_STATIC_CODE,
} from '../support/oobDevices';
import { TransportBench } from './TransportBench';

const BLINK = { kind: 'output', action: 'blink', size: 1 } as const;
const PUSH = { kind: 'input', action: 'push', size: 1 } as const;
const waitForever = () => new Promise<string>(() => undefined);

describe.each(['fake', 'ios', 'android'] as const)('OOB authentication (%s)', (kind) => {
  let bench: TransportBench;

  beforeEach(() => {
    bench = new TransportBench(kind);
  });

  const addNode = (oob: OobSpecification) => bench.mesh.addNode('fixture', { oob });

  function provision(
    node: SimulatedNode,
    authentication?: OobAuthentication,
    signal?: AbortSignal,
  ) {
    return bench.clock.resolvePromise(
      bench.transport.provision(node.uuid, bench.network, { authentication, signal }),
      120_000,
    );
  }

  function provisionWithStaticCode(node: SimulatedNode, code: string) {
    return provision(node, { method: { kind: 'static' }, getCode: async () => code });
  }

  it('provisions a device that only offers it without a code', async () => {
    const node = addNode({ ...STATIC_OOB, ...BLINK_OOB, policy: 'offered' });

    await provision(node);

    expect(node.isProvisioned).toBe(true);
  });

  it.each(['demanded', 'enforcedAtStart', 'enforcedAtConfirmation'] as const)(
    'rejects with the offer of a device whose policy is %s',
    async (policy) => {
      const node = addNode({
        ...STATIC_OOB,
        policy,
        output: { actions: ['beep', 'text'], size: 6 },
        input: { actions: ['twist'], size: 2 },
      });

      await expect(provision(node)).rejects.toMatchObject({
        code: 'oobRequired',
        offer: {
          methods: [
            { kind: 'static' },
            { kind: 'output', action: 'beep', size: 6 },
            { kind: 'output', action: 'text', size: 6 },
            { kind: 'input', action: 'twist', size: 2 },
          ],
          locations: ['onDevice', 'onBox'],
        },
      });
    },
  );

  describe.each([
    ['HMAC', 'demanded'],
    ['CMAC', 'enforcedAtStart'],
  ] as const)('with %s', (_, policy) => {
    it.each([32, 64])('provisions with a static value of %i hex digits', async (digitCount) => {
      const staticValue = (STATIC_CODE + WRONG_STATIC_CODE).slice(0, digitCount);
      const node = addNode({ policy, staticValue });

      await provisionWithStaticCode(node, staticValue);

      expect(node.isProvisioned).toBe(true);
    });

    it.each(OUTPUT_ACTIONS)('provisions with the output action %s', async (action) => {
      const node = addNode({ policy, output: { actions: [action], size: 8 } });

      await provision(node, {
        method: { kind: 'output', action, size: 8 },
        getCode: async () => node.oob.output.code,
      });

      expect(node.isProvisioned).toBe(true);
    });

    it.each(INPUT_ACTIONS)('provisions with the input action %s', async (action) => {
      const node = addNode({ policy, input: { actions: [action], size: 6 } });
      const code = action === 'text' ? 'A7K2ZQ' : '901234';

      await provision(node, {
        method: { kind: 'input', action, size: 6 },
        getCode: async () => {
          bench.clock.startTimer(45_000, () => node.oob.enterCode(code));
          return code;
        },
      });

      expect(node.isProvisioned).toBe(true);
    });

    it('rejects a wrong code with wrongCode, and stores no node', async () => {
      const node = addNode({ ...STATIC_OOB, policy });
      const saveNode = jest.spyOn(bench.network, 'saveNode');

      await expect(provisionWithStaticCode(node, WRONG_STATIC_CODE)).rejects.toMatchObject({
        code: 'wrongCode',
      });
      expect(saveNode).not.toHaveBeenCalled();
    });
  });

  it('rejects with codeTimeout when no code is entered on the phone', async () => {
    await expect(
      provision(addNode(BLINK_OOB), { method: BLINK, getCode: waitForever }),
    ).rejects.toMatchObject({ code: 'codeTimeout' });
  });

  it('rejects with codeTimeout when no code is entered on the device', async () => {
    await expect(
      provision(addNode(PUSH_OOB), { method: PUSH, getCode: async () => '3' }),
    ).rejects.toMatchObject({ code: 'codeTimeout' });
  });

  it('rejects with cancelled and releases the device when the signal aborts', async () => {
    const node = addNode(BLINK_OOB);
    const controller = new AbortController();
    bench.clock.startTimer(10_000, () => controller.abort());

    await expect(
      provision(node, { method: BLINK, getCode: waitForever }, controller.signal),
    ).rejects.toMatchObject({ code: 'cancelled' });
    await bench.clock.advanceTime(1000);
    expect(node.oob.output).toBeNull();
  });

  it('rejects with bluetoothUnavailable when Bluetooth goes off before the code is entered', async () => {
    bench.clock.startTimer(10_000, () => bench.phone.setBluetoothState('off'));

    await expect(
      provision(addNode(PUSH_OOB), { method: PUSH, getCode: async () => '3' }),
    ).rejects.toMatchObject({ code: 'bluetoothUnavailable' });
  });
});
