import { updateCircleContract } from '@inkfold/core/contracts/circles';

import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestMember, createTestPost } from '../support/documents';
import { publishOpenIssue } from '../support/publication';
import { ORDINARY_WEEKS } from '../support/puzzleStories';

let backend;
let circleId;
let editorId;

beforeEach(async () => {
  backend = await createTestBackend();
  ({ circleId, editorId } = await createTestCircle(backend));
  for (const { headline, body } of ORDINARY_WEEKS.en) {
    await createTestPost(backend, circleId, editorId, { headline, body });
  }
});

it('publishes only the puzzles that an editor has left on', async () => {
  await backend.call(updateCircleContract, editorId, { circleId, isCrosswordDisabled: true });
  await backend.call(updateCircleContract, editorId, { circleId, isSudokuDisabled: true });

  expect(await publishOpenIssue(backend, circleId)).toMatchObject({
    crossword: null,
    crosswordOmission: 'disabled',
    sudoku: null,
    quiz: { questions: expect.any(Array) },
  });
});

it('prints the last solution after the crossword is switched off', async () => {
  const { crossword } = await publishOpenIssue(backend, circleId);
  await backend.call(updateCircleContract, editorId, { circleId, isCrosswordDisabled: true });

  const { previousCrossword } = await publishOpenIssue(backend, circleId);

  expect(previousCrossword).toEqual(crossword);
});

it('rejects a change to the puzzles by a member', async () => {
  const memberId = await createTestMember(backend, circleId);

  await expect(
    backend.call(updateCircleContract, memberId, { circleId, isQuizDisabled: true }),
  ).rejects.toMatchObject({ code: 'editorRequired' });
});
