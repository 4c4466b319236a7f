import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { Button } from '../../ui/inputs/Button';
import { Screen } from '../../ui/screen/Screen';
import { EmptyState } from '../../ui/status/EmptyState';
import { useAddFailureToast } from '../adding/useAddFailureToast';
import { useAppStore, useZoneSession, ZoneSessionContext } from '../common/storeHooks';
import { useKeepScreenAwake } from '../common/useKeepScreenAwake';
import { getErrorMessage } from '../errors/errorMessages';
import { ScreenStack } from '../shell/ScreenStack';
import { useLeaveZoneGuard } from './useLeaveZone';
import { useUnansweredToast } from './useUnansweredToast';

const ZoneStack = observer(function ZoneStack(): ReactElement {
  useLeaveZoneGuard();
  useAddFailureToast();
  useUnansweredToast();
  const { addQueue, replayLists, storing } = useZoneSession();
  // Adding and storing go on under any screen, and would pause if the phone locked.
  useKeepScreenAwake(addQueue.isRunning || replayLists.progress !== null || storing.isRunning);
  return <ScreenStack />;
});

/** Keeps the route's zone open, and gives its session to the screens below. */
export const ZoneLayout = observer(function ZoneLayout(): ReactElement | null {
  const app = useAppStore();
  const { zoneId } = useLocalSearchParams<{ zoneId: string }>();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  // On focus, because only one zone is open at a time and a screen above may have opened another.
  useFocusEffect(
    useCallback(() => {
      try {
        app.openZone(zoneId);
        setErrorMessage(null);
      } catch (error) {
        app.services.log.error('Opening the zone failed', { zoneId, error: String(error) });
        setErrorMessage(getErrorMessage(error));
      }
    }, [app, zoneId]),
  );
  useEffect(
    () => () => {
      if (app.session?.zoneId === zoneId) app.closeZone();
    },
    [app, zoneId],
  );

  if (errorMessage !== null) {
    return (
      <Screen
        bottomActions={<Button label="Show my zones" onPress={() => router.dismissTo('/')} />}
      >
        <EmptyState drawing="deleted" title="This zone can’t be opened" message={errorMessage} />
      </Screen>
    );
  }
  if (app.session?.zoneId !== zoneId) return null;
  return (
    <ZoneSessionContext value={app.session}>
      <ZoneStack />
    </ZoneSessionContext>
  );
});
