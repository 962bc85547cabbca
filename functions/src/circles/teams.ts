import type {
  createTeamContract,
  deleteTeamContract,
  renameTeamContract,
} from '@inkfold/core/contracts/circles';
import type { setMemberTeamContract } from '@inkfold/core/contracts/members';
import { AppError } from '@inkfold/core/errors';
import { LIMITS } from '@inkfold/core/limits';
import type { Transaction } from 'firebase-admin/firestore';

import type { Database } from '../database/Database';
import type { FunctionServices } from '../services/FunctionServices';
import { getMembershipReference, requireEditor, requireMember } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { getMembershipsQuery, requireMembership } from './memberships';

async function requireTeam(
  db: Database,
  circleId: string,
  teamId: string,
  transaction: Transaction,
) {
  const snapshot = await transaction.get(db.teams.doc(teamId));
  if (snapshot.data()?.circleId !== circleId) {
    throw new AppError('notFound', `teamId ${teamId} is not in circleId ${circleId}`);
  }
  return snapshot.ref;
}

export async function createTeam(
  { db }: FunctionServices,
  { userId, request: { circleId, teamId, name } }: Call<typeof createTeamContract>,
): Promise<void> {
  await db.runTransaction(async (transaction) => {
    const { circle } = await requireEditor(db, circleId, userId, transaction);
    if (circle.kind !== 'club' && circle.kind !== 'company') {
      throw new AppError('permissionDenied', `kind must be club or company, got ${circle.kind}`);
    }
    const team = await transaction.get(db.teams.doc(teamId));
    if (team.data()?.circleId === circleId) return;
    if (team.exists) throw new AppError('permissionDenied', `teamId ${teamId} is already in use`);

    const limit = LIMITS.teamsPerCircle;
    const teams = await transaction.get(db.teams.where('circleId', '==', circleId));
    if (teams.size >= limit) {
      throw new AppError('teamLimit', `circleId ${circleId} already has ${limit} teams`, { limit });
    }
    transaction.create(team.ref, { id: teamId, circleId, name });
  });
}

export async function renameTeam(
  { db }: FunctionServices,
  { userId, request: { circleId, teamId, name } }: Call<typeof renameTeamContract>,
): Promise<void> {
  await db.runTransaction(async (transaction) => {
    await requireEditor(db, circleId, userId, transaction);
    transaction.update(await requireTeam(db, circleId, teamId, transaction), { name });
  });
}

export async function deleteTeam(
  { db }: FunctionServices,
  { userId, request: { circleId, teamId } }: Call<typeof deleteTeamContract>,
): Promise<void> {
  await db.runTransaction(async (transaction) => {
    await requireEditor(db, circleId, userId, transaction);
    const teamReference = await requireTeam(db, circleId, teamId, transaction);
    const members = await transaction.get(
      getMembershipsQuery(db, circleId).where('teamId', '==', teamId),
    );
    for (const { ref } of members.docs) transaction.update(ref, { teamId: null });
    transaction.delete(teamReference);
  });
}

export async function setMemberTeam(
  { db }: FunctionServices,
  { userId, request: { circleId, memberId, teamId } }: Call<typeof setMemberTeamContract>,
): Promise<void> {
  const requireAccess = memberId === userId ? requireMember : requireEditor;
  await db.runTransaction(async (transaction) => {
    await requireAccess(db, circleId, userId, transaction);
    await requireMembership(db, circleId, memberId, transaction);
    if (teamId !== null) await requireTeam(db, circleId, teamId, transaction);
    transaction.update(getMembershipReference(db, circleId, memberId), { teamId });
  });
}
