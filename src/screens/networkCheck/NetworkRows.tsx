import Waypoints from 'lucide-react-native/icons/waypoints';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatCount, joinDetails } from '../../domain/labels';
import type { NetworkRow } from '../../domain/network/checkResult';
import { describeNetworkAction, describeTries } from '../../domain/network/checkTexts';
import { findPrimaryGroup } from '../../domain/records/selectors';
import { Row } from '../../ui/rows/Row';
import type { RowPosition } from '../../ui/rows/RowGroup';
import { createSection, type ListSection } from '../../ui/screen/SectionListScreen';
import { ToneBadge } from '../../ui/status/SummaryCard';
import { Text } from '../../ui/Text';
import { useZoneSession } from '../common/storeHooks';
import { useOpenScreen } from '../common/useZonePath';
import { DEVICE_TYPE_ICONS } from '../devices/deviceTypes';

interface DeviceRowProps {
  row: NetworkRow;
  position: RowPosition;
}

const DeviceRow = observer(function DeviceRow({ row, position }: DeviceRowProps): ReactElement {
  const { data } = useZoneSession();
  const openScreen = useOpenScreen();
  const { device, status, action, hopCount, answerCount, tryCount } = row;
  const subtitle = joinDetails(
    findPrimaryGroup(data, device)?.name ?? 'No group',
    hopCount !== null && formatCount(hopCount, 'hop'),
  );
  const common = { position, subtitle, onPress: () => openScreen('devices', device.id) };
  if (action === null || action.kind === 'checkElsewhere') {
    return (
      <Row
        {...common}
        icon={row.isRelay ? Waypoints : DEVICE_TYPE_ICONS[device.type]}
        title={device.name}
        value={`${answerCount} of ${tryCount} tries`}
        accessibilityLabel={`${device.name}, ${subtitle}. ${describeTries(row)}`}
      />
    );
  }
  const title = `${device.name} ${status === 'weak' ? 'has a weak link' : 'doesn’t answer'}`;
  const advice = `${describeTries(row)} ${describeNetworkAction(data, action)}`;
  return (
    <Row
      {...common}
      leading={<ToneBadge tone={status === 'weak' ? 'warning' : 'danger'} size={40} />}
      title={title}
      footer={
        <Text variant="secondary" color="textPrimary">
          {advice}
        </Text>
      }
      accessibilityLabel={`${title}, ${subtitle}. ${advice}`}
    />
  );
});

export function createDeviceSection(title: string, rows: NetworkRow[]): ListSection {
  return createSection({
    title,
    items: rows,
    getKey: ({ device }) => device.id,
    renderRow: (row, position) => <DeviceRow row={row} position={position} />,
  });
}
