import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '../../ui/inputs/Button';
import { Screen } from '../../ui/screen/Screen';
import { EmptyState } from '../../ui/status/EmptyState';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen bottomActions={<Button label="Show my zones" onPress={() => router.dismissTo('/')} />}>
      <EmptyState
        drawing="deleted"
        title="Nothing here"
        message="That link doesn’t lead to a screen of this app."
      />
    </Screen>
  );
}
