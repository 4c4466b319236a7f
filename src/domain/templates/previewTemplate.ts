import type { Steps } from '../../runtime/steps';
import { ScratchZone } from '../edits/prepareEdit';
import { describeChanges, type MergeChanges } from '../merge/describeChanges';
import type { Reference } from '../records/collections';
import { getRecordName } from '../records/references';
import { copyZone, type StampedZone } from '../records/stampedZone';
import { applyTemplate, type TemplateOptions, type TemplateSummary } from './applyTemplate';
import type { Template } from './template';

export interface TemplatePreview extends MergeChanges {
  skipped: TemplateSummary['skipped'];
  getName(reference: Reference): string;
}

/** Applies the template to a copy of `state`, so that the preview holds exactly what would change. */
export function* previewTemplate(
  template: Template,
  state: StampedZone,
  installationId: string,
  options: TemplateOptions,
): Steps<TemplatePreview> {
  const zone = new ScratchZone(copyZone(state), { installationId, timeMs: options.timeMs });
  const { skipped } = yield* applyTemplate(template, zone, options);
  return {
    ...describeChanges(state, zone.state),
    skipped,
    getName: (reference) => getRecordName(zone.state, reference),
  };
}
