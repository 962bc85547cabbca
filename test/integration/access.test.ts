import { requireEditor, requireMember } from '../../functions/src/shared/access';
import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestMember, createTestUser } from '../support/documents';

it('rejects requireMember for a user without a membership', async () => {
  const backend = await createTestBackend();
  const { circleId } = await createTestCircle(backend);
  const outsiderId = await createTestUser(backend);

  await expect(requireMember(backend.services.db, circleId, outsiderId)).rejects.toMatchObject({
    code: 'notMember',
  });
});

it('accepts requireEditor for the role coEditor', async () => {
  const backend = await createTestBackend();
  const { circleId } = await createTestCircle(backend);
  const userId = await createTestMember(backend, circleId, { role: 'coEditor' });

  const { membership } = await requireEditor(backend.services.db, circleId, userId);

  expect(membership.role).toBe('coEditor');
});
