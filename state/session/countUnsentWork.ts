import { getOwnMembershipsSource } from '@/services/queries/circleSources';
import type { Services } from '@/services/Services';

import { CartoonDraft, isCartoonUnfinished } from '../cartoon/CartoonDraft';
import { countUnsentForms } from '../participation/unsentTextStore';
import type { Session } from './Session';

async function countCartoons(services: Services, { userId, snapshots }: Session): Promise<number> {
  const memberships = snapshots.getValue(getOwnMembershipsSource(userId)) ?? [];
  const cartoons = await Promise.all(
    memberships.map(({ circleId }) => CartoonDraft.load(services, userId, circleId)),
  );
  return cartoons.filter(({ store }) => isCartoonUnfinished(store.getState())).length;
}

/** Resolves to the number of drafts, texts and writes that exist only on this phone, and that a sign-out would delete. */
export async function countUnsentWork(services: Services, session: Session): Promise<number> {
  const entries = session.outbox.store.getState().entries.filter(({ status }) => status !== 'sent');
  const cartoonCount = await countCartoons(services, session);
  return (
    session.drafts.countUnsentDrafts() +
    entries.length +
    countUnsentForms(session.unsentTexts) +
    cartoonCount
  );
}
