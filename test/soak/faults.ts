import { createShortId } from '../../src/domain/devices/shortId';
import type { SoakPhone } from './SoakPhone';
import type { SoakSite } from './SoakSite';

type Fault = (site: SoakSite, phone: SoakPhone) => void;

export const LOSS_RATE = 0.2;
/** Every fault has started and ended this long after it was injected. */
export const MAX_FAULT_DURATION_MS = 25_000;
const MAX_START_DELAY_MS = 5000;

/** The delay lets a fault strike in the middle of the action that starts with it. */
function scheduleFault(site: SoakSite, name: string, start: () => void, end?: () => void): void {
  const { clock, random } = site;
  const startDelayMs = random.getInteger(0, MAX_START_DELAY_MS);
  clock.startTimer(startDelayMs, () => {
    site.record(`FAULT ${name}`);
    start();
  });
  if (!end) return;
  clock.startTimer(random.getInteger(startDelayMs + 1, MAX_FAULT_DURATION_MS), () => {
    site.record(`END OF ${name}`);
    end();
  });
}

const dropConnections: Fault = (site, phone) =>
  scheduleFault(site, `dropped connections of ${phone.name}`, () =>
    phone.run.central.dropConnections(),
  );

const cutPower: Fault = (site) => {
  const node = site.pick(site.mesh.nodes);
  if (!node) return;
  scheduleFault(
    site,
    `power cut of ${createShortId(node.uuid)}`,
    () => site.cutPower(node),
    () => node.restorePower(),
  );
};

const fillDisk: Fault = (site, phone) =>
  scheduleFault(
    site,
    `full disk of ${phone.name}`,
    () => (phone.isDiskFull = true),
    () => (phone.isDiskFull = false),
  );

/** Small counts hit the writes of the edit itself, and large ones those of its sync. */
const killAtWrite: Fault = (site, phone) => {
  phone.writeCountUntilKill = site.random.getInteger(1, site.pick([4, 16, 64]));
  site.record(`FAULT kill of ${phone.name} at write ${phone.writeCountUntilKill} from now`);
};

export const FAULTS: [Fault, ...Fault[]] = [dropConnections, cutPower, fillDisk, killAtWrite];
