import type {
  createTeamContract,
  deleteTeamContract,
  renameTeamContract,
} from '@inkfold/core/contracts/circles';
import type { setMemberTeamContract } from '@inkfold/core/contracts/members';
import type { Team } from '@inkfold/core/documents/team';
import { AppError } from '@inkfold/core/errors';
import { LIMITS } from '@inkfold/core/limits';
import type { Transaction } from 'firebase-admin/firestore';

import type { Database } from '../database/Database';
import { listDocuments } from '../database/documents';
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

/** Ignores case and spaces, so "U 12" and "u12" are one name. */
function getNameKey(name: string): string {
  return name.toLowerCase().replaceAll(' ', '');
}

function assertNameAvailable(teams: Team[], teamId: string, name: string): void {
  const team = teams.find(
    (other) => other.id !== teamId && getNameKey(other.name) === getNameKey(name),
  );
  if (team) throw new AppError('teamNameTaken', `teamId ${team.id} already has this name`);
}

function listTeams(db: Database, circleId: string, transaction: Transaction): Promise<Team[]> {
  return listDocuments(db.teams.where('circleId', '==', circleId), transaction);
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
    const teams = await listTeams(db, circleId, transaction);
    if (teams.length >= limit) {
      throw new AppError('teamLimit', `circleId ${circleId} already has ${limit} teams`, { limit });
    }
    assertNameAvailable(teams, teamId, name);
    transaction.create(team.ref, { id: teamId, circleId, name });
  });
}

export async function renameTeam(
  { db }: FunctionServices,
  { userId, request: { circleId, teamId, name } }: Call<typeof renameTeamContract>,
): Promise<void> {
  await db.runTransaction(async (transaction) => {
    await requireEditor(db, circleId, userId, transaction);
    const teamReference = await requireTeam(db, circleId, teamId, transaction);
    assertNameAvailable(await listTeams(db, circleId, transaction), teamId, name);
    transaction.update(teamReference, { name });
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
