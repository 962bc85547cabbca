import { createPost } from '../../../test/support/compositionInput';
import { addPostChange, applyPostChanges } from './PostChange';

describe('applyPostChanges', () => {
  const post = createPost('post', { photoKeys: ['fawn', 'deer'], photoCaptions: ['A fawn'] });

  it('keeps the texts that a change omits', () => {
    const change = { postId: 'post', fields: { body: 'Goats.' }, captions: { deer: 'A deer' } };

    expect(applyPostChanges(post, [change])).toEqual({
      ...post,
      body: 'Goats.',
      photoCaptions: ['A fawn', 'A deer'],
    });
  });

  it('ignores the change of another post', () => {
    const change = { postId: 'other', fields: { body: 'Goats.' }, captions: {} };

    expect(applyPostChanges(post, [change]).body).toBe(post.body);
  });

  it('merges successive changes of one post into one entry', () => {
    const first = { postId: 'post', fields: { headline: 'A', body: 'B' }, captions: {} };
    const second = { postId: 'post', fields: { body: 'C' }, captions: { fawn: '' } };

    expect(addPostChange([first], second)).toEqual([
      { postId: 'post', fields: { headline: 'A', body: 'C' }, captions: { fawn: '' } },
    ]);
  });
});
