// The stored result of a network check, and what it means for the installer.
import { z } from 'zod';

import { isBatteryPowered } from '../devices/capabilities';
import { idSchema, timestampSchema } from '../records/fieldSchemas';
import type { Device } from '../records/schemas';
import { listPrimaryDevices } from '../records/selectors';
import type { ZoneData } from '../records/zoneData';
import { listMainsDevices } from './radioGraph';
import { getTuning } from './tuning';

/** For a node that answers each try. A link that delivers 60% does so in one check of 20. */
export const MIN_TRY_COUNT = 6;
const TRY_COUNT_AFTER_LOSS = 10;
/** For a node whose share of answers is so near `MIN_RELIABLE_SHARE` that chance would decide. */
export const MAX_TRY_COUNT = 20;
/** A sound link loses a message now and then. */
const MIN_RELIABLE_SHARE = 0.8;
const BORDERLINE_SHARES = { above: 0.5, below: 0.9 };
const MAX_SEPARATE_WEAK_COUNT = 8;

const checkedNodeSchema = z.object({
  /** The node's primary device. */
  deviceId: idSchema,
  tryCount: z.int().min(0),
  answerCount: z.int().min(0),
  /** From the node to where the phone was, which is 1 for its proxy. Null when unknown. */
  hopCount: z.int().min(1).nullable(),
  /** For a weak node: a device that does not relay, and was measured to reach it directly. */
  suggestedRelayId: idSchema.nullable(),
});

export const storedNetworkCheckSchema = z.object({
  checkedAt: timestampSchema,
  nodes: z.array(checkedNodeSchema),
  /** As in the zone's `Tuning` at that time. */
  nonRelayAddresses: z.array(z.int()),
});

export type CheckedNode = z.infer<typeof checkedNodeSchema>;
export type StoredNetworkCheck = z.infer<typeof storedNetworkCheckSchema>;

/** The one thing to do about a device that did not answer every time. */
export type NetworkAction =
  /** It never answered. */
  | { kind: 'checkPower' }
  | { kind: 'makeRelay'; relay: Device }
  /** `relay` has been made one since the check. */
  | { kind: 'checkAgain'; relay: Device }
  /** No device that could help is near it: add a mains-powered one on the way to it. */
  | { kind: 'addDevice' }
  /** It is weak or silent, and many devices are weak. See `hasSharedCause`. */
  | { kind: 'checkElsewhere' };

export interface NetworkRow extends Pick<CheckedNode, 'tryCount' | 'answerCount' | 'hopCount'> {
  device: Device;
  status: 'reliable' | 'weak' | 'silent';
  /** At the time of the check. */
  isRelay: boolean;
  /** Null for a reliable device. */
  action: NetworkAction | null;
}

export interface NetworkCheckResult {
  checkedAt: number;
  /** One for each mains-powered node, the least reliable first. */
  rows: NetworkRow[];
  /** Battery devices sleep, so they are not asked. */
  batteryDeviceCount: number;
  /** Whether devices have been added or removed, or relays have changed, since the check. */
  isOutdated: boolean;
}

export function isWeak({ answerCount, tryCount }: CheckedNode): boolean {
  return answerCount > 0 && answerCount < tryCount * MIN_RELIABLE_SHARE;
}

export function needsTry({ tryCount, answerCount }: CheckedNode): boolean {
  if (answerCount === tryCount) return tryCount < MIN_TRY_COUNT;
  const share = answerCount / tryCount;
  const isBorderline = share > BORDERLINE_SHARES.above && share < BORDERLINE_SHARES.below;
  return tryCount < (isBorderline ? MAX_TRY_COUNT : TRY_COUNT_AFTER_LOSS);
}

/**
 * Whether so many nodes are weak that the loss is probably on a path that they share, such as the link
 * of the phone's proxy, or is caused by congestion. Advice for each of them would then be wrong.
 */
export function hasSharedCause(nodes: CheckedNode[]): boolean {
  const weakCount = nodes.filter(isWeak).length;
  return weakCount > 1 && weakCount > Math.min(MAX_SEPARATE_WEAK_COUNT, nodes.length / 2);
}

function chooseAction(
  data: ZoneData,
  node: CheckedNode,
  isCauseShared: boolean,
): NetworkAction | null {
  const isSilent = node.answerCount === 0;
  if (!isSilent && !isWeak(node)) return null;
  if (isCauseShared) return { kind: 'checkElsewhere' };
  if (isSilent) return { kind: 'checkPower' };
  const relay = data.devices.get(node.suggestedRelayId ?? '');
  if (!relay) return { kind: 'addDevice' };
  const isRelaying = !getTuning(data).nonRelayAddresses.includes(relay.node.unicastAddress);
  return { kind: isRelaying ? 'checkAgain' : 'makeRelay', relay };
}

/** The devices that get one advice together. */
export function listSharedCauseRows({ rows }: NetworkCheckResult): NetworkRow[] {
  return rows.filter(({ action }) => action?.kind === 'checkElsewhere');
}

export function describeNetworkCheck(
  data: ZoneData,
  check: StoredNetworkCheck,
): NetworkCheckResult {
  const nonRelayAddresses = new Set(check.nonRelayAddresses);
  const isCauseShared = hasSharedCause(check.nodes);
  const rows = check.nodes.flatMap((node): NetworkRow[] => {
    const { deviceId, tryCount, answerCount, hopCount } = node;
    const device = data.devices.get(deviceId);
    if (!device) return [];
    const { composition, unicastAddress } = device.node;
    const answeringStatus = isWeak(node) ? 'weak' : 'reliable';
    const status = answerCount === 0 ? 'silent' : answeringStatus;
    const isRelay = composition?.features.relay === true && !nonRelayAddresses.has(unicastAddress);
    return [
      {
        device,
        tryCount,
        answerCount,
        hopCount,
        status,
        isRelay,
        action: chooseAction(data, node, isCauseShared),
      },
    ];
  });
  rows.sort(
    (first, second) => first.answerCount / first.tryCount - second.answerCount / second.tryCount,
  );
  return {
    checkedAt: check.checkedAt,
    rows,
    batteryDeviceCount: listPrimaryDevices(data).filter(isBatteryPowered).length,
    isOutdated:
      rows.length !== check.nodes.length ||
      rows.length !== listMainsDevices(data).length ||
      String(check.nonRelayAddresses) !== String(getTuning(data).nonRelayAddresses),
  };
}
