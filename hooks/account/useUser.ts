import type { User } from '@inkfold/core/documents/user';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { getUserSource } from '@/services/queries/circleSources';

import { useLiveData, type LiveData } from '../data/useLiveData';
import { useLanguage } from '../ui/useLanguage';

export function useUser(): LiveData<User | null> {
  return useLiveData(getUserSource(useSession().userId));
}

type UserChanges = Partial<Pick<User, 'birthday' | 'mutedNotifications'>>;

export function useUpdateUser(): (changes: UserChanges) => Promise<void> {
  const { database } = useServices();
  const { userId } = useSession();
  return (changes) => database.setDocument(`users/${userId}`, changes);
}

/** Keeps the language and the time zone of the user's pushes equal to those of this phone. */
export function useUserLocaleSync(): void {
  const { database, getDeviceLocale } = useServices();
  const { data: user, isConfirmed } = useUser();
  const language = useLanguage();

  // Not reactive to `user`: two phones with different settings would overwrite each other endlessly.
  const saveLocale = useEffectEvent(() => {
    const { timeZone } = getDeviceLocale();
    if (!user || (user.language === language && user.timeZone === timeZone)) return;
    database
      .setDocument(`users/${user.id}`, { language, timeZone })
      .catch((error: unknown) => console.warn('Saving language and timeZone failed', error));
  });

  useEffect(() => {
    if (isConfirmed) saveLocale();
  }, [isConfirmed, language]);
}
