import type { ProseBlock } from '../../text/ProseBlock';
import type { RichText } from '../../text/RichText';
import type { Passage, PassageSpan } from '../text/Passage';
import type { Block, TextBlock } from './Article';
import { createTableBlock } from './createTableBlock';

/** Returns null if `richText` has nothing to print. */
export function createRichPassage(
  id: string,
  richText: RichText | null,
  language: string,
): Passage | null {
  return richText?.text ? { id, text: richText.text, spans: richText.spans, language } : null;
}

/** Returns spans that set all of the text in italics, and keep its links and bold words. */
function listItalicSpans({ text, spans }: RichText): PassageSpan[] {
  const boundaries = [0, ...spans.flatMap(({ start, end }) => [start, end]), text.length];
  return boundaries.flatMap((start, index) => {
    const end = boundaries[index + 1] ?? start;
    const span = spans.find((candidate) => candidate.start === start);
    return start < end ? { ...span, start, end, isItalic: true } : [];
  });
}

/** Converts a member's parsed text. `options` apply to each block that is not a table. */
export function createProseBlocks(
  id: string,
  proseBlocks: readonly ProseBlock[],
  language: string,
  options: Pick<TextBlock, 'target' | 'keepsWithNext'> = {},
): Block[] {
  return proseBlocks.map((block, index): Block => {
    if (block.kind === 'table') return createTableBlock(`${id}/${index}`, block, language);
    const { kind, text, marker, isSpaced } = block;
    const spans = block.isQuoted ? listItalicSpans(block) : block.spans;
    const passage = { id: `${id}/${index}`, text, spans, language };
    const role = kind === 'line' ? 'verse' : 'body';
    return { ...options, kind: 'text', role, passage, marker, isSpaced };
  });
}
