import { createStory } from '@inkfold/core/issue/createIssueContent';
import { act, screen, waitFor } from '@testing-library/react-native';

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

describe('a printed board question', () => {
  function createServices(answeredIds) {
    const services = createWeeklyServices({ kind: 'club' });
    putOpenIssue(services, { questionId: null });
    services.backend.handlers.listAnsweredQuestions = jest.fn(() => ({ questionIds: answeredIds }));
    services.database.putDocument('questions/lights', {
      circleId: 'home',
      audience: 'board',
      text: 'When do we get lights?',
      authorId: 'ben',
      issueId: 'latest',
      isPrinted: true,
      createdAt: Date.now(),
      updatedAt: 0,
    });
    return services;
  }

  it("stops waiting once another editor's answer is printed", async () => {
    const services = createServices([]);
    await openNewsroom(services);
    await screen.findByText('Waiting for your answer');
    services.backend.handlers.listAnsweredQuestions.mockReturnValue({ questionIds: ['lights'] });

    const circle = services.database.documents.get('circles/home');
    await act(async () =>
      services.database.putDocument('circles/home', { ...circle, contentRevision: 9 }),
    );

    await waitFor(() =>
      expect(services.backend.handlers.listAnsweredQuestions).toHaveReturnedTimes(2),
    );
    await waitFor(() => expect(screen.queryByText('Waiting for your answer')).toBeNull());
  });

  it("takes a new answer after the editor's first was removed", async () => {
    const services = createServices([]);
    services.database.putDocument('answers/lights_anna', {
      circleId: 'home',
      questionId: 'lights',
      userId: 'anna',
      text: '',
      issueId: 'latest',
      createdAt: 0,
      updatedAt: 0,
    });
    await openNewsroom(services);

    await typeText('Your answer', 'In June');
    await pressControl('Send answer');

    expect(services.database.documents.get('answers/lights_1_anna').text).toBe('In June');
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

  it('marks an edited poll as unsaved', async () => {
    await openSetup(createWeeklyServices());

    await typeText('Poll question', 'Tea?');

    expect(screen.getByText('Changes not saved yet')).toBeOnTheScreen();
  });

  it('restores the open poll when its changes are discarded', async () => {
    await openSetup(createWeeklyServices());
    await typeText('Poll question', 'Tea?');

    await pressControl('Discard changes');

    expect(screen.getByLabelText('Poll question')).toHaveDisplayValue('Where do we meet?');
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
