import { listYearbookYears } from './listYearbookYears';

function listYears(createdAt, publishAt, now) {
  const circle = {
    timeZone: 'Europe/Berlin',
    createdAt: Date.parse(createdAt),
    latestIssue: { publishAt: Date.parse(publishAt) },
  };
  return listYearbookYears(circle, Date.parse(now));
}

describe('listYearbookYears', () => {
  it('lists the years from the latest issue back to the first', () => {
    expect(listYears('2025-06-01', '2027-03-07', '2027-03-09').years).toEqual([2027, 2026, 2025]);
  });

  it.each([
    ['the finished year in January', '2025-06-01', '2027-01-10', '2027-01-31T22:59Z', 2026],
    ['the current year from February', '2025-06-01', '2027-01-31', '2027-01-31T23:00Z', 2027],
    [
      'the only year of a circle founded in January',
      '2027-01-02',
      '2027-01-10',
      '2027-01-11',
      2027,
    ],
    ["the latest issue's year after a pause", '2024-06-01', '2025-12-07', '2027-01-11', 2025],
  ])('defaults to %s', (_name, createdAt, publishAt, now, expectedYear) => {
    expect(listYears(createdAt, publishAt, now).defaultYear).toBe(expectedYear);
  });
});
