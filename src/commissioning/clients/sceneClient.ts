import { getModelAddress } from '../../domain/devices/capabilities';
import { ModelId } from '../../mesh/models';
import { SceneStatus } from '../../mesh/tables/sceneAndTime';
import { assertSuccess, type DeviceLink } from './deviceLink';

/** The Scene Server and its Setup Server. */
export const sceneClient = {
  async getRegister({ device, request }: DeviceLink): Promise<number[]> {
    const dst = getModelAddress(device, ModelId.sceneServer);
    return (await request({ dst, opcode: 'SCENE_REGISTER_GET', params: {} })).params.sceneNumbers;
  },

  /** Any change after Scene Store ends the current scene, also one that has been undone since. */
  async getCurrentScene({ device, request }: DeviceLink): Promise<number> {
    const dst = getModelAddress(device, ModelId.sceneServer);
    return (await request({ dst, opcode: 'SCENE_GET', params: {} })).params.currentScene;
  },

  /** Scene Store Unacknowledged. `getCurrentScene` tells whether it arrived. */
  sendStore({ context, device }: DeviceLink, sceneNumber: number): Promise<void> {
    const dst = getModelAddress(device, ModelId.sceneSetupServer);
    return context.transport.send({ dst, opcode: 'SCENE_STORE', params: { sceneNumber } });
  },

  async storeScene({ device, request }: DeviceLink, sceneNumber: number): Promise<void> {
    const dst = getModelAddress(device, ModelId.sceneSetupServer);
    assertSuccess(await request({ dst, opcode: 'SCENE_STORE', params: { sceneNumber } }));
  },

  async deleteScene({ device, request }: DeviceLink, sceneNumber: number): Promise<void> {
    const dst = getModelAddress(device, ModelId.sceneSetupServer);
    const reply = await request({ dst, opcode: 'SCENE_DELETE', params: { sceneNumber } });
    if (reply.params.status !== SceneStatus.notFound) assertSuccess(reply);
  },
};
