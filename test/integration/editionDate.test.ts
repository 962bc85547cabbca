import { updateSpecialEditionContract } from '@inkfold/core/contracts/specialEditions';

import { createTestBackend } from '../support/createTestBackend';
import { createTestMember } from '../support/documents';
import { readCircle } from '../support/publication';
import { createTestEdition } from '../support/specialEditions';

let backend, circleId, editorId, guestId;

beforeEach(async () => {
  backend = await createTestBackend();
  ({ circleId, editorId } = await createTestEdition(backend, { editionDate: '2027-01-20' }));
  guestId = await createTestMember(backend, circleId, { role: 'guest' });
});

function updateEdition(fields) {
  return backend.call(updateSpecialEditionContract, editorId, { circleId, ...fields });
}

it('pushes a new editionDate to the guests', async () => {
  await updateEdition({ editionDate: '2027-01-10' });

  expect(backend.services.pushService.sentPushes).toMatchObject([
    { userIds: [guestId], body: expect.stringContaining('10 January 2027') },
  ]);
});

it('sends no push when the publication time stays', async () => {
  await updateEdition({ editionDate: '2027-01-20', dedication: 'For you' });

  expect(backend.services.pushService.sentPushes).toEqual([]);
});

it('keeps the latest planned time as previousPublishAt', async () => {
  await updateEdition({ editionDate: '2027-01-10' });
  await updateEdition({ editionDate: '2027-01-12' });

  const { previousPublishAt } = await readCircle(backend, circleId);
  expect(previousPublishAt).toBe(Date.parse('2027-01-20T07:00:00Z'));
});
