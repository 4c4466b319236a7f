import { screen } from '@testing-library/react-native';
import { getZonePath } from '../../../src/screens/common/useZonePath';
import { renderApp } from '../../support/renderApp';
import { createTestRoom } from '../../support/testRoom';

const AFTER_HOURS = { turnOnLevel: 40, occupancyTimeoutS: 120 };

async function createRoom(options?: Parameters<typeof createTestRoom>[0]) {
  const room = await createTestRoom({ kinds: ['fixture'], timeZone: 'Europe/London', ...options });
  const { site, phone, zoneId, groupId, session } = room;
  return {
    ...room,
    getGroup: () => session.data.groups.get(groupId),
    async openScreen(...segments: string[]) {
      await room.waitForSync();
      return renderApp(site, phone, getZonePath(zoneId, ...segments));
    },
  };
}

describe('After hours', () => {
  it('is switched on and edited in the sensor settings', async () => {
    const { openScreen, groupId, getGroup } = await createRoom();
    const user = await openScreen('groups', groupId, 'sensors');

    await user.press(/^After hours/);
    await user.typeText(/^After-hours level/, '30');
    await user.press('Save');

    expect(getGroup().afterHours).toEqual({ turnOnLevel: 30, occupancyTimeoutS: 300 });
  });

  it.each([
    ['18:00', 'Sensors turn it off after 5 min without motion.', /^Working hours now/],
    ['09:00', 'After hours, sensors turn it off after 2 min without motion.', /^After hours now/],
  ])('at 10:00, the room says what holds with a closing at %s', async (end, sentence, period) => {
    const { openScreen, session, groupId } = await createRoom();
    session.workingHours.setHours({ weekdays: 0x1f, start: '07:00', end });
    session.groups.updateSensorSettings(groupId, { afterHours: AFTER_HOURS });

    await openScreen('groups', groupId);

    expect(screen.getByText(sentence)).toBeOnTheScreen();
    expect(screen.getByText(period)).toBeOnTheScreen();
  });

  it('has two cards on the Timers tab', async () => {
    const { openScreen, session, groupId } = await createRoom();
    session.groups.updateSensorSettings(groupId, { afterHours: AFTER_HOURS });

    await openScreen('timers');

    expect(screen.getAllByRole('button', { name: /(Working|After) hours in Office/ })).toHaveLength(
      2,
    );
    expect(screen.getAllByText('Saved in 1 light')).toHaveLength(2);
  });
});

describe('An outdoor room', () => {
  it('says that it is saved once its lights follow the sun', async () => {
    const { openScreen, groupId } = await createRoom({ roomType: 'outdoor' });

    await openScreen('groups', groupId);

    expect(screen.getByText(/from sunset to sunrise/)).toBeOnTheScreen();
    expect(screen.getByText('Saved in 1 light')).toBeOnTheScreen();
  });

  it('does not say so for a light that cannot keep time', async () => {
    const { openScreen, groupId } = await createRoom({
      roomType: 'outdoor',
      kinds: ['fixtureWithoutScheduler'],
    });

    await openScreen('groups', groupId);

    expect(screen.getByText(/1 light can’t keep time/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Saved in/)).toBeNull();
  });

  it('stops running from dusk to dawn with an indoor room type', async () => {
    const { openScreen, groupId, getGroup } = await createRoom({ roomType: 'outdoor' });
    const user = await openScreen('groups', groupId, 'sensors');

    await user.press(/^Room type/);
    await user.press('Storage');
    await user.press('Save');

    expect(getGroup()).toMatchObject({ roomType: 'storage' });
    expect(getGroup().duskToDawn).toBeUndefined();
  });
});
