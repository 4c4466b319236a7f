import { ModelId } from '../../../src/mesh/models';
import { createModelKey } from '../../fakes/mesh/nodeState';
import type { SimulatedNode } from '../../fakes/mesh/SimulatedNode';
import { createTestRoom } from '../../support/testRoom';

async function createRoom() {
  const room = await createTestRoom({ kinds: ['fixture', 'fixture', 'fixture'] });
  const { session, groupId } = room;
  session.scenes.create({ name: 'Talk', entries: [{ groupId, level: 30, cctK: 3000 }] });
  room.createTimer('22:00');
  await room.clock.resolvePromise(session.sync.waitForZone());
  await room.clock.advanceTime(15_000);
  const light = room.lights[2];
  const deviceId = room.getDeviceId(light);
  return {
    ...room,
    light,
    deviceId,
    async listDifferingKinds(check: Promise<void>) {
      await room.clock.resolvePromise(check);
      await room.clock.advanceTime(0);
      return session.sync.getProgress(deviceId).differences.map(({ setting }) => setting.kind);
    },
  };
}

function getModelKey(node: SimulatedNode, modelId: number): string {
  return createModelKey(node.findElementIndex(modelId), modelId);
}

function changeVacancyLevel({ output }: SimulatedNode): void {
  output.state.lc.properties.standbyLevel = 40;
}

describe('the quick check', () => {
  it('sends a healthy light 8 requests', async () => {
    const { session, phone, deviceId, listDifferingKinds } = await createRoom();
    const { sentMessages } = phone.fakeTransport;
    sentMessages.length = 0;

    await listDifferingKinds(session.deviceCheck.checkZone());

    const { document } = session.context;
    const requests = sentMessages.filter(
      ({ dst }) => document.findDeviceByAddress(dst)?.id === deviceId,
    );
    expect(requests).toHaveLength(8);
  });

  it.each<[string, (node: SimulatedNode) => unknown]>([
    ['lcProperty', ({ output }) => (output.state.lc.properties.prolongTimeMs = 60_000)],
    ['subscription', (node) => node.listSubscriptions(ModelId.ctlServer).pop()],
    ['subscription', (node) => node.listSubscriptions(ModelId.lcServer).pop()],
    [
      'publication',
      (node) => delete node.state.config.publications[getModelKey(node, ModelId.sensorServer)],
    ],
    ['scene', ({ output }) => delete output.state.scenes[1]],
    ['schedule', ({ output }) => (output.state.schedule = {})],
    ['binding', (node) => node.clearBindings()],
  ])('finds a differing %s', async (kind, injectFault) => {
    const { session, light, listDifferingKinds } = await createRoom();
    injectFault(light);

    expect(await listDifferingKinds(session.deviceCheck.checkZone())).toContain(kind);
  });

  it('gives the full check to the light that differs, and to no other', async () => {
    const { session, light, listDifferingKinds } = await createRoom();
    delete light.output.state.scenes[1];
    changeVacancyLevel(light);

    const kinds = await listDifferingKinds(session.deviceCheck.checkZone());

    expect(kinds.sort()).toEqual(['lcProperty', 'scene']);
    expect(session.deviceCheck.progress).toMatchObject({ fullCheckCount: 1 });
  });
});

it('finds in the full check a setting that the quick check does not read', async () => {
  const { session, light, listDifferingKinds } = await createRoom();
  changeVacancyLevel(light);

  expect(await listDifferingKinds(session.deviceCheck.checkZone())).toEqual([]);
  expect(await listDifferingKinds(session.deviceCheck.checkZone('full'))).toEqual(['lcProperty']);
});

it('does not count the full check of one device as a check of the zone', async () => {
  const { session, clock, deviceId } = await createRoom();
  const { deviceCheck } = session;
  await clock.resolvePromise(deviceCheck.checkZone());
  const finishedAt = clock.getTimeMs();

  await clock.resolvePromise(deviceCheck.checkDevices([deviceId]));

  expect(deviceCheck.lastZoneCheck).toEqual({ depth: 'quick', finishedAt });
});
