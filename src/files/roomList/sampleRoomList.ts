import type { OutgoingFile } from '../../runtime/phone';

const LINES = [
  'Room,Type or profile,Lights,Timeout,Turn-on level,Dimmed level,Dimmed time,Vacancy level,High-end trim',
  'Room 101,Classroom,12,15 min,70%,40%,2 min,0%,100%',
  'Room 102,Classroom,12,15 min,49% power,,,,',
  'Corridor,Corridor,8,10 min,100%,50%,3 min,10%,80%',
  'Staff room,Open office,6,20 min,,,,,',
  'Toilets,Restroom,4,,,,,,',
];

/** The byte order mark makes Excel open it, and save it again, as UTF-8. */
export function createSampleRoomList(): OutgoingFile {
  const bytes = new TextEncoder().encode(`\ufeff${LINES.join('\r\n')}\r\n`);
  return { name: 'Room list.csv', mimeType: 'text/csv', bytes };
}
