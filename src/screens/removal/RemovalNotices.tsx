import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { createDefaultName } from '../../commissioning/adding/deviceNames';
import type { RemovedNodeNotice } from '../../commissioning/maintenance/RemovedNodes';
import { getShortId } from '../../domain/devices/shortId';
import { formatList } from '../../domain/labels';
import { findPrimaryGroup } from '../../domain/records/selectors';
import { Row } from '../../ui/rows/Row';
import { ProgressRing } from '../../ui/status/ProgressRing';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useOpenScreen } from '../common/useZonePath';
import { NoticeCard } from '../findings/NoticeCard';
import { useBatchRemoval } from './useBatchRemoval';

/** The way back to a batch that goes on while another screen shows. */
const BatchProgressRow = observer(function BatchProgressRow(): ReactElement | null {
  const { batchRemoval } = useZoneSession();
  const openScreen = useOpenScreen();
  if (!batchRemoval.isRunning) return null;
  const total = batchRemoval.devices.length;
  const count = total - batchRemoval.remainingDevices.length;
  return (
    <Row
      position="only"
      title="Removing devices"
      subtitle={`${count} of ${total} done`}
      leading={<ProgressRing label="Progress" size={40} progress={count / total} />}
      onPress={() => openScreen('removing')}
    />
  );
});

function RestoredNotice({ notices }: { notices: RemovedNodeNotice[] }): ReactElement {
  const { removal } = useZoneSession();
  const { runAction } = useAction();
  const startRemoval = useBatchRemoval();
  const deviceIds = notices.map(({ device }) => device.id);
  const names = formatList(notices.map(({ device }) => `“${device.name}”`));
  const isSingle = notices.length === 1;
  return (
    <NoticeCard
      tone="warning"
      title={isSingle ? 'A removed device is back' : `${notices.length} removed devices are back`}
      message={`${names} had been removed without a reset, and answered again.`}
      actions={[
        {
          label: isSingle ? 'Keep it' : 'Keep them',
          onPress: () => void runAction(() => removal.removedNodes.dismissNotices(deviceIds)),
        },
        { label: 'Reset and remove', onPress: () => startRemoval(deviceIds) },
      ]}
    />
  );
}

/** Names the device by its short ID, since its successor has its name. */
function ReplacedNotice({ device, outcome }: RemovedNodeNotice): ReactElement {
  const { data, removal } = useZoneSession();
  const { runAction } = useAction();
  const openScreen = useOpenScreen();
  const name = createDefaultName(device.type, getShortId(device.node));
  const group = findPrimaryGroup(data, device);
  const subject = `${name}, which was replaced${group ? ` in ${group.name}` : ''},`;
  const title = 'A replaced device has power';
  const dismiss = {
    label: 'Dismiss',
    onPress: () => void runAction(() => removal.removedNodes.dismissNotices([device.id])),
  };
  if (outcome === 'resetting') {
    const message = `${subject} answered again. The app resets it as soon as it can.`;
    return <NoticeCard tone="warning" title={title} message={message} actions={[dismiss]} />;
  }
  return (
    <NoticeCard
      tone="warning"
      title={title}
      message={`${subject} answered again and has been reset. Nothing controls it now, so disconnect it or add it as a new device.`}
      actions={[dismiss, { label: 'Add devices', onPress: () => openScreen('discover') }]}
    />
  );
}

/** A removal in progress, and the removed devices that have answered since. */
export const RemovalNotices = observer(function RemovalNotices(): ReactElement {
  const { notices } = useZoneSession().removal.removedNodes;
  const restored = notices.filter(({ outcome }) => outcome === 'restored');
  const replaced = notices.filter(({ outcome }) => outcome !== 'restored');
  return (
    <>
      <BatchProgressRow />
      {restored.length > 0 && <RestoredNotice notices={restored} />}
      {replaced.map((notice) => (
        <ReplacedNotice key={notice.device.id} {...notice} />
      ))}
    </>
  );
});
