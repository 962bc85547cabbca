import type { User } from '@inkfold/core/documents/user';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';

type UserChanges = Partial<Pick<User, 'birthday' | 'mutedNotifications'>>;

export function useUpdateUser(): (changes: UserChanges) => Promise<void> {
  const { database } = useServices();
  const { userId } = useSession();
  return (changes) => database.setDocument(`users/${userId}`, changes);
}
