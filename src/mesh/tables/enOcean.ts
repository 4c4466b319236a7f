import { defineMessages } from '../messageTable';

/** Silvair's EnOcean Switch Mesh Proxy Server. Each instance publishes for one kinetic switch. */
export const ENOCEAN_PROXY_MODEL_ID = 0x0136_0001;

export interface EnOceanCredentials {
  /** 6 bytes as lower-case hex, in the order of the label. */
  address: string;
  /** 16 bytes as lower-case hex. A secret. */
  key: string;
}

export type EnOceanProxyStatus =
  { status: 'set'; address: string } | { status: 'notSet' | 'error' };

export const ENOCEAN_MESSAGES = defineMessages('application', {
  ENOCEAN_PROXY_GET: { status: 'ENOCEAN_PROXY_STATUS' },
  /** A proxy that is set refuses another address, and keeps its old key for the same address. */
  ENOCEAN_PROXY_SET: {
    params: {} as EnOceanCredentials,
    status: 'ENOCEAN_PROXY_STATUS',
    isMatchingStatus: (_: EnOceanCredentials, { status }: EnOceanProxyStatus) =>
      status !== 'notSet',
  },
  ENOCEAN_PROXY_DELETE: {
    status: 'ENOCEAN_PROXY_STATUS',
    isMatchingStatus: (_: object, { status }: EnOceanProxyStatus) => status !== 'set',
  },
  ENOCEAN_PROXY_STATUS: { params: {} as EnOceanProxyStatus },
});
