import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { listReceivers } from '../../domain/kinetic/receivers';
import { Button } from '../../ui/inputs/Button';
import { Screen } from '../../ui/screen/Screen';
import { navigateBack } from '../../ui/screen/ScreenFrame';
import { EmptyState } from '../../ui/status/EmptyState';
import { useZoneSession } from '../common/storeHooks';

const NO_MODEL_TEXTS = {
  title: 'No light can receive it',
  message:
    'An EnOcean switch works through a nearby light that supports EnOcean, such as one with Silvair firmware. Add or take over such a light first.',
};
const ALL_TAKEN_TEXTS = {
  title: 'No light is free',
  message:
    'A light receives one EnOcean switch, and every light here that supports EnOcean has one. Remove a switch, or add another such light.',
};

export const NoReceiverScreen = observer(function NoReceiverScreen(): ReactElement {
  const { data } = useZoneSession();
  return (
    <Screen bottomActions={<Button label="Go back" variant="secondary" onPress={navigateBack} />}>
      <EmptyState
        drawing="devices"
        {...(listReceivers(data).length === 0 ? NO_MODEL_TEXTS : ALL_TAKEN_TEXTS)}
      />
    </Screen>
  );
});
