import { computed, observable, runInAction } from 'mobx';

import { checkNetwork } from '../commissioning/network/checkNetwork';
import type { NetworkTuner } from '../commissioning/network/NetworkTuner';
import type { TuningStage } from '../commissioning/network/Surveyor';
import type { ZoneContext } from '../commissioning/zoneContext';
import {
  describeNetworkCheck,
  type NetworkCheckResult,
  type StoredNetworkCheck,
  storedNetworkCheckSchema,
} from '../domain/network/checkResult';
import { chooseRelay } from '../domain/network/surveyEdits';
import { getTuning } from '../domain/network/tuning';
import { getRecord } from '../domain/records/selectors';
import { MeshError } from '../mesh/errors';

const RESULT_KEY = 'networkCheck';

export type NetworkCheckState =
  | { status: 'idle' }
  /** `progress` runs from 0 to 1. */
  | { status: 'checking'; progress: number }
  /** The connection was lost, or the result was not stored. The previous result stays. */
  | { status: 'failed'; error: unknown };

/** "Network check": who answers and how reliably, and what to do about each weak link. */
export class NetworkStore {
  private readonly stateBox = observable.box<NetworkCheckState>(
    { status: 'idle' },
    { deep: false },
  );
  private readonly latestResult = computed(() => {
    const { local, data } = this.context.document;
    const check = local.get(RESULT_KEY, storedNetworkCheckSchema);
    return check ? describeNetworkCheck(data, check) : null;
  });
  private abortController: AbortController | undefined;

  constructor(
    private readonly context: ZoneContext,
    private readonly tuner: NetworkTuner,
  ) {}

  get state(): NetworkCheckState {
    return this.stateBox.get();
  }

  get isChecking(): boolean {
    return this.state.status === 'checking';
  }

  /** Of the last check that this phone completed. */
  get result(): NetworkCheckResult | null {
    return this.latestResult.get();
  }

  /** What the tuning in the background is doing; null when nothing. It pauses during a check. */
  get tuningStage(): TuningStage | null {
    return this.tuner.stage;
  }

  /** Never rejects: a failure shows in `state`. */
  async startCheck(): Promise<void> {
    const { document, clock, logger } = this.context;
    this.abortController?.abort();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    const setState = (state: NetworkCheckState): void => {
      if (!signal.aborted) runInAction(() => this.stateBox.set(state));
    };
    setState({ status: 'checking', progress: 0 });
    try {
      const { nonRelayAddresses } = getTuning(document.data);
      const nodes = await checkNetwork(this.context, {
        signal,
        onProgress: (progress) => setState({ status: 'checking', progress }),
      });
      if (signal.aborted) return;
      const check: StoredNetworkCheck = { checkedAt: clock.getTimeMs(), nodes, nonRelayAddresses };
      runInAction(() => {
        document.local.set(RESULT_KEY, check);
        setState({ status: 'idle' });
      });
      this.tuner.scheduleVerification();
    } catch (error) {
      if (!(error instanceof MeshError))
        logger.error('Network check failed', { error: String(error) });
      setState({ status: 'failed', error });
    }
  }

  /** The previous result stays. */
  stopCheck(): void {
    this.abortController?.abort();
    runInAction(() => this.stateBox.set({ status: 'idle' }));
  }

  /** Stores the choice, or throws. The sync engine then writes it to the device. */
  makeRelay(deviceId: string): void {
    const { document } = this.context;
    document.commit(chooseRelay(document.data, getRecord(document.data, 'devices', deviceId).node));
    this.tuner.scheduleRun();
  }

  dispose(): void {
    this.stopCheck();
  }
}
