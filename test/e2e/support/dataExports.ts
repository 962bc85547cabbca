import { readFile } from 'node:fs/promises';

import { readZip } from '../../support/zip';
import { getButton, openTab } from './actions';

const BUILD_TIMEOUT_MS = 120_000;

export async function openAccountExport(page) {
  await openTab(page, 'Settings');
  await getButton(page, /^Download my data/).click();
}

export async function openCircleSettings(page) {
  await openTab(page, 'Newsroom');
  await getButton(page, /settings/i).click();
}

/** Starts the build on the open export screen, and waits until the file is ready. */
export async function prepareExport(page) {
  await getButton(page, /^Prepare (the download|it again)$/).click();
  await getButton(page, 'Download').waitFor({ timeout: BUILD_TIMEOUT_MS });
}

/** Returns the name of the ZIP that the browser downloads, and its files by path. */
export async function downloadExport(page) {
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Download').click();
  const download = await downloadEvent;
  const files = await readZip(await readFile(await download.path()));
  return { fileName: download.suggestedFilename(), files };
}
