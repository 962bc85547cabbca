import type { IssueContent, Story } from './IssueContent';

type RequiredContent = Pick<IssueContent, 'title' | 'date' | 'language' | 'style'>;

/** Returns a weekly issue in which every part that `fields` omits is empty. */
export function createIssueContent(fields: RequiredContent & Partial<IssueContent>): IssueContent {
  return {
    schemaVersion: 1,
    edition: 'weekly',
    number: null,
    circleKind: 'family',
    logo: null,
    keepsake: null,
    lead: null,
    sections: [],
    letterGroups: [],
    weeklyQuestion: null,
    leadershipQuestions: [],
    poll: null,
    calendar: [],
    holiday: null,
    weather: null,
    almanac: null,
    recall: null,
    crossword: null,
    previousCrossword: null,
    sudoku: null,
    quiz: null,
    ...fields,
  };
}

/** Returns a story in which every field that `fields` omits is empty. */
export function createStory(fields: Pick<Story, 'id'> & Partial<Story>): Story {
  return {
    authorId: '',
    authorName: '',
    isRemoved: false,
    kind: 'story',
    headline: '',
    body: '',
    photos: [],
    bylineName: '',
    teamName: '',
    ingredients: '',
    recipientName: '',
    eventTime: '',
    isFeatured: false,
    ...fields,
  };
}
