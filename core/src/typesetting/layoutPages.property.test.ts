import { upperFirst } from 'es-toolkit';
import fc from 'fast-check';

import { createFullIssue, createPhoto } from '../../../test/support/createFullIssue';
import { generateIssue } from '../../../test/support/generateIssue';
import { generateUntidyIssue } from '../../../test/support/generateUntidyIssue';
import {
  findElementsOutside,
  findOverlaps,
  getLineText,
  listElements,
} from '../../../test/support/inspectPages';
import { groupItems } from '../composition/groupItems';
import { listStories } from '../issue/IssueContent';
import { paperStyleIdSchema } from '../primitives';
import { listUtterances } from '../readAloud/listUtterances';
import { findPageByPosition } from './findPage';
import { layoutAllPages } from './layoutPages';

const PARAMETERS = { seed: 2027, numRuns: 40, endOnFailure: true };
const EXTRA_WORDS = [
  'Наталья',
  'Δημήτρης',
  '👨‍👩‍👧',
  '家族で京都へ行きました。',
  'שלום',
  'Donaudampfschifffahrtsgesellschaft',
  'https://example.org/albums/2027/summer?id=48151623',
];
const PHOTO_SIZES = [
  [1600, 1200],
  [1200, 1600],
  [1600, 900],
  [1000, 1000],
  [1600, 200],
  [200, 1600],
];

const geometryArbitrary = fc.oneof(
  fc.record({ medium: fc.constant('print'), paperSize: fc.constantFrom('a4', 'letter') }),
  fc.record({
    medium: fc.constant('screen'),
    width: fc.constantFrom(320, 360, 390, 430, 744, 1180),
    height: fc.constantFrom(300, 420, 640, 700, 1000),
    textScale: fc.constantFrom(0.85, 1, 1.3, 2, 4),
    pixelRatio: fc.constantFrom(2, 2.625, 3),
  }),
);
const optionsArbitrary = fc.record({
  geometry: geometryArbitrary,
  style: fc.constantFrom(...paperStyleIdSchema.options),
});
const generatedIssueArbitrary = fc
  .record({
    seed: fc.nat().map(String),
    postCount: fc.integer({ min: 1, max: 8 }),
    language: fc.constantFrom('en', 'de'),
  })
  .map((shape) => generateIssue({ ...shape, extraWords: EXTRA_WORDS, photoSizes: PHOTO_SIZES }));
const untidyIssueArbitrary = fc
  .tuple(fc.nat().map(String), fc.integer({ min: 1, max: 9 }))
  .map(([seed, postCount]) => generateUntidyIssue(seed, postCount));
const storyIssueArbitrary = fc.oneof(generatedIssueArbitrary, untidyIssueArbitrary);
const fullIssueArbitrary = fc
  .record({
    language: fc.constantFrom('en', 'de'),
    edition: fc.constantFrom('weekly', 'special', 'personal'),
    title: fc.constantFrom(
      'A',
      'Home Times',
      'W'.repeat(40),
      'The Müller-Lüdenscheidt Family Chronicle',
    ),
    logo: fc.constantFrom(null, createPhoto('logo', 900, 300)),
  })
  .map((fields) => createFullIssue(fields));
const issueArbitrary = fc.oneof(generatedIssueArbitrary, untidyIssueArbitrary, fullIssueArbitrary);

function checkLayouts(contentArbitrary, checkPages) {
  const property = fc.property(contentArbitrary, optionsArbitrary, (content, options) => {
    checkPages(layoutAllPages(content, options), content, options);
  });
  fc.assert(property, PARAMETERS);
}

function removeSpaces(text) {
  return text.replace(/\s/g, '');
}

/** Returns the characters in a form that capitals and hyphenation do not change. */
function normalizeDrawnText(text) {
  return text.toUpperCase().replace(/[\s-]/g, '');
}

/** Returns the letters and digits, which parsing a post keeps in order, whatever it does to punctuation. */
function keepWordCharacters(text) {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

/** Returns the placed text of the passages whose id matches. */
function getPlacedText(pages, idPattern) {
  const paragraphs = pages
    .flatMap((page) => page.paragraphs)
    .filter(({ passageId }) => new RegExp(idPattern).test(passageId));
  return paragraphs.map((paragraph) => paragraph.text).join('');
}

function listStoryAnchorIds(pages) {
  return pages.flatMap((page) =>
    page.anchors.filter(({ kind }) => kind === 'story').map(({ id }) => id),
  );
}

describe('layoutAllPages, for any issue, style and geometry', () => {
  it('places each character of a story once and in order', () => {
    checkLayouts(generatedIssueArbitrary, (pages, content) => {
      for (const { id, headline, body, authorName } of listStories(content)) {
        const placedText = getPlacedText(pages, `^${id}/(headline|body)`);
        const unsignedText = placedText.replace(new RegExp(`${authorName}$`), '');
        expect(removeSpaces(unsignedText)).toBe(
          removeSpaces(upperFirst(headline) + upperFirst(body)),
        );
      }
    });
  });

  it('places each word of an untidy post once and in order', () => {
    checkLayouts(untidyIssueArbitrary, (pages, content) => {
      for (const { id, headline, body, authorName } of listStories(content)) {
        const placedText = getPlacedText(pages, `^${id}/(greeting|headline|body)`);
        const unsignedText = placedText.replace(new RegExp(`${authorName}$`), '');
        expect(keepWordCharacters(unsignedText)).toBe(keepWordCharacters(headline + body));
      }
    });
  });

  it('places each caption once and in order', () => {
    checkLayouts(untidyIssueArbitrary, (pages, content) => {
      for (const { id, captions } of listStories(content)) {
        const placedText = getPlacedText(pages, `^${id}/caption`);
        expect(removeSpaces(placedText)).toBe(removeSpaces(captions.join('')));
      }
    });
  });

  it("places an author's posts of one section in the order written", () => {
    checkLayouts(untidyIssueArbitrary, (pages, content) => {
      const placedIds = listStoryAnchorIds(pages);
      for (const { stories } of content.sections) {
        for (const authorStories of groupItems(stories, (story) => story.authorId).values()) {
          const expectedIds = authorStories.map(({ id }) => id);
          expect(placedIds.filter((id) => expectedIds.includes(id))).toEqual(expectedIds);
        }
      }
    });
  });

  it('prints no photo below 130 dpi', () => {
    checkLayouts(untidyIssueArbitrary, (pages, _content, { geometry }) => {
      const minDpi = geometry.medium === 'print' ? 130 : 71.9;
      for (const { photo, crop, width } of listElements(pages, 'photo')) {
        expect((72 * crop.width * photo.width) / width).toBeGreaterThanOrEqual(minDpi);
      }
    });
  });

  it('draws the text of each accessible paragraph', () => {
    checkLayouts(storyIssueArbitrary, (pages) => {
      for (const { elements, paragraphs } of pages) {
        const texts = elements.map((element) =>
          element.kind === 'line' ? getLineText(element) : (element.text ?? ''),
        );
        const drawnText = normalizeDrawnText(texts.join(''));
        expect(
          paragraphs.filter(({ text }) => !drawnText.includes(normalizeDrawnText(text))),
        ).toEqual([]);
      }
    });
  });

  it('places each photo once', () => {
    checkLayouts(storyIssueArbitrary, (pages, content) => {
      const placedKeys = listElements(pages, 'photo').map(({ photo }) => photo.key);
      const expectedKeys = listStories(content).flatMap(({ photos }) =>
        photos.map(({ key }) => key),
      );
      expect(placedKeys.sort()).toEqual(expectedKeys.sort());
    });
  });

  it('crops at most 10% of a photo and never stretches it', () => {
    checkLayouts(issueArbitrary, (pages) => {
      for (const { photo, crop, width, height } of listElements(pages, 'photo')) {
        expect(crop.width * crop.height).toBeGreaterThanOrEqual(0.9);
        expect((crop.width * photo.width) / (crop.height * photo.height)).toBeCloseTo(
          width / height,
        );
      }
    });
  });

  it('lets no text or photo overlap another', () => {
    checkLayouts(issueArbitrary, (pages) => expect(pages.flatMap(findOverlaps)).toEqual([]));
  });

  it('keeps every element on its page', () => {
    checkLayouts(issueArbitrary, (pages) => expect(pages.flatMap(findElementsOutside)).toEqual([]));
  });

  it('has a page for the position of every utterance', () => {
    checkLayouts(issueArbitrary, (pages, content) => {
      expect(
        listUtterances(content).filter((utterance) => !findPageByPosition(pages, utterance)),
      ).toEqual([]);
    });
  });
});
