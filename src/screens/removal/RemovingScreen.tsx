import CircleCheck from 'lucide-react-native/icons/circle-check';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { BatchRemoval, BatchState } from '../../commissioning/maintenance/BatchRemoval';
import { formatCount } from '../../domain/labels';
import type { Device } from '../../domain/records/schemas';
import { Icon } from '../../ui/Icon';
import { Button, ButtonRow } from '../../ui/inputs/Button';
import { useConfirmation } from '../../ui/overlays/overlayContext';
import { Row } from '../../ui/rows/Row';
import type { RowPosition } from '../../ui/rows/RowGroup';
import { ListScreen } from '../../ui/screen/ListScreen';
import { Screen } from '../../ui/screen/Screen';
import { navigateBack } from '../../ui/screen/ScreenFrame';
import { EmptyState } from '../../ui/status/EmptyState';
import { ProgressCard } from '../../ui/status/SummaryCard';
import type { Tone } from '../../ui/theme/tokens';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useKeepScreenAwake } from '../common/useKeepScreenAwake';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { DEVICE_TYPE_ICONS } from '../devices/deviceTypes';
import { findWakeAdvice } from '../errors/deviceErrorMessages';
import { describeForcedRemoval } from './describeRemoval';

function describeState(state: BatchState, device: Device): { text: string; tone?: Tone } {
  switch (state) {
    case 'waiting':
      return { text: 'Waiting' };
    case 'resetting':
      return { text: 'Removing…' };
    case 'removed':
      return {
        text: device.kinetic ? 'Removed. It stops once its light is reached.' : 'Removed and reset',
      };
    case 'forced':
      return { text: 'Removed without a reset', tone: 'warning' };
    case 'kept':
      return { text: 'Still in this zone' };
    case 'notConnected':
      return { text: 'The app wasn’t connected', tone: 'warning' };
    case 'unconfirmed': {
      if (device.kinetic) return { text: 'Its light didn’t confirm.', tone: 'danger' };
      const advice =
        findWakeAdvice(device) ?? 'It may be reset already, or have no power. Retry beside it.';
      return { text: `Didn’t confirm. ${advice}`, tone: 'danger' };
    }
  }
}

function describeProgress(batch: BatchRemoval): { title: string; message: string } {
  const remainingCount = batch.remainingDevices.length;
  if (batch.isRunning) {
    return { title: 'Resetting the devices', message: 'Stay near them. The screen stays on.' };
  }
  if (remainingCount > 0) {
    const hasSilent = batch.devices.some(({ id }) => batch.getState(id) === 'unconfirmed');
    return {
      title: `${formatCount(remainingCount, 'device')} not removed`,
      message: hasSilent
        ? 'Retry, or force remove those that are broken or gone.'
        : 'The reason shows below.',
    };
  }
  const forcedCount = batch.devices.filter(({ id }) => batch.getState(id) === 'forced').length;
  return {
    title: batch.devices.length === 1 ? 'Removed' : `All ${batch.devices.length} are removed`,
    message:
      forcedCount > 0
        ? `${formatCount(forcedCount, 'device wasn’t', 'devices weren’t')} reset. One that answers later comes back.`
        : 'Each can now be added to any zone.',
  };
}

const RemovalProgress = observer(function RemovalProgress(): ReactElement {
  const { batchRemoval } = useZoneSession();
  const total = batchRemoval.devices.length;
  const count = total - batchRemoval.remainingDevices.length;
  return (
    <ProgressCard
      label="Devices removed"
      count={count}
      total={total}
      color={count === total ? 'success' : 'lightAccent'}
      {...describeProgress(batchRemoval)}
    />
  );
});

const RemovalRow = observer(function RemovalRow({
  device,
  position,
}: {
  device: Device;
  position: RowPosition;
}): ReactElement {
  const state = useZoneSession().batchRemoval.getState(device.id);
  const { text, tone } = describeState(state, device);
  return (
    <Row
      position={position}
      icon={DEVICE_TYPE_ICONS[device.type]}
      title={device.name}
      subtitle={text}
      subtitleTone={tone}
      trailing={state === 'removed' && <Icon source={CircleCheck} size={26} color="success" />}
    />
  );
});

const RemovalActions = observer(function RemovalActions(): ReactElement {
  const { batchRemoval, data, connectionState } = useZoneSession();
  const requestConfirmation = useConfirmation();
  const { runAction } = useAction();
  if (batchRemoval.isRunning) {
    return (
      <Button
        label="Stop"
        variant="secondary"
        isBusy={batchRemoval.isStopping}
        onPress={() => batchRemoval.stop()}
      />
    );
  }
  const { remainingDevices } = batchRemoval;
  if (remainingDevices.length === 0) return <Button label="Done" onPress={navigateBack} />;

  const isDisabled = connectionState === 'disconnected';
  const keepRemaining = (): void => {
    batchRemoval.keepRemaining();
    navigateBack();
  };
  const confirmForcedRemoval = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation(describeForcedRemoval(data, remainingDevices));
    if (isConfirmed) batchRemoval.forceRemoveRemaining();
  };
  return (
    <>
      <Button
        label="Retry"
        isDisabled={isDisabled}
        onPress={() => void runAction(() => batchRemoval.retry())}
      />
      <ButtonRow
        buttons={[
          {
            label: remainingDevices.length === 1 ? 'Keep it' : 'Keep them',
            variant: 'plain',
            onPress: () => void runAction(keepRemaining),
          },
          {
            label: 'Force remove',
            variant: 'plainDestructive',
            isDisabled,
            onPress: () => void runAction(confirmForcedRemoval),
          },
        ]}
      />
    </>
  );
});

/** The progress of a batch removal, and then the result for each device. */
export const RemovingScreen = observer(function RemovingScreen(): ReactElement {
  const { batchRemoval, connectionState } = useZoneSession();
  const { devices, isRunning } = batchRemoval;
  useKeepScreenAwake(isRunning);
  if (devices.length === 0) {
    return (
      <Screen>
        <EmptyState
          drawing="devices"
          title="Nothing is being removed"
          message="Under Devices, choose Select, and then the devices to remove."
        />
      </Screen>
    );
  }
  return (
    <ListScreen
      title="Remove devices"
      header={
        <>
          {connectionState === 'disconnected' && <ConnectionBanner />}
          <RemovalProgress />
        </>
      }
      items={devices}
      getKey={({ id }) => id}
      renderItem={(device, position) => <RemovalRow device={device} position={position} />}
      bottomActions={<RemovalActions />}
    />
  );
});
