import { router } from 'expo-router';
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

const AttentionChip = observer(function AttentionChip(): ReactElement | null {
  const { zoneId, devices } = useZoneSession();
  const attentionCount = devices.attentionDeviceIds.length;
  if (attentionCount === 0) return null;
  return (
    <Chip
      label={formatCount(attentionCount, 'needs attention', 'need attention')}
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

/** All off, the devices that need attention, and a chip that recalls each scene. */
export const QuickActions = observer(function QuickActions(): ReactElement {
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
      <AttentionChip />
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
