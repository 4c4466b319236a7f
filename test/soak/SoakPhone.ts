import type { MeshTransport } from '../../src/mesh/transport';
import type { ZoneSession } from '../../src/stores/ZoneSession';
import type { TestPhone } from '../support/TestPhone';

const ASYNC_TRANSPORT_METHODS = ['send', 'request', 'provision', 'connectToNode'] as const;

/** One phone across all runs of its app, with its storage faults and its pending promises. */
export class SoakPhone {
  /** Writes fail while this is true. */
  isDiskFull = false;
  /** The app is killed in place of the write that this counts down to. */
  writeCountUntilKill = Infinity;
  private isBluetoothOn = true;
  private pendingPromises = new Set<{ label: string }>();

  constructor(
    readonly name: string,
    private readonly zoneId: string,
    public run: TestPhone,
    private readonly recordTrace: (text: string) => void,
  ) {
    this.instrumentRun();
  }

  get session(): ZoneSession {
    return this.run.session;
  }

  /** Of the present run only: a killed process takes its promises with it. */
  listPendingPromises(): string[] {
    return [...this.pendingPromises].map(({ label }) => label);
  }

  /** The result rejects when `promise` does, so an unhandled rejection stays unhandled. */
  trackPromise<Result>(label: string, promise: Promise<Result>): Promise<Result> {
    const { pendingPromises } = this;
    const entry = { label };
    pendingPromises.add(entry);
    return promise.finally(() => pendingPromises.delete(entry));
  }

  openZone(): void {
    this.run.app.openZone(this.zoneId);
  }

  setBluetoothOn(isOn: boolean): void {
    this.isBluetoothOn = isOn;
    this.run.central.setState(isOn ? 'ready' : 'off');
  }

  restartIfKilled(): void {
    if (!this.run.isKilled) return;
    this.run = this.run.restart();
    this.pendingPromises = new Set();
    this.writeCountUntilKill = Infinity;
    this.instrumentRun();
    if (!this.isBluetoothOn) this.setBluetoothOn(false);
    this.openZone();
  }

  private instrumentRun(): void {
    const { run } = this;
    run.keyValueStore.beforeWrite = (key) => {
      if (--this.writeCountUntilKill <= 0) run.kill();
      if (run.isKilled || this.isDiskFull) throw new Error(`Write of "${key}" failed`);
    };
    const { transport, log } = run.services;
    const warn = log.warn.bind(log);
    log.warn = (message, fields) => {
      this.recordTrace(`    log of ${this.name}: ${message} ${JSON.stringify(fields ?? {})}`);
      warn(message, fields);
    };
    for (const method of ASYNC_TRANSPORT_METHODS) this.trackCalls(transport, method);
  }

  private trackCalls(
    transport: MeshTransport,
    method: (typeof ASYNC_TRANSPORT_METHODS)[number],
  ): void {
    const { run } = this;
    const call = transport[method].bind(transport) as (...args: unknown[]) => Promise<unknown>;
    Object.assign(transport, {
      [method]: (...args: unknown[]) =>
        run.isKilled ? call(...args) : this.trackPromise(`transport.${method}`, call(...args)),
    });
  }
}
