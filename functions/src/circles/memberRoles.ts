import type {
  setMemberRoleContract,
  transferEditorRoleContract,
} from '@inkfold/core/contracts/members';
import { AppError } from '@inkfold/core/errors';
import { canChangeRole } from '@inkfold/core/members/memberPermissions';
import type { Transaction } from 'firebase-admin/firestore';

import type { Database } from '../database/Database';
import type { FunctionServices } from '../services/FunctionServices';
import { getMembershipReference, requireEditor } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { assignEditorRole, notifyNewEditor } from './editorRole';
import { getDefaultRole, requireMembership } from './memberships';

async function authorizeRoleChange(
  db: Database,
  { userId, request: { circleId, memberId } }: Call<typeof transferEditorRoleContract>,
  transaction: Transaction,
) {
  const { circle, membership } = await requireEditor(db, circleId, userId, transaction);
  const member = await requireMembership(db, circleId, memberId, transaction);
  if (!canChangeRole(membership, member)) {
    throw new AppError(
      'permissionDenied',
      `role ${membership.role} cannot change role ${member.role}`,
    );
  }
  return { circle, member };
}

export async function setMemberRole(
  { db }: FunctionServices,
  call: Call<typeof setMemberRoleContract>,
): Promise<void> {
  await db.runTransaction(async (transaction) => {
    const { circle, member } = await authorizeRoleChange(db, call, transaction);
    const role = call.request.role === 'coEditor' ? 'coEditor' : getDefaultRole(circle);
    transaction.update(db.memberships.doc(member.id), { role });
  });
}

export async function transferEditorRole(
  services: FunctionServices,
  call: Call<typeof transferEditorRoleContract>,
): Promise<void> {
  const { db } = services;
  const editorChange = await db.runTransaction(async (transaction) => {
    const { circle, member } = await authorizeRoleChange(db, call, transaction);
    transaction.update(getMembershipReference(db, circle.id, call.userId), { role: 'coEditor' });
    return assignEditorRole(services, circle, member, transaction);
  });
  await notifyNewEditor(services, editorChange);
}
