import { RENDITION_SIZES } from '@inkfold/core/contracts/media';
import { createFileName } from '@inkfold/core/createFileName';
import type { Cover } from '@inkfold/core/documents/issue';
import { getCover } from '@inkfold/core/issue/getCover';
import { DAY_MS, MINUTE_MS } from '@inkfold/core/time/durations';

import type { Database } from '../database/Database';
import { requireDocument } from '../database/documents';
import type { ReaderRecord } from '../database/serverDocuments';
import { readLatestContent } from '../issues/issueParts';
import { getRenditionKey } from '../media/mediaKeys';
import { findReaderCopy, storeIssuePdf } from '../pdf/issuePdf';
import { retryWhileStale } from '../pdf/storePdf';
import type { FunctionServices, Mail } from '../services/FunctionServices';
import { getIssueUrl, getReaderUrls } from './readerLinks';
import { ISSUE_LINK_VALIDITY_DAYS, renderIssueMail } from './renderIssueMail';

/** Base64 adds 37%, which keeps the whole mail, with its cover photo, under 10 MB. */
export const MAX_ATTACHMENT_BYTES = 6_800_000;

/** Tried in this order. Undefined is the PDF that the app exports. */
const MAX_PHOTO_SIZES = [undefined, RENDITION_SIZES[1], RENDITION_SIZES[0]];

/** A mail server may scan a large attachment before it answers. */
const SMTP_TIMEOUT_MS = MINUTE_MS;

type IssueSource = Awaited<ReturnType<typeof readIssueSource>>;

/** A reader's copy omits what the member who added them has hidden, as that member's export does. */
export async function readIssueSource(db: Database, reader: ReaderRecord, issueId: string) {
  const issue = await requireDocument(db.issues.doc(issueId));
  const circle = await requireDocument(db.circles.doc(issue.circleId));
  return { circle, issue, copy: await findReaderCopy(db, issue, reader.addedBy) };
}

/** Returns the PDF with the largest photos that fit, or null if a removal made a build stale. */
async function buildAttachment(
  services: FunctionServices,
  source: IssueSource,
  { paperSize, isLargePrint }: ReaderRecord,
): Promise<Buffer | 'tooLarge' | null> {
  for (const maxPhotoSize of MAX_PHOTO_SIZES) {
    const key = await storeIssuePdf(services, source, { paperSize, isLargePrint, maxPhotoSize });
    if (key === null) return null;
    const byteCount = await services.mediaStore.getSize(key);
    if (byteCount === null) return null;
    if (byteCount <= MAX_ATTACHMENT_BYTES) return services.mediaStore.getBytes(key);
  }
  return 'tooLarge';
}

async function loadCoverPhoto(
  { mediaStore }: FunctionServices,
  circleId: string,
  { photo }: Cover,
): Promise<Buffer | null> {
  return photo && mediaStore.getBytes(getRenditionKey(circleId, photo.key, RENDITION_SIZES[0]));
}

/** Builds the mail from the issue's current revision, and again if that changes meanwhile. */
export function createIssueMail(
  services: FunctionServices,
  reader: ReaderRecord,
  issueId: string,
): Promise<Mail> {
  const { db } = services;
  return retryWhileStale(async () => {
    const source = await readIssueSource(db, reader, issueId);
    const { circle, issue, copy } = source;
    const content = copy?.content ?? (await readLatestContent(db, issue));
    const cover = getCover(content);
    const coverPhoto = await loadCoverPhoto(services, circle.id, cover);
    const attachment = await buildAttachment(services, source, reader);

    const current = await readIssueSource(db, reader, issueId);
    const hasChanged =
      current.issue.revision !== issue.revision || current.copy?.digest !== copy?.digest;
    if (attachment === null || hasChanged) return null;

    const expiresAt = services.getNow() + ISSUE_LINK_VALIDITY_DAYS * DAY_MS;
    const mail = renderIssueMail({
      reader,
      content,
      cover,
      coverPhoto,
      issueNumber: issue.number ?? 0,
      unsubscribeUrl: getReaderUrls(services, reader.id).unsubscribeUrl,
      pdf:
        attachment === 'tooLarge'
          ? { url: getIssueUrl(services, { readerId: reader.id, issueId, expiresAt }) }
          : { content: attachment, filename: createFileName(cover.title, cover.date) },
    });
    const { hostname } = new URL(services.getLinkSettings().origin);
    return {
      ...mail,
      messageId: `<${issueId}.${reader.id}@${hostname}>`,
      timeoutMs: SMTP_TIMEOUT_MS,
    };
  });
}
