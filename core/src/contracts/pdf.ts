import { z } from 'zod';

import { idSchema, paperSizeSchema } from '../primitives';
import { MINUTE_MS } from '../time/durations';
import type { Contract } from './Contract';

const PDF_TIMEOUT_MS = 5 * MINUTE_MS;

/** `url` is valid for 15 minutes. `fileName` ends in `.pdf` and is safe as one path segment. */
export const pdfFileSchema = z.object({ url: z.string(), fileName: z.string() });
export type PdfFile = z.infer<typeof pdfFileSchema>;

const printOptionsSchema = z.object({
  paperSize: paperSizeSchema,
  /** Requests a Large Print copy, whatever the paper's style. */
  isLargePrint: z.boolean().default(false),
});
export type PrintOptions = z.output<typeof printOptionsSchema>;

/** Builds the PDF if it is missing. */
export const getIssuePdfContract = {
  name: 'getIssuePdf',
  request: printOptionsSchema.extend({ issueId: idSchema }),
  response: pdfFileSchema,
  timeoutMs: PDF_TIMEOUT_MS,
} satisfies Contract;

/** Fails with `planRequired`, or with `notFound` if none of the user's circles has an issue yet. */
export const getMyPaperPdfContract = {
  name: 'getMyPaperPdf',
  request: printOptionsSchema,
  response: pdfFileSchema,
  timeoutMs: PDF_TIMEOUT_MS,
} satisfies Contract;

export const yearbookRequestSchema = printOptionsSchema.extend({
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
