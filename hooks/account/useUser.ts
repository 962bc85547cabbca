import type { User } from '@inkfold/core/documents/user';

import { useSession } from '@/context/SessionContext';
import { getUserSource } from '@/services/queries/circleSources';

import { useLiveData, type LiveData } from '../data/useLiveData';

export function useUser(): LiveData<User | null> {
  return useLiveData(getUserSource(useSession().userId));
}
