export const MAX_ROOM_LIST_BYTES = 256 * 1024;
export const MAX_LISTED_ROOM_COUNT = 500;

export interface CellProblem {
  /** As a spreadsheet numbers its rows. */
  lineNumber: number;
  /** Absent for a problem of the whole line. */
  heading?: string;
  value: string;
  /** A sentence for the user. */
  fix: string;
}

export type RoomListProblem =
  | { code: 'tooLarge' | 'tooManyRooms' | 'notUtf8' | 'noHeader' | 'noRooms' | 'readFailed' }
  | { code: 'badCells'; cells: CellProblem[] };

/** Why a room list was refused. */
export class RoomListError extends Error {
  constructor(
    readonly problem: RoomListProblem,
    options?: ErrorOptions,
  ) {
    super(`Room list was refused with code=${problem.code}`, options);
    this.name = 'RoomListError';
  }
}

export function assertRoomListSize(byteCount: number): void {
  if (byteCount > MAX_ROOM_LIST_BYTES) throw new RoomListError({ code: 'tooLarge' });
}
