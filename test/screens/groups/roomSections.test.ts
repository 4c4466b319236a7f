import { listRoomSections, searchRoomSections } from '../../../src/screens/groups/roomSections';

const SCHOOL = [
  { name: 'Room 10', roomType: 'classroom' },
  { name: 'Room 2', roomType: 'classroom' },
  { name: 'Große Aula', roomType: 'classroom' },
  { name: 'Toilets', roomType: 'restroom' },
  { name: 'Hall', roomType: null },
];

function listNames(sections) {
  return sections.map(({ roomType, rooms }) => [roomType, ...rooms.map(({ name }) => name)]);
}

it('gives a frequent room type a section, and lists the other rooms together', () => {
  expect(listNames(listRoomSections(SCHOOL))).toEqual([
    ['classroom', 'Große Aula', 'Room 2', 'Room 10'],
    ['other', 'Hall', 'Toilets'],
  ]);
});

it.each([
  ['  10 ROOM ', [['classroom', 'Room 10']]],
  ['grosse', [['classroom', 'Große Aula']]],
  ['restroom', [['other', 'Toilets']]],
  ['(', []],
])('searches for "%s"', (searchText, expected) => {
  expect(listNames(searchRoomSections(listRoomSections(SCHOOL), searchText))).toEqual(expected);
});
