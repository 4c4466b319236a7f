import type { ReactElement } from 'react';
import type { Device } from '../../domain/records/schemas';
import { Button, ButtonRow } from '../../ui/inputs/Button';
import { Screen } from '../../ui/screen/Screen';
import type { ScreenChromeProps } from '../../ui/screen/ScreenFrame';
import { EmptyState } from '../../ui/status/EmptyState';
import { findWakeAdvice } from '../errors/deviceErrorMessages';
import type { RemovalActions } from './useDeviceRemoval';

interface RemovalStatusProps {
  device: Device;
  chrome: ScreenChromeProps;
  state: 'resetting' | 'unconfirmed';
  actions: RemovalActions;
}

/** Replaces Device detail from the start of a removal until it ends or the user gives it up. */
export function RemovalStatus({
  device,
  chrome,
  state,
  actions,
}: RemovalStatusProps): ReactElement {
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
  const wakeAdvice = findWakeAdvice(device);
  const advice = wakeAdvice
    ? `It may be asleep. ${wakeAdvice} Then retry.`
    : 'Check its power and move closer, then retry.';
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
      <EmptyState
        drawing="problem"
        title="Device did not confirm; retry or force remove"
        message={`${advice} Force remove is for a device that is broken or gone.`}
      />
    </Screen>
  );
}
