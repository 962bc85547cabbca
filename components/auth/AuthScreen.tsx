import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { ThemeContext } from '@/context/ThemeContext';

import { Screen } from '../ui/Screen';
import { Column } from '../ui/Stack';

/** The navy screen of the sign-in steps. It looks the same in dark mode. */
export function AuthScreen({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <ThemeContext value="light">
      <Screen
        background="header"
        header={<View style={{ height: insets.top }} />}
        hasActionBelowField
      >
        <Column gap="lg" style={styles.content}>
          {children}
        </Column>
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    paddingHorizontal: SPACING.sm,
  },
});
