import type { CrosswordClue } from '@inkfold/core/puzzles/puzzleSchemas';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useIsTallWindow } from '@/hooks/ui/useIsTallWindow';

const MAX_FONT_SCALE = 1.4;

interface ClueBarProps {
  clue: CrosswordClue;
  onStep(step: 1 | -1): void;
}

/** Has a fixed height, so that the grid keeps its size from clue to clue. A longer clue scrolls. */
export function ClueBar({ clue, onStep }: ClueBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTall = useIsTallWindow();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const heading = `${t(`puzzles.crossword.clueNames.${clue.dir}`, { number: clue.number })} · ${t('puzzles.crossword.letterCount', { count: clue.answer.length })}`;
  useAnnouncement(`${heading}. ${clue.text}`);
  return (
    <Row style={[styles.bar, { height: isTall ? 128 * fontScale : 88 }]}>
      <IconButton
        icon="chevron-left"
        color="onPage"
        label={t('puzzles.crossword.previousClue')}
        onPress={() => onStep(-1)}
      />
      <ScrollView key={heading} style={styles.scroller} contentContainerStyle={styles.texts}>
        <AppText variant="overline" color="warning" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {heading}
        </AppText>
        <AppText
          variant={isTall ? 'prose' : 'small'}
          color="onPage"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {clue.text}
        </AppText>
      </ScrollView>
      <IconButton
        icon="chevron-right"
        color="onPage"
        label={t('puzzles.crossword.nextClue')}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { gap: 0, borderRadius: RADIUS.control, backgroundColor: colors.pageHighlight },
  scroller: { flex: 1, alignSelf: 'stretch' },
  texts: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.xs },
}));
