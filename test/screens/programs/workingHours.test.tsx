import { screen } from '@testing-library/react-native';
import { EVERY_DAY } from '../../../src/domain/programs/localTime';
import { getZonePath } from '../../../src/screens/common/useZonePath';
import { renderApp } from '../../support/renderApp';
import { createTestRoom } from '../../support/testRoom';

/** A room with a sensor and a scene, so it has a nightly return. */
async function createOffice() {
  const office = await createTestRoom({ kinds: ['fixture'] });
  office.phone.system.has24HourClock = true;
  office.createScene(30);
  const openScreen = async (...segments: string[]) => {
    await office.waitForSync();
    return renderApp(office.site, office.phone, getZonePath(office.zoneId, ...segments));
  };
  return { ...office, openScreen };
}

describe('the Timers tab', () => {
  it('moves the nightly return out of a night shift', async () => {
    const user = await (await createOffice()).openScreen('timers');

    await user.press(/^Working hours/);
    await user.typeText('Opens', '22:00');
    await user.typeText('Closes', '6:00');
    await user.press('Save');

    expect(screen.getByRole('button', { name: /^14:00, Nightly return/ })).toBeOnTheScreen();
  });

  it('has no nightly return in a zone that is always open', async () => {
    const user = await (await createOffice()).openScreen('timers');
    expect(screen.getByText('Nightly return in Office')).toBeOnTheScreen();

    await user.press(/^Working hours/);
    await user.press('Always open');
    await user.press('Save');

    expect(screen.queryByText('Nightly return in Office')).toBeNull();
  });

  it('says how long it takes to store the nightly return that new hours bring', async () => {
    const office = await createOffice();
    office.session.workingHours.setHours({ weekdays: EVERY_DAY, start: '07:00', end: '07:00' });
    const user = await office.openScreen('timers');

    await user.press(/^Working hours/);
    await user.press('Always open');

    expect(screen.getByText(/^Saving takes under a minute/)).toBeOnTheScreen();
  });

  it('refuses a nightly return in working hours', async () => {
    const user = await (await createOffice()).openScreen('timers');

    await user.press(/^04:00, Nightly return/);
    await user.typeText('Time', '9:00');

    expect(screen.getByText(/^Choose a time outside working hours/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('switches the nightly return off', async () => {
    const { session, openScreen } = await createOffice();
    const user = await openScreen('timers');

    await user.press('Nightly return in Office at 04:00');

    expect(session.workingHours.nightlyReturn.enabled).toBe(false);
  });

  it("switches off a curve's dark recall", async () => {
    const { session, groupId, openScreen } = await createOffice();
    session.circadian.setEnabled(groupId, true);
    const user = await openScreen('timers');

    await user.press('Circadian rhythm in Office at 06:00');

    expect(session.circadian.getProfile(groupId).enabled).toBe(false);
  });
});

it('says that a circadian point in working hours lights an empty room', async () => {
  const { groupId, openScreen } = await createOffice();
  const user = await openScreen('groups', groupId, 'circadian');

  await user.press('Add point');
  await user.typeText('Time', '12:00');

  expect(screen.getByText(/^In working hours, a point lights an empty room/)).toBeOnTheScreen();
});

it("says when a stairwell's curve switches the lights off", async () => {
  const { session, groupId, openScreen } = await createOffice();
  session.groups.saveSensorForm(groupId, { roomType: 'stairwell' });

  await openScreen('groups', groupId, 'circadian');

  expect(screen.getByText('The lights go off at 06:00')).toBeOnTheScreen();
});

it('says that a scene timer lights an empty room', async () => {
  await (await createOffice()).openScreen('timers', 'new');

  expect(screen.getByText(/^This lights Office even when nobody is in/)).toBeOnTheScreen();
});
