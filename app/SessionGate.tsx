import { useServices } from '@/context/ServicesContext';
import { SessionContext } from '@/context/SessionContext';
import { useSignedOutReset } from '@/hooks/account/useSignedOutReset';
import { useUserId } from '@/hooks/account/useUserId';
import { useInviteLinks } from '@/hooks/circles/useInviteLinks';
import { useAsyncData } from '@/hooks/data/useAsyncData';
import { useIssueLinks } from '@/hooks/notifications/useExternalNavigation';
import { loadSession } from '@/state/session/Session';

import { NavigationRoot } from './navigation/NavigationRoot';
import { SignedOutNavigator } from './navigation/SignedOutNavigator';
import { SignedInApp } from './SignedInApp';

/** Remount it for each sign-in: `useAsyncData` would first return the previous, closed session. */
function SessionLoader({ userId }: { userId: string }) {
  const services = useServices();
  const session = useAsyncData(['session', userId], () => loadSession(services, userId));
  if (session.error) throw session.error;
  if (!session.data) return null;
  return (
    <SessionContext value={session.data}>
      <SignedInApp />
    </SessionContext>
  );
}

/** Shows the sign-in flow, or the app with the signed-in user's stored state. */
export function SessionGate() {
  const userId = useUserId();
  useInviteLinks();
  useIssueLinks();
  useSignedOutReset(userId === null);

  if (userId === undefined) return null;
  if (userId !== null) return <SessionLoader key={userId} userId={userId} />;
  return (
    <NavigationRoot>
      <SignedOutNavigator />
    </NavigationRoot>
  );
}
