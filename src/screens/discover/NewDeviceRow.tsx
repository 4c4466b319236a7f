import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Zap from 'lucide-react-native/icons/zap';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { DEVICE_TYPE_LABELS, joinDetails } from '../../domain/labels';
import { IconButton } from '../../ui/inputs/IconButton';
import { CheckboxRow } from '../../ui/rows/Row';
import type { RowPosition } from '../../ui/rows/RowGroup';
import { SignalBars } from '../../ui/status/SignalBars';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { DEVICE_TYPE_ICONS } from '../devices/deviceTypes';

/** With less room, at normal text size, the signal shows only as its number. */
const MIN_WIDTH_FOR_BARS = 340;

export function formatSignal(rssiDbm: number): string {
  return `${String(rssiDbm).replace('-', '−')}\u00a0dBm`;
}

interface NewDeviceRowProps {
  uuid: string;
  position: RowPosition;
  isSingleChoice?: boolean;
}

export const NewDeviceRow = observer(function NewDeviceRow({
  uuid,
  position,
  isSingleChoice,
}: NewDeviceRowProps): ReactElement | null {
  const { discovery } = useZoneSession();
  const { width } = useWindowDimensions();
  const { textScale } = useTheme();
  const { runAction } = useAction();
  const device = discovery.getDevice(uuid);
  if (!device) return null;

  const { typeHint, advertisedName, shortId, rssi } = device;
  const title = typeHint ? DEVICE_TYPE_LABELS[typeHint] : advertisedName || 'Device';
  const changeSelection = (isChecked: boolean): void => {
    if (isSingleChoice && isChecked) discovery.clearSelection();
    discovery.toggleSelection(uuid);
  };
  return (
    <CheckboxRow
      position={position}
      icon={typeHint ? DEVICE_TYPE_ICONS[typeHint] : CircleQuestionMark}
      title={title}
      subtitle={joinDetails(shortId, formatSignal(rssi))}
      trailing={width / textScale >= MIN_WIDTH_FOR_BARS && <SignalBars rssiDbm={rssi} />}
      isChecked={discovery.isSelected(uuid)}
      onChange={changeSelection}
      action={
        <IconButton
          icon={Zap}
          label={`Identify ${title} ${shortId}`}
          variant={discovery.getIdentifyState(uuid) === 'blinking' ? 'active' : 'raised'}
          isBusy={discovery.getIdentifyState(uuid) === 'connecting'}
          onPress={() => void runAction(() => discovery.identify(uuid), { subject: typeHint })}
        />
      }
    />
  );
});
