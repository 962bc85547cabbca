import { RENDITION_SIZES } from '@inkfold/core/contracts/media';
import type { PhotoRecord } from '@inkfold/core/documents/photoRecord';
import pMap from 'p-map';

import type { FunctionServices } from '../services/FunctionServices';
import { getRenditionKey } from './mediaKeys';

const DELETE_CONCURRENCY = 10;

/** Deletes each photo's renditions and then its record, so that a retry still finds leftovers. */
export async function deletePhotos(
  { db, mediaStore }: FunctionServices,
  photoRecords: readonly Pick<PhotoRecord, 'id' | 'circleId'>[],
): Promise<void> {
  await pMap(
    photoRecords,
    async ({ id, circleId }) => {
      await Promise.all(
        RENDITION_SIZES.map((size) => mediaStore.delete(getRenditionKey(circleId, id, size))),
      );
      await db.photos.doc(id).delete();
    },
    { concurrency: DELETE_CONCURRENCY },
  );
}
