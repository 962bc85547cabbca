import { arePhotosExpired, getEntitlements, isStyleAllowed } from './entitlements';

const DAY_MS = 86_400_000;

it.each([
  ['free', false, 15],
  ['plus', false, 50],
  ['club', false, 500],
  ['free', true, 20],
  ['special', true, 100],
])(
  'gives planTier %s with isSpecialEdition %s a memberLimit of %i',
  (planTier, isSpecialEdition, expectedLimit) => {
    expect(getEntitlements({ planTier, isSpecialEdition }).memberLimit).toBe(expectedLimit);
  },
);

it.each([
  ['free', 'family', 'largePrint', true],
  ['free', 'family', 'sport', false],
  ['free', 'club', 'sport', true],
  ['free', 'company', 'business', true],
  ['free', 'company', 'magazine', false],
  ['plus', 'family', 'magazine', true],
])(
  'isStyleAllowed for planTier %s, kind %s and style %s is %s',
  (planTier, kind, style, expected) => {
    expect(isStyleAllowed({ planTier, kind, isSpecialEdition: false }, style)).toBe(expected);
  },
);

it.each([
  ['free', 90, false],
  ['free', 91, true],
  ['plus', 9000, false],
])('arePhotosExpired for planTier %s after %i days is %s', (planTier, dayCount, expected) => {
  expect(arePhotosExpired({ planTier, isSpecialEdition: false }, 0, dayCount * DAY_MS)).toBe(
    expected,
  );
});
