import { createTestServices } from '@/test/fakes/createTestServices';
import { beginCartoon } from '@/test/support/unsentWork';

import { countUnsentWork } from './countUnsentWork';
import { loadSession } from './Session';

it('counts an unsubmitted cartoon', async () => {
  const services = createTestServices();
  await beginCartoon(await loadSession(services, 'anna'));
  const session = await loadSession(services, 'anna');

  expect(countUnsentWork(session)).toBe(1);
});

it('counts the fields of one form once', async () => {
  const services = createTestServices();
  const session = await loadSession(services, 'anna');
  session.unsentTexts.setState({
    'home/event/new/title': 'Theo',
    'home/event/new/kind': 'birthday',
  });

  expect(countUnsentWork(session)).toBe(1);
});
