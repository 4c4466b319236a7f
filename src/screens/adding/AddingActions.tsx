import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { hasFailedWithoutRecord, isAwaitingUser } from '../../commissioning/adding/addItem';
import { formatCount } from '../../domain/labels';
import { Button, ButtonRow } from '../../ui/inputs/Button';
import { navigateBack } from '../../ui/screen/ScreenFrame';
import { useZoneSession } from '../common/storeHooks';
import { useZonePath } from '../common/useZonePath';

/** Stop while the queue runs, and afterwards the next steps. */
export const AddingActions = observer(function AddingActions({
  onOpenCode,
}: {
  onOpenCode: (uuid: string) => void;
}): ReactElement {
  const { addQueue, data } = useZoneSession();
  const getPath = useZonePath();
  const items = addQueue.uuids.flatMap((uuid) => addQueue.getItem(uuid) ?? []);
  const codeItem =
    items.find((item) => item.state === 'provisioning' && isAwaitingUser(item)) ??
    items.find(isAwaitingUser);
  const continueButton = codeItem && {
    label: 'Continue',
    onPress: () => onOpenCode(codeItem.uuid),
  };

  if (addQueue.isRunning) {
    const hasWaitingItems = items.some(({ state }) => state === 'discovered');
    if (continueButton && !hasWaitingItems) return <Button {...continueButton} />;
    return (
      <Button
        label={hasWaitingItems ? 'Stop after this device' : 'Finishing…'}
        variant="secondary"
        isBusy={!hasWaitingItems}
        onPress={() => addQueue.stop()}
      />
    );
  }

  const retryableItems = items.filter(({ state }) => state === 'failed' || state === 'stopped');
  const skippableItems = items.filter(hasFailedWithoutRecord);
  const groupId = items.filter(({ state }) => state === 'active').at(-1)?.groupId;
  const group = groupId ? data.groups.get(groupId) : undefined;
  const openDiscover = (): void => router.replace(getPath('discover'));
  const leaveButton = group
    ? { label: 'Open group', onPress: () => router.dismissTo(getPath('groups', group.id)) }
    : { label: 'Done', onPress: navigateBack };
  return (
    <>
      {retryableItems.length > 1 && (
        <Button
          label={`${addQueue.counts.stopped > 0 ? 'Add' : 'Retry'} ${retryableItems.length} devices`}
          variant="secondary"
          onPress={() => retryableItems.forEach(({ uuid }) => addQueue.retry(uuid))}
        />
      )}
      {skippableItems.length > 0 && (
        <Button
          label={`Leave out ${formatCount(skippableItems.length, 'device')}`}
          variant="plain"
          onPress={() => skippableItems.forEach(({ uuid }) => addQueue.skip(uuid))}
        />
      )}
      <ButtonRow
        buttons={[
          { label: 'Add more', variant: 'secondary', onPress: openDiscover },
          continueButton ?? leaveButton,
        ]}
      />
    </>
  );
});
