import { composePreviewStories } from '@inkfold/core/posts/composePreviewStories';
import { createPreviewContent } from '@inkfold/core/posts/createPreviewContent';
import type { Photo } from '@inkfold/core/primitives';
import { Image } from 'expo-image';
import { useMemo, useState } from 'react';

import { useSession } from '@/context/SessionContext';
import type { OwnCircle } from '@/hooks/circles/useCircles';
import { useTeams } from '@/hooks/circles/useTeams';
import { useAsyncData } from '@/hooks/data/useAsyncData';
import { useDraftValue } from '@/hooks/drafts/useDrafts';
import { useStoredPhotoLoader } from '@/hooks/photos/usePhoto';
import { getDraftContent } from '@/state/drafts/Draft';
import type { PhotoLoader } from '@/state/photos/PhotoLoader';

import { StoryPreview } from '../newspaper/StoryPreview';
import { LoadingState } from '../ui/LoadingState';

/** The draft as a publication would compose and typeset it. */
export function DraftPreview({ draftId, circle, membership }: OwnCircle & { draftId: string }) {
  const { drafts } = useSession();
  const loadStoredPhoto = useStoredPhotoLoader(circle.id);
  const draft = useDraftValue(draftId, (value) => value);
  const photoIds = draft.photos.map(({ id }) => id);
  const teams = useTeams(circle).data;
  const [content] = useState(() =>
    createPreviewContent(circle, draft.base.submittedAt ?? Date.now()),
  );

  /** Decodes one photo at a time, because a picture story can have 30. */
  async function measurePhotos(): Promise<Photo[]> {
    const sizes: Photo[] = [];
    for (const key of photoIds) {
      const image = await Image.loadAsync(await drafts.loadPhoto(draftId, key));
      sizes.push({ key, width: image.width * image.scale, height: image.height * image.scale });
      image.release();
    }
    return sizes;
  }

  const photos = useAsyncData(['draftPhotoSizes', photoIds], measurePhotos);
  const stories = useMemo(
    () =>
      composePreviewStories(
        { ...getDraftContent(draft), photoKeys: draft.photos.map(({ id }) => id) },
        { circle, membership, teams: teams ?? [], photos: photos.data ?? [] },
      ),
    [draft, circle, membership, teams, photos.data],
  );

  // The masthead's logo is not one of the draft's photos.
  const loadPhoto: PhotoLoader = (photo, size) =>
    photoIds.includes(photo.key)
      ? drafts.loadPhoto(draftId, photo.key)
      : loadStoredPhoto(photo, size);

  if (!photos.data) return <LoadingState state={photos} />;
  return <StoryPreview content={content} stories={stories} loadPhoto={loadPhoto} />;
}
