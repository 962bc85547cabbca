import type { Circle } from '@inkfold/core/documents/circle';
import { LIMITS } from '@inkfold/core/limits';
import { getPrintIssueNumber } from '@inkfold/core/participation/getPrintIssueNumber';
import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useUnprintedLetters } from '@/hooks/participation/useContributions';
import { useHeart } from '@/hooks/participation/useHeart';
import { useMessageSchedule } from '@/hooks/participation/useMessageSchedule';
import { useNow } from '@/hooks/ui/useNow';

import type { SentMessage } from './MessageEditor';

interface ReactionRowsProps {
  circle: Circle;
  postId: string;
  letter: SentMessage | undefined;
  onOpenLetter(): void;
}

/** The heart and the letter among a post's actions. */
export function ReactionRows({ circle, postId, letter, onOpenLetter }: ReactionRowsProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { heart, hearts, toggleHeart } = useHeart(circle.id, postId);
  const letters = useUnprintedLetters(circle.id);
  const letterSchedule = useMessageSchedule(circle, 'letter', letter, letters).stored;

  function getHeartNote(): string {
    if (heart?.issueId) return t('participation.printed');
    const earlierTimes = hearts
      .filter(({ issueId, createdAt }) => !issueId && createdAt < (heart?.createdAt ?? Infinity))
      .map(({ createdAt }) => createdAt);
    const limit = LIMITS.heartsPerMemberAndIssue;
    const sentAt = heart?.createdAt ?? now;
    const number = getPrintIssueNumber(circle, sentAt, { limit, earlierTimes });
    const isDeferred = number > getPrintIssueNumber(circle, sentAt);
    return compact([
      t('participation.printsIn', { number }),
      isDeferred && t('participation.heart.limit', { limit }),
      heart && t('participation.heart.undo'),
    ]).join(' · ');
  }

  return (
    <>
      <ListRow
        icon={heart ? 'heart' : 'heart-outline'}
        title={t(heart ? 'participation.heart.sent' : 'participation.heart.send')}
        subtitle={getHeartNote()}
        trailing={null}
        onPress={toggleHeart}
      />
      <ListRow
        icon={letter ? 'email-check-outline' : 'email-edit-outline'}
        title={t(letter ? 'participation.letter.label' : 'participation.letter.write')}
        subtitle={t('participation.printsIn', { number: letterSchedule.issueNumber })}
        trailing={null}
        onPress={onOpenLetter}
      />
    </>
  );
}
