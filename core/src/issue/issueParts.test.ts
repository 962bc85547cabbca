import { createIssueContent, createStory } from './createIssueContent';
import { joinIssueParts, MAX_PART_BYTES, splitIssueContent } from './issueParts';

function createContent(storyFields, storyCount) {
  const stories = Array.from({ length: storyCount }, (_, index) =>
    createStory({ id: `post-${index}`, ...storyFields }),
  );
  return createIssueContent({
    title: 'Home Times',
    date: '2027-01-10',
    language: 'en',
    style: 'classic',
    sections: [{ kind: 'stories', name: '', stories }],
  });
}

it.each(['', 'a', 'ab', 'abc'])(
  'survives UTF-8 encoding of emoji after the prefix "%s"',
  (prefix) => {
    const content = createContent({ body: prefix + '👍'.repeat(300_000) }, 1);

    const storedParts = splitIssueContent(content).map((part) => Buffer.from(part).toString());

    expect(joinIssueParts(storedParts)).toEqual(content);
  },
);

it.each(['a', 'ü', '語', '👍'])(
  'keeps each part of "%s" text within MAX_PART_BYTES',
  (character) => {
    const parts = splitIssueContent(createContent({ body: character.repeat(900_000) }, 1));

    expect(Math.max(...parts.map((part) => Buffer.byteLength(part)))).toBeLessThanOrEqual(
      MAX_PART_BYTES,
    );
  },
);

it('splits 150 posts of maximum length in three-byte characters into 3 parts', () => {
  const fields = {
    headline: '語'.repeat(80),
    body: '語'.repeat(3000),
    ingredients: '語'.repeat(1000),
  };

  expect(splitIssueContent(createContent(fields, 150))).toHaveLength(3);
});
