import type { Circle } from '@inkfold/core/documents/circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SHADOWS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import { useHiddenItems } from '@/hooks/participation/useHiddenItems';
import { redactCover } from '@/state/participation/redactCover';

import { LandscapeIllustration } from '../circles/LandscapeIllustration';
import { Masthead } from '../circles/Masthead';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Stack';
import { StoredPhoto } from '../ui/StoredPhoto';

const PAGE_WIDTH = 156;

/** The circle's year as a bound book, with its title and what it contains. */
export function YearbookCover({ circle, year }: { circle: Circle; year: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hiddenItems = useHiddenItems(circle.id);
  const photo = circle.latestIssue && redactCover(circle.latestIssue.cover, hiddenItems).photo;
  return (
    <Column gap="lg" style={styles.container}>
      <View aria-hidden style={styles.book}>
        <Column gap="sm" style={styles.page}>
          <Masthead
            title={circle.name}
            styleId={circle.style}
            accentColor={circle.accentColor}
            width={PAGE_WIDTH - 2 * SPACING.md}
          />
          <View style={styles.picture}>
            {photo ? (
              <StoredPhoto
                circleId={circle.id}
                photoKey={photo.key}
                style={StyleSheet.absoluteFill}
              />
            ) : (
              <LandscapeIllustration styleId={circle.style} accentColor={circle.accentColor} />
            )}
          </View>
          <AppText variant="subheading" color="onSheet" allowFontScaling={false} isCentered>
            {t('plans.yearbook.cover', { year })}
          </AppText>
        </Column>
      </View>
      <Column gap="xs">
        <AppText variant="title" role="heading" maxFontSizeMultiplier={1.4} isCentered>
          {t('plans.yearbook.heading', { name: circle.name })}
        </AppText>
        <AppText color="muted" isCentered>
          {t('plans.yearbook.message')}
        </AppText>
      </Column>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignItems: 'center', paddingTop: SPACING.sm },
  book: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.header,
    boxShadow: SHADOWS.floating,
    transform: [{ rotate: '-3deg' }],
  },
  page: {
    width: PAGE_WIDTH,
    height: 212,
    padding: SPACING.md,
    borderTopRightRadius: RADIUS.xs,
    borderBottomRightRadius: RADIUS.xs,
    backgroundColor: colors.sheet,
  },
  picture: { flex: 1, overflow: 'hidden', backgroundColor: colors.sheetTint },
}));
