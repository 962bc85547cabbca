import type { LocationSource } from '@/services/Services';

/** Reports Hamburg. Setting `localStorage.denyLocationPermission` imitates a denied permission. */
export const browserLocationSource: LocationSource = {
  getCoarseLocation: async () =>
    localStorage.getItem('denyLocationPermission')
      ? { status: 'permissionDenied' }
      : { status: 'found', location: { lat: 53.5611, lon: 9.9937 } },
};
