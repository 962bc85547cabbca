import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { MAX_CONTENT_WIDTH, RADIUS, SHADOWS, SPACING } from '@/constants/layout';
import { TOAST_MS } from '@/constants/motion';
import { createThemedStyles } from '@/context/ThemeContext';
import { toastStore } from '@/state/ui/toastStore';

import { AppText } from './AppText';

/** Clears the tab bar and a pinned action. */
const BOTTOM_OFFSET = 104;

/** Shows the message of `showToast`, above the keyboard. Mounted once. */
export function Toast() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast } = useStore(toastStore);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => toastStore.setState({ toast: null }), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      {toast && (
        <Animated.View entering={FadeIn} exiting={FadeOut} style={styles.toast}>
          <AppText variant="label" color="background" isCentered>
            {toast.message}
          </AppText>
        </Animated.View>
      )}
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.text,
    boxShadow: SHADOWS.floating,
  },
}));
