import type { AccessMessage } from '../../../src/mesh/messages';

export const ALL_NODES_ADDRESS = 0xffff;

export function isUnicastAddress(address: number): boolean {
  return address > 0 && address < 0x8000;
}

/** One decoded access message, with the keys that secured it as lower-case hex. */
export interface MeshPacket {
  netKey: string;
  ivIndex: number;
  sequence: number;
  src: number;
  dst: number;
  ttl: number;
  key: { kind: 'device' | 'application'; value: string };
  message: AccessMessage & { tid?: number };
  /** True when the message asks for a status. */
  isAcknowledged: boolean;
}

export interface HeartbeatPacket extends Pick<
  MeshPacket,
  'netKey' | 'ivIndex' | 'sequence' | 'src' | 'dst'
> {
  initialTtl: number;
}
