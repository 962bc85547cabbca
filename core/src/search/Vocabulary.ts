import { range } from 'es-toolkit/math/range';
import SearchableMap from 'minisearch/SearchableMap';

import { isUnspaced, listWords, listWordTerms } from './searchTerms';

export interface Term {
  text: string;
  /** The occurrences, as `SearchIndex` encodes them. */
  postings: number[];
}

/** The weight of each term that a query word matches. */
export type TermWeights = Map<Term, number>;

/** The two halves of a query word, which a document must both match. */
export type TermPair = [TermWeights, TermWeights];

const MATCH_WEIGHTS = { exact: 8, prefix: 4, compound: 3, pair: 2, typo: 1 };
/** `kuchen` finds `Apfelkuchen`, but `rain` does not find `train`, nor `art` `apartment`. */
const COMPOUND_MIN_LENGTHS = { query: 4, precedingPart: 3 };
/** The query lengths from which one and two typos are forgiven. */
const TYPO_MIN_LENGTHS = [4, 8];
/** Shorter words, such as `in` and `to`, occur in almost every document. */
const PAIR_MIN_TERM_LENGTH = 3;

function getLiteralWeight(term: string, spelling: string): number {
  if (term === spelling) return MATCH_WEIGHTS.exact;
  if (term.startsWith(spelling)) return MATCH_WEIGHTS.prefix;
  const isCompound =
    spelling.length >= COMPOUND_MIN_LENGTHS.query &&
    term.includes(spelling, COMPOUND_MIN_LENGTHS.precedingPart);
  return isCompound ? MATCH_WEIGHTS.compound : 0;
}

/** The edit distance counts two swapped letters as two typos, so these are looked up separately. */
function listTranspositions(word: string): string[] {
  return range(word.length - 1).map(
    (index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

/** The distinct terms of the indexed texts. */
export class Vocabulary {
  private readonly terms: Term[] = [];
  private readonly termTree = new SearchableMap<Term>();
  private readonly termsByToken = new Map<string, Term[]>();

  /** `token` is text without white space. Most tokens repeat, so each is normalized only once. */
  getOrAddTerms(token: string): Term[] {
    let terms = this.termsByToken.get(token);
    if (!terms) {
      terms = listWords(token)
        .flatMap((word) => listWordTerms(word.text))
        .map((text) => this.termTree.fetch(text, () => this.createTerm(text)));
      this.termsByToken.set(token, terms);
    }
    return terms;
  }

  /** Finds the terms that equal one of `spellings`, start with it, or are a compound with it. */
  findTerms(spellings: string[], allowsTypos: boolean): TermWeights {
    const weights: TermWeights = new Map();
    if (allowsTypos) {
      const similarTerms = spellings.flatMap((spelling) => this.findSimilarTerms(spelling));
      for (const term of similarTerms) weights.set(term, MATCH_WEIGHTS.typo);
    }
    for (const spelling of spellings) {
      const matchesAnywhere = isUnspaced(spelling);
      for (const term of this.terms.filter(({ text }) => text.includes(spelling))) {
        const weight = matchesAnywhere
          ? MATCH_WEIGHTS.exact
          : getLiteralWeight(term.text, spelling);
        if (weight > (weights.get(term) ?? 0)) weights.set(term, weight);
      }
    }
    return weights;
  }

  /** Finds each pair of terms that, joined, equal one of `spellings`: `hat` and `trick` for `hattrick`. */
  findTermPairs(spellings: string[]): TermPair[] {
    return spellings.flatMap((spelling) =>
      range(PAIR_MIN_TERM_LENGTH, spelling.length - PAIR_MIN_TERM_LENGTH + 1).flatMap(
        (index): TermPair[] => {
          const first = this.termTree.get(spelling.slice(0, index));
          const second = this.termTree.get(spelling.slice(index));
          if (!first || !second) return [];
          return [
            [new Map([[first, MATCH_WEIGHTS.pair]]), new Map([[second, MATCH_WEIGHTS.pair]])],
          ];
        },
      ),
    );
  }

  private findSimilarTerms(spelling: string): Term[] {
    const maxDistance = TYPO_MIN_LENGTHS.filter((length) => spelling.length >= length).length;
    // Another digit is another year or amount.
    if (maxDistance === 0 || /\d/.test(spelling)) return [];
    return [
      ...Array.from(this.termTree.fuzzyGet(spelling, maxDistance).values(), ([term]) => term),
      ...listTranspositions(spelling).flatMap((prefix) => [
        ...this.termTree.atPrefix(prefix).values(),
      ]),
    ];
  }

  private createTerm(text: string): Term {
    const term = { text, postings: [] };
    this.terms.push(term);
    return term;
  }
}
