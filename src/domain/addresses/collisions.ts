import { normalizeNameForMatch } from '../names';
import type { Device, Group, RoomProfile, Scene } from '../records/schemas';
import { listPrimaryDevices } from '../records/selectors';
import type { ZoneData } from '../records/zoneData';
import { listElementAddresses, listGroupAddresses } from './allocation';

/** Two records that use one value. */
export interface Collision<Item, Value = number> {
  value: Value;
  older: Item;
  newer: Item;
}

/** Between primary devices. Nodes that are already marked as conflicting are left out. */
export function findUnicastCollisions(data: ZoneData): Collision<Device>[] {
  const devices = listPrimaryDevices(data).filter(({ node }) => !node.hasAddressConflict);
  return findCollisions(devices, ({ node }) => listElementAddresses(node));
}

export function findUuidCollisions(data: ZoneData): Collision<Device, string>[] {
  return findCollisions(listPrimaryDevices(data), ({ node }) => [node.macOrUuid]);
}

export function findGroupAddressCollisions(data: ZoneData): Collision<Group>[] {
  return findCollisions(data.groups.values(), listGroupAddresses);
}

export function findGroupNameCollisions(data: ZoneData): Collision<Group, string>[] {
  return findCollisions(data.groups.values(), ({ roomId = '', name }) => [
    `${roomId}/${normalizeNameForMatch(name)}`,
  ]);
}

export function findProfileNameCollisions(data: ZoneData): Collision<RoomProfile, string>[] {
  return findCollisions(data.profiles.values(), ({ name }) => [normalizeNameForMatch(name)]);
}

export function findSceneNumberCollisions(data: ZoneData): Collision<Scene>[] {
  return findCollisions(data.scenes.values(), (scene) => [scene.sceneNumber]);
}

/** The oldest record keeps a value, so that every phone finds the same collisions. */
function findCollisions<Item extends { id: string; createdAt: number }, Value>(
  items: Iterable<Item>,
  listValues: (item: Item) => Value[],
): Collision<Item, Value>[] {
  const oldestFirst = [...items].sort(
    (first, second) => first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1),
  );
  const owners = new Map<Value, Item>();
  const collisions: Collision<Item, Value>[] = [];
  for (const item of oldestFirst) {
    const values = listValues(item);
    const value = values.find((candidate) => owners.has(candidate));
    const older = value === undefined ? undefined : owners.get(value);
    if (value !== undefined && older !== undefined) collisions.push({ value, older, newer: item });
    else for (const ownValue of values) owners.set(ownValue, item);
  }
  return collisions;
}
