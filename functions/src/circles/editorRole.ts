import type { Circle } from '@inkfold/core/documents/circle';
import type { Membership } from '@inkfold/core/documents/membership';
import type { Transaction } from 'firebase-admin/firestore';

import type { FunctionServices } from '../services/FunctionServices';
import { notifyUsers } from '../shared/notifyUsers';

export interface EditorChange {
  circle: Circle;
  editorId: string;
}

/** Makes `member` the editor. Pass the result to `notifyNewEditor` once `transaction` has committed. */
export function assignEditorRole(
  { db, getNow }: FunctionServices,
  circle: Circle,
  member: Membership,
  transaction: Transaction,
): EditorChange {
  transaction.update(db.memberships.doc(member.id), {
    role: 'editor',
    becameEditorAt: new Date(getNow()),
  });
  return { circle, editorId: member.userId };
}

export async function notifyNewEditor(
  services: FunctionServices,
  change: EditorChange | null,
): Promise<void> {
  if (!change) return;
  const { circle, editorId } = change;
  await notifyUsers(services, [editorId], {
    title: circle.name,
    body: {
      en: 'You are now the editor of this paper.',
      de: 'Du leitest jetzt die Redaktion dieser Zeitung.',
    },
    data: { kind: 'newEditor', circleId: circle.id },
    collapseId: `editor-${circle.id}`,
  });
}
