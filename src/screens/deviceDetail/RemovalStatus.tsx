import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import type { RemovalFailure, RemovalState } from '../../commissioning/maintenance/DeviceRemoval';
import { isBatteryPowered } from '../../domain/devices/capabilities';
import type { Device } from '../../domain/records/schemas';
import { Button, ButtonRow } from '../../ui/inputs/Button';
import { Screen } from '../../ui/screen/Screen';
import type { ScreenChromeProps } from '../../ui/screen/ScreenFrame';
import { EmptyState } from '../../ui/status/EmptyState';
import { useWhenAwake } from '../common/useWhenAwake';
import { useBluetoothProblem } from '../connection/useBluetoothProblem';
import { findWakeAdvice } from '../errors/deviceErrorMessages';
import type { RemovalActions } from './useDeviceRemoval';

interface RemovalStatusProps {
  device: Device;
  chrome: ScreenChromeProps;
  state: RemovalState;
  actions: RemovalActions;
}

function describeFailure(
  device: Device,
  state: RemovalFailure,
  isAwaitingWake: boolean,
): { title: string; message: string } {
  const forceAdvice = 'Force remove is for a device that is broken or gone.';
  if (state === 'notConnected') {
    return {
      title: 'The app wasn’t connected',
      message: `The device hasn’t been removed. Stand near a powered light, then retry. ${forceAdvice}`,
    };
  }
  const wakeAdvice = findWakeAdvice(device);
  const advice = wakeAdvice
    ? `It may be asleep. ${wakeAdvice} ${isAwaitingWake ? 'It is then removed, while this screen is open.' : 'Then retry.'}`
    : 'Check its power and move closer, then retry.';
  return {
    title: 'Device did not confirm; retry or force remove',
    message: `${advice} ${forceAdvice}`,
  };
}

/** Replaces Device detail from the start of a removal until it ends or the user gives it up. */
export const RemovalStatus = observer(function RemovalStatus({
  device,
  chrome,
  state,
  actions,
}: RemovalStatusProps): ReactElement {
  const problem = useBluetoothProblem();
  // Only once, so that a device that answers but ignores its reset can be force removed.
  const [hasWoken, setHasWoken] = useState(false);
  const isAwaitingWake = state === 'unconfirmed' && isBatteryPowered(device) && !hasWoken;
  useWhenAwake(isAwaitingWake ? device : null, () => {
    setHasWoken(true);
    actions.retryRemoval();
  });
  if (state === 'resetting') {
    const spinner = <Button label="Removing…" variant="secondary" isBusy onPress={() => {}} />;
    return (
      <Screen {...chrome} bottomActions={spinner}>
        <EmptyState
          drawing="scan"
          title="Waiting for the device"
          message="It has 10 seconds to confirm that it has reset. Stay near it."
        />
      </Screen>
    );
  }
  if (problem) {
    const buttons = (
      <>
        {problem.openSettings && <Button label="Open settings" onPress={problem.openSettings} />}
        <Button label="Keep it" variant="plain" onPress={actions.keepDevice} />
      </>
    );
    return (
      <Screen {...chrome} bottomActions={buttons}>
        <EmptyState
          drawing="bluetooth"
          title={problem.title}
          message={`The device hasn’t been removed. ${problem.message}`}
        />
      </Screen>
    );
  }
  const buttons = (
    <>
      <Button label="Retry" onPress={actions.retryRemoval} />
      <ButtonRow
        buttons={[
          { label: 'Keep it', variant: 'plain', onPress: actions.keepDevice },
          {
            label: 'Force remove',
            variant: 'plainDestructive',
            onPress: actions.confirmForcedRemoval,
          },
        ]}
      />
    </>
  );
  return (
    <Screen {...chrome} bottomActions={buttons}>
      <EmptyState drawing="problem" {...describeFailure(device, state, isAwaitingWake)} />
    </Screen>
  );
});
