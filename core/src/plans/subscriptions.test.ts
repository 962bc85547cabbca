import { getPlanEnd, isPaidTwice } from './subscriptions';

function createCircle(planTier, subscriptions) {
  return {
    id: 'home',
    planTier,
    subscriptions: subscriptions?.map(([tier, renewalTier, expiresAt = 10]) => ({
      tier,
      renewalTier,
      expiresAt,
    })),
  };
}

describe('getPlanEnd', () => {
  it.each([
    ['a free circle', 'free', []],
    ['a Keepsake', 'special', []],
    ['a circle stored without subscriptions', 'plus', undefined],
    ['a plan that renews', 'plus', [['plus', 'plus']]],
    [
      'a plan that another member has taken over',
      'plus',
      [
        ['plus', 'free'],
        ['plus', 'plus'],
      ],
    ],
  ])('is null for %s', (_title, planTier, subscriptions) => {
    expect(getPlanEnd(createCircle(planTier, subscriptions))).toBeNull();
  });

  it.each([
    ['a cancelled plan', 'plus', [['plus', 'free', 10]], 10, 'free'],
    [
      'two cancelled plans',
      'plus',
      [
        ['plus', 'free', 10],
        ['plus', 'free', 20],
      ],
      20,
      'free',
    ],
    ['a scheduled downgrade', 'club', [['club', 'plus', 10]], 10, 'plus'],
    [
      'a Club plan that a Plus plan outlasts',
      'club',
      [
        ['club', 'free', 10],
        ['plus', 'free', 20],
      ],
      10,
      'plus',
    ],
  ])('names the end of %s', (_title, planTier, subscriptions, endsAt, nextTier) => {
    expect(getPlanEnd(createCircle(planTier, subscriptions))).toEqual({ endsAt, nextTier });
  });
});

describe('isPaidTwice', () => {
  it.each([
    [false, true, [['plus', 'plus']]],
    [
      false,
      true,
      [
        ['plus', 'free'],
        ['plus', 'plus'],
      ],
    ],
    [
      false,
      false,
      [
        ['plus', 'plus'],
        ['plus', 'free'],
      ],
    ],
    [
      true,
      true,
      [
        ['plus', 'plus'],
        ['plus', 'plus'],
      ],
    ],
    [
      true,
      true,
      [
        ['club', 'club'],
        ['plus', 'plus'],
      ],
    ],
  ])('is %s for an own Plus with willRenew %s among %j', (expected, willRenew, subscriptions) => {
    const purchase = { circleId: 'home', product: 'plusMonthly', status: 'active', willRenew };

    expect(isPaidTwice(createCircle('plus', subscriptions), purchase)).toBe(expected);
  });
});
