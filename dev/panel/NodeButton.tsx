import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { createShortId } from '../../src/domain/devices/shortId';
import { detectDeviceType } from '../../src/domain/devices/deviceType';
import { DEVICE_TYPE_ICONS } from '../../src/screens/devices/deviceTypes';
import { Touchable } from '../../src/ui/inputs/Touchable';
import { darkColors, radius } from '../../src/ui/theme/tokens';
import type { SimulatedNode } from '../../test/fakes/mesh/SimulatedNode';
import { getAppearance, LightGlow } from './LightGlow';
import { usePolledState } from './usePolledState';

interface NodeButtonProps {
  node: SimulatedNode;
  isSelected: boolean;
  onPress: () => void;
}

export function getNodeLabel({ name, uuid }: SimulatedNode): string {
  return `${name} · ${createShortId(uuid)}`;
}

export function NodeButton({ node, isSelected, onPress }: NodeButtonProps): ReactElement {
  return (
    <Touchable
      role="button"
      label={`Simulated ${getNodeLabel(node)}`}
      aria-expanded={isSelected}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selected]}
    >
      <NodeSymbol node={node} />
    </Touchable>
  );
}

function NodeSymbol({ node }: { node: SimulatedNode }): ReactElement {
  usePolledState(() => [getAppearance(node), node.isPowered, node.isAwake]);
  const appearance = getAppearance(node);
  if (!node.isPowered) return <ZapOff size={20} color={darkColors.danger} />;
  if (node.isLight) return <LightGlow {...appearance} size={22} />;
  const TypeIcon = DEVICE_TYPE_ICONS[detectDeviceType(node.composition)];
  const restingColor = node.isAwake ? darkColors.textPrimary : darkColors.outline;
  return <TypeIcon size={20} color={appearance.level > 0 ? darkColors.accent : restingColor} />;
}

const styles = StyleSheet.create({
  button: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.icon,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { borderColor: darkColors.textPrimary },
});
