import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { SyncStatus } from '../../commissioning/sync/syncProgress';
import { isBatteryPowered } from '../../domain/devices/capabilities';
import { getShortId } from '../../domain/devices/shortId';
import { listHostedSwitches } from '../../domain/kinetic/receivers';
import { DEVICE_TYPE_LABELS, formatList, formatAddress } from '../../domain/labels';
import type { Device } from '../../domain/records/schemas';
import { listOtherOutputs } from '../../domain/records/selectors';
import type { ZoneSession } from '../../stores/ZoneSession';
import { Row } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { Footnote, SectionHeader } from '../../ui/rows/SectionHeader';
import type { Tone } from '../../ui/theme/tokens';
import { formatRelativeTime } from '../common/formatting';
import { useZoneSession } from '../common/storeHooks';
import { useNowMs } from '../common/useNowMs';
import { describeFinding, describeWaking } from '../findings/findingTexts';

interface RowValue {
  value: string;
  valueTone?: Tone;
}

const SYNC_VALUES: Record<SyncStatus, RowValue> = {
  saved: { value: 'Saved', valueTone: 'success' },
  waiting: { value: 'Waiting to be sent', valueTone: 'warning' },
  sending: { value: 'Sending…' },
  failed: { value: 'Not saved', valueTone: 'danger' },
  checking: { value: 'Checking…' },
  differs: { value: 'Differ from this zone', valueTone: 'warning' },
  outdated: { value: 'Update available', valueTone: 'warning' },
  adding: { value: 'Being added…' },
  addFailed: { value: 'Not saved', valueTone: 'danger' },
  removing: { value: 'Being removed…' },
  wasReset: { value: 'Lost in a reset', valueTone: 'danger' },
  noReceiver: { value: 'Not saved', valueTone: 'danger' },
  unmanaged: { value: 'Not sent' },
};

function describeOnlineState(
  session: ZoneSession,
  device: Device,
  hasReadFailed: boolean,
): RowValue {
  const { isOnline } = session.live.getDevice(device.id);
  if (session.connectionState !== 'connected') return { value: 'Phone not connected' };
  if (isBatteryPowered(device)) {
    const finding = session.diagnostics
      .listFindings(device.id)
      .find(({ kind }) => kind === 'noResponse');
    if (finding) {
      const { title, tone } = describeFinding(finding, device);
      return { value: title, valueTone: tone };
    }
    if (isOnline !== true || hasReadFailed) return { value: 'Probably asleep' };
  }
  if (isOnline === null) return { value: 'Not heard yet' };
  return isOnline
    ? { value: 'Online', valueTone: 'success' }
    : { value: 'Offline', valueTone: 'danger' };
}

interface DeviceFactsProps {
  device: Device;
  /** Whether the device left this screen's own request unanswered. */
  hasReadFailed: boolean;
}

export const DeviceFacts = observer(function DeviceFacts({
  device,
  hasReadFailed,
}: DeviceFactsProps): ReactElement {
  const session = useZoneSession();
  const nowMs = useNowMs();
  const { lastSeen } = session.devices.getStatus(device.id);
  const otherNames = listOtherOutputs(session.data, device).map(({ name }) => name);
  const switchNames = listHostedSwitches(session.data, device.nodeId).map(({ name }) => name);
  return (
    <>
      <SectionHeader title="About this device" />
      <RowGroup>
        <Row title="Status" {...describeOnlineState(session, device, hasReadFailed)} />
        <Row
          title="Last seen"
          value={lastSeen === null ? 'Never' : formatRelativeTime(lastSeen, nowMs)}
        />
        <Row title="Settings" {...SYNC_VALUES[session.sync.getProgress(device.id).status]} />
        <Row title="Type" value={DEVICE_TYPE_LABELS[device.type]} />
        {otherNames.length > 0 && <Row title="Same unit as" value={formatList(otherNames, 2)} />}
        {switchNames.length > 0 && <Row title="Receives" value={formatList(switchNames, 2)} />}
        <Row title="ID" value={getShortId(device.node)} />
        <Row title="Address" value={formatAddress(device.node.unicastAddress)} />
        <Row title="Firmware" value={device.node.firmware || 'Unknown'} />
      </RowGroup>
      {isBatteryPowered(device) && (
        <Footnote>{`It takes changes only while awake. ${describeWaking(device)}`}</Footnote>
      )}
    </>
  );
});
