import { NetworkState } from '../../../src/bluetooth/network/NetworkState';
import { MemoryMeshNetwork } from '../../contract/MemoryMeshNetwork';
import { VirtualClock } from '../../fakes/VirtualClock';
import { createStackServices, failWrites, PHONE_ADDRESS, updateCounters } from '../BleBench';

const DAY_MS = 86_400_000;

function createState(counters = {}) {
  const clock = new VirtualClock();
  const network = new MemoryMeshNetwork(PHONE_ADDRESS);
  updateCounters(network, { ivChangedAt: clock.getTimeMs(), ...counters });
  const restart = () => new NetworkState(network, createStackServices(clock));
  return { clock, network, restart, state: restart() };
}

function createBeacon(ivIndex, isIvUpdateActive = false) {
  return { ivIndex, isIvUpdateActive, isKeyRefreshActive: false };
}

describe('sequence numbers', () => {
  test('continues above every used number after a restart', () => {
    const { state, restart } = createState();
    const { seq } = state.takeSequenceNumbers(3);

    expect(restart().takeSequenceNumbers(1).seq).toBeGreaterThan(seq + 2);
  });

  test('writes to storage once for a thousand numbers', () => {
    const { state, network } = createState();
    const saveCounters = jest.spyOn(network, 'saveCounters');

    for (let count = 0; count < 1000; count++) state.takeSequenceNumbers(1);

    expect(saveCounters).toHaveBeenCalledTimes(1);
  });

  test('returns no number while its reservation cannot be stored', () => {
    const { state, network } = createState();
    failWrites(network);

    expect(() => state.takeSequenceNumbers(1)).toThrow('Disk full');
    expect(() => state.takeSequenceNumbers(1)).toThrow('Disk full');
  });

  test('keeps the segments of one message under one source address at exhaustion', () => {
    const { state } = createState({ sequenceLimit: 0xffffff });

    expect(state.takeSequenceNumbers(2)).toMatchObject({ src: PHONE_ADDRESS - 1, seq: 0 });
  });
});

describe('IV index', () => {
  test('transmits with the previous index during an update', () => {
    const { state } = createState({ ivIndex: 4, sequenceLimit: 500 });

    state.applyBeacon(createBeacon(5, true));

    expect(state.takeSequenceNumbers(1)).toMatchObject({ ivIndex: 4, seq: 500 });
  });

  test('restarts the sequence when the update ends', () => {
    const { state } = createState({ ivIndex: 5, isIvUpdateActive: true, sequenceLimit: 500 });

    state.applyBeacon(createBeacon(5));

    expect(state.takeSequenceNumbers(1)).toMatchObject({ ivIndex: 5, seq: 0 });
  });

  test.each([createBeacon(4), createBeacon(5, true)])('does not go back to %o', (beacon) => {
    const { state } = createState({ ivIndex: 5 });

    state.applyBeacon(beacon);

    expect(state.getBeaconState()).toEqual(createBeacon(5));
  });

  test('reports that a proxy on an earlier index cannot be used', () => {
    expect(createState({ ivIndex: 5 }).state.applyBeacon(createBeacon(4))).toBe(false);
  });

  test('ignores an index more than 42 ahead of a recently confirmed one', () => {
    const { state } = createState({ ivIndex: 5 });

    state.applyBeacon(createBeacon(48));

    expect(state.getBeaconState().ivIndex).toBe(5);
  });

  test('recovers a larger step after a long absence', async () => {
    const { state, clock } = createState({ ivIndex: 5 });
    await clock.advanceTime(800 * DAY_MS);

    state.applyBeacon(createBeacon(100));

    expect(state.getBeaconState().ivIndex).toBe(100);
  });

  test('learns that an imported index is still being introduced', () => {
    const { state } = createState({ ivIndex: 5, ivChangedAt: null });

    state.applyBeacon(createBeacon(5, true));

    expect(state.getBeaconState()).toEqual(createBeacon(5, true));
  });

  test('recovers any step after a new node has repeated the imported index', () => {
    const { state } = createState({ ivChangedAt: null });
    state.applyBeacon(createBeacon(0));

    state.applyBeacon(createBeacon(100));

    expect(state.getBeaconState().ivIndex).toBe(100);
  });

  test('recovers any step from an unconfirmed index', () => {
    const { state } = createState({ ivChangedAt: null });

    state.applyBeacon(createBeacon(1000));

    expect(state.getBeaconState().ivIndex).toBe(1000);
  });
});

describe("a PDU with the phone's source address", () => {
  test('is an echo when the phone has used its number', () => {
    const { state } = createState();
    const origin = state.takeSequenceNumbers(1);

    expect(state.checkForEcho(origin)).toBe(true);
    expect(state.takeSequenceNumbers(1).src).toBe(origin.src);
  });

  test('replaces the address when the phone has not reached its number', () => {
    const { state } = createState();
    const origin = state.takeSequenceNumbers(1);

    state.checkForEcho({ ...origin, seq: origin.seq + 1 });

    expect(state.takeSequenceNumbers(1).src).not.toBe(origin.src);
  });
});
