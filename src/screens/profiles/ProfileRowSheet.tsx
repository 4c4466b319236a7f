import Sun from 'lucide-react-native/icons/sun';
import { useState, type ReactElement } from 'react';
import { ToggleRow } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { LuxTargetRow } from '../calibration/LuxTargetRow';
import { type ItemEditorProps, ItemSheet } from './ItemSheet';

export function ProfileRowSheet(props: ItemEditorProps): ReactElement {
  const row = props.profile.rows.find(({ id }) => id === props.itemId);
  const [isNearWindows, setIsNearWindows] = useState(row?.isDaylightZone === true);
  const [luxTarget, setLuxTarget] = useState(row?.luxTarget);
  const fields = { isDaylightZone: isNearWindows || undefined, luxTarget };
  return (
    <ItemSheet {...props} list="rows" fields={fields}>
      <RowGroup>
        <ToggleRow
          icon={Sun}
          title="Near windows"
          subtitle="The code check then expects daylight control"
          isChecked={isNearWindows}
          onChange={setIsNearWindows}
        />
        {(isNearWindows || luxTarget) && (
          <LuxTargetRow
            target={luxTarget}
            settings={props.profile}
            fullSensorLux={null}
            subtitle="For calibrated lights"
            clearLabel="Same as the room"
            onChange={setLuxTarget}
          />
        )}
      </RowGroup>
    </ItemSheet>
  );
}
