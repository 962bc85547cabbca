import { createMatch, MATCH_FIELDS } from '../../../test/support/matches';
import { composeRecall } from '../composition/composeRecall';
import { createCompositionInput } from '../composition/CompositionInput';
import { selectLead } from '../composition/selectLead';
import { EMPTY_POST_CONTENT } from '../documents/post';
import { composePersonalIssue } from '../editions/composePersonalIssue';
import { createIssueContent, createStory } from '../issue/createIssueContent';
import { getItemText } from '../participation/getItemText';
import { getItemPreview } from '../removal/getItemPreview';
import { getPostTitle } from '../text/getPostTitle';
import { getPostValidationError } from './getPostValidationError';

const ISSUE = createIssueContent({
  title: 'Rovers News',
  number: 1,
  date: '2027-01-10',
  language: 'en',
  style: 'sport',
  lead: createMatch('match'),
});

function selectLeadId(stories) {
  const input = createCompositionInput({ circle: { language: 'en' }, number: 1, date: ISSUE.date });
  return selectLead(stories, input).id;
}

it.each([
  [{}, null],
  [{ venue: '' }, null],
  [{ ownScore: '0', opponentScore: '0' }, null],
  [{ ownScore: '6-4 6-2', opponentScore: '' }, null],
  [{ ownScore: '', opponentScore: 'w/o' }, null],
  [{ opponent: ' ' }, 'opponentMissing'],
  [{ opponent: '', ownScore: '', opponentScore: '' }, 'opponentMissing'],
  [{ opponentScore: '' }, 'scoreMissing'],
  [{ ownScore: ' ' }, 'scoreMissing'],
  [{ ownScore: '', opponentScore: '' }, 'scoreMissing'],
  [{ ownScore: '1'.repeat(31) }, 'tooLong'],
])('validates a match with %j as %s', (fields, expectedError) => {
  const content = { ...EMPTY_POST_CONTENT, ...MATCH_FIELDS, ...fields };

  expect(getPostValidationError(content)).toBe(expectedError);
});

it.each([
  [{}, 'Under 12s 5–4 Barrow Town'],
  [{ body: 'It rained all day.' }, 'Under 12s 5–4 Barrow Town'],
  [{ headline: 'Hat-trick for Ollie' }, 'Hat-trick for Ollie'],
  [{ kind: 'story' }, ''],
])('gives a match with %j the title "%s"', (fields, expectedTitle) => {
  expect(getPostTitle(createMatch('match', fields), 'en')).toBe(expectedTitle);
});

it('leads with a report although its author sent a bare result first', () => {
  const stories = [createMatch('bare'), createMatch('report', { body: 'A fine game.' })];

  expect(selectLeadId(stories)).toBe('report');
});

it('leads with any other kind before a bare result', () => {
  const recipe = createStory({ id: 'recipe', kind: 'recipe', body: 'Stir.' });

  expect(selectLeadId([createMatch('bare'), recipe])).toBe('recipe');
});

it('leads with a bare result if there is nothing else', () => {
  expect(selectLeadId([createMatch('bare')])).toBe('bare');
});

it('recalls a bare result by its score', () => {
  expect(composeRecall(ISSUE, false).headline).toBe('Under 12s 5–4 Barrow Town');
});

it('copies the result with the report', () => {
  const item = { ...createMatch('match', { body: 'A fine game.' }), type: 'post' };

  expect(getItemText(item, 'en')).toBe('Under 12s 5–4 Barrow Town\n\nA fine game.');
});

it('shows an editor a reported result as one line', () => {
  expect(getItemPreview(ISSUE, { type: 'post', id: 'match' }).text).toBe(
    'Under 12s 5–4 Barrow Town',
  );
});

it('keeps the team of a match that leads My Paper', () => {
  expect(composePersonalIssue([ISSUE], 'en').lead.teamName).toBe('Rovers News · Under 12s');
});
