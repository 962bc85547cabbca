// What a push handler or a background task reads, because it runs without the React providers.
import type { Language } from '@inkfold/core/primitives';

import type { AuthService, Services } from '@/services/Services';

import { loadDeviceStore } from './deviceStore';

/** Resolves once the stored sign-in is restored. */
export async function getUserId(auth: AuthService): Promise<string | null> {
  let unsubscribe = () => {};
  const userId = await new Promise<string | null>((resolve) => {
    unsubscribe = auth.watchUserId(resolve);
  });
  unsubscribe();
  return userId;
}

export async function loadLanguage({
  getDeviceLocale,
  storage,
}: Pick<Services, 'getDeviceLocale' | 'storage'>): Promise<Language> {
  return (await loadDeviceStore(storage)).getState().language ?? getDeviceLocale().language;
}
