import { createPopulatedPhone } from '../support/DataPhone';
import { pickFile } from '../support/fileTransfer';
import { createTestSite } from '../support/testSite';

function createPhoneWithTemplate() {
  const site = createTestSite({ transport: 'fake' });
  const phone = site.createPhone();
  const { templates } = phone.app;
  const template = templates.saveZoneAsTemplate(createPopulatedPhone().data, 'Small office');
  const sendTo = async (receiver) => {
    await site.clock.resolvePromise(templates.exportTemplate(template.id));
    await pickFile(site, receiver, phone.files.sharedFiles[0].bytes, 'template');
    await receiver.app.imports.apply();
  };
  return { site, phone, templates, template, sendTo };
}

test('keeps a renamed template across a restart', () => {
  const { phone, templates, template } = createPhoneWithTemplate();
  templates.renameTemplate(template.id, ' Clinic ');
  expect(phone.restart().app.templates.templates).toEqual([{ ...template, name: 'Clinic' }]);
});

test('deletes a template', () => {
  const { phone, templates, template } = createPhoneWithTemplate();
  expect(phone.keyValueStore.listKeys()).toContainEqual(expect.stringContaining(template.id));
  templates.deleteTemplate(template.id);
  expect(phone.restart().app.templates.templates).toEqual([]);
});

test('gives another phone the same template', async () => {
  const { site, template, sendTo } = createPhoneWithTemplate();
  const receiver = site.createPhone();
  await sendTo(receiver);
  expect(receiver.app.templates.templates).toEqual([template]);
});

test('does not add a template that the phone has', async () => {
  const { phone, templates, sendTo } = createPhoneWithTemplate();
  await sendTo(phone);
  expect(phone.app.imports.state.status).toBe('done');
  expect(templates.templates).toHaveLength(1);
});
