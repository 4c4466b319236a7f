import { z } from 'zod';

import { ON_POWER_UP_STATES } from '../../mesh/tables/generic';
import { LC_PROPERTY_IDS, type LcProperty } from '../../mesh/tables/lighting';
import { TIME_ROLES } from '../../mesh/tables/sceneAndTime';
import { BUTTON_ACTIONS } from '../../mesh/tables/vendor';
import { listActionFields } from '../programs/mergePrograms';

const addressSchema = z.int().min(0).max(0xffff);
const modelFields = { elementAddress: addressSchema, modelId: z.int().min(0).max(0xffffffff) };
const lcPropertySchema = z.enum(Object.keys(LC_PROPERTY_IDS) as LcProperty[]);

/** What Scene Store captures of a controller, and Scene Recall restores. */
const controllerSettingsSchema = z.object({
  isOccupancyModeOn: z.boolean(),
  properties: z.partialRecord(lcPropertySchema, z.number()),
});

const sceneValueSchema = z.object({
  /**
   * `standby` is off, at the vacancy level. `darkStandby` has a Standby level of 0 until a lit scene
   * is recalled. `disabled` is level 0 with LC Mode off.
   */
  mode: z.enum(['on', 'standby', 'darkStandby', 'disabled']),
  /** With a `controller`, 0 keeps its planned level, and likewise for `lux`. */
  level: z.number(),
  lux: z.number(),
  /** Null is the colour temperature that the light has when the scene is stored. */
  cctK: z.number().nullable(),
  /** Null for a light without sensor control. */
  controller: controllerSettingsSchema.nullable(),
});

function defineKind<Kind extends string, Fields extends z.ZodRawShape, Value extends z.ZodType>(
  kind: Kind,
  fields: Fields,
  value: Value,
): z.ZodObject<{ kind: z.ZodLiteral<Kind>; value: Value } & Fields> {
  return z.object({ kind: z.literal(kind), ...fields, value });
}

/** Each kind: the fields that tell its settings apart, and its value. */
const kindsSchema = z.discriminatedUnion('kind', [
  defineKind('appKey', {}, z.literal(true)),
  defineKind('defaultTtl', {}, z.int()),
  defineKind('feature', { feature: z.enum(['proxy', 'relay', 'friend']) }, z.boolean()),
  defineKind('binding', modelFields, z.boolean()),
  defineKind('subscription', { ...modelFields, address: addressSchema }, z.literal(true)),
  /** A `periodS` of 0 publishes on change only. */
  defineKind(
    'publication',
    modelFields,
    z.object({
      address: addressSchema,
      periodS: z.number(),
      ttl: z.int(),
      /** Set when the model publishes with an application key that is not the zone's. */
      usesOtherKey: z.literal(true).optional(),
    }),
  ),
  /** The maximum and the minimum of the Lightness Range. */
  defineKind('trim', {}, z.number()),
  defineKind('lowTrim', {}, z.number()),
  defineKind('powerUp', {}, z.enum(ON_POWER_UP_STATES)),
  defineKind('lcProperty', { property: lcPropertySchema }, z.number()),
  defineKind('occupancyMode', {}, z.boolean()),
  defineKind('lcMode', {}, z.boolean()),
  defineKind(
    'buttonAction',
    { button: z.int() },
    z.object({ action: z.enum(BUTTON_ACTIONS), sceneNumber: z.int() }),
  ),
  /** The key cannot be read back and is a secret, so a hash of it tells a corrected key from the old one. */
  defineKind(
    'kineticPairing',
    { elementAddress: addressSchema, switchAddress: z.string(), keyHash: z.string() },
    z.literal(true),
  ),
  defineKind('timeRole', {}, z.enum(TIME_ROLES)),
  defineKind('scene', { sceneNumber: z.int() }, sceneValueSchema),
  /** The whole action and no index, so that an entry is the same setting on every phone. */
  defineKind(
    'schedule',
    {
      secondOfDay: z.int(),
      weekdays: z.int(),
      months: z.int().optional(),
      dayOfMonth: z.int().optional(),
      action: z.enum(['on', 'off', 'recall']),
      sceneNumber: z.int(),
      fadeS: z.number(),
      /** Only for another app's entry that the action does not identify. It is never planned. */
      location: z.object({ elementAddress: addressSchema, index: z.int() }).optional(),
    },
    z.literal(true),
  ),
]);

export const settingSchema = z.compile(kindsSchema);

type AnySetting = z.infer<typeof kindsSchema>;
export type SettingKind = AnySetting['kind'];
export type Setting<Kind extends SettingKind = SettingKind> = Extract<AnySetting, { kind: Kind }>;
/** Which setting of a device is meant. */
export type SettingSubject<Kind extends SettingKind = SettingKind> = {
  [Each in Kind]: Omit<Setting<Each>, 'value'>;
}[Kind];
/** False stands for a setting that the device lacks. */
export type SettingValue<Kind extends SettingKind = SettingKind> = Setting<Kind>['value'] | false;
export type SceneValue = z.infer<typeof sceneValueSchema>;
export type ControllerSettings = z.infer<typeof controllerSettingsSchema>;
export type LcProperties = ControllerSettings['properties'];

export const settingSubjectSchema = z.union(
  kindsSchema.options.map((option) => (option as z.ZodObject).omit({ value: true })),
) as unknown as z.ZodType<SettingSubject>;
export const settingValueSchema: z.ZodType<SettingValue> = z.union([
  z.literal(false),
  ...kindsSchema.options.map(({ shape }) => shape.value),
]);

/** Equal for equal subjects. It is neither stored nor parsed, but its hash picks a schedule index. */
export function getSettingKey(subject: SettingSubject): string {
  switch (subject.kind) {
    case 'appKey':
    case 'defaultTtl':
    case 'trim':
    case 'lowTrim':
    case 'powerUp':
    case 'occupancyMode':
    case 'lcMode':
    case 'timeRole':
      return subject.kind;
    case 'feature':
      return `feature:${subject.feature}`;
    case 'binding':
    case 'publication':
      return `${subject.kind}:${subject.elementAddress}:${subject.modelId}`;
    case 'subscription':
      return `subscription:${subject.elementAddress}:${subject.modelId}:${subject.address}`;
    case 'lcProperty':
      return `lcProperty:${subject.property}`;
    case 'buttonAction':
      return `buttonAction:${subject.button}`;
    case 'kineticPairing':
      return `kineticPairing:${subject.elementAddress}:${subject.switchAddress}:${subject.keyHash}`;
    case 'scene':
      return `scene:${subject.sceneNumber}`;
    case 'schedule': {
      const { location } = subject;
      const locationFields = location ? [location.elementAddress, location.index] : [];
      return ['schedule', ...listActionFields(subject), ...locationFields].join(':');
    }
  }
}

export function listLcProperties(properties: LcProperties): [LcProperty, number][] {
  return Object.entries(properties) as [LcProperty, number][];
}
