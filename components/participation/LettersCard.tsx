import type { Circle } from '@inkfold/core/documents/circle';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Stack';
import { useUnprintedLetters } from '@/hooks/participation/useContributions';
import { usePrintedHeadline } from '@/hooks/participation/usePrintedHeadline';

import { LetterEditor } from './LetterEditor';
import { TopicCard } from './TopicCard';

function AnsweredHeadline({ circle, postId }: { circle: Circle; postId: string }) {
  const { t } = useTranslation();
  const headline = usePrintedHeadline(circle, postId);
  if (headline === '') return null;
  return <AppText variant="strong">{t('participation.letter.subject', { headline })}</AppText>;
}

/** The user's letters that no issue has printed yet. */
export function LettersCard({ circle }: { circle: Circle }) {
  const { t } = useTranslation();
  const letters = useUnprintedLetters(circle.id);
  if (letters.length === 0) return null;
  return (
    <TopicCard kicker={t('participation.letter.listTitle')}>
      {letters.map((letter) => (
        <Column key={letter.id} gap="sm">
          <AnsweredHeadline circle={circle} postId={letter.postId} />
          <LetterEditor circle={circle} postId={letter.postId} letter={letter} />
        </Column>
      ))}
    </TopicCard>
  );
}
