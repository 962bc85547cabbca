import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { parseInviteCode } from '@inkfold/core/invites/inviteCode';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDeviceState, useDeviceStore } from '@/context/DeviceStoreContext';
import { useServices } from '@/context/ServicesContext';

/** Stores the code of each invitation link that opens the app, whether or not a user is signed in. */
export function useInviteLinks(): void {
  const { links } = useServices();
  const deviceStore = useDeviceStore();
  useEffect(
    () =>
      links.subscribe((url) => {
        const code = url.includes('/join/') ? parseInviteCode(url) : null;
        if (code) deviceStore.setState({ pendingInviteCode: code });
      }),
    [links, deviceStore],
  );
}

/** Opens Join for the stored code. */
export function usePendingInvite(): void {
  const navigation = useNavigation();
  const { dismissAll: dismissSheets } = useBottomSheetModal();
  const deviceStore = useDeviceStore();
  const code = useDeviceState('pendingInviteCode');
  useEffect(() => {
    if (!code) return;
    dismissSheets();
    navigation.navigate('Join', { code });
    deviceStore.setState({ pendingInviteCode: null });
  }, [code, dismissSheets, navigation, deviceStore]);
}
