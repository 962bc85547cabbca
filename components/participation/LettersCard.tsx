import type { Circle } from '@inkfold/core/documents/circle';
import { useTranslation } from 'react-i18next';

import { useUnprintedLetters } from '@/hooks/useContributions';

import { LetterEditor } from './LetterEditor';
import { TopicCard } from './TopicCard';

/** The user's letters that no issue has printed yet. */
export function LettersCard({ circle }: { circle: Circle }) {
  const { t } = useTranslation();
  const letters = useUnprintedLetters(circle.id);
  if (letters.length === 0) return null;
  return (
    <TopicCard kicker={t('participation.letter.listTitle')}>
      {letters.map((letter) => (
        <LetterEditor key={letter.id} circle={circle} postId={letter.postId} letter={letter} />
      ))}
    </TopicCard>
  );
}
