import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { isProgrammable, isSwitch } from '../../domain/devices/capabilities';
import type { Device } from '../../domain/records/schemas';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { Footnote } from '../../ui/rows/SectionHeader';
import { VStack } from '../../ui/Stack';
import { Banner } from '../../ui/status/Banner';
import { StatusLine } from '../../ui/status/StatusLine';
import { spacing } from '../../ui/theme/tokens';
import { useZoneSession } from '../common/storeHooks';
import { ButtonSheet } from './ButtonSheet';
import { getActionLabel } from './buttonTexts';
import { SELECTED_BUTTON_LIGHT, SwitchDrawing } from './SwitchDrawing';

/** The drawn switch and a row for each button. Either opens the button's editor. */
export const SwitchButtons = observer(function SwitchButtons({
  device,
}: {
  device: Device;
}): ReactElement {
  const { switches, sync } = useZoneSession();
  const [selectedNumber, setSelectedNumber] = useState(1);
  const [isEditing, setIsEditing] = useState(false);
  const buttons = switches.listButtons(device.id).filter(({ actions }) => actions.length > 0);
  const selectedButton = buttons.find(({ number }) => number === selectedNumber);
  const noun = isSwitch(device) ? 'switch' : 'fixture';
  const editButton = (buttonNumber: number): void => {
    setSelectedNumber(buttonNumber);
    setIsEditing(true);
  };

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
  return (
    <>
      <SwitchDrawing
        device={device}
        buttons={buttons}
        selectedNumber={selectedNumber}
        onSelect={editButton}
      />
      <RowGroup>
        {buttons.map(({ number, binding, targetName }) => {
          const title = binding ? getActionLabel(device, binding.action) : 'Not assigned';
          const subtitle = binding ? (targetName ?? 'Removed') : 'Does nothing';
          const light = number === selectedNumber ? SELECTED_BUTTON_LIGHT : undefined;
          return (
            <Row
              key={number}
              leading={<IconTile icon={String(number)} light={light} />}
              title={title}
              subtitle={subtitle}
              subtitleTone={binding && targetName === null ? 'danger' : 'neutral'}
              accessibilityLabel={`Button ${number}, ${title}, ${subtitle}`}
              onPress={() => editButton(number)}
            />
          );
        })}
      </RowGroup>
      <VStack style={{ paddingHorizontal: spacing.xs }}>
        {sync.getProgress(device.id).status === 'saved' ? (
          <StatusLine tone="success" text={`Saved in the ${noun}`} />
        ) : (
          <StatusLine icon={RefreshCw} tone="warning" text={`Not saved in the ${noun} yet`} />
        )}
      </VStack>
      {!isProgrammable(device) && (
        <Footnote>
          {`This ${noun}’s maker fixes how each button behaves. You choose the lights that it controls.`}
        </Footnote>
      )}
      {isEditing && selectedButton && (
        <ButtonSheet device={device} button={selectedButton} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
});
