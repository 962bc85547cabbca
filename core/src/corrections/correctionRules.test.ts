import { createPost } from '../../../test/support/compositionInput';
import { getCorrectionError } from './correctionRules';

const FUNERAL = createPost('funeral', {
  kind: 'event',
  headline: 'Service',
  eventTime: '2027-03-09T11:00',
});

describe('getCorrectionError', () => {
  const continuation = { ...FUNERAL, eventTime: '', photoKeys: ['a'] };

  it.each([
    ['a blank post', [createPost('post', { headline: '', body: ' ' })], 'empty'],
    ['an event without a date', [{ ...FUNERAL, eventTime: '' }], 'eventDateMissing'],
    ['a further post without a date', [FUNERAL, continuation], null],
    [
      'a long caption in a further post',
      [FUNERAL, { ...continuation, photoCaptions: ['x'.repeat(201)] }],
      'tooLong',
    ],
  ])('judges %s', (_name, posts, expectedError) => {
    expect(getCorrectionError(posts)).toBe(expectedError);
  });
});
