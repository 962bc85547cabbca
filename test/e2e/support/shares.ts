import { renderScene } from '../../../dev/seed/scenes/renderScene';

/** Shares the demo scenes `sceneNames` into the app, as another app would. */
export async function sendShare(page, { sceneNames = [], ...share }) {
  const uris = new Map();
  for (const name of new Set(sceneNames)) {
    uris.set(name, `data:image/jpeg;base64,${(await renderScene(name)).toString('base64')}`);
  }
  const images = sceneNames.map((name) => ({ uri: uris.get(name) }));
  await page.evaluate((payload) => window.sendShare(payload), { ...share, images });
}
