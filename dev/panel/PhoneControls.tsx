import type { ReactElement } from 'react';

import type { BluetoothState } from '../../src/mesh/transport';
import { Chip } from '../../src/ui/inputs/Chip';
import type { Simulator } from '../Simulator';
import { ChipGroup } from './ChipGroup';
import { PositionControls, SignalControls } from './SignalControls';
import { usePolledState } from './usePolledState';

const BLUETOOTH_STATES: { state: BluetoothState; label: string }[] = [
  { state: 'ready', label: 'On' },
  { state: 'off', label: 'Off' },
  { state: 'denied', label: 'Denied' },
  { state: 'locationOff', label: 'Location off' },
];

const CAMERA_STATES = [
  { label: 'Allowed', access: 'granted', hasCamera: true },
  { label: 'Denied', access: 'denied', hasCamera: true },
  { label: 'None', access: 'granted', hasCamera: false },
];

export function PhoneControls({ simulator }: { simulator: Simulator }): ReactElement {
  const { radio, scanner } = simulator;
  usePolledState(() => [radio.transport.getBluetoothState(), scanner.access, scanner.hasCamera]);
  return (
    <>
      <ChipGroup title="Bluetooth">
        {BLUETOOTH_STATES.map(({ state, label }) => (
          <Chip
            key={state}
            label={label}
            accessibilityLabel={`Bluetooth: ${label}`}
            isSelected={radio.transport.getBluetoothState() === state}
            onPress={() => simulator.setBluetoothState(state)}
          />
        ))}
      </ChipGroup>
      {radio.kind === 'air' ? (
        <PositionControls radio={radio} />
      ) : (
        <SignalControls transport={radio.transport} />
      )}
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
