/** In metres. */
export interface Position {
  x: number;
  y: number;
}

export interface Wall {
  from: Position;
  to: Position;
  lossDb: number;
}

export interface Floor {
  walls: Wall[];
  /** Chooses the fixed spread of each link. */
  seed: number;
}

export const SENSITIVITY_DBM = -90;
/** Standard deviations: fixed for each pair of nodes, and drawn for each packet. */
export const LINK_SPREAD_DB = 4;
export const PACKET_SPREAD_DB = 3;

const LOSS_AT_1_M_DB = 45;
const LOSS_PER_DECADE_DB = 30;

/** The signal of a 0 dBm transmitter, without spread. */
export function getPathSignalDbm({ walls }: Floor, from: Position, to: Position): number {
  const distanceM = Math.max(1, Math.hypot(to.x - from.x, to.y - from.y));
  let lossDb = LOSS_AT_1_M_DB + LOSS_PER_DECADE_DB * Math.log10(distanceM);
  for (const wall of walls) {
    if (separatesPoints(wall, from, to) && separatesPoints({ from, to }, wall.from, wall.to)) {
      lossDb += wall.lossDb;
    }
  }
  return -lossDb;
}

/** True when the points lie on different sides of the line through `from` and `to`. */
function separatesPoints(
  { from, to }: Pick<Wall, 'from' | 'to'>,
  first: Position,
  second: Position,
): boolean {
  const isLeft = ({ x, y }: Position): boolean =>
    (to.x - from.x) * (y - from.y) > (to.y - from.y) * (x - from.x);
  return isLeft(first) !== isLeft(second);
}

export function getCentre(items: readonly { position: Position }[]): Position {
  return {
    x: items.reduce((sum, { position }) => sum + position.x, 0) / items.length,
    y: items.reduce((sum, { position }) => sum + position.y, 0) / items.length,
  };
}
