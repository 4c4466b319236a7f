import { useEffect, useEffectEvent } from 'react';
import type { Device } from '../../domain/records/schemas';
import { useZoneSession } from './storeHooks';

/**
 * For a screen that asks the user to wake a battery device: calls `onAwake` once the device answers.
 * Null stops waiting.
 */
export function useWhenAwake(device: Device | null, onAwake: () => void): void {
  const { wakeProbes } = useZoneSession().context;
  const handleAwake = useEffectEvent(onAwake);
  useEffect(
    () => (device ? wakeProbes.watch(device, () => handleAwake()) : undefined),
    [wakeProbes, device],
  );
}
