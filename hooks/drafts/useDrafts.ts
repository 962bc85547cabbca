import type { Circle } from '@inkfold/core/documents/circle';
import { listPostKinds, type PostKind } from '@inkfold/core/posts/postKinds';
import { useFocusEffect } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useCallback, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useSession } from '@/context/SessionContext';
import { BLANK_DRAFT, type Draft } from '@/state/drafts/Draft';
import type { DraftActivity } from '@/state/drafts/DraftStore';
import { getPostStatus, type PostStatus } from '@/state/drafts/getPostStatus';

import type { OwnCircle } from '../circles/useCircles';
import type { Loadable } from '../data/Loadable';
import { useAsyncData } from '../data/useAsyncData';
import { useIsOnline } from '../data/useIsOnline';

export interface DraftListItem {
  draft: Draft;
  status: PostStatus;
}

/** Re-renders only when the selected value changes, so that typing re-renders only the field. */
export function useDraftValue<Value>(
  id: string,
  selectValue: (draft: Draft, activity: DraftActivity) => Value,
): Value {
  return useStore(useSession().drafts.store.state, ({ drafts, activities }) =>
    selectValue(drafts[id] ?? BLANK_DRAFT, activities[id] ?? {}),
  );
}

/** Returns whether any of the user's unpublished posts satisfies `isMatching`. */
export function useHasDraft(isMatching: (draft: Draft) => boolean): boolean {
  return useStore(useSession().drafts.store.state, ({ drafts }) =>
    Object.values(drafts).some((draft) => draft !== undefined && isMatching(draft)),
  );
}

export function useDraftField<Name extends keyof Draft['fields']>(
  id: string,
  name: Name,
): [Draft['fields'][Name], (value: Draft['fields'][Name]) => void] {
  const { drafts } = useSession();
  const value = useDraftValue(id, ({ fields }) => fields[name]);
  return [value, (nextValue) => void drafts.editFields(id, { [name]: nextValue })];
}

export function getInitialFields(
  { circle, membership }: OwnCircle,
  kind = listPostKinds(circle)[0],
): Partial<Draft['fields']> {
  return { kind, teamId: membership.teamId };
}

/** Keeps a draft open while the caller is mounted, and returns its id. Without `existingId` it starts one. */
export function useOpenDraft(
  { circle, membership }: OwnCircle,
  existingId?: string,
  initialKind?: PostKind,
): string {
  const { drafts } = useSession();
  const [id] = useState(() => existingId ?? randomUUID());
  const [initialFields] = useState(() => getInitialFields({ circle, membership }, initialKind));
  useLayoutEffect(() => {
    drafts.openDraft(id, circle.id, initialFields);
    return () => void drafts.closeDraft(id);
  }, [drafts, id, circle.id, initialFields]);
  return id;
}

/** Returns the drafts of all circles. It pauses while the screen is covered, for example by the composer. */
export function useDraftList(): { list: Draft[]; activities: Record<string, DraftActivity> } {
  const { drafts } = useSession();
  const readList = useCallback(
    () => ({ list: drafts.listDrafts(), activities: drafts.store.state.getState().activities }),
    [drafts],
  );
  const [snapshot, setSnapshot] = useState(readList);
  useFocusEffect(
    useCallback(() => {
      const refreshList = () => setSnapshot(readList());
      refreshList();
      return drafts.store.state.subscribe(refreshList);
    }, [drafts, readList]),
  );
  return snapshot;
}

/** Returns the user's posts in `circle`, each with where it stands. */
export function useCirclePosts(circle: Circle): DraftListItem[] {
  const { list, activities } = useDraftList();
  const isOnline = useIsOnline();
  return list
    .filter(({ circleId }) => circleId === circle.id)
    .map((draft) => ({
      draft,
      status: getPostStatus(draft, activities[draft.id] ?? {}, circle, isOnline),
    }));
}

/** Resolves a draft's photo to a file. A photo from another phone loads once there is a connection. */
export function useDraftPhotoUri(id: string, photoId: string): Loadable<string> {
  const { drafts } = useSession();
  return useAsyncData(['draftPhoto', photoId], () => drafts.loadPhoto(id, photoId));
}
