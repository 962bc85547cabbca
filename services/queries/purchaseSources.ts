import { purchaseSchema } from '@inkfold/core/documents/purchase';

import { createQuerySource } from './LiveSource';

export function getOwnPurchasesSource(userId: string) {
  return createQuerySource(null, {
    collection: 'purchases',
    schema: purchaseSchema,
    where: { userId },
  });
}
