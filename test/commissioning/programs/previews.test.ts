import { DEFAULT_CIRCADIAN_POINTS } from '../../../src/domain/edits/circadianEdits';
import { createTestRoom, MINUTE_MS } from '../../support/testRoom';

describe('a preview', () => {
  test('shows the entry on the lights', async () => {
    const office = await createTestRoom();

    office.session.scenes.previewEntry({ groupId: office.groupId, level: 25, cctK: 6000 });
    await office.clock.advanceTime(3000);

    expect(office.getLights()[0]).toMatchObject({ level: 25, cctK: 6000 });
  });

  test('restores the lights when it ends', async () => {
    const office = await createTestRoom();
    const { scenes } = office.session;
    const before = office.getLights();
    scenes.previewEntry({ groupId: office.groupId, level: 25, cctK: 6000 });
    await office.clock.waitUntil(() => office.getLights()[0].cctK === 6000, 3000);

    await office.clock.resolvePromise(scenes.endPreview());
    await office.clock.advanceTime(3000);

    expect(office.getLights()).toEqual(before);
  });

  test('is undone after a crash', async () => {
    const office = await createTestRoom();
    const before = office.getLights();
    office.session.scenes.previewEntry({ groupId: office.groupId, level: 25, cctK: 6000 });
    await office.clock.advanceTime(3000);
    expect(office.getLights()).not.toEqual(before);

    await office.restartPhone();

    expect(office.getLights()).toEqual(before);
  });

  test('that is undone hours later does not darken the room', async () => {
    const office = await createTestRoom();
    office.session.scenes.previewEntry({ groupId: office.groupId, level: 25, cctK: 6000 });
    await office.clock.advanceTime(3000);
    office.phone.kill();
    await office.clock.advanceTime(120 * MINUTE_MS);

    await office.restartPhone();

    expect(office.getLights()[0]).toMatchObject({ level: 100, isAutomatic: true });
  });

  describe('of the day', () => {
    async function playUntilAfternoon() {
      const office = await createTestRoom();
      const { circadian } = office.session;
      const before = office.getLights();
      const playback = circadian.playPreview(office.groupId, DEFAULT_CIRCADIAN_POINTS);
      await office.clock.waitUntil(() => circadian.preview?.minuteOfDay === 15 * 60);
      return { office, before, playback };
    }

    test('passes through the curve', async () => {
      const { office } = await playUntilAfternoon();

      expect(office.getLights()[0]).toMatchObject({ level: 100, cctK: 6500 });
    });

    test('restores the lights when it ends', async () => {
      const { office, before, playback } = await playUntilAfternoon();

      await office.clock.resolvePromise(playback);

      expect(office.session.circadian.preview).toBeNull();
      expect(office.getLights()).toEqual(before);
    });
  });
});

test('"use the current light" reads what the lights show', async () => {
  const office = await createTestRoom();
  office.room.triggerMotion();
  await office.clock.advanceTime(1000);

  const entry = await office.clock.resolvePromise(
    office.session.scenes.readCurrentEntry(office.groupId),
  );

  expect(entry).toEqual({ groupId: office.groupId, level: 100, cctK: 4000 });
});
