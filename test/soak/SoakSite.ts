import { RuleError } from '../../src/domain/errors';
import { MeshError } from '../../src/mesh/errors';
import { StorageError } from '../../src/storage/errors';
import { getRadio, type SimulatedRadio } from '../fakes/ble/SimulatedRadio';
import type { SimulatedMesh } from '../fakes/mesh/SimulatedMesh';
import type { SimulatedNode } from '../fakes/mesh/SimulatedNode';
import { SeededRandom } from '../fakes/SeededRandom';
import type { VirtualClock } from '../fakes/VirtualClock';
import { exportZoneFile, importAndOpenZone } from '../support/fileTransfer';
import { createTestSite, type TestSite } from '../support/testSite';
import { SoakPhone } from './SoakPhone';

/** The errors that a screen explains to the user. Any other error fails the run. */
function isExpectedError(error: unknown): boolean {
  return error instanceof RuleError || error instanceof StorageError || error instanceof MeshError;
}

/** The building, the three phones and the trace of one seed. */
export class SoakSite {
  readonly random: SeededRandom;
  readonly clock: VirtualClock;
  readonly mesh: SimulatedMesh;
  readonly phones: SoakPhone[] = [];
  readonly trace: string[] = [];
  readonly failures: string[] = [];
  /** The keys of the devices that a user took out of the zone without a confirmed reset. */
  readonly abandonedDeviceKeys = new Set<string>();
  /** The nodes from which a power cut has taken configuration that they had confirmed. */
  readonly nodesWithFlashLoss = new Set<SimulatedNode>();
  /** How many times something that a store called saved was compared with the nodes. */
  checkedClaimCount = 0;
  private readonly testSite: TestSite;
  private readonly startMs: number;

  constructor(seed: number) {
    const platform = seed % 2 === 0 ? 'ios' : 'android';
    this.testSite = createTestSite({ transport: 'ble', platform, seed });
    this.random = new SeededRandom(-seed);
    this.clock = this.testSite.clock;
    this.mesh = this.testSite.mesh;
    this.startMs = this.clock.getTimeMs();
  }

  get radio(): SimulatedRadio {
    return getRadio(this.mesh);
  }

  /** Phone A commissions two groups and shares the zone. Five devices are left to add. */
  async setUp(): Promise<void> {
    const { mesh, testSite } = this;
    const creator = testSite.createPhoneWithZone();
    await testSite.commissionGroup(creator, 'Office', [
      mesh.addNode('fixture'),
      mesh.addNode('twoElementFixture', { firmware: 'telink' }),
      mesh.addNode('oneElementFixture'),
      mesh.addNode('wallSwitch'),
    ]);
    await testSite.commissionGroup(creator, 'Hall', [mesh.addNode('fixture')]);
    creator.session.timers.setLocation({ latitude: 51.5, longitude: 0 });
    mesh.addNode('fixture', { hopCount: 2, sharesSubscriptions: this.drawBoolean() });
    mesh.addNode(this.pick(['ledvance-a19', 'tuya-cct-bulb'] as const));
    mesh.addNode('twoElementFixture', { firmware: 'telink' });
    mesh.addNode(this.pick(['dimmableFixture', 'fixtureWithoutSensor', 'onOffFixture'] as const));
    mesh.addNode(this.pick(['ceilingSensor', 'batteryCeilingSensor', 'pirWallSwitch'] as const));

    const { zoneId } = creator.session;
    const file = await exportZoneFile(testSite, creator);
    const recordTrace = (text: string): void => this.record(text);
    this.phones.push(new SoakPhone('A', zoneId, creator, recordTrace));
    for (const name of ['B', 'C']) {
      const phone = new SoakPhone(name, zoneId, testSite.createPhone(), recordTrace);
      await importAndOpenZone(testSite, phone.run, file);
      this.phones.push(phone);
    }
  }

  pick<Item>(items: readonly [Item, ...Item[]]): Item;
  pick<Item>(items: Iterable<Item>): Item | undefined;
  pick<Item>(items: Iterable<Item>): Item | undefined {
    const list = [...items];
    return list[this.random.getInteger(0, list.length - 1)];
  }

  drawBoolean(probability = 0.5): boolean {
    return this.random.getFraction() < probability;
  }

  cutPower(node: SimulatedNode): void {
    const timeMs = this.clock.getTimeMs();
    if (timeMs < (node.state.flash?.untilMs ?? 0)) this.nodesWithFlashLoss.add(node);
    node.cutPower();
  }

  record(text: string): void {
    const elapsedS = (this.clock.getTimeMs() - this.startMs) / 1000;
    this.trace.push(`${elapsedS.toFixed(1).padStart(7)} s  ${text}`);
  }

  /** Starts a store action as a screen does, and resolves when it has ended. Never rejects. */
  async perform(phone: SoakPhone, description: string, action: () => unknown): Promise<void> {
    const label = `${phone.name}: ${description}`;
    this.record(label);
    try {
      await phone.trackPromise(description, Promise.resolve(action()));
    } catch (error) {
      this.record(`${label} -> ${String(error)}`);
      if (!isExpectedError(error)) this.failures.push(`${label} threw ${formatError(error)}`);
    }
  }

  /** Exports the sender's zone and imports it into the receiver, unless a fault stops either. */
  transferZone(sender: SoakPhone, receiver: SoakPhone): Promise<void> {
    const { app, files, session } = sender.run;
    return this.perform(sender, `send the zone to ${receiver.name}`, async () => {
      await app.library.exportZone(session.zoneId);
      const file = files.sharedFiles.pop();
      if (file) void this.importFile(receiver, file.bytes);
    });
  }

  private importFile(phone: SoakPhone, bytes: Uint8Array): Promise<void> {
    const { app, files } = phone.run;
    const { imports } = app;
    if (imports.state.status !== 'idle') return Promise.resolve();
    return this.perform(phone, 'import', async () => {
      files.queuePickedFile('zone', bytes);
      await imports.pickFile('zone');
      await imports.apply({ isOlderFileConfirmed: true });
      const { state } = imports;
      imports.dismiss();
      if ('error' in state) throw state.error;
    });
  }
}

export function formatError(error: unknown): string {
  return (error instanceof Error && error.stack) || String(error);
}
