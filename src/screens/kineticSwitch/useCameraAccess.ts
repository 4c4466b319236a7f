import { useEffect, useState } from 'react';
import type { CameraAccess } from '../../codeScanner';
import { useServices } from '../common/storeHooks';

export type CameraState = CameraAccess | 'asking' | 'unavailable';

/** Asks for the camera once, and reads the permission again when the user returns from Settings. */
export function useCameraAccess(): { state: CameraState; markUnavailable: () => void } {
  const { scanner, system, log } = useServices();
  const [state, setState] = useState<CameraState>('asking');

  useEffect(() => {
    const showAccess = (access: Promise<CameraAccess>): void =>
      void access.then(setState, (error: unknown) => {
        log.warn('Camera permission check failed', { error: String(error) });
        setState('unavailable');
      });
    showAccess(scanner.requestAccess());
    return system.onForegroundChange((isForeground) => {
      if (isForeground) showAccess(scanner.getAccess());
    });
  }, [scanner, system, log]);

  return { state, markUnavailable: () => setState('unavailable') };
}
