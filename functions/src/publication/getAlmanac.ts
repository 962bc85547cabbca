import type { GeoLocation } from '@inkfold/core/documents/circle';
import { almanacSchema, type Almanac } from '@inkfold/core/issue/IssueContent';
import { getInstant, getLocalTime } from '@inkfold/core/time/zonedTime';
import { getMoonIllumination, getTimes } from 'suncalc';

const NOON_HOUR = 12;
const MOON_PHASES = almanacSchema.shape.moonPhase.options;

function formatClockTime(time: Date | null, timeZone: string): string | null {
  if (time === null) return null;
  const { hour, minute } = getLocalTime(time.getTime(), timeZone);
  return [hour, minute].map((value) => String(value).padStart(2, '0')).join(':');
}

export function getAlmanac({ lat, lon }: GeoLocation, date: string, timeZone: string): Almanac {
  const noon = new Date(getInstant(date, NOON_HOUR, timeZone));
  const { sunrise, sunset } = getTimes(noon, lat, lon);
  const phaseIndex = Math.round(getMoonIllumination(noon).phase * MOON_PHASES.length);
  return {
    sunrise: formatClockTime(sunrise, timeZone),
    sunset: formatClockTime(sunset, timeZone),
    // The index past the last phase is the next new moon.
    moonPhase: MOON_PHASES[phaseIndex] ?? 'new',
  };
}
