import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** Looks like a search field on the navy header, and opens the search screen. */
export function SearchButton({ circleId }: { circleId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Touchable
      label={t('search.open')}
      onPress={() => navigation.navigate('Search', { circleId })}
      style={styles.button}
    >
      <Icon name="magnify" size={20} color="onHeader" />
      <AppText color="onHeader" numberOfLines={1} maxFontSizeMultiplier={1.5}>
        {t('search.open')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.headerControl,
  },
}));
