import { KEYPAD_BUTTONS } from '../../dev/scenarios/classroom';
import { commissionSite } from '../../dev/scenarios/commissionSite';
import { planClassroom, planSchool } from '../../dev/scenarios/school';
import type { SimulatedMesh } from '../fakes/mesh/SimulatedMesh';
import type { VirtualClock } from '../fakes/VirtualClock';
import { getTimeMs, MINUTE_MS } from '../support/testRoom';
import { createTestSite } from '../support/testSite';

export const [MONDAY, TUESDAY, SATURDAY] = [0, 1, 5];
/** Long enough for the fades and the window row's regulator. */
export const SETTLING_MINUTES = 2;

/** The dev site's school with one light a row. The last classroom has its own timeout. */
export async function commissionSchool(roomNumbers = [101, 102]) {
  const site = createTestSite({ transport: 'ble' });
  const phone = site.createPhone();
  phone.system.timeZone = 'UTC';
  const plan = planSchool({
    sides: [roomNumbers.map((number) => planClassroom(number, { columnCount: 1 })), []],
    corridorLightCount: 1,
    outdoorLightCount: 1,
  });
  const building = { mesh: site.mesh, air: undefined };
  const session = await site.clock.resolvePromise(commissionSite(phone, building, plan, () => {}));
  for (const room of site.mesh.rooms) {
    room.setOccupied(false);
    room.setDaylight(0);
  }
  return { site, phone, session };
}

/** "Room 102" has all that it has from the profile. Its levels are listed from the windows inwards. */
export function observeSchool(mesh: SimulatedMesh, clock: VirtualClock) {
  const room = mesh.getRoom('Room 102');
  const advanceMinutes = (minutes: number) => clock.advanceTime(minutes * MINUTE_MS);
  async function pressButton(name: keyof typeof KEYPAD_BUTTONS, pressedRoom = room) {
    pressedRoom.nodes.at(-1).pressButton(KEYPAD_BUTTONS[name]);
    await advanceMinutes(SETTLING_MINUTES);
  }
  return {
    mesh,
    room,
    advanceMinutes,
    pressButton,
    advanceTo: (dayIndex: number, time: string) =>
      clock.advanceTime(getTimeMs(dayIndex, time) - clock.getTimeMs()),
    getLevels: (name = room.name) =>
      mesh
        .getRoom(name)
        .nodes.filter((node) => node.isLight)
        .map((node) => node.getLight().level),
    /** Someone walks in, presses On and stays. */
    async enterRoom(enteredRoom = room) {
      enteredRoom.setOccupied(true);
      await pressButton('on', enteredRoom);
    },
    async cutPower(nodes = mesh.nodes) {
      for (const node of nodes) node.cutPower();
      await advanceMinutes(1);
      for (const node of nodes) node.restorePower();
      await advanceMinutes(SETTLING_MINUTES);
    },
  };
}
