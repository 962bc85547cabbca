import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import { SHEET_CLOSE_MS, SHEET_OPEN_MS } from '@/constants/motion';
import { createThemedStyles } from '@/context/ThemeContext';
import { useBackHandler } from '@/hooks/ui/useBackHandler';
import { useCounter } from '@/hooks/ui/useCounter';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

const CLOSE_ANIMATION = { duration: SHEET_CLOSE_MS };

export const IsInSheetContext = createContext(false);

interface SheetProps {
  isOpen: boolean;
  /** The user has dismissed the sheet; set `isOpen` to false. */
  onClose(): void;
  title: string;
  /** Replaces the visible title. */
  header?: ReactNode;
  /** For content such as a wheel or a slider, whose drags must not move the sheet. */
  hasOwnGestures?: boolean;
  /** Rendered at the root of the app: `useNavigation` there returns the root navigation, and `useRoute` fails. */
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
  );
}

/** VoiceOver skips only the siblings of a modal view, and this one is a sibling of the navigator. */
function ModalContainer({ children }: { children?: ReactNode }) {
  return (
    <View accessibilityViewIsModal style={containerStyles.container}>
      {children}
    </View>
  );
}

/** A bottom sheet as tall as its content, which scrolls when it exceeds the screen. */
export function Sheet({ isOpen, onClose, title, header, hasOwnGestures, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const modal = useRef<BottomSheetModal>(null);
  const phase = useRef<'closed' | 'open' | 'closing'>('closed');
  const [dismissalCount, countDismissal] = useCounter();
  const openAnimation = useBottomSheetTimingConfigs({ duration: SHEET_OPEN_MS });
  useBackHandler(isOpen, onClose);

  // The library ignores `present` while the sheet is closing, so reopening waits for the dismissal.
  useEffect(() => {
    if (phase.current !== (isOpen ? 'closed' : 'open')) return;
    phase.current = isOpen ? 'open' : 'closing';
    Keyboard.dismiss();
    if (isOpen) modal.current?.present();
    else modal.current?.dismiss(CLOSE_ANIMATION);
  }, [isOpen, dismissalCount]);

  /** The library ignores `dismiss` until the content has been measured, and opens the sheet anyway. */
  function handleChange(index: number) {
    if (index >= 0 && phase.current === 'closing') modal.current?.dismiss(CLOSE_ANIMATION);
  }

  function handleDismiss() {
    const isUserDismissal = phase.current === 'open';
    phase.current = 'closed';
    if (isUserDismissal) onClose();
    else countDismissal();
  }

  return (
    <BottomSheetModal
      ref={modal}
      onChange={handleChange}
      onDismiss={handleDismiss}
      stackBehavior="push"
      enableContentPanningGesture={!hasOwnGestures}
      accessible={false}
      accessibilityLabel={title}
      animationConfigs={openAnimation}
      containerComponent={ModalContainer}
      backdropComponent={Backdrop}
      topInset={insets.top}
      maxDynamicContentSize={height - insets.top - SPACING.xxl}
      keyboardBlurBehavior="restore"
      style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          gap="lg"
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
        >
          <Row style={styles.header}>
            {header ?? (
              <AppText variant="heading" role="heading">
                {title}
              </AppText>
            )}
            <IconButton icon="close" color="muted" label={t('common.close')} onPress={onClose} />
          </Row>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const containerStyles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});

const useStyles = createThemedStyles((colors) => ({
  background: { backgroundColor: colors.card, borderRadius: RADIUS.sheet },
  handle: { width: 40, backgroundColor: colors.inputBorder },
  header: { justifyContent: 'space-between', marginRight: -SPACING.sm, marginBottom: -SPACING.sm },
  content: { paddingHorizontal: SPACING.xl },
}));
