import { getPersonalPdfPrefix } from '../media/mediaKeys';
import type { FunctionServices } from '../services/FunctionServices';

/** Deletes a user's My Paper PDFs and `personalPdfs/{userId}`, which lists their source circles. */
export async function deletePersonalPdfs(
  { firestore, mediaStore }: FunctionServices,
  userId: string,
): Promise<void> {
  const prefix = getPersonalPdfPrefix(userId);
  await mediaStore.deleteByPrefix(prefix);
  await firestore.doc(`personalPdfs/${userId}`).delete();
  // A build that finished between the two deletions still saw the record, and kept its output.
  await mediaStore.deleteByPrefix(prefix);
}
