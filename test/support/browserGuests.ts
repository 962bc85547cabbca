import { randomBytes } from 'node:crypto';

import { listBrowserPostsContract } from '@inkfold/core/contracts/browserPosts';

export function createGuestToken() {
  return randomBytes(16).toString('hex');
}

export function getPageUrl(backend, path) {
  return backend.services.getLinkSettings().origin + path;
}

export function createGuestForm({ photos = [], keptPhotoKeys = [], ...overrides } = {}) {
  const fields = {
    token: createGuestToken(),
    displayName: 'Henrik',
    kind: 'wish',
    body: 'Many happy returns.',
    ...overrides,
  };
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  for (const key of keptPhotoKeys) form.append('keptPhotoKeys', key);
  for (const bytes of photos) form.append('photos', new Blob([bytes]));
  return form;
}

/** Posts the guest form to `path` as the page's script does, and returns the JSON response. */
export async function sendGuestForm(backend, path, fields) {
  const response = await fetch(getPageUrl(backend, path), {
    method: 'POST',
    headers: { Accept: 'application/json' },
    body: createGuestForm(fields),
  });
  return response.json();
}

export async function listBrowserPosts(backend, { circleId, editorId }) {
  return (await backend.call(listBrowserPostsContract, editorId, { circleId })).posts;
}
