import { createIssueContent, createStory } from '../issue/createIssueContent';
import { composeRecall } from './composeRecall';

function recallStories(fieldLists) {
  const stories = fieldLists.map((fields, index) =>
    createStory({ id: `post-${index}`, kind: 'story', ...fields }),
  );
  const sections = [{ kind: 'stories', name: '', stories }];
  return composeRecall(
    createIssueContent({ title: 'Home Times', number: 3, date: '2026-01-11', sections }),
    false,
  );
}

it.each([
  ['no headline', { body: 'Dear all,\n\nwe moved. It rained.' }],
  ['a proposed headline', { headline: 'We moved', body: 'We moved. It rained.' }],
])('quotes the first sentence of a story with %s once', (_title, fields) => {
  expect(recallStories([fields])).toMatchObject({ headline: 'We moved', excerpt: 'It rained.' });
});

it.each([
  ['of the kind serious', { kind: 'serious', headline: 'Uncle Peter' }],
  ['that matches the word check', { body: 'Uncle Peter died on Tuesday.' }],
  ['without a title', { body: 'more' }],
])('skips a story %s', (_title, fields) => {
  expect(recallStories([fields, { headline: 'Sheep' }])?.postId).toBe('post-1');
});
