import { parseSettingKey } from '../../domain/settingKeys';
import type { Unsubscribe } from '../../runtime/Emitter';
import type { ZoneContext } from '../zoneContext';
import type { LightingEngines } from './engines';
import { CAPTURED_CCT_KEY, parseSceneState, SCENE_KIND_NAME } from './sceneSetting';

/**
 * A hidden scene without a colour temperature of its own holds the one that the light had when it
 * was stored. When the user returns a light to automatic control with another, such scenes are stored
 * again, so that the next timer or nightly return does not undo the user's choice.
 */
export function followManualCct(
  { statuses }: ZoneContext,
  { sync, live, lights }: LightingEngines,
): Unsubscribe {
  const refreshScenes = (deviceId: string): void => {
    const capturedCctK = statuses.get(deviceId).confirmed[CAPTURED_CCT_KEY];
    const { cctK } = live.getDevice(deviceId);
    if (capturedCctK === undefined || cctK === null || cctK === capturedCctK) return;
    const plan = sync.getPlan(deviceId);
    if (!plan) return;
    const keys = [...plan.settings]
      .filter(([key]) => parseSettingKey(key).kindName === SCENE_KIND_NAME)
      .filter(([, value]) => parseSceneState(value, plan).cctK === null)
      .map(([key]) => key);
    sync.invalidate(deviceId, keys);
  };

  return lights.onCommandConfirmed(({ target, command }) => {
    if (command.type !== 'automatic') return;
    const devices = target.type === 'group' ? live.getMembers(target.id) : [target];
    for (const { id } of devices) refreshScenes(id);
  });
}
