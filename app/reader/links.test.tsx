import { createStory } from '@inkfold/core/issue/createIssueContent';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';

import { createTestServices } from '@/test/fakes/createTestServices';
import { putCircle, putUser } from '@/test/support/appData';
import { putIssue } from '@/test/support/issueData';
import { pressControl, renderApp } from '@/test/support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

async function openStory(body) {
  const services = createTestServices();
  const lead = createStory({ id: 'post', authorName: 'Ben', headline: 'Subs are due', body });
  putUser(services);
  putCircle(services, { latestIssue: putIssue(services, {}, { lead }) });
  await renderApp(services);
  await pressControl('Read now');
  const layout = { width: 390, height: 680 };
  fireEvent(await screen.findByTestId('page-area'), 'layout', { nativeEvent: { layout } });
}

/** A link has one region on each of its lines. */
async function pressLink(name) {
  const [link] = await screen.findAllByRole('link', { name });
  await act(async () => fireEvent.press(link));
}

describe('a link in the reader', () => {
  it('opens its address', async () => {
    await openStory('See https://example.org/subs');

    await pressLink('example.org/subs');

    expect(openURL).toHaveBeenCalledWith('https://example.org/subs');
  });

  it('is copied when no app can open it', async () => {
    openURL.mockRejectedValueOnce(new Error('No activity found'));
    await openStory('Write to ben@example.org');

    await pressLink('ben@example.org');

    expect(await screen.findByText(/so it has been copied/)).toBeOnTheScreen();
    expect(setStringAsync).toHaveBeenCalledWith('ben@example.org');
  });
});
