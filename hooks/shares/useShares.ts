import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useShareInbox } from '@/context/ShareInboxContext';

function reportFailure(error: unknown): void {
  console.warn('Accessing the share inbox failed', error);
}

/** Stores each share that reaches the app, whether or not a user is signed in. `userId` is undefined while unknown. */
export function useShareReception(userId: string | null | undefined): void {
  const { shares } = useServices();
  const inbox = useShareInbox();
  useEffect(() => {
    if (userId === undefined) return;
    const receiveShare = () => void inbox.receiveShare().catch(reportFailure);
    inbox.loadContent(userId).catch(reportFailure);
    receiveShare();
    return shares.subscribe(receiveShare);
  }, [inbox, shares, userId]);
}

/** Opens the Share screen once for each share. It opens above a form in progress, which keeps its input. */
export function useNewShare(): void {
  const navigation = useNavigation();
  const { dismissAll: dismissSheets } = useBottomSheetModal();
  const { userId } = useSession();
  const inbox = useShareInbox();
  const isNew = useStore(inbox.store, (state) => state.isNew && state.ownerId === userId);
  useEffect(() => {
    if (!isNew) return;
    dismissSheets();
    navigation.navigate('Share');
    inbox.markSeen().catch(reportFailure);
  }, [isNew, dismissSheets, navigation, inbox]);
}
