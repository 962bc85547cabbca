import { once } from 'es-toolkit/function/once';
import { cloneDeep } from 'es-toolkit/object/cloneDeep';

import { issueContentSchema, storySchema, type IssueContent, type Story } from './IssueContent';

type RequiredContent = Pick<IssueContent, 'title' | 'date' | 'language' | 'style'>;

const getEmptyContent = once(() => issueContentSchema.omit({ title: true, date: true }).parse({}));

/** Returns a weekly issue in which every section that `fields` omits is empty. */
export function createIssueContent(fields: RequiredContent & Partial<IssueContent>): IssueContent {
  return { ...cloneDeep(getEmptyContent()), ...fields };
}

const getEmptyStory = once(() => storySchema.parse({ id: '' }));

/** Returns a story in which every field that `fields` omits is empty. */
export function createStory(fields: Pick<Story, 'id'> & Partial<Story>): Story {
  // Each story gets its own arrays, since the empty story is shared.
  return { ...getEmptyStory(), photos: [], captions: [], ...fields };
}
