import type { Circle } from '@inkfold/core/documents/circle';
import { getEntitlements } from '@inkfold/core/plans/entitlements';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AddPaperSheet } from '@/components/circles/AddPaperSheet';
import { CircleCard } from '@/components/circles/CircleCard';
import { CircleNotices } from '@/components/circles/CircleNotices';
import { EndedMembershipCard } from '@/components/circles/EndedMembershipCard';
import { NewEditorCard } from '@/components/circles/NewEditorCard';
import { NewIssueCard } from '@/components/circles/NewIssueCard';
import { NoCirclesState } from '@/components/circles/NoCirclesState';
import { WaitingShareRow } from '@/components/shares/WaitingShareRow';
import { GiftShortcut } from '@/components/special-edition/GiftShortcut';
import { OfflineBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen, useContentStyle } from '@/components/ui/Screen';
import { RowGroup } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { TabHeader } from '@/components/ui/TabHeader';
import { SPACING } from '@/constants/layout';
import { useSession } from '@/context/SessionContext';
import { useTermsPrompt } from '@/hooks/account/useTermsPrompt';
import { useUser } from '@/hooks/account/useUser';
import { useCircles } from '@/hooks/circles/useCircles';
import { useIsOnline } from '@/hooks/data/useIsOnline';
import { useWaitingShare } from '@/hooks/shares/useWaitingShare';

function ListFooter({ circles }: { circles: Circle[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plan = useUser().data?.plan ?? 'none';
  const hasMyPaper = plan !== 'none' || circles.some((circle) => getEntitlements(circle).hasExtras);
  return (
    <Column>
      {hasMyPaper && (
        <RowGroup>
          <ListRow
            icon="newspaper-variant-multiple-outline"
            title={t('circles.myPaper')}
            subtitle={t('circles.myPaperHint')}
            onPress={() => navigation.navigate('MyPaper')}
          />
        </RowGroup>
      )}
      <Row isWrapping>
        <Button
          label={t('circles.create')}
          variant="outline"
          style={styles.button}
          onPress={() => navigation.navigate('CreateCircle')}
        />
        <Button
          label={t('circles.join')}
          variant="outline"
          style={styles.button}
          onPress={() => navigation.navigate('Join', {})}
        />
      </Row>
    </Column>
  );
}

export function CirclesScreen() {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const isOnline = useIsOnline();
  const ownCircles = useCircles();
  const { membershipNotices, selection } = useSession();
  const openedIssueIds = useStore(selection, (state) => state.openedIssueIds);
  const { notices } = useStore(membershipNotices.store);
  const waitingShare = useWaitingShare();
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  useTermsPrompt();

  const getNewIssue = ({ latestIssue }: Circle) =>
    latestIssue && !openedIssueIds.includes(latestIssue.id) ? latestIssue : null;
  const circles = (ownCircles.data ?? [])
    .map(({ circle }) => circle)
    .sort(
      (first, second) =>
        (getNewIssue(second)?.publishAt ?? 0) - (getNewIssue(first)?.publishAt ?? 0),
    );

  function renderCircle({ item: circle }: { item: Circle }) {
    const issue = getNewIssue(circle);
    return (
      <Column gap="xs">
        <NewEditorCard circleId={circle.id} />
        {issue ? (
          <NewIssueCard key={issue.id} circle={circle} issue={issue} />
        ) : (
          <CircleCard circle={circle} />
        )}
        <CircleNotices circle={circle} isCompact />
        {circle.isSpecialEdition && circle.latestIssue && <GiftShortcut circle={circle} />}
      </Column>
    );
  }

  const isOfflineShown = !isOnline && ownCircles.data !== undefined;
  const hasListHeader = isOfflineShown || notices.length > 0 || waitingShare !== null;
  const listHeader = (
    <Column>
      {isOfflineShown && <OfflineBanner />}
      {notices.map((notice) => (
        <EndedMembershipCard key={notice.circleId} {...notice} />
      ))}
      {waitingShare && <WaitingShareRow content={waitingShare} />}
    </Column>
  );
  const addButton = (
    <IconButton
      icon="plus"
      label={t('circles.add')}
      color="onHeader"
      fill="headerControl"
      onPress={() => setIsAddSheetOpen(true)}
    />
  );
  return (
    <Screen header={<TabHeader title={t('circles.title')} actions={addButton} />} isScrollDisabled>
      <FlatList
        data={circles}
        renderItem={renderCircle}
        initialNumToRender={5}
        contentContainerStyle={[contentStyle, styles.list]}
        ListHeaderComponent={hasListHeader ? listHeader : null}
        ListEmptyComponent={
          ownCircles.data ? <NoCirclesState /> : <LoadingState state={ownCircles} />
        }
        ListFooterComponent={circles.length > 0 ? <ListFooter circles={circles} /> : null}
      />
      <AddPaperSheet isOpen={isAddSheetOpen} onClose={() => setIsAddSheetOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  button: { flexGrow: 1, maxWidth: '100%' },
});
