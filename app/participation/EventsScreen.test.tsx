import { EMPTY_EVENT_DETAILS } from '@inkfold/core/documents/event';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { openPicker, pickDate } from '@/test/support/datePicker';
import { createWeeklyServices, listStoredDocuments } from '@/test/support/participationData';
import { pressControl, typeText } from '@/test/support/renderApp';
import { renderScreen } from '@/test/support/renderScreen';

import { EventsScreen } from './EventsScreen';

// Today is Sunday, 2027-01-10, the day of No. 12. No. 13 follows on the 17th.
beforeEach(() => jest.setSystemTime(Date.parse('2027-01-10T12:00:00Z')));

const THEO = { createdBy: 'anna', kind: 'birthday', title: 'Theo', date: '2020-07-04' };
const BEN = {
  source: 'profile',
  id: 'ben',
  authorId: 'ben',
  kind: 'birthday',
  title: 'Ben',
  date: '1604-03-09',
};

let stopOutbox;
afterEach(() => stopOutbox());

async function openEvents({ role = 'editor', event, dates = [], printedDates = {} } = {}) {
  const openIssue = { id: 'open', publishAt: Date.parse('2027-01-17T08:00:00Z') };
  const services = createWeeklyServices({ role, openIssue });
  services.backend.handlers.getCalendar = () => ({ dates, printedDates });
  services.backend.handlers.updateEvent = jest.fn(() => ({}));
  services.backend.handlers.removeEvent = jest.fn(() => ({}));
  if (event)
    services.database.putDocument('events/event', { circleId: 'home', updatedAt: 0, ...event });
  const { outbox } = await renderScreen(services, EventsScreen, { circleId: 'home' });
  stopOutbox = outbox.start();
  return services;
}

async function startBirthday(name) {
  await pressControl('Add a date');
  await typeText('Whose birthday?', name);
}

async function startEvent(date) {
  await pressControl('Add a date');
  await pressControl('Event', 'radio');
  await typeText('What is happening?', 'Fair');
  await pickDate(date);
}

function setYearOmitted(value) {
  return act(async () =>
    fireEvent(screen.getByLabelText('Leave out the year'), 'valueChange', value),
  );
}

async function pickMonthAndDay(month, day) {
  await setYearOmitted(true);
  await pressControl(/^Month/);
  await pressControl(month, 'radio');
  await pressControl(/^Day/);
  await pressControl(day, 'radio');
}

describe('a new birthday', () => {
  it('needs a date', async () => {
    await openEvents();
    await startBirthday('Theo');

    await pressControl('Save');

    expect(screen.getByText('Please choose a date.')).toBeOnTheScreen();
  });

  it('keeps the typed name after the sheet is closed', async () => {
    await openEvents();
    await startBirthday('Theo');

    await pressControl('Close');
    await pressControl('Add a date');

    expect(screen.getByLabelText('Whose birthday?')).toHaveDisplayValue('Theo');
  });

  it('is not saved from an untouched picker', async () => {
    const services = await openEvents();
    await startBirthday('Theo');
    const picker = await openPicker();
    await act(async () => picker.onChange(picker.value));

    await pressControl('Save');

    expect(listStoredDocuments(services, 'events')).toEqual([]);
  });

  it('can be today after a confirmation', async () => {
    const services = await openEvents();
    await startBirthday('Theo');
    await pickDate('2027-01-10');

    await pressControl('It really is today');
    await pressControl('Save');

    expect(listStoredDocuments(services, 'events')).toMatchObject([{ date: '2027-01-10' }]);
  });

  it('is saved without a year', async () => {
    const services = await openEvents();
    await startBirthday('Theo');

    await pickMonthAndDay('February', '29');
    await pressControl('Save');

    expect(listStoredDocuments(services, 'events')).toMatchObject([{ date: '1604-02-29' }]);
  });

  it('is not saved with the future date of another kind', async () => {
    const services = await openEvents();
    await startEvent('2027-03-01');
    await pressControl('Birthday', 'radio');

    await pressControl('Save');

    expect(screen.getByText(/^This day is in the future/)).toBeOnTheScreen();
    expect(listStoredDocuments(services, 'events')).toEqual([]);
  });

  it.each([
    ['Uncle Ben', '“Ben” is already in the list for this day. The paper prints it once.'],
    ['Dad', 'Already in the list for this day: Ben'],
  ])('of "%s" points out the profile birthday on that day', async (name, expectedText) => {
    await openEvents({ dates: [BEN] });
    await startBirthday(name);

    await pickDate('1970-03-09');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

it.each([
  ['2027-01-16', /^Too late to announce it. The next issue, No. 13, comes out on 17 January/],
  ['2027-01-17', 'Appears in No. 13 on 17 January.'],
  ['2027-01-30', 'Appears in No. 14 on 24 January.'],
  ['2028-01-05', 'Appears in No. 63 on 2 January 2028.'],
])('names the issue of an event on %s', async (date, expectedText) => {
  await openEvents();

  await startEvent(date);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('the list', () => {
  it("shows a profile's birthday without an action", async () => {
    await openEvents({ dates: [BEN] });

    expect(await screen.findByText('Birthday · From the profile')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Ben/ })).toBeNull();
  });

  it('names the issue that printed a date', async () => {
    const event = { ...THEO, date: '2020-01-14' };

    await openEvents({ event, printedDates: { '2027-01-14_event_event': 12 } });

    expect(await screen.findByText('Printed in No. 12')).toBeOnTheScreen();
  });

  it('offers a member no action on the event of another', async () => {
    await openEvents({ role: 'member', event: { ...THEO, createdBy: 'ben' } });

    expect(await screen.findByText('Theo')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Theo/ })).toBeNull();
  });
});

describe('an edit', () => {
  async function renameTheo() {
    await pressControl('Edit Theo');
    await typeText('Whose birthday?', 'Theodor');
  }

  it('is saved to the same document', async () => {
    const services = await openEvents({ event: THEO });
    await renameTheo();

    await pressControl('Save');

    expect(listStoredDocuments(services, 'events')).toMatchObject([
      { title: 'Theodor', date: '2020-07-04' },
    ]);
  });

  it("of another member's event goes through the server", async () => {
    const { backend } = await openEvents({ event: { ...THEO, createdBy: 'ben' } });
    await renameTheo();

    await pressControl('Save');

    expect(backend.handlers.updateEvent).toHaveBeenCalledWith({
      ...EMPTY_EVENT_DETAILS,
      circleId: 'home',
      eventId: 'event',
      kind: 'birthday',
      title: 'Theodor',
      date: '2020-07-04',
    });
  });

  it('keeps a date without a year when the year is switched on and off again', async () => {
    await openEvents({ event: { ...THEO, date: '1604-07-04' } });
    await pressControl('Edit Theo');

    await setYearOmitted(false);
    await setYearOmitted(true);

    expect(screen.getByRole('button', { name: 'Month, July' })).toBeOnTheScreen();
  });

  it('returns as unsaved after it was abandoned', async () => {
    await openEvents({ event: THEO });
    await renameTheo();
    await pressControl('Close');

    await pressControl('Edit Theo');

    expect(screen.getByText('Changes not saved yet')).toBeOnTheScreen();
  });

  it('can be discarded', async () => {
    await openEvents({ event: THEO });
    await renameTheo();
    await pressControl('Close');
    await pressControl('Edit Theo');

    await pressControl('Discard changes');

    expect(screen.getByLabelText('Whose birthday?')).toHaveDisplayValue('Theo');
  });
});

describe("the deletion of one's own event", () => {
  async function deleteTheo() {
    await pressControl('Edit Theo');
    await pressControl('Delete date');
    await pressControl('Delete');
  }

  it('goes through the server, which rewrites the issues', async () => {
    const { backend } = await openEvents({ role: 'member', event: THEO });

    await deleteTheo();

    expect(backend.handlers.removeEvent).toHaveBeenCalledWith({
      circleId: 'home',
      eventId: 'event',
    });
  });

  it('shows at once without a connection', async () => {
    const { connectivity } = await openEvents({ role: 'member', event: THEO });
    await act(async () => connectivity.setOnline(false));

    await deleteTheo();

    expect(screen.queryByText('Theo')).toBeNull();
  });
});

it('names the issue for a weekly event whose next day precedes that issue', async () => {
  const series = { date: '2027-01-12', repeatsUntil: '2027-03-30' };

  await openEvents({ event: { createdBy: 'anna', kind: 'event', title: 'Training', ...series } });

  expect(await screen.findByText('Appears in No. 13')).toBeOnTheScreen();
});
