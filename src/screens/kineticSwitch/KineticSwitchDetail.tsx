import RadioTower from 'lucide-react-native/icons/radio-tower';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatSwitchAddress } from '../../domain/kinetic/label';
import { findReceiver } from '../../domain/kinetic/receivers';
import { DEVICE_TYPE_LABELS } from '../../domain/labels';
import type { KineticSwitch } from '../../domain/records/schemas';
import { useConfirmation, useToast } from '../../ui/overlays/overlayContext';
import { Row } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { SectionHeader } from '../../ui/rows/SectionHeader';
import { Screen } from '../../ui/screen/Screen';
import type { ScreenChromeProps } from '../../ui/screen/ScreenFrame';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useOpenScreen } from '../common/useZonePath';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { DeviceGroups, UngroupedNotice } from '../deviceDetail/DeviceGroups';
import { DeviceMenu } from '../deviceDetail/DeviceMenu';
import { DeviceFindings } from '../findings/DeviceFindings';
import { SwitchButtons } from '../switches/SwitchButtons';
import { PressTest } from './PressTest';

interface KineticSwitchDetailProps {
  device: KineticSwitch;
  chrome: ScreenChromeProps;
  isBesideList: boolean;
  onRemoved?: () => void;
}

/** Device detail for a switch that can be neither asked, identified nor reset. */
export const KineticSwitchDetail = observer(function KineticSwitchDetail({
  device,
  chrome,
  isBesideList,
  onRemoved,
}: KineticSwitchDetailProps): ReactElement {
  const { data, removal } = useZoneSession();
  const openScreen = useOpenScreen();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const { runAction } = useAction();
  const host = findReceiver(data, device)?.host;

  const confirmRemoval = async (): Promise<void> => {
    const hostText = host
      ? `It stops working as soon as the app reaches “${host.name}”, which keeps its own settings. `
      : '';
    const isConfirmed = await requestConfirmation({
      title: `Remove “${device.name}”?`,
      message: `${hostText}To add it again, you need its label.`,
      confirmLabel: 'Remove switch',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removal.remove(device.id);
    showToast({ message: `Removed “${device.name}”.`, tone: 'success' });
    onRemoved?.();
  };

  return (
    <Screen
      {...chrome}
      headerActions={<DeviceMenu device={device} onRemove={() => void runAction(confirmRemoval)} />}
    >
      {!isBesideList && <ConnectionBanner />}
      <DeviceFindings device={device} />
      <UngroupedNotice device={device} />
      {host && (
        <>
          <SwitchButtons device={device} />
          <PressTest key={host.id} deviceId={device.id} />
          <SectionHeader
            title="Received by"
            action={{
              label: 'Change',
              onPress: () => openScreen('devices', device.id, 'receiver'),
            }}
          />
          <RowGroup>
            <Row
              icon={RadioTower}
              title={host.name}
              onPress={() => openScreen('devices', host.id)}
            />
          </RowGroup>
        </>
      )}
      <DeviceGroups device={device} />
      <SectionHeader title="About this device" />
      <RowGroup>
        <Row title="Type" value={DEVICE_TYPE_LABELS[device.type]} />
        <Row title="ID" value={formatSwitchAddress(device.kinetic.address)} />
        <Row title="Power" value="From each press" />
      </RowGroup>
    </Screen>
  );
});
