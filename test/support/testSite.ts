import { BleMeshTransport } from '../../src/bluetooth/BleMeshTransport';
import type { Device, RoomType } from '../../src/domain/records/schemas';
import type { Clock } from '../../src/runtime/clock';
import type { Logger } from '../../src/runtime/logger';
import { FakeBleCentral } from '../fakes/ble/FakeBleCentral';
import { FakeMeshTransport } from '../fakes/mesh/FakeMeshTransport';
import { SimulatedMesh } from '../fakes/mesh/SimulatedMesh';
import type { SimulatedNode } from '../fakes/mesh/SimulatedNode';
import { SeededRandom } from '../fakes/SeededRandom';
import { VirtualClock } from '../fakes/VirtualClock';
import { exchangeKeysWithOpenSsl } from './exchangeKeysWithOpenSsl';
import { type PhoneRadio, type PhoneStorage, TestPhone } from './TestPhone';

/** `fake` is `FakeMeshTransport`; `ble` is the real stack over `FakeBleCentral`. */
export const TRANSPORT_KINDS = ['fake', 'ble'] as const;

/** Nodes write their configuration to flash 2 s after they have confirmed it. */
const FLASH_WRITE_MS = 3000;

export interface TestSiteOptions {
  transport: (typeof TRANSPORT_KINDS)[number];
  platform?: 'ios' | 'android';
  seed?: number;
  clock?: VirtualClock;
}

/** A simulated building and the phones in it, on virtual time. */
export class TestSite {
  readonly clock: VirtualClock;
  readonly mesh: SimulatedMesh;
  private readonly random: SeededRandom;

  constructor(private readonly options: TestSiteOptions) {
    this.clock = options.clock ?? new VirtualClock();
    this.random = new SeededRandom(options.seed ?? 1);
    this.mesh = new SimulatedMesh(this.clock, new SeededRandom(this.createSeed()));
  }

  createPhone(storage?: PhoneStorage): TestPhone {
    const random = new SeededRandom(this.createSeed());
    const createRadio = (clock: Clock, logger: Logger): PhoneRadio =>
      this.createRadio(clock, logger);
    return new TestPhone({ clock: this.clock, random, createRadio }, storage);
  }

  /** A phone on which a new, empty zone is open. */
  createPhoneWithZone(): TestPhone {
    const phone = this.createPhone();
    phone.app.openZone(phone.app.library.createZone());
    return phone;
  }

  /** Adds the nodes through the add queue, and throws unless all become active. */
  async addDevices(
    phone: TestPhone,
    nodes: SimulatedNode[],
    groupId: string | null = null,
  ): Promise<Device[]> {
    const { addQueue } = phone.session;
    await this.clock.resolvePromise(phone.app.bluetooth.requestAccess());
    addQueue.add(
      nodes.map(({ uuid }) => ({ uuid, typeHint: null })),
      { groupId },
    );
    await this.clock.waitUntil(() => !addQueue.isRunning, 60_000 * (nodes.length + 1));
    const failed = nodes
      .map(({ uuid }) => addQueue.getItem(uuid))
      .find((item) => item?.state !== 'active');
    if (failed) {
      throw new Error(
        `Adding ${failed.uuid} failed in step ${failed.failure?.step}: ${String(failed.failure?.error)}`,
      );
    }
    await this.waitForSync(phone);
    return nodes.map((node) => findDevice(phone, node));
  }

  /** Creates a group, adds the nodes to it and returns its ID. */
  async commissionGroup(
    phone: TestPhone,
    name: string,
    nodes: SimulatedNode[],
    roomType: RoomType | null = null,
  ): Promise<string> {
    const groupId = phone.session.groups.create(name, roomType);
    await this.addDevices(phone, nodes, groupId);
    return groupId;
  }

  async waitForConnection(phone: TestPhone): Promise<void> {
    await this.clock.waitUntil(() => phone.session.connectionState === 'connected', 120_000);
  }

  /** Waits until the sync engine can do no more. Devices may still be waiting or failed. */
  async waitForSync(phone: TestPhone): Promise<void> {
    await this.waitForConnection(phone);
    await this.clock.resolvePromise(phone.session.sync.waitForZone());
    await this.clock.advanceTime(FLASH_WRITE_MS);
  }

  /** Syncs and closes the zone, which leaves the lights on their own. */
  async disconnectPhone(phone: TestPhone): Promise<void> {
    await this.waitForSync(phone);
    phone.app.closeZone();
    await this.clock.advanceTime(1000);
  }

  private createRadio(clock: Clock, logger: Logger): PhoneRadio {
    const seed = this.createSeed();
    if (this.options.transport === 'fake') {
      return { kind: 'fake', transport: new FakeMeshTransport(this.mesh, { seed }) };
    }
    const central = new FakeBleCentral(this.mesh, { platform: this.options.platform, seed });
    central.radio.exchangeKeys = exchangeKeysWithOpenSsl;
    const random = new SeededRandom(this.createSeed());
    return {
      kind: 'ble',
      central,
      transport: new BleMeshTransport({ central, clock, random, logger }),
    };
  }

  private createSeed(): number {
    return this.random.getInteger(0, 2 ** 31);
  }
}

export function createTestSite(options: TestSiteOptions): TestSite {
  return new TestSite(options);
}

/** The record of `node` in the phone's open zone. */
export function findDevice(phone: TestPhone, node: SimulatedNode): Device {
  const device = [...phone.session.data.devices.values()].find(
    (each) => each.node.macOrUuid === node.uuid && !each.kinetic,
  );
  if (device === undefined) throw new Error(`The zone has no device with UUID ${node.uuid}`);
  return device;
}
