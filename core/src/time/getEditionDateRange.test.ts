import { getEditionDateRange } from './getEditionDateRange';

it.each([
  ['2027-03-01T06:59:59Z', 'Europe/Berlin', '2027-03-01'],
  ['2027-03-01T07:00:00Z', 'Europe/Berlin', '2027-03-02'],
  ['2027-03-01T07:00:00Z', 'America/Los_Angeles', '2027-03-01'],
  ['2027-03-01T20:00:00Z', 'Pacific/Auckland', '2027-03-03'],
])('at %s in %s has minimumDate %s', (time, timeZone, expectedDate) => {
  expect(getEditionDateRange(Date.parse(time), timeZone).minimumDate).toBe(expectedDate);
});

it('has a maximumDate 730 days ahead', () => {
  expect(getEditionDateRange(Date.parse('2027-03-01T12:00:00Z'), 'UTC').maximumDate).toBe(
    '2029-02-28',
  );
});
