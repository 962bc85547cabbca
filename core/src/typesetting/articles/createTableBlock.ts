import type { Passage } from '../text/Passage';
import type { TableBlock } from './Article';

type Cell = Pick<Passage, 'text' | 'spans'>;
type Table = Omit<TableBlock, 'kind' | 'rows'> & { rows: readonly (readonly Cell[])[] };

/** Returns a row as one sentence, with each value after its column's heading. */
function getRowSpeech(cells: readonly Cell[], headings: readonly Cell[]): string {
  return cells
    .map(({ text }, index) =>
      text && index > 0 ? `${headings[index]?.text ?? ''} ${text}`.trim() : text,
    )
    .filter(Boolean)
    .join(', ');
}

/** Returns a block with a passage for each non-empty cell. A row's first passage speaks the row. */
export function createTableBlock(id: string, table: Table, language?: string): TableBlock {
  const { alignments, hasHeader, isSpaced } = table;
  const rows = table.rows.map((cells, rowIndex) => {
    const headings = hasHeader && rowIndex > 0 ? (table.rows[0] ?? []) : [];
    const firstIndex = cells.findIndex((cell) => cell.text !== '');
    return cells.map(({ text, spans }, index): Passage | null => {
      if (text === '') return null;
      const speech = index === firstIndex ? getRowSpeech(cells, headings) : '';
      return { id: `${id}/${rowIndex}/${index}`, text, spans, language, speech };
    });
  });
  return { kind: 'table', rows, alignments, hasHeader, isSpaced };
}
