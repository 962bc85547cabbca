import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ShareForm } from '@/components/shares/ShareForm';
import { ShareProgress } from '@/components/shares/ShareProgress';
import { AppBar } from '@/components/ui/AppBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/context/SessionContext';
import { useShareInbox } from '@/context/ShareInboxContext';
import type { OwnCircle } from '@/hooks/circles/useCircles';
import { useAction, useToastAction } from '@/hooks/data/useAction';
import { getInitialFields } from '@/hooks/drafts/useDrafts';
import { createSharedDrafts, splitSharedPhotos } from '@/state/shares/createSharedDrafts';
import { requestConfirmation } from '@/state/ui/confirmationStore';

/** Turns what another app has shared into drafts. Closing it keeps the share, which Circles then lists. */
export function ShareScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { drafts, selection } = useSession();
  const inbox = useShareInbox();
  const { content, isReceiving, progress, error } = useStore(inbox.store);
  const discard = useToastAction(() => inbox.discardContent());
  const openComposer = useAction(async (ownCircle: OwnCircle) => {
    const circleId = ownCircle.circle.id;
    const draftId = await createSharedDrafts(inbox, drafts, circleId, getInitialFields(ownCircle));
    selection.setState({ circleId });
    navigation.dispatch(StackActions.replace('WritePost', { circleId, draftId }));
  });
  const isBusy = isReceiving || openComposer.isPending;
  const isFinished = useIsFocused() && !isBusy && !content && !error;

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('share.discardTitle'),
      message: t('share.discardMessage'),
      confirmLabel: t('share.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await discard.run();
  }

  function renderContent() {
    if (isBusy) {
      return (
        <EmptyState icon="tray-arrow-down" title={t('share.busyTitle')} message={t('share.busy')}>
          <ShareProgress progress={progress} />
        </EmptyState>
      );
    }
    if (content && !error && splitSharedPhotos(content).length === 0) {
      return (
        <EmptyState
          icon="image-off-outline"
          title={t('share.unusableTitle')}
          message={t('share.unusableMessage')}
        >
          <Button label={t('common.done')} onPress={() => void discard.run()} />
        </EmptyState>
      );
    }
    return (
      <>
        {Boolean(error) && (
          <LoadingState state={{ error, retry: () => void inbox.receiveShare() }} />
        )}
        {content && !error && (
          <ShareForm content={content} error={openComposer.error} onChoose={openComposer.run} />
        )}
        <Button
          label={t('share.discard')}
          variant="plainDanger"
          isCompact
          onPress={confirmDiscard}
        />
      </>
    );
  }

  return (
    <Screen header={<AppBar title={t('share.title')} leading="close" />}>{renderContent()}</Screen>
  );
}
