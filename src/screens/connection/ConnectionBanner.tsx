import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/status/Banner';
import { useZoneSession } from '../common/storeHooks';
import { useLastingCondition } from '../common/useLastingCondition';
import { useBluetoothProblem } from './useBluetoothProblem';

export const SEARCHING_MESSAGE =
  'Move closer to a powered light. Settings that you change now are sent once the app connects.';

/** Says why live controls are disabled, and how to fix it. Nothing while the mesh is connected. */
export const ConnectionBanner = observer(function ConnectionBanner(): ReactElement | null {
  const session = useZoneSession();
  const problem = useBluetoothProblem();
  const isSearching = useLastingCondition(
    !problem && session.connectionState !== 'connected' && session.data.devices.size > 0,
  );
  if (problem) {
    return (
      <Banner
        tone="warning"
        icon={BluetoothOff}
        title={problem.title}
        message={problem.message}
        action={problem.openSettings && { label: 'Open settings', onPress: problem.openSettings }}
      />
    );
  }
  if (!isSearching) return null;
  return (
    <Banner icon={BluetoothSearching} title="Looking for your lights" message={SEARCHING_MESSAGE} />
  );
});
