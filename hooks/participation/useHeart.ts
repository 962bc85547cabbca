import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import {
  getOwnDocumentId,
  getOwnHeartsSource,
  heartSchema,
} from '@/services/queries/participationSources';
import { sendHeart, withdrawContribution } from '@/state/participation/contributionWrites';
import { showToast } from '@/state/ui/toastStore';

import { useToastAction } from '../data/useAction';
import { useLiveData } from '../data/useLiveData';
import { usePendingWrites } from './useOutbox';

/** Returns the user's heart on a post, if any, and all their hearts in the circle. A printed heart can no longer be toggled. */
export function useHeart(circleId: string, postId: string) {
  const { t } = useTranslation();
  const session = useSession();
  const heartId = getOwnDocumentId(postId, session.userId);
  const { data } = useLiveData(getOwnHeartsSource(circleId, session.userId));
  const hearts = usePendingWrites(circleId, 'reactions', heartSchema, data);
  const heart = hearts.find(({ id }) => id === heartId);

  const toggle = useToastAction(async () => {
    if (heart?.issueId) return showToast(t('participation.heart.printed'));
    void Haptics.selectionAsync();
    if (heart) await withdrawContribution(session, 'heart', { circleId, id: heartId });
    else await sendHeart(session, circleId, postId);
  });
  return { heart, hearts, toggleHeart: () => void toggle.run() };
}
