import { EVERY_DAY } from '../../../src/domain/programs/localTime';
import { getZonePath } from '../../../src/screens/common/useZonePath';
import type { NodeKind } from '../../fakes/mesh/nodeKinds';
import { renderApp } from '../../support/renderApp';
import { createTestSite } from '../../support/testSite';

/** A group "Office" with one light of `kind`, at 60% and 3500 K, on a phone with a 12-hour clock. */
export async function createOffice(kind: NodeKind = 'oneElementFixture') {
  const site = createTestSite({ transport: 'fake' });
  const phone = site.createPhoneWithZone();
  phone.system.has24HourClock = false;
  const { session } = phone;
  const light = site.mesh.addNode(kind);
  const groupId = await site.commissionGroup(phone, 'Office', [light]);
  session.lights.setLevel({ type: 'group', id: groupId }, 60);
  session.lights.setCct({ type: 'group', id: groupId }, 3500);
  await site.clock.advanceTime(5000);

  const createScene = (name = 'Evening') =>
    session.scenes.create({ name, entries: [{ groupId, level: 20, cctK: 2700 }] });
  const createOffTimer = (time = '20:30') =>
    session.timers.create({
      time,
      weekdays: EVERY_DAY,
      groupIds: [groupId],
      action: 'off',
      enabled: true,
    });
  const openScreen = async (...segments: string[]) => {
    await site.waitForSync(phone);
    return renderApp(site, phone, getZonePath(session.zoneId, ...segments));
  };
  return { site, phone, session, light, groupId, createScene, createOffTimer, openScreen };
}
