import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Banner } from './Banner';

it.each([
  ['danger', [['Saving failed.']]],
  ['neutral', []],
])('with tone %s makes the announcements %j', (tone, expectedCalls) => {
  AccessibilityInfo.announceForAccessibility.mockClear();

  render(<Banner tone={tone} message="Saving failed." />);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(expectedCalls);
});
