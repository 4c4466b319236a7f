import Sparkles from 'lucide-react-native/icons/sparkles';
import { observer } from 'mobx-react-lite';
import { useRef, useState, type ReactElement } from 'react';
import { getFullSceneName } from '../../domain/edits/sceneEdits';
import { formatList } from '../../domain/labels';
import type { Device } from '../../domain/records/schemas';
import type { SwitchButton } from '../../stores/SwitchStore';
import { Sheet, type SheetHandle } from '../../ui/overlays/Sheet';
import { PickerRow } from '../../ui/rows/PickerRow';
import { Footnote } from '../../ui/rows/SectionHeader';
import { Banner } from '../../ui/status/Banner';
import { useZoneSession } from '../common/storeHooks';
import { useErrorReporter } from '../common/useAction';
import { SceneNotices } from '../scenes/SceneNotices';
import { listTargets } from './bindingChoices';

interface KeypadSceneSheetProps {
  device: Device;
  button: SwitchButton;
  sceneNumber: number;
  onClose: () => void;
}

/** Chooses the scene for one of the numbers that a standard keypad's button recalls. */
export const KeypadSceneSheet = observer(function KeypadSceneSheet({
  device,
  button,
  sceneNumber,
  onClose,
}: KeypadSceneSheetProps): ReactElement {
  const session = useZoneSession();
  const { data, switches } = session;
  const reportError = useErrorReporter();
  const sheetRef = useRef<SheetHandle>(null);
  const recall = button.recalls.find((each) => each.sceneNumber === sceneNumber);
  const [initialSceneId] = useState(recall?.scene.id);
  const [sceneId, setSceneId] = useState(initialSceneId);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const scene = sceneId === undefined ? undefined : data.scenes.get(sceneId);
  const groupIds = scene?.entries.map(({ groupId }) => groupId) ?? [];
  const groupNames = groupIds.flatMap((id) => data.groups.get(id)?.name ?? []);

  const commitEdit = (edit: () => void): void => {
    try {
      edit();
      sheetRef.current?.close();
    } catch (error) {
      setErrorMessage(reportError(error));
    }
  };
  const saveBinding = (): void => {
    if (!scene) return;
    const source = { switchDeviceId: device.id, button: button.number, sceneNumber };
    commitEdit(() => switches.bindScene({ ...source, sceneId: scene.id }));
  };
  const clearBinding = (): void =>
    commitEdit(() => switches.unbind(device.id, button.number, sceneNumber));

  return (
    <Sheet
      ref={sheetRef}
      title={`Button ${button.number}, scene number ${sceneNumber}`}
      subtitle={device.name}
      onClose={onClose}
      hasUnsavedEdits={sceneId !== initialSceneId}
      primaryAction={{ label: 'Save', isDisabled: !scene, onPress: saveBinding }}
      secondaryAction={
        initialSceneId === undefined
          ? undefined
          : { label: 'Clear scene', variant: 'plainDestructive', onPress: clearBinding }
      }
    >
      <PickerRow
        position="only"
        icon={Sparkles}
        title={scene ? getFullSceneName(data, scene) : 'Choose a scene'}
        subtitle={scene && formatList(groupNames)}
        picker={{
          title: 'Choose a scene',
          options: listTargets(session, 'scene'),
          selectedValue: scene?.id,
          emptyMessage: 'This zone has no scenes yet. Add one first.',
          onSelect: (id) => {
            setSceneId(id);
            setErrorMessage(null);
          },
        }}
      />
      {errorMessage !== null && <Banner tone="danger" title="Not saved" message={errorMessage} />}
      <Footnote>
        {`${scene ? `This press sets the lights to ${scene.name}.` : 'The lights will store the scene under this number.'} If the button steps through several numbers, assign a scene to each in turn.`}
      </Footnote>
      {scene && <SceneNotices groupIds={groupIds} />}
    </Sheet>
  );
});
