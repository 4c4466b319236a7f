import { compareShallow, computed, observable, runInAction } from 'mobx';

import type { Device } from '../../domain/records/schemas';
import type { AddItem } from './addItem';

export interface AddCounts {
  total: number;
  active: number;
  failed: number;
  needsCode: number;
  stopped: number;
  /** Queued, provisioning or verifying. */
  remaining: number;
}

/** The observable rows of the add queue, by device UUID, in queue order. */
export class AddItems {
  private readonly items = observable.map<string, AddItem>(undefined, { deep: false });
  /** Kept alive, since the engines read it outside any reaction. */
  private readonly computedCounts = computed(
    (): AddCounts => {
      const total = this.items.size;
      const active = this.list('active').length;
      const failed = this.list('failed').length;
      const needsCode = this.list('needsCode').length;
      const stopped = this.list('stopped').length;
      const remaining = total - active - failed - needsCode - stopped;
      return { total, active, failed, needsCode, stopped, remaining };
    },
    { keepAlive: true, equals: compareShallow },
  );

  get uuids(): string[] {
    return [...this.items.keys()];
  }

  get counts(): AddCounts {
    return this.computedCounts.get();
  }

  get(uuid: string): AddItem | undefined {
    return this.items.get(uuid);
  }

  list(...states: AddItem['state'][]): AddItem[] {
    return [...this.items.values()].filter((item) => states.includes(item.state));
  }

  listUnfinished(): AddItem[] {
    return this.list('discovered', 'needsCode', 'provisioning', 'verifying');
  }

  /** Puts the row at the end of the queue. */
  append(item: Pick<AddItem, 'uuid' | 'typeHint' | 'name' | 'groupId'> & Partial<AddItem>): void {
    runInAction(() => {
      this.items.delete(item.uuid);
      this.items.set(item.uuid, {
        state: 'discovered',
        deviceId: null,
        hasRetried: false,
        failure: null,
        codeRequest: null,
        groupViolation: null,
        ...item,
      });
    });
  }

  /** Appends a failed row for a device that has a record. */
  appendInterrupted({ id, node, type, name }: Device): void {
    const row = { uuid: node.macOrUuid, typeHint: type, name, groupId: null, deviceId: id };
    this.append({ ...row, state: 'failed', failure: { step: 'interrupted', error: null } });
  }

  update(uuid: string, fields: Partial<AddItem>): void {
    const item = this.items.get(uuid);
    if (item) runInAction(() => this.items.set(uuid, { ...item, ...fields }));
  }

  delete(items: readonly AddItem[]): void {
    runInAction(() => items.forEach(({ uuid }) => this.items.delete(uuid)));
  }
}
