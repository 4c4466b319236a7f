import { listForeignRockerLinks } from '../../domain/kinetic/foreignRockerLinks';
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
  /** Whether it already holds the switch. */
  isPaired: boolean;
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
  const isPaired = heldAddress === switchAddress;
  return { receiver, isPaired, foreignAddress: isPaired || isAwaitingUndo ? null : heldAddress };
}

/** Asks `candidates` in order. Without a match, resolves to the first offer. */
async function findOffer(
  candidates: Receiver[],
  read: (receiver: Receiver) => Promise<ReceiverOffer>,
  isMatch: (offer: ReceiverOffer) => boolean,
): Promise<ReceiverOffer | null> {
  let firstOffer: ReceiverOffer | null = null;
  let timeoutCount = 0;
  for (const receiver of candidates) {
    try {
      const offer = await read(receiver);
      if (isMatch(offer)) return offer;
      firstOffer ??= offer;
    } catch (error) {
      if (!hasMeshErrorCode(error, 'timeout', 'refused')) throw error;
      if (hasMeshErrorCode(error, 'timeout') && ++timeoutCount === MAX_TIMEOUT_COUNT) break;
    }
  }
  return firstOffer;
}

/**
 * Resolves to the candidate in which another app has paired the switch, so that no second light
 * publishes its presses. Failing that, to the first that is free, to the first that holds a foreign
 * switch, or to null when none answers. Rejects when the connection is lost.
 */
export async function searchReceivers(
  context: ZoneContext,
  candidates: Receiver[],
  switchAddress: string,
  signal: AbortSignal,
): Promise<ReceiverOffer | null> {
  const read = (receiver: Receiver): Promise<ReceiverOffer> =>
    readOffer(context, receiver, switchAddress, signal);
  const linked = candidates.filter(
    (each) => listForeignRockerLinks(context.statuses.get(each.host.id), each).length > 0,
  );
  const linkedOffer = await findOffer(linked, read, ({ isPaired }) => isPaired);
  if (linkedOffer?.isPaired) return linkedOffer;
  return findOffer(candidates, read, ({ foreignAddress }) => foreignAddress === null);
}
