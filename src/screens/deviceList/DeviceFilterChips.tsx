import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { DeviceFilter } from '../../stores/DeviceStore';
import { Chip, ChipRow } from '../../ui/inputs/Chip';
import { useZoneSession } from '../common/storeHooks';

const FILTERS: { value: DeviceFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'needsAttention', label: 'Needs attention' },
  { value: 'lights', label: 'Fixtures' },
  { value: 'sensors', label: 'Sensors' },
  { value: 'switches', label: 'Switches' },
  { value: 'bridges', label: 'Bridges' },
  { value: 'ungrouped', label: 'Not in a group' },
];

export function parseDeviceFilter(text: string | undefined): DeviceFilter {
  return FILTERS.find(({ value }) => value === text)?.value ?? 'all';
}

interface DeviceFilterChipsProps {
  filter: DeviceFilter;
  onChange: (filter: DeviceFilter) => void;
}

export const DeviceFilterChips = observer(function DeviceFilterChips({
  filter,
  onChange,
}: DeviceFilterChipsProps): ReactElement {
  const attentionCount = useZoneSession().devices.attentionDeviceIds.length;
  return (
    <ChipRow>
      {FILTERS.map(({ value, label }) => {
        const isAlert = value === 'needsAttention' && attentionCount > 0;
        return (
          <Chip
            key={value}
            label={isAlert ? `${label} ${attentionCount}` : label}
            tone={isAlert ? 'danger' : 'neutral'}
            isSelected={value === filter}
            onPress={() => onChange(value)}
          />
        );
      })}
    </ChipRow>
  );
});
