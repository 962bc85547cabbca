import { sortMembers } from './sortMembers';

function getSortedNames(entries) {
  const members = entries.map(([displayName, role]) => ({ id: displayName, displayName, role }));
  return sortMembers(members, 'de').map(({ displayName }) => displayName);
}

it('lists the editor, then co-editors, then members', () => {
  const names = getSortedNames([
    ['Anna', 'member'],
    ['Ben', 'coEditor'],
    ['Zoe', 'editor'],
  ]);

  expect(names).toEqual(['Zoe', 'Ben', 'Anna']);
});

it('orders names regardless of case and accents', () => {
  const names = getSortedNames([
    ['Zoe', 'member'],
    ['ben', 'member'],
    ['Änne', 'member'],
  ]);

  expect(names).toEqual(['Änne', 'ben', 'Zoe']);
});

it('lists a member that two queries returned once', () => {
  expect(
    getSortedNames([
      ['Anna', 'editor'],
      ['Anna', 'editor'],
    ]),
  ).toEqual(['Anna']);
});
