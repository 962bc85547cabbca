import { setBrowserPostExcludedContract } from '@inkfold/core/contracts/browserPosts';

import { getPageUrl, listBrowserPosts, sendGuestForm } from '../support/browserGuests';
import { getInviteCode } from '../support/circles';
import { createTestBackend } from '../support/createTestBackend';
import { servePages } from '../support/servePages';
import { createTestEdition } from '../support/specialEditions';

let backend, server, edition, circleId, code;
beforeEach(async () => {
  backend = await createTestBackend();
  server = await servePages(backend);
  edition = await createTestEdition(backend);
  ({ circleId } = edition);
  code = await getInviteCode(backend, edition);
});
afterEach(() => new Promise((resolve) => server.close(resolve)));

const sendWish = (fields) => sendGuestForm(backend, `/join/${code}`, fields);
const readPage = async (path) => (await fetch(getPageUrl(backend, path))).text();

it('names the deadline for changes', async () => {
  const { privatePath } = await sendWish();

  expect(await readPage(privatePath)).toContain('You can make changes until');
});

it('tells an excluded guest that a change does not include the post again', async () => {
  const { privatePath } = await sendWish();
  const [{ id: postId }] = await listBrowserPosts(backend, edition);
  const request = { circleId, postId, isExcluded: true };
  await backend.call(setBrowserPostExcludedContract, edition.editorId, request);

  expect(await readPage(privatePath)).toContain('Only they can put it back');
});

it('shows the text with at most one blank line in a row, as it is printed', async () => {
  const { privatePath } = await sendWish({ body: 'Dear Ruth,\n\n\n\nall the best.' });

  expect(await readPage(privatePath)).toContain('Dear Ruth,\n\nall the best.');
});
