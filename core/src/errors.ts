import { z } from 'zod/v4';

/** The app translates each code once, in `locales/<language>/errors.ts`. */
export const errorCodeSchema = z.enum([
  'offline',
  'timeout',
  'internal',
  'invalidInput',
  'unauthenticated',
  'permissionDenied',
  'notFound',
  'rateLimited',
  'signInCodeWrong',
  'signInCodeExpired',
  'signInAttemptsExceeded',
  'signInResendTooSoon',
  'signInDailyLimit',
  'signInUnavailable',
  'emailTaken',
  'mailDeliveryFailed',
  'notMember',
  'editorRequired',
  'inviteUnknown',
  'inviteExpired',
  'inviteNotAllowed',
  'circleFull',
  'circleLimit',
  'memberBlocked',
  'teamLimit',
  'teamNameTaken',
  'readerLimit',
  'readerExists',
  'readerRefused',
  'confirmationLimit',
  'postLimit',
  'photoLimit',
  'photoTooLarge',
  'photoUnreadable',
  'photoFormatUnsupported',
  'issueClosed',
  'correctionClosed',
  'postReported',
  'publicationInProgress',
  'editionDatePassed',
  'editionNotPublished',
  'editionClosed',
  'giftLimit',
  'planRequired',
  'receiptInvalid',
  'receiptExpired',
  'testPurchaseRefused',
  'purchaseOwnedByOtherUser',
  'purchaseAlreadyUsed',
  'circleAlreadyCovered',
  'storeUnavailable',
  'storageFull',
  'updateRequired',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** Values that the translated message names or links to. */
export const errorParamsSchema = z.object({
  limit: z.number().optional(),
  retryAfterSeconds: z.number().optional(),
  remainingAttemptCount: z.number().optional(),
  format: z.string().optional(),
  /** Epoch milliseconds. */
  publishAt: z.number().optional(),
  /** The page that deletes an account without a sign-in. */
  deletionUrl: z.string().optional(),
});
export type ErrorParams = z.infer<typeof errorParamsSchema>;

/** The `details` of a failed callable. */
export const errorDetailsSchema = z.object({ code: errorCodeSchema, params: errorParamsSchema });

/** An expected failure. `message` is for developers and may be logged, so it holds no user text. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly params: ErrorParams;

  constructor(code: ErrorCode, message: string, params: ErrorParams = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.params = params;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'internal';
}

/** Returns whether `error` means that no response arrived. The request may still have succeeded. */
export function isConnectionError(error: unknown): boolean {
  return ['offline', 'timeout'].includes(getErrorCode(error));
}
