import type { IssueReference } from '@inkfold/core/issueLinks';
import { createStore } from 'zustand/vanilla';

/** The issue of a tapped widget, until navigation is ready to open it. */
export const issueLinkStore = createStore<{ pendingIssue: IssueReference | null }>(() => ({
  pendingIssue: null,
}));
