import { renderScene } from '../../../dev/seed/scenes/renderScene';
import { getButton } from './actions';

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Opens the composer from the tab bar, once the circle has loaded. */
export async function openComposer(page, circleName = 'Home Times') {
  await page.getByText(circleName).first().waitFor();
  await getButton(page, 'Write').click();
  await getField(page, 'Headline').waitFor();
}

export async function chooseFiles(page, files) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add photo').click();
  await (await chooser).setFiles(files);
}

export async function addScenes(page, sceneNames) {
  const files = sceneNames.map(async (name) => ({
    name: `${name}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await renderScene(name),
  }));
  await chooseFiles(page, await Promise.all(files));
  await getButton(page, new RegExp(`^Photo ${sceneNames.length},`)).waitFor();
}

export async function selectKind(page, name) {
  await getButton(page, /^Kind of post/).click();
  await page.getByRole('radio', { name: new RegExp(`^${name}`) }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Answers the confirmation sheet `title` with its button `name`. */
export function confirmAction(page, title, name) {
  return page
    .getByRole('dialog', { name: title })
    .getByRole('button', { name, exact: true })
    .click();
}
