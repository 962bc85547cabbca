import { composeStory } from '@inkfold/core/composition/composeStory';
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
import type { PhotoLoader } from '@/state/photos/PhotoLoader';

import { StoryPreview } from '../newspaper/StoryPreview';
import { LoadingState } from '../ui/LoadingState';

/** The draft as the paper's style typesets it. */
export function DraftPreview({ draftId, circle, membership }: OwnCircle & { draftId: string }) {
  const { drafts } = useSession();
  const loadStoredPhoto = useStoredPhotoLoader(circle.id);
  const fields = useDraftValue(draftId, (draft) => draft.fields);
  const photoIds = useDraftValue(draftId, (draft) => draft.photos).map(({ id }) => id);
  const teamName = useTeams(circle).data?.find(({ id }) => id === fields.teamId)?.name ?? '';
  const [content] = useState(() => createPreviewContent(circle, Date.now()));

  async function measurePhoto(key: string): Promise<Photo> {
    const image = await Image.loadAsync(await drafts.loadPhoto(draftId, key));
    const photo = { key, width: image.width * image.scale, height: image.height * image.scale };
    image.release();
    return photo;
  }

  const photos = useAsyncData(['draftPhotoSizes', photoIds], () =>
    Promise.all(photoIds.map(measurePhoto)),
  );
  const story = useMemo(
    () =>
      composeStory(fields, {
        id: draftId,
        authorId: membership.userId,
        authorName: membership.displayName,
        teamName,
        photos: photos.data ?? [],
        captions: [],
      }),
    [draftId, fields, membership, photos.data, teamName],
  );

  // The masthead's logo is not one of the draft's photos.
  const loadPhoto: PhotoLoader = (photo, size) =>
    photoIds.includes(photo.key)
      ? drafts.loadPhoto(draftId, photo.key)
      : loadStoredPhoto(photo, size);

  if (!photos.data) return <LoadingState state={photos} />;
  return <StoryPreview content={content} story={story} loadPhoto={loadPhoto} />;
}
