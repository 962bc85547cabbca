import fc from 'fast-check';

import { createFullIssue } from '../../../test/support/createFullIssue';
import { generateIssue } from '../../../test/support/generateIssue';
import { paperStyleIdSchema } from '../primitives';
import { findPageByPosition } from '../typesetting/findPage';
import { layoutAllPages } from '../typesetting/layoutPages';
import { listUtterances } from './listUtterances';
import { sortByPage } from './sortByPage';

const LINK = 'https://example.org/albums/2027/summer?id=48151623';

const caseArbitrary = fc.record({
  seed: fc.nat().map(String),
  postCount: fc.integer({ min: 2, max: 9 }),
  style: fc.constantFrom(...paperStyleIdSchema.options),
  size: fc.constantFrom(
    { width: 320, height: 420 },
    { width: 390, height: 640 },
    { width: 1180, height: 700 },
  ),
});

describe.each(['en', 'de'])('read-aloud of seeded issues in %s', (language) => {
  const fullIssue = createFullIssue({ language });
  const samples = fc.sample(caseArbitrary, { seed: 7, numRuns: 12 }).map((shape) => {
    const { lead, sections } = generateIssue({ ...shape, language, extraWords: [LINK] });
    const content = { ...fullIssue, lead, sections };
    const geometry = { medium: 'screen', ...shape.size, textScale: 1, pixelRatio: 2 };
    const pages = layoutAllPages(content, { geometry, style: shape.style });
    const utterances = listUtterances(content);
    return { pages, utterances, sorted: sortByPage(utterances, pages) };
  });

  it('never turns back a page', () => {
    for (const { pages, sorted } of samples) {
      const numbers = sorted.map((utterance) => findPageByPosition(pages, utterance).number);
      expect(numbers).toEqual([...numbers].sort((first, second) => first - second));
    }
  });

  it('speaks every sentence once', () => {
    for (const { utterances, sorted } of samples) {
      const sourceIndexes = sorted.map(({ sourceIndex }) => sourceIndex);
      expect(sourceIndexes.sort((first, second) => first - second)).toEqual([...utterances.keys()]);
    }
  });

  it('interrupts no article', () => {
    for (const { sorted } of samples) {
      const startedIds = sorted
        .map(({ articleId }) => articleId)
        .filter((articleId, index, articleIds) => articleId !== articleIds[index - 1]);
      expect(startedIds).toEqual([...new Set(startedIds)]);
    }
  });

  it('has the same order for the first pages while the layout is incomplete', () => {
    for (const { pages, utterances, sorted } of samples) {
      const listFirstPages = (items) => items.filter(({ pageIndex }) => pageIndex < 2);
      expect(listFirstPages(sortByPage(utterances, pages.slice(0, 2)))).toEqual(
        listFirstPages(sorted),
      );
    }
  });

  it('spells out no link', () => {
    const texts = samples.flatMap(({ sorted }) => sorted.map(({ text }) => text));
    expect(texts.filter((text) => text.includes('example.org'))).toEqual([]);
  });

  it('uses the voice of the language in which the posts are written', () => {
    const utterances = samples.flatMap(({ sorted }) => sorted);
    const postUtterances = utterances.filter(({ passageId }) => /^post\d+\/body/.test(passageId));
    expect(new Set(postUtterances.map((utterance) => utterance.language))).toEqual(
      new Set([language]),
    );
  });
});
