import type { StoredStatus } from '../../domain/settings/storedStatus';
import type { IncomingMessage } from '../../mesh/messages';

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
