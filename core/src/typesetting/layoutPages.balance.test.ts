import { createFullIssue, createPhoto } from '../../../test/support/createFullIssue';
import { getPageText, listElements, listLineTexts } from '../../../test/support/inspectPages';
import {
  A4,
  createPost,
  findParagraph,
  layoutWeek,
  listTargets,
  PHONE,
} from '../../../test/support/layoutWeek';

function createPicture(id, body, photoCount = 1) {
  const photos = Array.from({ length: photoCount }, (_, index) =>
    createPhoto(`${id}${index}`, 1500, 1000),
  );
  return createPost(id, { body, photos });
}

const LEAD = { ...createPicture('lead', ''), headline: 'Market Day' };
const ILLNESS = createPost('ill', { body: 'Grandad is in hospital. Visiting is from two.' });
const PARTY = createPicture('party', 'best party everrr 🎉');

function findPhoto(pages, key) {
  return listElements(pages, 'photo').find(({ photo }) => photo.key === key);
}

describe('two photos of one post', () => {
  it.each([A4, PHONE])('have the first as main picture in $medium', (geometry) => {
    const pages = layoutWeek([LEAD, createPicture('walk', 'two from the weekend', 2)], geometry);
    expect(findPhoto(pages, 'walk0').width).toBeGreaterThan(1.5 * findPhoto(pages, 'walk1').width);
  });
});

describe('a photo of 640 pixels', () => {
  it('starts at the same edge as its text', () => {
    const view = createPost('view', {
      body: 'Look at this',
      photos: [createPhoto('view', 640, 480)],
    });
    const lead = { ...LEAD, body: 'We bought apples and pears. '.repeat(25) };
    const pages = layoutWeek([lead, view], A4, { style: 'sport', edition: 'special' });
    expect(findParagraph(pages, 'view/body/0').x).toBeCloseTo(findPhoto(pages, 'view').x);
  });
});

describe('serious news without a frame', () => {
  it('shares no phone page with a playful post', () => {
    const pages = layoutWeek([LEAD, PARTY, ILLNESS], PHONE);
    const pageTexts = pages.map((page) => getPageText([page]));
    expect(pageTexts.find((text) => text.includes('hospital'))).not.toContain('party');
  });

  it('does not stand beside a playful post in print', () => {
    const pageTexts = layoutWeek([LEAD, PARTY, ILLNESS]).map((page) => getPageText([page]));
    expect(pageTexts.find((text) => text.includes('hospital'))).not.toContain('party');
  });
});

describe('a short post that ends with the name of its author', () => {
  it('prints the name once', () => {
    const post = createPost('note', { headline: 'Ladder', body: 'Who has the blue one?\n\nAnn' });
    expect(
      getPageText(layoutWeek([{ ...LEAD, authorName: 'Tom' }, post])).match(/Ann/g),
    ).toHaveLength(1);
  });
});

describe('three short answers in a box across the page', () => {
  it('stand side by side', () => {
    const answers = ['Ben', 'Ruth', 'Al'].map((name) => ({
      id: name,
      authorId: name,
      authorName: name,
      text: 'Burnt toast.',
    }));
    const pages = layoutWeek([createPost('boiler', { body: 'Boiler broke again.' })], A4, {
      style: 'sport',
      weeklyQuestion: { text: 'Which smell takes you home?', answers },
    });
    expect(findParagraph(pages, 'Al/name/0').y).toBeCloseTo(findParagraph(pages, 'Ben/name/0').y);
  });
});

describe('serious news that its author has signed', () => {
  it('keeps its heart button on a phone', () => {
    const body = 'Peter died on Tuesday. It was peaceful.\n\nAnn xx';
    const pages = layoutWeek([createPost('peter', { kind: 'serious', body })], PHONE);
    expect(listTargets(pages)).toContainEqual({ kind: 'heart', postId: 'peter' });
  });
});

describe('a phone page of dates and the poll', () => {
  it('is not titled "Dates"', () => {
    const { holiday, poll } = createFullIssue();
    const [, page] = layoutWeek([LEAD], { ...PHONE, height: 520 }, { holiday, poll });
    expect(page.anchors.map(({ id }) => id)).toEqual(['notices/calendar', 'notices/poll']);
    expect(listLineTexts([page])).not.toContain('DATES');
  });
});
