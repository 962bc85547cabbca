import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';
import { simpleParser } from 'mailparser';

import { getDevServerOrigin } from '../../../dev/environment';
import { getButton, openTab } from './actions';

/** Returns the parsed mails that the local SMTP server has accepted for `email`, oldest first. */
export async function listMails(email) {
  const entries = await (await fetch(`${getDevServerOrigin()}/mails`)).json();
  return Promise.all(
    entries
      .filter(({ address }) => address === email)
      .map(async ({ directory }) => simpleParser(await readFile(`${directory}/mail.eml`))),
  );
}

/** Waits for the mail to `email` at `index`, and returns it. */
export async function waitForMail(email, index) {
  await expect
    .poll(async () => (await listMails(email)).length, { timeout: 60_000 })
    .toBeGreaterThan(index);
  return (await listMails(email))[index];
}

export async function openEmailReaders(page) {
  await openTab(page, 'Newsroom');
  await getButton(page, 'Paper settings').click();
  await getButton(page, /^Readers by email/).click();
}
