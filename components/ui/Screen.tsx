import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorName } from '@/constants/colors';
import { CONTROL_HEIGHT, MAX_CONTENT_WIDTH, SPACING } from '@/constants/layout';
import { createThemedStyles, useColors } from '@/context/ThemeContext';

import { Column } from './Stack';

/** The tab bar's centre button rises this far into the screen. */
const TAB_BUTTON_CLEARANCE = SPACING.xxxl;

interface ScreenProps {
  /** An `AppBar` or a `TabHeader`; it covers the top inset. */
  header: ReactNode;
  /** Pinned to the bottom, and above the keyboard. */
  footer?: ReactNode;
  background?: ColorName;
  /** For content that scrolls by itself. A list takes `useContentStyle()` as its content style. */
  isScrollDisabled?: boolean;
  /** Also keeps the button that follows the focused field above the keyboard. */
  hasActionBelowField?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** Returns the padding and width of scrolling content, clear of the tab bar and the home indicator. */
export function useContentStyle() {
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingTop: SPACING.lg,
    paddingLeft: SPACING.lg + insets.left,
    paddingRight: SPACING.lg + insets.right,
    paddingBottom: SPACING.lg + (isInTab ? TAB_BUTTON_CLEARANCE : insets.bottom),
  } as const;
}

/** Owns safe areas, scrolling and the keyboard. */
export function Screen({
  header,
  footer,
  background = 'background',
  isScrollDisabled,
  hasActionBelowField,
  scrollRef,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentStyle = useContentStyle();
  const backgroundColor = useColors()[background];
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.fill, { backgroundColor }]}>
      {header}
      {isScrollDisabled ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={
            (footer ? footerHeight : 0) +
            SPACING.xxxl +
            (hasActionBelowField ? 2 * CONTROL_HEIGHT : 0)
          }
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[contentStyle, styles.content]}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.footer, { backgroundColor, paddingBottom: insets.bottom }]}
        >
          <Column
            gap="sm"
            style={[contentStyle, styles.footerContent]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </Column>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.lg },
  footer: { borderTopWidth: 1, borderColor: colors.border },
  footerContent: { paddingTop: SPACING.md, paddingBottom: SPACING.md },
}));
