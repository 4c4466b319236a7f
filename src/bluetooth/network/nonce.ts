export const NonceType = { network: 0, application: 1, device: 2, proxy: 3 } as const;

interface NonceFields {
  type: number;
  /** CTL and TTL in a network nonce, ASZMIC in an application or device nonce, else 0. */
  flags: number;
  seq: number;
  src: number;
  /** 0 in a network or proxy nonce. */
  dst: number;
  ivIndex: number;
}

/** The four nonces share one layout (Mesh Protocol 1.1, section 3.9.5). */
export function createNonce({ type, flags, seq, src, dst, ivIndex }: NonceFields): Uint8Array {
  const nonce = new Uint8Array(13);
  const view = new DataView(nonce.buffer);
  view.setUint8(0, type);
  view.setUint32(1, flags * 2 ** 24 + seq);
  view.setUint16(5, src);
  view.setUint16(7, dst);
  view.setUint32(9, ivIndex);
  return nonce;
}
