import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { DeviceFilter } from '../../stores/DeviceStore';
import { parseDeviceFilter } from './DeviceFilterChips';

/**
 * The route's `filter` parameter applies until the user selects another filter. The selection is
 * component state, because `router.setParams` re-renders every navigator.
 */
export function useDeviceFilter(): [DeviceFilter, (filter: DeviceFilter) => void] {
  const routeFilter = useLocalSearchParams<{ filter?: string }>().filter;
  const [selectedFilter, setSelectedFilter] = useState<DeviceFilter>('all');
  const selectFilter = (filter: DeviceFilter): void => {
    setSelectedFilter(filter);
    if (routeFilter) router.setParams({ filter: '' });
  };
  return [routeFilter ? parseDeviceFilter(routeFilter) : selectedFilter, selectFilter];
}
