import { PersistentLog } from '../../src/storage/PersistentLog';
import { MemoryKeyValueStore } from '../fakes/MemoryKeyValueStore';
import { VirtualClock } from '../fakes/VirtualClock';

const clock = new VirtualClock(Date.UTC(2027, 0, 11));

test('keeps its lines across a restart, with text escaped', () => {
  const store = new MemoryKeyValueStore();
  new PersistentLog(store, clock).warn('Renamed', { name: 'a\nb', count: 2 });
  expect(new PersistentLog(store, clock).exportText()).toBe(
    '2027-01-11T00:00:00.000Z WARN Renamed name="a\\nb" count=2\n',
  );
});

test('drops the oldest lines beyond about 250 KB', () => {
  const store = new MemoryKeyValueStore();
  const log = new PersistentLog(store, clock);
  for (let index = 0; index < 10_000; index++) log.info('Line', { index });
  const text = new PersistentLog(store, clock).exportText();
  expect(text.length).toBeLessThan(270_000);
  expect(text).toMatch(/index=9999\n$/);
});

test('keeps a line in memory when the disk is full', () => {
  const store = new MemoryKeyValueStore();
  store.beforeWrite = () => {
    throw new Error('No space left on device');
  };
  const log = new PersistentLog(store, clock);
  log.error('Save failed');
  expect(log.exportText()).toContain('Save failed');
});
