import Sun from 'lucide-react-native/icons/sun';
import { useState, type ReactElement } from 'react';
import { ToggleRow } from '../../ui/rows/Row';
import { type ItemEditorProps, ItemSheet } from './ItemSheet';

export function ProfileRowSheet(props: ItemEditorProps): ReactElement {
  const row = props.profile.rows.find(({ id }) => id === props.itemId);
  const [isNearWindows, setIsNearWindows] = useState(row?.isDaylightZone === true);
  return (
    <ItemSheet {...props} list="rows" fields={{ isDaylightZone: isNearWindows || undefined }}>
      <ToggleRow
        position="only"
        icon={Sun}
        title="Near windows"
        subtitle="The code check then expects daylight control"
        isChecked={isNearWindows}
        onChange={setIsNearWindows}
      />
    </ItemSheet>
  );
}
