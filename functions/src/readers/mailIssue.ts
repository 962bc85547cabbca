import { HOUR_MS, MINUTE_MS } from '@inkfold/core/time/durations';
import { logger } from 'firebase-functions/logger';

import { findDocument } from '../database/documents';
import type { ReaderRecord } from '../database/serverDocuments';
import type { FunctionServices } from '../services/FunctionServices';
import { getMailErrorFields } from '../shared/getMailErrorFields';
import { createIssueMail } from './createIssueMail';
import { findReader, listReaders } from './readerRecords';

export const MAIL_TASK_TIMEOUT_SECONDS = 540;

/** Longer than the task's timeout, so that no two attempts overlap. */
const LEASE_MS = 10 * MINUTE_MS;

/** The delay after each failed attempt. After the last one, only a member can retry. */
const RETRY_DELAYS_MS = [5 * MINUTE_MS, 30 * MINUTE_MS, 2 * HOUR_MS, 6 * HOUR_MS, 24 * HOUR_MS];
const MAX_ATTEMPT_COUNT = RETRY_DELAYS_MS.length + 1;

type Delivery = NonNullable<ReaderRecord['delivery']>;

function isDue({ delivery, deliveryDueAt }: ReaderRecord, issueId: string, now: number): boolean {
  return delivery?.issueId === issueId && deliveryDueAt !== null && deliveryDueAt <= now;
}

/** Takes the lease of a due delivery. Returns null if it is done, out of attempts, or leased. */
function claimDelivery(services: FunctionServices, readerId: string, issueId: string) {
  const { db } = services;
  return db.runTransaction(async (transaction) => {
    const now = services.getNow();
    const reader = await findReader(services, readerId, transaction);
    if (!reader?.delivery || !isDue(reader, issueId, now)) return null;
    const reference = db.emailReaders.doc(readerId);
    // The last attempt has terminated without a result, possibly after it sent the mail.
    if (reader.delivery.attemptCount >= MAX_ATTEMPT_COUNT) {
      const delivery: Delivery = { ...reader.delivery, status: 'failed' };
      transaction.update(reference, { delivery, deliveryDueAt: null });
      return null;
    }
    const attemptCount = reader.delivery.attemptCount + 1;
    const delivery: Delivery = { ...reader.delivery, status: 'sending', attemptCount };
    transaction.update(reference, { delivery, deliveryDueAt: new Date(now + LEASE_MS) });
    return { reader, delivery };
  });
}

/** Does nothing if the reader is gone, or a later issue has been queued. */
function recordResult(services: FunctionServices, readerId: string, delivery: Delivery) {
  const { db } = services;
  const delayMs =
    delivery.status === 'failed' ? RETRY_DELAYS_MS[delivery.attemptCount - 1] : undefined;
  return db.runTransaction(async (transaction) => {
    const reader = await findReader(services, readerId, transaction);
    if (reader?.delivery?.issueId !== delivery.issueId) return;
    transaction.update(db.emailReaders.doc(readerId), {
      delivery,
      deliveryDueAt: delayMs === undefined ? null : new Date(services.getNow() + delayMs),
    });
  });
}

async function attemptDelivery(
  services: FunctionServices,
  reader: ReaderRecord,
  issueId: string,
): Promise<'sent' | 'failed'> {
  const logFields = { issueId, readerId: reader.id };
  const mail = await createIssueMail(services, reader, issueId).catch((error: unknown) => {
    logger.error('Building an issue mail failed', logFields, error);
    return null;
  });
  // The build can take a while, during which the reader may have unsubscribed.
  if (!mail || !(await findReader(services, reader.id))) return 'failed';
  try {
    await services.mailer.send(mail);
    return 'sent';
  } catch (error) {
    logger.error('Issue mail delivery failed', { ...logFields, ...getMailErrorFields(error) });
    return 'failed';
  }
}

/** Safe to repeat and to overlap. Readers are served in turn, so that they share each stored PDF. */
export async function mailIssue(services: FunctionServices, issueId: string): Promise<void> {
  const issue = await findDocument(services.db.issues.doc(issueId));
  if (!issue) return;
  const readers = await listReaders(services, issue.circleId);
  for (const { id } of readers.filter((reader) => isDue(reader, issueId, services.getNow()))) {
    const claim = await claimDelivery(services, id, issueId);
    if (!claim) continue;
    const status = await attemptDelivery(services, claim.reader, issueId);
    await recordResult(services, id, { ...claim.delivery, status });
  }
}
