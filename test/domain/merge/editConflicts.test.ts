import { updateDevice } from '../../../src/domain/edits/deviceEdits';
import { changeGroupMembers, updateGroup } from '../../../src/domain/edits/groupEdits';
import { updateNode } from '../../../src/domain/edits/nodeEdits';
import { editTimer } from '../../../src/domain/edits/timerEdits';
import { getTuning, putTuning } from '../../../src/domain/network/tuning';
import { MemoryKeyValueStore } from '../../fakes/MemoryKeyValueStore';
import { readSample, readSampleText } from '../../files/sampleFiles';
import { DataPhone } from '../../support/DataPhone';
import {
  createTwoPhones,
  HOUR_MS,
  importChoosing,
  listConflicts,
  setSceneLevel,
} from './mergePhones';

function setTimeoutS(phone, occupancyTimeoutS) {
  const [groupId] = phone.data.groups.keys();
  phone.commit(updateGroup(groupId, { occupancyTimeoutS }));
}

function getTimeoutS(phone) {
  return [...phone.data.groups.values()][0].occupancyTimeoutS;
}

describe('a timeout that both phones changed', () => {
  function createConflict() {
    const { earlier, later } = createTwoPhones();
    for (const timeoutS of [60, 120, 1080]) setTimeoutS(earlier, timeoutS);
    setTimeoutS(later, 300);
    return { earlier, later };
  }

  test('is offered with both values, the later one preselected', () => {
    const { earlier, later } = createConflict();
    expect(listConflicts(earlier, later)).toMatchObject([
      {
        name: 'Open office',
        field: 'occupancyTimeoutS',
        defaultSource: 'file',
        options: [
          {
            source: 'local',
            record: { occupancyTimeoutS: 1080 },
            timeMs: earlier.clock.getTimeMs(),
          },
          { source: 'file', record: { occupancyTimeoutS: 300 }, timeMs: later.clock.getTimeMs() },
        ],
      },
    ]);
  });

  test('takes the later value, although the other phone has made more edits', () => {
    const { earlier, later } = createConflict();
    earlier.importZone(later.exportZone());
    expect(getTimeoutS(earlier)).toBe(300);
  });

  test.each([
    ['local', 1080],
    ['file', 300],
  ])('passes the choice of %s to the other phone without asking again', (source, expectedS) => {
    const { earlier, later } = createConflict();
    importChoosing(earlier, later, source);
    expect(later.importZone(earlier.restart().exportZone()).editConflicts).toEqual([]);
    expect([getTimeoutS(earlier), getTimeoutS(later)]).toEqual([expectedS, expectedS]);
  });

  test('is not offered again with the same file', () => {
    const { earlier, later } = createConflict();
    importChoosing(earlier, later, 'local');
    expect(listConflicts(earlier.restart(), later)).toEqual([]);
  });
});

describe('there is no conflict', () => {
  test('where one phone only has the older value', () => {
    const { earlier, later } = createTwoPhones();
    setTimeoutS(earlier, 1080);
    later.addGroup('Lobby');
    expect([listConflicts(earlier, later), listConflicts(later, earlier)]).toEqual([[], []]);
  });

  test('where both phones set the same value', () => {
    const { earlier, later } = createTwoPhones();
    setTimeoutS(earlier, 300);
    setTimeoutS(later, 300);
    expect(listConflicts(earlier, later)).toEqual([]);
  });

  test('over a field that no user edits', () => {
    const { earlier, later, light } = createTwoPhones();
    earlier.commit(updateNode(light.id, { firmware: '2.0' }));
    later.commit(updateNode(light.id, { firmware: '2.1' }));
    expect(listConflicts(earlier, later)).toEqual([]);
  });

  test("over two groups' levels in one scene", () => {
    const { earlier, later, scene, office, corridor } = createTwoPhones();
    setSceneLevel(earlier, scene, office, 10);
    setSceneLevel(later, scene, corridor, 90);
    expect(listConflicts(earlier, later)).toEqual([]);
  });

  test('over a light that each phone adds to a further group', () => {
    const { earlier, later, light } = createTwoPhones();
    for (const [phone, name] of [
      [earlier, 'Floor'],
      [later, 'Window row'],
    ]) {
      const members = { addedIds: [light.id], removedIds: [] };
      phone.commit(...changeGroupMembers(phone.data, phone.addGroup(name).id, members));
    }
    expect(listConflicts(earlier, later)).toEqual([]);
  });
});

test('an edit wins over the value that it replaced, although that phone’s clock is ahead', () => {
  const { earlier, later } = createTwoPhones();
  setTimeoutS(later, 300);
  earlier.importZone(later.exportZone());
  setTimeoutS(earlier, 1080);
  expect(later.importZone(earlier.exportZone()).editConflicts).toEqual([]);
  expect(getTimeoutS(later)).toBe(1080);
});

describe('after a clock that was a year ahead has been corrected', () => {
  function createConflict() {
    const { earlier, later } = createTwoPhones();
    const startMs = earlier.clock.getTimeMs();
    earlier.setTime(startMs + 365 * 24 * HOUR_MS);
    setTimeoutS(earlier, 900);
    later.importZone(earlier.exportZone());
    earlier.setTime(startMs);
    for (const timeoutS of [60, 120, 1080]) setTimeoutS(earlier, timeoutS);
    setTimeoutS(later, 300);
    return { earlier, later };
  }

  test('the later of two edits wins', () => {
    const { earlier, later } = createConflict();
    earlier.importZone(later.exportZone());
    expect(getTimeoutS(earlier)).toBe(300);
  });

  test('each edit shows its own time', () => {
    const { earlier, later } = createConflict();
    expect(listConflicts(earlier, later)[0].options.map(({ timeMs }) => timeMs)).toEqual([
      earlier.clock.getTimeMs(),
      later.clock.getTimeMs(),
    ]);
  });
});

test("a file that brings only the network's tuning lists it as a change", () => {
  const { earlier, later } = createTwoPhones();
  for (const defaultTtl of [5, 7]) {
    later.commit(putTuning({ ...getTuning(later.data), defaultTtl }));
    expect(earlier.importZone(later.exportZone()).hasChanges).toBe(true);
  }
});

describe('the earlier value can be chosen', () => {
  test("for the zone's name", () => {
    const { earlier, later } = createTwoPhones();
    earlier.commit({ type: 'updateZone', fields: { name: 'North' } });
    later.commit({ type: 'updateZone', fields: { name: 'South' } });
    importChoosing(earlier, later, 'local');
    expect(earlier.data.zone.name).toBe('North');
  });

  test("for a device's name, beside the other phone's option", () => {
    const { earlier, later, light } = createTwoPhones();
    earlier.commit(updateDevice(light.id, { name: 'Door' }));
    later.commit(updateDevice(light.id, { name: 'Window', disableMotion: true }));
    importChoosing(earlier, later, 'local');
    expect(earlier.data.devices.get(light.id)).toMatchObject({ name: 'Door', disableMotion: true });
  });

  test("for a group's level in a scene", () => {
    const { earlier, later, scene, office, corridor } = createTwoPhones();
    setSceneLevel(earlier, scene, office, 10);
    setSceneLevel(later, scene, office, 90);
    setSceneLevel(later, later.data.scenes.get(scene.id), corridor, 70);
    importChoosing(earlier, later, 'local');
    expect(earlier.data.scenes.get(scene.id).entries.map(({ level }) => level)).toEqual([10, 70]);
  });

  test("for a timer's action, with its scene", () => {
    const { earlier, later, office } = createTwoPhones();
    const { id } = [...earlier.data.timers.values()].find((timer) =>
      timer.groupIds.includes(office.id),
    );
    earlier.commit(...editTimer(earlier.data, id, { action: 'on' }));
    const [sceneId] = later.data.scenes.keys();
    later.commit(...editTimer(later.data, id, { action: 'recall', sceneId }));
    importChoosing(earlier, later, 'local');
    expect(earlier.data.timers.get(id)).toMatchObject({ action: 'on', groupIds: [office.id] });
    expect(earlier.data.timers.get(id)).not.toHaveProperty('sceneId');
  });
});

describe.each([
  [1, 'version1.storage.json', 'format1.zone.json.gz'],
  [2, 'version2.storage.json.gz', 'format2.zone.json.gz'],
  [3, 'version3.storage.json.gz', 'format3.zone.json.gz'],
])('with the storage and the file of format %i', (_format, storageName, fileName) => {
  function openStoredZone(installationMarker) {
    const entries = Object.entries(JSON.parse(readSampleText(storageName)));
    return new DataPhone(1, new MemoryKeyValueStore(entries), installationMarker);
  }

  test('an edit since the file is no conflict, also after a restart', () => {
    const phone = openStoredZone('restored');
    setTimeoutS(phone, 1080);
    expect(phone.restart().importZone(readSample(fileName)).editConflicts).toEqual([]);
  });

  test('two edits since then are one', () => {
    const phone = openStoredZone();
    const coworker = new DataPhone(2);
    coworker.importZone(readSample(fileName));
    setTimeoutS(phone, 1080);
    setTimeoutS(coworker, 300);
    expect(listConflicts(phone, coworker)).toMatchObject([{ field: 'occupancyTimeoutS' }]);
  });
});
