import Pencil from 'lucide-react-native/icons/pencil';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { Scene } from '../../domain/records/schemas';
import { StatusLine } from '../../ui/status/StatusLine';
import { SavedStatus } from '../common/SavedStatus';
import { useZoneSession } from '../common/storeHooks';

interface SceneSavedStatusProps {
  scene: Scene;
  hasEdits: boolean;
}

export const SceneSavedStatus = observer(function SceneSavedStatus({
  scene,
  hasEdits,
}: SceneSavedStatusProps): ReactElement {
  const { scenes } = useZoneSession();
  if (hasEdits) return <StatusLine icon={Pencil} tone="neutral" text="Changes not saved yet" />;
  return <SavedStatus counts={scenes.getSavedCounts(scene)} />;
});
