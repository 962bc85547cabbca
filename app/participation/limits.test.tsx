import { act, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { openComposer } from '@/test/support/composer';
import { pickDate } from '@/test/support/datePicker';
import { createLatestIssue } from '@/test/support/latestIssue';
import { createWeeklyServices } from '@/test/support/participationData';
import { pressControl, renderApp, typeText } from '@/test/support/renderApp';
import { renderSheet } from '@/test/support/renderItemActions';
import { renderScreen } from '@/test/support/renderScreen';

import { EventsScreen } from './EventsScreen';

describe('questions for the board', () => {
  const LIMIT_TEXT = /Each issue prints up to 10 of your questions/;

  async function openNewsroom(questionCount) {
    const services = createWeeklyServices({ kind: 'club' });
    for (const index of range(questionCount)) {
      services.database.putDocument(`questions/own${index}`, {
        circleId: 'home',
        audience: 'board',
        authorId: 'anna',
        text: 'When?',
        issueId: null,
        isPrinted: false,
        createdAt: index,
        updatedAt: index,
      });
    }
    await renderApp(services);
    await pressControl('Newsroom', 'tab');
    await screen.findAllByText('When?');
  }

  it('name no limit while the next one fits', async () => {
    await openNewsroom(9);

    expect(screen.queryByText(LIMIT_TEXT)).toBeNull();
  });

  it('name the later issue and the limit before the 11th is sent', async () => {
    await openNewsroom(10);

    await typeText('Your question', 'Why?');

    expect(screen.getByText(LIMIT_TEXT)).toHaveTextContent(/Secret until No\. 14/);
  });

  it('name the later issue for the 11th only', async () => {
    await openNewsroom(11);

    expect(screen.getAllByText('Appears in No. 13')).toHaveLength(10);
    expect(screen.getAllByText('Appears in No. 14')).toHaveLength(1);
  });
});

it('offers a letter for the issue after the open one when 50 letters wait', async () => {
  const services = createWeeklyServices();
  const letter = { circleId: 'home', userId: 'anna', kind: 'letter', text: 'Ha', issueId: null };
  for (const index of range(50)) {
    services.database.putDocument(`reactions/letter${index}`, {
      ...letter,
      postId: `other${index}`,
      createdAt: index,
      updatedAt: index,
    });
  }

  await renderSheet(services);

  expect(
    await screen.findByLabelText('Write a letter to the editor, Appears in No. 14'),
  ).toBeOnTheScreen();
});

it('offers a heart for the issue after the open one when 200 hearts wait', async () => {
  const services = createWeeklyServices();
  const heart = { circleId: 'home', userId: 'anna', kind: 'heart', text: '', issueId: null };
  for (const index of range(200)) {
    services.database.putDocument(`reactions/other${index}_anna`, { ...heart, createdAt: index });
  }

  await renderSheet(services);

  expect(
    await screen.findByLabelText(
      'Send a heart, Appears in No. 14 · Each issue prints up to 200 of your hearts',
    ),
  ).toBeOnTheScreen();
});

describe('a date beyond the limit of its creator', () => {
  async function openEvents(eventCount, fields) {
    jest.setSystemTime(Date.parse('2027-01-10T12:00:00Z'));
    const openIssue = { id: 'open', publishAt: Date.parse('2027-01-17T08:00:00Z') };
    const services = createWeeklyServices({ openIssue });
    services.backend.handlers.getCalendar = () => ({ dates: [], printedDates: {} });
    for (const index of range(eventCount)) {
      const event = { circleId: 'home', createdBy: 'anna', kind: 'event', title: 'Fair' };
      services.database.putDocument(`events/e${index}`, {
        ...event,
        updatedAt: 0,
        ...fields(index),
      });
    }
    await renderScreen(services, EventsScreen, { circleId: 'home' });
  }

  it('says in the form that it waits', async () => {
    await openEvents(1000, () => ({ date: '2027-01-18' }));

    await pressControl('Add a date');
    await pressControl('Event', 'radio');
    await pickDate('2027-01-20');

    expect(
      screen.getByText(/1,000 upcoming dates from each member, and 4,000 in all/),
    ).toBeOnTheScreen();
  });

  it('says in the list that it waits', async () => {
    // The series that starts last is the surplus one, and its next day is the first in the list.
    await openEvents(101, (index) => ({
      date: index === 0 ? '2027-01-04' : '2026-01-01',
      repeatsUntil: '2027-01-16',
    }));

    expect(
      await screen.findByText(/100 weekly dates from each member, and 500 in all/),
    ).toBeOnTheScreen();
  });
});

it('tells the author of a post that did not fit which issue prints it', async () => {
  const { database } = await openComposer();
  await typeText('Headline', 'Sheep');
  await pressControl('Submit');
  await screen.findByText('Hold the front page!');
  await pressControl('Close');
  await pressControl('Newsroom', 'tab');
  const latestIssue = createLatestIssue({ number: 1, publishAt: Date.now() + 1, isFull: true });

  await act(async () =>
    database.putDocument('circles/home', {
      ...database.documents.get('circles/home'),
      latestIssue,
    }),
  );

  expect(
    await screen.findByText('The last issue was full, so this post waits for No. 2.'),
  ).toBeOnTheScreen();
});
