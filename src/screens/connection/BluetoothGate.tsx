import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Button } from '../../ui/inputs/Button';
import { Screen } from '../../ui/screen/Screen';
import { navigateBack } from '../../ui/screen/ScreenFrame';
import { EmptyState } from '../../ui/status/EmptyState';
import { useBluetoothProblem } from './useBluetoothProblem';

/** Replaces a screen that needs the radio for as long as Bluetooth is unavailable. */
export const BluetoothGate = observer(function BluetoothGate({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const problem = useBluetoothProblem();
  if (!problem) return children;

  const buttons = (
    <>
      {problem.openSettings && <Button label="Open settings" onPress={problem.openSettings} />}
      <Button label="Not now" variant="secondary" onPress={navigateBack} />
    </>
  );
  return (
    <Screen bottomActions={buttons}>
      <EmptyState
        drawing="bluetooth"
        title={problem.title}
        message={`${problem.message} You can still look through your zones.`}
      />
    </Screen>
  );
});
