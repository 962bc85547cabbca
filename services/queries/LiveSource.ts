import { z } from 'zod/v4';

import type { Database, DocumentSpec, Observer, QuerySpec } from '../Database';
import type { Unsubscribe } from '../Unsubscribe';

/** Server data that the app watches, and stores for offline use. */
export interface LiveSource<Value> {
  /** Identifies the data among the user's stored snapshots. */
  key: string;
  /** The stored copy is deleted when the user's membership in this circle ends. */
  circleId: string | null;
  schema: z.ZodType<Value>;
  watch(database: Database, observer: Observer<Value>): Unsubscribe;
}

export function createDocumentSource<Value>(
  circleId: string | null,
  spec: DocumentSpec<Value>,
): LiveSource<Value | null> {
  return {
    key: spec.path,
    circleId,
    schema: spec.schema.nullable(),
    watch: (database, observer) => database.watchDocument(spec, observer),
  };
}

export function createQuerySource<Value>(
  circleId: string | null,
  spec: QuerySpec<Value>,
): LiveSource<Value[]> {
  return {
    key: JSON.stringify([spec.collection, spec.where, spec.orderBy, spec.limit]),
    circleId,
    schema: z.array(spec.schema),
    watch: (database, observer) => database.watchQuery(spec, observer),
  };
}
