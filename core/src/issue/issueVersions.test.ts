import { createFullIssue, LEAD_STORY } from '../../../test/support/createFullIssue';
import { createIssueContent, createStory } from './createIssueContent';
import { getPartJson, joinIssueParts, joinIssuePartsLosslessly } from './issueParts';

const MASTHEAD = { title: 'Home Times', date: '2027-01-10', language: 'en', style: 'classic' };
const CALENDAR_ENTRY = {
  id: 'a',
  authorId: 'b',
  title: 'Cup',
  date: '2027-01-12',
  yearCount: null,
};
const UPDATE_REQUIRED = expect.objectContaining({ code: 'updateRequired' });

function createParts(fields) {
  return [JSON.stringify({ schemaVersion: 1, ...MASTHEAD, ...fields })];
}

describe.each([joinIssueParts, joinIssuePartsLosslessly])('%p', (joinParts) => {
  it('returns every section that was stored', () => {
    const content = createFullIssue();

    expect(joinParts([JSON.stringify(content)])).toEqual(content);
  });

  it('reads a missing section as empty', () => {
    expect(joinParts(createParts({}))).toMatchObject({ sections: [], calendar: [], quiz: null });
  });

  it('reads a missing story field as empty', () => {
    const parts = createParts({ lead: { id: 'cat', kind: 'recipe', body: 'Stir.' } });

    expect(joinParts(parts).lead).toMatchObject({ body: 'Stir.', ingredients: '', photos: [] });
  });

  it.each([
    ['a higher schemaVersion', { schemaVersion: 2, sections: 'compressed' }],
    ['an unknown edition', { edition: 'unknown' }],
    [
      'an unknown occasion',
      { keepsake: { occasion: 'unknown', honoree: 'Ruth', dedication: '', coverPhoto: null } },
    ],
  ])('throws updateRequired for %s', (_name, fields) => {
    expect(() => joinParts(createParts(fields))).toThrow(UPDATE_REQUIRED);
  });

  it('throws a ZodError for malformed content', () => {
    expect(() => joinParts(createParts({ title: 1 }))).toThrow(
      expect.objectContaining({ name: 'ZodError' }),
    );
  });
});

describe.each([
  ['post kind', { lead: { ...LEAD_STORY, kind: 'unknown' } }, { lead: LEAD_STORY }],
  [
    'story field',
    { lead: { id: 'a', kind: 'story', unknown: '3:1' } },
    { lead: createStory({ id: 'a' }) },
  ],
  [
    'section kind',
    { sections: [{ kind: 'unknown', name: '', stories: [LEAD_STORY] }] },
    { sections: [{ kind: 'stories', name: '', stories: [LEAD_STORY] }] },
  ],
  [
    'calendar kind',
    { calendar: [{ ...CALENDAR_ENTRY, kind: 'unknown' }] },
    { calendar: [{ ...CALENDAR_ENTRY, kind: 'event' }] },
  ],
  ['section', { unknown: [{ authorId: 'anna', text: 'Hello' }] }, {}],
  ['style', { style: 'unknown' }, { style: 'classic' }],
  ['language', { language: 'unknown' }, { language: 'en' }],
  ['circle kind', { circleKind: 'unknown' }, { circleKind: 'family' }],
  ['weather condition', { weather: { high: 1, low: 0, condition: 'unknown' } }, { weather: null }],
])('content with an unknown %s', (_name, storedFields, expectedFields) => {
  it('is readable', () => {
    expect(joinIssueParts(createParts(storedFields))).toEqual(
      createIssueContent({ ...MASTHEAD, ...expectedFields }),
    );
  });

  it('cannot be read for a rewrite', () => {
    expect(() => joinIssuePartsLosslessly(createParts(storedFields))).toThrow(UPDATE_REQUIRED);
  });
});

describe('getPartJson', () => {
  it('returns json for the current schemaVersion', () => {
    expect(getPartJson({ schemaVersion: 1, json: '{}' })).toBe('{}');
  });

  it('throws updateRequired for a higher schemaVersion', () => {
    expect(() => getPartJson({ schemaVersion: 2, json: 'H4sI' })).toThrow(UPDATE_REQUIRED);
  });
});
