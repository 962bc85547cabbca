import { circleSchema } from '@inkfold/core/documents/circle';
import { issueSchema } from '@inkfold/core/documents/issue';
import { getPaperSize } from '@inkfold/core/getPaperSize';

import type { FunctionServices } from '../services/FunctionServices';
import { findDocument } from '../shared/documents';
import { storeIssuePdf } from './storeIssuePdf';

/** Builds the variant that the circle most likely exports. `getIssuePdf` builds any other. */
export async function buildIssuePdf(services: FunctionServices, issueId: string): Promise<void> {
  const { firestore } = services;
  const issue = await findDocument(issueSchema, firestore.doc(`issues/${issueId}`));
  if (issue?.status !== 'published') return;
  const circle = await findDocument(circleSchema, firestore.doc(`circles/${issue.circleId}`));
  if (circle === null) return;
  const paperSize = getPaperSize(circle.countries[0]);
  await storeIssuePdf(services, circle, issue, { paperSize, isLargePrint: false });
}
