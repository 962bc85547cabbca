import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import { LEVEL_COUNT } from '@/hooks/drafts/useDictation';

const BAR_WIDTH = 4;
const HEIGHT = 72;

/** The recent microphone levels, newest on the right. */
export function LevelMeter({ levels }: { levels: number[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const silence = Array<number>(LEVEL_COUNT - levels.length).fill(0);
  return (
    <View accessible role="img" aria-label={t('composer.dictation.level')} style={styles.meter}>
      {[...silence, ...levels].map((level, index) => (
        <View key={index} style={[styles.bar, { height: Math.max(BAR_WIDTH, level * HEIGHT) }]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  meter: {
    height: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  bar: { width: BAR_WIDTH, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
