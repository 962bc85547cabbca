import { createContext } from 'react';

import type { Session } from '@/state/session/Session';

import { useRequiredContext } from './useRequiredContext';

export const SessionContext = createContext<Session | null>(null);

/** Available on the screens of a signed-in user. */
export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}
