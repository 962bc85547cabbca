import { CIRCLE_FIELDS } from '../../../test/support/defaultFields';
import { EMPTY_POST_CONTENT } from '../documents/post';
import { getPostValidationError } from './getPostValidationError';
import { getTargetIssue } from './getTargetIssue';
import { listPostKinds } from './postKinds';

const CUTOFF = Date.parse('2027-01-17T08:00:00Z');
const CIRCLE = {
  ...CIRCLE_FIELDS,
  openIssue: { id: 'open', publishAt: CUTOFF },
  latestIssue: { number: 12 },
};

describe('getPostValidationError', () => {
  it.each([
    [{ kind: 'story', body: 'Sheep' }, null],
    [{ kind: 'story', photoKeys: ['a'] }, null],
    [{ kind: 'story', body: ' \n\u200b' }, 'empty'],
    [{ kind: 'story', ingredients: 'Flour' }, 'empty'],
    [{ kind: 'story', headline: 'a'.repeat(81) }, 'tooLong'],
    [{ kind: 'story', body: 'Sheep', ingredients: 'a'.repeat(1001) }, null],
    [{ kind: 'photo', body: 'Sheep' }, 'photoMissing'],
    [{ kind: 'applause', body: 'Well done' }, 'recipientMissing'],
    [{ kind: 'event', body: 'Picnic' }, 'eventDateMissing'],
  ])('classifies case %# as expected', (fields, expectedError) => {
    expect(getPostValidationError({ ...EMPTY_POST_CONTENT, ...fields })).toBe(expectedError);
  });
});

describe('getTargetIssue', () => {
  it('returns the open issue at the cutoff', () => {
    expect(getTargetIssue(CIRCLE, CUTOFF)).toEqual({ number: 13, publishAt: CUTOFF });
  });

  it('returns the next issue a second after the cutoff', () => {
    expect(getTargetIssue(CIRCLE, CUTOFF + 1000)).toEqual({
      number: 14,
      publishAt: Date.parse('2027-01-24T08:00:00Z'),
    });
  });

  it('returns null after the cutoff of a special edition', () => {
    expect(getTargetIssue({ ...CIRCLE, isSpecialEdition: true }, CUTOFF + 1000)).toBeNull();
  });
});

describe('listPostKinds', () => {
  it.each([
    ['club', false, ['story', 'match', 'recipe', 'photo', 'event', 'serious']],
    ['company', false, ['story', 'project', 'applause', 'photo', 'event', 'recipe', 'serious']],
    ['company', true, ['wish', 'memory']],
  ])('lists the kinds of a %s with isSpecialEdition %s', (kind, isSpecialEdition, expected) => {
    expect(listPostKinds({ kind, isSpecialEdition })).toEqual(expected);
  });
});
