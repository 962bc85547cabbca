import { createPhoto } from '../../../test/support/createFullIssue';
import { getPageText, listElements, listLineTexts } from '../../../test/support/inspectPages';
import {
  createPost,
  createWeek,
  findParagraph,
  layoutWeek,
  listTargets,
  PHONE,
  SMALL_PHONE,
} from '../../../test/support/layoutWeek';
import { paperStyleIdSchema } from '../primitives';
import { layoutClipping } from './layoutClipping';

const LEAD = createPost('lead', { headline: 'Market Day', photos: [createPhoto('lead')] });
const DEATH = createPost('peter', {
  kind: 'serious',
  body: 'Uncle Peter died on Tuesday. He was 79 and it was peaceful.',
});
const PARTY = createPost('party', { body: 'best party everrr 🎉', photos: [createPhoto('party')] });

function listBoldTexts(pages) {
  return listElements(pages, 'line')
    .flatMap((line) => line.runs)
    .filter((run) => run.fontId === 'SourceSerif4_700Bold')
    .map((run) => run.text.trim());
}

function createPhotos(prefix, count) {
  return Array.from({ length: count }, (_, index) => createPhoto(`${prefix}${index}`, 1500, 1000));
}

function createSeries() {
  return [0, 1, 2, 3, 4].map((index) =>
    createPost(`trip${index}`, {
      authorId: 'katrin',
      seriesId: 'trip0',
      headline: index === 0 ? 'Back From Our Trip' : '',
      photos: createPhotos(`trip${index}-`, 6),
    }),
  );
}

describe('a post without a headline', () => {
  const boiler = createPost('boiler', { body: 'Boiler broke again. Plumber says Thursday.' });
  const school = createPost('school', { body: 'school is so boring' });

  it('prints under "In brief" with the other briefs, each signed', () => {
    expect(getPageText(layoutWeek([LEAD, boiler, PARTY, school]))).toContain(
      'In brief\nBoiler broke again. Plumber says Thursday. Ann\nSchool is so boring Ann',
    );
  });

  it('has its own tap region and heart among the briefs', () => {
    expect(listTargets(layoutWeek([LEAD, boiler, school], PHONE))).toEqual(
      expect.arrayContaining([
        { kind: 'post', postId: 'school' },
        { kind: 'heart', postId: 'school' },
      ]),
    );
  });

  it('opens a brief in bold', () => {
    expect(listBoldTexts(layoutWeek([LEAD, boiler]))).toContain('Boiler broke again.');
  });

  it('prints a few words under their photo', () => {
    const pages = layoutWeek([LEAD, PARTY]);
    const photo = listElements(pages, 'photo').find((element) => element.photo.key === 'party');
    expect(findParagraph(pages, 'party/body/0').y).toBeGreaterThan(photo.y + photo.height);
  });

  it('credits a photo without words', () => {
    const post = createPost('mute', { photos: [createPhoto('mute')] });
    expect(getPageText(layoutWeek([LEAD, post]))).toContain('Photo: Ann');
  });

  it('leads with its first sentence, under its greeting', () => {
    const post = createPost('house', { body: 'Hi everyone! We finally moved. Come and see.' });
    expect(getPageText(layoutWeek([post], PHONE))).toBe(
      'Home Times\nHi everyone!\nWe finally moved\nCome and see. Ann',
    );
  });

  it("prints a back issue's proposed headline once", () => {
    const text = getPageText(layoutWeek([LEAD, { ...boiler, headline: 'Boiler broke again' }]));
    expect(text.match(/Boiler broke again/g)).toHaveLength(1);
  });
});

describe.each(paperStyleIdSchema.options)('serious news in the %s style', (style) => {
  it.each([undefined, PHONE, SMALL_PHONE])('opens the front page of %j', (geometry) => {
    const [page] = layoutWeek([PARTY, DEATH], geometry, { style });
    expect(getPageText([page])).toContain('Home Times\nIn memory\nUncle Peter died on Tuesday');
  });

  it('shares its page with no playful post', () => {
    const [page] = layoutWeek([PARTY, DEATH], undefined, { style });
    expect(getPageText([page])).not.toContain('party');
  });

  it('has no colour band or badge above it', () => {
    const [page] = layoutWeek([DEATH], undefined, { style });
    expect(page.elements.filter(({ color, fill }) => color === 'band' || fill === 'badge')).toEqual(
      [],
    );
  });
});

describe('serious news', () => {
  it('prints several notices before any other story', () => {
    const illness = createPost('mum', { kind: 'serious', body: 'Mum is in hospital.' });
    const anchors = layoutWeek([LEAD, DEATH, illness]).flatMap((page) => page.anchors);
    expect(anchors.filter(({ kind }) => kind === 'story').map(({ id }) => id)).toEqual([
      'peter',
      'mum',
      'lead',
    ]);
  });

  it('gets no frame unless its author chose the kind', () => {
    expect(getPageText(layoutWeek([{ ...DEATH, kind: 'story' }]))).not.toContain('In memory');
  });

  it.each([
    ['Uncle Peter died on Tuesday.', false],
    ['Uncle Peter came on Tuesday.', true],
  ])('decides the call for stories after "%s"', (body, expectedHasCall) => {
    const text = getPageText(layoutWeek([createPost('peter', { body })]));
    expect(text.includes('Your story could be here')).toBe(expectedHasCall);
  });
});

describe('photos', () => {
  it('prints a caption under its own photo', () => {
    const post = { ...LEAD, photos: createPhotos('view', 2), captions: ['', 'The edge'] };
    const pages = layoutWeek([post]);
    const photo = listElements(pages, 'photo')[1];
    const caption = findParagraph(pages, 'lead/caption/1');
    expect([caption.x, caption.y - photo.y - photo.height < 10]).toEqual([photo.x, true]);
  });

  it.each([3, 4, 5, 6])('makes the first of %d photos the main picture', (count) => {
    const post = createPost('walk', {
      body: 'We walked. '.repeat(40),
      photos: createPhotos('walk', count),
    });
    const [mainArea, ...otherAreas] = listElements(layoutWeek([LEAD, post]), 'photo')
      .filter(({ photo }) => photo.key !== 'lead')
      .map(({ width, height }) => width * height);
    expect(mainArea).toBeGreaterThan(1.5 * Math.max(...otherAreas));
  });

  it("prints a week's only photo across the page", () => {
    expect(listElements(layoutWeek([LEAD]), 'photo')[0].width).toBeCloseTo(523.28);
  });

  it.each(['classic', 'sport', 'magazine'])(
    'keeps the lead photo wide on a small phone in %s',
    (style) => {
      const post = {
        ...LEAD,
        headline: 'Missing Cat Was in the Airing Cupboard',
        body: 'We looked. '.repeat(40),
      };
      const [page] = layoutWeek([post], SMALL_PHONE, { style });
      expect(listElements([page], 'photo')[0].width).toBeGreaterThan(240);
    },
  );
});

describe('a picture story', () => {
  it.each([undefined, PHONE])('prints 30 photos in order in %j', (geometry) => {
    const series = createSeries();
    const photos = listElements(
      layoutWeek([series[0], PARTY, ...series.slice(1)], geometry),
      'photo',
    );
    expect(photos.map(({ photo }) => photo.key).filter((key) => key !== 'party')).toEqual(
      series.flatMap((post) => post.photos.map(({ key }) => key)),
    );
  });

  it('has a tap region for each of its posts on a phone', () => {
    const targets = listTargets(layoutWeek(createSeries(), PHONE));
    expect(targets.filter(({ kind }) => kind === 'heart').map(({ postId }) => postId)).toEqual([
      'trip0',
      'trip1',
      'trip2',
      'trip3',
      'trip4',
    ]);
  });

  it('names itself on each further page', () => {
    const [, page] = layoutWeek(createSeries());
    expect(listLineTexts([page]).slice(0, 2)).toEqual([
      'Back From Our Trip',
      'Continued from page 1',
    ]);
  });

  it('counts only the photos that remain', () => {
    const series = createSeries();
    series[2] = createPost('trip2', { isRemoved: true });
    expect(getPageText(layoutWeek(series))).toContain('24 pictures');
  });

  it('is whole in a clipping', () => {
    const page = layoutClipping(createWeek([]), createSeries(), { width: 390, pixelRatio: 3 });
    expect(listElements([page], 'photo')).toHaveLength(30);
  });
});

it('does not scale a photo down to fit two pictures on a small phone page', () => {
  const stories = createPhotos('walk', 4).map((photo) =>
    createPost(photo.key, { authorId: photo.key, body: 'Look at this view', photos: [photo] }),
  );

  const photos = listElements(layoutWeek([LEAD, ...stories], SMALL_PHONE), 'photo');

  expect(photos.map(({ width }) => Math.round(width))).toEqual(Array(5).fill(288));
});
