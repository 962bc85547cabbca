import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { listPosts, openComposer, selectKind } from '@/test/support/composer';
import { pickDate } from '@/test/support/datePicker';
import { pressControl, typeText } from '@/test/support/renderApp';

describe('an Event post dated before its issue', () => {
  const WARNING = /after this event\. It is too late to announce it/;

  async function writeEvent(date) {
    await openComposer();
    await selectKind('Event');
    await typeText('Headline', 'Picnic');
    await pickDate(date);
  }

  it('has a warning in the composer', async () => {
    await writeEvent('2027-01-08');

    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });

  it('keeps the warning after its submission', async () => {
    await writeEvent('2027-01-08');

    await pressControl('Submit');

    await screen.findByText(/^Your post will be in No\. 1/);
    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });
});

describe('serious news', () => {
  const NEWS = 'Grandpa died on Tuesday. The funeral is on Friday.';

  it('keeps the kind of a post whose author ignores the suggestion', async () => {
    const services = await openComposer();
    await typeText('Text', NEWS);

    await pressControl('Submit');

    await screen.findByText('Thank you for your words');
    expect(listPosts(services)).toMatchObject([{ kind: 'story' }]);
  });

  it('says that nobody sees the news before the publication', async () => {
    await openComposer();
    await typeText('Text', NEWS);

    await pressControl('Submit');

    expect(
      await screen.findByText(/^Nobody sees them until No\. 1 comes out on Sunday/),
    ).toBeOnTheScreen();
  });

  it('sets the kind when the author accepts the suggestion', async () => {
    await openComposer();
    await typeText('Text', NEWS);

    await pressControl(/Give it a quiet frame$/);

    expect(
      screen.getByRole('button', { name: 'Kind of post: In memory or serious news' }),
    ).toBeOnTheScreen();
  });

  it('suggests nothing for an everyday post', async () => {
    await openComposer();

    await typeText('Text', 'My phone died on the train.');

    expect(screen.queryByRole('button', { name: /Give it a quiet frame$/ })).toBeNull();
  });

  it('confirms the kind serious without a success haptic', async () => {
    const notify = jest.spyOn(Haptics, 'notificationAsync').mockClear();
    await openComposer();
    await selectKind('In memory');
    await typeText('Text', 'We will miss him.');

    await pressControl('Submit');

    await screen.findByText('Thank you for your words');
    expect(notify).not.toHaveBeenCalled();
  });
});
