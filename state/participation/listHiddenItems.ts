import { blockSchema, type Block } from '@inkfold/core/documents/block';
import type { Report } from '@inkfold/core/documents/report';
import { mergeHiddenItems } from '@inkfold/core/removal/hideItems';
import { redactionTargetSchema, type RedactionTarget } from '@inkfold/core/removal/RedactionTarget';

import { applyPendingWrites } from '../outbox/applyPendingWrites';
import type { OutboxEntry } from '../outbox/OutboxEntry';

/** Returns the targets of `reports` and `blocks`, with the outbox's `entries` applied, each once, sorted. */
export function listHiddenItems(
  reports: Report[],
  blocks: Block[],
  entries: OutboxEntry[],
): RedactionTarget[] {
  const requests = entries.flatMap(({ operation, status }) =>
    operation.type === 'call' && operation.name !== 'removeEvent' && status !== 'refused'
      ? [operation.request]
      : [],
  );
  const items = requests.map(({ targetType, targetId }) =>
    redactionTargetSchema.parse({ type: targetType, id: targetId }),
  );
  return mergeHiddenItems(
    reports,
    applyPendingWrites(blocks, entries, 'blocks', blockSchema),
    items,
  );
}
