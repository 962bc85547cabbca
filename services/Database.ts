import type { AppError } from '@inkfold/core/errors';
import type { z } from 'zod/v4';

import type { Unsubscribe } from './Unsubscribe';

/** A field value that the server replaces with its own time. */
export const SERVER_TIME = Symbol('SERVER_TIME');

export interface DocumentSpec<Value> {
  path: string;
  schema: z.ZodType<Value>;
}

export interface QuerySpec<Value> {
  collection: string;
  schema: z.ZodType<Value>;
  /** Equality filters. An array matches any of its values. */
  where: Record<string, string | string[] | boolean | null>;
  orderBy?: { field: string; direction: 'asc' | 'desc'; startAfter?: string | number };
  limit?: number;
}

export interface Observer<Value> {
  onValue(value: Value): void;
  /** After `timeout`, the listener continues and may still deliver a value. */
  onError(error: AppError): void;
}

/**
 * Reads deliver only data that the server has confirmed. Promises reject with an `AppError`:
 * `offline`, `timeout`, `permissionDenied` or `internal`. A write that timed out may still arrive.
 */
export interface Database {
  getDocument<Value>(spec: DocumentSpec<Value>): Promise<Value | null>;
  listDocuments<Value>(spec: QuerySpec<Value>): Promise<Value[]>;
  watchDocument<Value>(spec: DocumentSpec<Value>, observer: Observer<Value | null>): Unsubscribe;
  watchQuery<Value>(spec: QuerySpec<Value>, observer: Observer<Value[]>): Unsubscribe;
  /** Creates the document, or merges `fields` into it. */
  setDocument(path: string, fields: Record<string, unknown>): Promise<void>;
  /** Like `setDocument`, for either all of the documents or none. */
  setDocuments(fieldsByPath: Record<string, Record<string, unknown>>): Promise<void>;
  deleteDocument(path: string): Promise<void>;
}
