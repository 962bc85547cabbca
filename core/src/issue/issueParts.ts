import { issueContentSchema, type IssueContent } from './IssueContent';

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

/** `parts` holds the `json` field of each part, in the order of the issue's `partIds`. */
export function joinIssueParts(parts: readonly string[]): IssueContent {
  return issueContentSchema.parse(parseParts(parts));
}
