import type { GeoLocation } from '@inkfold/core/documents/circle';
import type { Weather } from '@inkfold/core/issue/IssueContent';
import { createRandom } from '@inkfold/core/random';

import type { WeatherSource } from '../../functions/src/services/FunctionServices';

/** Returns generated weather that is deterministic for a location and a date. */
export class FakeWeatherSource implements WeatherSource {
  async getForecast({ lat, lon }: GeoLocation, date: string): Promise<Weather> {
    const getRandom = createRandom(`${lat},${lon},${date}`);
    const low = Math.round(getRandom() * 10);
    const high = low + 3 + Math.round(getRandom() * 5);
    return { low, high, condition: getRandom() < 0.6 ? 'partlyCloudy' : 'rain' };
  }
}
