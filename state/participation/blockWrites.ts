import type { Block } from '@inkfold/core/documents/block';

import { SERVER_TIME } from '@/services/Database';
import { getOwnDocumentId } from '@/services/queries/participationSources';

import type { Session } from '../session/Session';

type Sender = Pick<Session, 'outbox' | 'userId'>;

export function sendBlock(
  { outbox, userId }: Sender,
  { circleId, blockedId, displayName }: Pick<Block, 'circleId' | 'blockedId' | 'displayName'>,
): Promise<void> {
  return outbox.setDocument({
    kind: 'block',
    circleId,
    path: `blocks/${getOwnDocumentId(blockedId, userId)}`,
    fields: { userId, blockedId, displayName, circleId, updatedAt: SERVER_TIME },
  });
}

export function withdrawBlock({ outbox }: Sender, { id, circleId }: Block): Promise<void> {
  return outbox.deleteDocument({ kind: 'block', circleId, path: `blocks/${id}` });
}
