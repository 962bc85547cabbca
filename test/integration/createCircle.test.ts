import { getBankQuestion } from '@inkfold/core/composition/questionBank/getBankQuestion';
import { createCircleContract } from '@inkfold/core/contracts/circles';

import { getInviteCode, joinAsNewUser, readFields } from '../support/circles';
import { createTestBackend } from '../support/createTestBackend';
import { CIRCLE_FIELDS } from '../support/defaultFields';
import { createTestUser } from '../support/documents';

let backend, userId;
beforeEach(async () => {
  backend = await createTestBackend();
  userId = await createTestUser(backend);
});

function createCircle(fields = {}) {
  const request = { ...CIRCLE_FIELDS, circleId: 'circle-1', ...fields };
  return backend.call(createCircleContract, userId, request);
}

function readCircle({ circleId }) {
  return readFields(backend, `circles/${circleId}`);
}

describe('after a lost response', () => {
  const RETRY = { attemptNumber: 1, name: 'Club News', kind: 'club', publishWeekday: 1 };

  it('stores the fields of the retry', async () => {
    await createCircle();

    const response = await createCircle(RETRY);

    expect(await readCircle(response)).toMatchObject({
      name: 'Club News',
      kind: 'club',
      canMembersInvite: false,
    });
  });

  it('moves the first issue, and asks the question for the new kind', async () => {
    await createCircle();

    const response = await createCircle(RETRY);

    const circle = await readCircle(response);
    const issue = await readFields(backend, `issues/${circle.openIssue.id}`);
    const question = await readFields(backend, `questions/${issue.questionId}`);
    expect(issue.publishAt.toDate()).toEqual(new Date('2027-01-11T08:00:00Z'));
    expect(question.text).toBe(getBankQuestion({ ...circle, id: 'circle-1' }, 1));
  });

  it('ignores an earlier attempt that arrives late', async () => {
    await createCircle({ ...RETRY, attemptNumber: 2 });

    const response = await createCircle({ attemptNumber: 1 });

    expect((await readCircle(response)).name).toBe('Club News');
  });

  it('changes nothing once someone has joined', async () => {
    const { circleId } = await createCircle();
    await joinAsNewUser(backend, await getInviteCode(backend, { circleId, editorId: userId }));

    await createCircle(RETRY);

    expect((await readCircle({ circleId })).kind).toBe('family');
  });
});
