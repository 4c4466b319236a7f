import type { NodeKind } from '../../fakes/mesh/nodeKinds';
import { createCommissionedGroup } from '../../support/commissionedGroup';
import { waitForTuning } from '../../support/tunedFloor';

/** A group of one working fixture and the `node` under test. Its functions follow a `restartApp`. */
export async function createCheckedRoom(
  kind: NodeKind = 'fixture',
  transport: 'fake' | 'ble' = 'fake',
) {
  const { site, nodes, groupId, deviceIds, ...group } = await createCommissionedGroup(
    ['fixture', kind],
    { transport },
  );
  const deviceId = deviceIds[1];
  let { phone } = group;
  await waitForTuning({ site, phone });
  const listFindings = () => phone.session.diagnostics.listFindings(deviceId);
  return {
    site,
    clock: site.clock,
    node: nodes[1],
    groupId,
    deviceId,
    getPhone: () => phone,
    getSession: () => phone.session,
    listFindings,
    async checkZone(depth?: 'quick' | 'full') {
      await site.clock.resolvePromise(phone.session.deviceCheck.checkZone(depth));
      await site.clock.advanceTime(0);
      return listFindings();
    },
    /** The new app has not connected yet. */
    restartApp() {
      const { zoneId } = phone.session;
      phone = phone.restart();
      phone.app.openZone(zoneId);
    },
  };
}
