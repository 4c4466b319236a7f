import { observable, runInAction } from 'mobx';

import {
  CODE_TIMEOUT_MS,
  type OobLocation,
  type OobMethod,
  type OobOffer,
} from '../../mesh/authentication';
import type { ProvisioningOptions } from '../../mesh/transport';
import type { ZoneContext } from '../zoneContext';
import { createInputCode, listUsableMethods, normalizeCode } from './oobCodes';

/** The steps of one attempt. Only `idle` has no connection and no timeout. */
export type CodeStep =
  /** `error` ended the previous attempt. */
  | { name: 'idle'; error: unknown }
  | { name: 'connecting' }
  | { name: 'enterOnPhone'; deadlineMs: number }
  | { name: 'enterOnDevice'; deadlineMs: number; code: string }
  | { name: 'checking' };

/** A device's demand for out-of-band authentication, and the user's answer. In memory only. */
export class CodeRequest {
  /** The preferred one first. */
  readonly methods: OobMethod[];
  readonly locations: OobLocation[];
  private readonly methodIndex = observable.box(0);
  /** By method index. */
  private readonly texts = observable.map<number, string>();
  private readonly currentStep = observable.box<CodeStep>(
    { name: 'idle', error: null },
    { deep: false },
  );
  private abortController = new AbortController();
  private resolveCode: ((code: string) => void) | null = null;

  constructor(
    private readonly context: Pick<ZoneContext, 'clock' | 'random'>,
    private readonly offer: OobOffer,
  ) {
    this.methods = listUsableMethods(offer.methods);
    this.locations = offer.locations;
  }

  get method(): OobMethod {
    return this.methods[this.methodIndex.get()] ?? this.offer.methods[0];
  }

  /** What the user has typed for `method`. */
  get text(): string {
    return this.texts.get(this.methodIndex.get()) ?? '';
  }

  get code(): string {
    return normalizeCode(this.method, this.text);
  }

  get step(): CodeStep {
    return this.currentStep.get();
  }

  /** True while the timeout for entering a code runs. */
  get isAwaitingCode(): boolean {
    return this.step.name === 'enterOnPhone' || this.step.name === 'enterOnDevice';
  }

  selectMethod(index: number): void {
    if (this.step.name !== 'idle') return;
    runInAction(() => {
      this.methodIndex.set(index);
      this.endAttempt(null);
    });
  }

  /** An edit also clears the previous attempt's error. */
  setText(text: string): void {
    runInAction(() => {
      this.texts.set(this.methodIndex.get(), text);
      if (this.step.name === 'idle') this.endAttempt(null);
    });
  }

  startAttempt(): ProvisioningOptions {
    this.abortController = new AbortController();
    // The device outputs a new code in each attempt.
    if (this.method.kind === 'output') this.setText('');
    this.setStep({ name: 'connecting' });
    return {
      authentication: { method: this.method, getCode: () => this.getCode() },
      signal: this.abortController.signal,
    };
  }

  /** Answers the `enterOnPhone` step with `code`. */
  submitCode(): void {
    if (this.step.name !== 'enterOnPhone') return;
    this.setStep({ name: 'checking' });
    this.resolveCode?.(this.code);
  }

  cancelAttempt(): void {
    this.abortController.abort();
  }

  /** Ends an attempt that waits, or will wait, for the user. One that has its code goes on. */
  cancelIfUnanswered(): void {
    if (this.method.kind !== 'static' && this.step.name !== 'checking') this.cancelAttempt();
  }

  endAttempt(error: unknown): void {
    this.setStep({ name: 'idle', error });
  }

  private async getCode(): Promise<string> {
    const { method } = this;
    const deadlineMs = this.context.clock.getTimeMs() + CODE_TIMEOUT_MS;
    switch (method.kind) {
      case 'static':
        this.setStep({ name: 'checking' });
        return this.code;
      case 'output':
        return new Promise((resolve) => {
          this.resolveCode = resolve;
          this.setStep({ name: 'enterOnPhone', deadlineMs });
        });
      case 'input': {
        const code = createInputCode(method, this.context.random);
        this.setStep({ name: 'enterOnDevice', deadlineMs, code });
        return code;
      }
    }
  }

  private setStep(step: CodeStep): void {
    runInAction(() => this.currentStep.set(step));
  }
}
