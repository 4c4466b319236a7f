import { act, screen } from '@testing-library/react-native';
import { FIXTURE_CAPACITY } from '../../../src/domain/programs/capacity';
import { createOffice } from './programOffice';

describe('timers', () => {
  it('saves a typed time and the chosen days in the lights', async () => {
    const { session, openScreen } = await createOffice();
    const user = await openScreen('timers');

    await user.press('New timer');
    await user.typeText('Time', '7:40 pm');
    await user.press('Weekends');
    await user.press('Monday');
    await user.press('Turn off');
    await user.press('Save');
    await user.waitForText('Saved in 1 light');

    expect(session.timers.list).toMatchObject([
      { time: '19:40', weekdays: 0b1100001, action: 'off' },
    ]);
  });

  it('saves a timer before sunset, at the city of the time zone', async () => {
    const { session, openScreen } = await createOffice();
    session.timers.setTimeZone('Europe/London');
    const user = await openScreen('timers', 'new');
    await user.press('Sunset');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

    await user.press(/^Location/);
    await user.press(/^Near London/);
    await user.press('Save');
    await user.typeText('Offset', '30 min before');
    expect(screen.getByText('Up to 62 min early or late')).toBeOnTheScreen();
    await user.press('Save');

    expect(session.timers.list).toMatchObject([{ sun: { event: 'sunset', offsetMinutes: -30 } }]);
  });

  it('saves the chosen groups and months', async () => {
    const { site, phone, session, groupId, openScreen } = await createOffice();
    const hallId = await site.commissionGroup(phone, 'Hall', [site.mesh.addNode('fixture')]);
    const user = await openScreen('timers', 'new');

    for (const name of ['Choose groups', /^Office/, /^Hall/, 'Done']) await user.press(name);
    for (const name of [/^Months/, 'July', 'August', 'Done', 'Save']) await user.press(name);

    expect(session.timers.list).toMatchObject([{ groupIds: [groupId, hallId], months: 0xf3f }]);
  });

  it('warns of a location that is far from the time zone', async () => {
    const { session, openScreen } = await createOffice();
    session.timers.setTimeZone('America/New_York');
    const user = await openScreen('more');

    await user.press(/^Location/);
    await user.typeText('Latitude and longitude', '40.7, 74');

    expect(screen.getByText(/^This is far from the time zone, New York/)).toBeOnTheScreen();
  });

  it('reads out the timeline of today', async () => {
    const { session, groupId, createOffTimer, openScreen } = await createOffice();
    session.timers.setTimeZone('Europe/London');
    session.timers.setLocation({ latitude: 51.5, longitude: -0.12 });
    session.groups.updateSensorSettings(groupId, {
      duskToDawn: { method: 'sun', nightLevel: 50, hasMotionBoost: false },
    });
    createOffTimer('22:30');

    await openScreen('timers');

    expect(
      screen
        .getByLabelText(/^Timeline of Monday 11 January/)
        .props['aria-label'].replace(/\s/g, ' '),
    ).toMatch(
      /Now 10:0\d am\. Sunrise 8:0\d am · Sunset 4:1\d pm\. Working hours 7:00 am to 6:00 pm\. Office on 4:46 pm to 10:30 pm/,
    );
  });

  it('shows the timeline of a chosen day', async () => {
    const { session, createOffTimer, openScreen } = await createOffice();
    session.timers.edit(createOffTimer(), { weekdays: 0b0011111 });
    const user = await openScreen('timers');

    await user.press('Saturday 16 January');

    expect(
      screen.getByLabelText('Timeline of Saturday 16 January. No working hours. No timer runs'),
    ).toBeOnTheScreen();
  });

  it('follows the phone’s 24-hour setting', async () => {
    const { phone, createOffTimer, openScreen } = await createOffice();
    phone.system.has24HourClock = true;
    createOffTimer();

    await openScreen('timers');

    expect(screen.getByText('20:30')).toBeOnTheScreen();
  });

  it('names the group and what to free when a timer does not fit', async () => {
    const { createOffTimer, openScreen } = await createOffice();
    for (let index = 0; index < FIXTURE_CAPACITY; index++) createOffTimer(`20:${10 + index}`);
    const user = await openScreen('timers', 'new');

    await user.press('Save');

    expect(screen.getByText(/“Office”.*To free 1, switch off a timer\./)).toBeOnTheScreen();
  });

  it('says that a light without a scheduler will not run the timer', async () => {
    const { createOffTimer, openScreen } = await createOffice('fixtureWithoutScheduler');
    createOffTimer();

    await openScreen('timers');

    expect(screen.getByText(/This light can’t keep time/)).toBeOnTheScreen();
  });

  it('names a light that lost its clock in a power cut', async () => {
    const { site, phone, light, createOffTimer, openScreen } = await createOffice();
    createOffTimer();
    const user = await openScreen('timers');

    await act(async () => {
      light.cutPower();
      phone.fakeTransport.dropConnection();
      await site.clock.advanceTime(1000);
      light.restorePower();
    });
    await user.waitForText('1 light had lost the time');

    expect(screen.getByText(/may have missed timers/)).toBeOnTheScreen();
  });
});

describe('time zone', () => {
  it.each([
    ['japan', /^Tokyo/, 'Asia/Tokyo'],
    ['São Paulo', /^Sao Paulo/, 'America/Sao_Paulo'],
    ['Asia/Kolkata', /^Kolkata/, 'Asia/Kolkata'],
  ])('is found by searching for "%s"', async (query, optionName, expectedId) => {
    const { session, openScreen } = await createOffice();
    const user = await openScreen('more');

    await user.press(/^Time zone/);
    await user.typeText('Search', query);
    await user.press(optionName);

    expect(session.data.zone.timeZone).toBe(expectedId);
  });

  it('is shown with the timers on a phone that is elsewhere', async () => {
    const { session, createOffTimer, openScreen } = await createOffice();
    createOffTimer();
    session.timers.setTimeZone('Asia/Kolkata');

    await openScreen('timers');

    expect(screen.getByText(/^Kolkata \(UTC\+5:30\) · 3:3\d.pm now/)).toBeOnTheScreen();
  });

  it('sets the lights to a phone that disagrees with them once the user confirms', async () => {
    const { phone, light, createOffTimer, openScreen } = await createOffice();
    createOffTimer();
    const user = await openScreen('timers');
    light.state.time.errorMs = 3_600_000;
    act(() => phone.fakeTransport.dropConnection());
    await user.waitForText(/the lights say 11:0\d.am/);

    await user.press('Yes, set the lights’ clocks');
    await user.advanceTime(5000);

    expect(Math.abs(light.state.time.errorMs)).toBeLessThan(1000);
  });
});
