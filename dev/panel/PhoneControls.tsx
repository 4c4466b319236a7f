import type { ReactElement } from 'react';

import type { BluetoothState } from '../../src/mesh/transport';
import { Chip } from '../../src/ui/inputs/Chip';
import type { Simulator } from '../Simulator';
import { ChipGroup } from './ChipGroup';
import { usePolledState } from './usePolledState';

const BLUETOOTH_STATES: { state: BluetoothState; label: string }[] = [
  { state: 'ready', label: 'On' },
  { state: 'off', label: 'Off' },
  { state: 'denied', label: 'Denied' },
  { state: 'locationOff', label: 'Location off' },
];

const SIGNAL_QUALITIES = [
  { label: 'Good', delayMs: 40, dropRate: 0 },
  { label: 'Weak', delayMs: 150, dropRate: 0.2 },
  { label: 'Jammed', delayMs: 150, dropRate: 1 },
];

export function PhoneControls({
  simulator: { transport },
}: {
  simulator: Simulator;
}): ReactElement {
  usePolledState(() => [transport.getBluetoothState(), transport.dropRate]);
  return (
    <>
      <ChipGroup title="Bluetooth">
        {BLUETOOTH_STATES.map(({ state, label }) => (
          <Chip
            key={state}
            label={label}
            accessibilityLabel={`Bluetooth: ${label}`}
            isSelected={transport.getBluetoothState() === state}
            onPress={() => transport.setBluetoothState(state)}
          />
        ))}
      </ChipGroup>
      <ChipGroup title="Signal">
        {SIGNAL_QUALITIES.map(({ label, ...settings }) => (
          <Chip
            key={label}
            label={label}
            accessibilityLabel={`Signal: ${label}`}
            isSelected={transport.dropRate === settings.dropRate}
            onPress={() => Object.assign(transport, settings)}
          />
        ))}
        <Chip label="Drop the connection" onPress={() => transport.dropConnection()} />
      </ChipGroup>
    </>
  );
}
