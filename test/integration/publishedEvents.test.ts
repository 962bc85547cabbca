import { chunk } from 'es-toolkit';

import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle } from '../support/documents';
import { publishOpenIssue, writeEvent } from '../support/publication';

it('publishes with 4,000 of 4,001 yearly events whose ids have the maximum length', async () => {
  const backend = await createTestBackend();
  const { firestore } = backend.services;
  const { circleId } = await createTestCircle(backend);
  const event = {
    circleId,
    kind: 'birthday',
    date: '2020-01-12',
  };
  const eventIds = Array.from({ length: 4001 }, (_, index) => String(index).padStart(200, 'a'));
  for (const ids of chunk(eventIds, 500)) {
    const batch = firestore.batch();
    for (const id of ids)
      batch.set(firestore.doc(`events/${id}`), {
        ...event,
        createdBy: `member${id.at(-1)}`,
        title: `Mia ${id.slice(-4)}`,
        updatedAt: new Date(backend.now),
      });
    await batch.commit();
  }

  const content = await publishOpenIssue(backend, circleId);

  expect(content.calendar).toHaveLength(4000);
});

it("counts down to a member's holiday that is months ahead", async () => {
  const backend = await createTestBackend();
  const { circleId, editorId } = await createTestCircle(backend, { countries: [] });
  await writeEvent(backend, {
    circleId,
    createdBy: editorId,
    kind: 'holiday',
    title: 'Summer break',
    date: '2027-07-01',
  });

  const content = await publishOpenIssue(backend, circleId);

  expect(content.holiday).toMatchObject({ name: 'Summer break', dayCount: 172 });
});
