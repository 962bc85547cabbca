import { SessionContext } from '@/context/SessionContext';
import { useSignedOutReset } from '@/hooks/account/useSignedOutReset';
import { useUserId } from '@/hooks/account/useUserId';
import { useInviteLinks } from '@/hooks/circles/useInviteLinks';
import { useAsyncData } from '@/hooks/data/useAsyncData';
import { useIssueLinks } from '@/hooks/notifications/useExternalNavigation';
import { useShareReception } from '@/hooks/shares/useShares';
import type { SessionCache } from '@/state/session/SessionCache';

import { NavigationRoot } from './navigation/NavigationRoot';
import { SignedOutNavigator } from './navigation/SignedOutNavigator';
import { SignedInApp } from './SignedInApp';

/** Remount it for each sign-in: `useAsyncData` would first return the previous, closed session. */
function SessionLoader({ sessions, userId }: { sessions: SessionCache; userId: string }) {
  const session = useAsyncData(['session', userId], () => sessions.getSession(userId));
  if (session.error) throw session.error;
  if (!session.data) return null;
  return (
    <SessionContext value={session.data}>
      <SignedInApp />
    </SessionContext>
  );
}

/** Shows the sign-in flow, or the app with the signed-in user's stored state. */
export function SessionGate({ sessions }: { sessions: SessionCache }) {
  const userId = useUserId();
  useInviteLinks();
  useIssueLinks();
  useShareReception(userId);
  useSignedOutReset(userId === null);

  if (userId === undefined) return null;
  if (userId !== null) return <SessionLoader key={userId} sessions={sessions} userId={userId} />;
  return (
    <NavigationRoot>
      <SignedOutNavigator />
    </NavigationRoot>
  );
}
