import type { RandomSource } from '../../runtime/random';
import type { Steps } from '../../runtime/steps';
import { AllocationError } from '../addresses/allocation';
import { RuleError } from '../errors';
import type { Template } from './template';
import {
  type SkipReason,
  type Task,
  type TemplateItem,
  TemplatePlanner,
  type TemplateTarget,
} from './TemplatePlanner';

export interface TemplateSummary {
  /** `hasChanged` is false for an item that the zone already had. */
  applied: (TemplateItem & { hasChanged: boolean })[];
  skipped: (TemplateItem & { reason: SkipReason })[];
}

export interface TemplateOptions {
  random: RandomSource;
  timeMs: number;
  /** Creates the groups that the zone lacks, instead of skipping them. */
  createsGroups?: boolean;
}

/** Commits each item by itself, so that one that does not fit the fixtures blocks no other. */
export function* applyTemplate(
  template: Template,
  target: TemplateTarget,
  { random, timeMs, createsGroups }: TemplateOptions,
): Steps<TemplateSummary> {
  const planner = new TemplatePlanner(target, {
    installationId: target.installationId,
    random,
    timeMs,
  });
  for (const { name } of createsGroups ? template.groups : []) {
    planner.createMissingGroup(name);
    yield;
  }
  const summary: TemplateSummary = { applied: [], skipped: [] };
  let tasks = planner.listTasks(template);

  // A later item can free the capacity that an earlier one lacked. Trying again until nothing changes
  // leaves nothing for a second application to do.
  for (let hasZoneChanged = true; hasZoneChanged;) {
    hasZoneChanged = false;
    summary.skipped = [];
    const skippedTasks: Task[] = [];
    for (const task of tasks) {
      const { revision } = target.data.zone;
      const reason = runTask(task, target);
      const hasChanged = target.data.zone.revision !== revision;
      hasZoneChanged ||= hasChanged;
      if (reason === null) {
        summary.applied.push({ ...task.item, hasChanged });
      } else {
        summary.skipped.push({ ...task.item, reason });
        skippedTasks.push(task);
      }
      yield;
    }
    tasks = skippedTasks;
  }
  return summary;
}

function runTask(task: Task, target: TemplateTarget): SkipReason | null {
  try {
    const result = task.plan();
    if (!Array.isArray(result)) return result;
    target.commit(result);
    return null;
  } catch (error) {
    if (error instanceof RuleError) return { code: 'refused', violation: error.violation };
    if (error instanceof AllocationError) return { code: 'noSceneNumber' };
    throw error;
  }
}
