import { randomUUID } from 'node:crypto';

import { createSpecialEditionContract } from '@inkfold/core/contracts/specialEditions';
import { addDays, getLocalTime } from '@inkfold/core/time/zonedTime';

import { createTestUser } from './documents';

/** Creates a free birthday edition for Ruth that publishes in ten days, and its organiser. */
export async function createTestEdition(backend, fields = {}) {
  const editorId = await createTestUser(backend);
  const today = getLocalTime(backend.services.getNow(), 'Europe/Berlin').date;
  const { circleId } = await backend.call(createSpecialEditionContract, editorId, {
    circleId: randomUUID(),
    name: 'Ruth at Eighty',
    occasion: 'birthday',
    honoree: 'Ruth',
    dedication: '',
    editionDate: addDays(today, 10),
    timeZone: 'Europe/Berlin',
    style: 'celebration',
    language: 'en',
    ...fields,
  });
  return { circleId, editorId };
}
