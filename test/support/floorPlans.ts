import type { Position, Wall } from '../fakes/air/floor';

const SPACING_M = 3;
const ROOM_COLUMN_COUNT = 5;
const ROOM_ROW_COUNT = 2;
const PARTITION_LOSS_DB = 5;
const CONCRETE_LOSS_DB = 60;

/** The walls of a floor, and the positions of each room's luminaires in the order of adding. */
export interface FloorPlan {
  walls: Wall[];
  rooms: { name: string; positions: Position[] }[];
}

function createRange(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

function listGridPositions(origin: Position, columnCount: number, rowCount: number): Position[] {
  return createRange(columnCount * rowCount).map((index) => ({
    x: origin.x + (index % columnCount) * SPACING_M,
    y: origin.y + Math.floor(index / columnCount) * SPACING_M,
  }));
}

function nameRooms(positionsByRoom: Position[][]): FloorPlan['rooms'] {
  return positionsByRoom.map((positions, index) => ({ name: `Room ${index + 1}`, positions }));
}

/** Rooms of 5 x 2 luminaires, 3 m apart. The default is 25 x 20 luminaires. */
export function planOfficeFloor(
  kind: 'open' | 'walled',
  { columnCount = 5, rowCount = 10 } = {},
): FloorPlan {
  const widthM = ROOM_COLUMN_COUNT * SPACING_M;
  const depthM = ROOM_ROW_COUNT * SPACING_M;
  const rooms = createRange(rowCount).flatMap((row) => {
    // The installer walks back along every second row.
    const columns = row % 2 === 0 ? createRange(columnCount) : createRange(columnCount).reverse();
    return columns.map((column) => {
      const origin = { x: column * widthM + SPACING_M / 2, y: row * depthM + SPACING_M / 2 };
      return listGridPositions(origin, ROOM_COLUMN_COUNT, ROOM_ROW_COUNT);
    });
  });
  const partitions = [
    ...createRange(columnCount).map((column) => ({
      from: { x: column * widthM, y: 0 },
      to: { x: column * widthM, y: rowCount * depthM },
    })),
    ...createRange(rowCount).map((row) => ({
      from: { x: 0, y: row * depthM },
      to: { x: columnCount * widthM, y: row * depthM },
    })),
  ].map((wall) => ({ ...wall, lossDb: PARTITION_LOSS_DB }));
  return { walls: kind === 'walled' ? partitions : [], rooms: nameRooms(rooms) };
}

/** Luminaires in one row, without walls. */
export function planLine({
  deviceCount = 60,
  roomSize = 10,
  spacingM = SPACING_M,
} = {}): FloorPlan {
  const positions = createRange(deviceCount).map((index) => ({ x: index * spacingM, y: 0 }));
  const rooms = createRange(Math.ceil(deviceCount / roomSize)).map((index) =>
    positions.slice(index * roomSize, (index + 1) * roomSize),
  );
  return { walls: [], rooms: nameRooms(rooms) };
}

/** One room that is 60 m long, which is twice the range of a luminaire. */
export function planCorridor(): FloorPlan {
  return planLine({ deviceCount: 21, roomSize: 21 });
}

/**
 * Two wings at a right angle, with concrete between them. They reach each other only through the
 * one luminaire of the room "Stairs", which stands at the corner.
 */
export function planLShapedFloor({ wingRoomCount = 2 } = {}): FloorPlan {
  const cornerGapM = 10;
  const eastRooms = createRange(wingRoomCount).map((index) => {
    const x = cornerGapM + index * ROOM_COLUMN_COUNT * SPACING_M;
    return listGridPositions({ x, y: -SPACING_M }, ROOM_COLUMN_COUNT, ROOM_ROW_COUNT);
  });
  const northRooms = eastRooms.map((room) => room.map(({ x, y }) => ({ x: y, y: x })));
  const rooms = nameRooms([...eastRooms.reverse(), ...northRooms]);
  rooms.splice(wingRoomCount, 0, { name: 'Stairs', positions: [{ x: 0, y: 0 }] });
  const wall = { from: { x: 0.5, y: 0.5 }, to: { x: 1000, y: 1000 }, lossDb: CONCRETE_LOSS_DB };
  return { walls: [wall], rooms };
}
