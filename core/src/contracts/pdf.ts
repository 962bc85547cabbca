import { z } from 'zod/v4';

import { idSchema, paperSizeSchema } from '../primitives';
import { redactionTargetSchema } from '../removal/RedactionTarget';
import { MINUTE_MS } from '../time/durations';
import type { Contract } from './Contract';

const PDF_TIMEOUT_MS = 5 * MINUTE_MS;
const MAX_UNSENT_ITEM_COUNT = 500;

/** `url` is valid for 15 minutes. `fileName` ends in `.pdf` and is safe as one path segment. */
export const pdfFileSchema = z.object({ url: z.string(), fileName: z.string() });
export type PdfFile = z.infer<typeof pdfFileSchema>;

const printOptionsSchema = z.object({
  paperSize: paperSizeSchema,
  /** Requests a Large Print copy, whatever the paper's style. */
  isLargePrint: z.boolean().default(false),
});
export type PrintOptions = z.output<typeof printOptionsSchema>;

/** A PDF omits the items that the caller has reported. */
export const copyOptionsSchema = printOptionsSchema.extend({
  /** Omitted too: the targets of reports and removals that are still in the phone's outbox. */
  hiddenItems: z.array(redactionTargetSchema).max(MAX_UNSENT_ITEM_COUNT).optional(),
});

/** Builds the PDF if it is missing. */
export const getIssuePdfContract = {
  name: 'getIssuePdf',
  request: copyOptionsSchema.extend({ issueId: idSchema }),
  response: pdfFileSchema,
  timeoutMs: PDF_TIMEOUT_MS,
} satisfies Contract;

/** Fails with `planRequired`, or with `notFound` if none of the user's circles has an issue yet. */
export const getMyPaperPdfContract = {
  name: 'getMyPaperPdf',
  request: copyOptionsSchema,
  response: pdfFileSchema,
  timeoutMs: PDF_TIMEOUT_MS,
} satisfies Contract;

export const yearbookRequestSchema = copyOptionsSchema.extend({
  circleId: idSchema,
  /** A calendar year in the circle's time zone. */
  year: z.int().min(2000).max(2200),
});
export type YearbookRequest = z.output<typeof yearbookRequestSchema>;

export const yearbookStatusSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('building'), progress: z.number().min(0).max(1) }),
  pdfFileSchema.extend({ status: z.literal('ready') }),
  z.object({ status: z.literal('failed') }),
]);
export type YearbookStatus = z.infer<typeof yearbookStatusSchema>;

/**
 * Starts the build unless it is running or done; poll it while `status` is `building`. The call
 * after a `failed` response starts a new build. Fails with `planRequired`, or with `notFound` if
 * the year has no issue.
 */
export const getYearbookPdfContract = {
  name: 'getYearbookPdf',
  request: yearbookRequestSchema,
  response: yearbookStatusSchema,
} satisfies Contract;

/** For an editor of a special edition: a printable card with a QR code of the gift link. */
export const getGiftCardPdfContract = {
  name: 'getGiftCardPdf',
  request: z.object({ circleId: idSchema, paperSize: paperSizeSchema }),
  response: pdfFileSchema,
  timeoutMs: PDF_TIMEOUT_MS,
} satisfies Contract;
