import { AppError, errorDetailsSchema, getErrorCode } from '@inkfold/core/errors';
import type { z } from 'zod/v4';

/** The stored form of the error with which the server rejected a write. */
export const writeErrorSchema = errorDetailsSchema;
export type WriteError = z.infer<typeof writeErrorSchema>;

export function serializeWriteError(error: unknown): WriteError {
  return { code: getErrorCode(error), params: error instanceof AppError ? error.params : {} };
}

/** Returns the error to pass to `useErrorMessage` or `ErrorBanner`. */
export function deserializeWriteError({ code, params }: WriteError): AppError {
  return new AppError(code, `The write was rejected with ${code}`, params);
}
