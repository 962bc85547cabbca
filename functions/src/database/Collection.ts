import { instantSchema } from '@inkfold/core/primitives';
import { isPlainObject, mapValues } from 'es-toolkit';
import type {
  DocumentData,
  DocumentReference,
  FirestoreDataConverter,
  Query,
} from 'firebase-admin/firestore';
import { z } from 'zod';

/** A document as `update` and `where` take it: without `id`, and with each instant as a `Date`. */
export type StoredFields<Schema extends z.ZodObject> = Omit<z.input<Schema>, 'id'>;

/** A `Query` that accepts only the fields of its documents, which the SDK's types do not check. */
export interface TypedQuery<Model, Fields extends DocumentData> extends Query<Model, Fields> {
  where<Field extends keyof Fields & string>(
    field: Field,
    operator: '==' | '!=' | '<' | '<=' | '>' | '>=',
    value: Fields[Field],
  ): TypedQuery<Model, Fields>;
  where<Field extends keyof Fields & string>(
    field: Field,
    operator: 'in',
    values: readonly Fields[Field][],
  ): TypedQuery<Model, Fields>;
  where(
    field: keyof Fields & string,
    operator: 'array-contains',
    value: string,
  ): TypedQuery<Model, Fields>;
  /** Excludes the SDK's `Filter` objects, whose fields are not typed. */
  where(filter: never): Query<Model, Fields>;
  orderBy(field: keyof Fields & string, direction?: 'asc' | 'desc'): TypedQuery<Model, Fields>;
  limit(count: number): TypedQuery<Model, Fields>;
  /** A projection does not match the schema, so read its snapshots with `get`, not `data`. */
  select(...fields: (keyof Fields & string)[]): Query;
}

export interface Collection<Model, Fields extends DocumentData> extends TypedQuery<Model, Fields> {
  /** Without `id`, returns a reference with a random one. */
  doc(id?: string): DocumentReference<Model, Fields>;
}

/** Replaces each instant in `value` with a `Date`, which Firestore stores as a Timestamp. */
function encodeInstants(schema: unknown, value: unknown): unknown {
  if (schema === instantSchema && typeof value === 'number') return new Date(value);
  if (
    schema instanceof z.ZodNullable ||
    schema instanceof z.ZodOptional ||
    schema instanceof z.ZodDefault
  ) {
    return encodeInstants(schema.unwrap(), value);
  }
  if (schema instanceof z.ZodObject && isPlainObject(value)) {
    return mapValues(value, (fieldValue, field) =>
      encodeInstants(schema.shape[String(field)], fieldValue),
    );
  }
  return value;
}

/**
 * Reads yield the output of `schema`, and `set` and `create` take it. Documents do not store their
 * id; the schema receives it as the field `id`.
 */
export function createConverter<Schema extends z.ZodObject>(
  schema: Schema,
): FirestoreDataConverter<z.output<Schema>, StoredFields<Schema>> {
  return {
    fromFirestore: (snapshot) => schema.parse({ ...snapshot.data(), id: snapshot.id }),
    toFirestore: ({ id: _id, ...fields }: DocumentData) =>
      encodeInstants(schema, fields) as StoredFields<Schema>,
  };
}
