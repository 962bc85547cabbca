import { MAX_EDITION_LEAD_DAYS } from '../contracts/specialEditions';
import { getEditionPublishTime } from './schedule';
import { addDays, getLocalTime } from './zonedTime';

/** Returns the dates on which a special edition can publish: today only before 08:00 in `timeZone`. */
export function getEditionDateRange(
  now: number,
  timeZone: string,
): { minimumDate: string; maximumDate: string } {
  const today = getLocalTime(now, timeZone).date;
  return {
    minimumDate: getEditionPublishTime(today, timeZone) > now ? today : addDays(today, 1),
    maximumDate: addDays(today, MAX_EDITION_LEAD_DAYS),
  };
}
