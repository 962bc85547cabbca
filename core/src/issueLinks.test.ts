import { getIssueLink, parseIssueLink } from './issueLinks';

it('parses the link that getIssueLink returns', () => {
  const issue = { circleId: 'Ab3', issueId: 'Ab3_2027-01-10' };
  expect(parseIssueLink(getIssueLink(issue))).toEqual(issue);
});

it.each([
  'inkfold://',
  'inkfold://join/K7QM4XTD',
  'inkfold://issue/a',
  'inkfold://issue/../a',
  'https://issue/a/b',
])('returns null for %s', (url) => {
  expect(parseIssueLink(url)).toBeNull();
});
