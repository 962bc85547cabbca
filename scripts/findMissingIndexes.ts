import { isEqual, partition } from 'es-toolkit';
import { z } from 'zod';

const fieldSchema = z.object({
  fieldPath: z.string(),
  order: z.string().optional(),
  arrayConfig: z.string().optional(),
});
type IndexField = z.infer<typeof fieldSchema>;

export const indexSchema = z.object({
  collectionGroup: z.string(),
  queryScope: z.string(),
  fields: z.array(fieldSchema),
});
export type Index = z.infer<typeof indexSchema>;

export const indexConfigSchema = z.object({
  indexes: z.array(indexSchema),
  fieldOverrides: z.array(
    z.object({
      collectionGroup: z.string(),
      fieldPath: z.string(),
      indexes: z.array(z.object({ queryScope: z.string() })),
    }),
  ),
});
type IndexConfig = z.infer<typeof indexConfigSchema>;

/**
 * The emulator reports `a == 1, b == 1` and `a == 1, b < 1` alike, but only the second needs a
 * composite index. These fields (ids, names, flags and enums) are only ever compared for equality.
 */
const EQUALITY_FIELD_PATTERN =
  /^(\w+Id|(is|has)[A-Z]\w*|addedBy|createdBy|displayName|status|kind|role|audience|targetType)$/;

function isArrayField({ arrayConfig }: IndexField): boolean {
  return arrayConfig !== undefined;
}

function isEqualityField(field: IndexField): boolean {
  return (
    isArrayField(field) ||
    (field.order === 'ASCENDING' && EQUALITY_FIELD_PATTERN.test(field.fieldPath))
  );
}

function formatField({ fieldPath, order, arrayConfig }: IndexField): string {
  return `${fieldPath} ${order ?? arrayConfig}`;
}

/**
 * The emulator reports a query's equality fields by name, and then its ordered fields. An id can be
 * either, so a declared index must keep the reported order. Only an array field's position is free.
 */
function getIndexKey({ collectionGroup, queryScope, fields }: Index): string {
  const [arrayFields, orderedFields] = partition(fields, isArrayField);
  return [
    collectionGroup,
    queryScope,
    ...[...arrayFields, ...orderedFields].map(formatField),
  ].join();
}

/** A field that is out of alphabetical order comes from an `orderBy`, whatever its name. */
function hasOnlyEqualityFields({ fields }: Index): boolean {
  const fieldPaths = fields
    .filter((field) => !isArrayField(field))
    .map(({ fieldPath }) => fieldPath);
  return fields.every(isEqualityField) && isEqual(fieldPaths, [...fieldPaths].sort());
}

function hasSingleFieldIndex(config: IndexConfig, index: Index, field: IndexField): boolean {
  const override = config.fieldOverrides.find(
    ({ collectionGroup, fieldPath }) =>
      collectionGroup === index.collectionGroup && fieldPath === field.fieldPath,
  );
  const indexes = override?.indexes ?? [{ queryScope: 'COLLECTION' }];
  return indexes.some(({ queryScope }) => queryScope === index.queryScope);
}

function isServedBySingleFieldIndexes(config: IndexConfig, index: Index): boolean {
  return (
    (index.fields.length === 1 || hasOnlyEqualityFields(index)) &&
    index.fields.every((field) => hasSingleFieldIndex(config, index, field))
  );
}

/** Returns each of `usedIndexes` that production Firestore would lack under `config`, once. */
export function findMissingIndexes(usedIndexes: Index[], config: IndexConfig): Index[] {
  const declaredKeys = new Set(config.indexes.map(getIndexKey));
  const uniqueIndexes = new Map(usedIndexes.map((index) => [getIndexKey(index), index]));
  return [...uniqueIndexes.values()].filter(
    (index) =>
      !declaredKeys.has(getIndexKey(index)) && !isServedBySingleFieldIndexes(config, index),
  );
}
