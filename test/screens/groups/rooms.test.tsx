import { act, screen } from '@testing-library/react-native';
import { getZonePath } from '../../../src/screens/common/useZonePath';
import { useGroupStatus } from '../../../src/screens/groups/useGroupStatus';
import { renderApp, SLIDER_WIDTH } from '../../support/renderApp';
import { createOccupiedRoom, createSceneTarget } from '../../support/testRoom';

// The real hook, wrapped so that its calls count the renders of each tile.
jest.mock('../../../src/screens/groups/useGroupStatus', () => ({
  useGroupStatus: jest.fn(
    jest.requireActual('../../../src/screens/groups/useGroupStatus').useGroupStatus,
  ),
}));

const RECALL_TIME_MS = 5000;

/** A zone with the lit room "Office", which has the scene "Film", and with empty classrooms. */
async function createSchool(classroomCount = 0) {
  const office = await createOccupiedRoom();
  const { site, phone, session, zoneId, groupId } = office;
  const entries = [{ groupId, level: 28, cctK: 3000 }];
  const filmId = session.scenes.create({ name: 'Film', roomId: groupId, entries });
  await office.waitForSync();
  const classroomIds = Array.from({ length: classroomCount }, (_, index) =>
    session.groups.create(`Room ${index + 1}`, 'classroom'),
  );
  const openScreen = (...segments: string[]) =>
    renderApp(site, phone, getZonePath(zoneId, ...segments));
  return { ...office, filmId, classroomIds, openScreen };
}

function listTileNames() {
  const tiles = screen.queryAllByRole('button', { name: /^(Room \d+|Office), / });
  return tiles.map(({ props }) => props.accessibilityLabel.split(',')[0]);
}

describe('The Groups tab', () => {
  it('has no search in a zone with six groups', async () => {
    await (await createSchool(5)).openScreen();

    expect(listTileNames()).toHaveLength(6);
    expect(screen.queryByLabelText(/^Search/)).toBeNull();
  });

  it('finds one of 125 groups', async () => {
    const user = await (await createSchool(124)).openScreen();

    await user.typeText('Search 125 groups', 'room 104');

    expect(listTileNames()).toEqual(['Room 104']);
  });

  it('switches a room off from its compact tile', async () => {
    const { openScreen, getLevels } = await createSchool(6);
    const user = await openScreen();

    await user.press('Office lights');
    await user.advanceTime(RECALL_TIME_MS);

    expect(getLevels()).toEqual([0, 0]);
  });

  it('names the scene on its room’s tile, and renders no other tile for it', async () => {
    const { openScreen, session, filmId } = await createSchool(6);
    const user = await openScreen();
    await user.advanceTime(RECALL_TIME_MS);
    jest.mocked(useGroupStatus).mockClear();

    await act(async () => void session.scenes.recall(filmId));
    await user.advanceTime(RECALL_TIME_MS);

    expect(screen.getByText('28% · Film')).toBeOnTheScreen();
    const renderedNames = jest.mocked(useGroupStatus).mock.calls.map(([{ name }]) => name);
    expect(new Set(renderedNames)).toEqual(new Set(['Office']));
  });

  it('returns the groups in Manual to Auto with one tap', async () => {
    const { openScreen, session, groupId, getLights } = await createSchool(6);
    session.lights.setLevel({ type: 'group', id: groupId }, 40);
    const user = await openScreen();

    await user.press('1 group is in Manual. Back to Auto');
    await user.advanceTime(RECALL_TIME_MS);

    expect(getLights()).toMatchObject([{ isAutomatic: true }, { isAutomatic: true }]);
  });

  it('counts the waiting devices on a chip and on their tile', async () => {
    const { openScreen, phone, session, groupId } = await createSchool(6);
    phone.fakeTransport.setBluetoothState('off');
    session.groups.updateSensorSettings(groupId, { highEndTrim: 80 });

    await openScreen();

    expect(screen.getAllByText('2 waiting')).toHaveLength(2);
  });
});

describe('A room', () => {
  it('goes to Manual and back to Auto', async () => {
    const { openScreen, groupId, getLights } = await createSchool();
    const user = await openScreen('groups', groupId);

    const modes = [];
    for (const name of ['Manual', 'Auto']) {
      await user.press(name);
      await user.advanceTime(RECALL_TIME_MS);
      modes.push(getLights()[0].isAutomatic);
    }

    expect(modes).toEqual([false, true]);
  });

  it('ticks a scene only while its lights show it', async () => {
    const { openScreen, groupId } = await createSchool();
    const user = await openScreen('groups', groupId);
    await user.press('Recall Film');
    await user.advanceTime(RECALL_TIME_MS);
    expect(screen.getByRole('radio', { name: 'Recall Film' })).toBeChecked();

    await user.dragSlider('Brightness', [SLIDER_WIDTH / 2]);
    await user.advanceTime(RECALL_TIME_MS);

    expect(screen.getByRole('radio', { name: 'Recall Film' })).not.toBeChecked();
  });

  it('shows the power of the level that the slider sets', async () => {
    const { openScreen, groupId } = await createSchool();
    const user = await openScreen('groups', groupId);

    await user.dragSlider('Brightness', [SLIDER_WIDTH / 2]);

    expect(screen.getByText('25% power')).toBeOnTheScreen();
  });

  it('gets a scene with a level for its row before it has a device', async () => {
    const { openScreen, session, classroomIds } = await createSchool(1);
    const [roomId] = classroomIds;
    const rowId = session.rows.create(roomId, 'Teaching wall');
    const user = await openScreen('groups', roomId);

    await user.press('Add a scene');
    await user.press('Add Teaching wall');
    await user.dragSlider('Teaching wall level', [0]);
    await user.press('Save');

    expect(session.scenes.listRoomScenes(roomId)[0].entries).toMatchObject([
      { groupId: roomId, level: 100 },
      { groupId: rowId, level: 0 },
    ]);
  });

  it('previews a row at its own level while the level of its scene is dragged', async () => {
    const { openScreen, session, groupId, filmId, lights, getDeviceId, getLevels, waitForSync } =
      await createSchool();
    const rowId = session.rows.create(groupId, 'Teaching wall');
    session.rows.moveLights([getDeviceId(lights[1])], rowId);
    const entries = [
      { groupId, level: 28, cctK: 3000 },
      { groupId: rowId, level: 3, cctK: 3000 },
    ];
    session.scenes.edit(filmId, { name: 'Film', entries });
    await waitForSync();
    const user = await openScreen('scenes', filmId);

    await user.dragSlider('Office level', [SLIDER_WIDTH / 2]);
    await user.advanceTime(RECALL_TIME_MS);

    expect(getLevels()).toEqual([50, 3]);
  });

  it('says that deleting it deletes its scenes and their timers', async () => {
    const { openScreen, groupId, filmId, createTimer } = await createSchool();
    createTimer('19:30', createSceneTarget(filmId));
    const user = await openScreen('groups', groupId);

    await user.press('Group options');
    await user.press('Delete');

    expect(
      screen.getByText(/own scenes go with it: Film\.\s+This also deletes 1 timer/),
    ).toBeOnTheScreen();
  });

  it('keeps its scenes off the Scenes tab', async () => {
    await (await createSchool()).openScreen('scenes');

    expect(screen.getByText('No zone scenes yet')).toBeOnTheScreen();
  });

  it('offers its scene to a timer under its name', async () => {
    const user = await (await createSchool()).openScreen('timers', 'new');

    await user.press('Scene');
    await user.press(/^Choose a scene/);

    expect(screen.getByText('Office · Film')).toBeOnTheScreen();
  });
});
