import type { Page } from '@inkfold/core/typesetting/Page';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ScaledPageProps {
  page: Page;
  scale: number;
  /** Draws `page` at its own size. */
  children: ReactNode;
}

export function ScaledPage({ page: { width, height }, scale, children }: ScaledPageProps) {
  return (
    <View style={[styles.frame, { width: width * scale, height: height * scale }]}>
      <View style={[styles.page, { width, height, transform: [{ scale }] }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  page: { position: 'absolute', transformOrigin: 'top left' },
});
