import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from './Stack';

/** Longer than the system's double-tap interval. */
const DELAY_MS = 500;

/** For buttons that replace the one just pressed: the second tap of a double tap cannot reach them. */
export function DelayedActions({ children }: { children: ReactNode }) {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Column gap="sm" aria-hidden={!isVisible} style={!isVisible && styles.hidden}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
