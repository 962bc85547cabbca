import {
  listBrowserPostsContract,
  setBrowserPostExcludedContract,
} from '@inkfold/core/contracts/browserPosts';
import { useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';

import { useToastAction } from '../data/useAction';
import { useCallable } from '../data/useAsyncData';

export function useBrowserPosts(circleId: string) {
  return useCallable(listBrowserPostsContract, { circleId });
}

/** Reloads the list after a failure too, because the guest may have withdrawn the post. */
export function useBrowserPostExclusion(circleId: string, postId: string) {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  return useToastAction((isExcluded: boolean) =>
    backend
      .call(setBrowserPostExcludedContract, { circleId, postId, isExcluded })
      .finally(() => queryClient.invalidateQueries({ queryKey: [listBrowserPostsContract.name] })),
  );
}
