import {
  getIssuePdfContract,
  getMyPaperPdfContract,
  getYearbookPdfContract,
} from '@inkfold/core/contracts/pdf';

/** Stores the PDFs of `issueIds`, the yearbook and My Paper, for the circle of `createRemovalScenario`. */
export async function buildPdfs(backend, { circleId, editorId, readerId }, issueIds) {
  const paperSize = 'a4';
  for (const userId of [editorId, readerId]) {
    for (const issueId of issueIds) {
      await backend.call(getIssuePdfContract, userId, { issueId, paperSize });
    }
    await backend.call(getYearbookPdfContract, userId, { circleId, year: 2027, paperSize });
  }
  await backend.call(getMyPaperPdfContract, readerId, { paperSize });
  await backend.runTasks();
}
