import { screen } from '@testing-library/react-native';
import { getZonePath } from '../../src/screens/common/useZonePath';
import { renderApp } from '../support/renderApp';
import { createTestSite, findDevice, TRANSPORT_KINDS } from '../support/testSite';

/** On the track from 2700 to 6500 K, whose thumb travels from x = 24 to x = 376. */
const X_AT_3000_K = 52;

describe.each(TRANSPORT_KINDS)('over the %s transport', (transport) => {
  it('acceptance 1: a fresh install shows the empty Zone list, and creates a "My Lights" zone', async () => {
    const site = createTestSite({ transport });
    const user = await renderApp(site, site.createPhone());
    expect(screen.getByText('No zones yet')).toBeOnTheScreen();

    await user.press('Create zone');
    await user.press('Create');
    await user.press('Back');

    expect(screen.getByRole('button', { name: /^My Lights, 0 devices/ })).toBeOnTheScreen();
  });

  it('acceptance 5: dragging to 3000 K sends LIGHT_CTL_SET with cctK 3000 to the group address', async () => {
    const site = createTestSite({ transport });
    const phone = site.createPhoneWithZone();
    const fixtures = site.mesh.addNodes('fixture', 2);
    const groupId = await site.commissionGroup(phone, 'Office', fixtures);
    const receiveSpy = jest.spyOn(fixtures[0], 'receive');
    const user = await renderApp(site, phone, getZonePath(phone.session.zoneId, 'groups', groupId));

    await user.press(/^Colour, /);
    await user.dragSlider('Colour temperature', [200, 120, X_AT_3000_K]);
    await user.advanceTime(2000);

    expect(receiveSpy).toHaveBeenCalledWith(
      expect.objectContaining({
        dst: phone.session.data.groups.get(groupId)?.groupAddress,
        message: expect.objectContaining({
          opcode: 'LIGHT_CTL_SET',
          params: expect.objectContaining({ cctK: 3000 }),
        }),
      }),
    );
    expect(fixtures.map((fixture) => fixture.getLight().cctK)).toEqual([3000, 3000]);
  });

  it('acceptance 7: changing the group timeout leaves a light’s disableMotion true', async () => {
    const site = createTestSite({ transport });
    const phone = site.createPhoneWithZone();
    const [doorLight, deskLight] = site.mesh.addNodes('fixture', 2);
    const groupId = await site.commissionGroup(phone, 'Office', [doorLight, deskLight]);
    phone.session.devices.setDisableMotion(findDevice(phone, doorLight).id, true);
    await site.waitForSync(phone);
    const user = await renderApp(site, phone, getZonePath(phone.session.zoneId, 'groups', groupId));

    await user.press(/^Sensor settings/);
    await user.typeText('Timeout', '5 min');
    await user.press('Save');
    await user.waitForText('Saved in 2 lights');

    expect(doorLight.output.state.lc.properties.runTimeMs).toBe(5 * 60_000);
    expect(findDevice(phone, doorLight).disableMotion).toBe(true);
    expect(doorLight.getLight().isOccupancyModeOn).toBe(false);
  });
});
