import type { ZoneIndex } from '../../domain/planning/zoneIndex';
import type { CollectionName } from '../../domain/records/collections';
import type { Device } from '../../domain/records/schemas';
import type { ZoneChangeEvent } from '../../storage/ZoneDocument';
import type { ZoneContext } from '../zoneContext';

/** The records that hold what the app has observed or measured, and no user's edit. */
const OBSERVED_COLLECTIONS: CollectionName[] = ['nodes', 'surveys', 'tunings', 'groupTtls'];

/** Ends the hold on legacy settings: on request, and in a room whose plans the user has edited. */
export class UpdateTrigger {
  /** The causes of the changes that `SyncEngine` has not replanned yet. */
  private readonly causes = new Set<'userEdit' | 'other'>();

  constructor(
    private readonly context: ZoneContext,
    private readonly getIndex: () => ZoneIndex,
    private readonly onStarted: (deviceId: string) => void,
  ) {}

  /** Includes the other devices of their primary groups. Stores all in one commit, or throws. */
  startUpdate(deviceIds: Iterable<string>): void {
    const { statuses } = this.context;
    const legacyIds = listRoomDeviceIds(this.getIndex(), deviceIds).filter(
      (id) => statuses.get(id).hasLegacySettings,
    );
    statuses.updateAll(legacyIds, { hasLegacySettings: undefined });
    legacyIds.forEach(this.onStarted);
  }

  /** A device that is being added has no plan yet. */
  recordChange({ origin, changed, hasZoneChanged }: ZoneChangeEvent): void {
    const isObservation =
      !hasZoneChanged &&
      changed.every(({ collection }) => OBSERVED_COLLECTIONS.includes(collection));
    if (origin === 'import' || isObservation) {
      this.causes.add('other');
      return;
    }
    this.causes.add('userEdit');
    const { devices } = this.context.document.data;
    const addedIds = changed
      .filter(({ collection, id }) => collection === 'devices' && isBeingAdded(devices.get(id)))
      .map(({ id }) => id);
    if (addedIds.length > 0) this.tryStartUpdate(addedIds);
  }

  /** If an observation or a merge may be the cause, the room stays outdated and its update on offer. */
  recordPlanChange(deviceId: string): void {
    if (this.causes.has('userEdit') && !this.causes.has('other')) this.tryStartUpdate([deviceId]);
  }

  /** Call it when every device has been compared with its present plan. */
  clearCauses(): void {
    this.causes.clear();
  }

  private tryStartUpdate(deviceIds: string[]): void {
    try {
      this.startUpdate(deviceIds);
    } catch (error) {
      this.context.logger.error('Update start was not stored', { error: String(error) });
    }
  }
}

function isBeingAdded(device: Device | undefined): boolean {
  return (
    device !== undefined &&
    !device.kinetic &&
    device.node.composition === null &&
    device.node.isManaged
  );
}

/** The devices, and the others with the same primary group. A room's lights must behave alike. */
export function listRoomDeviceIds(
  { data, membersByGroup }: ZoneIndex,
  deviceIds: Iterable<string>,
): string[] {
  const devices = [...deviceIds].flatMap((id) => data.devices.get(id) ?? []);
  const groupIds = new Set(devices.flatMap(({ groupIds }) => groupIds.slice(0, 1)));
  const members = [...groupIds].flatMap((groupId) =>
    (membersByGroup.get(groupId) ?? []).filter(({ groupIds }) => groupIds[0] === groupId),
  );
  return [...new Set([...devices, ...members].map(({ id }) => id))];
}
