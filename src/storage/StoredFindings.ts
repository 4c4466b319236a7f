import { compareStructural, type IObservableValue, observable, runInAction, untracked } from 'mobx';
import { z } from 'zod';

import { timestampSchema } from '../domain/records/schemas';
import { Emitter, type Unsubscribe } from '../runtime/Emitter';
import type { Logger } from '../runtime/logger';
import type { Clock } from '../runtime/clock';
import type { LocalValues } from './LocalValues';

const KEY_PREFIX = 'findings/';

function defineFinding<Fields extends z.ZodRawShape>(
  fields: Fields,
): z.ZodOptional<z.ZodObject<Fields & { foundAt: typeof timestampSchema }>> {
  return z.object({ ...fields, foundAt: timestampSchema }).optional();
}

/** Each comment names the evidence that ends the finding. */
const findingsSchema = z.object({
  /** Of a node. Any message from it; with `replayListFull`, only a reply. */
  noResponse: defineFinding({
    cause: z.enum(['notResponding', 'replayListFull', 'wasReset', 'asleep', 'longSilent']),
  }),
  /** Of a node. A Health Fault Status without faults. */
  fault: defineFinding({ faultCodes: z.array(z.int()) }),
  /** Of a node. A Time Status with a time. */
  clockLost: defineFinding({}),
  /** Of a node whose clock has been corrected. Its scheduler entries are written again. */
  timersPending: defineFinding({}),
  /** A complete state read, or a key or binding that is written again. */
  ignoresCommands: defineFinding({}),
  /** A complete full check. */
  checkIncomplete: defineFinding({}),
  /** A level and an LC Mode that show a running controller. */
  stuckOn: defineFinding({}),
  /** No write is pending. After a timeout, any confirmed write. */
  syncFailed: defineFinding({
    cause: z.enum([
      'notResponding',
      'replayListFull',
      'subscriptionListFull',
      'programFull',
      'refused',
      'storage',
      'unexpected',
    ]),
  }),
  /** No write is pending. */
  repairPending: defineFinding({}),
});

export type DeviceFindings = z.infer<typeof findingsSchema>;
export type StoredFindingKind = keyof DeviceFindings;
export type StoredFinding<Kind extends StoredFindingKind> = NonNullable<DeviceFindings[Kind]>;

interface FindingChange {
  id: string;
  kind: StoredFindingKind;
}

/**
 * What this phone has found wrong with each device, and when. A node's findings are under its own
 * ID, which is its primary device's. No method throws: a finding that cannot be stored stays in memory.
 */
export class StoredFindings {
  private readonly changes = new Emitter<FindingChange>();
  private readonly boxes = new Map<string, IObservableValue<DeviceFindings>>();

  constructor(
    private readonly local: LocalValues,
    private readonly clock: Clock,
    private readonly logger: Logger,
  ) {}

  /** Observable per device. */
  get(id: string): DeviceFindings {
    return this.getBox(id).get();
  }

  /** A finding that is already stored with the same `fields` keeps its `foundAt`. */
  record<Kind extends StoredFindingKind>(
    id: string,
    kind: Kind,
    fields: Omit<StoredFinding<Kind>, 'foundAt'>,
  ): void {
    const findings = untracked(() => this.get(id));
    const previous = findings[kind];
    if (previous && compareStructural(previous, { ...fields, foundAt: previous.foundAt })) return;
    this.write(id, { ...findings, [kind]: { ...fields, foundAt: this.clock.getTimeMs() } });
    this.changes.emit({ id, kind });
  }

  clear(id: string, kind: StoredFindingKind): void {
    const findings = untracked(() => this.get(id));
    if (!findings[kind]) return;
    this.write(id, { ...findings, [kind]: undefined });
    this.changes.emit({ id, kind });
  }

  onChange(listener: (change: FindingChange) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  private write(id: string, findings: DeviceFindings): void {
    runInAction(() => this.getBox(id).set(findings));
    try {
      this.local.set(KEY_PREFIX + id, findings);
    } catch (error) {
      this.logger.warn('Findings were not stored', { deviceId: id, error: String(error) });
    }
  }

  private getBox(id: string): IObservableValue<DeviceFindings> {
    let box = this.boxes.get(id);
    if (box === undefined) {
      const stored = untracked(() => this.local.get(KEY_PREFIX + id, findingsSchema));
      box = observable.box(stored ?? {}, { deep: false });
      this.boxes.set(id, box);
    }
    return box;
  }
}
