import type { ReactElement } from 'react';
import { Button, ButtonRow } from '../../ui/inputs/Button';
import { Screen } from '../../ui/screen/Screen';
import type { ScreenChromeProps } from '../../ui/screen/ScreenFrame';
import { EmptyState } from '../../ui/status/EmptyState';
import type { RemovalActions } from './useDeviceRemoval';

interface RemovalStatusProps {
  chrome: ScreenChromeProps;
  state: 'resetting' | 'unconfirmed';
  actions: RemovalActions;
}

/** Replaces Device detail from the start of a removal until it ends or the user gives it up. */
export function RemovalStatus({ chrome, state, actions }: RemovalStatusProps): ReactElement {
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
        message="Check its power and move closer, then retry. Force remove is for a device that is broken or gone."
      />
    </Screen>
  );
}
