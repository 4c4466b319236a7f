import { formatRelativeTime } from '../../../src/screens/common/formatting';

const NOW_MS = new Date(2027, 0, 20, 9, 0).getTime();

it.each([
  [new Date(2027, 0, 20, 8, 59, 30), 'just now'],
  [new Date(2027, 0, 20, 9, 5), 'just now'],
  [new Date(2027, 0, 20, 8, 58), '2 min ago'],
  [new Date(2027, 0, 19, 23, 0), '10 h ago'],
  [new Date(2027, 0, 19, 15, 0), 'yesterday'],
  [new Date(2027, 0, 18, 15, 0), '2 days ago'],
  [new Date(2026, 11, 24), 'on 24 Dec 2026'],
])('formats %s as "%s" at 09:00 on 20 January', (time, expected) => {
  expect(formatRelativeTime(time.getTime(), NOW_MS)).toBe(expected);
});
