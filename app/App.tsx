import { useFonts } from 'expo-font';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FONT_ASSETS } from '@/constants/fonts';
import { DeviceStoreContext } from '@/context/DeviceStoreContext';
import { ServicesProvider } from '@/context/ServicesContext';
import { ShareInboxContext } from '@/context/ShareInboxContext';
import { useAsyncData } from '@/hooks/data/useAsyncData';
import '@/locales/i18n';
import type { Services } from '@/services/Services';
import { loadDeviceStore } from '@/state/session/deviceStore';
import type { SessionCache } from '@/state/session/SessionCache';
import { ShareInbox } from '@/state/shares/ShareInbox';

import { ErrorBoundary } from './ErrorBoundary';
import { PreferencesProvider } from './PreferencesProvider';
import { SessionGate } from './SessionGate';

interface AppProps {
  services: Services;
  sessions: SessionCache;
}

function AppContent({ services, sessions }: AppProps) {
  const [shareInbox] = useState(() => new ShareInbox(services));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const deviceStore = useAsyncData(['deviceStore'], () => loadDeviceStore(services.storage));
  if (fontError ?? deviceStore.error) throw fontError ?? deviceStore.error;
  if (!areFontsLoaded || !deviceStore.data) return null;
  return (
    <DeviceStoreContext value={deviceStore.data}>
      <PreferencesProvider>
        <ShareInboxContext value={shareInbox}>
          <SessionGate sessions={sessions} />
        </ShareInboxContext>
      </PreferencesProvider>
    </DeviceStoreContext>
  );
}

export function App({ services, sessions }: AppProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <ErrorBoundary>
              <AppContent services={services} sessions={sessions} />
            </ErrorBoundary>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
