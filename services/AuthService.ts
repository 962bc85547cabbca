import type { Unsubscribe } from './Unsubscribe';

export interface AuthService {
  /** Calls `listener` once the stored sign-in is restored, and on each change. */
  watchUserId(listener: (userId: string | null) => void): Unsubscribe;
  signInWithToken(customToken: string): Promise<void>;
  signOut(): Promise<void>;
}
