import { changeLinkedRooms } from '../../../src/domain/edits/linkEdits';
import { applyTemplate } from '../../../src/domain/templates/applyTemplate';
import { createTemplate } from '../../../src/domain/templates/template';
import { encodeTemplateFile } from '../../../src/files/templateFile';
import { runStepsSync } from '../../../src/runtime/steps';
import { parseFile } from '../../files/sampleFiles';
import { DataPhone } from '../../support/DataPhone';

function createLinkedTemplate() {
  const phone = DataPhone.createWithZone(1);
  const corridor = phone.addGroup('Corridor');
  const addedIds = [phone.addGroup('Classroom').id];
  phone.commit(...changeLinkedRooms(phone.data, corridor.id, { addedIds, removedIds: [] }));
  const template = createTemplate(phone.data, { id: 'template', name: 'School', createdAt: 0 });
  return parseFile(runStepsSync(encodeTemplateFile(template))).template;
}

function applyLinkedTemplate(phone: DataPhone) {
  const options = { random: phone.random, timeMs: phone.clock.getTimeMs() };
  return runStepsSync(applyTemplate(createLinkedTemplate(), phone.document, options));
}

test('a template links the rooms of the same names', () => {
  const phone = DataPhone.createWithZone(2);
  const [corridor, classroom] = [phone.addGroup('Corridor'), phone.addGroup('Classroom')];

  applyLinkedTemplate(phone);

  expect(phone.data.groups.get(corridor.id).linkedRoomIds).toEqual([classroom.id]);
});

test('links to rooms that the zone lacks are named as skipped', () => {
  const phone = DataPhone.createWithZone(2);
  phone.addGroup('Corridor');

  const { skipped } = applyLinkedTemplate(phone);

  expect(skipped).toContainEqual({
    kind: 'links',
    name: 'Corridor',
    reason: { code: 'linkedRoomsNotFound' },
  });
});
