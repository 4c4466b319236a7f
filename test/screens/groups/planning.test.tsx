import { screen } from '@testing-library/react-native';
import { getZonePath } from '../../../src/screens/common/useZonePath';
import { createSchool } from '../../support/linkedRooms';
import { renderApp } from '../../support/renderApp';

function createPlanningSchool() {
  const school = createSchool('fake');
  const { site, phone, session } = school;
  return {
    ...school,
    openScreen: (...segments: string[]) =>
      renderApp(site, phone, getZonePath(session.zoneId, ...segments)),
    queueList: (text: string) =>
      phone.files.queuePickedFile('Rooms.csv', new TextEncoder().encode(text)),
  };
}

test('an imported room shows how many of its lights it has', async () => {
  const { openScreen, queueList } = createPlanningSchool();
  queueList('Room;Type;Lights\nRoom 101;Classroom;12');
  const user = await openScreen();

  await user.press('Import a room list');
  await user.press('Choose a CSV file');
  await user.waitForText('1 room in the list');
  await user.press('Import');

  expect(screen.getByLabelText(/^Room 101, 0 of 12 lights/)).toBeOnTheScreen();
});

test('a bad cell is shown with its fix', async () => {
  const { openScreen, queueList } = createPlanningSchool();
  queueList('Room,Lights\nHall,many');
  const user = await openScreen('room-list');

  await user.press('Choose a CSV file');

  await user.waitForText('Line 2 · Lights: “many”');
  expect(screen.getByText('Write a whole number from 0 to 500.')).toBeOnTheScreen();
});

test('a bad value that fills several lines is shown once', async () => {
  const { openScreen, queueList } = createPlanningSchool();
  queueList('Room,Type\nA,Office\nB,Office');
  const user = await openScreen('room-list');

  await user.press('Choose a CSV file');

  await user.waitForText('Lines 2 and 3 · Type: “Office”');
  expect(screen.getByText('1 thing to correct')).toBeOnTheScreen();
});

test('a room’s expected light count can be typed', async () => {
  const { openScreen, addRoom } = createPlanningSchool();
  const room = await addRoom('Hall', ['fixture', 'wallSwitch']);
  const user = await openScreen('groups', room.id);

  await user.press('Group options');
  await user.press('Expected lights');
  await user.typeText('Lights', '4');
  await user.press('Save');

  expect(screen.getAllByText('1 of 4 lights · 1 switch')).not.toHaveLength(0);
});

test('a linked room shows whose view counts', async () => {
  const { openScreen, addRoom, session, getDeviceId } = createPlanningSchool();
  const classroom = await addRoom('Classroom', ['ceilingSensor']);
  const corridor = await addRoom('Corridor', ['fixture']);
  session.devices.rename(getDeviceId(classroom.nodes[0]), 'Centre');
  const user = await openScreen('groups', corridor.id);

  await user.press('Group options');
  await user.press('Link rooms');
  await user.press(/^Classroom, /);
  await user.press('Save');

  expect(screen.getByLabelText('Classroom, Sensor that counts: Centre')).toBeOnTheScreen();
});
