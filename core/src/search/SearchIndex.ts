import { uniqBy } from 'es-toolkit/array/uniqBy';

import { postKindSchema } from '../posts/postKinds';
import { getItemKey } from '../removal/hideItems';
import type { SearchDocument, SearchKind } from './SearchDocument';
import { isByPerson, listSearchPeople, type SearchPerson } from './searchPeople';
import { isUnspaced, listWords, parseQuery } from './searchTerms';
import { Vocabulary, type TermPair, type TermWeights } from './Vocabulary';

/** A posting is `documentIndex * FIELDS.length + fieldIndex`. */
const FIELDS: { weight: number; getText(document: SearchDocument): string }[] = [
  { weight: 4, getText: ({ headline }) => headline },
  { weight: 2, getText: ({ text }) => text },
  {
    weight: 1,
    getText: (item) => `${item.subject} ${item.authorName} ${item.bylineName} ${item.teamName}`,
  },
];
const KINDS: SearchKind[] = [...postKindSchema.options, 'letter', 'answer', 'question'];
/** Bounds the work for a pasted paragraph. Later words are ignored. */
const MAX_QUERY_WORD_COUNT = 8;
const TOKEN = /\S+/g;

export interface SearchQuery {
  text: string;
  kind?: SearchKind | null;
  person?: SearchPerson | null;
}

export interface TextRange {
  start: number;
  end: number;
}

export interface SearchResults {
  /** The best match first, and among equal ones the newest. */
  documents: SearchDocument[];
  /** No document matches the query as it was typed, so `documents` match similar words. */
  isApproximate: boolean;
  /** Yields the matched words of a document's text, in order. */
  findMatches(text: string): Iterable<TextRange>;
}

/**
 * An inverted index that only grows; after a removal, build a new one. It uses MiniSearch's radix
 * tree but not its ranking, which is too slow without a JIT. See docs/search.md.
 */
export class SearchIndex {
  private readonly documents: SearchDocument[] = [];
  private readonly itemKeys = new Set<string>();
  private readonly kinds = new Set<SearchKind>();
  private readonly vocabulary = new Vocabulary();

  /** Ignores an item that is already indexed, such as a question reprinted above its answers. */
  addDocument(document: SearchDocument): void {
    const itemKey = getItemKey(document);
    if (this.itemKeys.has(itemKey)) return;
    this.itemKeys.add(itemKey);
    this.kinds.add(document.kind);
    const firstPosting = this.documents.length * FIELDS.length;
    this.documents.push(document);
    FIELDS.forEach(({ getText }, fieldIndex) => {
      const posting = firstPosting + fieldIndex;
      for (const token of getText(document).match(TOKEN) ?? []) {
        for (const { postings } of this.vocabulary.getOrAddTerms(token)) {
          if (postings[postings.length - 1] !== posting) postings.push(posting);
        }
      }
    });
  }

  listKinds(): SearchKind[] {
    return KINDS.filter((kind) => this.kinds.has(kind));
  }

  listPeople(): SearchPerson[] {
    return listSearchPeople(this.documents);
  }

  /** Returns the documents that pass the filters and match every word of `query.text`. */
  findDocuments(query: SearchQuery): SearchResults {
    const words = uniqBy(parseQuery(query.text), String).slice(0, MAX_QUERY_WORD_COUNT);
    const results = this.runQuery(query, words, false);
    return results.documents.length > 0 ? results : this.runQuery(query, words, true);
  }

  private runQuery({ kind, person }: SearchQuery, words: string[][], allowsTypos: boolean) {
    const lookups = words.map((word) => ({
      terms: this.vocabulary.findTerms(word, allowsTypos),
      pairs: allowsTypos ? this.vocabulary.findTermPairs(word) : [],
    }));
    const scoresByWord = lookups.map(({ terms, pairs }) => this.scoreWord(terms, pairs));
    const termSets = lookups.flatMap(({ terms, pairs }) => [terms, ...pairs.flat()]);
    const matches: { document: SearchDocument; score: number }[] = [];
    this.documents.forEach((document, index) => {
      let score = 0;
      for (const scores of scoresByWord) {
        if (!scores[index]) return;
        score += scores[index];
      }
      if ((kind && document.kind !== kind) || (person && !isByPerson(document, person))) return;
      matches.push({ document, score });
    });
    matches.sort(
      (first, second) =>
        second.score - first.score ||
        second.document.issue.publishAt - first.document.issue.publishAt,
    );
    return {
      documents: matches.map(({ document }) => document),
      isApproximate: allowsTypos && matches.length > 0,
      findMatches: (text: string) => this.findMatches(text, termSets, words.flat()),
    };
  }

  /** Returns each document's best score among `terms` and `pairs`. A pair scores as its weaker half. */
  private scoreWord(terms: TermWeights, pairs: TermPair[]): Uint8Array {
    const scores = this.scoreDocuments(terms);
    for (const [first, second] of pairs) {
      const secondScores = this.scoreDocuments(second);
      this.scoreDocuments(first).forEach((firstScore, index) => {
        const pairScore = Math.min(firstScore, secondScores[index] ?? 0);
        scores[index] = Math.max(scores[index] ?? 0, pairScore);
      });
    }
    return scores;
  }

  /** Returns the weight of each document's best match among `terms`, or 0. */
  private scoreDocuments(terms: TermWeights): Uint8Array {
    const scores = new Uint8Array(this.documents.length);
    const fieldCount = FIELDS.length;
    terms.forEach((termWeight, { postings }) => {
      for (const posting of postings) {
        const fieldIndex = posting % fieldCount;
        const documentIndex = (posting - fieldIndex) / fieldCount;
        const score = termWeight * (FIELDS[fieldIndex]?.weight ?? 0);
        if (score > (scores[documentIndex] ?? 0)) scores[documentIndex] = score;
      }
    });
    return scores;
  }

  private *findMatches(text: string, termSets: TermWeights[], spellings: string[]) {
    if (termSets.length === 0) return;
    const isMatch = (token: string) =>
      this.vocabulary
        .getOrAddTerms(token)
        .some((term) => termSets.some((terms) => terms.has(term)));
    for (const token of text.matchAll(TOKEN)) {
      if (!isMatch(token[0])) continue;
      for (const word of listWords(token[0]).filter((candidate) => isMatch(candidate.text))) {
        // Without spaces, a "word" is a whole clause.
        const part = isUnspaced(word.text) && spellings.find((item) => word.text.includes(item));
        const start = token.index + word.offset + (part ? word.text.indexOf(part) : 0);
        yield { start, end: start + (part || word.text).length };
      }
    }
  }
}
