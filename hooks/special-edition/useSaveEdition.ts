import {
  createSpecialEditionContract,
  updateSpecialEditionContract,
} from '@inkfold/core/contracts/specialEditions';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { waitForMembership } from '@/state/circles/waitForMembership';
import { uploadCirclePhoto } from '@/state/photos/uploadCirclePhoto';

import type { CoverPhoto, EditionValues } from './useEditionForm';

/** Saves the edition `existingCircleId`, or a new one. Repeating `saveEdition` after a failure is safe. */
export function useSaveEdition(existingCircleId: string | undefined) {
  const services = useServices();
  const session = useSession();
  const [circleId] = useState(() => existingCircleId ?? randomUUID());
  const [isCreated, setIsCreated] = useState(existingCircleId !== undefined);
  const attemptCount = useRef(0);

  async function resolveCoverKey(photo: CoverPhoto | null): Promise<string | null> {
    if (photo === null || 'key' in photo) return photo?.key ?? null;
    const upload = { userId: session.userId, circleId, uri: photo.uri };
    return (await uploadCirclePhoto(services, upload)).key;
  }

  async function saveEdition({ coverPhoto, ...fields }: EditionValues): Promise<void> {
    attemptCount.current += 1;
    if (!isCreated) {
      await services.backend.call(createSpecialEditionContract, { circleId, ...fields });
      await waitForMembership(session, circleId);
      setIsCreated(true);
      // An earlier attempt may have created the edition with other fields, and timed out.
      if (coverPhoto === null && attemptCount.current === 1) return;
    }
    const coverPhotoKey = await resolveCoverKey(coverPhoto);
    await services.backend.call(updateSpecialEditionContract, {
      circleId,
      ...fields,
      coverPhotoKey,
    });
  }

  return { circleId, isCreated, saveEdition };
}
