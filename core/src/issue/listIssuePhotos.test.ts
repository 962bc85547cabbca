import { createFullIssue, createPhoto, LEAD_STORY } from '../../../test/support/createFullIssue';
import { listIssuePhotos } from './listIssuePhotos';

it('lists the logo, the cover photo, the story photos and the recalled photo in that order', () => {
  const content = createFullIssue({
    logo: createPhoto('logo'),
    keepsake: { coverPhoto: createPhoto('cover') },
    sections: [{ stories: [{ ...LEAD_STORY, photos: [createPhoto('dog')] }] }],
  });

  const keys = listIssuePhotos(content).map(({ key }) => key);

  expect(keys).toEqual(['logo', 'cover', 'cat', 'dog', 'sledge']);
});
