import type { OobMethod } from '../../src/mesh/authentication';
import { TransportBench } from '../contract/TransportBench';
import { STATIC_CODE } from '../support/oobDevices';
import type { Dissection } from './dissect';
import { startWireRecording } from './recording';

const INPUT_CODE = '7';
const METHODS: OobMethod[] = [
  { kind: 'static' },
  { kind: 'output', action: 'text', size: 6 },
  { kind: 'input', action: 'twist', size: 1 },
];

let dissection: Dissection;

/** Provisions one device without authentication, and a Mesh 1.0 device with each of `METHODS`. */
beforeAll(async () => {
  const bench = new TransportBench('ios');
  const { mesh, clock, transport, network } = bench;
  const dissect = startWireRecording(mesh);
  await bench.addNode('fixture');
  for (const method of METHODS) {
    const { uuid, oob } = mesh.addNode('fixture', {
      oob: {
        policy: 'enforcedAtStart',
        staticValue: STATIC_CODE,
        output: { actions: ['blink', 'text'], size: 8 },
        input: { actions: ['twist'], size: 2 },
      },
    });
    const getCode = async () => {
      if (method.kind !== 'input') return oob.output?.code ?? STATIC_CODE;
      clock.startTimer(1000, () => oob.enterCode(INPUT_CODE));
      return INPUT_CODE;
    };
    await clock.resolvePromise(
      transport.provision(uuid, network, { authentication: { method, getCode } }),
    );
  }
  dissection = dissect();
});

function listFields(pduName: string) {
  return dissection.messages
    .filter(({ name }) => name === `Provisioning ${pduName} PDU`)
    .map(({ fields }) => fields);
}

it('has nothing that Wireshark finds malformed', () => {
  expect(dissection.problems).toEqual([]);
});

it('has the offered actions and sizes in Capabilities', () => {
  expect(listFields('Capabilities')[1]).toMatchObject({
    static_oob_available: 1,
    output_oob_size: 8,
    blink: 1,
    beep: 0,
    output_alphanumeric: 1,
    input_oob_size: 2,
    push: 0,
    twist: 1,
  });
});

it('selects each method, action and size in Start', () => {
  // Wireshark gives the action and the size one field name.
  expect(listFields('Start')).toMatchObject([
    { authentication_method: 0, no_oob_action: [0, 0] },
    { authentication_method: 1, static_oob_action: [0, 0] },
    { authentication_method: 2, output_oob_action: [4, 6] },
    { authentication_method: 3, input_oob_action: [1, 1] },
  ]);
});

it('sends the confirmation only after Input Complete', () => {
  const names = dissection.messages
    .filter(({ kind }) => kind === 'provisioning')
    .map(({ name }) => name.replace(/^Provisioning | PDU$/g, ''));

  expect(names.slice(-8, -5)).toEqual(['Public Key', 'Input Complete', 'Confirmation']);
});
