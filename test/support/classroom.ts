import type { RoomType } from '../../src/domain/records/schemas';
import type { NodeKind } from '../fakes/mesh/nodeKinds';
import type { SimulatedNode } from '../fakes/mesh/SimulatedNode';
import { VirtualClock } from '../fakes/VirtualClock';
import { MINUTE_MS, TIMEOUT_S } from './testRoom';
import { createTestSite, findDevice, type TestSiteOptions } from './testSite';

const ROW_NAMES = ['Window row', 'Middle', 'Teaching wall'];
const ROW_SPACING_M = 2.5;
const TELINK = { firmware: 'telink', companyId: 0x0211 } as const;

interface ClassroomOptions {
  transport?: TestSiteOptions['transport'];
  /** The lights of each row, from the window inwards. A `twoElementFixture` has Telink's firmware. */
  rowKinds?: NodeKind[][];
  /** Sensors and switches, which are beside the window row. */
  otherKinds?: NodeKind[];
  roomType?: RoomType;
}

/** A synced room, "Room 104", with a row for each item of `rowKinds`. */
export async function createClassroom({
  transport = 'ble',
  rowKinds = ROW_NAMES.map(() => ['fixture', 'fixture']),
  otherKinds = [],
  roomType,
}: ClassroomOptions = {}) {
  const clock = new VirtualClock();
  const site = createTestSite({ transport, clock });
  const phone = site.createPhoneWithZone();
  const { session } = phone;
  const addNode = (kind: NodeKind, rowIndex: number) =>
    site.mesh.addNode(kind, {
      ...(kind === 'twoElementFixture' && TELINK),
      room: 'Room 104',
      windowDistanceM: 1 + rowIndex * ROW_SPACING_M,
    });
  const rowLights = rowKinds.map((kinds, index) => kinds.map((kind) => addNode(kind, index)));
  const otherNodes = otherKinds.map((kind) => addNode(kind, 0));
  const roomId = session.groups.create('Room 104', roomType);
  session.groups.updateSensorSettings(roomId, { occupancyTimeoutS: TIMEOUT_S });
  await site.addDevices(phone, [...rowLights.flat(), ...otherNodes], roomId);

  const getDeviceId = (node: SimulatedNode) => findDevice(phone, node).id;
  const rowIds = rowLights.map((lights, index) => {
    const rowId = session.rows.create(roomId, ROW_NAMES[index] ?? `Row ${index + 1}`);
    session.rows.moveLights(lights.map(getDeviceId), rowId);
    return rowId;
  });
  await site.waitForSync(phone);
  const room = site.mesh.getRoom('Room 104');

  return {
    site,
    clock,
    phone,
    session,
    room,
    roomId,
    rowIds,
    rowLights,
    otherNodes,
    getDeviceId,
    /** The level of each row's first light. */
    getRowLevels: () => rowLights.map(([light]) => light?.getLight().level),
    disconnectPhone: () => site.disconnectPhone(phone),

    /** Calibrates the rows of these indexes in one run. Returns the finished run. */
    async calibrateRows(rowIndexes: number[]) {
      const calibratedIds = rowIds.filter((_, index) => rowIndexes.includes(index));
      await clock.resolvePromise(session.calibration.startRows(roomId, calibratedIds));
      const { run } = session.calibration;
      if (run?.status === 'failed') throw new Error(`Calibration failed with cause=${run.cause}`);
      session.calibration.accept();
      await site.waitForSync(phone);
      return run;
    },

    /** Someone walks in and stays. Resolves once the regulators have settled. */
    async occupy() {
      room.setOccupied(true);
      await clock.advanceTime(4 * MINUTE_MS);
    },
  };
}
