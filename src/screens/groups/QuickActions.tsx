import Power from 'lucide-react-native/icons/power';
import Star from 'lucide-react-native/icons/star';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Chip, ChipRow } from '../../ui/Chip';
import { playSelectionHaptic } from '../../ui/haptics';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';

/** All off, and a chip that recalls each scene. */
export const QuickActions = observer(function QuickActions(): ReactElement {
  const { lights, scenes, connectionState } = useZoneSession();
  const { runAction } = useAction();
  const isDisabled = connectionState !== 'connected';
  const runCommand = (command: () => unknown): void => {
    playSelectionHaptic();
    void runAction(command);
  };
  return (
    <ChipRow>
      <Chip
        label="All off"
        icon={Power}
        isDisabled={isDisabled}
        onPress={() => runCommand(() => lights.turnAllOff())}
      />
      {scenes.list.map((scene) => (
        <Chip
          key={scene.id}
          label={scene.name}
          accessibilityLabel={`Recall ${scene.name}`}
          icon={scene.id === scenes.defaultSceneId ? Star : undefined}
          isDisabled={isDisabled}
          onPress={() => runCommand(() => scenes.recall(scene.id))}
        />
      ))}
    </ChipRow>
  );
});
