// Builds the Mesh Configuration Databases of other tools, with only the fields that the import needs.
import type { CdbNetwork } from '../../src/files/cdb/parseCdb';
import { parseFile } from './sampleFiles';

type Json = Record<string, unknown>;

export function createModel(modelId: string, subscribe: string[] = [], publishTo?: string): Json {
  const publish = publishTo && { address: publishTo, index: 0 };
  return { modelId, bind: [0], subscribe, publish };
}

/** `elements` has the models of each element. */
export function createNode(unicastAddress: string, elements: Json[][], fields: Json = {}): Json {
  return {
    UUID: unicastAddress.repeat(8),
    unicastAddress,
    deviceKey: 'D'.repeat(32),
    netKeys: [{ index: 0 }],
    appKeys: [{ index: 0 }],
    elements: elements.map((models) => ({ models })),
    ...fields,
  };
}

export function createCdb(nodes: Json[], groupNames: Record<string, string> = {}): Json {
  return {
    meshName: 'Site',
    netKeys: [{ index: 0, key: 'A'.repeat(32) }],
    appKeys: [{ index: 0, boundNetKey: 0, key: 'B'.repeat(32) }],
    provisioners: [],
    nodes,
    groups: Object.entries(groupNames).map(([address, name]) => ({ address, name })),
  };
}

export function encodeFile(json: Json): Buffer {
  return Buffer.from(JSON.stringify(json));
}

export function parseNetwork(json: Json): CdbNetwork {
  const file = parseFile(encodeFile(json));
  if (file.kind !== 'cdb') throw new Error(`Expected a cdb file, got a ${file.kind} file`);
  return file.network;
}
