import { createStory } from '@inkfold/core/issue/createIssueContent';
import { act, screen } from '@testing-library/react-native';

import { loadIssueSession, openIssue, putIssue } from '@/test/support/issueData';
import {
  createWeeklyServices,
  listStoredDocuments,
  putOpenIssue,
} from '@/test/support/participationData';
import { pressControl, renderApp, typeText } from '@/test/support/renderApp';

async function openNewsroom(services) {
  const app = await renderApp(services);
  await pressControl('Newsroom', 'tab');
  return app;
}

function putEvent(services, fields) {
  services.database.putDocument('events/event', {
    circleId: 'home',
    createdBy: 'anna',
    kind: 'birthday',
    title: 'Theo',
    date: '2020-07-04',
    updatedAt: 0,
    ...fields,
  });
}

describe('the Newsroom cards', () => {
  it('append a late transcription to what was typed meanwhile', async () => {
    const services = createWeeklyServices();
    let resolveText;
    const transcribe = () => new Promise((resolve) => (resolveText = resolve));
    services.dictation.startRecording.mockResolvedValue({
      status: 'recording',
      recording: { transcribe },
    });
    await openNewsroom(services);
    await pressControl('Dictate');
    await pressControl('Finish');

    await typeText('Your answer', 'A vet.');
    await act(async () => resolveText('Or a pilot.'));

    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('A vet. Or a pilot.');
  });

  it('keep an unsent answer reachable after the membership ends', async () => {
    const services = createWeeklyServices();
    await openNewsroom(services);
    await typeText('Your answer', 'A vet');

    await act(() => services.database.deleteDocument('memberships/home_anna'));

    expect(await screen.findByText('Your unsent text')).toBeOnTheScreen();
    expect(screen.getByText('A vet')).toBeOnTheScreen();
  });

  it('show the headline that a waiting letter answers', async () => {
    const services = createWeeklyServices();
    putIssue(
      services,
      { id: 'older' },
      { lead: createStory({ id: 'plums', headline: 'Plum Glut' }) },
    );
    await openIssue(await loadIssueSession(services), 'older');
    services.database.putDocument('reactions/letter', {
      circleId: 'home',
      postId: 'plums',
      userId: 'anna',
      kind: 'letter',
      text: 'Save me a jar.',
      issueId: null,
      createdAt: 0,
      updatedAt: 0,
    });

    await openNewsroom(services);

    expect(await screen.findByText('On “Plum Glut”')).toBeOnTheScreen();
  });

  it('store a normalized answer', async () => {
    const services = createWeeklyServices();
    await openNewsroom(services);

    await typeText('Your answer', '  A  vet \r\n');
    await pressControl('Send answer');

    expect(services.database.documents.get('answers/question_anna').text).toBe('A vet');
  });

  it.each([
    ['the cutoff passes', { claimedAt: 1 }],
    ['the question is replaced', { questionId: 'other' }],
  ])('keep an unsent answer when %s', async (_title, issueFields) => {
    const services = createWeeklyServices();
    await openNewsroom(services);
    await typeText('Your answer', 'A vet');

    await act(async () => putOpenIssue(services, issueFields));

    expect(screen.getByText('Your unsent answer')).toBeOnTheScreen();
    expect(screen.getByText('A vet')).toBeOnTheScreen();
  });

  it('replace the first vote with the second', async () => {
    const services = createWeeklyServices();
    await openNewsroom(services);

    await pressControl('Coast', 'radio');
    await pressControl('Hills', 'radio');

    expect(listStoredDocuments(services, 'votes')).toMatchObject([{ optionIndex: 1 }]);
  });

  it('accept no vote after the cutoff', async () => {
    const services = createWeeklyServices();
    putOpenIssue(services, { publishAt: 0 });
    await openNewsroom(services);

    await pressControl('Coast', 'radio');

    expect(listStoredDocuments(services, 'votes')).toEqual([]);
  });

  it.each([
    ['club', 'board'],
    ['company', 'boss'],
  ])('address a question in a %s to the %s', async (kind, audience) => {
    const services = createWeeklyServices({ kind });
    await openNewsroom(services);

    await typeText('Your question', 'When?');
    await pressControl('Send question');

    expect(listStoredDocuments(services, 'questions').at(-1)).toMatchObject({ audience });
  });
});

describe('Events', () => {
  async function openEvents(services) {
    await openNewsroom(services);
    await pressControl(/^Birthdays and dates/);
  }

  it('asks for a missing date', async () => {
    await openEvents(createWeeklyServices());
    await pressControl('Add a date');
    await typeText('Whose birthday?', 'Theo');

    await pressControl('Save');

    expect(screen.getByText('Please choose a date.')).toBeOnTheScreen();
  });

  it('keeps the typed name after the sheet is closed', async () => {
    await openEvents(createWeeklyServices());
    await pressControl('Add a date');
    await typeText('Whose birthday?', 'Theo');

    await pressControl('Close');
    await pressControl('Add a date');

    expect(screen.getByLabelText('Whose birthday?')).toHaveDisplayValue('Theo');
  });

  it('saves an edit to the same document', async () => {
    const services = createWeeklyServices();
    putEvent(services);
    await openEvents(services);

    await pressControl('Edit Theo');
    await typeText('Whose birthday?', 'Theodor');
    await pressControl('Save');

    expect(listStoredDocuments(services, 'events')).toMatchObject([
      { title: 'Theodor', date: '2020-07-04' },
    ]);
  });

  it('offers a member no action on the event of another', async () => {
    const services = createWeeklyServices({ role: 'member' });
    putEvent(services, { createdBy: 'ben' });

    await openEvents(services);

    expect(screen.getByText('Theo')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Theo/ })).toBeNull();
  });
});

describe('WeeklySetup', () => {
  async function openSetup(services) {
    await openNewsroom(services);
    await pressControl(/^Question and poll/);
  }

  it('keeps the question when there is no connection', async () => {
    const services = createWeeklyServices();
    await openSetup(services);
    await typeText('Ask your own question', 'Best meal?');
    await act(async () => services.connectivity.setOnline(false));

    await pressControl('Use this question');

    expect(screen.getByText(/^This needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Ask your own question')).toHaveDisplayValue('Best meal?');
  });

  it('starts a poll with an added option', async () => {
    const services = createWeeklyServices();
    putOpenIssue(services, { pollId: null });
    services.backend.handlers.setPoll = jest.fn(() => ({ pollId: 'new' }));
    await openSetup(services);
    await typeText('Poll question', 'Tea?');
    await pressControl('Add an option');
    for (const [index, option] of ['Yes', 'No', 'Later'].entries()) {
      await typeText(`Option ${index + 1}`, option);
    }

    await pressControl('Start the poll');

    expect(services.backend.handlers.setPoll).toHaveBeenCalledWith({
      circleId: 'home',
      poll: { question: 'Tea?', options: ['Yes', 'No', 'Later'] },
    });
  });
});
