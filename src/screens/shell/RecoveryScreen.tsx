import type { ErrorBoundaryProps } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useEffect, type ReactElement } from 'react';
import { Button } from '../../ui/inputs/Button';
import { Screen } from '../../ui/screen/Screen';
import { EmptyState } from '../../ui/status/EmptyState';
import { useAppStore } from '../common/storeHooks';
import { useAction } from '../common/useAction';

/** Shown in place of the app's screens after one of them threw while rendering. */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const app = useAppStore();
  const { runAction, isRunning } = useAction();

  useEffect(() => {
    app.services.log.error('Render failed', { error: String(error), stack: error.stack });
  }, [app, error]);

  const buttons = (
    <>
      <Button label="Try again" onPress={() => void retry()} />
      <Button
        label="Export logs"
        icon={Share}
        variant="secondary"
        isBusy={isRunning}
        onPress={() => void runAction(() => app.shareLog())}
      />
    </>
  );
  return (
    <Screen onBack={null} bottomActions={buttons}>
      <EmptyState
        drawing="problem"
        title="This screen stopped working"
        message="Your zones are saved and the lights keep running. If it happens again, export the logs and send them to support."
      />
    </Screen>
  );
}
