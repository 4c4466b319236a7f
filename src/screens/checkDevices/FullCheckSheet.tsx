import Building from 'lucide-react-native/icons/building';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { estimateFullCheckS } from '../../commissioning/health/quickCheck';
import { formatCount, joinDetails } from '../../domain/labels';
import type { Device } from '../../domain/records/schemas';
import { OptionSheet, type SheetOption } from '../../ui/overlays/OptionSheet';
import { describeDuration } from '../common/formatting';
import { useZoneSession } from '../common/storeHooks';

interface FullCheckSheetProps {
  /** Null is the whole zone. */
  onSelect: (groupId: string | null) => void;
  onClose: () => void;
}

export const FullCheckSheet = observer(function FullCheckSheet(
  sheet: FullCheckSheetProps,
): ReactElement {
  const { groups, data, context } = useZoneSession();
  const describeCheck = (devices: Device[]): string =>
    joinDetails(
      formatCount(devices.length, 'device'),
      describeDuration(estimateFullCheckS(context, devices)),
    );
  const options: SheetOption<string | null>[] = [
    {
      value: null,
      label: 'The whole zone',
      description: describeCheck([...data.devices.values()]),
      icon: Building,
    },
    ...groups.list.flatMap(({ id, name }) => {
      const members = groups.getMembers(id);
      if (members.length === 0) return [];
      return { value: id, label: name, description: describeCheck(members), icon: LayoutGrid };
    }),
  ];
  return (
    <OptionSheet
      {...sheet}
      title="Full check"
      subtitle="Reads every setting of each device"
      options={options}
    />
  );
});
