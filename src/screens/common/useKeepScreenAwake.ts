import { useEffect } from 'react';
import { useServices } from './storeHooks';

/** Stops the phone from locking while `isActive`. */
export function useKeepScreenAwake(isActive: boolean): void {
  const { system } = useServices();
  useEffect(() => (isActive ? system.keepScreenAwake() : undefined), [isActive, system]);
}
