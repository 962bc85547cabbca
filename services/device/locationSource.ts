import { HOUR_MS } from '@inkfold/core/time/durations';
import * as Location from 'expo-location';

import type { LocationSource } from '../Services';

export const locationSource: LocationSource = {
  async getCoarseLocation() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { status: 'permissionDenied' };
    try {
      const { coords } =
        (await Location.getLastKnownPositionAsync({ maxAge: HOUR_MS })) ??
        (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Lowest }));
      return { status: 'found', location: { lat: coords.latitude, lon: coords.longitude } };
    } catch (error) {
      console.warn('Reading the position failed', error);
      return { status: 'unavailable' };
    }
  },
};
