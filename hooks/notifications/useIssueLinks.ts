import { parseIssueLink } from '@inkfold/core/issueLinks';
import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { issueLinkStore } from '@/state/notifications/issueLinkStore';

/** Mounted once for the whole run, so that the link that started the app opens for one user only. */
export function useIssueLinks(): void {
  const { links } = useServices();
  useEffect(
    () => links.subscribe((url) => issueLinkStore.setState({ pendingIssue: parseIssueLink(url) })),
    [links],
  );
}
