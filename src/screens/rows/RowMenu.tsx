import type { ReactElement } from 'react';
import type { Group } from '../../domain/records/schemas';
import { useConfirmation } from '../../ui/overlays/overlayContext';
import { navigateBack } from '../../ui/screen/ScreenFrame';
import { describeGroupDeletion } from '../common/describeDeletion';
import { useClockTimeFormat } from '../common/formatting';
import { RecordMenu } from '../common/RecordMenu';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';

export function RowMenu({ row }: { row: Group }): ReactElement {
  const { groups, data } = useZoneSession();
  const timeFormat = useClockTimeFormat();
  const requestConfirmation = useConfirmation();
  const { runAction } = useAction();

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${row.name}”?`,
      message: describeGroupDeletion(data, row.id, timeFormat.formatValue),
      confirmLabel: 'Delete row',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const successMessage = `Deleted “${row.name}”.`;
    if (await runAction(() => groups.delete(row.id), { successMessage })) navigateBack();
  };

  return (
    <RecordMenu
      kind="Row"
      name={row.name}
      actions={[]}
      onRename={(name) => groups.rename(row.id, name)}
      onDelete={() => void confirmDeletion()}
    />
  );
}
