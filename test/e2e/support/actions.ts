import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { callDevFunction } from '../../../dev/callDevFunction';
import { getAddress } from '../../../dev/environment';
import { makeIssuesDue } from '../../../dev/makeIssuesDue';

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' });
}

/** Ignores the screens that stay mounted below the current one. */
export function getText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function createEmailAddress() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export async function readSignInCode(email) {
  const fetchCode = async () =>
    (await (await fetch(`http://${getAddress('devServer')}/codes`)).json())[email];
  await expect.poll(fetchCode).toBeDefined();
  return fetchCode();
}

/** Creates an account through the sign-in screens and the SMTP server. */
export async function signUp(page, displayName, email = createEmailAddress()) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Send me a code').click();
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(await readSignInCode(email));
  await page.getByRole('textbox', { name: 'Your name' }).fill(displayName);
  await getButton(page, 'Continue').click();
}

/** Publishes the circle's open issue through the scheduler and the task queue, and returns its id. */
export async function publishIssue(backend, circleId) {
  const { firestore } = backend.services;
  const issueId = (await firestore.doc(`circles/${circleId}`).get()).get('openIssue.id');
  await makeIssuesDue(firestore, circleId);
  await callDevFunction('runScheduler');
  await expect
    .poll(async () => (await firestore.doc(`issues/${issueId}`).get()).get('status'))
    .toBe('published');
  return issueId;
}

/** Returns the pushes that the Functions emulator has sent to `userId`. */
export async function listPushes(userId) {
  const pushes = await (await callDevFunction('listSentPushes')).json();
  return pushes.filter((push) => push.userIds.includes(userId));
}

/** Returns the details of each `recordDeviceCall(name)` since the page loaded. */
export function getDeviceCalls(page, name) {
  return page.evaluate(
    (callName) =>
      window.deviceCalls.filter((call) => call.name === callName).map((call) => call.details),
    name,
  );
}

/** Switches airplane mode. The app's own files stay reachable, so that `page.reload()` is a restart. */
export async function setOffline(page, isOffline) {
  const context = page.context();
  await context.unrouteAll({ behavior: 'ignoreErrors' });
  if (isOffline) {
    // Chromium treats a page that a route has fulfilled as public, and blocks its loopback requests.
    await context.grantPermissions(['local-network-access']);
    await context.route(`http://${getAddress('preview')}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
  }
  await context.setOffline(isOffline);
}
