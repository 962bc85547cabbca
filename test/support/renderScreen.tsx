import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';

import { NavigationRoot } from '@/app/navigation/NavigationRoot';
import { PreferencesProvider } from '@/app/PreferencesProvider';
import { DeviceStoreContext } from '@/context/DeviceStoreContext';
import { ServicesProvider } from '@/context/ServicesContext';
import { SessionContext } from '@/context/SessionContext';
import { ShareInboxContext } from '@/context/ShareInboxContext';
import { loadDeviceStore } from '@/state/session/deviceStore';
import { loadSession } from '@/state/session/Session';
import { ShareInbox } from '@/state/shares/ShareInbox';

const Stack = createNativeStackNavigator();

/**
 * Renders one screen for the user `anna`, without the tabs below it, which make every query of a
 * `renderApp` test slower. Returns the session.
 */
export async function renderScreen(services, Screen, params = {}) {
  const session = await loadSession(services, 'anna');
  render(
    <ServicesProvider services={services}>
      <DeviceStoreContext value={await loadDeviceStore(services.storage)}>
        <PreferencesProvider>
          <SessionContext value={session}>
            <ShareInboxContext value={new ShareInbox(services)}>
              <NavigationRoot>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="Screen" component={Screen} initialParams={params} />
                  <Stack.Screen name="Tabs">{() => null}</Stack.Screen>
                </Stack.Navigator>
              </NavigationRoot>
            </ShareInboxContext>
          </SessionContext>
        </PreferencesProvider>
      </DeviceStoreContext>
    </ServicesProvider>,
  );
  await act(async () => {});
  return session;
}
