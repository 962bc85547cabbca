import type { GeoLocation } from '@inkfold/core/documents/circle';
import type { Weather } from '@inkfold/core/issue/IssueContent';

export interface WeatherSource {
  /** `date` is `YYYY-MM-DD`. */
  getForecast(location: GeoLocation, date: string): Promise<Weather>;
}
