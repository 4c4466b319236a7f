import fc from 'fast-check';

import { moveDevices, setPrimaryGroup, updateDevice } from '../../../src/domain/edits/deviceEdits';
import { changeGroupMembers, updateGroup } from '../../../src/domain/edits/groupEdits';
import { changeLinkedRooms } from '../../../src/domain/edits/linkEdits';
import { assignRows } from '../../../src/domain/edits/rowEdits';
import { editScene } from '../../../src/domain/edits/sceneEdits';
import { editTimer } from '../../../src/domain/edits/timerEdits';
import { RuleError } from '../../../src/domain/errors';
import { mergeZones } from '../../../src/domain/merge/mergeZones';
import { deleteRecord } from '../../../src/domain/records/references';
import { listRooms, listRows } from '../../../src/domain/records/selectors';
import { importRoomList } from '../../../src/domain/roomList/importRoomList';
import { applyTemplate } from '../../../src/domain/templates/applyTemplate';
import { createTemplate } from '../../../src/domain/templates/template';
import { runStepsSync } from '../../../src/runtime/steps';
import { createPopulatedPhone } from '../../support/DataPhone';
import { ProfilePhone } from '../../support/ProfilePhone';
import { mergeInEveryOrder } from './mergePhones';

const PARAMETERS = { seed: 20270111, numRuns: 60 };

const DAY_MS = 86_400_000;
/** The second phone's clock is a day behind, and the third's a year ahead. */
const CLOCK_ERRORS_MS = [0, -DAY_MS, 365 * DAY_MS];

const TEMPLATE = {
  ...createTemplate(createPopulatedPhone().data, { id: 'template', name: 'Office', createdAt: 0 }),
  scenes: [
    {
      name: 'Cleaning',
      isDefault: true,
      entries: ['Open office', 'Café 廊下'].map((groupName) => ({
        groupName,
        level: 100,
        cctK: 5000,
      })),
    },
  ],
};

/** Calls `edit` with the record that `number` selects, if the collection has any. */
function editRecord(records, number, edit) {
  if (records.size > 0) edit([...records.values()][number % records.size]);
}

function editRoom({ data }, number, edit) {
  editRecord(new Set(listRooms(data)), number, edit);
}

const ROOM_EDITS = {
  addRow: (phone, number) =>
    editRoom(phone, number, ({ id }) => new ProfilePhone(phone).rows.create(id, `Row ${number}`)),
  assignRow: (phone, number) =>
    editRecord(phone.data.devices, 0, ({ id, groupIds: [roomId = ''] }) =>
      editRecord(new Set(listRows(phone.data, roomId)), number, (row) =>
        phone.commit(...assignRows(phone.data, new Map([[id, row.id]]))),
      ),
    ),
  addRoomScene: (phone, number) =>
    editRoom(phone, number, ({ name }) => new ProfilePhone(phone).addRoomScene(name, 'Film')),
  linkRoom: (phone, number) =>
    editRoom(phone, number, ({ id }) =>
      editRoom(phone, number + 1, (other) =>
        phone.commit(
          ...changeLinkedRooms(phone.data, id, { addedIds: [other.id], removedIds: [] }),
        ),
      ),
    ),
  addTimerGroup: (phone, number) =>
    editRecord(phone.data.timers, 1, ({ id, groupIds }) =>
      editRoom(phone, number, (room) =>
        phone.commit(...editTimer(phone.data, id, { groupIds: [...groupIds, room.id] })),
      ),
    ),
  saveProfile: (phone, number) =>
    editRoom(phone, number, ({ id }) => new ProfilePhone(phone).profiles.saveRoom(id, 'Classroom')),
  applyProfile: (phone, number) =>
    editRecord(phone.data.profiles, 0, (profile) =>
      editRoom(phone, number, ({ id }) => new ProfilePhone(phone).profiles.apply(profile.id, [id])),
    ),
  importRoomList: (phone, number) => {
    const { data, document, random, clock } = phone;
    const context = { installationId: document.installationId, random, timeMs: clock.getTimeMs() };
    const list = [{ name: 'Lab', lightCount: number }];
    phone.commit(...runStepsSync(importRoomList(data, list, context)).changes);
  },
};

const EDITS = {
  ...ROOM_EDITS,
  addDevice: (phone) => phone.addDevice(),
  addDeviceAtTakenAddress: (phone, number) => {
    const unicastAddress = 0x500 + (number % 2);
    if (!phone.document.findDeviceByAddress(unicastAddress)) phone.addDevice({ unicastAddress });
  },
  addSameDevice: (phone) => {
    const macOrUuid = 'a'.repeat(32);
    if (![...phone.data.devices.values()].some((device) => device.node.macOrUuid === macOrUuid))
      phone.addDevice({ macOrUuid });
  },
  renameDevice: (phone, number) =>
    editRecord(phone.data.devices, number, ({ id }) =>
      phone.commit(updateDevice(id, { name: `Light ${number}` })),
    ),
  moveDevice: (phone, number) =>
    editRecord(phone.data.devices, number, (device) =>
      editRecord(phone.data.groups, number, (group) =>
        phone.commit(...moveDevices(phone.data, [device.id], group.id)),
      ),
    ),
  addMember: (phone, number) =>
    editRecord(phone.data.devices, 0, (device) =>
      editRecord(phone.data.groups, number, (group) =>
        phone.commit(
          ...changeGroupMembers(phone.data, group.id, { addedIds: [device.id], removedIds: [] }),
        ),
      ),
    ),
  setPrimaryGroup: (phone, number) =>
    editRecord(phone.data.devices, 0, (device) =>
      editRecord(phone.data.groups, number, (group) =>
        phone.commit(...setPrimaryGroup(phone.data, device.id, group.id)),
      ),
    ),
  setSceneEntry: (phone, number) =>
    editRecord(phone.data.scenes, 0, ({ id, name, entries }) =>
      editRecord(phone.data.groups, number, (group) => {
        const entry = { groupId: group.id, level: number, cctK: 3000 };
        phone.commit(...editScene(phone.data, id, { name, entries: [...entries, entry] }));
      }),
    ),
  removeSceneEntry: (phone) =>
    editRecord(phone.data.scenes, 0, ({ id, entries }) =>
      phone.commit({
        type: 'update',
        collection: 'scenes',
        id,
        fields: { entries: entries.slice(1) },
      }),
    ),
  deleteDevice: (phone, number) =>
    editRecord(phone.data.devices, number, ({ id }) =>
      phone.commit(...deleteRecord(phone.data, 'nodes', id)),
    ),
  restoreDevice: (phone, number) =>
    editRecord(phone.data.removedDevices, number, (record) => {
      if (phone.document.findDeviceByAddress(record.node.unicastAddress) === record)
        phone.commit(
          { type: 'put', collection: 'nodes', record: record.node },
          { type: 'put', collection: 'devices', record },
        );
    }),
  addGroup: (phone, number) => {
    const name = `Room ${number % 3}`;
    if (![...phone.data.groups.values()].some((group) => group.name === name)) phone.addGroup(name);
  },
  setTimeout: (phone, number) =>
    editRecord(phone.data.groups, number, ({ id }) =>
      phone.commit(updateGroup(id, { occupancyTimeoutS: 60 + number })),
    ),
  deleteGroup: (phone, number) =>
    editRecord(phone.data.groups, number, ({ id }) =>
      phone.commit(...deleteRecord(phone.data, 'groups', id)),
    ),
  addScene: (phone, number) =>
    editRecord(phone.data.groups, number, (group) => phone.addScene('Scene', [group])),
  deleteScene: (phone, number) =>
    editRecord(phone.data.scenes, number, ({ id }) =>
      phone.commit(...deleteRecord(phone.data, 'scenes', id)),
    ),
  addTimer: (phone, number) =>
    editRecord(phone.data.scenes, number, (scene) => {
      if (scene.entries.some(({ groupId }) => phone.data.groups.has(groupId)))
        phone.addTimer(scene);
    }),
  renameZone: (phone, number) =>
    phone.commit({ type: 'updateZone', fields: { name: `Site ${number}` } }),
  importFile: (phone, number, phones) =>
    phone.importZone(phones[number % phones.length].exportZone()),
  importFileWithChoices: (phone, number, phones) => {
    const file = phones[number % phones.length].exportZone();
    const { editConflicts, restorableItems } = phone.planImport(file).preview;
    const source = number < 50 ? 'local' : 'file';
    const choices = new Map([...editConflicts, ...restorableItems].map(({ key }) => [key, source]));
    phone.importZone(file, choices);
  },
  applyTemplate: (phone, number) => {
    const options = { random: phone.random, timeMs: number, createsGroups: number % 2 === 0 };
    runStepsSync(applyTemplate(TEMPLATE, phone.document, options));
  },
};

function createHistoryArbitrary(editNames, maxLength) {
  return fc.array(
    fc.record({
      phoneIndex: fc.nat(2),
      editName: fc.constantFrom(...editNames),
      number: fc.nat(99),
    }),
    { maxLength, size: 'max' },
  );
}

/** Every property draws the same histories from the seed, so each is applied once. */
const phonesByHistory = new Map();

function applyHistory(history) {
  const key = JSON.stringify(history);
  if (!phonesByHistory.has(key)) {
    const creator = createPopulatedPhone();
    const phones = [creator, creator.createPeer(2), creator.createPeer(3)];
    const startMs = creator.clock.getTimeMs();
    for (const [index, { phoneIndex, editName, number }] of history.entries()) {
      phones[phoneIndex].setTime(startMs + index * 1000 + CLOCK_ERRORS_MS[phoneIndex]);
      try {
        EDITS[editName](phones[phoneIndex], number, phones);
      } catch (error) {
        // The app refuses some random edits, such as two timers that contradict each other.
        if (!(error instanceof RuleError)) throw error;
      }
    }
    phonesByHistory.set(key, phones);
  }
  return phonesByHistory.get(key);
}

/** `assertProperty` receives the three zone states, and a copy of each phone that it may edit. */
function checkProperty(assertProperty) {
  const property = fc.property(createHistoryArbitrary(Object.keys(EDITS), 40), (history) => {
    const phones = applyHistory(history);
    assertProperty(
      phones.map((phone) => phone.document.copyStampedZone()),
      phones.map((phone) => phone.restart()),
    );
  });
  fc.assert(property, PARAMETERS);
}

function merge(local, remote) {
  return mergeZones(local, remote);
}

function listDeviceKeys(state) {
  return [...state.records.nodes.values()].map(({ record }) => record.deviceKey);
}

test('merge is commutative', () => {
  checkProperty(([a, b]) => expect(merge(a, b)).toEqual(merge(b, a)));
});

test('merge is associative', () => {
  checkProperty(([a, b, c]) => expect(merge(merge(a, b), c)).toEqual(merge(a, merge(b, c))));
});

test('merge is idempotent', () => {
  checkProperty(([a, b]) => expect([merge(a, a), merge(merge(a, b), b)]).toEqual([a, merge(a, b)]));
});

test('an import never loses a device key', () => {
  checkProperty((states, [first, ...others]) => {
    for (const other of others) first.importZone(other.exportZone());
    const keys = listDeviceKeys(first.restart().document.copyStampedZone());
    expect(new Set(keys)).toEqual(new Set(states.flatMap(listDeviceKeys)));
  });
});

test('phones that exchange files converge on one zone', () => {
  checkProperty((_states, [a, b, c]) => {
    for (const [receiver, sender] of [
      [a, b],
      [c, b],
      [a, c],
      [b, a],
      [c, a],
    ])
      receiver.importZone(sender.exportZone());
    expect([b.document.copyStampedZone(), c.document.copyStampedZone()]).toEqual([
      a.document.copyStampedZone(),
      a.document.copyStampedZone(),
    ]);
  });
});

test('the groups, members, scenes and timers are the same in every order of imports', () => {
  const extractContent = ({ groups, devices, scenes, timers }) => ({
    groupIds: new Set(groups.keys()),
    members: new Map([...devices].map(([id, { groupIds }]) => [id, groupIds])),
    entries: new Map([...scenes].map(([id, { entries }]) => [id, entries])),
    timerIds: new Set(timers.keys()),
  });
  const editNames = [
    'deleteGroup',
    'deleteScene',
    'setSceneEntry',
    'removeSceneEntry',
    'moveDevice',
    'addTimer',
  ];
  const property = fc.property(createHistoryArbitrary(editNames, 6), (history) => {
    const [first, ...others] = mergeInEveryOrder(applyHistory(history)).map(extractContent);
    expect(others).toEqual(Array(5).fill(first));
  });
  fc.assert(property, PARAMETERS);
});

test('rows, room scenes, links, timers’ groups and profiles are the same in every order of imports', () => {
  const extractContent = ({ groups, devices, scenes, timers }) =>
    new Map([
      ...[...groups].map(([id, group]) => [
        id,
        [group.linkedRoomIds, group.profileId, group.expectedLightCount],
      ]),
      ...[...scenes].map(([id, { entries }]) => [id, entries]),
      ...[...devices, ...timers].map(([id, { groupIds }]) => [id, groupIds]),
    ]);
  const editNames = [...Object.keys(ROOM_EDITS), 'deleteGroup', 'setTimeout'];
  const property = fc.property(createHistoryArbitrary(editNames, 10), (history) => {
    const [first, ...others] = mergeInEveryOrder(applyHistory(history)).map(extractContent);
    expect(others).toEqual(Array(5).fill(first));
  });
  fc.assert(property, { ...PARAMETERS, numRuns: 30 });
});

test('no phone is asked about a file whose phone has imported its own', () => {
  checkProperty((_states, [a, b]) => {
    a.importZone(b.exportZone());
    expect(b.importZone(a.exportZone()).editConflicts).toEqual([]);
  });
});

test('a timeout is a conflict exactly when neither phone has seen the value of the other', () => {
  const stepArbitrary = fc.record({
    phoneIndex: fc.nat(2),
    action: fc.constantFrom('edit', 'export', 'import'),
    number: fc.nat(99),
  });
  const property = fc.property(fc.array(stepArbitrary, { maxLength: 25, size: 'max' }), (steps) => {
    const creator = createPopulatedPhone();
    const [groupId] = creator.data.groups.keys();
    const getValue = (phone) => phone.data.groups.get(groupId).occupancyTimeoutS;
    // Each edit writes a new value, so the values that a phone has seen are its history.
    const users = [creator, creator.createPeer(2), creator.createPeer(3)].map((phone, index) => {
      phone.setTime(phone.clock.getTimeMs() + CLOCK_ERRORS_MS[index]);
      return { phone, seenValues: new Set([getValue(phone)]) };
    });
    const files = [];
    for (const [index, { phoneIndex, action, number }] of steps.entries()) {
      const { phone, seenValues } = users[phoneIndex];
      if (action === 'edit') {
        phone.commit(updateGroup(groupId, { occupancyTimeoutS: 30 + index }));
        seenValues.add(getValue(phone));
      } else if (action === 'export' || files.length === 0) {
        files.push({
          bytes: phone.exportZone(),
          value: getValue(phone),
          seenValues: new Set(seenValues),
        });
      } else {
        const file = files[number % files.length];
        const isConflict = !seenValues.has(file.value) && !file.seenValues.has(getValue(phone));
        expect(phone.importZone(file.bytes).editConflicts).toHaveLength(isConflict ? 1 : 0);
        for (const value of file.seenValues) seenValues.add(value);
      }
    }
  });
  fc.assert(property, PARAMETERS);
});
