import { parseRoomList } from '../../src/files/roomList/parseRoomList';
import { MAX_LISTED_ROOM_COUNT, MAX_ROOM_LIST_BYTES } from '../../src/files/roomList/RoomListError';
import { createSampleRoomList } from '../../src/files/roomList/sampleRoomList';

const HEADER = 'Room,Type,Lights,Timeout,Turn-on level';
const ROOM_101 = {
  name: 'Room 101',
  roomType: 'classroom',
  lightCount: 12,
  occupancyTimeoutS: 450,
  turnOnLevel: 50,
};
const ZONE = { profiles: new Map([['lab', { id: 'lab', name: 'Science lab' }]]) };

function parseText(text: string) {
  return parseRoomList(new TextEncoder().encode(text), ZONE);
}

function getProblem(content: string | Uint8Array) {
  try {
    parseRoomList(typeof content === 'string' ? new TextEncoder().encode(content) : content, ZONE);
    return null;
  } catch (error) {
    return error.problem;
  }
}

test.each([
  ['commas', `${HEADER}\nRoom 101,Classroom,12,7.5,50`],
  ['units in the cells', `${HEADER}\nRoom 101,Classroom,12 lights,7 min 30 s,50 %`],
  [
    'semicolons and decimal commas',
    'Room;Type;Lights;Timeout;Level %\nRoom 101;Classroom;12,0;7,5;50,0',
  ],
  ['tabs', 'Room\tType\tLights\tTimeout\tOn level\nRoom 101\tClassroom\t12\t7,5 min\t50%'],
  ['a title', `East wing, ground floor, rev. B\n\n${HEADER}\nRoom 101,Classroom,12,7.5,50`],
  ['other letter case', `${HEADER.toUpperCase()}\nRoom 101,CLASSROOM,12,7.5 MIN,50`],
  ['a byte order mark and CRLF', `\ufeff${HEADER}\r\nRoom 101,Classroom,12,7.5,50\r\n,,,,\r\n`],
  [
    'units in the headings',
    'Name,Space type,Qty,Timeout (s),Power (%)\nRoom 101,Classroom,12,450,25',
  ],
  ['a line of units', `${HEADER}\n,,pcs,s,%\nRoom 101,Classroom,12,450,50`],
  ['a level as power', `${HEADER}\nRoom 101,Classroom,12,00:07:30,25% power`],
  [
    'a level that only its cells mark',
    'Room,Type,Lights,Timeout,Levels\nRoom 101,Classroom,12,7.5,50 %',
  ],
  ['a number sign', 'Room,Type,# of fixtures,Timeout,On level\nRoom 101,Classroom,12 nr,7.5,50'],
  ['spare spaces in a name', `${HEADER}\nRoom\u00a0 101,Classroom,12,7.5,50`],
  ['exponents', `${HEADER}\nRoom 101,Classroom,1.2E+01,7.5E+00,5.0E+01`],
])('a list with %s reads like any other', (_description, text) => {
  expect(parseText(text).rooms).toEqual([ROOM_101]);
});

test('the sample file is read whole', () => {
  const { rooms, unusedHeadings, skippedNames } = parseRoomList(createSampleRoomList().bytes, ZONE);

  expect([rooms.length, unusedHeadings, skippedNames]).toEqual([5, [], []]);
});

test('the type column can name a profile', () => {
  expect(parseText('Room,Type\nLab 1,science LAB').rooms).toEqual([
    { name: 'Lab 1', profileId: 'lab' },
  ]);
});

test('a list of names alone is read', () => {
  expect(parseText('Room\nHall\nGym').rooms).toEqual([{ name: 'Hall' }, { name: 'Gym' }]);
});

test.each([
  ['Room No.,Room name\n101,Art\n102,Art', ['101 Art', '102 Art']],
  ['Name,Number\nArt,1.01\nStore,', ['1.01 Art', 'Store']],
  ['Room #,Room name\n101,Room 101\n1,Room 12', ['Room 101', '1 Room 12']],
  ['Room number,Lights\n007,2', ['007']],
  ['No.,Room\n1,Art', ['Art']],
])('the numbers and names of %j give %j', (text, names) => {
  expect(parseText(text).rooms.map(({ name }) => name)).toEqual(names);
});

test.each([
  ['Office - Private', 'privateOffice'],
  ['Office (open plan)', 'openOffice'],
  ['Conference/Meeting', 'conferenceRoom'],
  ['Circulation', 'corridor'],
  ['Break room', 'other'],
])('the type %j is %s', (text, roomType) => {
  expect(parseText(`Room,Type\nA,${text}`).rooms).toEqual([{ name: 'A', roomType }]);
});

test('an illuminance without a unit is not taken for a level', () => {
  expect(parseText('Room,Light level\nHall,50')).toMatchObject({ unusedHeadings: ['Light level'] });
});

test.each(['Total lights', 'Sub-total, first floor', 'Grand total: 1'])('%j is no room', (name) => {
  expect(parseText(`Room;Lights\nHall;12\n${name};12`).skippedNames).toEqual([name]);
});

test('a storey and a load are not taken for light levels', () => {
  expect(parseText('Level,Room,Power (W)\n2,Hall,80')).toMatchObject({
    rooms: [{ name: 'Hall' }],
    unusedHeadings: ['Level', 'Power (W)'],
  });
});

test('a subheading and a total are named, and are not rooms', () => {
  expect(parseText('Room,Lights\nGround floor,\nHall,12\nTotal,12')).toMatchObject({
    rooms: [{ name: 'Hall' }],
    skippedNames: ['Ground floor', 'Total'],
  });
});

test('every bad cell is named by its line, column and value', () => {
  const problem = getProblem(`Title\n${HEADER}\nHall,Other,many,15,70\n\nGym,Other,4,15,120%`);

  expect(problem.cells).toMatchObject([
    { lineNumber: 3, heading: 'Lights', value: 'many' },
    { lineNumber: 5, heading: 'Turn-on level', value: '120%' },
  ]);
});

test.each([
  ['Hall,Office,,,', 'Write “Private office” or “Open office”'],
  ['Hall,Laboratory,,,', 'Create a profile of this name'],
  ['Hall,,2.5,,', 'Write a whole number'],
  [`Hall,,1${' '.repeat(200)}2,,`, 'Keep only the value'],
  ['Hall,,,900,', 'with its unit'],
  ['Hall,,,15:00,', 'hours or minutes'],
  ['Hall,,,1.200 s,', 'thousands or decimals'],
  ['Hall,,,,0.7', '0.7% or 70%'],
  ['Hall,,,7,5,50', 'more cells than the header'],
  [',Classroom,,,', 'Give the room a name'],
  [`${'Hall '.repeat(8)},Other,,,`, 'Shorten it to 32 characters'],
  ['Hall,Other,,,\nHALL,Other,,,', 'Line 2 has this name too'],
  ['"Hall,Other,,,\nGym,Other,,,', 'quotation mark is not closed'],
])('the line %j gets the fix %j', (line, fix) => {
  expect(getProblem(`${HEADER}\n${line}`).cells).toMatchObject([
    { fix: expect.stringContaining(fix) },
  ]);
});

test('two columns of one meaning are refused', () => {
  expect(getProblem('Room,Lights,Qty\nHall,1,2').cells).toMatchObject([
    { lineNumber: 1, value: 'Qty' },
  ]);
});

test.each([
  ['noHeader', 'Hall,Classroom,12'],
  ['noRooms', HEADER],
  ['notUtf8', Uint8Array.from([...new TextEncoder().encode('Room\nCaf'), 0xe9])],
  ['notUtf8', Uint8Array.from(Buffer.from('\ufeffRoom\tLights\r\nHall\t2', 'utf16le'))],
  ['tooLarge', new Uint8Array(MAX_ROOM_LIST_BYTES + 1)],
  ['tooManyRooms', `Room${'\nHall'.repeat(MAX_LISTED_ROOM_COUNT + 1)}`],
])('a file is refused as %s', (code, content) => {
  expect(getProblem(content)).toEqual({ code });
});
