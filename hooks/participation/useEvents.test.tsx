import { screen } from '@testing-library/react-native';
import { countBy, range } from 'es-toolkit';
import { Text } from 'react-native';

import { createWeeklyServices } from '@/test/support/participationData';
import { renderScreen } from '@/test/support/renderScreen';

import { useEvents } from './useEvents';

const EVENT = { circleId: 'home', kind: 'event', title: 'Fair', date: '2020-05-01', updatedAt: 0 };

let services;
beforeEach(() => {
  services = createWeeklyServices();
});

function putEvents(createdBy, count, fields = {}) {
  for (const index of range(count)) {
    const path = `events/${createdBy}-${fields.title ?? ''}${index}`;
    services.database.documents.set(path, { ...EVENT, createdBy, ...fields });
  }
}

async function loadEvents() {
  let events;
  function Probe() {
    events = useEvents('home').events;
    return <Text>Loaded</Text>;
  }
  await renderScreen(services, Probe);
  await screen.findByText('Loaded');
  return events;
}

it('loads all the events of the others, but not all of one member’s 8,000', async () => {
  putEvents('anna', 1);
  putEvents('bulk', 8000);
  putEvents('carl', 2);

  const counts = countBy(await loadEvents(), ({ createdBy }) => createdBy);

  expect(counts).toMatchObject({ anna: 1, carl: 2 });
  expect(counts.bulk).toBeLessThan(4000);
});

it('loads every event if three members have 1,500 each', async () => {
  for (const userId of ['anna', 'ben', 'carl']) putEvents(userId, 1500);

  expect(await loadEvents()).toHaveLength(4500);
});

it.each([
  ['upcoming event', { date: '2027-02-01' }],
  ['birthday', { kind: 'birthday', date: '1950-02-01' }],
])('loads the %s of a member with 3,000 past events', async (_title, fields) => {
  putEvents('anna', 3000);
  putEvents('anna', 1, { ...fields, title: 'Ruth' });

  expect((await loadEvents()).map(({ title }) => title)).toContain('Ruth');
});
