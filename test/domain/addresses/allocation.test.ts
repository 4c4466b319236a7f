import {
  allocateSceneNumber,
  listElementAddresses,
  proposeUnicastBlock,
} from '../../../src/domain/addresses/allocation';
import { createSingleBlock, isOverlapping } from '../../../src/domain/addresses/blocks';
import { DataPhone } from '../../support/DataPhone';

test("gives the creator's first devices the addresses 1, 2 and 3", () => {
  const phone = DataPhone.createWithZone();
  expect([1, 2, 3].map(() => phone.addDevice().node.unicastAddress)).toEqual([1, 2, 3]);
});

test('advances by the element count', () => {
  const phone = DataPhone.createWithZone();
  phone.addDevice({ elementCount: 3 });
  expect(phone.addDevice().node.unicastAddress).toBe(4);
});

test('does not reuse the address of a removed device', () => {
  const phone = DataPhone.createWithZone();
  phone.commit({ type: 'delete', collection: 'devices', id: phone.addDevice().id });
  expect(phone.restart().addDevice().node.unicastAddress).toBe(2);
});

test('gives distinct addresses across blocks, also to a device larger than a block', () => {
  const phone = DataPhone.createWithZone();
  const devices = [30, 3, 255, 3].map((elementCount) => phone.addDevice({ elementCount }));
  expect(new Set(devices.flatMap(({ node }) => listElementAddresses(node))).size).toBe(291);
});

test("gives the creator's first group the address 0xC000", () => {
  expect(DataPhone.createWithZone().addGroup('Lobby').groupAddress).toBe(0xc000);
});

test('does not reuse the address of a deleted group', () => {
  const phone = DataPhone.createWithZone();
  phone.commit({ type: 'delete', collection: 'groups', id: phone.addGroup('Lobby').id });
  expect(phone.addGroup('Lobby').groupAddress).toBe(0xc003);
});

test("leaves the addresses after the creator's block free when another phone allocates", () => {
  const peer = DataPhone.createWithZone().createPeer(2);
  expect(peer.addDevice().node.unicastAddress).toBeGreaterThanOrEqual(0x800);
});

test('proposes a block outside those that a probe found in use', () => {
  const { data, document, random } = DataPhone.createWithZone().createPeer(2);
  const used = [{ first: 0x100, last: 0x6fff }];
  const block = proposeUnicastBlock(data, document.installationId, 3, random, used);
  expect(isOverlapping(block ?? createSingleBlock(0x100), used)).toBe(false);
});

test("skips scene numbers found in a fixture's register", () => {
  const { data, document, random } = DataPhone.createWithZone();
  expect(allocateSceneNumber(data, document.installationId, random, {}, [1, 2]).sceneNumber).toBe(
    3,
  );
});

test('refuses a 256th scene', () => {
  const phone = DataPhone.createWithZone().createPeer(2);
  const groups = Array.from({ length: 16 }, (_, index) => phone.addGroup(`Room ${index}`));
  for (let index = 0; index < 255; index++) phone.addScene('Scene', [groups[index % 16]]);
  expect(() => phone.addScene('Scene', [groups[15]])).toThrow(
    expect.objectContaining({ code: 'sceneNumber' }),
  );
});
