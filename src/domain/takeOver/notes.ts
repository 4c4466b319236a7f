import { groupBy } from '../../runtime/groupBy';
import type { ProgramSource } from '../programs/lightProgram';
import type { SettingDifference } from '../settings/settingState';
import type { ReadFailure } from './reading';

type KeptTopic =
  | { kind: 'group' | 'sensorSettings' | 'trim'; groupId: string }
  | { kind: 'button'; bindingId: string }
  | { kind: 'timer'; timerId: string }
  | { kind: 'switchSensor' };

/** What the zone cannot express, and the devices go on holding. */
type UntouchedTopic =
  /** Its `deviceIds` are the receivers. */
  | { kind: 'link'; senderId: string; button: number | null }
  /** The sender publishes for a kinetic switch. Its `deviceIds` are the receivers. */
  | { kind: 'kineticLink'; senderId: string }
  | { kind: 'statusReports' | 'vendorLinks' };

type ChangedTopic =
  | ({ kind: 'setting' } & SettingDifference)
  | { kind: 'newGroup'; groupId: string }
  | { kind: 'newButton'; bindingId: string }
  /** `time` is null for a circadian rhythm. */
  | { kind: 'newSchedule'; source: ProgramSource; time: string | null }
  | { kind: 'daylight' | 'gainedSensor' | 'lostSensor' | 'mustWake' };

type RemovedTopic =
  /** `time` is null for an entry that does not repeat weekly. */
  | { kind: 'oldTimer'; time: string | null; weekdays: number; action: 'on' | 'off' | 'recall' }
  /** Its `deviceIds` are the receivers. */
  | { kind: 'sceneButton'; senderId: string; button: number | null }
  | { kind: 'scenes' | 'unusedLinks' };

/** `drivesUnmanaged` is a sensor whose reports would no longer reach an unmanaged light. */
type SkippedTopic = { kind: ReadFailure | 'drivesUnmanaged' };

export type Topic = KeptTopic | UntouchedTopic | ChangedTopic | RemovedTopic | SkippedTopic;

/** One line of the preview. */
export interface TakeOverNote {
  topic: Topic;
  deviceIds: string[];
}

export function createNote(topic: Topic, ...devices: { id: string }[]): TakeOverNote {
  return { topic, deviceIds: devices.map(({ id }) => id) };
}

/** Joins the notes that have equal topics. */
export function mergeNotes(notes: TakeOverNote[]): TakeOverNote[] {
  return [...groupBy(notes, ({ topic }) => JSON.stringify(topic)).values()].flatMap((equal) => {
    const deviceIds = [...new Set(equal.flatMap((note) => note.deviceIds))];
    return equal[0] ? { topic: equal[0].topic, deviceIds } : [];
  });
}
