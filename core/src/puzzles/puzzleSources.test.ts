import { createStory } from '../issue/createIssueContent';
import { createStorySource } from './puzzleSources';

it('omits a sentence that exceeds the maximum length', () => {
  const body = `We fed the ducks today. We saw ${'the dog, '.repeat(60)}and the cat.`;

  const source = createStorySource(createStory({ id: 'post', headline: 'Park', body }), 'en');

  expect(source.sentences).toEqual(['We fed the ducks today.']);
});
