import { addDays, getInstant, getLocalTime } from '@inkfold/core/time/zonedTime';

const START_HOUR = 10;
const END_HOUR = 21;

/** Returns when a reminder may arrive: in daytime on the day before `publishAt`, both in `timeZone`. */
export function getReminderWindow(
  publishAt: number,
  timeZone: string,
): { startTime: number; endTime: number } {
  const date = addDays(getLocalTime(publishAt, timeZone).date, -1);
  return {
    startTime: getInstant(date, START_HOUR, timeZone),
    endTime: getInstant(date, END_HOUR, timeZone),
  };
}
