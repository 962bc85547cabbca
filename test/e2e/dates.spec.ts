import { addDays, getLocalTime } from '@inkfold/core/time/zonedTime';

import { readContent, writeEvent } from '../support/publication';
import { getButton, getText, publishIssue } from './support/actions';
import { expect, test } from './support/fixtures';
import { createCircleWithStories, listCircleDocuments, openDates } from './support/participation';

const EDITH = { kind: 'birthday', title: 'Aunt Edith', date: '1938-07-04' };

/** An issue that a test publishes now covers at least the next two days. */
function getTomorrow() {
  return addDays(getLocalTime(Date.now(), 'Europe/Berlin').date, 1);
}

async function pickDate(page, date) {
  await getButton(page, /^Date( of birth)?,/).click();
  await page.getByTestId('date-time-picker').fill(date);
  await getButton(page, 'Done').click();
}

test('a member adds a birthday', async ({ openApp, backend }) => {
  const { circleId, memberId } = await createCircleWithStories(backend, []);
  const page = await openApp(memberId);
  await openDates(page);

  await getButton(page, 'Add a date').click();
  await page.getByRole('textbox', { name: 'Whose birthday?' }).fill('Aunt Edith');
  await pickDate(page, '1938-07-04');
  await getButton(page, 'Save').click();

  await expect.poll(() => listCircleDocuments(backend, 'events', circleId)).toMatchObject([EDITH]);
});

test("an editor's correction of a member's date reaches the member and the paper", async ({
  openApp,
  backend,
}) => {
  const { circleId, editorId, memberId } = await createCircleWithStories(backend, []);
  await writeEvent(backend, { circleId, createdBy: memberId, ...EDITH });
  const [memberPage, editorPage] = [await openApp(memberId), await openApp(editorId)];
  await openDates(memberPage);
  await openDates(editorPage);

  await getButton(editorPage, 'Edit Aunt Edith').click();
  await editorPage.getByRole('textbox', { name: 'Whose birthday?' }).fill('Great-aunt Edith');
  await pickDate(editorPage, `1940${getTomorrow().slice(4)}`);
  await getButton(editorPage, 'Save').click();
  await getText(memberPage, 'Great-aunt Edith').waitFor();
  const content = await readContent(backend, await publishIssue(backend, circleId));

  expect(content.calendar).toMatchObject([{ title: 'Great-aunt Edith', date: getTomorrow() }]);
  await expect(getText(memberPage, 'Printed in No. 1')).toBeVisible();
});

for (const role of ['member', 'editor']) {
  test(`the ${role} deletes a member's printed event from its issue`, async ({
    openApp,
    backend,
  }) => {
    const { circleId, editorId, memberId } = await createCircleWithStories(backend, []);
    const event = { kind: 'event', title: 'Fair', date: getTomorrow() };
    await writeEvent(backend, { circleId, createdBy: memberId, ...event });
    const issueId = await publishIssue(backend, circleId);
    const page = await openApp(role === 'member' ? memberId : editorId);
    await openDates(page);
    await getText(page, 'Printed in No. 1').waitFor();

    await getButton(page, 'Edit Fair').click();
    await getButton(page, 'Delete date').click();
    await getButton(page, 'Delete').click();

    await expect(async () => {
      expect((await readContent(backend, issueId)).calendar).toEqual([]);
    }).toPass();
  });
}
