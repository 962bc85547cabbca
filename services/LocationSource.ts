import type { GeoLocation } from '@inkfold/core/documents/circle';

export type LocationResult =
  { status: 'found'; location: GeoLocation } | { status: 'permissionDenied' | 'unavailable' };

export interface LocationSource {
  /** Asks for the permission if needed, and reads the phone's approximate position once. */
  getCoarseLocation(): Promise<LocationResult>;
}
