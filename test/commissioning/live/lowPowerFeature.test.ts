import { isBatteryPowered } from '../../../src/domain/devices/capabilities';
import { createCommissionedGroup } from '../../support/commissionedGroup';
import { importAsCdb } from '../../support/fileTransfer';
import { takeOverDevices } from '../../support/takeOver';
import { findDevice } from '../../support/testSite';

/** Firmware that is built with every feature lists Low Power without ever using it. */
const nodeOptions = { features: { relay: true, proxy: true, friend: true, lowPower: true } };

describe('a mains device that lists the Low Power feature', () => {
  it('is read, as a light', async () => {
    const { site, phone, deviceIds } = await createCommissionedGroup(['onOffFixture'], {
      nodeOptions,
    });
    await site.clock.advanceTime(5000);
    expect(phone.session.live.getDevice(deviceIds[0]).level).not.toBeNull();
  });

  it('is not battery-powered, as a bridge that relays', async () => {
    const { site, phone } = await createCommissionedGroup(['fixture']);
    const bridge = site.mesh.addNode('bridge', nodeOptions);
    await site.addDevices(phone, [bridge]);
    expect(isBatteryPowered(findDevice(phone, bridge))).toBe(false);
  });

  it('is not battery-powered after a take-over, as a sensor whose database has state 0', async () => {
    const { site, phone } = await createCommissionedGroup(['fixture']);
    const sensor = site.mesh.addNode('ceilingSensor', nodeOptions);
    await site.addDevices(phone, [sensor]);
    const freshPhone = await importAsCdb(site, phone, (cdb) => {
      cdb.nodes.find(({ features }) => features?.lowPower === 1).features.lowPower = 0;
    });
    await takeOverDevices(site, freshPhone);
    expect(isBatteryPowered(findDevice(freshPhone, sensor))).toBe(false);
  });
});
