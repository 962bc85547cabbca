import {
  createFullIssue,
  createMessage,
  createPhoto,
  LEAD_STORY,
} from '../../../test/support/createFullIssue';
import {
  findElementsOutside,
  findOverlaps,
  getPageText,
  listElements,
} from '../../../test/support/inspectPages';
import { A4, createPost, createWeek, PHONE, SMALL_PHONE } from '../../../test/support/layoutWeek';
import { listIssuePhotos } from '../issue/listIssuePhotos';
import { paperStyleIdSchema } from '../primitives';
import { redactIssueContent } from '../removal/redactIssueContent';
import { layoutAllPages } from './layoutPages';

const portrait = createPhoto('face', 400, 400);
const MESSAGE = { ...createMessage('message', 'Ben', 'Lovely.'), portrait };
const LETTER_GROUP = {
  postId: 'old',
  authorId: 'anna',
  headline: 'Sheep',
  isRemoved: false,
  heartCount: 0,
  hearts: [],
  letters: [MESSAGE],
};
const STORY = { ...LEAD_STORY, portrait };

function listPortraits(content, options = {}) {
  const pages = layoutAllPages(content, { geometry: A4, ...options });
  return listElements(pages, 'photo').filter(({ isRound }) => isRound);
}

/** Gives every story and message of `content` a portrait and a name of the maximum length. */
function addPortraits(content) {
  return JSON.parse(JSON.stringify(content), (_key, value) =>
    value?.authorName && value.id
      ? { ...value, portrait, authorName: 'Wilhelmine Charlotte von Hohenzollern-Ho' }
      : value,
  );
}

describe('a portrait', () => {
  it.each([
    ['a byline', createWeek([STORY])],
    [
      'the name under a short post',
      createWeek([
        LEAD_STORY,
        createPost('short', { headline: 'Rain', body: 'All day.', portrait }),
      ]),
    ],
    ['a letter', createWeek([], { letterGroups: [LETTER_GROUP] })],
    [
      'an answer',
      createWeek([], { weeklyQuestion: { authorId: '', text: 'Why?', answers: [MESSAGE] } }),
    ],
  ])('prints beside %s', (_name, content) => {
    expect(listPortraits(content)).toMatchObject([{ photo: portrait }]);
  });

  it.each([
    ['a post that was sent in for someone else', { bylineName: 'Grandpa' }],
    ['serious news', { kind: 'serious' }],
  ])('does not print beside %s', (_name, fields) => {
    expect(listPortraits(createWeek([{ ...STORY, ...fields }]))).toEqual([]);
  });

  it('does not print once the photos of the issue have expired', () => {
    expect(listPortraits(createWeek([STORY]), { hasExpiredPhotos: true })).toEqual([]);
  });

  it('leaves every item of an issue when it is redacted, and the items stay', () => {
    const content = addPortraits(createFullIssue());

    const redacted = redactIssueContent(content, [{ type: 'portrait', id: 'face' }]);

    expect(JSON.stringify(redacted)).not.toContain('"face"');
    expect(listIssuePhotos(redacted)).toEqual(listIssuePhotos(createFullIssue()));
  });

  describe.each([
    ['A4', A4],
    ['a phone', PHONE],
    ['a small phone', SMALL_PHONE],
  ])('on %s', (_name, geometry) => {
    it.each(paperStyleIdSchema.options)('overlaps nothing and stays on the page in %s', (style) => {
      const pages = layoutAllPages(addPortraits(createFullIssue({ style })), { geometry });

      expect([...pages.flatMap(findOverlaps), ...pages.flatMap(findElementsOutside)]).toEqual([]);
    });
  });
});

describe('the note on a correction', () => {
  it.each([
    ['a story', LEAD_STORY],
    ['a brief', createPost('brief', { body: 'Rain.' })],
    ['a photo without words', createPost('photo', { photos: [createPhoto('view')] })],
    [
      'a match without a report',
      createPost('match', { kind: 'match', opponent: 'Barrow', ownScore: '5', opponentScore: '4' }),
    ],
  ])('prints once for %s', (_name, story) => {
    const content = createWeek([
      { ...LEAD_STORY, id: 'other' },
      { ...story, correctedAt: 1 },
    ]);

    const text = getPageText(layoutAllPages(content, { geometry: PHONE }));

    expect(text.match(/Corrected/g)).toHaveLength(1);
  });

  it('names a result that prints only as a row of the results', () => {
    const match = { kind: 'match', teamName: 'Juniors', ownScore: '5', opponentScore: '4' };
    const content = createWeek([
      LEAD_STORY,
      createPost('first', { ...match, opponent: 'Barrow', correctedAt: 1 }),
      createPost('second', { ...match, opponent: 'Kendal' }),
    ]);

    const text = getPageText(layoutAllPages(content, { geometry: A4 }));

    expect(text.match(/Corrected.*/g)).toEqual(['Corrected: Juniors 5–4 Barrow']);
  });
});
