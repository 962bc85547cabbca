import { updateCircleContract } from '@inkfold/core/contracts/circles';
import { updateSpecialEditionContract } from '@inkfold/core/contracts/specialEditions';

import { readFields } from '../support/circles';
import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle } from '../support/documents';
import { createTestEdition } from '../support/specialEditions';

const PAID_FIELDS = { planTier: 'club', memberLimit: 500 };

let backend;
beforeEach(async () => {
  backend = await createTestBackend();
});

it('ignores plan fields in updateCircle', async () => {
  const { circleId, editorId } = await createTestCircle(backend);

  await backend.call(updateCircleContract, editorId, { circleId, name: 'New', ...PAID_FIELDS });

  expect(await readFields(backend, `circles/${circleId}`)).toMatchObject({
    name: 'New',
    planTier: 'free',
    memberLimit: 15,
  });
});

it('rejects the free style of another kind that is sent with that kind', async () => {
  const { circleId, editorId } = await createTestCircle(backend);

  await expect(
    backend.call(updateCircleContract, editorId, { circleId, kind: 'club', style: 'sport' }),
  ).rejects.toMatchObject({ code: 'planRequired' });
});

it('ignores plan fields in createSpecialEdition', async () => {
  const { circleId } = await createTestEdition(backend, PAID_FIELDS);

  expect(await readFields(backend, `circles/${circleId}`)).toMatchObject({
    planTier: 'free',
    memberLimit: 20,
  });
});

it('ignores plan fields in updateSpecialEdition', async () => {
  const { circleId, editorId } = await createTestEdition(backend);

  await backend.call(updateSpecialEditionContract, editorId, {
    circleId,
    name: 'New',
    ...PAID_FIELDS,
  });

  expect(await readFields(backend, `circles/${circleId}`)).toMatchObject({
    name: 'New',
    planTier: 'free',
    memberLimit: 20,
  });
});
