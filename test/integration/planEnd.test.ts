import { movePurchaseContract } from '@inkfold/core/contracts/billing';
import { getPlanEnd } from '@inkfold/core/plans/subscriptions';
import { DAY_MS, HOUR_MS } from '@inkfold/core/time/durations';
import { FieldValue } from 'firebase-admin/firestore';

import {
  buyProduct,
  createBillingFixture,
  PERIOD_MS,
  recheckAfter,
  verifyReceipt,
} from '../support/billing';
import { createTestCircle, createTestMember } from '../support/documents';
import { readCircle } from '../support/publication';

let editor, member, backend, circleId, endsAt;

beforeEach(async () => {
  editor = await createBillingFixture();
  ({ backend, circleId } = editor);
  member = { ...editor, userId: await createTestMember(backend, circleId) };
  endsAt = backend.now + PERIOD_MS;
});

async function changeInStore({ receipt }, changes) {
  backend.services.receiptVerifier.updatePurchase(receipt.token, changes);
  await recheckAfter(editor, DAY_MS);
}

async function buyAndCancel() {
  const bought = await buyProduct(member, 'plusMonthly');
  await changeInStore(bought, { willRenew: false });
  return bought;
}

function recheckAt(time) {
  return recheckAfter(editor, time - backend.now);
}

function takePushes() {
  const pushes = backend.services.pushService.sentPushes.splice(0);
  return pushes.map(({ userIds, body }) => ({ userIds: userIds.sort(), body }));
}

async function createOtherCircle() {
  const other = await createTestCircle(backend);
  const membership = { circleId: other.circleId, userId: member.userId };
  await backend.services.db.memberships.doc(`${other.circleId}_${member.userId}`).set({
    ...membership,
    role: 'member',
    displayName: 'Ben',
    teamId: null,
    joinedAt: backend.now,
  });
  return other.circleId;
}

describe('a cancelled plan', () => {
  it('shows its end on the circle', async () => {
    await buyAndCancel();

    expect(getPlanEnd(await readCircle(backend, circleId))).toEqual({ endsAt, nextTier: 'free' });
  });

  it('is pushed to the editor once, a week before its end', async () => {
    await buyAndCancel();
    await recheckAt(endsAt - 7 * DAY_MS - HOUR_MS);
    expect(takePushes()).toEqual([]);

    await recheckAt(endsAt - 7 * DAY_MS);
    expect(takePushes()).toEqual([
      { userIds: [editor.userId], body: expect.stringMatching(/^Plus ends on 3 February 2027/) },
    ]);

    await recheckAfter(editor, DAY_MS);
    expect(takePushes()).toEqual([]);
  });

  it('is pushed to the editor once when it ends', async () => {
    await buyAndCancel();

    await recheckAt(endsAt);
    await recheckAfter(editor, DAY_MS);

    expect(takePushes()).toEqual([
      {
        userIds: [editor.userId],
        body: expect.stringMatching(/^Plus has ended.*brings them back/),
      },
    ]);
  });

  it('leaves endedPlan on the circle', async () => {
    await buyAndCancel();

    await recheckAt(endsAt + HOUR_MS);

    const { endedPlan } = await readCircle(backend, circleId);
    expect(endedPlan).toEqual({ tier: 'plus', endedAt: endsAt });
  });

  it('has endedPlan cleared by a new plan', async () => {
    await buyAndCancel();
    await recheckAt(endsAt);

    await buyProduct(editor, 'plusMonthly');

    expect((await readCircle(backend, circleId)).endedPlan).toBeNull();
  });

  it('ends without a push after another member has taken it over', async () => {
    await buyAndCancel();
    await buyProduct(editor, 'plusYearly', { expiresAt: backend.now + 365 * DAY_MS });

    await recheckAt(endsAt - DAY_MS);
    await recheckAt(endsAt);

    expect(takePushes()).toEqual([]);
  });
});

it('derives endedPlan, without a push, for a circle that was stored without it', async () => {
  await buyAndCancel();
  await recheckAt(endsAt);
  takePushes();
  const absent = FieldValue.delete();
  await backend.services.db.circles
    .doc(circleId)
    .update({ subscriptions: absent, endedPlan: absent, sentPlanNoticeIds: absent });

  await recheckAfter(editor, 10 * DAY_MS);

  expect((await readCircle(backend, circleId)).endedPlan).toEqual({
    tier: 'plus',
    endedAt: endsAt,
  });
  expect(takePushes()).toEqual([]);
});

it.each([
  ['a failed payment', { status: 'gracePeriod' }, 'free'],
  ['a scheduled downgrade', { renewalProduct: 'plusMonthly' }, 'plus'],
])('shows the end of Club after %s', async (_title, changes, nextTier) => {
  await changeInStore(await buyProduct(member, 'clubMonthly'), changes);

  expect(getPlanEnd(await readCircle(backend, circleId))).toEqual({ endsAt, nextTier });
});

it('pushes to the editor of the circle that a plan is moved from', async () => {
  const { purchase } = await buyProduct(member, 'plusMonthly');
  const request = { purchaseId: purchase.id, circleId: await createOtherCircle() };

  await backend.call(movePurchaseContract, member.userId, request);

  expect(takePushes()).toEqual([
    { userIds: [editor.userId], body: expect.stringMatching(/^Plus has ended/) },
  ]);
});

it('pushes to both payers after a switch from Club to the Plus that another member pays', async () => {
  await buyProduct(editor, 'plusMonthly');
  const club = await buyProduct(member, 'clubMonthly');
  takePushes();

  await buyProduct(member, 'plusMonthly', { replacedTransactionId: club.receipt.token });

  expect(takePushes()).toContainEqual({
    userIds: [editor.userId, member.userId].sort(),
    body: expect.stringMatching(/both pay/),
  });
});

it('keeps the circle of a pending subscription whose receipt arrives with another', async () => {
  const { receipt } = await buyProduct(member, 'plusMonthly', { status: 'pending' });

  const { purchase } = await verifyReceipt(
    { ...member, circleId: await createOtherCircle() },
    receipt,
  );

  expect(purchase.circleId).toBe(circleId);
});
