import type { Circle } from '@inkfold/core/documents/circle';
import { LIMITS } from '@inkfold/core/limits';
import { getPrintIssueNumber } from '@inkfold/core/participation/getPrintIssueNumber';
import { takeWhile } from 'es-toolkit/array/takeWhile';
import { useTranslation } from 'react-i18next';

import { useNow } from '../ui/useNow';

export type MessageKind = 'letter' | 'answer' | 'question';

export interface QueuedMessage {
  id: string;
  createdAt: number;
}

export interface PrintSchedule {
  issueNumber: number;
  /** States the limit, if it is the reason for a later issue. */
  limitText: string | null;
}

const MESSAGE_LIMITS = {
  letter: LIMITS.lettersPerMemberAndIssue,
  question: LIMITS.questionsPerMemberAndIssue,
  answer: Infinity,
};

/**
 * Returns which issue prints `message` as it is stored, and which one prints the form's text.
 * `queue` lists the user's unprinted messages of this kind, oldest first.
 */
export function useMessageSchedule(
  circle: Circle,
  kind: MessageKind,
  message: QueuedMessage | undefined,
  queue: QueuedMessage[],
): { stored: PrintSchedule; unsent: PrintSchedule } {
  const { t } = useTranslation();
  const now = useNow();
  const limit = MESSAGE_LIMITS[kind];
  const isOther = ({ id }: QueuedMessage) => id !== message?.id;

  function getSchedule(sentAt: number, earlierMessages: QueuedMessage[]): PrintSchedule {
    const earlierTimes = earlierMessages.map(({ createdAt }) => createdAt);
    const issueNumber = getPrintIssueNumber(circle, sentAt, { limit, earlierTimes });
    const isDelayed = kind !== 'answer' && issueNumber > getPrintIssueNumber(circle, sentAt);
    return {
      issueNumber,
      limitText: isDelayed ? t(`participation.${kind}.limit`, { limit }) : null,
    };
  }

  return {
    stored: getSchedule(message?.createdAt ?? now, takeWhile(queue, isOther)),
    // An edit renews `createdAt`, so it moves a message to the end of the queue.
    unsent: getSchedule(now, queue.filter(isOther)),
  };
}
