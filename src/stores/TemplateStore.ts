import { observable, runInAction } from 'mobx';

import { TEMPLATE_STORAGE_MIGRATIONS } from '../domain/migrations/migrations';
import { compareNames, createUniqueName, parseName, toFileName } from '../domain/names';
import { isSameValue } from '../domain/records/stamps';
import type { ZoneData } from '../domain/records/zoneData';
import { applyTemplate, type TemplateSummary } from '../domain/templates/applyTemplate';
import { previewTemplate, type TemplatePreview } from '../domain/templates/previewTemplate';
import { createTemplate, type Template, templateSchema } from '../domain/templates/template';
import { TEMPLATE_FILE_TYPE } from '../files/fileTypes';
import { encodeTemplateFile } from '../files/templateFile';
import { createUuid } from '../runtime/random';
import { runSteps } from '../runtime/steps';
import type { Services } from '../services';
import { RecordStore } from '../storage/RecordStore';
import type { ZoneDocument } from '../storage/ZoneDocument';

const STORE_PREFIX = 'templates/';
/** Keeps an imported ID apart from the record store's own keys. */
const KEY_PREFIX = 'byId/';

/** The templates on this phone. They belong to no zone. */
export class TemplateStore {
  /** Stored templates that are left out because they are damaged. */
  readonly unreadableCount: number;
  private readonly records: RecordStore;
  private readonly templatesById = observable.map<string, Template>(undefined, { deep: false });

  constructor(private readonly services: Services) {
    this.records = new RecordStore(services.keyValueStore, STORE_PREFIX, services.log);
    this.records.migrateRecords(TEMPLATE_STORAGE_MIGRATIONS);
    runInAction(() => {
      for (const key of this.records.listKeys()) {
        const template = this.records.read(key, templateSchema);
        if (template !== undefined) this.templatesById.set(template.id, template);
      }
    });
    this.unreadableCount = this.records.listUnreadableKeys().length;
  }

  /** In order of name. */
  get templates(): Template[] {
    return [...this.templatesById.values()].sort((first, second) =>
      compareNames(first.name, second.name),
    );
  }

  findTemplate(id: string): Template | undefined {
    return this.templatesById.get(id);
  }

  /** The zone's name, numbered if a template has it already. */
  getDefaultName(data: ZoneData): string {
    return this.getUniqueName(data.zone.name);
  }

  saveZoneAsTemplate(data: ZoneData, name: string): Template {
    const { random, clock } = this.services;
    const header = { id: createUuid(random), name: parseName(name), createdAt: clock.getTimeMs() };
    return this.storeTemplate(createTemplate(data, header));
  }

  /** Never replaces a template. One that the phone already has, under any name, is not added again. */
  addImportedTemplate(template: Template): Template {
    const existing = this.templatesById.get(template.id);
    if (existing && isSameValue(existing, { ...template, name: existing.name })) return existing;
    const id =
      existing || this.records.has(KEY_PREFIX + template.id)
        ? createUuid(this.services.random)
        : template.id;
    return this.storeTemplate({ ...template, id, name: this.getUniqueName(template.name) });
  }

  renameTemplate(id: string, name: string): void {
    this.storeTemplate({ ...this.getTemplate(id), name: parseName(name) });
  }

  deleteTemplate(id: string): void {
    this.records.remove(KEY_PREFIX + id);
    runInAction(() => this.templatesById.delete(id));
  }

  async exportTemplate(id: string): Promise<void> {
    const template = this.getTemplate(id);
    const bytes = await runSteps(this.services.clock, encodeTemplateFile(template));
    const { extension, mimeType } = TEMPLATE_FILE_TYPE;
    await this.services.files.shareFile({
      name: toFileName(template.name, extension),
      mimeType,
      bytes,
    });
  }

  async previewTemplate(
    id: string,
    document: ZoneDocument,
    { createsGroups = false } = {},
  ): Promise<TemplatePreview> {
    const { clock, random } = this.services;
    const options = { random, timeMs: clock.getTimeMs(), createsGroups };
    const state = document.copyStampedZone();
    return runSteps(
      clock,
      previewTemplate(this.getTemplate(id), state, document.installationId, options),
    );
  }

  async applyTemplate(
    id: string,
    document: ZoneDocument,
    { createsGroups = false } = {},
  ): Promise<TemplateSummary> {
    const { clock, random, log } = this.services;
    const options = { random, timeMs: clock.getTimeMs(), createsGroups };
    const steps = applyTemplate(this.getTemplate(id), document, options);
    const summary = await runSteps(clock, steps);
    log.info('Template applied', {
      appliedCount: summary.applied.length,
      skippedCount: summary.skipped.length,
    });
    return summary;
  }

  private getTemplate(id: string): Template {
    const template = this.templatesById.get(id);
    if (template === undefined) throw new Error(`No template has id ${id}`);
    return template;
  }

  private getUniqueName(name: string): string {
    return createUniqueName(
      name,
      this.templates.map((template) => template.name),
    );
  }

  private storeTemplate(template: Template): Template {
    this.records.write(KEY_PREFIX + template.id, template);
    runInAction(() => this.templatesById.set(template.id, template));
    return template;
  }
}
