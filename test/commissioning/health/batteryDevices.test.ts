import { createCheckedRoom } from './checkedRoom';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

async function createSleepingSensor(transport?: 'fake' | 'ble') {
  const room = await createCheckedRoom('batteryCeilingSensor', transport);
  await room.clock.advanceTime(2 * MINUTE_MS);
  return room;
}

async function leaveSite(room: Awaited<ReturnType<typeof createCheckedRoom>>, durationMs: number) {
  room.getPhone().system.setForeground(false);
  await room.clock.advanceTime(durationMs);
  room.getPhone().system.setForeground(true);
  await room.clock.advanceTime(5000);
}

describe('a battery sensor that does not answer', () => {
  it('is asleep, and needs no attention', async () => {
    const room = await createSleepingSensor();

    expect(await room.checkZone()).toEqual([{ kind: 'noResponse', cause: 'asleep' }]);
    expect(room.getSession().devices.attentionDeviceIds).toEqual([]);
  });

  it('needs attention once it has been silent for over a day', async () => {
    const room = await createSleepingSensor();
    room.node.cutPower();
    await leaveSite(room, 2 * DAY_MS);

    expect(await room.checkZone()).toEqual([{ kind: 'noResponse', cause: 'longSilent' }]);
    expect(room.getSession().devices.attentionDeviceIds).toEqual([room.deviceId]);
  });

  it('has no finding once it reports motion', async () => {
    const room = await createSleepingSensor();
    await leaveSite(room, 2 * DAY_MS);
    expect(await room.checkZone()).toHaveLength(1);

    room.node.triggerMotion();
    await room.clock.advanceTime(1000);

    expect(room.listFindings()).toEqual([]);
  });

  it('stays reported as not responding after the user has woken it in vain', async () => {
    const room = await createSleepingSensor();
    room.node.cutPower();

    await room.clock.resolvePromise(room.getSession().deviceCheck.checkWokenDevice(room.deviceId));

    expect(await room.checkZone()).toEqual([{ kind: 'noResponse', cause: 'notResponding' }]);
  });
});

describe('a change to a sleeping sensor', () => {
  it.each([
    [3, 'ble'],
    [3, 'fake'],
    [45, 'fake'],
  ] as const)(
    'is saved within 5 s of waking it after %i min, over the %s transport',
    async (delayMinutes, transport) => {
      const room = await createSleepingSensor(transport);
      const { devices, sync } = room.getSession();
      devices.move([room.deviceId], null);
      await room.clock.advanceTime(delayMinutes * MINUTE_MS);
      expect(sync.getProgress(room.deviceId).status).toBe('waiting');

      room.node.wake();
      await room.clock.advanceTime(5000);

      expect(sync.getProgress(room.deviceId).status).toBe('saved');
    },
  );

  it('gets no more probes when a screen also asks the user to wake the sensor', async () => {
    const room = await createSleepingSensor();
    const { devices, context, data } = room.getSession();
    const { sentMessages } = room.getPhone().fakeTransport;
    devices.move([room.deviceId], null);
    await room.clock.advanceTime(5 * MINUTE_MS);
    context.wakeProbes.watch(data.devices.get(room.deviceId)!, () => undefined);
    sentMessages.length = 0;

    await room.clock.advanceTime(30_000);

    expect(sentMessages.filter(({ dst }) => dst === room.node.address)).toHaveLength(10);
  });

  it('sends no more probes once the sensor is removed', async () => {
    const room = await createSleepingSensor();
    const { devices } = room.getSession();
    const { sentMessages } = room.getPhone().fakeTransport;
    const countMessagesInMinute = async () => {
      sentMessages.length = 0;
      await room.clock.advanceTime(MINUTE_MS);
      return sentMessages.filter(({ dst }) => dst === room.node.address).length;
    };
    devices.move([room.deviceId], null);
    expect(await countMessagesInMinute()).toBeGreaterThan(10);

    room.getSession().removal.forceRemove(room.deviceId);
    await room.clock.advanceTime(15_000);

    expect(await countMessagesInMinute()).toBe(0);
  });
});
