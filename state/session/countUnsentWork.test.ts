import { getOwnMembershipsSource } from '@/services/queries/circleSources';
import { createTestServices } from '@/test/fakes/createTestServices';
import { putCircle } from '@/test/support/appData';

import { CartoonDraft } from '../cartoon/CartoonDraft';
import { countUnsentWork } from './countUnsentWork';
import { loadSession } from './Session';

it('counts an unsubmitted cartoon', async () => {
  const services = createTestServices();
  putCircle(services);
  const session = await loadSession(services, 'anna');
  session.snapshots.watch(getOwnMembershipsSource('anna'));
  await (await CartoonDraft.load(services, 'anna', 'home')).addPanel('file:///sheep.jpg');

  expect(await countUnsentWork(services, session)).toBe(1);
});

it('counts the fields of one form once', async () => {
  const services = createTestServices();
  const session = await loadSession(services, 'anna');
  session.unsentTexts.setState({
    'home/event/new/title': 'Theo',
    'home/event/new/kind': 'birthday',
  });

  expect(await countUnsentWork(services, session)).toBe(1);
});
