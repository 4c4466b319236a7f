import type { ImportState } from '../../src/stores/ImportStore';
import type { TestPhone } from './TestPhone';
import type { TestSite } from './testSite';

/** Exports the phone's first zone, and returns the file that the share sheet received. */
export async function exportZoneFile(site: TestSite, phone: TestPhone): Promise<Uint8Array> {
  const { library } = phone.app;
  await site.clock.resolvePromise(library.exportZone(library.zones[0]?.id ?? 'absent'));
  return phone.files.sharedFiles.at(-1)?.bytes ?? new Uint8Array();
}

export async function pickFile(
  site: TestSite,
  phone: TestPhone,
  bytes: Uint8Array,
  expectedKind: 'zone' | 'template' = 'zone',
): Promise<ImportState> {
  phone.files.queuePickedFile('attachment.bin', bytes);
  await site.clock.resolvePromise(phone.app.imports.pickFile(expectedKind));
  return phone.app.imports.state;
}

/** Imports a zone, confirming an older file, and opens it. */
export async function importAndOpenZone(
  site: TestSite,
  phone: TestPhone,
  bytes: Uint8Array,
): Promise<void> {
  const { imports } = phone.app;
  await pickFile(site, phone, bytes);
  await site.clock.resolvePromise(imports.apply({ isOlderFileConfirmed: true }));
  const { state } = imports;
  if (state.status !== 'done' || state.preview.kind === 'template') {
    throw new Error(
      `Import ended with status=${state.status}: ${'error' in state ? String(state.error) : ''}`,
    );
  }
  imports.dismiss();
  phone.app.openZone(state.preview.zoneId);
}

/** Closes the zone on `phone`, and returns a fresh install that has imported it as a database. */
export async function importAsCdb(
  site: TestSite,
  phone: TestPhone,
  editCdb: (cdb: ReturnType<typeof JSON.parse>) => void = () => undefined,
): Promise<TestPhone> {
  const { zoneId } = phone.session;
  await site.disconnectPhone(phone);
  await site.clock.resolvePromise(phone.app.library.exportCdb(zoneId));
  const cdb = JSON.parse(new TextDecoder().decode(phone.files.sharedFiles.at(-1)?.bytes));
  editCdb(cdb);
  const freshPhone = site.createPhone();
  await site.clock.resolvePromise(freshPhone.app.bluetooth.requestAccess());
  await importAndOpenZone(site, freshPhone, new TextEncoder().encode(JSON.stringify(cdb)));
  await site.waitForConnection(freshPhone);
  return freshPhone;
}
