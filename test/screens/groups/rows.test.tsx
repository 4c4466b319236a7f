import { act, screen } from '@testing-library/react-native';
import { getZonePath } from '../../../src/screens/common/useZonePath';
import { createClassroom } from '../../support/classroom';
import { renderApp } from '../../support/renderApp';
import { createTestRoom } from '../../support/testRoom';

async function openRowsEditor() {
  const office = await createTestRoom();
  const path = getZonePath(office.zoneId, 'groups', office.groupId);
  const user = await renderApp(office.site, office.phone, path);
  expect(screen.queryByText('Rows')).toBeNull();
  await user.press('Group options');
  await user.press('Divide into rows');
  await user.press('Add Window row');
  await user.press('Add Inner row');
  const listFlashing = () => office.lights.map((light) => light.isIdentifying);
  return { ...office, user, listFlashing };
}

async function openClassroom() {
  const classroom = await createClassroom({ transport: 'fake' });
  const { site, phone, session, roomId } = classroom;
  const user = await renderApp(site, phone, getZonePath(session.zoneId, 'groups', roomId));
  return { ...classroom, user };
}

describe('The rows editor', () => {
  it('flashes one light at a time, for as long as it asks about it', async () => {
    const { user, listFlashing } = await openRowsEditor();
    await user.advanceTime(12_000);
    expect(listFlashing()).toEqual([true, false]);

    await user.press('Put in Inner row');
    await user.advanceTime(1000);

    expect(listFlashing()).toEqual([false, true]);
  });

  it('takes one tap for each light', async () => {
    const { user, session, groupId } = await openRowsEditor();

    await user.press('Put in Inner row');
    await user.press('Put in Window row');
    await user.press('Save');

    const rows = session.rows.list(groupId);
    expect(rows.map(({ id }) => session.groups.getMembers(id).length)).toEqual([1, 1]);
    expect(screen.getByRole('button', { name: /^Window row, / })).toBeTruthy();
  });

  it('says when a light does not flash', async () => {
    const { user, lights } = await openRowsEditor();
    lights[1].cutPower();

    await user.press('Put in Window row');

    await user.waitForText('It isn’t answering. Check its power.');
  });
});

describe('A room with rows', () => {
  it('marks the rows that one calibration has covered', async () => {
    const { user } = await openClassroom();

    await user.press(/^Calibration/);
    await user.press(/^Teaching wall, 2 lights/);
    await user.press('Start');
    await user.waitForText('Accept', 120_000);
    await user.press('Accept');
    await user.press('Back');

    expect(screen.getAllByRole('button', { name: /dims with daylight$/ })).toHaveLength(2);
  });

  it('calibrates a row from its own screen, beside the rows that are calibrated already', async () => {
    const { user, session, roomId, rowIds, calibrateRows } = await openClassroom();
    await act(() => calibrateRows([0]));

    await user.press(/^Middle, /);
    await user.press(/^Calibration/);
    await user.press('Start');
    await user.waitForText('Accept', 120_000);
    await user.press('Accept');

    expect(session.calibration.listCalibrated(roomId).map(({ id }) => id)).toEqual(
      rowIds.slice(0, 2),
    );
  });

  it('keeps the lights of a row that is deleted on its screen', async () => {
    const { user, session, roomId } = await openClassroom();

    await user.press(/^Middle, /);
    await user.press('Row options');
    await user.press('Delete');
    await user.press('Delete row');

    expect(session.rows.list(roomId)).toHaveLength(2);
    expect(session.groups.getMembers(roomId)).toHaveLength(6);
  });
});

test('a classroom of 12 lights gets three rows and daylight control at its windows in 21 taps', async () => {
  const kinds = Array(12).fill('fixture');
  const { site, phone, session, zoneId, groupId } = await createTestRoom({
    kinds,
    roomType: 'classroom',
  });
  const user = await renderApp(site, phone, getZonePath(zoneId, 'groups', groupId));
  const rowNames = ['Window row', 'Middle', 'Teaching wall'];
  const labels = [
    'Group options',
    'Divide into rows',
    ...rowNames.map((name) => `Add ${name}`),
    ...rowNames.flatMap((name) => Array(4).fill(`Put in ${name}`)),
    'Save',
    /^Calibration/,
    'Start',
  ];

  for (const label of labels) await user.press(label);
  await user.waitForText('Accept', 180_000);
  await user.press('Accept');

  expect(session.calibration.listCalibrated(groupId)).toMatchObject([{ name: 'Window row' }]);
});
