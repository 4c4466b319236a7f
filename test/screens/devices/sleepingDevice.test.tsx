import { screen } from '@testing-library/react-native';
import { getZonePath } from '../../../src/screens/common/useZonePath';
import { createCommissionedGroup } from '../../support/commissionedGroup';
import { renderApp } from '../../support/renderApp';
import { findDevice } from '../../support/testSite';

const UNTIL_ASLEEP_MS = 10 * 60_000;

async function createSleepingSensor() {
  const { site, phone, nodes } = await createCommissionedGroup(['fixture', 'batteryCeilingSensor']);
  await site.clock.advanceTime(UNTIL_ASLEEP_MS);
  const sensor = findDevice(phone, nodes[1]);
  const renderZone = (...segments) =>
    renderApp(site, phone, getZonePath(phone.session.zoneId, ...segments));
  return { phone, sensor, renderZone };
}

describe('a sleeping sensor is asked to be woken', () => {
  it('when Identify gets no answer', async () => {
    const { sensor, renderZone } = await createSleepingSensor();
    const user = await renderZone('devices', sensor.id);

    await user.press(`Identify ${sensor.name}`);
    await user.waitForText(/^Didn’t answer/);

    expect(screen.getByText(/^Didn’t answer.*To wake it/)).toBeOnTheScreen();
  });

  it('when it does not confirm its removal', async () => {
    const { sensor, renderZone } = await createSleepingSensor();
    const user = await renderZone('devices', sensor.id);

    for (const name of ['Device options', 'Remove', 'Remove device']) await user.press(name);
    await user.waitForText('Device did not confirm; retry or force remove');

    expect(screen.getByText(/To wake it.*Force remove is for/)).toBeOnTheScreen();
  });

  it('when adding it again fails', async () => {
    const { phone, sensor, renderZone } = await createSleepingSensor();
    phone.session.addQueue.resumeDevice(sensor.id);
    const user = await renderZone('adding');

    await user.waitUntil(() => !phone.session.addQueue.isRunning, 300_000);

    expect(screen.getByText(/To wake it/)).toBeOnTheScreen();
  });

  it('on its own screen after adding has failed', async () => {
    const { phone, sensor, renderZone } = await createSleepingSensor();
    phone.session.addQueue.resumeDevice(sensor.id);
    const user = await renderZone('devices', sensor.id);

    await user.waitForText('Adding didn’t finish', 300_000);

    expect(screen.getByText(/^It isn’t set up yet.*To wake it/)).toBeOnTheScreen();
  });
});
