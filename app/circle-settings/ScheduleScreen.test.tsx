import { screen } from '@testing-library/react-native';

import { createWeeklyServices } from '@/test/support/participationData';
import { pressControl } from '@/test/support/renderApp';
import { renderScreen } from '@/test/support/renderScreen';

import { ScheduleScreen } from './ScheduleScreen';

beforeEach(() => jest.setSystemTime(Date.parse('2027-01-10T12:00:00Z')));

/** No. 12 has just appeared, on Sunday, 2027-01-10. An event follows on Monday the 18th. */
async function selectWeekday(weekday) {
  const openIssue = { id: 'open', publishAt: Date.parse('2027-01-17T08:00:00Z') };
  const services = createWeeklyServices({ openIssue });
  const event = { circleId: 'home', createdBy: 'ben', kind: 'event', updatedAt: 0 };
  services.database.putDocument('events/fair', { ...event, title: 'Fair', date: '2027-01-18' });
  await renderScreen(services, ScheduleScreen, { circleId: 'home' });
  await pressControl(/^Day/);
  await pressControl(weekday, 'radio');
}

it('says why the first time on the new schedule is skipped', async () => {
  await selectWeekday('Monday');

  expect(screen.getByText(/^The next issue moves to Monday,? 18 January, /)).toBeOnTheScreen();
  expect(screen.getByText(/^11 January 2027 is too soon/)).toBeOnTheScreen();
});

it('lists the dates that the change delays past their day', async () => {
  await selectWeekday('Tuesday');

  expect(await screen.findByText(/only after its day:\s18 January: Fair$/)).toBeOnTheScreen();
});
