import { isServerWrittenKind } from '@inkfold/core/posts/postKinds';
import { useNavigation } from '@react-navigation/native';

import { isRemovalLate, type Draft } from '@/state/drafts/Draft';

/** Returns a function that opens a post in the composer, or in the preview if it cannot be edited there. */
export function useOpenPost(): (draft: Draft) => void {
  const navigation = useNavigation();
  return (draft) => {
    const isReadOnly = isServerWrittenKind(draft.fields.kind) || draft.intent === 'delete';
    const screen = isReadOnly && !isRemovalLate(draft) ? 'PostPreview' : 'WritePost';
    navigation.navigate(screen, { circleId: draft.circleId, draftId: draft.id });
  };
}
