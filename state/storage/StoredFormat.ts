import { parseJson } from '@inkfold/core/parseJson';
import { toMerged } from 'es-toolkit/object/toMerged';
import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import { z } from 'zod/v4';

/** Describes a state that the phone stores as `{ version, state }`. See docs/stored-formats.md. */
export interface StoredFormat<State> {
  /** Parses the current version, which is 1 plus the number of `migrations`. */
  schema: z.ZodType<State>;
  /** The first parses a state of version 1 and transforms it to version 2, and so on. */
  migrations?: z.ZodType[];
  /**
   * Set for a list or record whose entries are independent. Each entry is then migrated and parsed
   * as a state of its own, and this function combines the readable ones, given oldest first.
   */
  mergeEntries?(states: State[]): State;
}

const storedValueSchema = z.object({ version: z.int().positive(), state: z.unknown() });

/** Returns a schema that takes each missing field, at any depth outside lists, from `defaults`. */
export function addDefaults<State extends object>(
  schema: z.ZodType<State>,
  defaults: Partial<State>,
): z.ZodType<State> {
  return z.preprocess(
    (value) => (isPlainObject(value) ? toMerged(defaults, value) : value),
    schema,
  );
}

export function serializeState<State>(
  { migrations = [] }: StoredFormat<State>,
  state: State,
): string {
  return JSON.stringify({ version: migrations.length + 1, state });
}

/** Returns undefined if `json` is malformed, has a later version, or fails a migration or the schema. */
export function parseValue<State>(
  { schema, migrations = [] }: StoredFormat<State>,
  json: string,
): State | undefined {
  const stored = storedValueSchema.safeParse(parseJson(json)).data;
  if (!stored || stored.version > migrations.length + 1) return undefined;
  let { state } = stored;
  for (const migration of migrations.slice(stored.version - 1)) {
    state = migration.safeParse(state).data;
  }
  return schema.safeParse(state).data;
}

/** Splits a stored list or record into one stored value an entry. Any other value stays whole. */
export function splitEntries(json: string): string[] {
  const { version, state } = storedValueSchema.safeParse(parseJson(json)).data ?? {};
  const serializeEntry = (entry: unknown) => JSON.stringify({ version, state: entry });
  if (Array.isArray(state)) return state.map((entry) => serializeEntry([entry]));
  if (!isPlainObject(state)) return [json];
  return Object.entries(state).map(([name, entry]) => serializeEntry({ [name]: entry }));
}
