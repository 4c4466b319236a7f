import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { Banner } from '../../ui/status/Banner';
import { useServices, useZoneSession } from '../common/storeHooks';
import { useBluetoothProblem } from './useBluetoothProblem';

/** A normal connection takes less, and a banner that flashes by would move the controls. */
const SEARCH_NOTICE_DELAY_MS = 5000;

export const SEARCHING_MESSAGE =
  'Move closer to a powered light. Settings that you change now are sent once the app connects.';

function SearchingBanner(): ReactElement | null {
  const { clock } = useServices();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => clock.startTimer(SEARCH_NOTICE_DELAY_MS, () => setIsVisible(true)), [clock]);
  if (!isVisible) return null;
  return (
    <Banner icon={BluetoothSearching} title="Looking for your lights" message={SEARCHING_MESSAGE} />
  );
}

/** Says why live controls are disabled, and how to fix it. Nothing while the mesh is connected. */
export const ConnectionBanner = observer(function ConnectionBanner(): ReactElement | null {
  const session = useZoneSession();
  const problem = useBluetoothProblem();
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
  const isSearching = session.connectionState !== 'connected' && session.data.devices.size > 0;
  return isSearching ? <SearchingBanner /> : null;
});
