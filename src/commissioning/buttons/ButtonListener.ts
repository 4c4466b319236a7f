import { type Button, isBatteryPowered, listButtons } from '../../domain/devices/capabilities';
import type { Device } from '../../domain/records/schemas';
import { getRecord } from '../../domain/records/selectors';
import { hasMeshErrorCode, MeshError } from '../../mesh/errors';
import { ModelId } from '../../mesh/models';
import { type ModelReference, USE_DEFAULT_TTL } from '../../mesh/tables/configuration';
import type { Unsubscribe } from '../../runtime/Emitter';
import { waitForResult } from '../../runtime/waitForResult';
import { createDeviceLink, type DeviceLink, type PlannedLink } from '../clients/deviceLink';
import { createPingRequest } from '../live/stateRequests';
import { CONFIGURATION_HANDLERS } from '../sync/handlers/configurationHandlers';
import { needsBinding } from '../sync/handlers/settingHandler';
import type { SyncEngine } from '../sync/SyncEngine';
import type { ZoneContext } from '../zoneContext';
import { type ButtonPress, findButtonPress } from './buttonPress';

const WAKE_TIMEOUT_MS = 60_000;
const WAKE_PING_TIMEOUT_MS = 3000;
/** Short enough that a battery keypad is still awake when its temporary publications are undone. */
const PRESS_TIMEOUT_MS = 30_000;

export type ListeningPhase = 'waking' | 'preparing' | 'listening';

export interface ListeningOptions {
  /** Which presses count. */
  commands: 'scenes' | 'all';
  signal: AbortSignal;
  onPhase(phase: ListeningPhase): void;
}

interface ListeningRun {
  deviceId: string;
  controller: AbortController;
  result: Promise<ButtonPress | null>;
}

/** Hears the presses of a switch's buttons. */
export class ButtonListener {
  private readonly runs = new Set<ListeningRun>();

  constructor(
    private readonly context: ZoneContext,
    private readonly sync: SyncEngine,
  ) {
    context.operations.register({
      isActive: () => this.runs.size > 0,
      interrupt: () => this.interruptRuns(),
    });
  }

  /** Only a button that has a publication sends anything. */
  onPress(deviceId: string, listener: (press: ButtonPress) => void): Unsubscribe {
    const { transport, document } = this.context;
    return transport.onMessage((message) => {
      const device = document.data.devices.get(deviceId);
      const press = device && findButtonPress(device, message);
      if (press) listener(press);
    });
  }

  /**
   * Also hears the buttons without a publication, which publish to the phone until this ends, so that
   * no light reacts. Resolves to null after `PRESS_TIMEOUT_MS`, or when aborted or interrupted.
   * Rejects with a `MeshError` when the switch does not answer.
   */
  async waitForPress(deviceId: string, options: ListeningOptions): Promise<ButtonPress | null> {
    const controller = new AbortController();
    options.signal.addEventListener('abort', () => controller.abort());
    const result = this.runListening(deviceId, { ...options, signal: controller.signal });
    const run = { deviceId, controller, result };
    this.runs.add(run);
    try {
      return await result;
    } catch (error) {
      if (controller.signal.aborted) return null;
      throw error;
    } finally {
      this.runs.delete(run);
    }
  }

  dispose(): void {
    for (const { controller } of this.runs) controller.abort();
  }

  private async interruptRuns(): Promise<void> {
    const runs = [...this.runs];
    for (const { controller } of runs) controller.abort();
    await Promise.allSettled(runs.map(({ result }) => result));
    await this.sync.waitForDevices(runs.map(({ deviceId }) => deviceId));
  }

  private async runListening(
    deviceId: string,
    { commands, signal, onPhase }: ListeningOptions,
  ): Promise<ButtonPress | null> {
    const { document, clock } = this.context;
    const device = getRecord(document.data, 'devices', deviceId);
    const link = createDeviceLink(this.context, device, { signal });
    if (isBatteryPowered(device)) {
      onPhase('waking');
      await waitUntilAwake(link);
    }
    onPhase('preparing');
    const resumeSync = await this.sync.pauseDevices([deviceId]);
    try {
      await this.sync.configureDevice(
        deviceId,
        ({ phase }) => !signal.aborted && !needsBinding(phase),
      );
      const plan = this.sync.getPlan(deviceId);
      if (plan === undefined) return null;
      await this.publishToPhone({ ...link, plan }, listClients(device, commands), signal);
      onPhase('listening');
      return await waitForResult<ButtonPress>(
        clock,
        { timeoutMs: PRESS_TIMEOUT_MS, signal },
        (resolve) =>
          this.onPress(deviceId, (press) => {
            if (commands === 'all' || press.sceneNumber !== null) resolve(press);
          }),
      );
    } finally {
      resumeSync();
    }
  }

  /** Each publication is stored as unknown first, so the sync engine undoes it, after a crash too. */
  private async publishToPhone(
    link: PlannedLink,
    clients: ModelReference[],
    signal: AbortSignal,
  ): Promise<void> {
    const { data, installationId } = this.context.document;
    const address = data.installations.get(installationId)?.sourceAddresses.at(-1);
    if (address === undefined)
      throw new MeshError('disconnected', 'The phone has no source address');
    const value = { address, periodS: 0, ttl: USE_DEFAULT_TTL };
    for (const client of clients) {
      const subject = { kind: 'publication', ...client } as const;
      if (signal.aborted || link.plan.has(subject)) continue;
      await CONFIGURATION_HANDLERS.binding.write(link, { kind: 'binding', ...client, value: true });
      this.sync.invalidate(link.device.id, [subject]);
      await CONFIGURATION_HANDLERS.publication.write(link, { ...subject, value });
    }
  }
}

function listClients(device: Device, commands: ListeningOptions['commands']): ModelReference[] {
  const listModelIds = ({ canSwitch, canDim, canRecall }: Button): number[] => [
    ...(canRecall ? [ModelId.sceneClient] : []),
    ...(canSwitch && commands === 'all' ? [ModelId.onOffClient] : []),
    ...(canDim && commands === 'all' ? [ModelId.levelClient] : []),
  ];
  return listButtons(device).flatMap((button) =>
    listModelIds(button).map((modelId) => ({ elementAddress: button.elementAddress, modelId })),
  );
}

async function waitUntilAwake({ context, device, request }: DeviceLink): Promise<void> {
  const deadlineMs = context.clock.getMonotonicTimeMs() + WAKE_TIMEOUT_MS;
  for (;;) {
    try {
      await request(createPingRequest(device), { timeoutMs: WAKE_PING_TIMEOUT_MS });
      return;
    } catch (error) {
      if (!hasMeshErrorCode(error, 'timeout') || context.clock.getMonotonicTimeMs() >= deadlineMs)
        throw error;
    }
  }
}
