import type { ReactElement } from 'react';

import { Chip } from '../../src/ui/inputs/Chip';
import { Text } from '../../src/ui/Text';
import type { OobSpecification } from '../../test/fakes/mesh/SimulatedOob';
import { NEW_DEVICES_ROOM_NAME } from '../scenarios/buildScenario';
import type { ScenarioName } from '../simulationState';
import type { Simulator } from '../Simulator';
import { ChipGroup } from './ChipGroup';
import { usePolledState } from './usePolledState';

const MINUTE_MS = 60_000;

const TIME_STEPS = [
  { label: '1 min', durationMs: MINUTE_MS },
  { label: '15 min', durationMs: 15 * MINUTE_MS },
  { label: '1 hour', durationMs: 60 * MINUTE_MS },
  { label: '6 hours', durationMs: 360 * MINUTE_MS },
];

const SCENARIOS: { name: ScenarioName; label: string }[] = [
  { name: 'office', label: 'Sample office' },
  { name: 'fresh', label: 'Fresh install' },
  { name: 'large', label: '500 devices' },
  { name: 'emptyZone', label: 'Empty zone' },
  { name: 'longNames', label: 'Long names' },
  { name: 'mixedBrands', label: 'Mixed brands' },
  { name: 'radioRange', label: 'Radio range' },
  { name: 'school', label: 'School' },
  { name: 'schoolOnAir', label: 'School with radio range' },
  { name: 'classrooms', label: 'Six classrooms' },
];

const OOB_WITH_EVERY_METHOD: OobSpecification = {
  policy: 'demanded',
  staticValue: '0f1e2d3c4b5a69788796a5b4c3d2e1f0',
  output: { actions: ['blink', 'beep', 'vibrate', 'number', 'text'], size: 6 },
  input: { actions: ['push', 'twist', 'number', 'text'], size: 6 },
  // "On device".
  information: 0x8000,
};

export function SiteControls({ simulator }: { simulator: Simulator }): ReactElement {
  const { clock, mesh } = simulator;
  usePolledState(() => clock.isSkipping);
  const installLight = (oob: OobSpecification | null): void => {
    mesh.addNode('fixture', {
      room: NEW_DEVICES_ROOM_NAME,
      position: simulator.phonePosition,
      oob,
    });
  };
  const cyclePower = (): void => {
    const poweredNodes = mesh.nodes.filter((node) => node.isPowered);
    for (const node of poweredNodes) node.cutPower();
    for (const node of poweredNodes) node.restorePower();
  };
  return (
    <>
      <ChipGroup title="Advance the clock">
        {TIME_STEPS.map(({ label, durationMs }) => (
          <Chip
            key={label}
            label={label}
            accessibilityLabel={`Advance ${label}`}
            isDisabled={clock.isSkipping}
            onPress={() => void (clock.isSkipping || clock.advanceTime(durationMs))}
          />
        ))}
      </ChipGroup>
      <ChipGroup title="Building">
        <Chip label="Install a new light" onPress={() => installLight(null)} />
        <Chip
          label="Install a light that needs a code"
          onPress={() => installLight(OOB_WITH_EVERY_METHOD)}
        />
        <Chip label="Brief power cut" onPress={cyclePower} />
      </ChipGroup>
      <ChipGroup title="Start again">
        {SCENARIOS.map(({ name, label }) => (
          <Chip key={name} label={label} onPress={() => simulator.startScenario(name)} />
        ))}
      </ChipGroup>
      <Text variant="secondary">Starting again discards the zones and the simulated devices.</Text>
    </>
  );
}
