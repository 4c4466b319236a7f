// A site that another app has set up: the nodes hold their configuration, and a database describes it.
import { formatHex } from '../../src/files/cdb/hex';
import { ModelId } from '../../src/mesh/models';
import type { ScheduleEntry } from '../../src/mesh/tables/sceneAndTime';
import { findSubscriptionKey } from '../fakes/mesh/models/subscriptionSharing';
import type { NodeKind, NodeOptions } from '../fakes/mesh/nodeKinds';
import { createModelKey } from '../fakes/mesh/nodeState';
import type { SimulatedNode } from '../fakes/mesh/SimulatedNode';
import { importAndOpenZone } from './fileTransfer';
import type { TestPhone } from './TestPhone';
import { createTestSite, type TestSite, type TestSiteOptions } from './testSite';

const NET_KEY = '11'.repeat(16);
const APP_KEY = '22'.repeat(16);
const ADDRESSES_PER_NODE = 0x10;

export class ForeignSite {
  readonly site: TestSite;

  constructor(
    private readonly groupNames: Record<number, string>,
    transport: TestSiteOptions['transport'] = 'fake',
  ) {
    this.site = createTestSite({ transport });
  }

  /** With every model bound. */
  addNode(kind: NodeKind, name: string, options: NodeOptions = {}): SimulatedNode {
    const node = this.site.mesh.addNode(kind, { ...options, name });
    const address = this.site.mesh.nodes.length * ADDRESSES_PER_NODE;
    const deviceKey = formatHex(address, 32).toLowerCase();
    node.provision({ netKey: NET_KEY, netKeyIndex: 0, ivIndex: 0, address, deviceKey });
    node.state.config.appKeys[0] = APP_KEY;
    node.composition.elements.forEach(({ sigModelIds, vendorModelIds }, index) => {
      for (const modelId of [...sigModelIds, ...vendorModelIds]) {
        if (modelId === ModelId.configurationServer) continue;
        node.state.config.bindings[createModelKey(index, modelId)] = [0];
      }
    });
    return node;
  }

  /** Imports the database on a new phone. */
  async importZone(): Promise<TestPhone> {
    const groups = Object.entries(this.groupNames).map(([address, name]) => ({
      name,
      address: formatHex(Number(address)),
      parentAddress: '0000',
    }));
    const database = {
      version: '1.0.1',
      meshUUID: '33'.repeat(16),
      meshName: 'Site',
      netKeys: [{ index: 0, key: NET_KEY, phase: 0 }],
      appKeys: [{ index: 0, boundNetKey: 0, key: APP_KEY }],
      provisioners: [],
      nodes: this.site.mesh.nodes.map(encodeNode),
      groups,
    };
    const phone = this.site.createPhone();
    await importAndOpenZone(this.site, phone, Buffer.from(JSON.stringify(database)));
    await this.site.waitForConnection(phone);
    return phone;
  }
}

export function subscribeModel(
  node: SimulatedNode,
  elementIndex: number,
  modelId: number,
  addresses: number[],
): void {
  const all = [...node.listSubscriptions(modelId, elementIndex), ...addresses];
  node.state.config.subscriptions[findSubscriptionKey(node, elementIndex, modelId)] = [
    ...new Set(all),
  ];
  node.mesh.updateRoutes(node);
}

export function publishModel(
  node: SimulatedNode,
  elementIndex: number,
  modelId: number,
  publishAddress: number,
): void {
  node.state.config.publications[createModelKey(elementIndex, modelId)] = {
    elementAddress: node.address + elementIndex,
    modelId,
    publishAddress,
    appKeyIndex: 0,
    ttl: 0xff,
    periodMs: 0,
    retransmitCount: 0,
    retransmitIntervalMs: 50,
  };
}

/** An entry for every day, with `fields` replaced. */
export function createEntry(fields: Partial<ScheduleEntry>): ScheduleEntry {
  const dates = { year: 0x64, months: 0xfff, day: 0, weekdays: 0x7f };
  const time = { hour: 0, minute: 0, second: 0 };
  return { index: 0, ...dates, ...time, action: 'off', transitionMs: 0, sceneNumber: 0, ...fields };
}

function encodeNode(node: SimulatedNode): object {
  const { companyId, elements, features } = node.composition;
  return {
    UUID: node.uuid,
    name: node.name,
    unicastAddress: formatHex(node.address),
    deviceKey: node.credentials?.deviceKey,
    netKeys: [{ index: 0 }],
    appKeys: [{ index: 0 }],
    cid: formatHex(companyId),
    features: { relay: 1, proxy: 1, friend: 2, lowPower: features.lowPower ? 1 : 2 },
    elements: elements.map(({ sigModelIds, vendorModelIds }, index) => ({
      models: [...sigModelIds, ...vendorModelIds].map((modelId) => {
        const { publishAddress: address, appKeyIndex } = node.getPublication(modelId, index) ?? {};
        return {
          modelId: formatHex(modelId, vendorModelIds.includes(modelId) ? 8 : 4),
          bind: node.isBound(modelId, index) ? [0] : [],
          subscribe: node.listSubscriptions(modelId, index).map((each) => formatHex(each)),
          publish: address && { address: formatHex(address), index: appKeyIndex },
        };
      }),
    })),
  };
}
