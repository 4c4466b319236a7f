import type { StoredStatus } from '../../domain/settings/storedStatus';
import type { IncomingMessage } from '../../mesh/messages';

const FIRST_GROUP_ADDRESS = 0xc000;

/** False for a publication to a group, which has a TTL of its own. */
export function isReply({ dst }: Pick<IncomingMessage, 'dst'>): boolean {
  return dst < FIRST_GROUP_ADDRESS;
}

/**
 * The hops of a reply from its node to the phone, where 1 is the proxy itself. A reply starts with
 * the node's Default TTL, so this is null until the node has confirmed one.
 */
export function countReplyHops(
  { settings }: StoredStatus,
  { ttl }: Pick<IncomingMessage, 'ttl'>,
): number | null {
  const state = settings.get('defaultTtl');
  if (ttl === undefined || state?.state !== 'confirmed' || state.setting.kind !== 'defaultTtl')
    return null;
  return Math.max(1, state.setting.value - ttl + 1);
}
