import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTROL_HEIGHT, MIN_TARGET_SIZE, SPACING } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';
import { useBackHandler } from '@/hooks/ui/useBackHandler';

import { AppText } from '../ui/AppText';
import { FocusedStatusBar } from '../ui/FocusedStatusBar';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';

const FADE_MS = 150;

interface ReaderOverlayProps {
  title: string;
  /** A black ground in both colour schemes. */
  isDark?: boolean;
  trailing?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** A view that covers the reader. It is not a route, because the sample issue needs it while signed out. */
export function ReaderOverlay({ title, isDark, trailing, onClose, children }: ReaderOverlayProps) {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const backgroundColor = useColors()[isDark ? 'backdrop' : 'background'];
  const color = isDark ? 'onHeader' : 'text';
  useBackHandler(useIsFocused(), onClose);
  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(FADE_MS)}
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor, paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {isDark && <FocusedStatusBar style="light" />}
      <Row gap="xs" style={styles.bar}>
        <IconButton icon="close" color={color} label={t('common.close')} onPress={onClose} />
        <AppText
          variant="strong"
          color={color}
          role="heading"
          maxFontSizeMultiplier={1.5}
          isCentered
        >
          {title}
        </AppText>
        <View style={styles.trailing}>{trailing}</View>
      </Row>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.xs,
    justifyContent: 'space-between',
  },
  trailing: { width: MIN_TARGET_SIZE },
});
