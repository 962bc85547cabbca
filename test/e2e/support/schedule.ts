import { getLocalTime } from '@inkfold/core/time/zonedTime';

import { CIRCLE_FIELDS } from '../../support/defaultFields';
import { createTestCircle } from '../../support/documents';

// The emulators follow the system clock, and it cannot be replaced. These functions keep every
// cutoff hours away from it, so that a test has the same result on any day and at any time.

const EARLY_HOUR = 5;

/** Calls `createTestCircle` with a `publishHour` that is 12 hours from the backend's local hour. */
export function createWeeklyCircle(backend, fields = {}) {
  const { hour } = getLocalTime(backend.services.getNow(), CIRCLE_FIELDS.timeZone);
  return createTestCircle(backend, { publishHour: (hour + 12) % 24, ...fields });
}

/** Returns a time zone in which the backend's local hour is 5. The sign of an `Etc/GMT` zone is inverted. */
export function getEarlyMorningZone(backend) {
  const { hour } = getLocalTime(backend.services.getNow(), 'UTC');
  const hoursBehindUtc = ((hour - EARLY_HOUR + 36) % 24) - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}
