import type { GeoLocation } from './documents/circle';

/** A tenth of a degree is about 10 km: enough for sunrise and weather, and no home address. */
export function roundLocation({ lat, lon }: GeoLocation): GeoLocation {
  return { lat: Math.round(lat * 10) / 10, lon: Math.round(lon * 10) / 10 };
}
