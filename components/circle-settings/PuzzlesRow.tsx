import type { Circle } from '@inkfold/core/documents/circle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUpdateCircle } from '@/hooks/circles/useCircles';
import { useOptimisticValue } from '@/hooks/data/useOptimisticValue';

import { AppText } from '../ui/AppText';
import { SheetRow } from '../ui/SheetRow';
import { SwitchRow } from '../ui/SwitchRow';

const PUZZLES = [
  { kind: 'crossword', field: 'isCrosswordDisabled', icon: 'alphabetical' },
  { kind: 'sudoku', field: 'isSudokuDisabled', icon: 'numeric' },
  { kind: 'quiz', field: 'isQuizDisabled', icon: 'head-question-outline' },
] as const;

function PuzzleSwitch({ circle, puzzle }: { circle: Circle; puzzle: (typeof PUZZLES)[number] }) {
  const { t } = useTranslation();
  const updateCircle = useUpdateCircle(circle.id);
  const [isEnabled, setIsEnabled] = useOptimisticValue(!circle[puzzle.field], (value) =>
    updateCircle({ [puzzle.field]: !value }),
  );
  return (
    <SwitchRow
      title={t(`puzzles.${puzzle.kind}.title`)}
      icon={puzzle.icon}
      value={isEnabled}
      onChange={setIsEnabled}
    />
  );
}

export function PuzzlesRow({ circle }: { circle: Circle }) {
  const { t } = useTranslation();
  const enabledTitles = PUZZLES.filter(({ field }) => !circle[field]).map(({ kind }) =>
    t(`puzzles.${kind}.title`),
  );
  return (
    <SheetRow
      title={t('puzzles.title')}
      subtitle={enabledTitles.join(', ') || t('puzzles.settings.none')}
      icon="puzzle-outline"
    >
      {() => (
        <>
          <AppText color="muted">{t('puzzles.settings.hint')}</AppText>
          <View>
            {PUZZLES.map((puzzle) => (
              <PuzzleSwitch key={puzzle.kind} circle={circle} puzzle={puzzle} />
            ))}
          </View>
        </>
      )}
    </SheetRow>
  );
}
