import { router } from 'expo-router';
import Hand from 'lucide-react-native/icons/hand';
import Power from 'lucide-react-native/icons/power';
import Star from 'lucide-react-native/icons/star';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatCount } from '../../domain/labels';
import { playSelectionHaptic } from '../../ui/haptics';
import { Chip, ChipRow } from '../../ui/inputs/Chip';
import { TONE_ICONS } from '../../ui/status/Banner';
import { useZoneSession } from '../common/storeHooks';
import { useSceneRecall } from '../scenes/useSceneRecall';
import { UnsavedChip } from '../syncStatus/UnsavedNotice';

const AttentionChip = observer(function AttentionChip(): ReactElement | null {
  const { zoneId, devices } = useZoneSession();
  const attentionCount = devices.attentionDeviceIds.length;
  if (attentionCount === 0) return null;
  return (
    <Chip
      label={formatCount(attentionCount, 'fault')}
      icon={TONE_ICONS.danger}
      tone="danger"
      onPress={() =>
        router.navigate({
          pathname: '/zones/[zoneId]/devices',
          params: { zoneId, filter: 'needsAttention' },
        })
      }
    />
  );
});

const ManualChip = observer(function ManualChip(): ReactElement | null {
  const { groups, lights, connectionState } = useZoneSession();
  const { manualGroups } = groups;
  if (manualGroups.length === 0) return null;
  const returnToAuto = (): void => {
    playSelectionHaptic();
    for (const { id } of manualGroups) lights.returnToAuto({ type: 'group', id });
  };
  return (
    <Chip
      label={`${manualGroups.length} in Manual · Back to Auto`}
      accessibilityLabel={`${formatCount(manualGroups.length, 'group is', 'groups are')} in Manual. Back to Auto`}
      icon={Hand}
      tone="warning"
      isDisabled={connectionState !== 'connected'}
      onPress={returnToAuto}
    />
  );
});

interface QuickActionsProps {
  /** Adds chips for unsaved changes and for groups in Manual, where no notice or tile offers those. */
  hasStatusChips: boolean;
}

/** All off, the devices that need attention, and a chip that recalls each of the zone's scenes. */
export const QuickActions = observer(function QuickActions({
  hasStatusChips,
}: QuickActionsProps): ReactElement {
  const { lights, scenes, connectionState } = useZoneSession();
  const { recallScene } = useSceneRecall();
  const isDisabled = connectionState !== 'connected';
  const turnAllOff = (): void => {
    playSelectionHaptic();
    lights.turnAllOff();
  };
  return (
    <ChipRow>
      <Chip label="All off" icon={Power} isDisabled={isDisabled} onPress={turnAllOff} />
      {hasStatusChips && <UnsavedChip />}
      <AttentionChip />
      {hasStatusChips && <ManualChip />}
      {scenes.list.map((scene) => (
        <Chip
          key={scene.id}
          label={scene.name}
          accessibilityLabel={`Recall ${scene.name}`}
          icon={scene.id === scenes.defaultSceneId ? Star : undefined}
          isDisabled={isDisabled}
          onPress={() => recallScene(scene)}
        />
      ))}
    </ChipRow>
  );
});
