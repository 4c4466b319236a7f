import { createCancelledError, hasMeshErrorCode, MeshError } from '../../mesh/errors';
import type { MeshNode } from '../../mesh/transport';
import { type CancelTimer, waitFor } from '../../runtime/clock';
import { waitForResult } from '../../runtime/waitForResult';
import type { Advertisement } from '../BleCentral';
import { PduError } from '../bytes';
import { createKeyPair, type KeyPair } from '../crypto/p256';
import type { Connector } from '../gatt/Connector';
import type { Scanner } from '../gatt/Scanner';
import { decodeOobLocations, decodeProvisioningServiceData } from '../proxy/serviceData';
import type { StackServices } from '../stackServices';
import { ProvisioningLink } from './ProvisioningLink';
import { type Invitation, type ProvisioningTarget, runProvisioning } from './runProvisioning';

const ADVERTISEMENT_TIMEOUT_MS = 10_000;
const MAX_CONNECT_ATTEMPTS = 3;
const CONNECT_RETRY_DELAY_MS = 500;
/** Short, because a missed first notification is recovered only by a new connection. */
const CAPABILITIES_TIMEOUT_MS = 3_000;
/** A device ends the session after 60 s without a PDU, and does not advertise until then. */
const PREPARED_LINK_LIFETIME_MS = 30_000;
/** Defers computing `nextKeyPair` to a time when the session is waiting for the device. */
const KEY_PAIR_DELAY_MS = 300;

/** A connection to one device, open or being opened. Aborting `controller` closes it. */
interface Session {
  uuid: string;
  controller: AbortController;
  invitation: Promise<Invitation>;
}

export interface ProvisionOptions extends Omit<ProvisioningTarget, 'saveNode'> {
  /** Awaited while the connection opens; Provisioning Start follows it. It must not reject. */
  networkReady: Promise<void>;
  signal?: AbortSignal;
  saveNode(node: MeshNode, peripheralId: string): void;
}

/** Finds, connects to and invites unprovisioned devices, to identify or provision them. */
export class Provisioner {
  private readonly openSessions = new Set<Session>();
  private readonly cancellations = new WeakMap<Session, MeshError>();
  private preparedSession: Session | null = null;
  private identifySession: Session | null = null;
  private cancelPreparation: CancelTimer | null = null;
  private nextKeyPair: KeyPair | null = null;

  constructor(
    private readonly scanner: Scanner,
    private readonly connector: Connector,
    private readonly services: StackServices,
  ) {}

  /** Resolves when the attention timer starts, and stays connected, since a disconnect stops it. */
  async identify(uuid: string, durationS: number): Promise<void> {
    this.closeSession(this.identifySession);
    if (this.preparedSession?.uuid === uuid) this.closeSession(this.preparedSession);
    const session = this.openSession(uuid, durationS);
    this.identifySession = session;
    try {
      await session.invitation;
    } catch (error) {
      this.closeSession(session);
      throw this.toMeshError(session, error);
    }
    this.services.clock.startTimer(durationS * 1000, () => this.closeSession(session));
  }

  /** Takes effect in the next task, so that a `provision` of this task still gets its own connection. */
  prepare(uuid: string | null): void {
    this.cancelPreparation?.();
    this.cancelPreparation = this.services.clock.startTimer(0, () =>
      this.replacePreparedSession(uuid),
    );
  }

  async provision(uuid: string, options: ProvisionOptions): Promise<MeshNode> {
    const session = this.takePreparedSession(uuid) ?? this.openProvisioningSession(uuid);
    const cancel = (): void => this.cancelSession(session, createCancelledError());
    options.signal?.addEventListener('abort', cancel);
    if (options.signal?.aborted) cancel();
    try {
      const invitation = await session.invitation;
      await options.networkReady;
      return await runProvisioning(invitation, this.takeKeyPair(), this.services.random, {
        ...options,
        saveNode: (node) => options.saveNode(node, invitation.link.bearer.peripheralId),
      });
    } catch (error) {
      throw this.toMeshError(session, error);
    } finally {
      options.signal?.removeEventListener('abort', cancel);
      // The node offers the proxy service only on a new connection.
      this.closeSession(session);
    }
  }

  /** Closes every connection; pending calls reject with `error`. */
  cancelAll(error: MeshError): void {
    this.cancelPreparation?.();
    for (const session of [...this.openSessions]) this.cancelSession(session, error);
  }

  private cancelSession(session: Session, error: MeshError): void {
    this.cancellations.set(session, error);
    this.closeSession(session);
  }

  private replacePreparedSession(uuid: string | null): void {
    if (this.preparedSession?.uuid === uuid) return;
    this.closeSession(this.preparedSession);
    const isBeingProvisioned = [...this.openSessions].some(
      (open) => open.uuid === uuid && open !== this.identifySession,
    );
    if (uuid === null || isBeingProvisioned) return;
    const session = this.openProvisioningSession(uuid);
    this.preparedSession = session;
    const closeIfPrepared = (): void => {
      if (this.preparedSession === session) this.closeSession(session);
    };
    // After a failure, `provision` opens a new session and reports its own error.
    session.invitation.then(({ link }) => link.bearer.onClose(closeIfPrepared), closeIfPrepared);
    this.services.clock.startTimer(PREPARED_LINK_LIFETIME_MS, closeIfPrepared);
  }

  private takePreparedSession(uuid: string): Session | null {
    const session = this.preparedSession;
    if (session?.uuid !== uuid) return null;
    this.preparedSession = null;
    return session;
  }

  private openProvisioningSession(uuid: string): Session {
    this.closeSession(this.identifySession);
    this.scheduleKeyPair();
    return this.openSession(uuid, 0);
  }

  private openSession(uuid: string, attentionS: number): Session {
    const controller = new AbortController();
    const invitation = this.inviteWithRetries(uuid, attentionS, controller.signal);
    const session = { uuid, controller, invitation };
    this.openSessions.add(session);
    return session;
  }

  private closeSession(session: Session | null): void {
    if (session === null) return;
    if (this.preparedSession === session) this.preparedSession = null;
    if (this.identifySession === session) this.identifySession = null;
    this.openSessions.delete(session);
    session.controller.abort();
  }

  private async inviteWithRetries(
    uuid: string,
    attentionS: number,
    signal: AbortSignal,
  ): Promise<Invitation> {
    for (let attempt = 1; ; attempt++) {
      try {
        return await this.inviteDevice(uuid, attentionS, signal);
      } catch (error) {
        const isTransient = hasMeshErrorCode(error, 'connectionFailed', 'disconnected', 'timeout');
        if (!isTransient || attempt === MAX_CONNECT_ATTEMPTS) throw error;
      }
      if (!signal.aborted) await waitFor(this.services.clock, CONNECT_RETRY_DELAY_MS);
    }
  }

  private async inviteDevice(
    uuid: string,
    attentionS: number,
    signal: AbortSignal,
  ): Promise<Invitation> {
    const { peripheralId, serviceData } = await this.waitForAdvertisement(uuid, signal);
    const bearer = await this.connector.connect(peripheralId, 'provisioning', signal);
    if (signal.aborted) bearer.close();
    signal.addEventListener('abort', () => bearer.close());
    const link = new ProvisioningLink(bearer, this.services.clock);
    const invite = Uint8Array.of(attentionS);
    try {
      const capabilities = await link.exchangePdus(
        'invite',
        invite,
        'capabilities',
        CAPABILITIES_TIMEOUT_MS,
      );
      return { link, invite, capabilities, oobLocations: decodeOobLocations(serviceData) };
    } catch (error) {
      bearer.close();
      throw error;
    }
  }

  /** A new advertisement shows that the device accepts a connection now, and under which identifier. */
  private async waitForAdvertisement(uuid: string, signal: AbortSignal): Promise<Advertisement> {
    const { clock, dropLog } = this.services;
    const timeoutMs = this.scanner.getStartDelayMs() + ADVERTISEMENT_TIMEOUT_MS;
    const result = await waitForResult<Advertisement>(clock, { timeoutMs, signal }, (resolve) =>
      this.scanner.subscribe((advertisement) => {
        if (advertisement.service !== 'provisioning') return;
        const advertisedUuid = dropLog.tryDecode('advertising', () =>
          decodeProvisioningServiceData(advertisement.serviceData),
        );
        if (advertisedUuid === uuid) resolve(advertisement);
      }),
    );
    if (result !== null) return result;
    if (signal.aborted) throw createCancelledError();
    throw new MeshError('deviceNotFound', `uuid=${uuid} did not advertise within ${timeoutMs} ms`);
  }

  /** A key pair is used for one device only. */
  private takeKeyPair(): KeyPair {
    const keyPair = this.nextKeyPair ?? createKeyPair(this.services.random);
    this.nextKeyPair = null;
    this.scheduleKeyPair();
    return keyPair;
  }

  private scheduleKeyPair(): void {
    this.services.clock.startTimer(KEY_PAIR_DELAY_MS, () => {
      this.nextKeyPair ??= createKeyPair(this.services.random);
    });
  }

  /** An error that a caller's callback threw passes unchanged. */
  private toMeshError(session: Session, error: unknown): unknown {
    if (error instanceof PduError)
      return new MeshError('provisioningFailed', error.message, { cause: error });
    return this.cancellations.get(session) ?? error;
  }
}
