import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { parseIssueLink } from '@inkfold/core/issueLinks';
import type { PushData } from '@inkfold/core/pushData';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { issueLinkStore } from '@/state/notifications/issueLinkStore';

const ROUTE_NAMES = {
  issuePublished: 'Reader',
  report: 'Reports',
  joinRefused: 'Plans',
  plan: 'Plans',
  newEditor: 'CircleSettings',
} satisfies Record<string, keyof ReactNavigation.RootParamList>;

/** Opens the screen for a tapped notification or widget, also when that tap started the app. */
export function useExternalNavigation(): void {
  const navigation = useNavigation();
  const sheets = useBottomSheetModal();
  const { notifications } = useServices();
  const { selection } = useSession();
  const { pendingIssue } = useStore(issueLinkStore);

  const openTarget = useEffectEvent(({ kind, circleId, issueId }: PushData) => {
    // Sheets are above the navigator, so an open one would cover the target.
    sheets.dismissAll();
    if (kind === 'membershipEnded') {
      navigation.dispatch(StackActions.push('DataExport', {}));
      return;
    }
    selection.setState({ circleId });
    if (kind === 'reminder') {
      navigation.navigate('Tabs', { screen: 'Newsroom' }, { pop: true });
      return;
    }
    // Pushed above the current screen, so that a form in progress keeps its input.
    const params = kind === 'issuePublished' ? { circleId, issueId } : { circleId };
    navigation.dispatch(StackActions.push(ROUTE_NAMES[kind], params));
  });

  useEffect(() => notifications.watchTaps((data) => openTarget(data)), [notifications]);
  useEffect(() => {
    if (!pendingIssue) return;
    openTarget({ kind: 'issuePublished', ...pendingIssue });
    issueLinkStore.setState({ pendingIssue: null });
  }, [pendingIssue]);
}

/** Mounted once for the whole run, so that the link that started the app opens for one user only. */
export function useIssueLinks(): void {
  const { links } = useServices();
  useEffect(
    () => links.subscribe((url) => issueLinkStore.setState({ pendingIssue: parseIssueLink(url) })),
    [links],
  );
}
