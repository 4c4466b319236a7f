import type { Device } from '../../domain/records/schemas';
import { listLcProperties } from '../../domain/settings/setting';
import { hasMeshErrorCode } from '../../mesh/errors';
import { forEachConcurrently } from '../../runtime/concurrency';
import { createDeviceLink, type PlannedLink } from '../clients/deviceLink';
import { lcClient } from '../clients/lcClient';
import { CONCURRENT_READ_LIMIT } from '../live/StateReader';
import { dependsOnProperties } from '../sync/handlers/settingHandler';
import type { SyncEngine } from '../sync/SyncEngine';
import type { ZoneContext } from '../zoneContext';
import { restartTimeout } from './lightStage';
import { verifyMotionSettings } from './motionSettings';
import { getWalkTestTimesMs } from './walkTestTimes';

interface ShortenOptions {
  signal: AbortSignal;
  onLightReady(link: PlannedLink, isLit: boolean): void;
}

/**
 * Starts the short times in `lights`, whose sync the caller has paused, and returns those that failed.
 * The real times are stored as unknown first, so the sync engine writes them however the test ends.
 */
export async function shortenTimeouts(
  context: ZoneContext,
  sync: SyncEngine,
  lights: Device[],
  { signal, onLightReady }: ShortenOptions,
): Promise<Device[]> {
  const failedLights: Device[] = [];
  await forEachConcurrently(lights, CONCURRENT_READ_LIMIT, async (light) => {
    try {
      // The test should show the latest sensor settings, and need not wait for scenes.
      await sync
        .configureDevice(light.id, ({ phase }) => !signal.aborted && !dependsOnProperties(phase))
        .catch((error: unknown) => {
          if (!hasMeshErrorCode(error, 'refused')) throw error;
        });
      const plan = sync.getPlan(light.id);
      // The light may have left the room since the test started.
      if (!plan?.isAutomatic) return;
      const link = { ...createDeviceLink(context, light, { signal }), plan };
      await verifyMotionSettings(link);
      for (const [property, timeMs] of listLcProperties(getWalkTestTimesMs(plan))) {
        if (signal.aborted) return;
        if ((plan.getLcProperty(property) ?? 0) <= timeMs) continue;
        sync.invalidate(light.id, [{ kind: 'lcProperty', property }]);
        await lcClient.setProperties(link, { [property]: timeMs });
      }
      onLightReady(link, await restartTimeout(link));
    } catch (error) {
      failedLights.push(light);
      context.logger.warn('Timeout was not shortened', { id: light.id, error: String(error) });
    }
  });
  return failedLights;
}
