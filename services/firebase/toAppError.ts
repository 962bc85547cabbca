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

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const firebaseError = firebaseErrorSchema.safeParse(error).data;
  if (!firebaseError) return new AppError('internal', String(error));
  const details = errorDetailsSchema.safeParse(firebaseError.details).data;
  if (details) return new AppError(details.code, firebaseError.message, details.params);
  return new AppError(ERROR_CODES[firebaseError.code] ?? 'internal', firebaseError.message);
}
