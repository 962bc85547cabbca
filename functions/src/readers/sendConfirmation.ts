import type { Circle } from '@inkfold/core/documents/circle';
import { AppError, getErrorCode } from '@inkfold/core/errors';
import { getEmailReaderLimit } from '@inkfold/core/plans/entitlements';
import { DAY_MS } from '@inkfold/core/time/durations';
import { logger } from 'firebase-functions/logger';

import type { ReaderRecord } from '../database/serverDocuments';
import type { FunctionServices } from '../services/FunctionServices';
import type { CircleAccess } from '../shared/access';
import { getMailErrorFields } from '../shared/getMailErrorFields';
import { consumeRateLimit, type RateLimit } from '../shared/rateLimits';
import { getReaderUrls } from './readerLinks';
import { renderConfirmationMail } from './renderConfirmationMail';

/** Lets a club's editor enter a full list in one day. */
const USER_LIMIT: RateLimit = { name: 'confirmationsByUser', limit: 60, windowMs: DAY_MS };

/** These count the mails of all circles together. */
const ADDRESS_LIMITS: RateLimit[] = [
  { name: 'dailyConfirmationsToAddress', limit: 3, windowMs: DAY_MS },
  { name: 'monthlyConfirmationsToAddress', limit: 8, windowMs: 30 * DAY_MS },
];

function getCircleLimit(circle: Circle): RateLimit {
  return {
    name: 'confirmationsByCircle',
    limit: 3 * getEmailReaderLimit(circle),
    windowMs: DAY_MS,
  };
}

/**
 * Asks `reader` to confirm, in the name of `membership`. Throws `confirmationLimit` or
 * `mailDeliveryFailed`. A failure counts against the sender's limits, but not the address's.
 */
export async function sendConfirmation(
  services: FunctionServices,
  { circle, membership }: CircleAccess,
  reader: ReaderRecord,
): Promise<void> {
  const addressRefunds: (() => Promise<void>)[] = [];
  try {
    await consumeRateLimit(services, USER_LIMIT, membership.userId);
    await consumeRateLimit(services, getCircleLimit(circle), circle.id);
    for (const limit of ADDRESS_LIMITS) {
      addressRefunds.push(await consumeRateLimit(services, limit, reader.email));
    }
    const urls = getReaderUrls(services, reader.id);
    await services.mailer.send(renderConfirmationMail({ circle, membership, reader, ...urls }));
  } catch (error) {
    await Promise.all(addressRefunds.map((refundUse) => refundUse()));
    if (getErrorCode(error) === 'rateLimited') {
      throw new AppError('confirmationLimit', `readerId ${reader.id} exceeded a rate limit`);
    }
    logger.error('Confirmation mail delivery failed', getMailErrorFields(error));
    throw new AppError('mailDeliveryFailed', 'Mailer.send failed');
  }
}
