import { compareShallow, computed } from 'mobx';

import { flashNode } from '../commissioning/maintenance/flashNode';
import type { ZoneContext } from '../commissioning/zoneContext';
import { allocateGroupAddresses } from '../domain/addresses/allocation';
import { updateGroup } from '../domain/edits/groupEdits';
import { assignRows, createRow } from '../domain/edits/rowEdits';
import type { Group } from '../domain/records/schemas';
import { getRecord, listRows } from '../domain/records/selectors';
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
  create(roomId: string, name: string, { isDaylightZone = false } = {}): string {
    const { document, random, clock } = this.context;
    const { data, installationId } = document;
    const { addresses, changes } = allocateGroupAddresses(data, installationId, random);
    const row = { id: createUuid(random), name, createdAt: clock.getTimeMs(), ...addresses };
    document.commit([
      ...changes,
      ...createRow(data, roomId, { ...row, ...(isDaylightZone && { isDaylightZone }) }),
    ]);
    return row.id;
  }

  setDaylightZone(rowId: string, isDaylightZone: boolean): void {
    this.context.document.commit([
      updateGroup(rowId, { isDaylightZone: isDaylightZone || undefined }),
    ]);
  }

  /** Moves each light, by its ID, to a row of its room, or with null out of its row. */
  assign(rowIdsByLight: ReadonlyMap<string, string | null>): void {
    const { document } = this.context;
    document.commit(assignRows(document.data, rowIdsByLight));
  }

  moveLights(lightIds: string[], rowId: string | null): void {
    this.assign(new Map(lightIds.map((id) => [id, rowId])));
  }

  /** See `flashNode`. Returns the function that stops it. */
  flashLight(lightId: string, onResult: (didAnswer: boolean) => void): () => void {
    const { node } = getRecord(this.context.document.data, 'devices', lightId);
    const abortController = new AbortController();
    void flashNode(this.context, node, abortController.signal, onResult);
    return () => abortController.abort();
  }
}
