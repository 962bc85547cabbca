import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorName } from '@/constants/colors';
import { CONTROL_HEIGHT, MIN_TARGET_SIZE, SPACING } from '@/constants/layout';
import { useColorScheme } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { FocusedStatusBar } from './FocusedStatusBar';
import { IconButton } from './IconButton';
import { Row } from './Stack';

interface AppBarProps {
  title: string;
  /** `close` for a screen that slides up. */
  leading?: 'back' | 'close';
  trailing?: ReactNode;
  color?: ColorName;
}

/** The header of a pushed screen. */
export function AppBar({ title, leading = 'back', trailing, color }: AppBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isDark = useColorScheme() === 'dark';
  return (
    <Row
      gap="xs"
      style={[
        styles.bar,
        { marginTop: insets.top, marginLeft: insets.left, marginRight: insets.right },
      ]}
    >
      <FocusedStatusBar style={isDark ? 'light' : 'dark'} />
      <View style={styles.side}>
        <IconButton
          icon={leading === 'back' ? 'chevron-left' : 'close'}
          color={color}
          label={t(`common.${leading}`)}
          onPress={() => navigation.goBack()}
        />
      </View>
      <AppText
        variant="strong"
        color={color}
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        isCentered
      >
        {title}
      </AppText>
      <View style={[styles.side, styles.trailing]}>
        {trailing || <View style={styles.spacer} />}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: CONTROL_HEIGHT, paddingHorizontal: SPACING.xs },
  side: { flexGrow: 1, minWidth: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center' },
  // As wide as the leading button, so that the title is centred.
  spacer: { width: MIN_TARGET_SIZE },
  trailing: { justifyContent: 'flex-end' },
});
