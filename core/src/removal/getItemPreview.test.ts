import { createIssueContent, createStory } from '../issue/createIssueContent';
import { getItemPreview } from './getItemPreview';

function getPostPreview(...storyFields) {
  const stories = storyFields.map((fields, index) =>
    createStory({ id: `post${index}`, authorName: 'Ben', ...fields }),
  );
  const content = createIssueContent({
    title: 'Home Times',
    date: '2027-01-10',
    language: 'en',
    style: 'classic',
    sections: [{ kind: 'stories', name: '', stories }],
  });
  return getItemPreview(content, { type: 'post', id: 'post0' });
}

it('includes the photos of every part of a picture story, and of no other post', () => {
  const preview = getPostPreview(
    { seriesId: 'post0', photos: [{ key: 'beach' }] },
    { seriesId: 'post0', photos: [{ key: 'harbour' }] },
    { photos: [{ key: 'cat' }] },
  );

  expect(preview.photos).toEqual([{ key: 'beach' }, { key: 'harbour' }]);
});

it('includes the captions', () => {
  const preview = getPostPreview({ body: 'Our trip.', captions: ['', 'Ida asleep'] });

  expect(preview.text).toBe('Our trip.\n\nIda asleep');
});

it('returns null for a removed post', () => {
  expect(getPostPreview({ isRemoved: true })).toBeNull();
});
