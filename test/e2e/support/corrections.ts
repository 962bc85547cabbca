import { expect } from '@playwright/test';

import { getButton, openTab } from './actions';
import { getRegion } from './participation';
import { getPageCounter } from './reading';

/** Opens the latest issue, and the actions of its first post. */
export async function openPostActions(page) {
  await getButton(page, 'Read now').click();
  await expect(getPageCounter(page)).toBeVisible();
  // The middle of a post's region can be its photo, which opens the viewer.
  await getRegion(page, 'post').click({ position: { x: 20, y: 20 } });
}

export async function openCorrection(page) {
  await openPostActions(page);
  await getButton(page, /^Correct the text/).click();
}

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function openPortrait(page) {
  await openTab(page, 'Settings');
  await getButton(page, /^Portrait/).click();
}

/** Picks the JPEG `buffer` on the portrait screen. */
export async function choosePortrait(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a photo').click();
  await (await fileChooser).setFiles({ name: 'portrait.jpg', mimeType: 'image/jpeg', buffer });
}
