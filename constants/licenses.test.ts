import licenses from './generated/licenses.json';

it('names a licence for every package', () => {
  expect(licenses.packages.filter(({ license }) => license === '')).toEqual([]);
});
