import type { PostChange } from '@inkfold/core/corrections/PostChange';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '@/context/SessionContext';
import {
  getCorrectionPath,
  parseCorrection,
  type CorrectionTarget,
} from '@/state/corrections/Correction';
import type { OutboxEntry } from '@/state/outbox/OutboxEntry';
import { getUnsentTextKey, listOrphanedKeys } from '@/state/participation/unsentTextStore';
import { deserializeWriteError } from '@/state/sync/WriteError';

import { useOutboxEntries } from '../participation/useOutbox';
import { useUnsentText } from '../participation/useUnsentText';

export interface CorrectionState {
  /** `editing` while the form has changes that the outbox lacks; otherwise the outbox entry's status. */
  status: 'none' | 'editing' | OutboxEntry['status'];
  /** The changes in the form, or else in the outbox. */
  changes: PostChange[];
  queuedChanges: PostChange[];
  /** Why the server has refused the correction. Undefined in any other status. */
  refusal: unknown;
  setChanges(changes: PostChange[]): void;
  /** Returns the form to `queuedChanges`. */
  clearChanges(): void;
  /** Resolves once the outbox has stored the correction. */
  sendChanges(): Promise<void>;
}

/** The user's correction of one post. It is on the phone from the first keystroke until the server has it. */
export function useCorrection(target: CorrectionTarget): CorrectionState {
  const { circleId, postId } = target;
  const { outbox } = useSession();
  const unsent = useUnsentText(getUnsentTextKey(circleId, 'correction', postId));
  const entry = useOutboxEntries(circleId).find(({ path }) => path === getCorrectionPath(postId));
  const queuedChanges =
    entry?.operation.type === 'correct' ? entry.operation.correction.changes : [];
  const typedChanges = parseCorrection(unsent.text)?.changes;
  const changes = typedChanges ?? queuedChanges;
  return {
    status: typedChanges ? 'editing' : (entry?.status ?? 'none'),
    changes,
    queuedChanges,
    refusal: !typedChanges && entry?.refusal ? deserializeWriteError(entry.refusal) : undefined,
    setChanges: (nextChanges) =>
      unsent.setText(JSON.stringify({ ...target, changes: nextChanges })),
    clearChanges: unsent.clearText,
    async sendChanges() {
      await outbox.correctPost({ ...target, changes });
      unsent.clearText();
    },
  };
}

/** Returns the circle's corrections that the user has begun, or that wait in the outbox. */
export function useUnsentCorrections(circleId: string): CorrectionTarget[] {
  const texts = useStore(
    useSession().unsentTexts,
    useShallow((state) =>
      listOrphanedKeys(state, circleId, 'correction', []).map((key) => state[key]),
    ),
  );
  const waitingCorrections = useOutboxEntries(circleId).flatMap(({ operation, status }) =>
    operation.type === 'correct' && status === 'waiting' ? [operation.correction] : [],
  );
  const corrections = [
    ...texts.flatMap((text) => parseCorrection(text) ?? []),
    ...waitingCorrections,
  ];
  return uniqBy(corrections, ({ postId }) => postId).map(({ issueId, postId }) => ({
    circleId,
    issueId,
    postId,
  }));
}
