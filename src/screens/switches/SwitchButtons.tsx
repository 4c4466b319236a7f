import Hand from 'lucide-react-native/icons/hand';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import type { ButtonPress } from '../../commissioning/buttons/buttonPress';
import { isSyncable } from '../../commissioning/sync/SyncEngine';
import { isProgrammable } from '../../domain/devices/capabilities';
import type { Device } from '../../domain/records/schemas';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { Footnote } from '../../ui/rows/SectionHeader';
import { Banner } from '../../ui/status/Banner';
import { useZoneSession } from '../common/storeHooks';
import { listButtonRows } from './buttonRows';
import { ButtonSheet } from './ButtonSheet';
import { getDeviceNoun } from './buttonTexts';
import { KeypadSceneSheet } from './KeypadSceneSheet';
import { ListenSheet } from './ListenSheet';
import { SELECTED_BUTTON_LIGHT, SwitchDrawing } from './SwitchDrawing';
import { SwitchSavedStatus } from './SwitchSavedStatus';

/** The sheet that is open: the editor of the selection, or one that listens for a press. */
type OpenSheet = 'editor' | 'scenes' | 'all' | null;

/** The drawn switch and its rows. A tap on either opens an editor, and a press on the switch selects. */
export const SwitchButtons = observer(function SwitchButtons({
  device,
}: {
  device: Device;
}): ReactElement {
  const { switches, data } = useZoneSession();
  const [selection, setSelection] = useState<ButtonPress>({ button: 1, sceneNumber: null });
  const [openSheet, setOpenSheet] = useState<OpenSheet>(null);
  const isFixed = !isProgrammable(device);
  useEffect(() => {
    if (openSheet !== null) return undefined;
    return switches.listener.onPress(device.id, (press) =>
      setSelection(isFixed ? press : { ...press, sceneNumber: null }),
    );
  }, [switches, device.id, isFixed, openSheet]);

  const buttons = switches.listButtons(device.id);
  if (buttons.length === 0) {
    return (
      <Banner
        title="No buttons to set"
        message={
          device.node.composition === null
            ? 'Its buttons show once it has been added.'
            : 'This device has no buttons that this app can assign.'
        }
      />
    );
  }

  const rows = buttons.flatMap((button) => listButtonRows(data, device, button, selection));
  const selectedButton = buttons.find(({ number }) => number === selection.button);
  // The publications of a kinetic switch belong to its receiver.
  const canListen = isFixed && !device.kinetic && isSyncable(device);
  const closeSheet = (): void => setOpenSheet(null);
  const editRow = ({ button, sceneNumber }: ButtonPress): void => {
    const needsSceneNumber = sceneNumber === null && buttons[button - 1]?.actions.length === 0;
    setSelection({ button, sceneNumber });
    if (!needsSceneNumber) setOpenSheet('editor');
    else if (canListen) setOpenSheet('scenes');
  };
  return (
    <>
      <SwitchDrawing
        device={device}
        buttons={buttons}
        selectedNumber={selection.button}
        onSelect={(button) => editRow(rows.find((row) => row.button === button) ?? selection)}
      />
      <RowGroup>
        {rows.map((row) => {
          const { button, sceneNumber, title, subtitle } = row;
          const isSelected = button === selection.button && sceneNumber === selection.sceneNumber;
          return (
            <Row
              key={`${button}:${sceneNumber}`}
              leading={
                <IconTile
                  icon={String(button)}
                  light={isSelected ? SELECTED_BUTTON_LIGHT : undefined}
                />
              }
              title={title}
              subtitle={subtitle}
              subtitleTone={row.isTargetRemoved ? 'danger' : 'neutral'}
              accessibilityLabel={`Button ${button}, ${title}, ${subtitle}`}
              onPress={() => editRow(row)}
            />
          );
        })}
      </RowGroup>
      <SwitchSavedStatus device={device} buttons={buttons} />
      {canListen && (
        <RowGroup>
          {buttons.some(({ hasFixedScenes }) => hasFixedScenes) && (
            <Row
              icon={Sparkles}
              title="Assign a scene"
              subtitle="Press a button, then choose"
              onPress={() => setOpenSheet('scenes')}
            />
          )}
          <Row
            icon={Hand}
            title="Find a button"
            subtitle="Press it on the switch"
            onPress={() => setOpenSheet('all')}
          />
        </RowGroup>
      )}
      {isFixed && (
        <Footnote>
          {`This ${getDeviceNoun(device)}’s maker fixes how each button behaves. You choose the lights that it controls.`}
        </Footnote>
      )}
      {(openSheet === 'scenes' || openSheet === 'all') && (
        <ListenSheet device={device} commands={openSheet} onHeard={editRow} onClose={closeSheet} />
      )}
      {openSheet === 'editor' &&
        selectedButton &&
        (selection.sceneNumber === null ? (
          <ButtonSheet device={device} button={selectedButton} onClose={closeSheet} />
        ) : (
          <KeypadSceneSheet
            device={device}
            button={selectedButton}
            sceneNumber={selection.sceneNumber}
            onClose={closeSheet}
          />
        ))}
    </>
  );
});
