import type { findDeletedAccountsContract } from '@inkfold/core/contracts/auth';
import type { ResponseOf } from '@inkfold/core/contracts/Contract';

import { getDocumentsById } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import type { Call } from '../shared/createCallable';

export async function findDeletedAccounts(
  { db }: FunctionServices,
  { request: { userIds } }: Call<typeof findDeletedAccountsContract>,
): Promise<ResponseOf<typeof findDeletedAccountsContract>> {
  const users = await getDocumentsById(db.users, userIds);
  return { userIds: userIds.filter((userId) => !users.has(userId)) };
}
