import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';

import { formatSwitchAddress } from '../../src/domain/kinetic/label';
import { Chip } from '../../src/ui/inputs/Chip';
import type { FakeCodeScanner } from '../../test/fakes/FakeCodeScanner';
import type { SimulatedKineticSwitch } from '../../test/fakes/mesh/SimulatedKineticSwitch';
import { ChipGroup } from './ChipGroup';

const HOLD_MS = 900;
const ROCKERS = ['A', 'B'] as const;
const PRESSES = [
  { label: 'on', side: 'O', durationMs: undefined },
  { label: 'off', side: 'I', durationMs: undefined },
  { label: 'up', side: 'O', durationMs: HOLD_MS },
  { label: 'down', side: 'I', durationMs: HOLD_MS },
] as const;

interface KineticSwitchControlsProps {
  kineticSwitch: SimulatedKineticSwitch;
  scanner: FakeCodeScanner;
}

export function KineticSwitchControls({
  kineticSwitch,
  scanner,
}: KineticSwitchControlsProps): ReactElement {
  const { address } = kineticSwitch.specification;
  return (
    <ChipGroup title={`EnOcean switch ${formatSwitchAddress(address)}`}>
      <Chip
        isRaised
        icon={ScanLine}
        label="Show to the camera"
        onPress={() => scanner.showCode(kineticSwitch.label)}
      />
      {ROCKERS.flatMap((rocker) =>
        PRESSES.map(({ label, side, durationMs }) => (
          <Chip
            isRaised
            key={rocker + label}
            label={`${rocker} ${label}`}
            onPress={() => kineticSwitch.pressRocker(rocker, side, durationMs)}
          />
        )),
      )}
    </ChipGroup>
  );
}
