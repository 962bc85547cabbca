import { AppError } from '../errors';
import { ISSUE_SCHEMA_VERSION, issueContentSchema, type IssueContent } from './IssueContent';

/** A Firestore document holds at most 1,048,576 bytes. */
export const MAX_PART_BYTES = 800_000;

function getUtf8Length(codePoint: number): number {
  if (codePoint < 0x80) return 1;
  if (codePoint < 0x800) return 2;
  return codePoint < 0x10000 ? 3 : 4;
}

/** Serializes `content` into slices of at most `MAX_PART_BYTES` in UTF-8, split between code points. */
export function splitIssueContent(content: IssueContent): string[] {
  const json = JSON.stringify(content);
  const parts: string[] = [];
  let startIndex = 0;
  let byteCount = 0;
  for (let index = 0; index < json.length;) {
    const codePointBytes = getUtf8Length(json.codePointAt(index) ?? 0);
    if (byteCount + codePointBytes > MAX_PART_BYTES) {
      parts.push(json.slice(startIndex, index));
      startIndex = index;
      byteCount = 0;
    }
    byteCount += codePointBytes;
    index += codePointBytes === 4 ? 2 : 1;
  }
  return [...parts, json.slice(startIndex)];
}

/** Replaces the error of `JSON.parse`, whose message quotes the members' text and can be logged. */
function parseParts(parts: readonly string[]): unknown {
  try {
    return JSON.parse(parts.join(''));
  } catch {
    throw new SyntaxError(`The ${parts.length} parts do not join to valid JSON`);
  }
}

function parseContent(stored: unknown): IssueContent {
  const result = issueContentSchema.safeParse(stored);
  if (result.success) return result.data;
  // Only a later release writes another `schemaVersion`, or an enum value that has no fallback.
  const unknownValue = result.error.issues.find(({ code }) => code === 'invalid_value');
  if (!unknownValue) throw result.error;
  throw new AppError('updateRequired', `${unknownValue.path.join('.')} has an unknown value`);
}

/** Returns whether `parsed` has every value of `stored`. It may have further keys. */
function containsValues(parsed: unknown, stored: unknown): boolean {
  if (typeof stored !== 'object' || stored === null) return parsed === stored;
  if (typeof parsed !== 'object' || parsed === null) return false;
  return Object.entries(stored).every(([key, value]) =>
    containsValues(Reflect.get(parsed, key), value),
  );
}

/** Throws `updateRequired` for a part from a later release, whose `json` may be encoded differently. */
export function getPartJson(part: { schemaVersion: number; json: string }): string {
  if (part.schemaVersion <= ISSUE_SCHEMA_VERSION) return part.json;
  throw new AppError('updateRequired', `The part has schemaVersion ${part.schemaVersion}`);
}

/**
 * `parts` holds the `json` field of each part, in the order of the issue's `partIds`. Drops unknown
 * fields and replaces unknown kinds. Throws `updateRequired` if the content is too new to read.
 */
export function joinIssueParts(parts: readonly string[]): IssueContent {
  return parseContent(parseParts(parts));
}

/**
 * For content that is stored again. Throws `updateRequired` if parsing drops or replaces a value:
 * a rewrite would lose that value, and a redaction could not tell whose text it is.
 */
export function joinIssuePartsLosslessly(parts: readonly string[]): IssueContent {
  const stored = parseParts(parts);
  const content = parseContent(stored);
  if (containsValues(content, stored)) return content;
  throw new AppError('updateRequired', 'The content has a value that issueContentSchema lacks');
}
