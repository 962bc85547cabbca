import type { User } from '@inkfold/core/documents/user';
import { useEffect, useEffectEvent } from 'react';

import { useDeviceStore } from '@/context/DeviceStoreContext';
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

/**
 * After a sign-in, the app takes the account's language. From then on, the language and the time
 * zone of the user's pushes follow those of this phone.
 */
export function useUserLocaleSync(): void {
  const { database, getDeviceLocale } = useServices();
  const deviceStore = useDeviceStore();
  const { data: user, isConfirmed } = useUser();
  const appLanguage = useLanguage();

  // Not reactive to `user`: two phones with different settings would overwrite each other endlessly.
  const syncLocale = useEffectEvent(() => {
    // After a sign-out or a change of user, the stored language is no longer this user's.
    if (user?.id !== deviceStore.getState().lastUserId) return;
    const { language: phoneLanguage, timeZone } = getDeviceLocale();
    if (deviceStore.getState().isAccountLanguagePending) {
      deviceStore.setState({
        language: user.language === phoneLanguage ? null : user.language,
        isAccountLanguagePending: false,
      });
    }
    const language = deviceStore.getState().language ?? phoneLanguage;
    if (user.language === language && user.timeZone === timeZone) return;
    database
      .setDocument(`users/${user.id}`, { language, timeZone })
      .catch((error: unknown) => console.warn('Saving language and timeZone failed', error));
  });

  useEffect(() => {
    if (isConfirmed) syncLocale();
  }, [isConfirmed, appLanguage]);
}
