import { useId, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useSession } from '@/context/SessionContext';
import { isCartoonUnfinished, type CartoonDraft } from '@/state/cartoon/CartoonDraft';

import type { Loadable } from '../data/Loadable';
import { useAsyncData } from '../data/useAsyncData';

const subscribeToNothing = () => () => {};

/** Returns the cartoon for the editor. A submitted one gives way to a new one, unless `isCorrection`. */
export function useEditedCartoon(circleId: string, isCorrection: boolean): Loadable<CartoonDraft> {
  const { cartoons } = useSession();
  const editorId = useId();
  return useAsyncData(['editedCartoon', editorId, circleId], async () => {
    const draft = await cartoons.loadDraft(circleId);
    const state = draft.store.getState();
    if (!isCorrection && state.submittedPostId !== null && !isCartoonUnfinished(state))
      await draft.clear();
    return draft;
  });
}

/** Returns the circle's cartoon while it has work that is not submitted. */
export function useUnfinishedCartoon(circleId: string): CartoonDraft | undefined {
  const { cartoons } = useSession();
  const draft = useAsyncData(['cartoonDraft', circleId], () => cartoons.loadDraft(circleId)).data;
  return useSyncExternalStore(draft?.store.subscribe ?? subscribeToNothing, () =>
    draft && isCartoonUnfinished(draft.store.getState()) ? draft : undefined,
  );
}

/** For the correction of a submitted cartoon, returns what submitting it does. */
export function useCorrectionNote(draft: CartoonDraft): string | null {
  const { t } = useTranslation();
  const { drafts } = useSession();
  const submittedPostId = useStore(draft.store, (state) => state.submittedPostId);
  const isReplaceable = useStore(drafts.store.state, () =>
    drafts
      .listDrafts()
      .some(({ postId, intent }) => postId === submittedPostId && intent === 'submit'),
  );
  if (submittedPostId === null) return null;
  return t(`cartoon.correction.${isReplaceable ? 'replaces' : 'isNew'}`);
}
