import { useLocales } from 'expo-localization';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useDeviceState } from '@/context/DeviceStoreContext';
import { useServices } from '@/context/ServicesContext';
import { ThemeContext } from '@/context/ThemeContext';
import { i18n } from '@/locales/i18n';

/** Applies the chosen appearance and language, or else the phone's. */
export function PreferencesProvider({ children }: { children: ReactNode }) {
  const { getDeviceLocale } = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useDeviceState('appearance');
  const chosenLanguage = useDeviceState('language');
  const locales = useLocales();

  useEffect(() => {
    void i18n.changeLanguage(chosenLanguage ?? getDeviceLocale().language);
  }, [chosenLanguage, locales, getDeviceLocale]);

  return (
    <ThemeContext value={appearance === 'system' ? systemScheme : appearance}>
      {children}
    </ThemeContext>
  );
}
