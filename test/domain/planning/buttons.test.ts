import { ModelId } from '../../../src/mesh/models';
import { bindDimming } from '../../support/bindDimming';
import { createCommissionedGroup } from '../../support/commissionedGroup';
import { findDevice } from '../../support/testSite';

const FADE_MS = 10_000;

describe.each(['fixture', 'oneElementFixture'] as const)(
  'buttons for a %s, with the phone disconnected',
  (kind) => {
    async function pressButtons(
      buttons: number[],
      bindFirstButton?: { action: 'toggle' | 'on'; targetType: 'group' | 'fixture' },
    ) {
      const { site, phone, nodes, groupId } = await createCommissionedGroup(
        [kind, kind, 'wallSwitch'],
        { transport: 'ble' },
      );
      const [first, second, wallSwitch] = nodes;
      bindDimming(phone.session, groupId);
      phone.session.lights.setOn({ type: 'group', id: groupId }, false);
      await site.clock.advanceTime(FADE_MS);
      if (bindFirstButton) {
        const targetId =
          bindFirstButton.targetType === 'group' ? groupId : findDevice(phone, second).id;
        const switchDeviceId = findDevice(phone, wallSwitch).id;
        phone.session.switches.bind({ switchDeviceId, button: 1, targetId, ...bindFirstButton });
      }
      await site.disconnectPhone(phone);

      const lights = [[first.getLight(), second.getLight()]];
      for (const button of buttons) {
        wallSwitch.pressButton(button);
        await site.clock.advanceTime(FADE_MS);
        lights.push([first.getLight(), second.getLight()]);
      }
      return { lights, levels: lights.map((pair) => pair.map(({ level }) => level)) };
    }

    it('switches the group on and off', async () => {
      const { levels } = await pressButtons([1, 2]);

      expect(levels).toEqual([
        [0, 0],
        [100, 100],
        [0, 0],
      ]);
    });

    it('toggles the group', async () => {
      const { levels } = await pressButtons([1, 1], { action: 'toggle', targetType: 'group' });

      expect(levels).toEqual([
        [0, 0],
        [100, 100],
        [0, 0],
      ]);
    });

    it('switches a single fixture on', async () => {
      const { levels } = await pressButtons([1], { action: 'on', targetType: 'fixture' });

      expect(levels[1]).toEqual([0, 100]);
    });

    it('dims down and up', async () => {
      const { levels } = await pressButtons([1, 4, 4, 3]);

      const [, lit, dimmed, dimmedTwice, raised] = levels.map(([level]) => level);
      expect(dimmed).toBeLessThan(lit);
      expect(raised).toBeGreaterThan(dimmedTwice);
    });

    it('leaves the colour temperature alone while dimming', async () => {
      const { lights, levels } = await pressButtons([1, 4, 4, 3]);

      expect(new Set(levels.flat()).size).toBeGreaterThan(2);
      expect(new Set(lights.flat().map(({ cctK }) => cctK)).size).toBe(1);
    });
  },
);

describe('buttons, with the phone disconnected', () => {
  it('switches the group from a switch without the vendor model', async () => {
    const { site, phone, nodes } = await createCommissionedGroup(['fixture', 'wallSwitch'], {
      transport: 'ble',
      nodeOptions: { hasVendorModel: false },
    });
    await site.disconnectPhone(phone);

    nodes[1].pressButton(1);
    await site.clock.advanceTime(FADE_MS);

    expect(nodes[0].getLight()).toMatchObject({ level: 100, isAutomatic: true });
  });

  it('does nothing for a button that has been unbound', async () => {
    const { site, phone, nodes } = await createCommissionedGroup(['fixture', 'wallSwitch'], {
      transport: 'ble',
    });
    nodes[1].pressButton(1);
    await site.clock.advanceTime(FADE_MS);
    phone.session.switches.unbind(findDevice(phone, nodes[1]).id, 2);
    await site.disconnectPhone(phone);

    nodes[1].pressButton(2);
    await site.clock.advanceTime(FADE_MS);

    expect(nodes[0].getLight().level).toBe(100);
  });

  it('keeps the controller subscribed after the last switch has left the group', async () => {
    const { site, phone, nodes, groupId } = await createCommissionedGroup(
      ['fixture', 'wallSwitch'],
      { transport: 'ble' },
    );
    const controlAddress = phone.session.data.groups.get(groupId)?.controlAddress;

    phone.session.devices.move([findDevice(phone, nodes[1]).id], null);
    await site.disconnectPhone(phone);

    expect(nodes[0].listSubscriptions(ModelId.lcServer)).toContain(controlAddress);
  });
});
