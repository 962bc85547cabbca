import { setPollContract, setWeeklyQuestionContract } from '@inkfold/core/contracts/weekly';
import { listClueCells, listClues } from '@inkfold/core/games/crosswordGame';
import { expect } from '@playwright/test';

import { createTestMember, createTestPost } from '../../support/documents';
import { readCircle, readData, writeMessage } from '../../support/publication';
import { getButton, openTab } from './actions';
import { createWeeklyCircle } from './schedule';

export const WEEKLY_QUESTION = 'What did you want to be at ten?';
export const POLL = {
  question: 'Where do we meet at Easter?',
  options: ['At the coast', 'At Grandma’s', 'In the mountains'],
};

/** Creates a circle whose member Ben has submitted `stories`. */
export async function createCircleWithStories(backend, stories, circleFields = {}) {
  const circle = await createWeeklyCircle(backend, circleFields);
  const memberId = await createTestMember(backend, circle.circleId);
  const postIds = [];
  for (const { headline, body } of stories) {
    postIds.push(await createTestPost(backend, circle.circleId, memberId, { headline, body }));
  }
  return { ...circle, memberId, postIds };
}

/** Gives the open issue `WEEKLY_QUESTION` and `POLL`, and returns the issue's document. */
export async function setWeeklyTopics(backend, { circleId, editorId }) {
  await backend.call(setWeeklyQuestionContract, editorId, { circleId, text: WEEKLY_QUESTION });
  await backend.call(setPollContract, editorId, { circleId, poll: POLL });
  const { openIssue } = await readCircle(backend, circleId);
  return readData(backend, `issues/${openIssue.id}`);
}

export function writeAnswer(backend, fields) {
  return writeMessage(backend, 'answers', {
    id: `${fields.questionId}_${fields.userId}`,
    ...fields,
  });
}

export async function listCircleDocuments(backend, collectionName, circleId) {
  const collection = backend.services.firestore.collection(collectionName);
  return (await collection.where('circleId', '==', circleId).get()).docs.map((doc) => doc.data());
}

/** Returns the reader's tap regions for items of `kind`. */
export function getRegion(page, kind) {
  return page
    .getByRole('button')
    .and(page.getByTestId(`region-${kind}`))
    .first();
}

/** Turns the reader's pages until `locator` is on the visible one. */
export async function turnToElement(page, locator) {
  await page.getByTestId('paper-page-1').first().waitFor();
  await expect(async () => {
    if (!(await locator.isVisible())) await getButton(page, 'Next page').click({ timeout: 2000 });
    await expect(locator).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 60_000, intervals: [0] });
}

export async function openDates(page) {
  await openTab(page, 'Newsroom');
  await getButton(page, /^(Birthdays|Fixtures) and dates/).click();
}

export async function openPuzzles(page) {
  await openTab(page, 'Newsroom');
  await getButton(page, /^This week’s puzzles/).click();
}

export async function pressKeys(page, keys) {
  for (const key of keys) await getButton(page, key).click();
}

/**
 * Returns the keys that solve each clue in turn: its whole answer, except that the keyboard closes
 * as soon as the grid's last empty cell is filled.
 */
export function listCrosswordKeys(crossword) {
  const emptyCells = new Set(crossword.clues.flatMap((clue) => listClueCells(crossword, clue)));
  return listClues(crossword).map((clue) => {
    const cells = listClueCells(crossword, clue);
    const lastIndex = cells.findLastIndex((cell) => emptyCells.has(cell));
    cells.forEach((cell) => emptyCells.delete(cell));
    if (lastIndex < 0) return '';
    return clue.answer.slice(0, emptyCells.size === 0 ? lastIndex + 1 : undefined);
  });
}
