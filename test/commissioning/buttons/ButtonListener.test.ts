import { ModelId } from '../../../src/mesh/models';
import type { SimulatedNode } from '../../fakes/mesh/SimulatedNode';
import { findDevice, TRANSPORT_KINDS } from '../../support/testSite';
import { createKeypadSite } from './keypadSite';

const SLEEP_MS = 120_000;

function countPublications(keypad: SimulatedNode): number {
  return Object.keys(keypad.state.config.publications).length;
}

describe.each(TRANSPORT_KINDS)('listening over the %s transport', (transport) => {
  async function createOffice(options?: { isBatteryPowered: true }) {
    const keypads = createKeypadSite(transport);
    return { ...keypads, ...(await keypads.addRoom('Office', 'sceneKeypad', options)) };
  }

  it('hears the button and its scene number', async () => {
    const { keypad, hearPress } = await createOffice();

    expect(await hearPress(keypad, 3)).toEqual({ button: 3, sceneNumber: 3 });
  });

  it('does not recall the scene that has the number of the press', async () => {
    const { site, phone, keypad, light, groupId, createScene, hearPress } = await createOffice();
    createScene(30, groupId);
    await site.waitForSync(phone);
    await site.clock.advanceTime(10_000);
    const { level } = light.getLight();

    await hearPress(keypad, 1);
    await site.clock.advanceTime(10_000);

    expect(light.output.state.scenes[1]).toMatchObject({ level: 30 });
    expect(light.getLight().level).toBe(level);
  });

  it('resolves to null and leaves no publication when nothing is pressed', async () => {
    const { site, phone, keypad, startListening } = await createOffice({ isBatteryPowered: true });

    const press = await site.clock.resolvePromise(startListening(keypad).result);
    await site.waitForSync(phone);

    expect([press, countPublications(keypad)]).toEqual([null, 0]);
  });

  it('leaves no publication when it is cancelled', async () => {
    const { site, phone, keypad, startListening } = await createOffice();
    const { controller, result, waitUntilListening } = startListening(keypad);
    await waitUntilListening();
    const listeningCount = countPublications(keypad);

    controller.abort();
    await site.clock.resolvePromise(result);
    await site.waitForSync(phone);

    expect([listeningCount, countPublications(keypad)]).toEqual([4, 0]);
  });

  it('removes its publications at the next start after a kill', async () => {
    const { site, phone, keypad, startListening } = await createOffice();
    const { zoneId } = phone.session;
    await startListening(keypad).waitUntilListening();

    const restarted = phone.restart();
    await site.clock.advanceTime(10_000);
    const countAfterKill = countPublications(keypad);
    await site.clock.resolvePromise(restarted.app.bluetooth.requestAccess());
    restarted.app.openZone(zoneId);
    await site.waitForSync(restarted);

    expect([countAfterKill, countPublications(keypad)]).toEqual([4, 0]);
  });

  it('removes its publications before a disconnection', async () => {
    const { site, phone, keypad, startListening } = await createOffice();
    await startListening(keypad).waitUntilListening();
    let countAtDisconnection: number | undefined;

    await site.clock.resolvePromise(
      phone.session.context.operations.interruptBefore(
        () => (countAtDisconnection = countPublications(keypad)),
      ),
    );

    expect(countAtDisconnection).toBe(0);
  });

  it('waits until a press has woken a battery keypad', async () => {
    const { site, keypad, startListening } = await createOffice({ isBatteryPowered: true });
    await site.clock.advanceTime(SLEEP_MS);
    const { phases, result, waitUntilListening } = startListening(keypad);
    await site.clock.advanceTime(20_000);
    const phasesAsleep = [...phases];

    keypad.pressButton(1);
    await waitUntilListening();
    keypad.pressButton(2);

    expect(phasesAsleep).toEqual(['waking']);
    expect(await site.clock.resolvePromise(result)).toEqual({ button: 2, sceneNumber: 2 });
  });

  it('rejects with a timeout when the keypad stays asleep', async () => {
    const { site, keypad, startListening } = await createOffice({ isBatteryPowered: true });
    await site.clock.advanceTime(SLEEP_MS);

    const result = site.clock.resolvePromise(startListening(keypad).result);

    await expect(result).rejects.toMatchObject({ code: 'timeout' });
  });
});

test('an unbound button on a node with a load is found by its press', async () => {
  const { addRoom, hearPress } = createKeypadSite();
  const { keypad } = await addRoom('Office', 'jung-mini-actuator');

  expect(await hearPress(keypad, 2, 'all')).toEqual({ button: 2, sceneNumber: null });
});

test('listening keeps the publication of a bound button', async () => {
  const { site, phone, addRoom, hearPress } = createKeypadSite();
  const { keypad, groupId } = await addRoom('Office', 'nlcDimmerWithSelector');

  await hearPress(keypad, 1, 'all');
  await site.waitForSync(phone);

  expect(keypad.getPublication(ModelId.onOffClient)?.publishAddress).toBe(
    phone.session.data.groups.get(groupId)?.controlAddress,
  );
  expect(phone.session.sync.getProgress(findDevice(phone, keypad).id).status).toBe('saved');
});
