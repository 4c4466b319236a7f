import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { DrawingName } from '../../ui/drawings/Drawing';
import { Button } from '../../ui/inputs/Button';
import { Screen } from '../../ui/screen/Screen';
import type { ScreenChromeProps } from '../../ui/screen/ScreenFrame';
import { EmptyState } from '../../ui/status/EmptyState';
import { useZonePath } from '../common/useZonePath';
import { UnsavedNotice } from '../syncStatus/UnsavedNotice';

interface NoGroupsScreenProps extends ScreenChromeProps {
  drawing: DrawingName;
  message: string;
}

/** Stands in for a feature that acts on groups while the zone has none. */
export function NoGroupsScreen({ drawing, message, ...chrome }: NoGroupsScreenProps): ReactElement {
  const getPath = useZonePath();
  const openGroups = (): void =>
    chrome.hasTabBar ? router.navigate(getPath()) : router.dismissTo(getPath());
  return (
    <Screen {...chrome} bottomActions={<Button label="Go to Groups" onPress={openGroups} />}>
      {chrome.hasTabBar && <UnsavedNotice />}
      <EmptyState drawing={drawing} title="Create a group first" message={message} />
    </Screen>
  );
}
