import type {
  createTeamContract,
  deleteTeamContract,
  renameTeamContract,
} from '@inkfold/core/contracts/circles';
import type { setMemberTeamContract } from '@inkfold/core/contracts/members';
import { AppError } from '@inkfold/core/errors';
import { LIMITS } from '@inkfold/core/limits';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import type { FunctionServices } from '../services/FunctionServices';
import { requireEditor, requireMember } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { getMembershipReference, getMembershipsQuery, requireMembership } from './memberships';

async function requireTeam(
  firestore: Firestore,
  circleId: string,
  teamId: string,
  transaction: Transaction,
): Promise<DocumentReference> {
  const snapshot = await transaction.get(firestore.doc(`teams/${teamId}`));
  if (snapshot.get('circleId') !== circleId) {
    throw new AppError('notFound', `teamId ${teamId} is not in circleId ${circleId}`);
  }
  return snapshot.ref;
}

export async function createTeam(
  { firestore }: FunctionServices,
  { userId, request: { circleId, teamId, name } }: Call<typeof createTeamContract>,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const { circle } = await requireEditor(firestore, circleId, userId, transaction);
    if (circle.kind !== 'club' && circle.kind !== 'company') {
      throw new AppError('permissionDenied', `kind must be club or company, got ${circle.kind}`);
    }
    const team = await transaction.get(firestore.doc(`teams/${teamId}`));
    if (team.get('circleId') === circleId) return;
    if (team.exists) throw new AppError('permissionDenied', `teamId ${teamId} is already in use`);

    const limit = LIMITS.teamsPerCircle;
    const teams = await transaction.get(
      firestore.collection('teams').where('circleId', '==', circleId),
    );
    if (teams.size >= limit) {
      throw new AppError('teamLimit', `circleId ${circleId} already has ${limit} teams`, { limit });
    }
    transaction.create(team.ref, { circleId, name });
  });
}

export async function renameTeam(
  { firestore }: FunctionServices,
  { userId, request: { circleId, teamId, name } }: Call<typeof renameTeamContract>,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    await requireEditor(firestore, circleId, userId, transaction);
    transaction.update(await requireTeam(firestore, circleId, teamId, transaction), { name });
  });
}

export async function deleteTeam(
  { firestore }: FunctionServices,
  { userId, request: { circleId, teamId } }: Call<typeof deleteTeamContract>,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    await requireEditor(firestore, circleId, userId, transaction);
    const teamReference = await requireTeam(firestore, circleId, teamId, transaction);
    const members = await transaction.get(
      getMembershipsQuery(firestore, circleId).where('teamId', '==', teamId),
    );
    for (const { ref } of members.docs) transaction.update(ref, { teamId: null });
    transaction.delete(teamReference);
  });
}

export async function setMemberTeam(
  { firestore }: FunctionServices,
  { userId, request: { circleId, memberId, teamId } }: Call<typeof setMemberTeamContract>,
): Promise<void> {
  const requireAccess = memberId === userId ? requireMember : requireEditor;
  await firestore.runTransaction(async (transaction) => {
    await requireAccess(firestore, circleId, userId, transaction);
    await requireMembership(firestore, circleId, memberId, transaction);
    if (teamId !== null) await requireTeam(firestore, circleId, teamId, transaction);
    transaction.update(getMembershipReference(firestore, circleId, memberId), { teamId });
  });
}
