import type { Circle } from '@inkfold/core/documents/circle';
import { POST_KINDS } from '@inkfold/core/posts/postKinds';
import { getPostTitle } from '@inkfold/core/text/getPostTitle';
import { useTranslation } from 'react-i18next';

import type { DraftListItem } from '@/hooks/drafts/useDrafts';
import { useOpenPost } from '@/hooks/drafts/useOpenPost';
import { usePostStatusText } from '@/hooks/drafts/usePostStatusText';
import { useSheetItem } from '@/hooks/ui/useSheetItem';
import { getIntervalContext } from '@/locales/getIntervalContext';

import { DraftNotice } from '../composer/DraftNotice';
import { DraftThumbnail } from '../composer/DraftThumbnail';
import { ForkChoices } from '../composer/ForkChoices';
import { LateRemovalChoices } from '../composer/LateRemovalChoices';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { PostActions } from './PostActions';
import { PostSummary } from './PostSummary';

interface PostCardProps {
  item: DraftListItem;
  circle: Circle;
  /** False while the composer covers the Newsroom, where the notices are shown instead. */
  hasNotice: boolean;
}

export function PostCard({ item: { draft, status }, circle, hasNotice }: PostCardProps) {
  const { t } = useTranslation();
  const openPost = useOpenPost();
  const { pill, consequence } = usePostStatusText(status, circle);
  const choice = useSheetItem<{ name: 'forked' | 'removalTooLate'; consequence: string }>();
  const { id, fields, photos, continuationIds } = draft;
  const { name } = status;
  const title =
    getPostTitle(fields, circle.language) ||
    t(`composer.kinds.${fields.kind}`, { context: getIntervalContext(circle) });
  const isSeries = continuationIds.length > 0;
  const chooseAction =
    consequence && (name === 'forked' || name === 'removalTooLate')
      ? { label: t('newsroom.decide'), onPress: () => choice.open({ name, consequence }) }
      : undefined;

  return (
    <PostSummary
      title={title}
      detail={isSeries ? t('newsroom.series', { photoCount: photos.length }) : undefined}
      pill={pill}
      thumbnail={
        photos[0] ? (
          <DraftThumbnail draftId={id} photoId={photos[0].id} />
        ) : (
          <Icon name={POST_KINDS[fields.kind].icon} size={28} color="primary" />
        )
      }
      onPress={() => openPost(draft)}
      renderActions={(closeSheet) => <PostActions draft={draft} onDone={closeSheet} />}
    >
      {hasNotice && consequence && (
        <Banner tone="warning" message={consequence} action={chooseAction} />
      )}
      {hasNotice && <DraftNotice draftId={id} status={status} />}
      <Sheet isOpen={choice.isOpen} onClose={choice.close} title={title}>
        <AppText color="muted">{choice.item?.consequence}</AppText>
        {choice.item?.name === 'forked' ? (
          <ForkChoices
            draftId={id}
            circle={circle}
            onSubmitted={choice.close}
            onSettled={choice.close}
          />
        ) : (
          <LateRemovalChoices draftId={id} onChosen={choice.close} />
        )}
      </Sheet>
    </PostSummary>
  );
}
