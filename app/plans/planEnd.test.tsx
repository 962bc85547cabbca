import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/test/fakes/createTestServices';
import { putCircle, putMembership, putUser } from '@/test/support/appData';
import { putPurchase } from '@/test/support/purchaseHandlers';
import { pressControl, renderApp } from '@/test/support/renderApp';
import { renderScreen } from '@/test/support/renderScreen';

import { CircleSettingsScreen } from '../circle-settings/CircleSettingsScreen';
import { PlansScreen } from './PlansScreen';

const EXPIRES_AT = Date.parse('2099-03-01T12:00:00Z');
const CANCELLED_PLUS = { tier: 'plus', renewalTier: 'free', expiresAt: EXPIRES_AT };
const RENEWING_PLUS = { ...CANCELLED_PLUS, renewalTier: 'plus' };
const EDITION = { isSpecialEdition: true, honoree: 'Ruth' };

let services;
beforeEach(() => {
  services = createTestServices();
  putUser(services);
  putCircle(services);
});

function openScreen(Screen) {
  return renderScreen(services, Screen, { circleId: 'home' });
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

describe("another member's cancelled plan", () => {
  beforeEach(() =>
    putCircle(services, { role: 'member', planTier: 'plus', subscriptions: [CANCELLED_PLUS] }),
  );

  it('has its date in Circles', async () => {
    await renderApp(services);

    await expectText('Plus ends on 1 March 2099');
  });

  it('has its consequences in the Newsroom', async () => {
    await renderApp(services);

    await pressControl(/Newsroom/, 'tab');

    await expectText(/^Photos older than 90 days will no longer be shown/);
  });

  it('has the lower limit of readers by email in Plans', async () => {
    await openScreen(PlansScreen);

    await expectText(/At most 3 readers by email will still get it\.$/);
  });

  it('can be taken over', async () => {
    await openScreen(PlansScreen);

    expect(await screen.findByRole('button', { name: /^Subscribe for/ })).toBeOnTheScreen();
  });
});

it('says that a plan has ended and that a new one brings the photos back', async () => {
  putCircle(services, { endedPlan: { tier: 'plus', endedAt: Date.parse('2026-03-01T12:00Z') } });

  await openScreen(PlansScreen);

  await expectText(/^Plus ended on 1 March 2026.*a new plan brings them all back/);
});

it('names the paper that loses a moved plan, and its photos', async () => {
  putCircle(services, { id: 'club', name: 'Club News' });
  putPurchase(services, { circleId: 'club' });
  await openScreen(PlansScreen);

  await pressControl('Use it for Home Times');

  await expectText(/^Club News loses Plus at once. Its photos older than 90 days/);
});

it('warns before a switch from Club to the Plus that another member pays', async () => {
  const club = { tier: 'club', renewalTier: 'club', expiresAt: EXPIRES_AT };
  putCircle(services, { subscriptions: [club, RENEWING_PLUS] });
  putPurchase(services, { product: 'clubMonthly' });
  await openScreen(PlansScreen);

  await pressControl(/^Plus/, 'radio');

  await expectText(/you both pay for the same thing/);
});

it('tells a subscriber in Circles that another member pays too', async () => {
  putCircle(services, { subscriptions: [RENEWING_PLUS, RENEWING_PLUS] });
  putPurchase(services);

  await renderApp(services);

  await expectText('Two of you pay for this paper');
});

it('lets a subscriber without a circle manage the subscription', async () => {
  services = createTestServices();
  putUser(services);
  putPurchase(services, { circleId: null });
  const openSettings = jest.spyOn(services.billing, 'openSubscriptionSettings').mockResolvedValue();
  await renderApp(services);
  await pressControl(/Settings/, 'tab');

  await pressControl(/^Manage or cancel/);

  expect(openSettings).toHaveBeenCalledWith('plusMonthly');
});

describe('a Keepsake that awaits approval', () => {
  beforeEach(async () => {
    putCircle(services, EDITION);
    services.billing.purchaseStatus = 'pending';
    await openScreen(PlansScreen);
    await pressControl(/^Buy once/);
    screen.unmount();
    await openScreen(PlansScreen);
  });

  it('is not offered again after a restart', async () => {
    await expectText(/waiting for approval/);

    expect(screen.queryByRole('button', { name: /^Buy once/ })).toBeNull();
  });

  it('is offered again once the buyer says that it was declined', async () => {
    await pressControl('Declined? Start again');

    expect(await screen.findByRole('button', { name: /^Buy once/ })).toBeOnTheScreen();
  });
});

describe('the confirmation', () => {
  it("of leaving mentions the user's subscription", async () => {
    putCircle(services, { role: 'member' });
    putPurchase(services);
    await openScreen(CircleSettingsScreen);

    await pressControl('Leave this paper');

    await expectText(/Your subscription doesn’t end with this/);
  });

  it('of deleting a Keepsake mentions the purchase', async () => {
    putCircle(services, { ...EDITION, planTier: 'special' });
    await openScreen(CircleSettingsScreen);

    await pressControl('Delete this paper');

    await expectText(/The purchase isn’t refunded/);
  });

  it('of deleting an opened gift names the honoree', async () => {
    putCircle(services, EDITION);
    putMembership(services, { userId: 'ruth', role: 'honoree' });
    await openScreen(CircleSettingsScreen);

    await pressControl('Delete this paper');

    await expectText(/Ruth loses it too/);
  });
});
