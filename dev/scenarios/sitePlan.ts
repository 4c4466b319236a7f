import type { RoomType, SensorSettings } from '../../src/domain/records/schemas';
import type { ZoneSession } from '../../src/stores/ZoneSession';
import type { Floor } from '../../test/fakes/air/floor';
import type { NodeKind, NodeOptions } from '../../test/fakes/mesh/nodeKinds';
import type { KineticSwitchSpecification } from '../../test/fakes/mesh/SimulatedKineticSwitch';
import type { SimulatedMesh } from '../../test/fakes/mesh/SimulatedMesh';

export interface DevicePlan extends NodeOptions {
  kind: NodeKind;
  name: string;
}

/** A room, and the group of the same name that holds its devices. */
export interface RoomPlan {
  name: string;
  roomType: RoomType;
  devices: DevicePlan[];
  /** Applied over the room type's preset. */
  settings?: Partial<SensorSettings>;
  /** Null is a dark, empty room. */
  light: { level: number; cctK: number } | null;
  /** The button of its switch that the people in it have pressed. */
  pressedButton?: number;
  daylightLux?: number;
}

export interface SitePlan {
  zoneName: string;
  /** Runs the site on simulated air. Each device then needs a `position`. */
  floor?: Floor;
  rooms: RoomPlan[];
  /** The text of a CSV file, which is imported before any device is added. */
  roomList?: string;
  ungroupedDevices: DevicePlan[];
  /** They exist in the building. `configure` adds those that the zone has. */
  kineticSwitches?: KineticSwitchSpecification[];
  /** Adds scenes, timers and further bindings, once the devices are in their groups. */
  configure(session: ZoneSession): void | Promise<void>;
  /** Runs after the devices hold their configuration. */
  injectFaults(mesh: SimulatedMesh): void;
}

/** "`name` 1" to "`name` `count`". */
export function planDevices(kind: NodeKind, name: string, count: number): DevicePlan[] {
  return Array.from({ length: count }, (_, index) => ({ kind, name: `${name} ${index + 1}` }));
}

export function findIdByName(
  records: ReadonlyMap<string, { id: string; name: string }>,
  name: string,
): string {
  const record = [...records.values()].find((each) => each.name === name);
  if (record === undefined) throw new Error(`No record has name="${name}"`);
  return record.id;
}
