import type { ReactElement } from 'react';
import { Button } from '../../ui/inputs/Button';
import { Screen } from '../../ui/screen/Screen';
import { navigateBack } from '../../ui/screen/ScreenFrame';
import { EmptyState } from '../../ui/status/EmptyState';

/** Stands in for the screen of a record that no longer exists. `itemName` is such as "group". */
export function DeletedScreen({ itemName }: { itemName: string }): ReactElement {
  return (
    <Screen bottomActions={<Button label="Go back" onPress={navigateBack} />}>
      <EmptyState
        drawing="deleted"
        title={`This ${itemName} was deleted`}
        message="It was removed on this phone, or by a co-worker whose file you imported."
      />
    </Screen>
  );
}
