import type { Circle } from '@inkfold/core/documents/circle';
import { LIMITS } from '@inkfold/core/limits';
import { randomUUID } from 'expo-crypto';

import { useSession } from '@/context/SessionContext';
import { useUnprintedLetters } from '@/hooks/participation/useContributions';
import { sendLetter } from '@/state/participation/contributionWrites';
import { getUnsentTextKey } from '@/state/participation/unsentTextStore';

import { MessageEditor, type SentMessage } from './MessageEditor';

interface LetterEditorProps {
  circle: Circle;
  postId: string;
  /** The user's unprinted letter on the post. */
  letter: SentMessage | undefined;
}

export function LetterEditor({ circle, postId, letter }: LetterEditorProps) {
  const session = useSession();
  const letters = useUnprintedLetters(circle.id);
  return (
    <MessageEditor
      circle={circle}
      kind="letter"
      message={letter}
      textKey={getUnsentTextKey(circle.id, 'letter', postId)}
      characterLimit={LIMITS.letterLength}
      queue={letters}
      onSend={(text) =>
        sendLetter(session, { id: letter?.id ?? randomUUID(), circleId: circle.id, postId, text })
      }
    />
  );
}
