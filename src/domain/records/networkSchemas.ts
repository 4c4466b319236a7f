// The records of network tuning. Import them from `./schemas`.
import { z } from 'zod';

import { idSchema, unicastAddressSchema } from './fieldSchemas';

/** How many of a measurement's four Heartbeats arrived: 0, 1, 2 or 3, and all. */
export const LinkQuality = { none: 0, poor: 1, weak: 2, strong: 3 } as const;

const addressKeySchema = z.string().regex(/^[1-9]\d{0,4}$/);
const ttlSchema = z.int().min(2).max(127);

/** What has been measured at one node. `id` is the node's. */
export const nodeSurveySchema = z.object({
  id: idSchema,
  /** By the primary address of each node whose Heartbeats it has counted. */
  linkQualities: z.record(addressKeySchema, z.int().min(LinkQuality.none).max(LinkQuality.strong)),
  /** Set once the node has been chosen as a relay. It stays one, which keeps the choice stable. */
  isRelay: z.boolean(),
  /** How often disabling relays has made the node unreachable. */
  cutOffCount: z.int().min(0),
});

/** The TTLs with which publications reach one group's lights. `id` is the group's. */
export const groupTtlsSchema = z.object({
  id: idSchema,
  /** The nodes that `ttls` reach. They do not apply to a group that has another light. */
  listenerAddresses: z.array(unicastAddressSchema),
  /** By the primary address of each mains-powered publisher. */
  ttls: z.record(addressKeySchema, ttlSchema),
  /** The same for battery devices. These also apply while a new light is measured, since a change needs them woken. */
  batteryTtls: z.record(addressKeySchema, ttlSchema).default({}),
});

export const TUNING_ID = 'zone';

/** The zone's one record of its relays and Default TTL, as derived from the surveys. */
export const tuningSchema = z.object({
  id: z.literal(TUNING_ID),
  defaultTtl: ttlSchema,
  nonRelayAddresses: z.array(unicastAddressSchema),
  /** Those of `nonRelayAddresses` without which the zone has not yet been shown to be reachable. */
  unverifiedAddresses: z.array(unicastAddressSchema),
  /** The nodes for which a survey has found no link to a relay, although no relay was disabled. */
  unreachableAddresses: z.array(unicastAddressSchema),
});

export type NodeSurvey = z.infer<typeof nodeSurveySchema>;
export type GroupTtls = z.infer<typeof groupTtlsSchema>;
export type Tuning = z.infer<typeof tuningSchema>;
