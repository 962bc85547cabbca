import type { GeoLocation } from '@inkfold/core/documents/circle';
import { weatherSchema, type Weather } from '@inkfold/core/issue/IssueContent';
import { SECOND_MS } from '@inkfold/core/time/durations';

import type { WeatherSource } from '../services/FunctionServices';

const WEATHER_TIMEOUT_MS = 5 * SECOND_MS;

/** Rejects if `source` fails, exceeds the timeout or returns an invalid forecast. */
export async function fetchWeather(
  source: WeatherSource,
  location: GeoLocation,
  date: string,
): Promise<Weather> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    const message = `getForecast exceeded ${WEATHER_TIMEOUT_MS} ms`;
    timer = setTimeout(() => reject(new Error(message)), WEATHER_TIMEOUT_MS);
  });
  try {
    return weatherSchema.parse(await Promise.race([source.getForecast(location, date), timeout]));
  } finally {
    clearTimeout(timer);
  }
}
