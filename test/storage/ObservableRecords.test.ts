import { autorun, runInAction } from 'mobx';

import { ObservableRecords } from '../../src/storage/ObservableRecords';

function observeRecords<Result>(read: (records: ObservableRecords<number>) => Result) {
  const records = new ObservableRecords<number>();
  runInAction(() => records.set('a', 1));
  const results: Result[] = [];
  autorun(() => results.push(read(records)));
  return { records, results };
}

test('a reader of one ID sees that record change, and ignores the others', () => {
  const { records, results } = observeRecords((each) => each.get('a'));
  runInAction(() => records.set('b', 2));
  runInAction(() => records.set('a', 3));
  expect(results).toEqual([1, 3]);
});

test('a reader of an absent ID sees it added and deleted', () => {
  const { records, results } = observeRecords((each) => each.get('b'));
  runInAction(() => records.set('b', 2));
  runInAction(() => records.set('b', undefined));
  expect(results).toEqual([undefined, 2, undefined]);
});

test('a reader of the values sees a replaced record', () => {
  const { records, results } = observeRecords((each) => [...each.values()]);
  runInAction(() => records.set('a', 3));
  expect(results).toEqual([[1], [3]]);
});

test('a reader of the keys sees an added record, but not a replaced one', () => {
  const { records, results } = observeRecords((each) => [...each.keys()]);
  runInAction(() => records.set('a', 3));
  runInAction(() => records.set('b', 2));
  expect(results).toEqual([['a'], ['a', 'b']]);
});
