import { CURRENT_ZONE_SAMPLE, editSample, findProblem } from '../files/sampleFiles';
import { DataPhone } from '../support/DataPhone';

const BYTES = Uint8Array.from([0x61, 0x62, 0x63]);
/** The SHA-256 of "abc" (FIPS 180-2, appendix B.1). */
const HASH = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

function createPhoneWithBlob() {
  const phone = DataPhone.createWithZone();
  phone.document.blobs.put(BYTES);
  return phone;
}

test('keeps bytes under their hash for the next run', () => {
  expect(createPhoneWithBlob().restart().document.blobs.get(HASH)).toEqual(BYTES);
});

test('a zone file carries the blobs to another phone', () => {
  expect(createPhoneWithBlob().createPeer(2).document.blobs.get(HASH)).toEqual(BYTES);
});

test('a zone file whose blob has another hash is refused', () => {
  const bytes = editSample(CURRENT_ZONE_SAMPLE, (json) => (json.blobs = { [HASH]: 'YWJk' }));

  expect(findProblem(bytes)).toEqual({ code: 'damaged' });
});
