import { AppError } from '@inkfold/core/errors';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { putMembership } from '@/test/support/appData';
import { createWeeklyServices, listStoredDocuments } from '@/test/support/participationData';
import { pressControl, typeText } from '@/test/support/renderApp';
import {
  OWN_ANSWER,
  POST,
  QUESTION,
  renderSheet,
  SECOND_PART,
} from '@/test/support/renderItemActions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

async function sendLetter(text) {
  await pressControl(/^Write a letter/);
  await typeText('Your letter', text);
  await pressControl('Send letter');
}

function listActionTitles() {
  return screen
    .getAllByRole('button')
    .map((button) => button.props.accessibilityLabel.split(',')[0])
    .filter((title) => !['Open', 'Close'].includes(title));
}

describe('the offered actions', () => {
  const REACTIONS = ['Send a heart', 'Write a letter to the editor'];
  const COPY = 'Copy text';
  const REMOVE = 'Remove from the paper';

  it.each([
    [
      { role: 'member' },
      POST,
      [...REACTIONS, 'Share as a clipping', COPY, 'Report', 'Block this member'],
    ],
    [
      { role: 'coEditor' },
      POST,
      [...REACTIONS, 'Share as a clipping', COPY, 'Report', 'Block this member', REMOVE],
    ],
    [
      { role: 'guest', isSpecialEdition: true },
      POST,
      ['Share as a clipping', COPY, 'Report', 'Block this member'],
    ],
    [{ role: 'member' }, OWN_ANSWER, [COPY, REMOVE]],
    [{ role: 'member' }, QUESTION, [COPY, 'Report', 'Block this member']],
    [
      { role: 'editor' },
      QUESTION,
      [COPY, 'Answer this question', 'Report', 'Block this member', REMOVE],
    ],
  ])('for %j on %j are %j', async (circleFields, target, expectedTitles) => {
    await renderSheet(createWeeklyServices(circleFields), target);

    expect(listActionTitles()).toEqual(expectedTitles);
  });
});

it('copies the text of an item', async () => {
  await renderSheet(createWeeklyServices(), OWN_ANSWER);

  await pressControl('Copy text');

  expect(setStringAsync).toHaveBeenCalledWith('Toast.');
});

describe('a heart', () => {
  it('is stored under the post and user ids', async () => {
    const services = createWeeklyServices();
    await renderSheet(services);

    await pressControl(/^Send a heart/);

    expect(services.database.documents.get('reactions/post_anna')).toMatchObject({ kind: 'heart' });
  });

  it('is deleted by a second press', async () => {
    const services = createWeeklyServices();
    await renderSheet(services);
    await pressControl(/^Send a heart/);

    await pressControl(/^Heart sent/);

    expect(listStoredDocuments(services, 'reactions')).toEqual([]);
  });

  it('stays once it is printed', async () => {
    const services = createWeeklyServices();
    const heart = { circleId: 'home', userId: 'anna', kind: 'heart', issueId: 'x', createdAt: 0 };
    services.database.putDocument('reactions/post_anna', heart);
    await renderSheet(services);

    await pressControl('Heart sent, Already printed');

    expect(listStoredDocuments(services, 'reactions')).toEqual([heart]);
  });
});

describe('a letter', () => {
  it('names the issue after the open one when sent after the cutoff', async () => {
    await renderSheet(createWeeklyServices({ openIssue: { id: 'open', publishAt: 0 } }));

    await sendLetter('Lovely!');

    expect(await screen.findByText('Appears in No. 14')).toBeOnTheScreen();
  });

  it('is not sent with 501 characters', async () => {
    const services = createWeeklyServices();
    await renderSheet(services);

    await sendLetter('x'.repeat(501));

    expect(screen.getByText('Too long: at most 500 characters.')).toBeOnTheScreen();
    expect(listStoredDocuments(services, 'reactions')).toEqual([]);
  });

  it('keeps its unsent text across a restart', async () => {
    const services = createWeeklyServices();
    const app = await renderSheet(services);
    await pressControl(/^Write a letter/);
    await typeText('Your letter', 'Half a tho');
    app.unmount();

    await renderSheet(services);
    await pressControl(/^Write a letter/);

    expect(screen.getByLabelText('Your letter')).toHaveDisplayValue('Half a tho');
  });

  it('arrives once when it is written and edited offline', async () => {
    const services = createWeeklyServices();
    await renderSheet(services);
    await act(async () => services.connectivity.setOnline(false));
    await sendLetter('Lovly!');
    await pressControl('Edit letter');
    await typeText('Your letter', 'Lovely!');
    await pressControl('Save');

    await act(async () => services.connectivity.setOnline(true));

    await waitFor(() =>
      expect(listStoredDocuments(services, 'reactions')).toMatchObject([{ text: 'Lovely!' }]),
    );
  });

  it('is deleted after a confirmed withdrawal', async () => {
    const services = createWeeklyServices();
    await renderSheet(services);
    await sendLetter('Lovely!');

    await pressControl('Withdraw letter');
    await pressControl('Withdraw');

    expect(listStoredDocuments(services, 'reactions')).toEqual([]);
  });

  it('shows the reason and its text after a refusal', async () => {
    const services = createWeeklyServices();
    services.database.setDocument = () => Promise.reject(new AppError('permissionDenied', 'test'));
    await renderSheet(services);

    await sendLetter('Lovely!');

    expect(await screen.findByText('Letter not sent')).toBeOnTheScreen();
    expect(screen.getByText('Lovely!')).toBeOnTheScreen();
  });
});

describe('a report', () => {
  it('hides the item while offline', async () => {
    const services = createWeeklyServices();
    await renderSheet(services);
    await act(async () => services.connectivity.setOnline(false));

    await pressControl('Report');
    await pressControl('Report and hide');

    expect(screen.getByRole('button', { name: 'Hidden' })).toBeOnTheScreen();
  });

  it('on any part of a picture story names its first post', async () => {
    const services = createWeeklyServices();
    services.backend.handlers.reportItem = jest.fn(() => ({ reportId: 'report' }));
    await renderSheet(services, SECOND_PART);

    await pressControl('Report');
    await pressControl('Report and hide');

    expect(services.backend.handlers.reportItem.mock.calls).toMatchObject([
      [{ targetId: 'first' }],
    ]);
  });
});

it('sends a report to the operator when its switch is on', async () => {
  const services = createWeeklyServices();
  services.backend.handlers.reportItem = jest.fn(() => ({ reportId: 'report' }));
  await renderSheet(services);

  await pressControl('Report');
  fireEvent(screen.getByLabelText('Also tell Inkfold'), 'valueChange', true);
  await pressControl('Report and hide');

  expect(services.backend.handlers.reportItem.mock.calls).toMatchObject([
    [{ isForOperator: true }],
  ]);
});

describe('a report on an editor’s item', () => {
  async function openReport(ownRole) {
    const services = createWeeklyServices({ role: ownRole });
    putMembership(services, { userId: 'ben', role: 'editor' });
    await renderSheet(services);
    await pressControl('Report');
  }

  it('says that it goes to the operator if there is no co-editor', async () => {
    await openReport('member');

    expect(await screen.findByText(/is the only editor/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Also tell Inkfold')).toBeNull();
  });

  it('leaves that choice to the reporter if there is a co-editor', async () => {
    await openReport('coEditor');

    expect(screen.getByLabelText('Also tell Inkfold')).toBeOnTheScreen();
  });
});

it('names the issue in a report', async () => {
  const services = createWeeklyServices();
  services.backend.handlers.reportItem = jest.fn(() => ({ reportId: 'report' }));
  await renderSheet(services);

  await pressControl('Report');
  await pressControl('Report and hide');

  expect(services.backend.handlers.reportItem.mock.calls).toMatchObject([[{ issueId: 'issue' }]]);
});

describe('a block', () => {
  it('hides the member’s other items at once, without a connection', async () => {
    const services = createWeeklyServices();
    await renderSheet(services, QUESTION);
    await act(async () => services.connectivity.setOnline(false));

    await pressControl('Block this member');
    await pressControl('Block');

    expect(screen.getByRole('button', { name: 'Hidden' })).toBeOnTheScreen();
  });

  it('is not offered on the user’s own item', async () => {
    await renderSheet(createWeeklyServices(), OWN_ANSWER);

    expect(screen.queryByText('Block this member')).toBeNull();
  });
});

describe('a removal', () => {
  it('of any part of a picture story says that the whole story goes', async () => {
    await renderSheet(createWeeklyServices(), SECOND_PART);

    await pressControl('Remove from the paper');

    expect(screen.getByText('Remove the whole picture story?')).toBeOnTheScreen();
  });

  it.each([
    ['Remove', [[{ circleId: 'home', targetType: 'post', targetId: 'post' }]]],
    ['Cancel', []],
  ])('answered with %s calls removeItem with %j', async (answer, expectedCalls) => {
    const services = createWeeklyServices();
    services.backend.handlers.removeItem = jest.fn(() => ({}));
    await renderSheet(services);

    await pressControl('Remove from the paper');
    await pressControl(answer);

    expect(services.backend.handlers.removeItem.mock.calls).toEqual(expectedCalls);
  });
});
