import type { EnOceanCredentials } from '../../mesh/tables/enOcean';
import { assertValue, type DeviceLink } from './deviceLink';

/** The EnOcean proxy model at the element address `dst`. Its key cannot be read. */
export const enOceanClient = {
  /** Resolves to null when the model holds no switch. */
  async getSwitchAddress({ request }: DeviceLink, dst: number): Promise<string | null> {
    const { params } = await request({ dst, opcode: 'ENOCEAN_PROXY_GET', params: {} });
    return params.status === 'set' ? params.address : null;
  },

  /** The model must hold no switch. */
  async setSwitch(
    { request }: DeviceLink,
    dst: number,
    { address, key }: EnOceanCredentials,
  ): Promise<void> {
    const reply = await request({ dst, opcode: 'ENOCEAN_PROXY_SET', params: { address, key } });
    assertValue('switch', { status: 'set', address }, reply.params);
  },

  async deleteSwitch({ request }: DeviceLink, dst: number): Promise<void> {
    const reply = await request({ dst, opcode: 'ENOCEAN_PROXY_DELETE', params: {} });
    assertValue('switch', { status: 'notSet' }, reply.params);
  },
};
