import { listGroupLights } from '../../domain/planning/lightProfiles';
import type { Device } from '../../domain/records/schemas';
import { getLastKnownSettings } from '../../domain/settings/settingState';
import { MeshError } from '../../mesh/errors';
import type { LightingEngines } from '../lights/engines';
import type { ZoneContext } from '../zoneContext';

const TRIM = { kind: 'trim' } as const;

/**
 * `analyzeReadings` assumes the planned high-end trim, and reserving a light pauses its sync. So this
 * resolves once the group's lights that lack that trim have been synced. Rejects when `signal` aborts.
 */
export async function waitForTrims(
  { statuses }: ZoneContext,
  { sync, live }: LightingEngines,
  groupId: string,
  signal: AbortSignal,
): Promise<void> {
  const lacksTrim = ({ id }: Device): boolean =>
    getLastKnownSettings(statuses.get(id).settings).getValue(TRIM) !==
    sync.getPlan(id)?.getValue(TRIM);
  const lights = listGroupLights(live.getIndex(), [groupId]).filter(lacksTrim);
  if (lights.length === 0 || signal.aborted) return;
  await new Promise((resolve, reject) => {
    signal.addEventListener('abort', () =>
      reject(new MeshError('cancelled', 'Calibration was cancelled')),
    );
    sync.waitForDevices(lights.map(({ id }) => id)).then(resolve, reject);
  });
}
