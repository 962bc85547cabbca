import { createPost } from '../../../test/support/compositionInput';
import { circleKindSchema } from '../documents/circle';
import { postSchema } from '../documents/post';
import { createStory } from '../issue/createIssueContent';
import { createStoryArticle } from '../typesetting/articles/createStoryArticle';
import { listArticlePassages } from '../typesetting/articles/listArticlePassages';
import { KIND_FIELD_NAMES, KIND_FIELDS } from './kindFields';
import { isServerWrittenKind, listKindFields, listPostKinds, postKindSchema } from './postKinds';

const KINDS = postKindSchema.options;

it.each(KINDS)('lets either a member or the server write the kind %s', (kind) => {
  const writableKinds = circleKindSchema.options.flatMap((circleKind) =>
    [true, false].flatMap((isSpecialEdition) =>
      listPostKinds({ kind: circleKind, isSpecialEdition }),
    ),
  );

  expect(writableKinds.includes(kind)).toBe(!isServerWrittenKind(kind));
});

it.each(KIND_FIELD_NAMES)('prints the field %s for a kind that uses it', (name) => {
  const kind = KINDS.find((candidate) => listKindFields(candidate).includes(name));
  const samples = { dateTime: ['2027-05-01', '1 May'], venue: ['away', 'Away match'] };
  const [value, expectedText] = samples[KIND_FIELDS[name].format] ?? ['Plums', 'Plums'];

  const article = createStoryArticle(
    createStory({ id: 'a', kind, opponent: 'Oadby', [name]: value }),
    {
      language: 'en',
      date: '2027-01-10',
    },
  );

  expect(
    listArticlePassages(article)
      .map(({ text }) => text)
      .join(' '),
  ).toContain(expectedText);
});

describe('postSchema', () => {
  const STORED_POST = createPost('a', {
    issueId: null,
    revision: 1,
    lastWriteId: 'a',
    updatedAt: 1,
  });

  it('parses an unknown kind as a story and keeps its text', () => {
    const post = postSchema.parse({ ...STORED_POST, kind: 'unknown', body: 'We won.' });

    expect(post).toMatchObject({ kind: 'story', body: 'We won.' });
  });

  it.each(KIND_FIELD_NAMES)('parses a missing %s as empty', (name) => {
    expect(postSchema.parse({ ...STORED_POST, [name]: undefined })[name]).toBe('');
  });
});
