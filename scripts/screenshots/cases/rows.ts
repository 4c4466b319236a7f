import type { Simulator } from '../../../dev/Simulator';
import type { AppDriver } from '../AppDriver';
import { defineCases } from '../defineCases';
import { turnBluetoothOff } from '../faults';

const ROOM = 'groups/{Open Office}';

/** Divides the open office into three rows, from its window inwards. */
function addRows({ launcher, mesh }: Simulator): void {
  const session = launcher.launchApp().app?.session;
  const room = session?.groups.list.find(({ name }) => name === 'Open Office');
  if (!session || !room) throw new Error('The open zone has no group "Open Office"');
  const rowIds = ['Window row', 'Middle', 'Teaching wall'].map((name, index) =>
    session.rows.create(room.id, name, { isDaylightZone: index === 0 }),
  );
  const lights = session.groups.getMembers(room.id).filter(({ type }) => type === 'fixture');
  for (const [index, light] of lights.entries()) {
    const rowIndex = Math.floor(index / 3);
    session.rows.moveLights([light.id], rowIds[rowIndex] ?? null);
    const node = mesh.nodes.find((each) => each.specification.uuid === light.node.macOrUuid);
    if (node) node.specification.windowDistanceM = 1 + 2.5 * rowIndex;
  }
  mesh.getRoom('Open Office').setOccupied(true);
}

function addLongNamedRow({ launcher }: Simulator): void {
  const session = launcher.launchApp().app?.session;
  const row = [...(session?.data.groups.values() ?? [])].find(({ name }) => name === 'Window row');
  if (row) session?.groups.rename(row.id, 'Row along the south-west windows');
}

async function divideRoom(app: AppDriver): Promise<void> {
  await app.simulate(addRows);
  await app.advanceTime(90_000);
}

async function measureRows(app: AppDriver): Promise<void> {
  await divideRoom(app);
  await app.press(/^Window row,/, /^Calibration/, 'Start');
  await app.advanceTime(120_000);
}

async function calibrateRows(app: AppDriver): Promise<void> {
  await measureRows(app);
  await app.press('Accept');
  await app.simulate(({ mesh }) => mesh.getRoom('Open Office').setDaylight(280));
  await app.advanceTime(240_000);
}

async function openCalibratedRoom(app: AppDriver): Promise<void> {
  await calibrateRows(app);
  await app.press('Back', 'Back');
}

defineCases('rows', {
  room: { path: ROOM, act: openCalibratedRoom, expectedText: 'Daylight', isMainScreen: true },
  'room-long-name': {
    path: ROOM,
    act: async (app) => {
      await openCalibratedRoom(app);
      await app.simulate(addLongNamedRow);
    },
    expectedText: 'Teaching wall',
  },
  row: {
    path: ROOM,
    act: async (app) => {
      await openCalibratedRoom(app);
      await app.press(/^Window row,/);
    },
    expectedText: 'Near windows',
    isMainScreen: true,
  },
  'editor-empty': { path: `${ROOM}/rows`, expectedText: 'Add rows from the window inwards' },
  editor: {
    path: `${ROOM}/rows`,
    act: async (app) => {
      await app.press('Add Window row', 'Add Middle', 'Add Inner row');
      await app.press('Put in Window row', 'Put in Window row');
    },
    expectedText: 'It is flashing now',
    isMainScreen: true,
  },
  'editor-disconnected': {
    path: `${ROOM}/rows`,
    arrange: turnBluetoothOff,
    act: (app) => app.press('Add Window row'),
    expectedText: 'once the app is connected',
  },
  'calibration-start': {
    path: `${ROOM}/calibration`,
    act: divideRoom,
    expectedText: 'Row by row',
  },
  'calibration-finished': { path: ROOM, act: measureRows, expectedText: 'Measured by' },
  'calibration-accepted': {
    path: ROOM,
    act: async (app) => {
      await openCalibratedRoom(app);
      await app.press(/^Calibration/);
    },
    expectedText: 'No daylight control',
  },
  'code-check': { path: 'energy-code', act: divideRoom, expectedText: 'is near windows' },
});
