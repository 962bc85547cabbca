import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import { SHEET_CLOSE_MS, SHEET_OPEN_MS } from '@/constants/motion';
import { createThemedStyles } from '@/context/ThemeContext';
import { useBackHandler } from '@/hooks/useBackHandler';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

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

/** A bottom sheet as tall as its content, which scrolls when it exceeds the screen. */
export function Sheet({ isOpen, onClose, title, header, hasOwnGestures, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const modal = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);
  const openAnimation = useBottomSheetTimingConfigs({ duration: SHEET_OPEN_MS });
  useBackHandler(isOpen, onClose);

  useEffect(() => {
    if (isOpen === isPresented.current) return;
    isPresented.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) modal.current?.present();
    else modal.current?.dismiss({ duration: SHEET_CLOSE_MS });
  }, [isOpen]);

  function handleDismiss() {
    if (!isPresented.current) return;
    isPresented.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modal}
      onDismiss={handleDismiss}
      stackBehavior="push"
      enableContentPanningGesture={!hasOwnGestures}
      accessible={false}
      accessibilityLabel={title}
      animationConfigs={openAnimation}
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

const useStyles = createThemedStyles((colors) => ({
  background: { backgroundColor: colors.card, borderRadius: RADIUS.sheet },
  handle: { width: 40, backgroundColor: colors.inputBorder },
  header: { justifyContent: 'space-between', marginRight: -SPACING.sm, marginBottom: -SPACING.sm },
  content: { paddingHorizontal: SPACING.xl },
}));
