import type { Circle } from '@inkfold/core/documents/circle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

import { CircleCover } from '../circles/CircleCover';
import { StylePreview } from '../circles/StylePreview';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Stack';

const COVER_WIDTH = 112;
const SIDE_COVER_WIDTH = 92;

function getTextName({ planTier, isSpecialEdition }: Circle) {
  if (planTier === 'free') return isSpecialEdition ? 'special' : 'subscription';
  return isSpecialEdition ? 'activeSpecial' : 'active';
}

/** The circle's front page between two other styles, under what a plan means for it. */
export function PlanHero({ circle }: { circle: Circle }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const textName = getTextName(circle);
  const { name, isSpecialEdition } = circle;
  return (
    <View style={styles.hero}>
      <Column gap="xs">
        <AppText
          variant="title"
          color="onHeader"
          role="heading"
          maxFontSizeMultiplier={1.4}
          isCentered
        >
          {t(`plans.hero.${textName}`, { name, tier: t(`plans.tiers.${circle.planTier}`) })}
        </AppText>
        <AppText variant="small" color="onHeaderMuted" isCentered>
          {t(`plans.hero.${textName}Message`)}
        </AppText>
      </Column>
      <View style={styles.covers}>
        <View style={styles.leftCover}>
          <StylePreview
            title={name}
            styleId="magazine"
            width={SIDE_COVER_WIDTH}
            isSpecialEdition={isSpecialEdition}
          />
        </View>
        <View style={styles.centerCover}>
          <CircleCover circle={circle} width={COVER_WIDTH} />
        </View>
        <View style={styles.rightCover}>
          <StylePreview
            title={name}
            styleId="sport"
            width={SIDE_COVER_WIDTH}
            isSpecialEdition={isSpecialEdition}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: {
    gap: SPACING.lg,
    paddingTop: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.header,
  },
  covers: { height: 112, flexDirection: 'row', justifyContent: 'center' },
  centerCover: { zIndex: 1, marginHorizontal: -SPACING.md },
  leftCover: { marginTop: SPACING.xl, transform: [{ rotate: '-8deg' }] },
  rightCover: { marginTop: SPACING.xl, transform: [{ rotate: '8deg' }] },
}));
