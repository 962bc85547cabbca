import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/layout';

/** Constant, so that switching to the read-aloud controls does not change the page size. */
const TOOLBAR_HEIGHT = 62;

/** The row of `ToolbarButton`s below the page. */
export function ReaderToolbar({ ruleColor, children }: { ruleColor: string; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { borderColor: ruleColor, paddingBottom: insets.bottom }]}>
      <View testID="paper-toolbar" style={styles.buttons}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth, alignItems: 'center' },
  buttons: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    height: TOOLBAR_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
  },
});
