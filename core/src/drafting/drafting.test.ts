import { createAiDraftPrompt } from './createAiDraftPrompt';
import { getNotesValidationError } from './getNotesValidationError';
import { parseAiDraft } from './parseAiDraft';

const NOTES = { headline: 'Sheep', body: 'left at 08:00, 1.200 sheep on the lane' };

describe('createAiDraftPrompt', () => {
  it("requests the paper's language", () => {
    expect(createAiDraftPrompt('de', NOTES, []).instructions).toContain('in German');
  });

  it('forbids invented facts', () => {
    expect(createAiDraftPrompt('en', NOTES, []).instructions).toContain('NEVER invent');
  });

  it('passes the normalized notes and the non-empty label lists as JSON', () => {
    const notes = { headline: ' Sheep ', body: 'He said "stop"\r\n\r\n\r\nWe did' };
    expect(JSON.parse(createAiDraftPrompt('en', notes, [['sheep', 'road'], []]).input)).toEqual({
      workingHeadline: 'Sheep',
      notes: 'He said "stop"\n\nWe did',
      photoLabels: [['sheep', 'road']],
    });
  });
});

describe('parseAiDraft', () => {
  it('removes Markdown and surplus whitespace', () => {
    const response = { headline: '# **Sheep**\nahead', body: ' We **waited**.\n\n\n\nA lot. ' };
    expect(parseAiDraft(response, NOTES)).toEqual({
      headline: 'Sheep ahead',
      body: 'We waited.\n\nA lot.',
    });
  });

  it('accepts the numbers of the notes in another notation', () => {
    const response = { headline: '1,200 sheep', body: 'We left at 8 and met 1200 sheep.' };
    expect(parseAiDraft(response, NOTES)).toEqual(response);
  });

  it.each([
    ['a response that is not an object', 'Sorry, I cannot help.'],
    ['a missing headline', { body: 'Text' }],
    ['a blank body', { headline: 'Sheep', body: ' \n' }],
    ['a headline of 81 characters', { headline: 'a'.repeat(81), body: 'Text' }],
    ['a body of 3001 characters', { headline: 'Sheep', body: 'a'.repeat(3001) }],
    ['a number that the notes lack', { headline: 'Sheep', body: 'We waited 45 minutes.' }],
  ])('rejects %s', (_title, response) => {
    expect(parseAiDraft(response, NOTES)).toBeNull();
  });
});

describe('getNotesValidationError', () => {
  it.each([
    ['empty notes', '', ' \n ', 'tooShort'],
    ['two words', 'Sheep', 'lane', 'tooShort'],
    ['three words', 'Sheep', 'on\nlane', null],
    ['4000 characters', '', 'abc '.repeat(1000), 'tooLong'],
  ])('classifies %s', (_title, headline, body, expectedError) => {
    expect(getNotesValidationError({ headline, body })).toBe(expectedError);
  });
});
