import { compareShallow, computed } from 'mobx';

import type { ZoneContext } from '../commissioning/zoneContext';
import { allocateGroupAddresses } from '../domain/addresses/allocation';
import { assignRows, createRow } from '../domain/edits/rowEdits';
import type { Group } from '../domain/records/schemas';
import { listRows } from '../domain/records/selectors';
import { createUuid } from '../runtime/random';

/** The rows of the open zone's rooms. `GroupStore` renames and deletes a row as it does a room. */
export class RowStore {
  constructor(private readonly context: ZoneContext) {}

  /** Oldest first. */
  list(roomId: string): Group[] {
    const { document } = this.context;
    return computed(() => listRows(document.data, roomId), { equals: compareShallow }).get();
  }

  /** Returns the ID of the new row. */
  create(roomId: string, name: string): string {
    const { document, random, clock } = this.context;
    const { data, installationId } = document;
    const { addresses, changes } = allocateGroupAddresses(data, installationId, random);
    const row = { id: createUuid(random), name, createdAt: clock.getTimeMs(), ...addresses };
    document.commit([...changes, ...createRow(data, roomId, row)]);
    return row.id;
  }

  /** Moves the lights to a row of their room, or with null out of their rows. */
  moveLights(lightIds: string[], rowId: string | null): void {
    const { document } = this.context;
    document.commit(assignRows(document.data, new Map(lightIds.map((id) => [id, rowId]))));
  }
}
