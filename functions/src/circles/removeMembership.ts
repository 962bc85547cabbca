import { circleSchema, type Circle } from '@inkfold/core/documents/circle';
import { membershipSchema, type Membership, type Role } from '@inkfold/core/documents/membership';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { parseSnapshot } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import { startCircleDeletion } from './deleteCircle';
import { findMembership, getMembershipsQuery, getSeatCount } from './memberships';

/** An honoree comes last, so that the gift survives the departure of everyone else. */
const SUCCESSION_ORDER: Role[] = ['coEditor', 'member', 'guest', 'honoree'];

async function findSuccessor(
  firestore: Firestore,
  circleId: string,
  transaction: Transaction,
): Promise<Membership | null> {
  const memberships = getMembershipsQuery(firestore, circleId);
  for (const role of SUCCESSION_ORDER) {
    const query = memberships.where('role', '==', role).orderBy('joinedAt').limit(1);
    const [longestServing] = (await transaction.get(query)).docs;
    if (longestServing) return parseSnapshot(membershipSchema, longestServing);
  }
  return null;
}

/** Deletes `membership` with `transaction`, which must not have written yet. */
export async function deleteMembership(
  services: FunctionServices,
  circle: Circle,
  membership: Membership,
  chosenSuccessor: Membership | null,
  transaction: Transaction,
): Promise<void> {
  const { firestore } = services;
  let memberCount = circle.memberCount - getSeatCount(circle, membership.role);
  if (membership.role === 'editor') {
    const successor = chosenSuccessor ?? (await findSuccessor(firestore, circle.id, transaction));
    if (!successor) return startCircleDeletion(services, circle, transaction);
    transaction.update(firestore.doc(`memberships/${successor.id}`), { role: 'editor' });
    memberCount += getSeatCount(circle, 'editor') - getSeatCount(circle, successor.role);
  }
  transaction.delete(firestore.doc(`memberships/${membership.id}`));
  transaction.update(firestore.doc(`circles/${circle.id}`), { memberCount });
}

/**
 * Takes `userId` out of a circle, and does nothing if they are not in it. An editor's role passes to
 * the longest-serving co-editor, else member. The last departure deletes the circle.
 */
export async function removeMembership(
  services: FunctionServices,
  circleId: string,
  userId: string,
): Promise<void> {
  const { firestore } = services;
  await firestore.runTransaction(async (transaction) => {
    const circleSnapshot = await transaction.get(firestore.doc(`circles/${circleId}`));
    const membership = await findMembership(firestore, circleId, userId, transaction);
    if (!circleSnapshot.exists || membership === null) return;
    const circle = parseSnapshot(circleSchema, circleSnapshot);
    await deleteMembership(services, circle, membership, null, transaction);
  });
}
