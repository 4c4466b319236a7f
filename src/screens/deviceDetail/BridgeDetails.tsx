import Copy from 'lucide-react-native/icons/copy';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { hasModel } from '../../domain/devices/capabilities';
import type { Device } from '../../domain/records/schemas';
import type { BridgeInfo } from '../../domain/settings/storedStatus';
import { VENDOR_MODEL_ID } from '../../mesh/models';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { Footnote, SectionHeader } from '../../ui/rows/SectionHeader';
import { Banner } from '../../ui/status/Banner';
import { useServices, useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import type { DetailsRead } from './useDeviceDetails';

const FIELDS: { key: keyof BridgeInfo; label: string }[] = [
  { key: 'ip', label: 'IP address' },
  { key: 'mask', label: 'Subnet mask' },
  { key: 'gateway', label: 'Gateway' },
  { key: 'dns', label: 'DNS' },
  { key: 'mac', label: 'MAC' },
];

interface BridgeDetailsProps {
  device: Device;
  read: DetailsRead;
}

export const BridgeDetails = observer(function BridgeDetails({
  device,
  read,
}: BridgeDetailsProps): ReactElement {
  const { devices, connectionState } = useZoneSession();
  const { system } = useServices();
  const { runAction } = useAction();
  const { bridgeInfo } = devices.getStatus(device.id);

  if (!hasModel(device, VENDOR_MODEL_ID)) {
    return (
      <Banner
        title="Network details not supported"
        message="This bridge doesn’t share them over Bluetooth. Look in its maker’s app, or in the router’s list of devices."
      />
    );
  }
  if (bridgeInfo === null) {
    if (read.hasFailed) {
      return (
        <Banner
          tone="danger"
          title="Couldn’t read the network details"
          message="The bridge didn’t answer. Check its power and move closer."
          action={{ label: 'Try again', onPress: read.retry }}
        />
      );
    }
    const message =
      connectionState === 'connected'
        ? 'Reading the network details…'
        : 'The network details show once the app connects.';
    return <Banner message={message} />;
  }

  const copyText = (text: string, successMessage: string): void =>
    void runAction(() => system.copyText(text), { successMessage });
  const allLines = FIELDS.map(({ key, label }) => `${label}: ${bridgeInfo[key]}`).join('\n');
  return (
    <>
      <SectionHeader
        title="Network"
        action={{ label: 'Copy all', onPress: () => copyText(allLines, 'Network details copied.') }}
      />
      <RowGroup>
        {FIELDS.map(({ key, label }) => (
          <Row
            key={key}
            title={label}
            value={bridgeInfo[key]}
            accessibilityLabel={`Copy ${label}, ${bridgeInfo[key]}`}
            trailing={<Icon source={Copy} size={18} color="textSecondary" />}
            hasChevron={false}
            onPress={() => copyText(bridgeInfo[key], `${label} copied.`)}
          />
        ))}
      </RowGroup>
      {(read.hasFailed || connectionState !== 'connected') && (
        <Footnote>These are the last values that the bridge reported.</Footnote>
      )}
    </>
  );
});
