import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles, useColors } from '@/context/ThemeContext';

interface DrawingFrameProps {
  /** A JPEG. Without one, the frame shows a brush. */
  base64: string | undefined;
  isBusy: boolean;
  /** Without a label, the drawing is decorative. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** A square comic panel with its ink border. */
export function DrawingFrame({ base64, isBusy, label, style }: DrawingFrameProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.frame, style]}>
      {base64 !== undefined && (
        <Image
          source={{ uri: `data:image/jpeg;base64,${base64}` }}
          cachePolicy="none"
          accessible={label !== undefined}
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      )}
      {base64 === undefined && !isBusy && <Icon name="brush" size={32} color="onSheet" />}
      {isBusy && (
        <View style={styles.spinner}>
          <ActivityIndicator color={colors.onSheet} aria-label={t('cartoon.drawing')} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: RADIUS.xs,
    borderColor: colors.onSheet,
    backgroundColor: colors.sheetTint,
  },
  spinner: { padding: SPACING.sm, borderRadius: RADIUS.pill, backgroundColor: colors.sheet },
}));
