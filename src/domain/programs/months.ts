// A set of months is a mask in which bit 0 is January, as in a scheduler entry.
import { EVERY_MONTH } from '../../mesh/tables/sceneAndTime';

export { EVERY_MONTH };

export const MONTH_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];

/** What runs only in `months`, or in every month where that is absent. */
export interface MonthLimited {
  months?: number;
}

export function getMonths({ months }: MonthLimited): number {
  return months ?? EVERY_MONTH;
}

export function runsInMonth(limited: MonthLimited, monthIndex: number): boolean {
  return (getMonths(limited) & (1 << monthIndex)) !== 0;
}

/** To spread into an entry. It has no field for every month. */
export function limitToMonths(months: number): MonthLimited {
  return months === EVERY_MONTH ? {} : { months };
}
