import { z } from 'zod';

import { ModelId } from '../../mesh/models';
import { USE_DEFAULT_TTL } from '../../mesh/tables/configuration';

// The parts of the Mesh Configuration Database that the import reads. It accepts version 1.0.1,
// and the 1.0.0 drafts that apps wrote before it.

const LABEL_UUID_DIGITS = 32;

const hex16BitSchema = z
  .string()
  .regex(/^[0-9a-f]{4}$/i, 'must be 4 hex digits')
  .transform((text) => parseInt(text, 16));
const keySchema = z
  .string()
  .regex(/^[0-9a-f]{32}$/i, 'must be 32 hex digits')
  .toLowerCase();
const uuidSchema = z
  .string()
  .transform((text) => text.replaceAll('-', ''))
  .pipe(keySchema);
const keyIndexSchema = z.int().min(0).max(0xfff);
const unicastAddressSchema = hex16BitSchema.pipe(z.int().min(1).max(0x7fff));
/** Null stands for a Label UUID, which is a virtual address. */
const addressSchema = z
  .string()
  .regex(/^([0-9a-f]{4}|[0-9a-f]{32})$/i, 'must be 4 or 32 hex digits')
  .transform((text) => (text.length === LABEL_UUID_DIGITS ? null : parseInt(text, 16)));
const rangeSchema = z
  .object({ lowAddress: hex16BitSchema, highAddress: hex16BitSchema })
  .transform(({ lowAddress, highAddress }) => ({ first: lowAddress, last: highAddress }));
const keyReferencesSchema = z.array(
  z.object({ index: keyIndexSchema }).transform(({ index }) => index),
);
/** 0 is disabled, 1 enabled and 2 unsupported. */
const featureSchema = z.int().min(0).max(2).optional();

const periodMsSchema = z.union([
  z.number().min(0),
  z
    .object({ numberOfSteps: z.int().min(0), resolution: z.int().min(0) })
    .transform((period) => period.numberOfSteps * period.resolution),
]);

const modelSchema = z.object({
  modelId: z.string().regex(/^([0-9a-f]{4}){1,2}$/i, 'must be 4 or 8 hex digits'),
  bind: z.array(keyIndexSchema).default([]),
  subscribe: z.array(addressSchema).default([]),
  publish: z
    .object({
      address: addressSchema,
      index: keyIndexSchema,
      ttl: z.int().min(0).max(0xff).catch(USE_DEFAULT_TTL),
      period: periodMsSchema.default(0),
    })
    .nullish(),
});

export const cdbNodeSchema = z.object({
  UUID: uuidSchema,
  name: z.string().nullish(),
  unicastAddress: unicastAddressSchema,
  /** A partial export may leave it out. */
  deviceKey: keySchema.nullish(),
  cid: hex16BitSchema.nullish(),
  pid: hex16BitSchema.nullish(),
  vid: hex16BitSchema.nullish(),
  crpl: hex16BitSchema.nullish(),
  features: z
    .object({
      relay: featureSchema,
      proxy: featureSchema,
      friend: featureSchema,
      lowPower: featureSchema,
    })
    .nullish(),
  netKeys: keyReferencesSchema,
  appKeys: keyReferencesSchema.default([]),
  elements: z.array(z.object({ models: z.array(modelSchema) })).max(255),
  excluded: z.boolean().optional(),
  blacklisted: z.boolean().optional(),
});

const netKeySchema = z.object({
  name: z.string().nullish(),
  index: keyIndexSchema,
  key: keySchema,
  oldKey: keySchema.nullish(),
  phase: z.int().min(0).max(2).default(0),
});

const appKeySchema = netKeySchema.omit({ phase: true }).extend({ boundNetKey: keyIndexSchema });

export const cdbSchema = z.object({
  meshName: z.string().nullish(),
  netKeys: z.array(netKeySchema).min(1),
  appKeys: z.array(appKeySchema),
  provisioners: z.array(
    z.object({
      UUID: uuidSchema,
      allocatedUnicastRange: z.array(rangeSchema).default([]),
      allocatedGroupRange: z.array(rangeSchema).default([]),
    }),
  ),
  /** Parsed one at a time with `cdbNodeSchema`. */
  nodes: z.array(z.unknown()),
  groups: z
    .array(
      z.object({
        name: z.string().nullish(),
        address: addressSchema,
        parentAddress: addressSchema.nullish(),
      }),
    )
    .default([]),
  scenes: z
    .array(
      z.object({
        name: z.string().nullish(),
        number: hex16BitSchema.optional(),
        scene: hex16BitSchema.optional(),
      }),
    )
    .default([]),
  networkExclusions: z
    .array(
      z.object({
        ivIndex: z.int().min(0).max(0xffffffff),
        addresses: z.array(unicastAddressSchema),
      }),
    )
    .default([]),
});

export type Cdb = z.infer<typeof cdbSchema>;
export type CdbNode = z.infer<typeof cdbNodeSchema>;

/** The models through which a group address switches or dims an output. */
export const OUTPUT_MODEL_IDS: number[] = [
  ModelId.onOffServer,
  ModelId.lightnessServer,
  ModelId.ctlServer,
  ModelId.lcServer,
];

/** A group's other two addresses are exported as its child groups, named with these suffixes. */
export const CHILD_GROUP_SUFFIXES = {
  controlAddress: ' (control)',
  sensorAddress: ' (sensors)',
} as const;
