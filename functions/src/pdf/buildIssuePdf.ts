import { getPaperSize } from '@inkfold/core/getPaperSize';
import { idSchema } from '@inkfold/core/primitives';
import { z } from 'zod';

import { findDocument } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import type { TaskContract } from '../services/TaskQueue';
import { storeIssuePdf } from './storeIssuePdf';

/** Builds the default PDF of a published issue ahead of the first export. */
export const buildIssuePdfTask = {
  name: 'buildIssuePdf',
  payload: z.object({ issueId: idSchema }),
} satisfies TaskContract;

/** Builds the variant that the circle most likely exports. `getIssuePdf` builds any other. */
export async function buildIssuePdf(services: FunctionServices, issueId: string): Promise<void> {
  const { db } = services;
  const issue = await findDocument(db.issues.doc(issueId));
  if (issue?.status !== 'published') return;
  const circle = await findDocument(db.circles.doc(issue.circleId));
  if (circle === null) return;
  const paperSize = getPaperSize(circle.countries[0]);
  await storeIssuePdf(services, circle, issue, { paperSize, isLargePrint: false });
}
