import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useMemo, useState, type ReactNode } from 'react';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Toast } from '@/components/ui/Toast';
import { useColors, useColorScheme } from '@/context/ThemeContext';

interface NavigationRootProps {
  /** Mounted once navigation is ready. */
  effects?: ReactNode;
  children: ReactNode;
}

/** A navigator, with the sheets and the toast above it. */
export function NavigationRoot({ effects, children }: NavigationRootProps) {
  const { background, border, card, primary, text } = useColors();
  const isDark = useColorScheme() === 'dark';
  const [isReady, setIsReady] = useState(false);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background, border, card, primary, text },
    }),
    [isDark, background, border, card, primary, text],
  );

  function handleReady() {
    setIsReady(true);
    SplashScreen.hide();
  }

  return (
    <NavigationContainer theme={theme} onReady={handleReady}>
      <BottomSheetModalProvider>
        {children}
        {isReady && effects}
        <ConfirmationSheet />
      </BottomSheetModalProvider>
      <Toast />
    </NavigationContainer>
  );
}
