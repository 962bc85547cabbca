import { act, screen } from '@testing-library/react-native';

import { listPosts, openComposer, selectKind } from '@/test/support/composer';
import { pressControl, typeText } from '@/test/support/renderApp';

async function openMatch() {
  const services = await openComposer({ kind: 'club' });
  await selectKind('Match');
  await typeText('Opponent', 'Oadby');
  await typeText('Our score', '3');
  return services;
}

it('submits a result without a report', async () => {
  const services = await openMatch();
  await typeText('Their score', '1');
  await pressControl('Away', 'radio');

  await pressControl('Submit');

  await screen.findByText('Hold the front page!');
  expect(listPosts(services)).toMatchObject([
    { kind: 'match', opponent: 'Oadby', venue: 'away', ownScore: '3', opponentScore: '1' },
  ]);
});

it('asks for the second score of a number', async () => {
  await openMatch();

  await pressControl('Submit');

  expect(screen.getByText('Enter the score of both sides.')).toBeOnTheScreen();
});

it('clears the venue when it is pressed again', async () => {
  await openMatch();
  await pressControl('Home', 'radio');

  await pressControl('Home', 'radio');

  expect(screen.getByRole('radio', { name: 'Home' })).not.toBeChecked();
});

it('moves the whole result into the text when a match becomes a story', async () => {
  await openMatch();
  await typeText('Their score', '1');
  await selectKind('Story');

  await pressControl('Move into the text');

  expect(screen.getByLabelText('Text')).toHaveDisplayValue('3–1 against Oadby');
  expect(screen.queryByText('Move into the text')).toBeNull();
});

describe('after a result', () => {
  async function writeAnother() {
    const services = await openMatch();
    await typeText('Their score', '1');
    await pressControl('Submit');
    await screen.findByText('Hold the front page!');
    await pressControl('Write another');
    return services;
  }

  function putFixture({ database }, title) {
    const date = new Date().toISOString().slice(0, 10);
    const fields = { circleId: 'home', createdBy: 'ben', kind: 'event', homeOrAway: 'unknown' };
    database.putDocument(`events/${title}`, { ...fields, title, date, updatedAt: Date.now() });
  }

  it('starts the next post as an empty match', async () => {
    await writeAnother();

    expect(await screen.findByLabelText('Opponent')).toHaveDisplayValue('');
  });

  it('marks only the fixture of that result', async () => {
    const services = await writeAnother();

    await act(async () => ['Oadby', 'Barrow'].forEach((title) => putFixture(services, title)));

    expect(
      await screen.findByRole('radio', { name: /^Oadby, .*Score entered$/ }),
    ).toBeOnTheScreen();
    expect(screen.getAllByRole('radio', { name: /Score entered$/ })).toHaveLength(1);
  });
});
