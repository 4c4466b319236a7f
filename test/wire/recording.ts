import { getRadio } from '../fakes/ble/SimulatedRadio';
import type { SimulatedMesh } from '../fakes/mesh/SimulatedMesh';
import { type Dissection, dissectPdus } from './dissect';
import type { CaptureKeys } from './tshark';

/**
 * Records all proxy PDUs from now on, and returns the function that dissects them. The keys come
 * from the nodes. Nodes added from now on offer only CMAC provisioning, which tshark can read.
 */
export function startWireRecording(mesh: SimulatedMesh): () => Dissection {
  const radio = getRadio(mesh);
  const pdus = radio.log.startRecording();
  const keys: CaptureKeys = { netKey: '', appKey: '', ivIndex: 0, deviceKeys: [] };

  mesh.onNodeEvent(({ node, type }) => {
    if (type === 'added') radio.getNodeRadio(node).algorithms = ['cmac'];
    if (type === 'provisioned' && node.credentials) {
      const { netKey, ivIndex, address, deviceKey } = node.credentials;
      Object.assign(keys, { netKey, ivIndex });
      keys.deviceKeys.push({ address, deviceKey });
    }
  });

  return () => {
    const [appKey = ''] = mesh.nodes.flatMap((node) => node.listAppKeys());
    return dissectPdus(pdus, { ...keys, appKey });
  };
}
