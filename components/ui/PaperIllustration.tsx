import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { APP_FONTS } from '@/constants/fonts';
import type { IconName } from '@/constants/IconName';
import { RADIUS, SHADOWS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Stack';

const LINE_WIDTHS = ['100%', '100%', '100%', '100%', '62%'] as const;
/** Below this window height the text lines are omitted, so that the screen's action stays visible. */
const COMPACT_WINDOW_HEIGHT = 700;

/** A tilted front page whose picture is `icon`: the art of empty and error states. */
export function PaperIllustration({ icon }: { icon: IconName }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <View aria-hidden style={styles.sheet}>
      <AppText color="onSheet" isCentered allowFontScaling={false} style={styles.masthead}>
        {t('circles.placeholderTitle')}
      </AppText>
      <View style={styles.rules} />
      <View style={[styles.picture, isCompact && styles.compactPicture]}>
        <Icon name={icon} size={44} color="accent" />
      </View>
      {!isCompact && (
        <Row gap="sm">
          {['left', 'right'].map((side) => (
            <Column key={side} style={styles.column}>
              {LINE_WIDTHS.map((width, index) => (
                <View key={index} style={[styles.line, { width }]} />
              ))}
            </Column>
          ))}
        </Row>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    width: 156,
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.xs,
    backgroundColor: colors.sheet,
    boxShadow: SHADOWS.floating,
    transform: [{ rotate: '-4deg' }],
  },
  masthead: {
    fontFamily: APP_FONTS.masthead,
    fontSize: 25,
    lineHeight: 28,
    marginBottom: -SPACING.xs,
  },
  rules: { height: 6, borderTopWidth: 2.5, borderBottomWidth: 1, borderColor: colors.onSheet },
  picture: {
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 2,
    backgroundColor: colors.sheetTint,
  },
  compactPicture: { height: 56 },
  column: { flex: 1, gap: 6 },
  line: { height: 3, borderRadius: 2, backgroundColor: colors.sheetLine },
}));
