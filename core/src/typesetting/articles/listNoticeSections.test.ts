import { composeTestIssue } from '../../../../test/support/compositionInput';
import { listSections } from './listSections';

function listArticles(fields) {
  return listSections({ ...composeTestIssue(), ...fields }).flatMap((section) => [
    ...section.listArticles(),
  ]);
}

it.each([
  ['2027-03-06', 'Recently'],
  ['2027-03-07', 'Coming up'],
])('lists an event of %s in the issue of 2027-03-07 under "%s"', (date, expectedKicker) => {
  const calendar = [{ id: 'fair', kind: 'event', title: 'Fair', date, yearCount: null }];

  const article = listArticles({ calendar }).find(({ id }) => id.startsWith('calendar/'));

  expect(article.kicker.text).toBe(expectedKicker);
});

it.each([
  [
    [3, 3, 1, 1],
    ['38%', '38%', '12%', '12%'],
  ],
  [
    [1, 1, 1],
    ['1 vote', '1 vote', '1 vote'],
  ],
])('prints the votes %j as %j', (voteCounts, expectedTexts) => {
  const options = voteCounts.map((voteCount, index) => ({ text: `Option ${index}`, voteCount }));

  const article = listArticles({ poll: { question: 'Tea?', options } }).find(
    ({ id }) => id === 'pollResult',
  );

  expect(article.blocks.flatMap(({ valueText }) => valueText ?? [])).toEqual(expectedTexts);
});
