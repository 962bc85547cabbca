import { AppError, errorDetailsSchema, type ErrorCode } from '@inkfold/core/errors';
import { z } from 'zod/v4';

const firebaseErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.unknown().optional(),
});

const ERROR_CODES: Record<string, ErrorCode> = {
  unavailable: 'offline',
  'deadline-exceeded': 'timeout',
  'permission-denied': 'permissionDenied',
  unauthenticated: 'unauthenticated',
  'auth/network-request-failed': 'offline',
  'auth/timeout': 'timeout',
  'functions/deadline-exceeded': 'timeout',
  'functions/unavailable': 'offline',
  'functions/unauthenticated': 'unauthenticated',
};

/**
 * The Functions SDK ends a message with the HTTP status: 0 if no response arrived, and 511 from a
 * captive portal. A portal that answers 200 with its own page fails the SDK's JSON check instead.
 */
const NO_CALLABLE_RESPONSE_PATTERN = /\[(0|511)\]$|^Response is not valid JSON/;

function isCallableNetworkError({ code, message }: z.infer<typeof firebaseErrorSchema>): boolean {
  return code.startsWith('functions/') && NO_CALLABLE_RESPONSE_PATTERN.test(message);
}

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const firebaseError = firebaseErrorSchema.safeParse(error).data;
  if (!firebaseError) return new AppError('internal', String(error));
  if (isCallableNetworkError(firebaseError)) return new AppError('offline', firebaseError.message);
  const details = errorDetailsSchema.safeParse(firebaseError.details).data;
  if (details) return new AppError(details.code, firebaseError.message, details.params);
  return new AppError(ERROR_CODES[firebaseError.code] ?? 'internal', firebaseError.message);
}
