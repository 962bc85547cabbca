import { canChangeRole, canRemoveMember } from './memberPermissions';

it.each([
  { viewer: 'editor', member: 'coEditor', expected: [true, true] },
  { viewer: 'editor', member: 'guest', expected: [true, true] },
  { viewer: 'editor', member: 'honoree', expected: [false, true] },
  { viewer: 'coEditor', member: 'member', expected: [false, true] },
  { viewer: 'coEditor', member: 'coEditor', expected: [false, false] },
  { viewer: 'coEditor', member: 'editor', expected: [false, false] },
  { viewer: 'member', member: 'member', expected: [false, false] },
])(
  '$viewer on $member: [canChangeRole, canRemoveMember] is $expected',
  ({ viewer, member, expected }) => {
    const pair = [
      { userId: 'anna', role: viewer },
      { userId: 'ben', role: member },
    ];

    expect([canChangeRole(...pair), canRemoveMember(...pair)]).toEqual(expected);
  },
);

it('does not let the editor remove themselves', () => {
  const editor = { userId: 'anna', role: 'editor' };

  expect(canRemoveMember(editor, editor)).toBe(false);
});
