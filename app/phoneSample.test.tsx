import { screen } from '@testing-library/react-native';

import { createSampleServices } from '@/test/support/phoneSample';
import { pressControl, renderApp } from '@/test/support/renderApp';

it.each([
  ['a submitted draft with photos', 'Ice in the Harbour'],
  ['an unfinished draft', 'Ship’s Biscuit'],
  ['a waiting outbox entry', 'May we paint the shed?'],
  ['a rejected outbox entry', 'A rowing boat called Ida.'],
])('shows %s of version 1 in the Newsroom', async (_name, expectedText) => {
  const services = createSampleServices();
  // The sample holds an invitation, which would open Join.
  services.storage.entries.delete('device');
  await renderApp(services);

  await pressControl('Newsroom', 'tab');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
