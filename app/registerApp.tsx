import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { getDeviceLocale } from '@/services/device/getDeviceLocale';
import type { Services } from '@/services/Services';
import { handlePush } from '@/state/notifications/handlePush';
import { getMessageContent } from '@/state/widget/widgetContent';

import { App } from './App';

/** Starts the app. Each entry point calls it with its own services. */
export function registerApp(services: Services): void {
  void SplashScreen.preventAutoHideAsync();
  services.homeWidget.initialize(getMessageContent('signedOut', getDeviceLocale().language));
  services.notifications.setPushHandler((data) => handlePush(services, data));
  registerRootComponent(() => <App services={services} />);
}
