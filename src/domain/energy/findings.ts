import type { SceneLevel } from '../planning/turnOnLevel';
import type { ZoneIndex } from '../planning/zoneIndex';
import type { Device, Group, SwitchBinding } from '../records/schemas';
import type { ZoneChange } from '../records/zoneData';

export type CheckStatus = 'passing' | 'toFix' | 'notChecked';

export type Fix = { label: string } & (
  | { type: 'changes'; changes: ZoneChange[] }
  | { type: 'returnToAuto' }
  | { type: 'restoreTurnOnLevel' }
  | { type: 'retrySync' }
  /** The user has to choose something, on the named screen. */
  | {
      type: 'navigate';
      screen:
        | 'roomType'
        | 'members'
        | 'sensors'
        | 'update'
        | 'checkDevices'
        | 'walkTest'
        | 'calibration'
        | 'adding';
    }
);

/** `reason` and `fix.label` are shown to the installer, on the screen and in the report. */
export interface Finding {
  /** A finding with status `passing` is a note that does not stop the group from passing. */
  status: CheckStatus;
  reason: string;
  /** The section of the code; null for a problem that no single section covers. */
  section: string | null;
  fix: Fix | null;
}

/** A missed requirement, before its rule gives it a status and a section. */
export interface Violation extends Pick<Finding, 'reason' | 'fix'> {
  /** No source confirmed the limit, so the miss leaves the group not checked. */
  isUnconfirmed?: boolean;
}

export interface GroupCheck {
  group: Group;
  status: CheckStatus;
  /** The most serious first. */
  findings: Finding[];
  sceneLevel: SceneLevel | null;
}

/** What the devices have confirmed or reported, which the zone alone does not say. */
export interface DeviceFacts {
  /** Whether the device has confirmed every planned setting. */
  isConfirmed(device: Device): boolean;
  /** The devices that the add queue has for the group, and that have no record yet. */
  countUnaddedDevices(groupId: string): number;
  /** Whether the device keeps an earlier release's settings, which no rule describes. */
  isOutdated(device: Device): boolean;
  /** Whether the device is known not to answer, or not to act on its settings. */
  isOutOfOrder(device: Device): boolean;
  /** Whether a motion sensor switches this light off. */
  hasMotionControl(light: Device): boolean;
  /** Null until the group's lights have reported their mode. */
  getControlMode(groupId: string): 'automatic' | 'manual' | null;
  /** The turn-on level that the group's lights have reported in place of its own. */
  findSceneLevel(groupId: string): SceneLevel | null;
}

/** A group with everything that acts on its lights. */
export interface Room {
  index: ZoneIndex;
  group: Group;
  members: Device[];
  /** The lights that take their sensor behaviour from this group. */
  lights: Device[];
  /** The IDs of the group, of those lights, and of the other groups that they are in. */
  targetIds: ReadonlySet<string>;
  /** The bindings to any of `targetIds`, or to a scene that lights the room. */
  bindings: SwitchBinding[];
  sceneLevel: SceneLevel | null;
}

export function createFix(label: string, ...changes: ZoneChange[]): Fix {
  return { type: 'changes', label, changes };
}
