import { z } from 'zod';

import { USE_DEFAULT_TTL } from '../../mesh/tables/configuration';
import { deriveHex } from './hex';

// The parts of the Mesh Configuration Database that the import reads. It accepts version 1.0.1,
// and the 1.0.0 drafts that apps wrote before it. A field that can be inferred may be absent or null.

const LABEL_UUID_DIGITS = 32;
const MAX_ELEMENT_COUNT = 255;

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
const keyReferencesSchema = defineList(
  z.object({ index: keyIndexSchema }).transform(({ index }) => index),
);
export const FeatureState = { disabled: 0, enabled: 1, unsupported: 2 } as const;
const featureSchema = z.enum(FeatureState).nullish();

/** An absent list is empty. */
function defineList<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.preprocess((list) => list ?? [], z.array(itemSchema));
}

/** A list's only key has index 0, unless it names another. */
function inferKeyIndex(keys: unknown): unknown {
  if (!Array.isArray(keys) || keys.length !== 1) return keys;
  return [{ ...keys[0], index: keys[0]?.index ?? 0 }];
}

const periodMsSchema = z.union([
  z.number().min(0),
  z
    .object({ numberOfSteps: z.int().min(0), resolution: z.int().min(0) })
    .transform((period) => period.numberOfSteps * period.resolution),
]);

const modelSchema = z.object({
  modelId: z.string().regex(/^([0-9a-f]{4}){1,2}$/i, 'must be 4 or 8 hex digits'),
  bind: defineList(keyIndexSchema),
  subscribe: defineList(addressSchema),
  publish: z
    .object({
      address: addressSchema.nullish(),
      /** Without it, the model publishes with the first key that it is bound to. */
      index: keyIndexSchema.nullish(),
      ttl: z.int().min(0).max(0xff).catch(USE_DEFAULT_TTL),
      period: periodMsSchema.nullish(),
    })
    .nullish(),
});

/** An entry of a Häfele Connect Mesh file: the node itself, or the output at `meshAddress`. */
const vendorDeviceSchema = z.object({
  name: z.string().nullish(),
  meshAddress: z.int().nullish(),
  type: z.string().nullish(),
});

const nodeFieldsSchema = z.object({
  UUID: uuidSchema.nullish(),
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
  appKeys: keyReferencesSchema,
  elements: defineList(z.object({ models: defineList(modelSchema) })).refine(
    (elements) => elements.length <= MAX_ELEMENT_COUNT,
    `must be at most ${MAX_ELEMENT_COUNT}`,
  ),
  excluded: z.boolean().nullish(),
  blacklisted: z.boolean().nullish(),
  // These give only names, so a layout that the app does not know refuses no file.
  tos_node: z.object({ type: z.string() }).optional().catch(undefined),
  tos_devices: z.array(vendorDeviceSchema).catch([]),
});

export const cdbNodeSchema = nodeFieldsSchema.transform((node) => {
  const boundKeys = node.elements.flatMap(({ models }) => models.flatMap(({ bind }) => bind));
  return {
    ...node,
    UUID: node.UUID ?? deriveHex(`node:${node.unicastAddress}`),
    appKeys: node.appKeys.length > 0 ? node.appKeys : [...new Set(boundKeys)],
  };
});

const netKeySchema = z.object({
  name: z.string().nullish(),
  index: keyIndexSchema,
  key: keySchema,
  oldKey: keySchema.nullish(),
  phase: z.int().min(0).max(2).nullish(),
});

const appKeySchema = netKeySchema
  .omit({ phase: true })
  .extend({ boundNetKey: keyIndexSchema.nullish() });

export const cdbSchema = z.object({
  meshName: z.string().nullish(),
  netKeys: z.preprocess(inferKeyIndex, z.array(netKeySchema).min(1)),
  appKeys: z.preprocess(inferKeyIndex, defineList(appKeySchema)),
  provisioners: defineList(
    z.object({
      UUID: uuidSchema.nullish(),
      allocatedUnicastRange: defineList(rangeSchema),
      allocatedGroupRange: defineList(rangeSchema),
    }),
  ),
  /** Parsed one at a time with `cdbNodeSchema`. */
  nodes: z.array(z.unknown()),
  groups: defineList(
    z.object({
      name: z.string().nullish(),
      address: addressSchema,
      parentAddress: addressSchema.nullish(),
    }),
  ),
  scenes: defineList(
    z.object({
      name: z.string().nullish(),
      number: hex16BitSchema.nullish(),
      scene: hex16BitSchema.nullish(),
    }),
  ),
  networkExclusions: defineList(
    z.object({
      ivIndex: z.int().min(0).max(0xffffffff).nullish(),
      addresses: defineList(unicastAddressSchema),
    }),
  ),
});

export type Cdb = z.infer<typeof cdbSchema>;
export type CdbNode = z.infer<typeof cdbNodeSchema>;

/** A group's other two addresses are exported as its child groups, named with these suffixes. */
export const CHILD_GROUP_SUFFIXES = {
  controlAddress: ' (control)',
  sensorAddress: ' (sensors)',
} as const;
