import { RefusedEntryCard } from '@/components/newsroom/RefusedEntryCard';
import { useOutboxEntries } from '@/hooks/participation/useOutbox';
import type { OutboxEntry } from '@/state/outbox/OutboxEntry';

function getItemId({ operation }: OutboxEntry) {
  if (operation.type === 'call') return operation.request.targetId;
  if (operation.type === 'set') return operation.fields.postId ?? operation.fields.questionId;
  return undefined;
}

/** The user's writes about one printed item that the server has refused. */
export function RefusedWrites({ circleId, itemId }: { circleId: string; itemId: string }) {
  return useOutboxEntries(circleId)
    .filter((entry) => getItemId(entry) === itemId)
    .map((entry) => <RefusedEntryCard key={entry.path} entry={entry} />);
}
