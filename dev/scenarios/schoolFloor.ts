// One floor with a corridor along the x axis. The rooms on both sides have their windows on the outer wall.
import type { RoomType } from '../../src/domain/records/schemas';
import type { Floor, Wall } from '../../test/fakes/air/floor';
import type { DevicePlan, RoomPlan } from './sitePlan';

const SPACING_M = 2.5;
const ROW_COUNT = 3;
const ROOM_DEPTH_M = ROW_COUNT * SPACING_M;
const CORRIDOR_HALF_WIDTH_M = 1.5;
const OUTER_WALL_Y = CORRIDOR_HALF_WIDTH_M + ROOM_DEPTH_M;
const PATH_Y = OUTER_WALL_Y + 3;
const WALL_LOSS_DB = 5;
const WINDOW_DAYLIGHT_LUX = 100;
const KEYPAD_BUTTON_COUNT = 6;

export interface SchoolRoom extends Pick<RoomPlan, 'name' | 'light' | 'pressedButton'> {
  roomType: RoomType;
  /** Its luminaires along the corridor. It has three rows of them. */
  columnCount: number;
}

export interface SchoolLayout {
  /** The rooms on each side of the corridor, from x = 0. */
  sides: [north: SchoolRoom[], south: SchoolRoom[]];
  corridorLightCount: number;
  outdoorLightCount: number;
}

function createWall(fromX: number, fromY: number, toX: number, toY: number): Wall {
  return { from: { x: fromX, y: fromY }, to: { x: toX, y: toY }, lossDb: WALL_LOSS_DB };
}

function getWidthM(rooms: SchoolRoom[]): number {
  return rooms.reduce((sum, { columnCount }) => sum + columnCount * SPACING_M, 0);
}

/** Its luminaires are numbered row by row, from the windows inwards. `ySign` is its side of the corridor. */
function planRoom({ columnCount, ...room }: SchoolRoom, leftX: number, ySign: number): RoomPlan {
  const lights = Array.from({ length: ROW_COUNT * columnCount }, (_, index): DevicePlan => {
    const windowDistanceM = (Math.floor(index / columnCount) + 0.5) * SPACING_M;
    const x = leftX + ((index % columnCount) + 0.5) * SPACING_M;
    const position = { x, y: ySign * (OUTER_WALL_Y - windowDistanceM) };
    return { kind: 'fixture', name: `${room.name} Light ${index + 1}`, position, windowDistanceM };
  });
  const keypad: DevicePlan = {
    kind: 'wallSwitch',
    name: `${room.name} Keypad`,
    buttonCount: KEYPAD_BUTTON_COUNT,
    position: { x: leftX + 1, y: ySign * (CORRIDOR_HALF_WIDTH_M + 0.1) },
  };
  const devices = room.roomType === 'classroom' ? [...lights, keypad] : lights;
  return { ...room, devices, daylightLux: WINDOW_DAYLIGHT_LUX };
}

function planLine(name: string, lightCount: number, lengthM: number, y: number): DevicePlan[] {
  return Array.from({ length: lightCount }, (_, index) => ({
    kind: 'fixture',
    name: `${name} Light ${index + 1}`,
    position: { x: ((index + 0.5) * lengthM) / lightCount, y },
  }));
}

/** The rooms of `layout`, then "Corridor" and "Outdoor". Every luminaire is the same product. */
export function planSchoolFloor(layout: SchoolLayout): { floor: Floor; rooms: RoomPlan[] } {
  const lengthM = Math.max(...layout.sides.map(getWidthM));
  const walls: Wall[] = [];
  const rooms: RoomPlan[] = [];
  for (const [sideIndex, sideRooms] of layout.sides.entries()) {
    const ySign = sideIndex === 0 ? -1 : 1;
    const [innerY, outerY] = [ySign * CORRIDOR_HALF_WIDTH_M, ySign * OUTER_WALL_Y];
    walls.push(createWall(0, innerY, lengthM, innerY), createWall(0, outerY, lengthM, outerY));
    for (const [index, room] of sideRooms.entries()) {
      const leftX = getWidthM(sideRooms.slice(0, index));
      walls.push(createWall(leftX, innerY, leftX, outerY));
      rooms.push(planRoom(room, leftX, ySign));
    }
  }
  rooms.sort((first, second) => first.name.localeCompare(second.name));
  rooms.push(
    {
      name: 'Corridor',
      roomType: 'corridor',
      light: { level: 60, cctK: 3500 },
      devices: planLine('Corridor', layout.corridorLightCount, lengthM, 0),
    },
    {
      name: 'Outdoor',
      roomType: 'outdoor',
      light: null,
      devices: planLine('Outdoor', layout.outdoorLightCount, lengthM / 2, PATH_Y),
    },
  );
  return { floor: { walls, seed: 1 }, rooms };
}
