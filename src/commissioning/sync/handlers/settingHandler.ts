import type {
  Setting,
  SettingKind,
  SettingSubject,
  SettingValue,
} from '../../../domain/settings/setting';
import type { PlannedLink } from '../../clients/deviceLink';

/** Settings are written in this order. Settings that are no longer planned are undone first, in reverse. */
export const SETTING_PHASES = [
  'key',
  'network',
  'binding',
  'publication',
  /** After `publication`: `FlashChecks` reads the last Config write, and this status is shorter. */
  'subscription',
  'property',
  'mode',
  'time',
  /** Scene Store captures the `property` settings, so it is skipped while one is refused. */
  'scene',
  'schedule',
] as const;

export type SettingPhase = (typeof SETTING_PHASES)[number];

interface SettingWriter<Kind extends SettingKind> {
  /** Resolves only when the device has confirmed `setting.value`. Must be safe to repeat. */
  write(link: PlannedLink, setting: Setting<Kind>): Promise<void>;
}

/** The pending writes of one kind. Those that are left unconfirmed come again in the next batch. */
export interface SettingBatch<Kind extends SettingKind> {
  settings: Setting<Kind>[];
  /** False once the plan has changed, or the pass must end. */
  canContinue(): boolean;
  /** Call it before changing the device. A refusal counts for the setting of the latest call. */
  markStarted(setting: Setting<Kind>): void;
  markConfirmed(setting: Setting<Kind>): void;
}

export interface BatchWriter<Kind extends SettingKind> {
  writeBatch(link: PlannedLink, batch: SettingBatch<Kind>): Promise<void>;
}

/** Sends and reads one kind of setting. Every method rejects with a `MeshError` on a refusal. */
export type SettingHandler<Kind extends SettingKind> = {
  readonly phase: SettingPhase;
  /** Returns the value that the device holds, without changing it. */
  read(link: PlannedLink, subject: SettingSubject<Kind>): Promise<SettingValue<Kind>>;
  /** Removes a setting that is no longer planned. Without it, the device keeps the setting. */
  undo?(link: PlannedLink, subject: SettingSubject<Kind>): Promise<void>;
  /** The planned settings that `undo` may change too. They are marked unknown before it. */
  listAffectedByUndo?(link: PlannedLink, subject: SettingSubject<Kind>): SettingSubject[];
} & (SettingWriter<Kind> | BatchWriter<Kind>);

export type SettingHandlers<Kinds extends SettingKind> = { [Kind in Kinds]: SettingHandler<Kind> };

/** Whether the phase's messages use the application key, and so get no reply from an unbound model. */
export function needsBinding(phase: SettingPhase): boolean {
  return SETTING_PHASES.indexOf(phase) > SETTING_PHASES.indexOf('subscription');
}

/** Scenes capture the controller's properties, and the schedule recalls those scenes. */
export function dependsOnProperties(phase: SettingPhase): boolean {
  return phase === 'scene' || phase === 'schedule';
}
