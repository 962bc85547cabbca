import type { PuzzleKind } from '@inkfold/core/puzzles/puzzleSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TouchableCard } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Column } from '@/components/ui/Stack';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

export const THUMBNAIL_SIZE = 80;

interface PuzzleCardProps {
  kind: PuzzleKind;
  /** Absent for a card that is no game. */
  status?: { progress: number; isSolved: boolean };
  solvedLabel?: string;
  onOpen(kind: PuzzleKind): void;
  /** The thumbnail. */
  children: ReactNode;
}

export function PuzzleCard({ kind, status, solvedLabel, onOpen, children }: PuzzleCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(`puzzles.${kind}.title`);

  function getPillProps() {
    if (!status) return { icon: 'eye-outline', label: t('puzzles.solution.open') } as const;
    if (status.isSolved) {
      return { tone: 'success', icon: 'check', label: solvedLabel ?? t('puzzles.solved') } as const;
    }
    if (status.progress === 0) return { icon: 'play', label: t('puzzles.play') } as const;
    const label = t('puzzles.percentFilled', { percent: Math.round(status.progress * 100) });
    return { tone: 'warning', icon: 'pencil-outline', label } as const;
  }

  const pillProps = getPillProps();
  return (
    <TouchableCard
      label={`${title}, ${pillProps.label}`}
      onPress={() => onOpen(kind)}
      style={styles.card}
    >
      <View style={styles.thumbnail} aria-hidden>
        {children}
      </View>
      <Column gap="xs" style={styles.texts}>
        <AppText variant="subheading" color="onPage" role="heading" maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        <AppText variant="small" color="muted">
          {t(`puzzles.${kind}.description`)}
        </AppText>
        <Pill {...pillProps} />
      </Column>
    </TouchableCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderColor: colors.pageLine,
    backgroundColor: colors.pageCell,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE + SPACING.lg,
    height: THUMBNAIL_SIZE + SPACING.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    backgroundColor: colors.pageTint,
  },
  texts: { flex: 1 },
}));
