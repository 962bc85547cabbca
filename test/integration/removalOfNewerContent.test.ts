import { removeItemContract } from '@inkfold/core/contracts/removal';

import { createTestBackend } from '../support/createTestBackend';
import { readData } from '../support/publication';
import { createRemovalScenario } from '../support/removalScenario';

it('rejects a removal with updateRequired and keeps an issue that has an unknown section', async () => {
  const backend = await createTestBackend();
  const { circleId, issueId, editorId } = await createRemovalScenario(backend);
  const { partIds } = await readData(backend, `issues/${issueId}`);
  const partPath = `issues/${issueId}/parts/${partIds[0]}`;
  const content = JSON.parse((await readData(backend, partPath)).json);
  const json = JSON.stringify({ ...content, unknown: ['3:1'] });
  await backend.services.firestore.doc(partPath).update({ json });

  const request = { circleId, targetType: 'post', targetId: 'markedPost' };
  const removal = backend.call(removeItemContract, editorId, request);

  await expect(removal).rejects.toMatchObject({ code: 'updateRequired' });
  expect(await readData(backend, partPath)).toMatchObject({ json });
});
