import { router, type Href, type RoutePath, type RouteSegments } from 'expo-router';
import { useZoneSession } from './storeHooks';

/** `['groups', '[groupId]']` becomes `['groups', string]`. */
type WithIds<Segments> = {
  [Index in keyof Segments]: Segments[Index] extends `[${string}]` ? string : Segments[Index];
};

/** The routes in a zone. `Href` alone would accept any string that starts with "/zones/". */
type ZoneSegments<Route = RouteSegments<RoutePath>> = Route extends [
  'zones',
  '[zoneId]',
  ...infer Rest,
]
  ? WithIds<Rest>
  : never;

export function getZonePath(zoneId: string, ...segments: ZoneSegments): Href {
  return `/zones/${[zoneId, ...segments].map(encodeURIComponent).join('/')}`;
}

/** Returns a function that builds the path of a route in the open zone. */
export function useZonePath(): (...segments: ZoneSegments) => Href {
  const session = useZoneSession();
  return (...segments) => getZonePath(session.zoneId, ...segments);
}

/** Returns a function that pushes a route of the open zone. */
export function useOpenScreen(): (...segments: ZoneSegments) => void {
  const getPath = useZonePath();
  return (...segments) => router.push(getPath(...segments));
}
