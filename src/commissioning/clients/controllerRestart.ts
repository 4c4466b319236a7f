import { getModelAddress } from '../../domain/devices/capabilities';
import type { HoldLevels } from '../../domain/planning/holdLevels';
import type { Device } from '../../domain/records/schemas';
import type { RequestMessage } from '../../mesh/messages';
import { ModelId } from '../../mesh/models';
import type { DeviceLink } from './deviceLink';
import { lcClient } from './lcClient';
import { lightClient } from './lightClient';
import { getCurrentDevice } from './observedProfile';

/** The shortest transition that a message can carry. */
const RESTART_TRANSITION_MS = 100;

/**
 * The messages that put a controller with `HoldLevels` under automatic control, from any state. It
 * ignores Light OnOff Set while it is stalled, so a direct command stops it first. A stopped controller
 * at its Standby level acts as one in Standby.
 */
export function listRestartMessages(
  light: Device,
  { restartLevel, standbyLevel }: Pick<HoldLevels, 'restartLevel' | 'standbyLevel'>,
  isOn: boolean,
): RequestMessage[] {
  const lcAddress = getModelAddress(light, ModelId.lcServer);
  return [
    lcClient.createModeSet(lcAddress, true),
    ...lightClient.listSets(light, { level: isOn ? restartLevel : standbyLevel, cctK: null }, 0),
    ...(isOn ? [lcClient.createOnOffSet(lcAddress, true, RESTART_TRANSITION_MS)] : []),
  ];
}

/** The last two reads tell `LiveState` that the controller runs again. */
export async function restartController(
  link: DeviceLink,
  levels: HoldLevels,
  isOn: boolean,
): Promise<void> {
  for (const message of listRestartMessages(getCurrentDevice(link), levels, isOn))
    await link.request(message);
  await lightClient.getOutput(link);
  await lcClient.getMode(link);
}
