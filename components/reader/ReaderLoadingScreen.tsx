import type { Loadable } from '@/hooks/data/Loadable';

import { AppBar } from '../ui/AppBar';
import { LoadingState } from '../ui/LoadingState';
import { Screen } from '../ui/Screen';
import { PageSkeleton } from './PageSkeleton';

/** What the reader shows until it has a paper: a skeleton, or the error with a retry. */
export function ReaderLoadingScreen({ state }: { state: Omit<Loadable<unknown>, 'data'> }) {
  return (
    <Screen
      header={<AppBar title="" color="onPage" />}
      background="page"
      isScrollDisabled={!state.error}
    >
      <LoadingState state={state} skeleton={<PageSkeleton />} />
    </Screen>
  );
}
