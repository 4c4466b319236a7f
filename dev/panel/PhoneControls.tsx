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

const CAMERA_STATES = [
  { label: 'Allowed', access: 'granted', hasCamera: true },
  { label: 'Denied', access: 'denied', hasCamera: true },
  { label: 'None', access: 'granted', hasCamera: false },
];

export function PhoneControls({
  simulator: { transport, scanner },
}: {
  simulator: Simulator;
}): ReactElement {
  usePolledState(() => [
    transport.getBluetoothState(),
    transport.dropRate,
    scanner.access,
    scanner.hasCamera,
  ]);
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
      <ChipGroup title="Camera">
        {CAMERA_STATES.map(({ label, ...settings }) => (
          <Chip
            key={label}
            label={label}
            accessibilityLabel={`Camera: ${label}`}
            isSelected={
              scanner.access === settings.access && scanner.hasCamera === settings.hasCamera
            }
            onPress={() => Object.assign(scanner, settings)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
