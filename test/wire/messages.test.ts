import type { RequestMessage } from '../../src/mesh/messages';
import { ModelId, VENDOR_MODEL_ID } from '../../src/mesh/models';
import { ENOCEAN_PROXY_MODEL_ID } from '../../src/mesh/tables/enOcean';
import type { LcProperty } from '../../src/mesh/tables/lighting';
import { TransportBench } from '../contract/TransportBench';
import type { DissectedMessage, Dissection } from './dissect';
import { startWireRecording } from './recording';
import { FIXTURE_ADDRESS, REQUEST_CASES } from './requestCases';

const FIXTURE_MODEL_IDS = [
  ModelId.healthServer,
  ModelId.onOffServer,
  ModelId.levelServer,
  ModelId.sensorServer,
  ModelId.timeServer,
  ModelId.timeSetupServer,
  ModelId.sceneServer,
  ModelId.sceneSetupServer,
  ModelId.schedulerServer,
  ModelId.schedulerSetupServer,
  ModelId.lightnessServer,
  ModelId.powerOnOffServer,
  ModelId.powerOnOffSetupServer,
  ModelId.lightnessSetupServer,
  ModelId.ctlServer,
  ModelId.ctlTemperatureServer,
  ModelId.lcServer,
  ModelId.lcSetupServer,
];

/** Commissions three nodes, then runs `exchange`, and dissects the access messages of that part. */
async function dissectExchange(
  exchange: (bench: TransportBench) => Promise<void>,
): Promise<Dissection> {
  const bench = new TransportBench('ios');
  const dissect = startWireRecording(bench.mesh);
  await bench.addNode('twoElementFixture', FIXTURE_MODEL_IDS);
  await bench.addNode('bridge', [VENDOR_MODEL_ID]);
  await bench.addNode('wallSwitch', [ModelId.batteryServer, ENOCEAN_PROXY_MODEL_ID], {
    isBatteryPowered: true,
    proxyRockerCount: 1,
  });
  const setupMessageCount = dissect().messages.length;
  await exchange(bench);
  await bench.clock.advanceTime(1000);
  const { messages, problems } = dissect();
  return {
    messages: messages.slice(setupMessageCount).filter(({ kind }) => kind === 'access'),
    problems,
  };
}

function listMessages({ messages }: Dissection, direction: DissectedMessage['direction']) {
  return messages.filter((message) => message.direction === direction);
}

describe('every request and its status', () => {
  const cases = Object.entries(REQUEST_CASES).map(([opcode, requestCase], index) => ({
    dst: FIXTURE_ADDRESS,
    ...requestCase,
    opcode,
    index,
  }));
  let dissection: Dissection;

  beforeAll(async () => {
    dissection = await dissectExchange(async (bench) => {
      for (const { dst, opcode, params } of cases)
        await bench.request({ dst, opcode, params } as RequestMessage);
    });
  });

  function createExpectation([name, fields, accessPdu]: (typeof cases)[number]['request']) {
    const keyType = name.startsWith('Config ') ? 'device' : 'application';
    return { name, keyType, fields, ...(accessPdu && { accessPdu }) };
  }

  it('has nothing malformed or undecrypted', () => {
    expect(dissection.problems).toEqual([]);
  });

  it.each(cases)('sends $opcode with the expected key and fields', ({ index, dst, request }) => {
    expect(listMessages(dissection, 'toNode')[index]).toMatchObject({
      dst,
      ...createExpectation(request),
    });
  });

  it.each(cases)('answers $opcode with the expected key and fields', ({ index, dst, status }) => {
    expect(listMessages(dissection, 'toPhone')[index]).toMatchObject({
      src: dst,
      ...createExpectation(status),
    });
  });
});

describe('commands to a group', () => {
  const cases = Object.entries(REQUEST_CASES)
    .filter(([opcode]) =>
      /^(HEALTH|ON_OFF|LEVEL|LIGHT|SCHEDULER)_.*SET$|^SCENE_(STORE|RECALL|DELETE)$/.test(opcode),
    )
    .map(([opcode, requestCase], index) => ({ ...requestCase, opcode, index }));
  let dissection: Dissection;

  beforeAll(async () => {
    dissection = await dissectExchange(async ({ clock, transport }) => {
      for (const { opcode, params } of cases) {
        await clock.resolvePromise(
          transport.send({ dst: 0xc001, ttl: 6, opcode, params } as RequestMessage),
        );
      }
    });
  });

  it('has nothing malformed or undecrypted', () => {
    expect(dissection.problems).toEqual([]);
  });

  it.each(cases)(
    'sends $opcode in its unacknowledged form',
    ({ index, request: [name, fields] }) => {
      expect(dissection.messages[index]).toMatchObject({
        name: `${name} Unacknowledged`,
        dst: 0xc001,
        ttl: 6,
        keyType: 'application',
        fields,
      });
    },
  );
});

it('sends a lux report as a Sensor Status', async () => {
  const { messages, problems } = await dissectExchange(({ clock, transport }) =>
    clock.resolvePromise(
      transport.send({ dst: FIXTURE_ADDRESS, opcode: 'SENSOR_STATUS', params: { lux: 0 } }),
    ),
  );

  expect(problems).toEqual([]);
  expect(messages).toMatchObject([
    { name: 'Sensor Status', keyType: 'application', fields: { property_id: 0x4e, length: 2 } },
  ]);
});

describe('Light LC properties', () => {
  /** The value that is sent, then Wireshark's name for the property and its raw value. */
  const cases: Record<LcProperty, [number, string, DissectedMessage['fields']]> = {
    runLevel: [80, 'Lightness On', { perceived_lightness: 0xcccc }],
    prolongLevel: [40, 'Lightness Prolong', { perceived_lightness: 0x6666 }],
    standbyLevel: [0, 'Lightness Standby', { perceived_lightness: 0 }],
    runLux: [300, 'Ambient LuxLevel On', { illuminance: 30_000 }],
    prolongLux: [100, 'Ambient LuxLevel Prolong', { illuminance: 10_000 }],
    standbyLux: [0.5, 'Ambient LuxLevel Standby', { illuminance: 50 }],
    regulatorKiu: [10.5, 'Regulator Kiu', { coefficient: '10.5' }],
    regulatorKid: [25, 'Regulator Kid', { coefficient: 25 }],
    regulatorKpu: [80, 'Regulator Kpu', { coefficient: 80 }],
    regulatorKpd: [0.25, 'Regulator Kpd', { coefficient: '0.25' }],
    runTimeMs: [900_000, 'Time Run On', { time_millisecond_24: 900_000 }],
    prolongTimeMs: [60_000, 'Time Prolong', { time_millisecond_24: 60_000 }],
    occupancyDelayMs: [100, 'Time Occupancy Delay', { time_millisecond_24: 100 }],
    fadeOnMs: [500, 'Time Fade On', { time_millisecond_24: 500 }],
    fadeProlongMs: [2000, 'Time Fade', { time_millisecond_24: 2000 }],
    fadeStandbyAutoMs: [3000, 'Time Fade Standby Auto', { time_millisecond_24: 3000 }],
    fadeStandbyManualMs: [400, 'Time Fade Standby Manual', { time_millisecond_24: 400 }],
  };
  const rows = Object.entries(cases).map(([property, [value, name, fields]], index) => ({
    property: property as LcProperty,
    value,
    name,
    fields,
    index,
  }));
  let dissection: Dissection;

  beforeAll(async () => {
    dissection = await dissectExchange(async (bench) => {
      for (const { property, value } of rows) {
        await bench.request({
          dst: FIXTURE_ADDRESS,
          opcode: 'LIGHT_LC_PROPERTY_SET',
          params: { property, value },
        });
      }
    });
  });

  it.each(rows)('sends $property as Light Control $name', ({ index, name, fields }) => {
    const message = listMessages(dissection, 'toNode')[index];

    expect(message?.fields).toMatchObject(fields);
    expect(message?.labels).toContainEqual(expect.stringContaining(`Light Control ${name} (`));
  });
});
