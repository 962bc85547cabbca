import type { Membership, Role } from '../documents/membership';
import type { Language } from '../primitives';

const ROLE_RANKS: Record<Role, number> = {
  editor: 0,
  coEditor: 1,
  honoree: 2,
  member: 3,
  guest: 3,
};

/** Returns each member once: editors first, then by name. */
export function sortMembers(members: Membership[], language: Language): Membership[] {
  const collator = new Intl.Collator(language);
  const membersById = new Map(members.map((member) => [member.id, member]));
  return [...membersById.values()].sort(
    (first, second) =>
      ROLE_RANKS[first.role] - ROLE_RANKS[second.role] ||
      collator.compare(first.displayName, second.displayName),
  );
}
