import type { ProseBlock } from './ProseBlock';

function listLines(block: ProseBlock): string[] {
  if (block.kind !== 'table') return [block.marker ? `${block.marker} ${block.text}` : block.text];
  return block.rows.map((row) => row.flatMap(({ text }) => text || []).join(', '));
}

/** Returns one line for each text block and for each row of a table. */
export function getPlainText(blocks: readonly ProseBlock[]): string {
  return blocks.flatMap(listLines).join('\n');
}
