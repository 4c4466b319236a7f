import { isLight, isSwitch } from '../../src/domain/devices/capabilities';
import { compareNames } from '../../src/domain/names';
import type { SensorSettings } from '../../src/domain/records/schemas';
import type { ZoneSession } from '../../src/stores/ZoneSession';

export const KEYPAD_BUTTONS = { on: 1, off: 2, Lesson: 3, Board: 4, Film: 5, Exam: 6 } as const;

const SETTINGS: Partial<SensorSettings> = {
  turnOnLevel: 70,
  occupancyTimeoutS: 15 * 60,
  lowEndTrim: 3,
  highEndTrim: 100,
  fadeOnS: 1,
  fadeOffS: 5,
  powerUp: 'restore',
  afterHours: { turnOnLevel: 40, occupancyTimeoutS: 5 * 60 },
};

/** `wallLevel` is the level of the row "Teaching wall", where it differs from the room's. */
const SCENES = [
  { name: 'Lesson', level: 70, cctK: 4000, wallLevel: null },
  { name: 'Board', level: 50, cctK: 4000, wallLevel: 100 },
  { name: 'Film', level: 28, cctK: 3000, wallLevel: 3 },
  { name: 'Exam', level: 100, cctK: 5000, wallLevel: null },
] as const;

/** Gives the room its settings, three empty rows, four scenes and its keypad's layout. */
export function designClassroom(session: ZoneSession, roomId: string): void {
  const { groups, rows, scenes, switches } = session;
  const keypad = groups.getMembers(roomId).find(isSwitch);
  if (!keypad) throw new Error(`The room with roomId=${roomId} has no keypad`);
  groups.updateSensorSettings(roomId, SETTINGS);
  rows.create(roomId, 'Window row', { isDaylightZone: true });
  rows.create(roomId, 'Middle');
  const wallId = rows.create(roomId, 'Teaching wall');
  for (const { name, level, cctK, wallLevel } of SCENES) {
    const entries = [
      { groupId: roomId, level, cctK },
      ...(wallLevel === null ? [] : [{ groupId: wallId, level: wallLevel, cctK }]),
    ];
    switches.bind({
      switchDeviceId: keypad.id,
      button: KEYPAD_BUTTONS[name],
      action: 'recall',
      targetType: 'scene',
      targetId: scenes.create({ name, roomId, entries }),
    });
  }
}

/** Shares the room's lights evenly among its rows, in order of name. */
export function fillRows({ groups, rows }: ZoneSession, roomId: string): void {
  const lights = groups
    .getMembers(roomId)
    .filter(isLight)
    .sort((first, second) => compareNames(first.name, second.name));
  const rowIds = rows.list(roomId).map(({ id }) => id);
  const getRowId = (index: number): string | null =>
    rowIds[Math.floor((index * rowIds.length) / lights.length)] ?? null;
  rows.assign(new Map(lights.map(({ id }, index) => [id, getRowId(index)])));
}

export async function calibrateWindowRow(session: ZoneSession, roomId: string): Promise<void> {
  const { calibration, rows } = session;
  const windowRows = rows.list(roomId).filter(({ isDaylightZone }) => isDaylightZone);
  await calibration.startRows(
    roomId,
    windowRows.map(({ id }) => id),
  );
  const { run } = calibration;
  if (run?.status === 'failed') throw new Error(`Calibration failed with cause=${run.cause}`);
  calibration.accept();
}
