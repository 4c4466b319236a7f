import { act, fireEvent, screen } from '@testing-library/react-native';
import { State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { MESH_ERROR_MESSAGES } from '../../../src/screens/errors/errorMessages';
import { SLIDER_WIDTH } from '../../support/renderApp';
import { createOffice } from './programOffice';

/** One point of the plot is then five minutes. */
const PLOT_WIDTH = 288;
const HOUR_WIDTH = PLOT_WIDTH / 24;

it('names the group whose lights do not answer a command', async () => {
  const { phone, openScreen } = await createOffice();
  const user = await openScreen();
  phone.fakeTransport.dropRate = 1;

  await user.press('Office lights');
  await user.waitForText(/^No answer from Office/, 4000);

  expect(screen.getByRole('switch', { name: 'Office lights' })).toBeChecked();
});

describe('scenes', () => {
  it.each([
    { dropRate: 0, expectedText: 'Recalled “Evening”.' },
    { dropRate: 1, expectedText: /^No light took “Evening”/ },
  ])(
    'shows $expectedText after a recall with dropRate=$dropRate',
    async ({ dropRate, expectedText }) => {
      const { phone, createScene, openScreen } = await createOffice();
      createScene();
      const user = await openScreen('scenes');
      phone.fakeTransport.dropRate = dropRate;

      await user.press(/^Recall Evening/);
      await user.waitForText(expectedText, 15_000);

      expect(screen.getAllByText(/“Evening”/)).toHaveLength(1);
    },
  );

  it('creates a scene from a group’s light', async () => {
    const { session, groupId, openScreen } = await createOffice();
    const user = await openScreen('scenes');

    await user.press('New scene');
    await user.typeText('Scene name', 'Reading');
    await user.press('Add Office');
    await user.press('Save');

    expect(session.scenes.list).toMatchObject([
      { name: 'Reading', entries: [{ groupId, level: 60, cctK: 3500 }] },
    ]);
    expect(screen.getByRole('button', { name: /^Recall Reading, the default/ })).toBeOnTheScreen();
  });

  it('previews a group when it is added', async () => {
    const { session, light, groupId, openScreen } = await createOffice();
    session.lights.setOn({ type: 'group', id: groupId }, false);
    const user = await openScreen('scenes', 'new');
    await user.waitUntil(() => light.getLight().level === 0);

    await user.press('Add Office');
    await user.advanceTime(3000);

    expect(light.getLight().level).toBe(100);
  });

  it('adds a group that daylight has dimmed at its turn-on level', async () => {
    const { site, session, light, groupId, openScreen } = await createOffice('fixture');
    await site.clock.resolvePromise(session.calibration.start(groupId));
    session.calibration.accept();
    light.room.setDaylight(300);
    light.room.setOccupied(true);
    await site.clock.advanceTime(60_000);
    session.lights.returnToAuto({ type: 'group', id: groupId });
    await site.clock.advanceTime(180_000);
    const user = await openScreen('scenes', 'new');
    expect(light.getLight().level).toBeLessThan(90);

    await user.press('Add Office');

    expect(screen.getByRole('button', { name: /^Adjust Office, 100%/ })).toBeOnTheScreen();
  });

  it.each([
    [100, { highEndTrim: 70 }, 70],
    [0, { vacancyLevel: 20 }, 20],
  ])('shows what a level of %i gives with %j', async (level, settings, expectedLevel) => {
    const { session, light, groupId, openScreen } = await createOffice('fixture');
    session.groups.updateSensorSettings(groupId, settings);
    const sceneId = session.scenes.create({
      name: 'Test',
      entries: [{ groupId, level, cctK: 3000 }],
    });
    const user = await openScreen('scenes', sceneId);
    void session.scenes.recall(sceneId);
    await user.advanceTime(5000);

    expect(light.getLight().level).toBe(expectedLevel);
    expect(
      screen.getByRole('button', { name: new RegExp(`^Adjust Office, ${expectedLevel}%`) }),
    ).toBeOnTheScreen();
  });

  it('restores the lights when a previewed edit is discarded', async () => {
    const { light, createScene, openScreen } = await createOffice();
    createScene();
    const user = await openScreen('scenes');
    await user.press('Edit Evening');
    await user.dragSlider('Office level', [100, SLIDER_WIDTH]);
    await user.waitUntil(() => light.getLight().level === 100);

    await user.press('Back');
    await user.press('Discard');
    await user.advanceTime(3000);

    expect(light.getLight()).toMatchObject({ level: 60, cctK: 3500 });
  });

  it('copies the room’s light, and not the preview, with "Use the current light"', async () => {
    const { createScene, openScreen } = await createOffice();
    const user = await openScreen('scenes', createScene());
    await user.dragSlider('Office level', [100, SLIDER_WIDTH]);
    await user.advanceTime(1000);

    await user.press('Use the current light');
    await user.waitForText('Copied the current light.');

    expect(screen.getByText('60% · 3500 K')).toBeOnTheScreen();
  });

  it('does not blame the lights when Bluetooth goes off during "Use the current light"', async () => {
    const { phone, light, createScene, openScreen } = await createOffice();
    const user = await openScreen('scenes', createScene());
    light.addFault({ effect: 'ignore' });
    await user.press('Use the current light');

    act(() => phone.fakeTransport.setBluetoothState('off'));

    await user.waitForText(MESH_ERROR_MESSAGES.disconnected);
    expect(screen.queryByText(/No light answered/)).toBeNull();
  });

  it('makes another scene the default', async () => {
    const { session, createScene, openScreen } = await createOffice();
    createScene();
    const sceneId = createScene('Cleaning');
    const user = await openScreen('scenes', sceneId);

    await user.press('Default scene');
    await user.press('Save');

    expect(session.scenes.defaultSceneId).toBe(sceneId);
  });

  it('names the timers that use a scene before deleting it', async () => {
    const { session, createScene, createOffTimer, openScreen } = await createOffice();
    const sceneId = createScene();
    session.timers.edit(createOffTimer(), { sceneId, action: 'recall' });
    const user = await openScreen('scenes', sceneId);

    await user.press('Delete scene');

    expect(screen.getByText('This also deletes 1 timer, at 8:30 pm.')).toBeOnTheScreen();
  });

  it('returns to the list after deleting a scene with unsaved edits', async () => {
    const { createScene, openScreen } = await createOffice();
    createScene();
    const user = await openScreen('scenes');
    await user.press('Edit Evening');
    await user.typeText('Scene name', 'Night');

    await user.press('Delete scene');
    await user.press('Delete scene');

    expect(screen.getByText('No scenes yet')).toBeOnTheScreen();
  });
});

describe('circadian rhythm', () => {
  async function dragPoint(index: number, translationX: number) {
    const layout = { width: PLOT_WIDTH };
    fireEvent(screen.getByLabelText(/^Day curve/), 'layout', { nativeEvent: { layout } });
    await act(async () => {
      fireGestureHandler<PanGesture>(getByGestureTestId(`point-${index}`), [
        { state: State.BEGAN },
        { state: State.ACTIVE },
        { state: State.ACTIVE, translationX },
        { state: State.END, translationX },
      ]);
      await jest.advanceTimersByTimeAsync(100);
    });
  }

  it('says why a point of a two-point curve cannot be deleted', async () => {
    const { session, groupId, openScreen } = await createOffice();
    const points = [
      { time: '08:00', level: 80, cctK: 4000 },
      { time: '20:00', level: 30, cctK: 2700 },
    ];
    session.circadian.save(groupId, { enabled: false, points });
    const user = await openScreen('groups', groupId, 'circadian');

    await user.press(/, 80% · 4000/);

    expect(
      screen.getByText('A curve needs 2 points, so this one can’t be deleted.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete point' })).toBeDisabled();
  });

  it('wraps a point that is dragged past midnight', async () => {
    const { session, groupId, openScreen } = await createOffice();
    const user = await openScreen('groups', groupId, 'circadian');

    await dragPoint(4, 5 * HOUR_WIDTH);
    await user.press('Save and turn on');

    const { points } = session.circadian.getProfile(groupId);
    expect(points[0]).toEqual({ time: '01:00', level: 35, cctK: 2700 });
  });

  it('refuses a typed time that another point has', async () => {
    const { groupId, openScreen } = await createOffice();
    const user = await openScreen('groups', groupId, 'circadian');

    await user.press(/^6:00 am/);
    await user.typeText('Time', '9 am');

    expect(screen.getByText(/Another point is at this time/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  it('restores the lights when the screen is left during a preview', async () => {
    const { light, groupId, openScreen } = await createOffice();
    const user = await openScreen('groups', groupId);
    await user.press(/^Circadian rhythm/);
    await user.press('Preview the day');
    await user.waitUntil(() => light.getLight().cctK === 2700);

    await user.press('Back');
    await user.advanceTime(3000);

    expect(light.getLight()).toMatchObject({ level: 60, cctK: 3500 });
  });
});

describe('calibration', () => {
  it('sets the measured target when it is accepted', async () => {
    const { session, light, groupId, openScreen } = await createOffice('fixture');
    light.room.setDaylight(100);
    const user = await openScreen('calibration');

    await user.press(/^Office/);
    await user.press('Start');
    await user.waitForText('Accept');
    await user.press('Accept');
    await user.waitForText('Saved in 1 light');

    expect(session.data.groups.get(groupId)?.calibration?.targetLux).toBe(light.room.fullOutputLux);
  });

  it('keeps the screen awake only while measuring', async () => {
    const { phone, groupId, openScreen } = await createOffice('fixture');
    const user = await openScreen('groups', groupId, 'calibration');

    await user.press('Start');
    expect(phone.system.isScreenKeptAwake).toBe(true);

    await user.press('Cancel');
    expect(phone.system.isScreenKeptAwake).toBe(false);
  });

  it('names too much daylight as the cause of a failure', async () => {
    const { light, groupId, openScreen } = await createOffice('fixture');
    light.room.setDaylight(2000);
    const user = await openScreen('groups', groupId, 'calibration');

    await user.press('Start');
    await user.waitForText('Try again');

    expect(screen.getByText('Too much daylight')).toBeOnTheScreen();
  });

  it('clears a calibration after a confirmation', async () => {
    const { site, session, groupId, openScreen } = await createOffice('fixture');
    await site.clock.resolvePromise(session.calibration.start(groupId));
    session.calibration.accept();
    const user = await openScreen('groups', groupId, 'calibration');

    await user.press('Clear calibration');
    await user.press('Clear');

    expect(session.data.groups.get(groupId)?.calibration).toBeNull();
  });
});

describe('an edit that stores scenes', () => {
  const ESTIMATE = 'Saving takes under a minute, and 1 light will change meanwhile.';

  it('says so before a scene is saved', async () => {
    const user = await (await createOffice()).openScreen('scenes', 'new');

    await user.press('Add Office');

    expect(screen.getByText(ESTIMATE)).toBeOnTheScreen();
  });

  it('says so before a timer of a sensor room is saved', async () => {
    await (await createOffice('fixture')).openScreen('timers', 'new');

    expect(screen.getByText(ESTIMATE)).toBeOnTheScreen();
  });

  it('says so before a curve is turned on', async () => {
    const { groupId, openScreen } = await createOffice();

    await openScreen('groups', groupId, 'circadian');

    expect(screen.getByText(ESTIMATE)).toBeOnTheScreen();
  });

  it('says so before a calibration is cleared', async () => {
    const { site, session, groupId, createScene, openScreen } = await createOffice('fixture');
    await site.clock.resolvePromise(session.calibration.start(groupId));
    session.calibration.accept();
    createScene();
    const user = await openScreen('groups', groupId, 'calibration');

    await user.press('Clear calibration');

    expect(screen.getByText(ESTIMATE, { exact: false })).toBeOnTheScreen();
  });

  it('says so before sensor settings are saved', async () => {
    const { groupId, createScene, openScreen } = await createOffice('fixture');
    createScene();
    const user = await openScreen('groups', groupId, 'sensors');

    await user.typeText('High-end trim', '80');

    expect(screen.getByText(ESTIMATE)).toBeOnTheScreen();
  });

  it('keeps the screen awake while the group shows its progress', async () => {
    const { phone, groupId, createScene, openScreen } = await createOffice('fixture');
    const user = await openScreen('groups', groupId);

    await act(async () => void createScene());
    await user.advanceTime(200);

    expect(screen.getByText('Saving in the lights')).toBeOnTheScreen();
    expect(phone.system.isScreenKeptAwake).toBe(true);
  });

  it('shows on the group’s tile while it cannot be finished', async () => {
    const { light, createScene, openScreen } = await createOffice('fixture');
    const user = await openScreen();
    await act(async () => light.cutPower());

    await act(async () => void createScene());

    await user.waitForText(/Changes waiting for 1 device/);
    expect(
      screen.getByRole('button', { name: /^Office.*Changes waiting for 1 device/ }),
    ).toBeOnTheScreen();
  });
});
