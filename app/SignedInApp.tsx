import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useUser } from '@/hooks/account/useUser';
import { endSession } from '@/state/session/Session';

import { NameScreen } from './auth/NameScreen';
import { LoadingScreen } from './LoadingScreen';
import { NavigationRoot } from './navigation/NavigationRoot';
import { SignedInNavigator } from './navigation/SignedInNavigator';
import { SessionEffects } from './SessionEffects';

export function SignedInApp() {
  const services = useServices();
  const session = useSession();
  const user = useUser();
  const isAccountDeleted = user.isConfirmed && user.data === null;

  useEffect(() => SplashScreen.hide(), []);
  useEffect(() => {
    if (isAccountDeleted) void endSession(services, session);
  }, [isAccountDeleted, services, session]);

  if (!user.data) return <LoadingScreen state={user} />;
  if (user.data.displayName === '') return <NameScreen />;
  return (
    <NavigationRoot effects={<SessionEffects />}>
      <SignedInNavigator />
    </NavigationRoot>
  );
}
