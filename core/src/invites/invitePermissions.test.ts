import { getInviteError } from './invitePermissions';

const PUBLISH_AT = 1000;
const CIRCLE = {
  canMembersInvite: false,
  isSpecialEdition: false,
  openIssue: { id: 'issue', publishAt: PUBLISH_AT },
};

it.each([
  { role: 'editor', canMembersInvite: false, expected: null },
  { role: 'coEditor', canMembersInvite: false, expected: null },
  { role: 'member', canMembersInvite: false, expected: 'inviteNotAllowed' },
  { role: 'member', canMembersInvite: true, expected: null },
])(
  'returns $expected for role $role when canMembersInvite is $canMembersInvite',
  ({ role, canMembersInvite, expected }) => {
    expect(getInviteError({ ...CIRCLE, canMembersInvite }, { role }, 0)).toBe(expected);
  },
);

it('allows invitations to a weekly circle whose issue is due', () => {
  expect(getInviteError(CIRCLE, { role: 'editor' }, PUBLISH_AT)).toBeNull();
});

it('closes a special edition at publishAt, before the publication task has run', () => {
  expect(
    getInviteError({ ...CIRCLE, isSpecialEdition: true }, { role: 'editor' }, PUBLISH_AT),
  ).toBe('issueClosed');
});
