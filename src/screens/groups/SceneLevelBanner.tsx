import Sparkles from 'lucide-react-native/icons/sparkles';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { describeSceneLevel } from '../../domain/planning/turnOnLevel';
import type { Group } from '../../domain/records/schemas';
import { getStageLevels } from '../../domain/sensorBehaviour';
import { Banner } from '../../ui/status/Banner';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';

/** Shown while the group comes on to a scene's level, with the way back to its own. */
export const SceneLevelBanner = observer(function SceneLevelBanner({
  group,
}: {
  group: Group;
}): ReactElement | null {
  const { sceneLevels } = useZoneSession();
  const { runAction } = useAction();
  const sceneLevel = sceneLevels.find(group.id);
  if (sceneLevel === null) return null;
  return (
    <Banner
      icon={Sparkles}
      message={describeSceneLevel(sceneLevel)}
      action={{
        label: `Back to ${getStageLevels(group).occupied}%`,
        onPress: () => void runAction(() => sceneLevels.restore(group.id)),
      }}
    />
  );
});
