import type { ProgramViolation } from './programs/violations';
import type { CollectionName } from './records/collections';

/** Why a rule refused an edit. It holds what a screen needs to name the cause. */
export type RuleViolation =
  | ProgramViolation
  | { code: 'recordNotFound'; collection: CollectionName; id: string }
  | { code: 'duplicateGroupName'; name: string }
  | {
      code: 'replayListFull';
      deviceName: string;
      groupName: string | null;
      requiredCount: number;
      capacity: number;
    }
  | { code: 'subscriptionListFull'; deviceName: string; requiredCount: number; capacity: number }
  | { code: 'unsupportedButtonAction'; button: number; action: string };

export class RuleError extends Error {
  constructor(readonly violation: RuleViolation) {
    super(`Edit violates a rule: ${JSON.stringify(violation)}`);
    this.name = 'RuleError';
  }
}
