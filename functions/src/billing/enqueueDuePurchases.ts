import type { FunctionServices } from '../services/FunctionServices';
import { recheckPurchaseTask } from './recheckPurchase';

const PAGE_SIZE = 200;

export async function enqueueDuePurchases({
  db,
  taskQueue,
  getNow,
}: FunctionServices): Promise<void> {
  const query = db.purchases
    .where('nextCheckAt', '<=', new Date(getNow()))
    .orderBy('nextCheckAt')
    .select('nextCheckAt')
    .limit(PAGE_SIZE);
  let { docs } = await query.get();
  while (docs.length > 0) {
    await Promise.all(
      docs.map(({ id }) => taskQueue.enqueue(recheckPurchaseTask, { purchaseId: id })),
    );
    ({ docs } = await query.startAfter(docs.at(-1)).get());
  }
}
