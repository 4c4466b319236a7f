import type { RecallResult } from '../../commissioning/scenes/checkRecall';
import { formatCount } from '../../domain/labels';
import type { Scene } from '../../domain/records/schemas';
import { playSelectionHaptic } from '../../ui/haptics';
import { type ToastOptions, useToast } from '../../ui/overlays/overlayContext';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';

function describeRecall({ name }: Scene, { lightCount, missedLights }: RecallResult): ToastOptions {
  const [missedLight] = missedLights;
  if (lightCount === 0) return { message: `“${name}” has no lights yet.`, tone: 'warning' };
  if (missedLight === undefined) return { message: `Recalled “${name}”.`, tone: 'success' };
  if (missedLights.length === lightCount) {
    const message = `No light took “${name}”. Move closer, or check that they have power.`;
    return { message, tone: 'danger' };
  }
  const subject =
    missedLights.length === 1
      ? missedLight.name
      : `${missedLights.length} of ${formatCount(lightCount, 'light')}`;
  return { message: `${subject} didn’t take “${name}”.`, tone: 'warning' };
}

/** Recalls a scene, and then says what its lights did. `isRunning` lasts until the recall is sent. */
export function useSceneRecall(): { recallScene: (scene: Scene) => void; isRunning: boolean } {
  const { scenes } = useZoneSession();
  const showToast = useToast();
  const sending = useAction();
  const checking = useAction();

  const recallScene = async (scene: Scene): Promise<void> => {
    playSelectionHaptic();
    if (!(await sending.runAction(() => scenes.recall(scene.id)))) return;
    await checking.runAction(async () => {
      const result = await scenes.checkRecall(scene.id);
      if (result !== null) showToast(describeRecall(scene, result));
    });
  };
  return { recallScene: (scene) => void recallScene(scene), isRunning: sending.isRunning };
}
