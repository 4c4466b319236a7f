import { getDeviceId } from '../../../src/domain/records/schemas';
import type { NodeKind } from '../../fakes/mesh/nodeKinds';
import { bindDimming } from '../../support/bindDimming';
import { createCommissionedGroup } from '../../support/commissionedGroup';
import { findDevice } from '../../support/testSite';

const FADE_MS = 10_000;
const HOLD = { holdMs: 5000 };

/** A dark room with one light and the switch, and a function that returns the level after a press. */
async function createRoom(kind: NodeKind, lightKind: NodeKind = 'fixture') {
  const room = await createCommissionedGroup([lightKind, kind], { transport: 'ble' });
  const { site, phone, nodes, groupId } = room;
  const [light, wallSwitch] = nodes;
  phone.session.lights.setOn({ type: 'group', id: groupId }, false);
  await site.clock.advanceTime(FADE_MS);
  const pressButton = async (button: number, options?: typeof HOLD): Promise<number> => {
    wallSwitch.pressButton(button, options);
    await site.clock.advanceTime(FADE_MS);
    return light.getLight().level;
  };
  return { ...room, wallSwitch, switchDeviceId: findDevice(phone, wallSwitch).id, pressButton };
}

describe('a standard switch, with the phone disconnected', () => {
  it.each([
    ['nlcDimmerWithSelector', 1],
    ['jung-extension-rocker', 1],
    ['sunricher-keypad-mains', 8],
  ] as const)(
    '%s switches its room with a press, and dims it with a hold',
    async (kind, button) => {
      const { site, phone, groupId, pressButton } = await createRoom(kind);
      bindDimming(phone.session, groupId);
      await site.disconnectPhone(phone);

      const levels = [await pressButton(button), await pressButton(button, HOLD)];

      expect(levels).toEqual([100, 85]);
    },
  );

  it('follows a dimmer that switches with a hold, and dims with a press', async () => {
    const { site, phone, groupId, pressButton } = await createRoom('nlcDimmer');
    bindDimming(phone.session, groupId);
    await site.disconnectPhone(phone);

    const levels = [await pressButton(2, HOLD), await pressButton(1)];

    expect(levels).toEqual([100, 95]);
  });

  it('switches a room without sensors off after dimming it', async () => {
    const { site, phone, pressButton } = await createRoom('nlcDimmer', 'fixtureWithoutSensor');
    await site.disconnectPhone(phone);

    const levels = [await pressButton(2, HOLD), await pressButton(1), await pressButton(1, HOLD)];

    expect(levels).toEqual([100, 95, 0]);
  });

  it('switches a light that lists no Generic Level Server', async () => {
    const { site, phone, pressButton } = await createRoom(
      'jung-extension-rocker',
      'haefele-two-output-box',
    );
    await site.disconnectPhone(phone);

    expect(await pressButton(1)).toBe(100);
  });

  it('no longer dims once it is bound to on and off only', async () => {
    const { site, phone, groupId, switchDeviceId, pressButton } =
      await createRoom('jung-extension-rocker');
    const target = { targetType: 'group', targetId: groupId } as const;
    phone.session.switches.bind({ switchDeviceId, button: 1, action: 'toggle', ...target });
    await site.disconnectPhone(phone);

    expect([await pressButton(1), await pressButton(1, HOLD)]).toEqual([100, 100]);
  });
});

describe.each(['jung-1gang-switch', 'jung-mini-actuator', 'jung-2gang-two-loads'] as const)(
  'the buttons of %s',
  (kind) => {
    it('have no binding by default', async () => {
      const { phone, wallSwitch, switchDeviceId } = await createRoom(kind);

      const bindings = phone.session.switches
        .listButtons(switchDeviceId)
        .map((each) => each.binding);

      expect(bindings).toEqual(wallSwitch.buttons.map(() => null));
    });

    it('switch the last output of their own node, with the phone disconnected', async () => {
      const { site, phone, wallSwitch, switchDeviceId, pressButton } = await createRoom(kind);
      const targetId = getDeviceId(switchDeviceId, wallSwitch.outputs.length - 1);
      const target = { targetType: 'fixture', targetId } as const;
      phone.session.switches.bind({ switchDeviceId, button: 1, action: 'toggle', ...target });
      await site.disconnectPhone(phone);

      await pressButton(1);

      const litOutputs = wallSwitch.outputs.filter((output) => output.getLight().level > 0);
      expect(litOutputs.map((output) => wallSwitch.outputs.indexOf(output))).toEqual([
        wallSwitch.outputs.length - 1,
      ]);
    });
  },
);
