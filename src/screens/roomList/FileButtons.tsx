import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Button } from '../../ui/inputs/Button';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';

/** Picks a room list, or shares the sample for the engineer to fill in. */
export const FileButtons = observer(function FileButtons({
  label,
}: {
  label: string;
}): ReactElement {
  const { roomList } = useZoneSession();
  const { runAction } = useAction();
  return (
    <>
      <Button
        label="Share a sample file"
        icon={Share}
        variant="secondary"
        onPress={() => void runAction(() => roomList.shareSample())}
      />
      <Button
        label={label}
        icon={FileSpreadsheet}
        isBusy={roomList.state.status === 'reading'}
        onPress={() => void runAction(() => roomList.pickFile())}
      />
    </>
  );
});
