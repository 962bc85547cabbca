import { getInitialProduct, getPlanOffer } from './getPlanOffer';

function createContext(circleFields, purchaseFields) {
  const circle = { id: 'home', planTier: 'free', isSpecialEdition: false, memberCount: 4 };
  const purchase = { circleId: 'home', product: 'plusMonthly', status: 'active', store: 'google' };
  return {
    circle: { ...circle, ...circleFields },
    purchases: purchaseFields ? [{ ...purchase, ...purchaseFields }] : [],
    store: 'google',
  };
}

describe('getPlanOffer', () => {
  it.each([
    ['buy', 'plusMonthly', 'free', null],
    ['covered', 'plusYearly', 'plus', null],
    ['covered', 'plusYearly', 'club', null],
    ['buy', 'clubMonthly', 'plus', null],
    ['current', 'plusMonthly', 'plus', {}],
    ['current', 'plusMonthly', 'plus', { status: 'gracePeriod' }],
    ['change', 'clubYearly', 'plus', {}],
    ['otherStore', 'clubYearly', 'plus', { store: 'apple' }],
    ['pending', 'plusMonthly', 'free', { status: 'pending' }],
    ['buy', 'plusMonthly', 'free', { status: 'expired' }],
    ['assign', 'plusMonthly', 'free', { circleId: 'other' }],
    ['assign', 'plusMonthly', 'free', { circleId: null }],
    ['covered', 'plusMonthly', 'plus', { circleId: 'other' }],
  ])('is %s for %s with planTier %s and own purchase %j', (kind, product, planTier, purchase) => {
    expect(getPlanOffer(createContext({ planTier }, purchase), product).kind).toBe(kind);
  });

  it.each([
    ['buy', 'free', null],
    ['covered', 'special', null],
    ['buy', 'free', { circleId: null }],
    ['buy', 'free', { product: 'special', circleId: 'other' }],
    ['assign', 'free', { product: 'special', circleId: null }],
  ])('is %s for an edition with planTier %s and own purchase %j', (kind, planTier, purchase) => {
    const context = createContext({ planTier, isSpecialEdition: true }, purchase);

    expect(getPlanOffer(context, 'special').kind).toBe(kind);
  });
});

describe("getPlanOffer beside another member's subscription", () => {
  it.each([
    ['buy', 'plusMonthly', 'plus', 'free'],
    ['buy', 'plusMonthly', 'club', 'free'],
    ['buy', 'clubMonthly', 'club', 'plus'],
    ['covered', 'plusMonthly', 'club', 'plus'],
  ])('is %s for %s if %s renews as %s', (kind, product, tier, renewalTier) => {
    const subscriptions = [{ tier, renewalTier, expiresAt: 1000 }];

    expect(getPlanOffer(createContext({ planTier: tier, subscriptions }), product).kind).toBe(kind);
  });
});

describe('getInitialProduct', () => {
  it.each([
    ['plusMonthly', {}, null],
    ['clubMonthly', { memberCount: 50 }, null],
    ['clubMonthly', { planTier: 'club' }, null],
    ['clubYearly', {}, { product: 'clubYearly' }],
    ['special', { isSpecialEdition: true }, {}],
  ])('is %s for circle %j and own purchase %j', (product, circle, purchase) => {
    expect(getInitialProduct(createContext(circle, purchase))).toBe(product);
  });
});
