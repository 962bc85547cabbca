import { removeEventContract, removeItemContract } from '@inkfold/core/contracts/removal';
import { listStories } from '@inkfold/core/issue/IssueContent';

import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle } from '../support/documents';
import { readData } from '../support/publication';
import {
  createRemovalScenario,
  POST_MARKER,
  publishWithoutPdf,
  readIssue,
} from '../support/removalScenario';
import { findStoredText } from '../support/storedState';

let backend;
let scenario;

beforeEach(async () => {
  backend = await createTestBackend();
  scenario = await createRemovalScenario(backend);
});

function removeItem(userId, targetType = 'post', targetId = 'markedPost') {
  const { circleId } = scenario;
  return backend.call(removeItemContract, userId, { circleId, targetType, targetId });
}

describe('removeItem', () => {
  it.each(['editorId', 'authorId'])('lets the %s remove a post', async (role) => {
    await removeItem(scenario[role]);
    expect(await readData(backend, 'posts/markedPost')).toMatchObject({
      status: 'hidden',
      body: '',
    });
  });

  it('rejects another member with editorRequired', async () => {
    await expect(removeItem(scenario.readerId)).rejects.toMatchObject({ code: 'editorRequired' });
  });

  it('rejects an unprinted letter with notFound, also for an editor', async () => {
    await expect(removeItem(scenario.editorId, 'letter', 'markedLetter')).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  it('keeps the other stories', async () => {
    await removeItem(scenario.editorId);
    const { content } = await readIssue(backend, scenario.issueId);
    const headlines = listStories(content).map(({ headline }) => headline);
    expect(headlines.sort()).toEqual(['', 'Banana Bread', 'Garden Party', 'Rain Again']);
  });

  it('copies the new revision and cover to the circle', async () => {
    await removeItem(scenario.editorId);
    const { issue } = await readIssue(backend, scenario.issueId);
    const { latestIssue } = await readData(backend, `circles/${scenario.circleId}`);
    expect(latestIssue).toMatchObject({ revision: 2, cover: issue.cover });
  });

  it('does not raise the revision again when the call is repeated', async () => {
    await removeItem(scenario.editorId);
    await removeItem(scenario.editorId);
    await backend.runTasks();
    expect((await readIssue(backend, scenario.issueId)).issue.revision).toBe(2);
  });

  it('keeps the post out of the next issue', async () => {
    await removeItem(scenario.editorId);
    await publishWithoutPdf(backend, scenario.circleId);
    expect(await findStoredText(backend, POST_MARKER)).toEqual([]);
  });

  it('erases a printed letter everywhere', async () => {
    await publishWithoutPdf(backend, scenario.circleId);
    await removeItem(scenario.editorId, 'letter', 'editorLetter');
    expect(await findStoredText(backend, 'What a journey')).toEqual([]);
  });

  it('removes a board question also where a later issue repeats it', async () => {
    const secondIssueId = await publishWithoutPdf(backend, scenario.circleId);
    await removeItem(scenario.editorId, 'question', 'boardQuestion');
    const { content } = await readIssue(backend, secondIssueId);
    expect(content.leadershipQuestions).toMatchObject([
      { text: '', isRemoved: true, answers: [{ text: 'In May' }] },
    ]);
  });
});

describe('removeEvent', () => {
  const eventId = 'markedEvent';

  it('deletes the event and its printed calendar entry', async () => {
    const { circleId, editorId } = scenario;
    await backend.call(removeEventContract, editorId, { circleId, eventId });
    const { content } = await readIssue(backend, scenario.issueId);
    expect(content.calendar.map(({ kind }) => kind)).toEqual(['birthday']);
    expect(await readData(backend, 'events/markedEvent')).toBeUndefined();
  });

  it('rejects a member with editorRequired', async () => {
    const { circleId, readerId } = scenario;
    await expect(
      backend.call(removeEventContract, readerId, { circleId, eventId }),
    ).rejects.toMatchObject({ code: 'editorRequired' });
  });

  it('leaves the event of another circle', async () => {
    const { circleId, editorId } = await createTestCircle(backend);
    await backend.call(removeEventContract, editorId, { circleId, eventId });
    expect(await readData(backend, 'events/markedEvent')).toBeDefined();
  });
});
