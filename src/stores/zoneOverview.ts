import { z } from 'zod';

import type { LocalValues } from '../storage/LocalValues';

const OVERVIEW_KEY = 'overview';

const zoneOverviewSchema = z.object({
  /** One entry per group; null where no light has reported. */
  groupLights: z.array(z.object({ level: z.number(), cctK: z.number().nullable() }).nullable()),
  attentionCount: z.int(),
  manualGroupIds: z.array(z.string()),
});

/** The last known state of a zone, which the Zone list shows while the zone is closed. */
export type ZoneOverview = z.infer<typeof zoneOverviewSchema>;

const EMPTY_OVERVIEW: ZoneOverview = { groupLights: [], attentionCount: 0, manualGroupIds: [] };

export function readZoneOverview(local: LocalValues): ZoneOverview {
  return local.get(OVERVIEW_KEY, zoneOverviewSchema) ?? EMPTY_OVERVIEW;
}

export function writeZoneOverview(local: LocalValues, overview: ZoneOverview): void {
  local.set(OVERVIEW_KEY, overview);
}
