import { AppError, errorDetailsSchema, type ErrorCode } from '@inkfold/core/errors';
import { z } from 'zod';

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
  'functions/unauthenticated': 'unauthenticated',
};

/** The Functions SDK ends each message with the HTTP status, which is 0 if no response arrived. */
function isCallableNetworkError({ code, message }: z.infer<typeof firebaseErrorSchema>): boolean {
  return code === 'functions/internal' && message.endsWith('[0]');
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
