import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sun from 'lucide-react-native/icons/sun';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { findSceneLevel } from '../../domain/planning/turnOnLevel';
import type { Group } from '../../domain/records/schemas';
import { getStageLevels } from '../../domain/sensorBehaviour';
import type { ZoneSession } from '../../stores/ZoneSession';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/inputs/Touchable';
import { RowGroup, RowSurface } from '../../ui/rows/RowGroup';
import { SectionHeader } from '../../ui/rows/SectionHeader';
import { HStack, VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';
import { formatPercent } from '../../ui/values/formatValues';
import { toLightAppearance } from '../common/lightAppearance';
import { useZoneSession } from '../common/storeHooks';
import { useOpenScreen } from '../common/useZonePath';
import { LevelBar } from './LevelBar';
import { RowGlyph } from './RowGlyph';

function describeLevel(level: number | null, lightCount: number): string {
  if (lightCount === 0) return 'No lights';
  if (level === null) return 'Unknown';
  return level === 0 ? 'Off' : formatPercent(level);
}

/** The level that the row holds with daylight included, which a scene may have changed. */
function getHeldLevel({ groups, live }: ZoneSession, room: Group, row: Group): number {
  const [light] = groups.getMembers(row.id);
  const reportedLevel = light && live.getDevice(light.id).turnOnLevel;
  if (!light || !reportedLevel) return getStageLevels(room).occupied;
  return findSceneLevel(live.getIndex(), light, reportedLevel)?.level ?? reportedLevel;
}

const RowItem = observer(function RowItem({
  room,
  row,
}: {
  room: Group;
  row: Group;
}): ReactElement {
  const session = useZoneSession();
  const { lights, groups, calibration } = session;
  const openScreen = useOpenScreen();
  const light = lights.getLight({ type: 'group', id: row.id });
  const { level } = light;
  const levelText = describeLevel(level, groups.getMembers(row.id).length);
  const followsDaylight = calibration.findActive(row.id) !== null;
  const isRegulating = followsDaylight && light.control === 'automatic';
  const daylightPct = isRegulating && level ? getHeldLevel(session, room, row) - level : 0;
  return (
    <RowSurface>
      <Touchable
        role="button"
        label={[row.name, levelText, ...(followsDaylight ? ['dims with daylight'] : [])].join(', ')}
        onPress={() => openScreen('groups', row.id)}
        style={styles.item}
      >
        <RowGlyph row={row} />
        <VStack fill gap="sm">
          <HStack gap="sm" align="flex-end">
            <HStack fill wrap gap="xs" justify="space-between">
              <Text variant="row" style={styles.name}>
                {row.name}
              </Text>
              {followsDaylight && (
                <HStack gap="xs">
                  <Icon source={Sun} size={16} color="daylight" />
                  <Text variant="label" color="textSecondary">
                    Daylight
                  </Text>
                </HStack>
              )}
            </HStack>
            <Text variant="row" color={level ? 'textPrimary' : 'textSecondary'} isTabular>
              {levelText}
            </Text>
          </HStack>
          <LevelBar light={toLightAppearance(light)} daylightPct={daylightPct} />
        </VStack>
        <Icon source={ChevronRight} size={18} color="textSecondary" />
      </Touchable>
    </RowSurface>
  );
});

/** The rows of a room with their live levels. Nothing for a room without rows. */
export const RowsSection = observer(function RowsSection({
  room,
}: {
  room: Group;
}): ReactElement | null {
  const rows = useZoneSession().rows.list(room.id);
  const openScreen = useOpenScreen();
  if (rows.length === 0) return null;
  const action = { label: 'Edit rows', onPress: (): void => openScreen('groups', room.id, 'rows') };
  return (
    <>
      <SectionHeader title="Rows" action={action} />
      <RowGroup>
        {rows.map((row) => (
          <RowItem key={row.id} room={room} row={row} />
        ))}
      </RowGroup>
    </>
  );
});

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  name: { flexShrink: 1 },
});
