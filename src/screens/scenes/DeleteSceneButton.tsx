import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import type { Scene } from '../../domain/records/schemas';
import { IconButton } from '../../ui/inputs/IconButton';
import { useConfirmation } from '../../ui/overlays/overlayContext';
import { describeSceneDeletion } from '../common/describeDeletion';
import { useClockTimeFormat } from '../common/formatting';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';

interface DeleteSceneButtonProps {
  scene: Scene;
  onDeleted: () => void;
}

export function DeleteSceneButton({ scene, onDeleted }: DeleteSceneButtonProps): ReactElement {
  const { scenes, data } = useZoneSession();
  const timeFormat = useClockTimeFormat();
  const requestConfirmation = useConfirmation();
  const { runAction } = useAction();

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${scene.name}”?`,
      message: describeSceneDeletion(data, scene.id, timeFormat.formatValue),
      confirmLabel: 'Delete scene',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const successMessage = `Deleted “${scene.name}”.`;
    if (await runAction(() => scenes.delete(scene.id), { successMessage })) onDeleted();
  };
  return <IconButton icon={Trash} label="Delete scene" onPress={() => void confirmDeletion()} />;
}
