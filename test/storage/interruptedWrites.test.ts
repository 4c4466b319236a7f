import { deleteRecord } from '../../src/domain/records/references';
import { createPopulatedPhone, DataPhone } from '../support/DataPhone';

function createPeerFile() {
  const peer = createPopulatedPhone().createPeer(2);
  peer.addDevice({ groupIds: [peer.addGroup('Lobby').id] });
  peer.commit({ type: 'updateZone', fields: { name: 'Head office' } });
  return peer.exportZone();
}

const OPERATIONS = [
  ['creating a zone', () => new DataPhone(), (phone) => phone.repository.createZone('Office')],
  ['adding a device', createPopulatedPhone, (phone) => phone.addDevice()],
  [
    'deleting a group',
    createPopulatedPhone,
    (phone) =>
      phone.commit(...deleteRecord(phone.data, 'groups', [...phone.data.groups.keys()][0])),
  ],
  ['importing a new zone', () => new DataPhone(), (phone) => phone.importZone(createPeerFile())],
  ['merging a file', createPopulatedPhone, (phone) => phone.importZone(createPeerFile())],
  [
    'deleting a zone',
    createPopulatedPhone,
    (phone) => phone.repository.deleteZone(phone.data.zone.id),
  ],
] as const;

function readContent(phone) {
  return phone.repository
    .listZones()
    .map(({ content }) => ({ counts: content?.counts, ...phone.createFileContent() }));
}

/** Runs the operation once for each of its writes, failing that write and all that follow. */
function listInterruptedRuns(createPhone, runOperation) {
  const runs = [];
  for (let failingIndex = 0; ; failingIndex++) {
    const phone = createPhone();
    let writeCount = 0;
    phone.keyValueStore.beforeWrite = () => {
      if (writeCount++ >= failingIndex) throw new Error('No space left on device');
    };
    let errorCode = null;
    try {
      runOperation(phone);
    } catch (error) {
      errorCode = error.code ?? String(error);
    }
    if (writeCount === 0) throw new Error('runOperation made no storage write');
    if (writeCount <= failingIndex) return runs;
    phone.keyValueStore.beforeWrite = () => undefined;
    runs.push({ phone, errorCode });
  }
}

describe.each(OPERATIONS)('%s, interrupted at each write', (_title, createPhone, runOperation) => {
  const finishedPhone = createPhone();
  const before = readContent(finishedPhone);
  runOperation(finishedPhone);
  const after = readContent(finishedPhone);

  test('leaves the next run all of it or, after an error, none of it', () => {
    const runs = listInterruptedRuns(createPhone, runOperation);
    expect(new Set(runs.map((run) => run.errorCode))).toEqual(new Set(['writeFailed', null]));
    for (const { phone, errorCode } of runs) {
      expect(readContent(phone.restart())).toEqual(errorCode === null ? after : before);
    }
  });

  test('shows in memory what is stored', () => {
    for (const { phone } of listInterruptedRuns(createPhone, runOperation)) {
      expect(readContent(phone)).toEqual(readContent(phone.restart()));
    }
  });
});

test('keeps an edit made after an interrupted commit', () => {
  const runs = listInterruptedRuns(createPopulatedPhone, (phone) =>
    phone.importZone(createPeerFile()),
  );
  for (const phone of runs.flatMap((run) => [run.phone.restart(), run.phone])) {
    phone.commit({ type: 'updateZone', fields: { name: 'Edited' } });
    expect(phone.restart().data.zone.name).toBe('Edited');
  }
});
