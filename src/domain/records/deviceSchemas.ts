// The records of nodes and devices. Import them from `./schemas`.
import { z } from 'zod';

import { nameSchema } from '../names';
import {
  buttonActionSchema,
  elementIndexSchema,
  hex16Schema,
  idSchema,
  timestampSchema,
  uint16Schema,
  unicastAddressSchema,
} from './fieldSchemas';

export const deviceTypeSchema = z.enum([
  'fixture',
  'ceilingSensor',
  'batteryCeilingSensor',
  'wallSwitch',
  'pirWallSwitch',
  'kineticSwitch',
  'bridge',
  'unsupported',
]);

const compositionSchema = z.object({
  companyId: uint16Schema,
  productId: uint16Schema,
  versionId: uint16Schema,
  replayListSize: uint16Schema,
  features: z.object({
    relay: z.boolean(),
    proxy: z.boolean(),
    friend: z.boolean(),
    lowPower: z.boolean(),
  }),
  elements: z
    .array(
      z.object({
        sigModelIds: z.array(uint16Schema),
        vendorModelIds: z.array(z.int().min(0).max(0xffffffff)),
      }),
    )
    .min(1)
    .max(255),
  profiles: z
    .array(z.object({ profileId: uint16Schema, elementIndexes: z.array(z.int().min(0).max(255)) }))
    .optional(),
});

/** Where one firmware differs from another. */
const firmwareProfileSchema = z.object({
  /** A direct command or a recall stops the controller's timeout, while LC Mode stays 1. */
  stopsTimeoutOnCommand: z.boolean(),
  /** Motion switches the light on although Occupancy Mode is 0. */
  ignoresOccupancyMode: z.boolean(),
  /** The controller never leaves a fade state that changes no level, and motion does not restart Run. */
  stallsWithoutLevelChange: z.boolean(),
  /** A report of 0% motion from any sensor is an off command. */
  switchesOffAtZeroMotion: z.boolean(),
  /** The controller reads Motion Sensed only in format B of marshalled sensor data. */
  readsOnlyFormatB: z.boolean(),
  /** The node's sensor reports Motion Sensed in format B. */
  sendsFormatB: z.boolean(),
  /** The node drops a status that it publishes to its own unicast address. */
  dropsOwnStatus: z.boolean(),
  /** The controller follows lux reports. Some firmware only stores the regulator's properties. */
  hasRegulator: z.boolean(),
  /** The Light CTL Server drops CTL Set, so level and colour temperature need a message each. */
  ignoresCtlSet: z.boolean(),
  /** A light's CTL, Lightness, OnOff and Level Servers have one subscription list. */
  sharesSubscriptions: z.boolean(),
  /** Time Zone Set changes the offset at once, so the node cannot follow daylight saving by itself. */
  appliesZoneChangeAtOnce: z.boolean(),
  /** Every scheduler entry acts on the node's first output, whichever element holds it. */
  schedulesFirstOutputOnly: z.boolean(),
  /** A full replay list does not make the node ignore a new source. */
  acceptsEverySource: z.boolean(),
  /** Addresses per subscription list; null when unknown. */
  subscriptionCapacity: z.int().min(0).nullable(),
});

const lightnessRangeSchema = z.object({
  minLightness: uint16Schema.min(1),
  maxLightness: uint16Schema.min(1),
});

/** What is provisioned. Each provisioning creates a new `id`, so no merge can overwrite a device key. */
export const nodeSchema = z.object({
  id: idSchema,
  /** The device UUID. */
  macOrUuid: hex16Schema,
  /** Absent for a node of format 1 or 2. Read it through `getShortId`. */
  shortId: z
    .string()
    .regex(/^[0-9A-F]{4}$/)
    .optional(),
  unicastAddress: unicastAddressSchema,
  elementCount: z.int().min(1).max(255),
  deviceKey: hex16Schema,
  /** Null until it has been read. */
  composition: compositionSchema.nullable(),
  firmware: z.string().max(64),
  /** What the node has been seen to do. Read it through `getFirmwareProfile`. */
  observedProfile: firmwareProfileSchema.partial().optional(),
  /** The Light Lightness Range before any trim. Absent until it has been read. */
  factoryRange: lightnessRangeSchema.optional(),
  state: z.enum(['discovered', 'provisioning', 'verifying', 'active', 'failed', 'removing']),
  /** False for a node from another app's database: no setting is sent until the user takes it over. */
  isManaged: z.boolean(),
  /** From another app's database. Composition data says only that the feature is supported. */
  isLowPowerDisabled: z.boolean().optional(),
  /** Set by a merge when an older node has the same address. This one must be added again. */
  hasAddressConflict: z.boolean().optional(),
  /** The node took the place of another one, of the same or of other hardware. */
  isSuccessor: z.boolean().optional(),
  /** How many other source addresses of phones the zone had when the node was added. Absent up to format 3. */
  earlierPhoneCount: z.int().min(0).optional(),
  /** The elements that addressed the node and no longer do. Each keeps its replay list entry. */
  formerSources: z.array(unicastAddressSchema).optional(),
  /** The light is to be reset and added again. Until then, its sensor reports only to itself. */
  needsRenewal: z.boolean().optional(),
  /** Of a deleted node whose devices the hardware with `successorUuid` has replaced. */
  replacement: z.object({ successorUuid: hex16Schema, isReset: z.boolean() }).optional(),
});

/** Derived, so that two phones that find a node's second output create one record. */
export function getDeviceId(nodeId: string, outputIndex: number): string {
  return outputIndex === 0 ? nodeId : `${nodeId}:${outputIndex}`;
}

/** Derived, so that two phones that scan one switch create one record. */
export function getKineticSwitchId(switchAddress: string): string {
  return `enocean-${switchAddress}`;
}

/** The `outputIndex` of a kinetic switch, which is no part of its node. */
export const NO_OUTPUT_INDEX = -1;

/** What the user names and puts in a group: a node, one output of a node, or a kinetic switch. */
const deviceFieldsSchema = z.object({
  id: idSchema,
  nodeId: idSchema,
  /** 0 for the primary device, which also holds the settings of the node as a whole. */
  outputIndex: elementIndexSchema.or(z.literal(NO_OUTPUT_INDEX)),
  /** The elements of the node that belong to this device. */
  elementIndexes: z.array(elementIndexSchema),
  /** What each Sensor Server measures, from its descriptors. */
  sensors: z.array(z.object({ elementIndex: z.int().min(0), kind: z.enum(['motion', 'lux']) })),
  /** Chooses the icon and the word. A guess from the advertised name until the composition is read. */
  type: deviceTypeSchema,
  name: nameSchema,
  /** Of an EnOcean switch, whose presses the node's proxy model number `proxyIndex` publishes. */
  kinetic: z
    .object({
      address: z.string().regex(/^[0-9a-f]{12}$/),
      key: hex16Schema,
      proxyIndex: elementIndexSchema,
    })
    .optional(),
  /** The first group sets the device's sensor behaviour. */
  groupIds: z.array(idSchema),
  /** The bindings that the device had to a group that it has left. Its next group gets them. */
  detachedButtons: z
    .array(
      z.object({
        button: z.int().min(1),
        action: buttonActionSchema,
        isDefault: z.literal(true).optional(),
      }),
    )
    .optional(),
  switchMode: z.boolean(),
  disableMotion: z.boolean(),
  createdAt: timestampSchema,
});

export const deviceSchema = deviceFieldsSchema.refine(
  ({ id, nodeId, outputIndex, kinetic }) =>
    outputIndex === NO_OUTPUT_INDEX
      ? kinetic !== undefined && id === getKineticSwitchId(kinetic.address)
      : kinetic === undefined && id === getDeviceId(nodeId, outputIndex),
  { path: ['id'], error: 'must follow from nodeId and outputIndex, or from kinetic.address' },
);

export type DeviceType = z.infer<typeof deviceTypeSchema>;
export type NodeRecord = z.infer<typeof nodeSchema>;
export type DeviceRecord = z.infer<typeof deviceSchema>;
export type Device = DeviceRecord & { node: NodeRecord };
export type KineticSwitch = Device & Required<Pick<DeviceRecord, 'kinetic'>>;
export type LightnessRange = z.infer<typeof lightnessRangeSchema>;
export type FirmwareProfile = z.infer<typeof firmwareProfileSchema>;
