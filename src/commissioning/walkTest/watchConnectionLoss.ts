import type { CancelTimer } from '../../runtime/clock';
import type { Unsubscribe } from '../../runtime/Emitter';
import type { ZoneContext } from '../zoneContext';

const RECONNECT_TIMEOUT_MS = 10_000;

/** A change of proxy is no loss, since a room can be longer than the range of one. */
export function watchConnectionLoss(
  { clock, transport }: ZoneContext,
  onLoss: () => void,
): Unsubscribe {
  let cancelTimeout: CancelTimer | undefined;
  const unsubscribe = transport.onConnectionState((state) => {
    cancelTimeout?.();
    if (state === 'disconnected' || transport.getBluetoothState() !== 'ready') onLoss();
    else if (state === 'connecting') cancelTimeout = clock.startTimer(RECONNECT_TIMEOUT_MS, onLoss);
  });
  return () => {
    unsubscribe();
    cancelTimeout?.();
  };
}
