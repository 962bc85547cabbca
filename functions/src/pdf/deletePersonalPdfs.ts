import { getPersonalPdfPrefix } from '../media/mediaKeys';
import type { FunctionServices } from '../services/FunctionServices';

/** Deletes a user's My Paper PDFs and `personalPdfs/{userId}`, which lists their source circles. */
export async function deletePersonalPdfs(
  { firestore, mediaStore }: FunctionServices,
  userId: string,
): Promise<void> {
  await mediaStore.deleteByPrefix(getPersonalPdfPrefix(userId));
  await firestore.doc(`personalPdfs/${userId}`).delete();
}
