import { getButton, openTab } from './actions';

/** Opens Plans for the selected circle. */
export async function openPlans(page) {
  await openTab(page, 'Settings');
  await getButton(page, /^Plans/).click();
}

export async function openYearbook(page) {
  await openTab(page, 'Archive');
  await getButton(page, 'Yearbook').click();
}

export async function openEditionSetup(page) {
  await getButton(page, 'Add a paper').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Make a special edition/ })
    .click();
}

export async function chooseEditionDate(page, date) {
  await getButton(page, /^Publication day/).click();
  await page.getByTestId('date-time-picker').fill(date);
  await getButton(page, 'Done').click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

export async function chooseCoverPhoto(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add cover photo').click();
  await (await fileChooser).setFiles({ name: 'cover.jpg', mimeType: 'image/jpeg', buffer });
  await getButton(page, 'Change photo').waitFor();
}
