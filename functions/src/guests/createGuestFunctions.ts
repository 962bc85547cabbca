import {
  listBrowserPostsContract,
  setBrowserPostExcludedContract,
} from '@inkfold/core/contracts/browserPosts';

import type { FunctionServices } from '../services/FunctionServices';
import { createCallable, createCommand } from '../shared/createCallable';
import { listBrowserPosts, setBrowserPostExcluded } from './reviewBrowserPosts';

export function createGuestFunctions(services: FunctionServices) {
  return {
    listBrowserPosts: createCallable(listBrowserPostsContract, (call) =>
      listBrowserPosts(services, call),
    ),
    setBrowserPostExcluded: createCommand(setBrowserPostExcludedContract, (call) =>
      setBrowserPostExcluded(services, call),
    ),
  };
}
