import { useEffect, useMemo, useState } from 'react';
import type { ReceiverOffer } from '../../commissioning/adding/receiverSearch';
import type { Receiver } from '../../domain/kinetic/receivers';
import { useServices, useZoneSession } from '../common/storeHooks';

export interface ReceiverSearch {
  status: 'disconnected' | 'searching' | 'found' | 'noAnswer';
  /** Null unless `status` is `found`. */
  offer: ReceiverOffer | null;
  /** The user's own choice, if any. */
  chosen: Receiver | undefined;
  choose: (receiver: Receiver) => void;
  retry: () => void;
}

/** Searches again when the group, the choice or the connection changes. Call it in an `observer`. */
export function useReceiverSearch(switchAddress: string, groupId: string | null): ReceiverSearch {
  const { kineticSwitches, connectionState } = useZoneSession();
  const { log } = useServices();
  const [choice, setChoice] = useState<{ chosen?: Receiver }>({});
  const [result, setResult] = useState<{ query: object; offer: ReceiverOffer | null }>();
  const isConnected = connectionState === 'connected';
  const query = useMemo(
    () => (isConnected ? { switchAddress, groupId, ...choice } : null),
    [isConnected, switchAddress, groupId, choice],
  );

  useEffect(() => {
    if (query === null) return;
    const abortController = new AbortController();
    const showOffer = (offer: ReceiverOffer | null): void => {
      if (!abortController.signal.aborted) setResult({ query, offer });
    };
    kineticSwitches.searchReceiver(query, abortController.signal).then(showOffer, (error) => {
      log.info('Receiver search was interrupted', { error: String(error) });
      showOffer(null);
    });
    return () => abortController.abort();
  }, [kineticSwitches, log, query]);

  const search = {
    offer: null,
    chosen: choice.chosen,
    choose: (chosen: Receiver) => setChoice({ chosen }),
    retry: () => setChoice({ ...choice }),
  };
  if (query === null) return { ...search, status: 'disconnected' };
  if (result?.query !== query) return { ...search, status: 'searching' };
  return { ...search, status: result.offer ? 'found' : 'noAnswer', offer: result.offer };
}
