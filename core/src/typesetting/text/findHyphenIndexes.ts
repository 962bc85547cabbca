import { HYPHENATION_TABLES } from '../generated/hyphenationTables';
import { PackedIntegerReader } from './packedIntegers';

/** The TeX hyphenation patterns of one language. */
export interface HyphenationTable {
  /** The letters of the patterns. A dot stands for either end of the word. */
  alphabet: string;
  /** The distinct level lists, one digit for the gap before each letter. */
  levelLists: string[];
  /**
   * Packed integers. A node is twice its letter's index in `alphabet`, plus 1 if it has children;
   * its index in `levelLists`; and, if it has children, their length in characters and their nodes.
   */
  trie: string;
  /** The hyphen indexes of the words that the patterns get wrong. */
  exceptions: Partial<Record<string, number[]>>;
}

interface TrieNode {
  /** The levels of the pattern that ends at this node. Empty if none does. */
  levels: string;
  /** The range of the node's children in `trie`. */
  startOffset: number;
  endOffset: number;
  /** By character code. Unpacked on first use, so that a language has no loading time. */
  children: Map<number, TrieNode> | null;
}

interface Patterns {
  table: HyphenationTable;
  root: TrieNode;
  indexesByException: Map<string, number[] | undefined>;
}

const ZERO_CODE = '0'.charCodeAt(0);
const TABLE_LOADERS = new Map<string, () => HyphenationTable>(Object.entries(HYPHENATION_TABLES));
const patternsByLanguage = new Map<string, Patterns>();

export function canHyphenate(language: string): boolean {
  return TABLE_LOADERS.has(language);
}

function loadPatterns(language: string): Patterns {
  const table = TABLE_LOADERS.get(language)?.();
  if (!table) throw new RangeError(`No hyphenation patterns exist for language ${language}`);
  const patterns = {
    table,
    root: { levels: '', startOffset: 0, endOffset: table.trie.length, children: null },
    indexesByException: new Map(Object.entries(table.exceptions)),
  };
  patternsByLanguage.set(language, patterns);
  return patterns;
}

function unpackChildren(parent: TrieNode, table: HyphenationTable): Map<number, TrieNode> {
  const children = new Map<number, TrieNode>();
  const reader = new PackedIntegerReader(table.trie, parent.startOffset);
  while (reader.offset < parent.endOffset) {
    const header = reader.readNext();
    const levels = table.levelLists[reader.readNext()] ?? '';
    const childrenLength = header % 2 === 1 ? reader.readNext() : 0;
    const startOffset = reader.offset;
    reader.offset += childrenLength;
    const code = table.alphabet.charCodeAt(Math.floor(header / 2));
    children.set(code, { levels, startOffset, endOffset: reader.offset, children: null });
  }
  return children;
}

/**
 * Returns the indexes in the lower-case `word` before which a hyphen may stand, by Liang's
 * algorithm: each gap takes the highest level of the patterns that match around it, and an odd
 * level allows a hyphen. The caller sets the minimum lengths of the first and the last syllable.
 */
export function findHyphenIndexes(word: string, language: string): number[] {
  const { table, root, indexesByException } =
    patternsByLanguage.get(language) ?? loadPatterns(language);
  const exceptionIndexes = indexesByException.get(word);
  if (exceptionIndexes) return exceptionIndexes;

  const text = `.${word}.`;
  const gapLevels = new Uint8Array(text.length);
  for (let start = 0; start < word.length; start++) {
    // The level lists have no digit for a leading dot.
    const firstGap = Math.max(start - 1, 0);
    let node: TrieNode | undefined = root;
    for (let end = start; end < text.length && node.startOffset < node.endOffset; end++) {
      node.children ??= unpackChildren(node, table);
      node = node.children.get(text.charCodeAt(end));
      if (!node) break;
      for (let index = 0; index < node.levels.length; index++) {
        const level = node.levels.charCodeAt(index) - ZERO_CODE;
        if (level > (gapLevels[firstGap + index] ?? 0)) gapLevels[firstGap + index] = level;
      }
    }
  }
  const indexes: number[] = [];
  for (let index = 1; index < word.length - 1; index++)
    if ((gapLevels[index] ?? 0) % 2 === 1) indexes.push(index);
  return indexes;
}
