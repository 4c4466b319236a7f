import type { PlannedLink } from '../clients/deviceLink';
import { lcClient } from '../clients/lcClient';
import { recordObservation } from '../clients/observedProfile';
import { reachesLevelInDarkness } from './checkRegulator';

/**
 * Records whether a light that runs by light sensor has a regulator. Its Standby has a lightness of 0, so
 * only a regulator lights it there. Nothing is written, and the sensor's next report darkens it again.
 * Records nothing outside Standby, as after an off timer or a command.
 */
export async function checkPhotocellLight(link: PlannedLink, signal: AbortSignal): Promise<void> {
  if (!(await readIsInStandby(link))) return;
  const hasRegulator = await reachesLevelInDarkness(link, 1, signal);
  if (await readIsInStandby(link)) recordObservation(link, { hasRegulator });
}

async function readIsInStandby(link: PlannedLink): Promise<boolean> {
  return (await lcClient.getMode(link)) && !(await lcClient.getOnOff(link));
}
