// What the user actions share.
import type { Device, SensorSettings } from '../../src/domain/records/schemas';
import type { SoakPhone } from './SoakPhone';
import type { SoakSite } from './SoakSite';

/** Does nothing when the phone's zone offers no target for it. */
export type UserAction = (site: SoakSite, phone: SoakPhone) => void;

export function formatDevice({ name, node }: Device): string {
  return `${name} @${node.unicastAddress}`;
}

export function listDevices({ session }: SoakPhone): Device[] {
  return [...session.data.devices.values()];
}

export function drawName(site: SoakSite, prefix: string): string {
  return `${prefix} ${site.random.getInteger(1, 5)}`;
}

export function drawLight(site: SoakSite): { level: number; cctK: number } {
  return { level: site.pick([20, 50, 80, 100]), cctK: site.pick([2700, 4000, 6500]) };
}

/** One edit of the sensor form. `undefined` clears an optional setting. */
export function drawSettings(site: SoakSite): Partial<SensorSettings> {
  const afterHours = { turnOnLevel: site.pick([40, 50]), occupancyTimeoutS: 120 };
  const duskToDawn = {
    method: site.pick(['sun', 'lightSensor'] as const),
    nightLevel: 50,
    hasMotionBoost: site.drawBoolean(),
  };
  return site.pick<Partial<SensorSettings>>([
    { mode: site.pick(['unified', 'independent'] as const) },
    { turnOnMode: site.pick(['automatic', 'manual'] as const) },
    { turnOnLevel: site.pick([50, 70, 100]) },
    { occupancyTimeoutS: site.pick([60, 300, 900]) },
    { dimmedLevel: site.pick([20, 40]), dimmedDurationS: site.pick([0, 60]) },
    { vacancyLevel: site.pick([0, 10]) },
    { highEndTrim: site.pick([80, 100]) },
    { lowEndTrim: site.pick([undefined, 4, 10]) },
    { fadeOnS: site.pick([undefined, 0, 2]), fadeOffS: site.pick([undefined, 5]) },
    { powerUp: site.pick([undefined, 'restore', 'on', 'off'] as const) },
    { afterHours: site.pick([undefined, afterHours, afterHours]) },
    { duskToDawn: site.pick([undefined, duskToDawn]) },
  ]);
}
