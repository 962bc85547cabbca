import { createStory } from '../issue/createIssueContent';
import { getItemText } from './getItemText';

function createPost(fields) {
  return { ...createStory({ id: 'post', ...fields }), type: 'post' };
}

describe('getItemText', () => {
  it('returns the headline, the body and the captions of a post', () => {
    const post = createPost({
      headline: 'Rome',
      body: 'It *was* hot.',
      captions: ['', 'The Forum'],
    });

    expect(getItemText(post, 'en')).toBe('Rome\n\nIt *was* hot.\n\nThe Forum');
  });

  it('leaves out a headline that only repeats the opening', () => {
    const post = createPost({ headline: 'We are home', body: 'We are home. It rains.' });

    expect(getItemText(post, 'en')).toBe('We are home. It rains.');
  });

  it('returns the text of a letter without the headline that it answers', () => {
    expect(getItemText({ type: 'letter', heading: 'Rome', text: 'Well done!' }, 'en')).toBe(
      'Well done!',
    );
  });
});
