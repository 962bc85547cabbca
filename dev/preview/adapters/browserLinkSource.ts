import type { LinkSource } from '@/services/Services';

const initialPath = location.pathname;
// A reload then simulates a restart, and does not open the link again.
history.replaceState(null, '', '/');

/** Treats a page path such as `/join/K7QM4XTD` as the link `inkfold://join/K7QM4XTD`. */
export const browserLinkSource: LinkSource = {
  subscribe(listener) {
    if (initialPath !== '/') listener(`inkfold:/${initialPath}`);
    return () => undefined;
  },
};
