import { createCancelledError, MeshError, type MeshErrorCode } from '../../mesh/errors';
import { Emitter, type Unsubscribe } from '../../runtime/Emitter';
import { type BleCentral, BleError, type BleErrorCode, type MeshService } from '../BleCentral';
import type { StackServices } from '../stackServices';
import { GattBearer } from './GattBearer';

const MAX_OPEN_CONNECTIONS = 3;
const CONNECT_TIMEOUT_MS = 6_000;

const MESH_ERROR_CODES: Partial<Record<BleErrorCode, MeshErrorCode>> = {
  unavailable: 'bluetoothUnavailable',
  serviceNotFound: 'staleGattCache',
};

interface ConnectRequest {
  peripheralId: string;
  service: MeshService;
  signal: AbortSignal;
  resolve(bearer: GattBearer): void;
  reject(error: MeshError): void;
}

/** Opens GATT connections in FIFO order: one attempt at a time, and up to `MAX_OPEN_CONNECTIONS`. */
export class Connector {
  private readonly requests = new Set<ConnectRequest>();
  private readonly limitEvents = new Emitter<void>();
  private readonly bearers = new Set<GattBearer>();
  /** The service in the GATT table that the system has cached for each peripheral. */
  private readonly cachedServices = new Map<string, MeshService>();
  private isConnecting = false;

  constructor(
    private readonly central: BleCentral,
    private readonly services: StackServices,
  ) {}

  /** True while a request waits because the limit of open connections is reached. */
  isWaitingForLimit(): boolean {
    const openCount = [...this.bearers].filter((bearer) => bearer.isOpen()).length;
    return this.requests.size > 0 && openCount >= MAX_OPEN_CONNECTIONS;
  }

  /** Reports that `isWaitingForLimit()` is true, so that an idle connection can be closed. */
  onLimitReached(listener: () => void): Unsubscribe {
    return this.limitEvents.subscribe(listener);
  }

  /** Makes one attempt. Rejects with a `MeshError`. */
  connect(peripheralId: string, service: MeshService, signal: AbortSignal): Promise<GattBearer> {
    if (signal.aborted) return Promise.reject(createCancelledError());
    return new Promise((resolve, reject) => {
      const request = { peripheralId, service, signal, resolve, reject };
      signal.addEventListener('abort', () => {
        this.requests.delete(request);
        reject(createCancelledError());
      });
      this.requests.add(request);
      this.startNextAttempt();
    });
  }

  private startNextAttempt(): void {
    const [request] = this.requests;
    if (request === undefined || this.isConnecting) return;
    if (this.bearers.size >= MAX_OPEN_CONNECTIONS) {
      if (this.isWaitingForLimit()) this.limitEvents.emit();
      return;
    }
    this.requests.delete(request);
    void this.runAttempt(request);
  }

  private async runAttempt(request: ConnectRequest): Promise<void> {
    this.isConnecting = true;
    try {
      const bearer = await this.openBearer(request);
      this.bearers.add(bearer);
      void bearer.disconnected.then(() => {
        this.bearers.delete(bearer);
        this.startNextAttempt();
      });
      if (request.signal.aborted) bearer.close();
      else request.resolve(bearer);
    } catch (error) {
      if (!request.signal.aborted) this.rejectRequest(request, error);
    }
    this.isConnecting = false;
    this.startNextAttempt();
  }

  private rejectRequest({ service, reject }: ConnectRequest, cause: unknown): void {
    const code = (cause instanceof BleError && MESH_ERROR_CODES[cause.code]) || 'connectionFailed';
    this.services.logger.warn('Connection failed', { service, reason: String(cause) });
    reject(new MeshError(code, `Could not connect to the ${service} service`, { cause }));
  }

  /** A node changes its service when it is provisioned or reset, which makes the cached table stale. */
  private async openBearer({ peripheralId, service, signal }: ConnectRequest): Promise<GattBearer> {
    const open = async (shouldRefreshGatt: boolean): Promise<GattBearer> => {
      const options = { service, shouldRefreshGatt, signal, timeoutMs: CONNECT_TIMEOUT_MS };
      const bearer = await GattBearer.connect(this.central, this.services, peripheralId, options);
      this.cachedServices.set(peripheralId, service);
      return bearer;
    };
    if ((this.cachedServices.get(peripheralId) ?? service) !== service) return open(true);
    try {
      return await open(false);
    } catch (error) {
      if (error instanceof BleError && error.code === 'serviceNotFound') return open(true);
      throw error;
    }
  }
}
