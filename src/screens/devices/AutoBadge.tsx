import { computed } from 'mobx';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isLight } from '../../domain/devices/capabilities';
import type { Device } from '../../domain/records/schemas';
import { findPrimaryGroup, reportsMotion } from '../../domain/records/selectors';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { useZoneSession } from '../common/storeHooks';

/** Whether a sensor drives a group that is in Auto. Call it in an `observer`. */
export function useIsInAutoMode(device: Device | undefined): boolean {
  const { data, groups } = useZoneSession();
  // Computed, so that a change of the group's level renders none of its sensors.
  const isInAutoMode = useMemo(
    () =>
      computed(() => {
        if (!device || isLight(device) || !device.node.isManaged || !reportsMotion(device))
          return false;
        const group = findPrimaryGroup(data, device);
        return group !== undefined && groups.getControlMode(group.id) === 'automatic';
      }),
    [data, groups, device],
  );
  return isInAutoMode.get();
}

export function AutoBadge({ size = 24 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.badge, shape, { borderColor: colors.success }]}>
      <Text variant={size > 32 ? 'cardTitle' : 'label'} color="success" maxScale={1}>
        A
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderWidth: 1.5 },
});
