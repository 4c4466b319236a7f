import { router } from 'expo-router';
import { computed } from 'mobx';
import { useMemo, type ReactNode } from 'react';
import type { ScreenChromeProps } from '../../ui/screen/ScreenFrame';
import { useZoneSession } from '../common/storeHooks';
import { ConnectionChip } from '../connection/ConnectionChip';

/** The header that all tabs of a zone share. Call it in an `observer`. */
export function useZoneTabChrome(headerAction?: ReactNode): ScreenChromeProps {
  const session = useZoneSession();
  // The zone record changes with every edit, and its name rarely.
  const zoneName = useMemo(() => computed(() => session.data.zone.name), [session]);
  return {
    title: zoneName.get(),
    hasTabBar: true,
    onBack: () => router.dismissTo('/'),
    headerActions: (
      <>
        <ConnectionChip />
        {headerAction}
      </>
    ),
  };
}
