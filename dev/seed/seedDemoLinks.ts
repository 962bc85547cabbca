import { randomUUID } from 'node:crypto';

import { getInviteContract } from '@inkfold/core/contracts/invites';
import {
  createSpecialEditionContract,
  getGiftInviteContract,
} from '@inkfold/core/contracts/specialEditions';
import dayjs from 'dayjs';

import { listDocuments } from '../../functions/src/database/documents';
import type { LocalBackend } from '../LocalBackend';

export interface DemoLink {
  description: string;
  link: string;
}

/** Adds an open edition to the demo papers, and returns the guest, gift and invite links of all. */
export async function seedDemoLinks(backend: LocalBackend): Promise<DemoLink[]> {
  const { circles } = backend.services.db;
  const [edition] = await listDocuments(circles.where('isSpecialEdition', '==', true));
  await backend.call(createSpecialEditionContract, edition?.createdBy ?? null, {
    circleId: randomUUID(),
    name: 'Farewell, Henrik',
    occasion: 'farewell',
    honoree: 'Henrik',
    dedication: 'The coffee will never be the same.',
    editionDate: dayjs().add(1, 'week').format('YYYY-MM-DD'),
    timeZone: 'Europe/Berlin',
    style: 'celebration',
    language: 'en',
  });

  const links: DemoLink[] = [];
  for (const circle of await listDocuments(circles.orderBy('name'))) {
    const { id: circleId, name, createdBy } = circle;
    if (circle.openIssue) {
      const { link } = await backend.call(getInviteContract, createdBy, { circleId });
      const linkKind = circle.isSpecialEdition ? 'guest form of' : 'invitation to';
      links.push({ description: `${linkKind} ${name}`, link });
    }
    if (circle.isSpecialEdition) {
      const { link } = await backend.call(getGiftInviteContract, createdBy, { circleId });
      links.push({ description: `gift of ${name}`, link });
    }
  }
  return links;
}
