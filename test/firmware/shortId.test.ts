// Zephyr's lighting sample copies its Bluetooth address, low octet first, into a UUID of zeros
// (samples/boards/nordic/mesh/onoff_level_lighting_vnd_app/src/mesh/ble_mesh.c).
import { createShortId } from '../../src/domain/devices/shortId';
import { createTestSite } from '../support/testSite';

/** The UUID of the address 00:02:00:00:00:`lastOctet`. */
function createSampleUuid(lastOctet: number): string {
  return `${lastOctet.toString(16).padStart(2, '0')}0000000200`.padEnd(32, '0');
}

/** Adds a fixture for each UUID, and returns their names. */
async function addFixtures(uuids: string[]): Promise<string[]> {
  const site = createTestSite({ transport: 'ble' });
  const nodes = uuids.map((uuid) => site.mesh.addNode('fixture', { uuid }));
  const devices = await site.addDevices(site.createPhoneWithZone(), nodes);
  return devices.map(({ name }) => name);
}

describe('row 12: UUIDs that differ only in their first octet', () => {
  const uuids = Array.from({ length: 12 }, (_, index) => createSampleUuid(index + 1));

  test('give 12 lights 12 short IDs', () => {
    expect(new Set(uuids.map(createShortId)).size).toBe(12);
  });

  test('give 12 lights 12 names', async () => {
    expect(new Set(await addFixtures(uuids)).size).toBe(12);
  });
});
