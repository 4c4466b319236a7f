import type { CapacityUsage } from './programs/capacity';
import type { CollectionName } from './records/collections';

export interface KeypadRecallNames {
  switchName: string;
  sceneName: string;
}

/** The links that take entries in the lists of the lights in `roomName`. */
export interface LinkNames {
  roomName: string;
  linkedRoomNames: string[];
}

/** Why a rule refused an edit. It holds what a screen needs to name the cause. */
export type RuleViolation =
  | {
      code: 'capacityExceeded';
      resource: 'scenes' | 'schedule';
      /** More than one when the lights that do not fit are in several groups. */
      groupNames: string[];
      capacity: number;
      requiredCount: number;
      usage: CapacityUsage;
    }
  | { code: 'sceneWithoutGroups' }
  | { code: 'timerWithoutWeekdays' }
  | { code: 'timerWithoutMonths' }
  | { code: 'timerWithoutTarget' }
  | { code: 'sunTimerWithoutLocation' }
  | { code: 'duplicateSceneName'; name: string }
  | { code: 'timerForEmptyScene'; name: string }
  | { code: 'conflictingTimers'; time: string; groupName: string }
  | { code: 'circadianPointCount'; pointCount: number }
  | { code: 'duplicateCircadianTime'; time: string }
  | { code: 'recordNotFound'; collection: CollectionName; id: string }
  | { code: 'duplicateProfileName'; name: string }
  | { code: 'duplicateGroupName'; name: string }
  | { code: 'manualOnWithoutSwitch'; groupName: string }
  | { code: 'luxTargetOutOfReach'; groupName: string; lux: number; reason: string }
  | { code: 'switchAlreadyAdded'; name: string }
  | { code: 'receiverNotFree'; deviceName: string }
  | {
      code: 'replayListFull';
      deviceName: string;
      groupName: string | null;
      requiredCount: number;
      reserveCount: number;
      /** Whether a button for a scene of several groups adds the time publishers. */
      hasZoneRecall?: boolean;
      links?: LinkNames;
      capacity: number;
    }
  | {
      code: 'subscriptionListFull';
      deviceName: string;
      requiredCount: number;
      capacity: number;
      links?: LinkNames;
    }
  | {
      code: 'keypadNumberShared';
      sceneNumber: number;
      recalls: [KeypadRecallNames, KeypadRecallNames];
    }
  | { code: 'unsupportedButtonAction'; button: number; action: string };

export class RuleError extends Error {
  constructor(readonly violation: RuleViolation) {
    super(`Edit violates a rule: ${JSON.stringify(violation)}`);
    this.name = 'RuleError';
  }
}
