import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import type { Services } from '@/services/Services';

import { App } from './App';

/** Starts the app. Each entry point calls it with its own services. */
export function registerApp(services: Services): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
}
