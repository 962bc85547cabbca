import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { SessionContext } from '@/context/SessionContext';
import { useAsyncData } from '@/hooks/useAsyncData';
import { useInviteLinks } from '@/hooks/useInviteLinks';
import { useIssueLinks } from '@/hooks/useIssueLinks';
import { useSignedOutReset } from '@/hooks/useSignedOutReset';
import { loadSession } from '@/state/Session';

import { NavigationRoot } from './navigation/NavigationRoot';
import { SignedOutNavigator } from './navigation/SignedOutNavigator';
import { SignedInApp } from './SignedInApp';

/** Shows the sign-in flow, or the app with the signed-in user's stored state. */
export function SessionGate() {
  const services = useServices();
  const [userId, setUserId] = useState<string | null>();
  const session = useAsyncData(userId ?? null, async () =>
    userId ? loadSession(services, userId) : null,
  );
  useEffect(() => services.auth.watchUserId(setUserId), [services]);
  useInviteLinks();
  useIssueLinks();
  useSignedOutReset(userId === null);

  if (session.error) throw session.error;
  if (userId === null) {
    return (
      <NavigationRoot>
        <SignedOutNavigator />
      </NavigationRoot>
    );
  }
  if (!session.data) return null;
  return (
    <SessionContext key={userId} value={session.data}>
      <SignedInApp />
    </SessionContext>
  );
}
