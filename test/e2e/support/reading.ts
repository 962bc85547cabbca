import { WEEK_MS } from '@inkfold/core/time/durations';
import { expect } from '@playwright/test';

import { FAMILY_PAPER } from '../../../dev/seed/familyPaper';
import { renderScene } from '../../../dev/seed/scenes/renderScene';
import { createRenditions } from '../../../functions/src/media/createRenditions';
import { storeRenditions } from '../../../functions/src/media/storeRenditions';
import { createTestMember, createTestPost } from '../../support/documents';
import { publishOpenIssue } from '../../support/publication';
import { getButton, getDeviceCalls, openTab } from './actions';
import { createWeeklyCircle } from './schedule';

/** Stores a photo as `uploadPhoto` does, whose dynamic import Playwright cannot compile. Returns its key. */
async function storeScene({ services }, scene, record) {
  const key = crypto.randomUUID();
  const renditions = await createRenditions(await renderScene(scene));
  await storeRenditions(services.mediaStore, record.circleId, key, renditions);
  const { width, height } = renditions;
  await services.firestore
    .doc(`photos/${key}`)
    .set({ ...record, width, height, createdAt: new Date(services.getNow()) });
  return key;
}

/** Publishes one issue for each list of demo posts, the last of them `ageWeeks` ago. */
export async function arrangeIssues(backend, postLists, { ageWeeks = 0, ...circleFields } = {}) {
  backend.now = backend.services.getNow() - (postLists.length + ageWeeks) * WEEK_MS;
  const { circleId, editorId } = await createWeeklyCircle(backend, circleFields);
  const authorIds = {};
  for (const posts of postLists) {
    for (const { author, scenes = [], ...fields } of posts) {
      authorIds[author] ??= await createTestMember(backend, circleId, { displayName: author });
      const id = crypto.randomUUID();
      const photoKeys = await Promise.all(
        scenes.map((scene) =>
          storeScene(backend, scene, { circleId, ownerId: authorIds[author], postId: id }),
        ),
      );
      await createTestPost(backend, circleId, authorIds[author], { ...fields, id, photoKeys });
    }
    await publishOpenIssue(backend, circleId);
  }
  return { circleId, editorId };
}

export const WEEKLY_POSTS = FAMILY_PAPER.weeks.map((week) =>
  week.posts.map((post) => ({ headline: '', ...post })),
);

/** Opens an issue from the Archive, and waits until all its pages are laid out. */
export async function openIssue(page, number = 1) {
  await openTab(page, 'Archive');
  await getButton(page, new RegExp(`^No\\. ${number},`)).click();
  await expect(getPageCounter(page)).toBeVisible();
}

export function getPageCounter(page) {
  return page.getByRole('heading', { name: /^Page \d+ of \d+$/ });
}

/** Returns the bytes of the file that the app has handed to the share sheet. */
export async function readSharedFile(page) {
  await expect.poll(() => getDeviceCalls(page, 'shareFile'), { timeout: 120_000 }).toHaveLength(1);
  const [{ uri, fileName }] = await getDeviceCalls(page, 'shareFile');
  const dataUrl = await page.evaluate(async (fileUri) => {
    const reader = new FileReader();
    const result = new Promise((resolve) => (reader.onload = () => resolve(reader.result)));
    reader.readAsDataURL(await (await fetch(fileUri)).blob());
    return result;
  }, uri);
  return { fileName, bytes: Buffer.from(dataUrl.split(',')[1], 'base64') };
}
