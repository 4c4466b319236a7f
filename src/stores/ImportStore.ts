import { observable, runInAction } from 'mobx';

import type { MergeChoices } from '../domain/merge/mergeChoices';
import type { ZoneFileContent } from '../domain/records/stampedZone';
import type { Template } from '../domain/templates/template';
import { createZoneFromCdb } from '../files/cdb/createZoneFromCdb';
import type { CdbSkippedItem } from '../files/cdb/parseCdb';
import { ImportError } from '../files/ImportError';
import { assertFileSize } from '../files/limits';
import { type ImportFile, parseImportFile } from '../files/parseImportFile';
import { planZoneImport, type ZonePreview } from '../files/zoneImport';
import type { Unsubscribe } from '../runtime/Emitter';
import type { IncomingFile } from '../runtime/phone';
import { runSteps, runStepsSync, type Steps } from '../runtime/steps';
import type { Services } from '../services';
import type { ZoneRepository } from '../storage/ZoneRepository';
import type { TemplateStore } from './TemplateStore';
import { updateZoneOverview } from './zoneOverview';

/** After this many plans were invalidated by edits, the merge runs without yielding. */
const MAX_STEPPED_ATTEMPT_COUNT = 3;

/** A mesh configuration database counts as a zone. */
export type ExpectedKind = 'zone' | 'template';

export type ImportPreview =
  | ({ kind: 'zone' } & ZonePreview)
  /** `sameNetworkZoneName` names a zone on this phone that has the same network key. */
  | ({ kind: 'cdb'; skipped: CdbSkippedItem[]; sameNetworkZoneName: string | null } & ZonePreview)
  | { kind: 'template'; template: Template };

export type ImportState =
  | { status: 'idle' }
  | { status: 'reading'; fileName: string }
  /** `error` is why the last `apply` failed. Nothing was changed, and it can be tried again. */
  | { status: 'preview'; fileName: string; preview: ImportPreview; error: unknown }
  | { status: 'applying' | 'done'; fileName: string; preview: ImportPreview }
  /** `error` is normally an `ImportError`. Nothing was changed. */
  | { status: 'failed'; fileName: string; error: unknown };

/** One import at a time, from the picker or from another app: read, preview, apply. */
export class ImportStore {
  private readonly currentState = observable.box<ImportState>({ status: 'idle' }, { deep: false });
  private readonly currentChoices = observable.box<MergeChoices>(new Map(), { deep: false });
  private content: ZoneFileContent | null = null;
  /** A file that another app opened while an import was being applied. */
  private queuedFile: IncomingFile | null = null;
  private readonly unsubscribe: Unsubscribe;

  constructor(
    private readonly services: Services,
    private readonly repository: ZoneRepository,
    private readonly templates: TemplateStore,
  ) {
    this.unsubscribe = services.files.onFileOpened((file) => void this.openFile(file));
  }

  get state(): ImportState {
    return this.currentState.get();
  }

  /** The user's answers to the questions of the preview. Each file gets a new map. */
  get choices(): MergeChoices {
    return this.currentChoices.get();
  }

  /**
   * Adds to `choices` at once, and then updates the preview. Rejects, and takes them back, if the
   * lights cannot hold the result.
   */
  async choose(addedChoices: MergeChoices): Promise<void> {
    const { content, choices: previousChoices, services } = this;
    if (this.state.status !== 'preview' || content === null) return;
    const choices = new Map([...previousChoices, ...addedChoices]);
    this.setChoices(choices);
    try {
      const steps = planZoneImport(content, this.repository, services, choices);
      const { preview } = await runSteps(services.clock, steps);
      if (this.choices !== choices || this.state.status !== 'preview') return;
      this.setState({ ...this.state, preview: { kind: 'zone', ...preview }, error: null });
    } catch (error) {
      if (this.choices === choices) this.setChoices(previousChoices);
      throw error;
    }
  }

  /**
   * Accepts any kind without `expectedKind`, and never rejects. The state stays as it is when the
   * user cancels the picker.
   */
  async pickFile(expectedKind?: ExpectedKind): Promise<void> {
    try {
      const file = await this.services.files.pickFile();
      if (file !== null) await this.openFile(file, expectedKind);
    } catch (cause) {
      this.fail('', new ImportError({ code: 'readFailed' }, { cause }));
    }
  }

  /**
   * Applies the previewed file, all or nothing, and never rejects. A file with a lower revision
   * returns to its preview unless `isOlderFileConfirmed`.
   */
  async apply({ isOlderFileConfirmed = false } = {}): Promise<void> {
    if (this.state.status !== 'preview') return;
    const { fileName, preview } = this.state;
    this.setState({ status: 'applying', fileName, preview });
    try {
      if (preview.kind === 'template') {
        const template = this.templates.addImportedTemplate(preview.template);
        this.setState({ status: 'done', fileName, preview: { kind: 'template', template } });
        return;
      }
      const { zonePreview, isStored } = await this.mergeContent(isOlderFileConfirmed);
      const result = { fileName, preview: { ...preview, ...zonePreview } };
      this.setState(
        isStored ? { status: 'done', ...result } : { status: 'preview', ...result, error: null },
      );
    } catch (error) {
      this.services.log.error('Import was not applied', { error: String(error) });
      this.setState({ status: 'preview', fileName, preview, error });
    }
  }

  /** Cancels a read or a preview, or closes a result. An import that is being applied runs on. */
  dismiss(): void {
    if (this.state.status === 'applying') return;
    const file = this.queuedFile;
    this.content = null;
    this.queuedFile = null;
    this.setState({ status: 'idle' });
    if (file !== null) void this.openFile(file);
  }

  dispose(): void {
    this.unsubscribe();
  }

  private async openFile(file: IncomingFile, expectedKind?: ExpectedKind): Promise<void> {
    if (this.state.status === 'applying') {
      this.queuedFile = file;
      return;
    }
    const fileName = file.name;
    const reading = { status: 'reading', fileName } as const;
    this.setState(reading);
    this.setChoices(new Map());
    try {
      const bytes = await readFile(file);
      const parsed = await runSteps(this.services.clock, parseImportFile(bytes));
      if (expectedKind && (parsed.kind === 'template') !== (expectedKind === 'template')) {
        throw new ImportError({ code: 'wrongKind', expected: expectedKind, actual: parsed.kind });
      }
      const { preview, content } = await runSteps(this.services.clock, this.createPreview(parsed));
      if (!Object.is(this.state, reading)) return;
      this.content = content;
      this.setState({ status: 'preview', fileName, preview, error: null });
    } catch (error) {
      if (Object.is(this.state, reading)) this.fail(fileName, error);
    }
  }

  private *createPreview(
    file: ImportFile,
  ): Steps<{ preview: ImportPreview; content: ZoneFileContent | null }> {
    if (file.kind === 'template') return { preview: file, content: null };
    const { random, clock } = this.services;
    const content =
      file.kind === 'zone'
        ? file.content
        : yield* createZoneFromCdb(file.network, random, clock.getTimeMs());
    const { preview } = yield* planZoneImport(content, this.repository, this.services);
    if (file.kind === 'zone') return { preview: { kind: 'zone', ...preview }, content };

    const { skipped, netKey } = file.network;
    const zones = this.repository.listZones().flatMap((stored) => stored.content?.zone ?? []);
    const sameNetworkZoneName =
      zones.find((zone) => zone.meshNetworkKey === netKey.key)?.name ?? null;
    return { preview: { kind: 'cdb', skipped, sameNetworkZoneName, ...preview }, content };
  }

  /** Plans again, because the zone may have been edited since the preview. */
  private async mergeContent(
    isOlderFileConfirmed: boolean,
  ): Promise<{ zonePreview: ZonePreview; isStored: boolean }> {
    const { content, services } = this;
    if (content === null) throw new Error('A zone preview has no content');
    for (let attemptCount = 1; ; attemptCount++) {
      const steps = this.attemptMerge(content, isOlderFileConfirmed);
      const result =
        attemptCount > MAX_STEPPED_ATTEMPT_COUNT
          ? runStepsSync(steps)
          : await runSteps(services.clock, steps);
      if (result !== null) return result;
    }
  }

  /** Returns null when an edit has invalidated the plan. */
  private *attemptMerge(
    content: ZoneFileContent,
    isOlderFileConfirmed: boolean,
  ): Steps<{ zonePreview: ZonePreview; isStored: boolean } | null> {
    const { repository, services, choices } = this;
    const { preview, commit } = yield* planZoneImport(content, repository, services, choices);
    if (preview.needsConfirmation && !isOlderFileConfirmed)
      return { zonePreview: preview, isStored: false };
    if (!commit()) return null;
    const { zoneId, added, changed, removed, conflicts, editConflicts } = preview;
    // Only an open zone compares its devices, and it then corrects this.
    if (!preview.isNewZone && added.length + changed.length + removed.length > 0)
      updateZoneOverview(
        repository.openZone(zoneId).local,
        { hasUnsavedChanges: true },
        services.log,
      );
    this.services.log.info('Zone imported', {
      zoneId,
      addedCount: added.length,
      changedCount: changed.length,
      removedCount: removed.length,
      conflictCount: conflicts.length,
      editConflictCount: editConflicts.length,
    });
    return { zonePreview: preview, isStored: true };
  }

  private fail(fileName: string, error: unknown): void {
    this.services.log.warn('File was refused', { error: String(error) });
    this.setState({ status: 'failed', fileName, error });
  }

  private setChoices(choices: MergeChoices): void {
    runInAction(() => this.currentChoices.set(choices));
  }

  private setState(state: ImportState): void {
    runInAction(() => this.currentState.set(state));
  }
}

async function readFile(file: IncomingFile): Promise<Uint8Array> {
  try {
    assertFileSize(file.sizeBytes);
    return await file.readBytes();
  } catch (cause) {
    throw cause instanceof ImportError ? cause : new ImportError({ code: 'readFailed' }, { cause });
  } finally {
    file.discard();
  }
}
