import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/test/fakes/createTestServices';
import { putCircle, putUser } from '@/test/support/appData';
import { createLatestIssue } from '@/test/support/latestIssue';
import { renderScreen } from '@/test/support/renderScreen';

import { PlansScreen } from '../plans/PlansScreen';
import { DeleteAccountScreen } from '../settings/DeleteAccountScreen';

const PLUS = { tier: 'plus', expiresAt: Date.parse('2099-03-01T12:00:00Z') };
const ENDING_PLAN = { planTier: 'plus', subscriptions: [{ ...PLUS, renewalTier: 'free' }] };
const RENEWING_PLAN = { planTier: 'plus', subscriptions: [{ ...PLUS, renewalTier: 'plus' }] };

async function listOffers(Screen, circleFields) {
  const services = createTestServices();
  putUser(services);
  putCircle(services, { latestIssue: createLatestIssue(), ...circleFields });
  await renderScreen(services, Screen, { circleId: 'home' });
  await screen.findByText(/^(What everyone gets|What is deleted)$/);
  return screen.queryAllByText(/^Download /).map(({ props }) => props.children);
}

it.each([
  ['an editor on the free plan', {}, ['Download the whole paper']],
  ['a member on the free plan', { role: 'member' }, ['Download my data']],
  ['an editor whose plan ends', ENDING_PLAN, ['Download the whole paper']],
  ['an editor whose plan renews', RENEWING_PLAN, []],
  ['an editor before the first issue', { latestIssue: null }, []],
])('offers %s a download in Plans only if photos expire', async (_user, fields, expectedOffers) => {
  expect(await listOffers(PlansScreen, fields)).toEqual(expectedOffers);
});

it.each([
  ['editor', ['Download my data', 'Download the whole paper']],
  ['member', ['Download my data']],
])('before account deletion, offers the role %s %j', async (role, expectedOffers) => {
  expect(await listOffers(DeleteAccountScreen, { role })).toEqual(expectedOffers);
});
