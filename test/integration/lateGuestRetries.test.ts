import { regenerateInviteContract } from '@inkfold/core/contracts/invites';

import { createGuestToken, sendGuestForm } from '../support/browserGuests';
import { getInviteCode } from '../support/circles';
import { createTestBackend } from '../support/createTestBackend';
import { createTestImage } from '../support/photos';
import { readCircle } from '../support/publication';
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

async function moveClockToCutoff() {
  backend.now = (await readCircle(backend, circleId)).openIssue.publishAt;
}

it('confirms a retry at the cutoff if the first request was saved', async () => {
  const fields = { token: createGuestToken(), photos: [await createTestImage().jpeg().toBuffer()] };
  await sendWish(fields);
  await moveClockToCutoff();

  expect(await sendWish(fields)).toEqual({ privatePath: `/guest/${fields.token}` });
});

it('confirms a retry with a replaced code if the first request was saved', async () => {
  const token = createGuestToken();
  await sendWish({ token });
  await backend.call(regenerateInviteContract, edition.editorId, { circleId });

  expect(await sendWish({ token })).toEqual({ privatePath: `/guest/${token}` });
});

it('refuses a retry at the cutoff whose text differs from the saved one', async () => {
  const token = createGuestToken();
  await sendWish({ token });
  await moveClockToCutoff();

  expect(await sendWish({ token, body: 'Changed.' })).toMatchObject({ error: 'issueClosed' });
});
