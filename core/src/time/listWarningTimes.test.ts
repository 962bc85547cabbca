import { listWarningTimes } from './listWarningTimes';

it.each([
  ['18:00', '2027-01-17T17:00Z', ['2027-01-17T14:00Z', '2027-01-17T16:30Z']],
  ['09:00', '2027-01-17T08:00Z', ['2027-01-16T19:00Z', '2027-01-17T07:30Z']],
  ['midnight', '2027-01-16T23:00Z', ['2027-01-16T19:00Z', '2027-01-16T22:30Z']],
  ['09:00 after the clock change', '2027-03-28T07:00Z', ['2027-03-27T19:00Z', '2027-03-28T06:30Z']],
])('warns first in the daytime for a cutoff at %s in Berlin', (_name, cutoff, expectedTimes) => {
  expect(listWarningTimes(Date.parse(cutoff), 'Europe/Berlin', 0)).toEqual(
    expectedTimes.map(Date.parse),
  );
});

it('warns five minutes before the cutoff within its last half hour', () => {
  const [cutoff, now] = ['2027-01-17T17:00Z', '2027-01-17T16:40Z'].map(Date.parse);
  expect(listWarningTimes(cutoff, 'Europe/Berlin', now)).toEqual([Date.parse('2027-01-17T16:55Z')]);
});
