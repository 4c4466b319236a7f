import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { LightTarget } from '../../commissioning/live/CommandDelivery';
import { Toggle } from '../../ui/inputs/Toggle';
import { VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';
import { useZoneSession } from '../common/storeHooks';

const CONTROL_LABELS = { automatic: 'Auto', manual: 'Manual' };

interface LightToggleProps {
  target: LightTarget;
  label: string;
}

/** On and off for a group or one fixture, with its control mode underneath. */
export const LightToggle = observer(function LightToggle({
  target,
  label,
}: LightToggleProps): ReactElement {
  const { groups, lights, connectionState } = useZoneSession();
  const light = lights.getLight(target);
  const control = target.type === 'group' ? groups.getControlMode(target.id) : light.control;
  return (
    <VStack gap="none" align="center">
      <Toggle
        label={label}
        value={Boolean(light.level)}
        isDisabled={connectionState !== 'connected'}
        onChange={(isOn) => lights.setOn(target, isOn)}
      />
      <Text
        variant="caption"
        color={control === 'manual' ? 'warning' : 'textSecondary'}
        maxScale={1.3}
        style={{ marginTop: -spacing.xs }}
      >
        {control && CONTROL_LABELS[control]}
      </Text>
    </VStack>
  );
});
