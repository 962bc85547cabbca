import type { PushData } from '@inkfold/core/pushData';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { issueLinkStore } from '@/state/issueLinkStore';

/** Opens the screen for a tapped notification or widget, also when that tap started the app. */
export function useExternalNavigation(): void {
  const navigation = useNavigation();
  const { notifications } = useServices();
  const { selection } = useSession();
  const { pendingIssue } = useStore(issueLinkStore);

  const openTarget = useEffectEvent(({ kind, circleId, issueId }: PushData) => {
    selection.setState({ circleId });
    // Screens of another circle must not be reused with new params, so the stack is reset first.
    const tab = kind === 'reminder' ? 'Newsroom' : 'Circles';
    navigation.navigate('Tabs', { screen: tab }, { pop: true });
    if (kind === 'issuePublished' && issueId) navigation.navigate('Reader', { circleId, issueId });
    if (kind === 'report') navigation.navigate('Reports', { circleId });
    if (kind === 'joinRefused') navigation.navigate('Plans', { circleId });
  });

  useEffect(() => notifications.watchTaps((data) => openTarget(data)), [notifications]);
  useEffect(() => {
    if (!pendingIssue) return;
    openTarget({ kind: 'issuePublished', ...pendingIssue });
    issueLinkStore.setState({ pendingIssue: null });
  }, [pendingIssue]);
}
