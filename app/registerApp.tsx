import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { i18n } from '@/locales/i18n';
import type { Services } from '@/services/Services';
import { sendInBackground } from '@/state/deadlines/sendInBackground';
import { handlePush } from '@/state/notifications/handlePush';
import { prefetchPushedIssue } from '@/state/notifications/prefetchPushedIssue';
import { SessionCache } from '@/state/session/SessionCache';
import { getMessageContent } from '@/state/widget/widgetContent';

import { App } from './App';

/** Starts the app. Each entry point calls it with its own services. */
export function registerApp(services: Services): void {
  void SplashScreen.preventAutoHideAsync();
  const { language } = services.getDeviceLocale();
  void i18n.changeLanguage(language);
  services.homeWidget.initialize(getMessageContent('signedOut', language));
  const sessions = new SessionCache(services);
  services.notifications.setPushHandler(async (data) => {
    await Promise.all([
      handlePush(services, sessions, data),
      prefetchPushedIssue(services, sessions, data),
    ]);
  });
  services.backgroundTask.setHandler(() => sendInBackground(services, sessions));
  registerRootComponent(() => <App services={services} sessions={sessions} />);
}
