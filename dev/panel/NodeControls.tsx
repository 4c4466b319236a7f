import type { ReactElement } from 'react';

import { joinDetails } from '../../src/domain/labels';
import { VENDOR_MODEL_ID } from '../../src/mesh/models';
import { Chip } from '../../src/ui/inputs/Chip';
import { VStack } from '../../src/ui/Stack';
import { Text } from '../../src/ui/Text';
import type { SimulatedNode } from '../../test/fakes/mesh/SimulatedNode';
import { ChipGroup } from './ChipGroup';
import { getNodeLabel } from './NodeButton';
import { OobControls } from './OobControls';
import { usePolledState } from './usePolledState';

/** "Overheat error" in the Bluetooth Assigned Numbers. */
const OVERHEAT_FAULT = 0x0e;
const HOLD_MS = 5000;
const LOW_BATTERY_PCT = 8;
const FULL_BATTERY_PCT = 100;

const MESSAGE_FAULTS = [
  { effect: 'ignore', label: 'Silent' },
  { effect: 'refuse', label: 'Refuses' },
] as const;

function describeNode(node: SimulatedNode): string {
  if (!node.isPowered) return 'No power';
  const { level, cctK, isAutomatic } = node.getLight();
  return joinDetails(
    node.isProvisioned ? `Address ${node.address}` : 'Not added',
    node.isLight && (level === 0 ? 'Off' : `${level}% · ${cctK} K`),
    isAutomatic && 'Auto',
    !node.isAwake && 'Asleep',
  );
}

/** What a person can do to one device, and the ways in which it can fail. */
export function NodeControls({ node }: { node: SimulatedNode }): ReactElement {
  usePolledState(() => [
    describeNode(node),
    node.hardware,
    MESSAGE_FAULTS.map(({ effect }) => node.hasFault(effect)),
  ]);
  const buttons = Array.from({ length: node.buttonCount }, (_, index) => index + 1);
  const holdButtons = node.hasModel(VENDOR_MODEL_ID)
    ? []
    : buttons.filter((button) => node.buttons[button - 1]?.onHold);
  const { batteryPct, healthFaults } = node.hardware;
  const isOverheating = healthFaults.length > 0;
  const isBatteryLow = batteryPct === LOW_BATTERY_PCT;
  return (
    <VStack gap="sm">
      <VStack gap="none">
        <Text variant="label">{getNodeLabel(node)}</Text>
        <Text variant="secondary">{describeNode(node)}</Text>
      </VStack>
      <OobControls node={node} />
      {(node.hasSensor || buttons.length > 0) && (
        <ChipGroup title={buttons.length > 0 ? 'Press a button' : undefined}>
          {buttons.map((button) => (
            <Chip
              key={button}
              isRaised
              label={String(button)}
              accessibilityLabel={`Press button ${button}`}
              onPress={() => node.pressButton(button)}
            />
          ))}
          {node.hasSensor && (
            <Chip isRaised label="Walk past" onPress={() => node.triggerMotion()} />
          )}
          {node.specification.isBatteryPowered && (
            <Chip isRaised label="Wake" onPress={() => node.wake()} />
          )}
        </ChipGroup>
      )}
      {holdButtons.length > 0 && (
        <ChipGroup title="Hold a button">
          {holdButtons.map((button) => (
            <Chip
              key={button}
              isRaised
              label={String(button)}
              accessibilityLabel={`Hold button ${button}`}
              onPress={() => node.pressButton(button, { holdMs: HOLD_MS })}
            />
          ))}
        </ChipGroup>
      )}
      <ChipGroup title="Faults">
        <Chip
          isRaised
          label="No power"
          isSelected={!node.isPowered}
          onPress={() => (node.isPowered ? node.cutPower() : node.restorePower())}
        />
        {MESSAGE_FAULTS.map(({ effect, label }) => (
          <Chip
            key={effect}
            isRaised
            label={label}
            isSelected={node.hasFault(effect)}
            onPress={() => {
              const wasSelected = node.hasFault(effect);
              node.clearFaults();
              if (!wasSelected) node.addFault({ effect });
            }}
          />
        ))}
        <Chip
          isRaised
          label="Overheating"
          isSelected={isOverheating}
          onPress={() => node.setHealthFaults(isOverheating ? [] : [OVERHEAT_FAULT])}
        />
        {batteryPct !== null && (
          <Chip
            isRaised
            label="Low battery"
            isSelected={isBatteryLow}
            onPress={() => node.setBatteryPct(isBatteryLow ? FULL_BATTERY_PCT : LOW_BATTERY_PCT)}
          />
        )}
        <Chip isRaised label="Lose settings" onPress={() => node.clearBindings()} />
        <Chip isRaised label="Factory reset" onPress={() => node.factoryReset()} />
      </ChipGroup>
    </VStack>
  );
}
