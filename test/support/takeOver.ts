import {
  describeNote,
  listSectionNotes,
  NOTE_SECTIONS,
} from '../../src/screens/takeOver/describeNotes';
import type { TestPhone } from './TestPhone';
import type { TestSite } from './testSite';

/** Reads the devices, and returns the preview's rows by section, each as "title: subtitle". */
export async function readPreview(
  site: TestSite,
  phone: TestPhone,
  deviceId?: string,
): Promise<Record<string, string[]>> {
  const { takeOver } = phone.session;
  await site.waitForConnection(phone);
  await site.clock.resolvePromise(takeOver.readDevices(deviceId), 3_600_000);
  const { state } = takeOver;
  if (state.status !== 'preview') throw new Error(`Reading ended with status=${state.status}`);
  const { data, notes } = state.proposal;
  const sections = NOTE_SECTIONS.map((section) => {
    const texts = listSectionNotes(notes, section).map((note) => describeNote(data, note, String));
    return [section, texts.map(({ title, subtitle }) => `${title}: ${subtitle}`)] as const;
  });
  return Object.fromEntries(sections);
}

/** Confirms the preview, waits for the sync, and returns the preview. */
export async function takeOverDevices(
  site: TestSite,
  phone: TestPhone,
  deviceId?: string,
): Promise<Record<string, string[]>> {
  const preview = await readPreview(site, phone, deviceId);
  phone.session.takeOver.confirm();
  await site.waitForSync(phone);
  return preview;
}
