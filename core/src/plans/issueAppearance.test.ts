import { DAY_MS } from '../time/durations';
import { getIssueAppearance } from './issueAppearance';

const CIRCLE = { style: 'classic', planTier: 'free', isSpecialEdition: false };
const ISSUE = { style: 'sport', publishAt: 0 };

it.each([
  { circleStyle: 'magazine', expected: 'sport' },
  { circleStyle: 'largePrint', expected: 'largePrint' },
])('shows a sport issue as $expected in a $circleStyle circle', ({ circleStyle, expected }) => {
  expect(getIssueAppearance({ ...CIRCLE, style: circleStyle }, ISSUE, 0).style).toBe(expected);
});

it.each([
  { planTier: 'plus', dayCount: 400, expected: 'all' },
  { planTier: 'free', dayCount: 90, expected: 'recent' },
  { planTier: 'free', dayCount: 91, expected: 'none' },
])(
  'returns photoScope $expected for planTier $planTier after $dayCount days',
  ({ planTier, dayCount, expected }) => {
    expect(getIssueAppearance({ ...CIRCLE, planTier }, ISSUE, dayCount * DAY_MS).photoScope).toBe(
      expected,
    );
  },
);
