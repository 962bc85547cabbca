import { createPhoto } from '../../../test/support/createFullIssue';
import {
  getLineText,
  getPageText,
  listElements,
  listLineTexts,
} from '../../../test/support/inspectPages';
import { createIssueContent, createStory } from '../issue/createIssueContent';
import { layoutAllPages } from './layoutPages';

const PROSE =
  'went to the market on Saturday and came back with far more apples than anyone can eat. '.repeat(
    6,
  );

function layoutStory(fields) {
  const content = createIssueContent({
    title: 'Home Times',
    date: '2027-01-10',
    language: 'en',
    style: 'classic',
    lead: createStory({ id: 'post', authorName: 'Anna', headline: 'Market day', ...fields }),
  });
  return layoutAllPages(content, { geometry: { medium: 'print', paperSize: 'a4' } });
}

function listRuns(pages) {
  return listElements(pages, 'line').flatMap((line) => line.runs);
}

function listDropCaps(pages) {
  return listElements(pages, 'line')
    .filter((line) => line.color === 'accent' && line.fontSize > 20)
    .map(getLineText);
}

describe('characters', () => {
  it.each(['Győző', 'Наталья', 'Δημήτρης'])(
    'sets the headline %s in one paper font',
    (headline) => {
      expect(listRuns(layoutStory({ headline }))).toContainEqual(
        expect.objectContaining({ kind: 'text', text: headline }),
      );
    },
  );

  it.each(['👨‍👩‍👧', '👍🏽', '🇩🇪', '❤️', '1️⃣'])('gives %s one emoji box', (emoji) => {
    const emojiRuns = listRuns(layoutStory({ body: `Hello${emoji}!` })).filter(
      (run) => run.kind === 'emoji',
    );
    expect(emojiRuns.map((run) => run.text)).toEqual([emoji]);
  });

  it('lays out Japanese as a fallback run', () => {
    expect(listRuns(layoutStory({ body: '京都へ' }))).toContainEqual(
      expect.objectContaining({ kind: 'fallback', text: '京都へ' }),
    );
  });

  it.each([
    ['ذهبنا إلى البحر مع الأولاد', 'rtl'],
    ['הלכנו לים עם הילדים', 'rtl'],
    ['हमने दादी का जन्मदिन मनाया', 'ltr'],
  ])('leaves %s to the renderer as one %s block', (body, direction) => {
    expect(listElements(layoutStory({ body }), 'nativeText')).toMatchObject([
      { text: body, direction },
    ]);
  });

  it('drops a lone surrogate and control characters', () => {
    expect(getPageText(layoutStory({ body: 'a\ud83d b\u0000\u202ec' }))).toContain('A bc');
  });

  it('composes a decomposed accent', () => {
    expect(listLineTexts(layoutStory({ headline: 'Cafe\u0301' }))).toContain('Café');
  });

  it.each(['<b>', '{{name}}', '$t(x)', '../'])('prints the name %s literally', (authorName) => {
    expect(listLineTexts(layoutStory({ authorName }))).toContain(`By ${authorName}`);
  });
});

describe('drop caps', () => {
  it.each([
    ['a word', `We ${PROSE}`, ['W']],
    ['a word of one letter', `I ${PROSE}`, ['I']],
    ['a quotation mark', `“We ${PROSE}`, []],
    ['a digit', `3 of us ${PROSE}`, []],
    ['an emoji', `🎉 We ${PROSE}`, []],
    ['its only word', 'Hooray', []],
  ])('suits a body that starts with %s', (_description, body, expectedDropCaps) => {
    expect(listDropCaps(layoutStory({ body }))).toEqual(expectedDropCaps);
  });
});

describe('line breaks', () => {
  it('keeps the lines of a list with CRLF line ends', () => {
    expect(listLineTexts(layoutStory({ body: '2 eggs\r\n1 lemon\r\nSalt' }))).toEqual(
      expect.arrayContaining(['2 eggs', '1 lemon', 'Salt']),
    );
  });

  it('lays out twenty blank lines like one', () => {
    expect(layoutStory({ body: `First${'\n'.repeat(21)}Second` })).toEqual(
      layoutStory({ body: 'First\n\nSecond' }),
    );
  });
});

describe('photos', () => {
  it.each([
    ['a panorama', 1600, 250],
    ['a long screenshot', 250, 1600],
  ])('shows %s whole', (_description, width, height) => {
    const [{ crop }] = listElements(
      layoutStory({ photos: [createPhoto('photo', width, height)] }),
      'photo',
    );
    expect(crop.width * crop.height).toBeCloseTo(1, 5);
  });
});
