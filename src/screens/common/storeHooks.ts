import { createContext, useContext } from 'react';
import type { Services } from '../../services';
import type { AppStore } from '../../stores/AppStore';
import type { ZoneSession } from '../../stores/ZoneSession';

export const AppStoreContext = createContext<AppStore | null>(null);
export const ZoneSessionContext = createContext<ZoneSession | null>(null);

export function useAppStore(): AppStore {
  const app = useContext(AppStoreContext);
  if (!app) throw new Error('useAppStore requires an AppProviders ancestor');
  return app;
}

export function useServices(): Services {
  return useAppStore().services;
}

export function useZoneSession(): ZoneSession {
  const session = useContext(ZoneSessionContext);
  if (!session) throw new Error('useZoneSession requires a route under /zones/[zoneId]');
  return session;
}
