import { useTranslation } from 'react-i18next';

import { CartoonSuggestion } from '@/components/cartoon/CartoonSuggestion';
import { CircleNotices } from '@/components/circles/CircleNotices';
import { NoCirclesState } from '@/components/circles/NoCirclesState';
import { CorrectionCards } from '@/components/corrections/CorrectionCards';
import { AttentionBanner } from '@/components/newsroom/AttentionBanner';
import { FirstWeekGuide } from '@/components/newsroom/FirstWeekGuide';
import { FormerCircleWork } from '@/components/newsroom/FormerCircleWork';
import { IssueProgressCard } from '@/components/newsroom/IssueProgressCard';
import { NewIssueRow } from '@/components/newsroom/NewIssueRow';
import { NewsroomHeader } from '@/components/newsroom/NewsroomHeader';
import { PostList } from '@/components/newsroom/PostList';
import { PublishedEditionState } from '@/components/newsroom/PublishedEditionState';
import { RefusedEntryCard } from '@/components/newsroom/RefusedEntryCard';
import { RhythmNotice } from '@/components/newsroom/RhythmNotice';
import { NotificationPrompt } from '@/components/notifications/NotificationPrompt';
import { ParticipationCards } from '@/components/participation/ParticipationCards';
import { WaitingShareRow } from '@/components/shares/WaitingShareRow';
import { EditionPanel } from '@/components/special-edition/EditionPanel';
import { OfflineBanner } from '@/components/ui/Banner';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useUnfinishedCartoon } from '@/hooks/cartoon/useCartoonDraft';
import { useSelectedCircle, type OwnCircle } from '@/hooks/circles/useCircles';
import { useCirclePosts } from '@/hooks/drafts/useDrafts';
import { useOutboxEntries } from '@/hooks/participation/useOutbox';
import { useWaitingShare } from '@/hooks/shares/useWaitingShare';
import { isDraftSubmitted } from '@/state/drafts/Draft';

function CircleNewsroom(ownCircle: OwnCircle) {
  const { circle } = ownCircle;
  const entries = useOutboxEntries(circle.id);
  const items = useCirclePosts(circle);
  const cartoon = useUnfinishedCartoon(circle.id);
  const waitingShare = useWaitingShare();
  const isOpen = circle.openIssue !== null;
  const isFirstWeek = !circle.isSpecialEdition && circle.latestIssue === null;
  const hasPost = items.some(({ draft }) => isDraftSubmitted(draft));
  const ownStoryCount = items.filter(({ draft }) => draft.base.isSubmitted).length;
  const isGuideVisible = isFirstWeek && !(hasPost && circle.memberCount > 1);

  return (
    <Screen header={<NewsroomHeader {...ownCircle} />} hasActionBelowField>
      <OfflineBanner />
      <AttentionBanner items={items} circle={circle} />
      {entries.map((entry) => (
        <RefusedEntryCard key={entry.path} entry={entry} />
      ))}
      <CorrectionCards circleId={circle.id} />
      {waitingShare && <WaitingShareRow content={waitingShare} />}
      <CircleNotices circle={circle} />
      {isOpen ? <NewIssueRow circle={circle} /> : <PublishedEditionState circle={circle} />}
      <RhythmNotice {...ownCircle} />
      {isGuideVisible && <FirstWeekGuide {...ownCircle} hasPost={hasPost} />}
      {!circle.isSpecialEdition && (
        <IssueProgressCard {...ownCircle} ownStoryCount={ownStoryCount} />
      )}
      {(items.length > 0 || cartoon || (isOpen && !isGuideVisible)) && (
        <PostList items={items} cartoon={cartoon} circle={circle} />
      )}
      {circle.isSpecialEdition && <EditionPanel {...ownCircle} />}
      <NotificationPrompt {...ownCircle} />
      <ParticipationCards {...ownCircle} />
      <CartoonSuggestion {...ownCircle} />
      <FormerCircleWork />
    </Screen>
  );
}

export function NewsroomScreen() {
  const { t } = useTranslation();
  const selected = useSelectedCircle();
  if (selected.data) {
    return <CircleNewsroom key={selected.data.circle.id} {...selected.data} />;
  }
  return (
    <Screen header={<TabHeader title={t('common.tabs.Newsroom')} />}>
      <FormerCircleWork />
      {selected.data === null ? <NoCirclesState /> : <LoadingState state={selected} />}
    </Screen>
  );
}
