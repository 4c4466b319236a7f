import { useZoneSession } from './storeHooks';

export function getZonePath(zoneId: string, ...segments: string[]): string {
  return ['/zones', ...[zoneId, ...segments].map(encodeURIComponent)].join('/');
}

/** Returns a function that builds the path of a route in the open zone. */
export function useZonePath(): (...segments: string[]) => string {
  const session = useZoneSession();
  return (...segments) => getZonePath(session.zoneId, ...segments);
}
