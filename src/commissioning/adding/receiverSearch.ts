import type { Receiver } from '../../domain/kinetic/receivers';
import { hasMeshErrorCode } from '../../mesh/errors';
import { ENOCEAN_PROXY_MODEL_ID } from '../../mesh/tables/enOcean';
import { bindModel } from '../clients/bindModel';
import { createDeviceLink } from '../clients/deviceLink';
import { enOceanClient } from '../clients/enOceanClient';
import type { ZoneContext } from '../zoneContext';

export interface ReceiverOffer {
  receiver: Receiver;
  /** The switch that it holds and this zone lacks, which would stop working. */
  foreignAddress: string | null;
}

/** Bounds the search, since each node that does not answer takes a whole timeout. */
const MAX_TIMEOUT_COUNT = 3;

async function readOffer(
  context: ZoneContext,
  receiver: Receiver,
  switchAddress: string,
  signal: AbortSignal,
): Promise<ReceiverOffer> {
  const { host, elementAddress } = receiver;
  const link = createDeviceLink(context, host, { signal });
  // Only the plan of a node that has a switch binds the model.
  await bindModel(link, elementAddress, ENOCEAN_PROXY_MODEL_ID);
  const heldAddress = await enOceanClient.getSwitchAddress(link, elementAddress);
  const isAwaitingUndo = [...context.statuses.get(host.id).settings.values()].some(
    ({ setting }) => setting.kind === 'kineticPairing' && setting.switchAddress === heldAddress,
  );
  const isForeign = heldAddress !== switchAddress && !isAwaitingUndo;
  return { receiver, foreignAddress: isForeign ? heldAddress : null };
}

/**
 * Asks `candidates` in order, and resolves to the first that is free. Failing that, to the first
 * that holds a foreign switch, or to null when none answers. Rejects when the connection is lost.
 */
export async function searchReceivers(
  context: ZoneContext,
  candidates: Receiver[],
  switchAddress: string,
  signal: AbortSignal,
): Promise<ReceiverOffer | null> {
  let firstOffer: ReceiverOffer | null = null;
  let timeoutCount = 0;
  for (const receiver of candidates) {
    try {
      const offer = await readOffer(context, receiver, switchAddress, signal);
      if (offer.foreignAddress === null) return offer;
      firstOffer ??= offer;
    } catch (error) {
      if (!hasMeshErrorCode(error, 'timeout', 'refused')) throw error;
      if (hasMeshErrorCode(error, 'timeout') && ++timeoutCount === MAX_TIMEOUT_COUNT) break;
    }
  }
  return firstOffer;
}
