import type { ReactElement } from 'react';

import { Chip } from '../../src/ui/inputs/Chip';
import { getCentre } from '../../test/fakes/air/floor';
import type { FakeMeshTransport } from '../../test/fakes/mesh/FakeMeshTransport';
import type { AirRadio } from '../phoneRadio';
import { ChipGroup } from './ChipGroup';
import { usePolledState } from './usePolledState';

const SIGNAL_QUALITIES = [
  { label: 'Good', delayMs: 40, dropRate: 0 },
  { label: 'Weak', delayMs: 150, dropRate: 0.2 },
  { label: 'Jammed', delayMs: 150, dropRate: 1 },
];

const OUT_OF_RANGE_POSITION = { x: 0, y: 500 };

export function SignalControls({ transport }: { transport: FakeMeshTransport }): ReactElement {
  usePolledState(() => transport.dropRate);
  return (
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
  );
}

/** On simulated air, the signal follows from the phone's position. */
export function PositionControls({ radio: { air, central } }: { radio: AirRadio }): ReactElement {
  usePolledState(() => air.phone.position);
  const { x, y } = air.phone.position;
  const locations = [
    ...central.radio.mesh.rooms
      .filter(({ nodes }) => nodes.length > 0)
      .map(({ name, nodes }) => ({ name, position: getCentre(nodes) })),
    { name: 'Out of range', position: OUT_OF_RANGE_POSITION },
  ];
  return (
    <ChipGroup title="Position">
      {locations.map(({ name, position }) => (
        <Chip
          key={name}
          label={name}
          accessibilityLabel={`Position: ${name}`}
          isSelected={position.x === x && position.y === y}
          onPress={() => air.phone.moveTo(position)}
        />
      ))}
      <Chip label="Drop the connection" onPress={() => central.dropConnections()} />
    </ChipGroup>
  );
}
