import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '../../ui/inputs/Button';
import { Screen } from '../../ui/screen/Screen';
import { EmptyState } from '../../ui/status/EmptyState';
import { useOpenScreen } from '../common/useZonePath';

interface NoDevicesScreenProps {
  screenTitle: string;
  title: string;
  message: string;
}

/** Replaces a screen that reports on devices while the zone has none. */
export function NoDevicesScreen({ screenTitle, ...texts }: NoDevicesScreenProps): ReactElement {
  const openScreen = useOpenScreen();
  const openDiscover = (): void => openScreen('discover');
  return (
    <Screen
      title={screenTitle}
      bottomActions={<Button label="Add devices" icon={Plus} onPress={openDiscover} />}
    >
      <EmptyState drawing="devices" {...texts} />
    </Screen>
  );
}
