import { splitIssueContent } from '@inkfold/core/issue/issueParts';
import { HOUR_MS } from '@inkfold/core/time/durations';

import { createTestServices } from '../fakes/createTestServices';
import { putCircle, putUser } from './appData';
import { createTypicalIssue } from './createFullIssue';
import { createLatestIssue } from './latestIssue';

const ISSUE_FIELDS = {
  circleId: 'home',
  status: 'open',
  number: null,
  claimedAt: null,
  questionId: null,
  pollId: null,
  partIds: [],
  revision: 0,
  cover: null,
  sourceAuthorIds: [],
  createdAt: 0,
};

export function putOpenIssue(services, fields = {}) {
  services.database.putDocument('issues/open', {
    ...ISSUE_FIELDS,
    publishAt: Date.now() + 62 * HOUR_MS,
    questionId: 'question',
    pollId: 'poll',
    ...fields,
  });
}

export function putLatestIssue(services, content, revision = 1) {
  const partId = `part-${revision}`;
  services.database.putDocument(`issues/latest/parts/${partId}`, {
    circleId: 'home',
    schemaVersion: 1,
    json: splitIssueContent(content)[0],
  });
  services.database.putDocument('issues/latest', {
    ...ISSUE_FIELDS,
    status: 'published',
    number: 12,
    publishAt: Date.now(),
    partIds: [partId],
    revision,
    cover: createLatestIssue().cover,
  });
}

/** Returns services in which the circle `home` has published No. 12, and its open issue has a question and a poll. */
export function createWeeklyServices(circleFields = {}, content = createTypicalIssue()) {
  const services = createTestServices();
  putUser(services);
  putCircle(services, {
    latestIssue: createLatestIssue({ id: 'latest' }),
    ...circleFields,
  });
  putLatestIssue(services, content);
  putOpenIssue(services);
  services.database.putDocument('questions/question', {
    circleId: 'home',
    audience: 'all',
    text: 'What did you want to be at ten?',
    authorId: null,
    issueId: 'open',
    isPrinted: false,
    createdAt: 0,
    updatedAt: 0,
  });
  services.database.putDocument('polls/poll', {
    circleId: 'home',
    issueId: 'open',
    question: 'Where do we meet?',
    options: ['Coast', 'Hills'],
  });
  return services;
}

export function listStoredDocuments(services, collectionName) {
  return [...services.database.documents]
    .filter(([path]) => path.startsWith(`${collectionName}/`))
    .map(([, fields]) => fields);
}
