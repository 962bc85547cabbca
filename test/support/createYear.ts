import { createIssueContent } from '@inkfold/core/issue/createIssueContent';
import { composeYearbook } from '@inkfold/core/yearbook/composeYearbook';

export const YEARBOOK_CIRCLE = {
  name: 'Home Times',
  kind: 'family',
  language: 'en',
  style: 'classic',
  logo: null,
};

export function createBackIssue(date, stories, fields = {}) {
  return createIssueContent({
    title: 'Old name',
    number: 1,
    date,
    language: 'en',
    style: 'magazine',
    sections: [{ kind: 'stories', name: '', stories }],
    ...fields,
  });
}

export function createMessage(id, authorName, text = `Text of ${id}`) {
  return { id, authorId: authorName.toLowerCase(), authorName, isRemoved: false, text };
}

export function createLetterGroup(postId, letters, fields = {}) {
  const quotedPost = { postId, authorId: 'ann', headline: 'Old Headline', isRemoved: false };
  return { ...quotedPost, heartCount: 0, hearts: [], letters, ...fields };
}

export function createYear(issues, circleFields = {}) {
  return composeYearbook({ ...YEARBOOK_CIRCLE, ...circleFields }, issues);
}
