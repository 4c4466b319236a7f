import KeyRound from 'lucide-react-native/icons/key-round';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, joinDetails } from '../../domain/labels';
import type { ZoneSummary } from '../../stores/ZoneLibraryStore';
import { readZoneOverview } from '../../stores/zoneOverview';
import { Touchable } from '../../ui/inputs/Touchable';
import { Card } from '../../ui/rows/Card';
import { HStack, VStack } from '../../ui/Stack';
import { SegmentBar } from '../../ui/status/SegmentBar';
import { StatusLine } from '../../ui/status/StatusLine';
import { Text } from '../../ui/Text';
import { getLightGradient, isLit } from '../../ui/theme/lightColor';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { MIN_TARGET_SIZE, spacing } from '../../ui/theme/tokens';
import { formatRelativeTime } from '../common/formatting';
import { toLightAppearance } from '../common/lightAppearance';
import { useNowMs } from '../common/useNowMs';
import { describeUnexportedDevices } from './describeUnexportedDevices';

const MAX_SEGMENT_COUNT = 24;

interface ZoneCardProps {
  zone: ZoneSummary;
  menu: ReactElement;
  onOpen: () => void;
  onExport: () => void;
}

export const ZoneCard = observer(function ZoneCard({
  zone,
  menu,
  onOpen,
  onExport,
}: ZoneCardProps): ReactElement {
  const { colors } = useTheme();
  const nowMs = useNowMs();
  const { groupLights, attentionCount, hasUnsavedChanges, manualGroupIds } = readZoneOverview(
    zone.local,
  );
  const manualGroupCount = manualGroupIds.length;

  const counts = joinDetails(
    formatCount(zone.deviceCount, 'device'),
    formatCount(zone.groupCount, 'group'),
  );
  const lastSyncText =
    zone.lastSyncedAt === null
      ? 'Not synced yet'
      : `Synced ${formatRelativeTime(zone.lastSyncedAt, nowMs)}`;
  const syncText = hasUnsavedChanges ? 'Changes not saved in the devices' : lastSyncText;
  const attentionText =
    attentionCount > 0 && formatCount(attentionCount, 'needs attention', 'need attention');
  const manualText = manualGroupCount > 0 && `${formatCount(manualGroupCount, 'group')} in Manual`;
  const damageText =
    zone.unreadableRecordCount > 0 &&
    `${formatCount(zone.unreadableRecordCount, 'item')} can’t be read. Import this zone’s file to repair it.`;
  const reminder = describeUnexportedDevices(zone.unexportedDeviceCount);
  const segmentCount = Math.min(MAX_SEGMENT_COUNT, Math.max(1, zone.groupCount));
  const segmentColors = Array.from({ length: segmentCount }, (_, index) => {
    const groupLight = groupLights[index];
    const light = groupLight && toLightAppearance(groupLight);
    return isLit(light) ? getLightGradient(light)[0] : null;
  });

  return (
    <Card style={styles.card}>
      <Touchable
        role="button"
        label={[zone.name, counts, syncText, attentionText, manualText, damageText]
          .filter(Boolean)
          .join(', ')}
        onPress={onOpen}
        style={styles.body}
      >
        <VStack gap="none" style={styles.titles}>
          <Text variant="cardTitle">{zone.name}</Text>
          <Text variant="secondary">{counts}</Text>
        </VStack>
        <SegmentBar segmentColors={segmentColors} />
        <HStack wrap gap="xs" justify="space-between">
          {hasUnsavedChanges ? (
            <Text variant="label" color="warning">
              {syncText}
            </Text>
          ) : (
            <Text variant="secondary">{syncText}</Text>
          )}
          {attentionText && (
            <Text variant="label" color="danger">
              {attentionText}
            </Text>
          )}
          {manualText && (
            <Text variant="label" color="warning">
              {manualText}
            </Text>
          )}
        </HStack>
        {damageText && <StatusLine tone="danger" text={damageText} />}
      </Touchable>
      <View style={styles.menu}>{menu}</View>
      {zone.unexportedDeviceCount > 0 && (
        <Touchable
          role="button"
          label={`${reminder}. Export ${zone.name}`}
          onPress={onExport}
          style={[styles.reminder, { borderTopColor: colors.separator }]}
        >
          <VStack fill>
            <StatusLine icon={KeyRound} tone="warning" text={reminder} />
          </VStack>
          <Text variant="label">Export</Text>
        </Touchable>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, gap: 0 },
  body: { flexGrow: 1, gap: 14, padding: spacing.lg },
  titles: { paddingRight: 40 },
  menu: { position: 'absolute', top: spacing.md, right: spacing.xs },
  reminder: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
  },
});
