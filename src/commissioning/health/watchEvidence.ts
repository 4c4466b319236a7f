import type { Device } from '../../domain/records/schemas';
import type { IncomingMessage } from '../../mesh/messages';
import type { Unsubscribe } from '../../runtime/Emitter';
import type { LiveState } from '../live/LiveState';
import { isTimeoutCause } from '../sync/syncProgress';
import type { ConfirmedWrite, ZoneContext } from '../zoneContext';

/** Updates the stored findings from the messages and confirmed writes of normal use. */
export function watchEvidence(context: ZoneContext, live: LiveState): Unsubscribe {
  const { document, findings, transport, confirmedWrites } = context;

  const isReply = ({ dst }: IncomingMessage): boolean =>
    document.data.installations.get(document.installationId)?.sourceAddresses.includes(dst) ??
    false;

  const updateStuckOn = ({ id }: Device): void => {
    const { level, isStuckOn } = live.getDevice(id);
    if (isStuckOn) findings.record(id, 'stuckOn', {});
    else if (level !== null) findings.clear(id, 'stuckOn');
  };

  const handleMessage = (message: IncomingMessage): void => {
    const device = document.findDeviceByAddress(message.src);
    if (device === undefined) return;
    // A device with a full replay list still publishes.
    const cause = findings.get(device.nodeId).noResponse?.cause;
    if (cause !== 'replayListFull' || isReply(message)) findings.clear(device.nodeId, 'noResponse');
    if (message.opcode === 'LIGHT_LC_MODE_STATUS') updateStuckOn(device);
  };

  const handleWrite = ({ device: { id }, setting: { kind } }: ConfirmedWrite): void => {
    if (kind === 'appKey' || kind === 'binding') findings.clear(id, 'ignoresCommands');
    if (isTimeoutCause(findings.get(id).syncFailed?.cause)) findings.clear(id, 'syncFailed');
  };

  const subscriptions = [
    transport.onMessage(handleMessage),
    confirmedWrites.subscribe(handleWrite),
  ];
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
