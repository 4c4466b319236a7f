import Pipette from 'lucide-react-native/icons/pipette';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatList } from '../../domain/labels';
import { Button } from '../../ui/inputs/Button';
import { useToast } from '../../ui/overlays/overlayContext';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { MESH_ERROR_MESSAGES } from '../errors/errorMessages';
import type { SceneEntriesDraft } from './useSceneEntries';

interface CurrentLightButtonProps {
  draft: SceneEntriesDraft;
  groupIds: string[];
}

/** Copies what the groups' lights show now into the draft. */
export const CurrentLightButton = observer(function CurrentLightButton({
  draft,
  groupIds,
}: CurrentLightButtonProps): ReactElement {
  const session = useZoneSession();
  const { data, connectionState } = session;
  const showToast = useToast();
  const { runAction, isRunning } = useAction();

  const copyCurrentLight = async (): Promise<void> => {
    const unansweredGroupIds = await draft.copyCurrentLight(groupIds);
    if (unansweredGroupIds.length === 0) {
      return showToast({ message: 'Copied the current light.', tone: 'success' });
    }
    if (session.connectionState !== 'connected') {
      return showToast({ message: MESH_ERROR_MESSAGES.disconnected, tone: 'warning' });
    }
    const names = formatList(unansweredGroupIds.flatMap((id) => data.groups.get(id)?.name ?? []));
    showToast({ message: `No light answered in ${names}. Move closer.`, tone: 'warning' });
  };

  return (
    <Button
      label="Use the current light"
      icon={Pipette}
      variant="secondary"
      size="small"
      isBusy={isRunning}
      isDisabled={connectionState !== 'connected'}
      onPress={() => void runAction(copyCurrentLight)}
    />
  );
});
