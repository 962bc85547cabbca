import { groupReports } from './groupReports';

const REPORTS = [
  { id: 'r1', targetType: 'post', targetId: 'a', reason: 'Rude' },
  { id: 'r2', targetType: 'letter', targetId: 'a', reason: '' },
  { id: 'r3', targetType: 'post', targetId: 'a', reason: 'Private' },
  { id: 'r4', targetType: 'post', targetId: 'a', reason: 'Rude' },
];

it('returns one entry an item, with its latest report and its report count', () => {
  expect(groupReports(REPORTS)).toMatchObject([
    { reportId: 'r1', reportCount: 3 },
    { reportId: 'r2', reportCount: 1 },
  ]);
});

it('omits empty and repeated reasons', () => {
  expect(groupReports(REPORTS).map(({ reasons }) => reasons)).toEqual([['Rude', 'Private'], []]);
});
