import { act, screen } from '@testing-library/react-native';

import { createWeeklyServices } from '@/test/support/participationData';
import { renderScreen } from '@/test/support/renderScreen';

import { NewsroomScreen } from './NewsroomScreen';

async function renderNewsroom(circleFields, progress = null) {
  const services = createWeeklyServices({ memberCount: 5, role: 'member', ...circleFields });
  services.backend.handlers.getIssueProgress = () => ({ progress });
  await renderScreen(services, NewsroomScreen);
  return services;
}

it.each([
  [1, 1, false, '1 story so far'],
  [3, 1, true, '3 stories so far'],
  [5, 3, true, '5 stories from 3 or more people so far'],
])(
  'words %d stories by %d authors (capped: %s) as "%s"',
  async (storyCount, authorCount, isAuthorCountCapped, expectedText) => {
    await renderNewsroom({}, { storyCount, authorCount, isAuthorCountCapped });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it.each(['Nudge the others', 'Would a slower rhythm suit you?'])(
  'hides "%s" from a member',
  async (text) => {
    await renderNewsroom(
      { rhythmSuggestion: 'open' },
      { storyCount: 0, authorCount: 0, isAuthorCountCapped: false },
    );
    await screen.findByText('No stories yet');

    expect(screen.queryByText(text)).toBeNull();
  },
);

it('hides the count without a connection, because it may be outdated', async () => {
  const services = await renderNewsroom(
    {},
    { storyCount: 0, authorCount: 0, isAuthorCountCapped: false },
  );
  await screen.findByText('No stories yet');

  await act(async () => services.connectivity.setOnline(false));

  expect(screen.queryByText('No stories yet')).toBeNull();
});
