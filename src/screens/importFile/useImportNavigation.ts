import { router, usePathname } from 'expo-router';
import { reaction } from 'mobx';
import { useEffect, useEffectEvent } from 'react';
import { useAppStore } from '../common/storeHooks';

const IMPORT_PATH = '/import';

/** Shows the Import screen as soon as a file arrives, from the picker or from another app. */
export function useImportNavigation(): void {
  const { imports } = useAppStore();
  const pathname = usePathname();
  const showImport = useEffectEvent(() => {
    if (pathname !== IMPORT_PATH) router.push(IMPORT_PATH);
  });
  useEffect(
    () =>
      reaction(
        () => imports.state.status !== 'idle',
        (hasFile) => {
          if (hasFile) showImport();
        },
        // The file that launched the app arrives before the first render.
        { fireImmediately: true },
      ),
    [imports],
  );
}
