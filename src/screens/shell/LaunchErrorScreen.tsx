import type { ReactElement } from 'react';
import { Button } from '../../ui/inputs/Button';
import { useToast } from '../../ui/overlays/overlayContext';
import { Card } from '../../ui/rows/Card';
import { Screen } from '../../ui/screen/Screen';
import { EmptyState } from '../../ui/status/EmptyState';
import { Text } from '../../ui/Text';

interface LaunchErrorScreenProps {
  error: unknown;
  /** Returns whether the app has started. */
  onRetry: () => boolean;
}

/** Shows the error's own text, because without storage there is no log to export. */
export function LaunchErrorScreen({ error, onRetry }: LaunchErrorScreenProps): ReactElement {
  const showToast = useToast();
  const retryLaunch = (): void => {
    if (!onRetry()) showToast({ message: 'The app still can’t start.', tone: 'danger' });
  };
  return (
    <Screen onBack={null} bottomActions={<Button label="Retry" onPress={retryLaunch} />}>
      <EmptyState
        drawing="problem"
        title="The app can’t open its data"
        message="Your lights keep running. If Retry doesn’t help, free up some space and restart the phone. Reinstall the app only as a last resort: it deletes the zones on this phone."
      />
      <Card>
        <Text variant="row">Details for support</Text>
        <Text variant="secondary" selectable>
          {String(error)}
        </Text>
      </Card>
    </Screen>
  );
}
