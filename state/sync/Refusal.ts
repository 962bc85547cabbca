import { AppError, errorDetailsSchema, getErrorCode } from '@inkfold/core/errors';
import type { z } from 'zod';

/** The stored reason for which a write was not accepted. */
export const refusalSchema = errorDetailsSchema;
export type Refusal = z.infer<typeof refusalSchema>;

export function createRefusal(error: unknown): Refusal {
  return { code: getErrorCode(error), params: error instanceof AppError ? error.params : {} };
}

/** Returns the error to pass to `useErrorMessage` or `ErrorBanner`. */
export function getRefusalError({ code, params }: Refusal): AppError {
  return new AppError(code, `The write was refused with ${code}`, params);
}
