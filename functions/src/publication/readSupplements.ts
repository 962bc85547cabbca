import type { Supplements } from '@inkfold/core/composition/CompositionInput';
import type { Circle } from '@inkfold/core/documents/circle';
import { crosswordSchema } from '@inkfold/core/puzzles/puzzleSchemas';
import { logger } from 'firebase-functions/logger';

import { findDocument } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import { fetchWeather } from './fetchWeather';
import { findNextHoliday } from './findNextHoliday';
import { findRecall } from './findRecall';
import { getAlmanac } from './getAlmanac';

/** Returns the boxes of a weekly issue dated `date`. The holiday, weather and recall are omitted if they fail. */
export async function readSupplements(
  services: FunctionServices,
  circle: Circle,
  date: string,
): Promise<Supplements> {
  const { db, weatherSource } = services;
  const { location, latestIssue } = circle;

  // Only the error's name is logged: the message of a JSON error quotes its input.
  function logOmission(supplement: keyof Supplements, error: unknown): null {
    const errorName = error instanceof Error ? error.name : typeof error;
    logger.warn('Supplement omitted', { circleId: circle.id, supplement, errorName });
    return null;
  }

  const [holiday, weather, recall, crossword] = await Promise.all([
    findNextHoliday(circle, date).catch((error) => logOmission('holiday', error)),
    weatherSource &&
      location &&
      fetchWeather(weatherSource, location, date).catch((error) => logOmission('weather', error)),
    findRecall(services, circle, date).catch((error) => logOmission('recall', error)),
    latestIssue && findDocument(db.crosswords.doc(latestIssue.id)),
  ]);
  const almanac = location && getAlmanac(location, date, circle.timeZone);
  const previousCrossword = crossword && crosswordSchema.parse(crossword);
  return { holiday, weather, almanac, recall, previousCrossword };
}
