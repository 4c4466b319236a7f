import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Button } from '../../ui/inputs/Button';
import { IconButton } from '../../ui/inputs/IconButton';
import { ListScreen } from '../../ui/screen/ListScreen';
import { Screen } from '../../ui/screen/Screen';
import { useColumnCount } from '../../ui/screen/tileGrid';
import { EmptyState } from '../../ui/status/EmptyState';
import { useZoneSession } from '../common/storeHooks';
import { useOpenScreen } from '../common/useZonePath';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { NEW_RECORD_ID } from '../programs/newRecordId';
import { NoGroupsScreen } from '../programs/NoGroupsScreen';
import { StoringNotice } from '../programs/StoringNotice';
import { UnsavedNotice } from '../syncStatus/UnsavedNotice';
import { useZoneTabChrome } from '../zoneHome/useZoneTabChrome';
import { SceneTile } from './SceneTile';

const MIN_TILE_WIDTH = 180;
const MAX_COLUMN_COUNT = 4;
const EXPLANATION = 'A scene sets the level and colour of one or more groups with a single tap.';

export const ScenesScreen = observer(function ScenesScreen(): ReactElement {
  const { scenes, data } = useZoneSession();
  const openScreen = useOpenScreen();
  const columnCount = useColumnCount(MIN_TILE_WIDTH, MAX_COLUMN_COUNT);
  const hasGroups = data.groups.size > 0;
  const openNewScene = (): void => openScreen('scenes', NEW_RECORD_ID);
  const chrome = useZoneTabChrome(
    hasGroups && <IconButton icon={Plus} label="Add scene" onPress={openNewScene} />,
  );

  if (scenes.list.length === 0) {
    if (!hasGroups) return <NoGroupsScreen {...chrome} drawing="scenes" message={EXPLANATION} />;
    return (
      <Screen
        {...chrome}
        bottomActions={<Button label="New scene" icon={Plus} onPress={openNewScene} />}
      >
        <UnsavedNotice />
        {data.scenes.size === 0 ? (
          <EmptyState drawing="scenes" title="No scenes yet" message={EXPLANATION} />
        ) : (
          <EmptyState
            drawing="scenes"
            title="No zone scenes yet"
            message="Each room’s own scenes are on its screen. A scene here can set several rooms at once."
          />
        )}
      </Screen>
    );
  }
  return (
    <ListScreen
      {...chrome}
      subtitle="Tap a scene to set the lights."
      width="wide"
      header={
        <>
          <ConnectionBanner />
          <StoringNotice fallback={<UnsavedNotice />} />
        </>
      }
      items={scenes.list}
      columnCount={columnCount}
      getKey={(scene) => scene.id}
      renderItem={(scene) => <SceneTile key={scene.id} scene={scene} />}
    />
  );
});
