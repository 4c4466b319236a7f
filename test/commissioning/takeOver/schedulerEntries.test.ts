import { createRoom } from '../../support/foreignRoom';
import { createEntry } from '../../support/foreignSite';
import { takeOverDevices } from '../../support/takeOver';

function listEntries(node) {
  return Object.values(node.output.state.schedule).filter(({ action }) => action !== 'none');
}

describe('scheduler entries', () => {
  test('an on entry of every light becomes a timer of the group', async () => {
    const { foreign, site, lights, listLevels } = createRoom();
    const entry = createEntry({ action: 'on', hour: 12 });
    for (const light of lights) light.output.state.schedule[0] = entry;
    const phone = await foreign.importZone();

    const preview = await takeOverDevices(site, phone);
    await site.disconnectPhone(phone);
    await site.clock.advanceTime(Date.UTC(2027, 0, 11, 12, 1) - site.clock.getTimeMs());

    expect(preview.kept).toContain('12:00 · Every day: Turn on Office');
    expect(listLevels()).toEqual([80, 80, 80]);
    expect(listEntries(lights[0])).toHaveLength(1);
  });

  test('an entry for some months becomes a timer for those months', async () => {
    const { foreign, site, lights } = createRoom();
    const entry = createEntry({ action: 'on', hour: 12, months: 0b111000 });
    for (const light of lights) light.output.state.schedule[0] = entry;

    const preview = await takeOverDevices(site, await foreign.importZone());

    expect(preview.kept).toContain('12:00 · Every day · Apr to Jun: Turn on Office');
    expect(listEntries(lights[0])).toMatchObject([{ hour: 12, months: 0b111000 }]);
  });

  test('an entry of only one light is removed', async () => {
    const { foreign, site, lights } = createRoom();
    lights[0].output.state.schedule[3] = createEntry({ index: 3, hour: 23 });

    const preview = await takeOverDevices(site, await foreign.importZone());

    expect(preview.removed).toContain('23:00 · Every day: Turn off A');
    expect(listEntries(lights[0])).toEqual([]);
  });

  test('entries that differ only in their dates are all removed', async () => {
    const { foreign, site, lights } = createRoom();
    for (const index of [0, 1]) {
      lights[0].output.state.schedule[index] = createEntry({ index, hour: 9, day: 24 + index });
    }

    const preview = await takeOverDevices(site, await foreign.importZone());

    expect(preview.removed).toContain('Timer that isn’t weekly: Turn off A');
    expect(listEntries(lights[0])).toEqual([]);
  });
});
