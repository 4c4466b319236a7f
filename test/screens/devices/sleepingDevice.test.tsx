import { act, screen } from '@testing-library/react-native';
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
  return { site, phone, node: nodes[1], sensor, renderZone };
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

describe('a sensor that is woken 3 minutes after the app asked', () => {
  async function wakeLater({ site, node }: Awaited<ReturnType<typeof createSleepingSensor>>) {
    await act(() => site.clock.advanceTime(3 * 60_000));
    node.wake();
    await act(() => site.clock.advanceTime(4000));
  }

  it('blinks', async () => {
    const office = await createSleepingSensor();
    const user = await office.renderZone('devices', office.sensor.id);
    await user.press(`Identify ${office.sensor.name}`);
    await user.waitForText(/^Didn’t answer/);

    await wakeLater(office);

    expect(office.node.isIdentifying).toBe(true);
  });

  it('is removed', async () => {
    const office = await createSleepingSensor();
    const user = await office.renderZone('devices', office.sensor.id);
    for (const name of ['Device options', 'Remove', 'Remove device']) await user.press(name);
    await user.waitForText('Device did not confirm; retry or force remove');

    await wakeLater(office);

    expect(office.node.isProvisioned).toBe(false);
  });

  it('is checked', async () => {
    const office = await createSleepingSensor();
    office.node.setBatteryPct(9);
    const user = await office.renderZone('check-devices');
    await user.press('Check all devices');
    await user.waitForText('I’ve woken it');

    await wakeLater(office);

    await user.waitForText('Battery low');
    expect(screen.queryByText('Asleep')).toBeNull();
  });
});
