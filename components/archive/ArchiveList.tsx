import type { Circle } from '@inkfold/core/documents/circle';
import type { Issue } from '@inkfold/core/documents/issue';
import { getEntitlements } from '@inkfold/core/plans/entitlements';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/layout';
import { useSession } from '@/context/SessionContext';
import { useIsOnline } from '@/hooks/data/useIsOnline';
import { useArchive } from '@/hooks/issues/useArchive';
import { usePlanNotice } from '@/hooks/plans/usePlanNotice';
import { useErrorMessage } from '@/hooks/ui/useErrorMessage';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { useNow } from '@/hooks/ui/useNow';

import { Banner, OfflineBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Hint } from '../ui/Hint';
import { LoadingState } from '../ui/LoadingState';
import { useContentStyle } from '../ui/Screen';
import { Column } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { ArchiveSkeleton } from './ArchiveSkeleton';
import { ArchiveTile } from './ArchiveTile';

const GUTTER = SPACING.lg;

function EmptyArchive({ circle: { openIssue, isSpecialEdition } }: { circle: Circle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstantDate } = useFormatter();
  const date = openIssue && formatInstantDate(openIssue.publishAt);
  const openNewsroom = () => navigation.navigate('Tabs', { screen: 'Newsroom' });
  if (isSpecialEdition && date) {
    return (
      <EmptyState
        icon="gift-outline"
        title={t('archive.emptyEdition.title')}
        message={t('archive.emptyEdition.message', { date })}
      >
        <Button label={t('newsroom.empty.edition.action')} onPress={openNewsroom} />
      </EmptyState>
    );
  }

  const message = date ? t('archive.emptyMessageWithDate', { date }) : t('archive.emptyMessage');
  return (
    <EmptyState icon="archive-outline" title={t('archive.emptyTitle')} message={message}>
      <Button label={t('archive.openNewsroom')} onPress={openNewsroom} />
      <Button
        label={t('auth.sample')}
        variant="outline"
        onPress={() => navigation.navigate('SampleIssue')}
      />
    </EmptyState>
  );
}

function PhotoLimitNote({ circle }: { circle: Circle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { photoRetentionDays } = getEntitlements(circle);
  const notice = usePlanNotice(circle);
  if (photoRetentionDays === null && notice?.stage !== 'upcoming') return null;
  const message = notice
    ? `${notice.title}. ${notice.message}`
    : t('archive.photoLimit', { dayCount: photoRetentionDays });
  return (
    <Touchable
      label={message}
      onPress={() => navigation.navigate('Plans', { circleId: circle.id })}
    >
      <Banner tone={notice ? 'warning' : 'neutral'} icon="clock-outline" message={message} />
    </Touchable>
  );
}

/** The covers of a circle's issues, newest first. */
export function ArchiveList({ circle }: { circle: Circle }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { paddingTop, paddingBottom } = useContentStyle();
  const isOnline = useIsOnline();
  const now = useNow();
  const openedIssueIds = useStore(useSession().selection, (state) => state.openedIssueIds);
  const { issues, records, firstPage, hasMore, loadMore, loadMoreError } = useArchive(circle.id);

  const insets = useSafeAreaInsets();
  const { width: windowWidth } = useWindowDimensions();
  const width = Math.min(MAX_CONTENT_WIDTH, windowWidth - insets.left - insets.right);
  const columnCount = width < MAX_CONTENT_WIDTH ? 2 : 3;
  const coverWidth = Math.floor((width - GUTTER) / columnCount - GUTTER);

  function renderIssue({ item: issue }: { item: Issue }) {
    return (
      <ArchiveTile
        circle={circle}
        issue={issue}
        width={coverWidth}
        now={now}
        isNew={issue.id === circle.latestIssue?.id && !openedIssueIds.includes(issue.id)}
        isSaved={records[issue.id]?.hasAllPhotos ?? false}
      />
    );
  }

  function renderRetry(error: unknown, onPress: () => void) {
    const action = { label: t('common.retry'), onPress };
    return (
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        message={getErrorMessage(error)}
        action={action}
      />
    );
  }

  function renderFooter() {
    if (!hasMore) return null;
    if (!isOnline)
      return <Hint icon="cloud-off-outline" text={t('archive.olderOffline')} isCentered />;
    if (loadMoreError) return renderRetry(loadMoreError, loadMore);
    return <ArchiveSkeleton coverWidth={coverWidth} coverCount={columnCount} />;
  }

  const header = issues.length > 0 && (
    <Column style={styles.inset}>
      <OfflineBanner />
      {isOnline && firstPage.error ? renderRetry(firstPage.error, firstPage.retry) : null}
      <PhotoLimitNote circle={circle} />
      <View />
    </Column>
  );
  const skeleton = <ArchiveSkeleton coverWidth={coverWidth} coverCount={2 * columnCount} />;
  return (
    <FlashList
      testID="archive-list"
      data={issues}
      numColumns={columnCount}
      keyExtractor={(issue) => issue.id}
      renderItem={renderIssue}
      onEndReached={loadMore}
      // A new issue appears at the top, where the user is looking.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingTop,
        paddingBottom,
        paddingHorizontal: (windowWidth - width + GUTTER) / 2,
      }}
      ListHeaderComponent={header || null}
      ListFooterComponent={<View style={styles.inset}>{renderFooter()}</View>}
      ListEmptyComponent={
        <View style={styles.inset}>
          {firstPage.data || !circle.latestIssue ? (
            <EmptyArchive circle={circle} />
          ) : (
            <LoadingState state={firstPage} skeleton={skeleton} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: GUTTER / 2 } });
